use futures_util::future::join_all;
use serde_json::json;

use crate::support::{client::TestResponse, server::TestServer};

const EMAIL: &str = "owner@example.com";

fn derive_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "000001" } else { "000000" }
}

async fn post_code_request(server: &TestServer, email: &str) -> TestResponse {
    server
        .anonymous
        .post("/auth/code", json!({"email": email}))
        .await
}

#[actix_web::test]
async fn returning_user_gets_the_same_workspace() {
    let server = TestServer::start().await;
    let first = server.sign_in(EMAIL).await;
    let second = server.sign_in(EMAIL).await;
    assert_eq!(
        first.session["workspace_id"],
        second.session["workspace_id"]
    );
}

#[actix_web::test]
async fn address_is_trimmed_and_lower_cased() {
    let server = TestServer::start().await;
    post_code_request(&server, " Owner@Example.COM ")
        .await
        .expect_success();
    let code = server.smtp.get_latest_code(EMAIL);
    assert_eq!(
        server
            .verify_code("OWNER@example.com", &code)
            .await
            .expect_success()["email"],
        EMAIL
    );
}

#[actix_web::test]
async fn code_does_not_open_a_look_alike_address() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    server
        .verify_code("owner@exämple.com", &code)
        .await
        .assert_error(422, "code_expired");
}

#[actix_web::test]
async fn invalid_address_names_the_field() {
    let server = TestServer::start().await;
    for email in [
        "",
        "owner",
        "owner@example",
        "a@example.com\r\nBcc: b@example.com",
    ] {
        post_code_request(&server, email)
            .await
            .assert_invalid_field("email");
    }
}

#[actix_web::test]
async fn code_works_once_among_parallel_attempts() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    let responses = join_all((0..5).map(|_| server.verify_code(EMAIL, &code))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[actix_web::test]
async fn parallel_wrong_codes_get_five_attempts() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    let responses =
        join_all((0..20).map(|_| server.verify_code(EMAIL, derive_wrong_code(&code)))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "code_invalid")
            .count(),
        5
    );
    server
        .verify_code(EMAIL, &code)
        .await
        .assert_error(422, "code_expired");
}

#[actix_web::test]
async fn correct_code_succeeds_on_the_fifth_attempt() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    join_all((0..4).map(|_| server.verify_code(EMAIL, derive_wrong_code(&code)))).await;
    assert_eq!(server.verify_code(EMAIL, &code).await.status, 200);
}

#[actix_web::test]
async fn code_expires_after_ten_minutes() {
    let server = TestServer::start().await;
    let code = server.request_code(EMAIL).await;
    server
        .database
        .execute_sql("UPDATE sign_in_codes SET expires_at = expires_at - INTERVAL 10 MINUTE");
    server
        .verify_code(EMAIL, &code)
        .await
        .assert_error(422, "code_expired");
}

#[actix_web::test]
async fn parallel_code_requests_are_limited_per_address() {
    let server = TestServer::start().await;
    let responses = join_all((0..12).map(|_| post_code_request(&server, EMAIL))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count(),
        7
    );
    assert_eq!(server.smtp.get_mails(EMAIL).len(), 5);
}

#[actix_web::test]
async fn requests_are_limited_per_client() {
    let server = TestServer::start_with(&[("SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR", "2")]).await;
    server.sign_in(EMAIL).await;
    post_code_request(&server, "other@example.com")
        .await
        .assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn smtp_outage_is_reported_and_does_not_count_against_the_address() {
    let server = TestServer::start_with(&[("CODES_PER_ADDRESS_PER_HOUR", "1")]).await;
    server.smtp.set_down(true);
    post_code_request(&server, EMAIL)
        .await
        .assert_error(503, "unavailable");
    server.smtp.set_down(false);
    assert_eq!(post_code_request(&server, EMAIL).await.status, 204);
}

#[actix_web::test]
async fn sign_out_ends_the_session() {
    let server = TestServer::start().await;
    let owner = server.sign_in(EMAIL).await;
    owner
        .post("/auth/logout", json!(null))
        .await
        .expect_success();
    owner
        .post("/auth/logout", json!(null))
        .await
        .assert_error(401, "session_expired");
}

#[actix_web::test]
async fn unauthorized_response_states_what_is_gone() {
    let server = TestServer::start().await;
    let owner = server.sign_in(EMAIL).await;
    for (statement, code) in [
        (
            "UPDATE sessions SET last_used_at = last_used_at - INTERVAL 90 DAY",
            "session_expired",
        ),
        ("DELETE FROM members", "membership_ended"),
        ("DELETE FROM workspaces", "workspace_deleted"),
    ] {
        server.database.execute_sql(statement);
        owner
            .post("/auth/logout", json!(null))
            .await
            .assert_error(401, code);
    }
}
