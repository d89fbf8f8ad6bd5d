use tonerly_server::http::openapi::render_document;

use crate::support::server::TestServer;

#[test]
fn committed_openapi_document_is_current() {
    assert!(
        include_str!("../../openapi.json") == render_document(),
        "openapi.json is stale: run `cargo run -- openapi > openapi.json`"
    );
}

#[actix_web::test]
async fn unknown_path_gets_a_json_404() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/unknown")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn unsupported_method_gets_a_json_405_with_allow() {
    let server = TestServer::start().await;
    let response = server.anonymous.delete("/health").await;
    response.assert_error(405, "method_not_allowed");
    assert_eq!(response.headers["allow"], "GET");
}

#[actix_web::test]
async fn each_response_has_its_own_request_id() {
    let server = TestServer::start().await;
    let first = server.anonymous.get("/health").await;
    let second = server.anonymous.get("/health").await;
    assert_ne!(
        first.headers["x-request-id"],
        second.headers["x-request-id"]
    );
}
