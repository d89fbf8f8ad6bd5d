//! These tests take their routes from `openapi.json`, and fail for a route without a case.

use serde_json::Value;

use crate::support::{
    populated_workspace::{PRIVATE_TEXT, PopulatedWorkspace},
    route_cases::{RouteCase, list_operations, list_protected_operations},
    server::TestServer,
    team::OWNER,
};

async fn start_with_target() -> (TestServer, PopulatedWorkspace) {
    let server = TestServer::start_with(&[("SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR", "1000")]).await;
    let target = PopulatedWorkspace::create(&server, &format!("{PRIVATE_TEXT}.example")).await;
    (server, target)
}

async fn load_snapshot(target: &PopulatedWorkspace) -> [Value; 2] {
    let mut records = target.owner.get("/sync").await.expect_success();
    records["server_time"].take();
    let history_path = format!("/level-events?cartridge_id={}", target.cartridge_id);
    [
        records,
        target.member.get(&history_path).await.expect_success(),
    ]
}

#[test]
fn only_sign_in_and_health_are_public() {
    let public_paths: Vec<String> = list_operations()
        .into_iter()
        .filter(|operation| operation.is_public)
        .map(|operation| operation.path)
        .collect();
    assert_eq!(public_paths, ["/auth/code", "/auth/verify", "/health"]);
}

#[actix_web::test]
async fn every_protected_route_refuses_a_missing_or_wrongly_signed_token() {
    let (server, target) = start_with_target().await;
    let other_secret = [("JWT_SECRET", "another-secret-0123456789abcdef0123")];
    let other_server = TestServer::start_on(server.database.clone(), &other_secret).await;
    let wrongly_signed = server
        .anonymous
        .with_session(other_server.sign_in(OWNER).await.session);
    for operation in list_protected_operations() {
        let case = RouteCase::build(&operation, &target);
        for client in [&server.anonymous, &wrongly_signed] {
            let response = case.send_request(client).await;
            assert_eq!(
                response.status, 401,
                "{} {}",
                operation.method, operation.path
            );
        }
    }
}

#[actix_web::test]
async fn no_route_reads_or_changes_another_workspace() {
    let (server, target) = start_with_target().await;
    let expected_snapshot = load_snapshot(&target).await;
    for (index, operation) in list_protected_operations().enumerate() {
        let label = format!("{} {}", operation.method, operation.path);
        let outsider = server
            .sign_in(&format!("outsider{index}@example.com"))
            .await;
        let case = RouteCase::build(&operation, &target);
        let response = case.send_request(&outsider).await;

        assert_eq!(
            response.status, case.foreign_status,
            "{label}: {}",
            response.body
        );
        for body in [response.body, outsider.get("/sync").await.body] {
            assert!(!body.to_string().contains(PRIVATE_TEXT), "{label}: {body}");
        }
        assert_eq!(load_snapshot(&target).await, expected_snapshot, "{label}");
    }
}
