use std::process::Output;

use serde_json::{Value, json};

use crate::support::{
    client::{TestClient, TestResponse},
    populated_workspace::PopulatedWorkspace,
    release_binary::{ReleaseServer, build_release_command},
    route_cases::{RouteCase, list_protected_operations},
    server::TestServer,
    socket::TestSocket,
    team::{MEMBER, OTHER_OWNER, OWNER},
};

const PAST: &str = "2020-01-01T00:00:00.000Z";
const FUTURE: &str = "2990-01-01T00:00:00.000Z";
const LATER_FUTURE: &str = "2995-01-01T00:00:00.000Z";

async fn put_receipt(client: &TestClient, transaction_id: &str, expires_at: &str) -> TestResponse {
    let receipt = format!("dev:{transaction_id}:{expires_at}");
    client
        .put("/workspace/entitlement", json!({"receipt": receipt}))
        .await
}

/// Returns `[plan, pro_expires_at]`.
async fn get_plan(client: &TestClient) -> Value {
    let workspace = client.get("/sync").await.expect_success()["workspace"].take();
    json!([workspace["plan"], workspace["pro_expires_at"]])
}

fn run_set_plan(server: &TestServer, arguments: &[&str]) -> Output {
    build_release_command(&server.database)
        .arg("set-plan")
        .args(arguments)
        .output()
        .unwrap()
}

#[actix_web::test]
async fn same_purchase_upgrades_renews_and_lapses() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    for expires_at in [FUTURE, FUTURE, LATER_FUTURE, PAST] {
        put_receipt(&owner, "1", expires_at).await.expect_success();
        assert_eq!(get_plan(&owner).await, json!(["pro", expires_at]));
    }
}

#[actix_web::test]
async fn lapsed_purchase_does_not_shorten_another() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    put_receipt(&owner, "1", FUTURE).await.expect_success();
    put_receipt(&owner, "2", PAST).await.expect_success();
    assert_eq!(get_plan(&owner).await, json!(["pro", FUTURE]));
}

#[actix_web::test]
async fn invalid_receipt_changes_nothing() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    put_receipt(&owner, "1", "never")
        .await
        .assert_error(422, "receipt_invalid");
    assert_eq!(get_plan(&owner).await, json!(["free", null]));
}

#[actix_web::test]
async fn one_receipt_upgrades_one_of_two_parallel_workspaces() {
    let server = TestServer::start().await;
    let (first, second) = (
        server.sign_in(OWNER).await,
        server.sign_in(OTHER_OWNER).await,
    );
    let responses = tokio::join!(
        put_receipt(&first, "1", FUTURE),
        put_receipt(&second, "1", FUTURE)
    );
    let refusal = if responses.0.status == 200 {
        responses.1
    } else {
        responses.0
    };
    refusal.assert_error(409, "receipt_used");
    assert_eq!(
        server.database.count_rows("workspaces WHERE plan = 'pro'"),
        1
    );
}

#[actix_web::test]
async fn purchase_can_be_restored_after_its_workspace_is_deleted() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    put_receipt(&owner, "1", FUTURE).await.expect_success();
    owner
        .post("/workspace/delete", json!({"confirmation": "DELETE"}))
        .await
        .expect_success();
    assert_eq!(
        put_receipt(&server.sign_in(OWNER).await, "1", FUTURE)
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn release_binary_refuses_the_receipts_of_the_fake_store() {
    let server = TestServer::start().await;
    let release_server = ReleaseServer::start(&server.database);
    let owner = release_server
        .anonymous
        .with_session(server.sign_in(OWNER).await.session);
    put_receipt(&owner, "1", FUTURE)
        .await
        .assert_error(422, "receipt_invalid");
}

#[actix_web::test]
async fn no_request_makes_a_workspace_pro_on_the_release_binary() {
    let server = TestServer::start_with(&[("SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR", "1000")]).await;
    let target = PopulatedWorkspace::create(&server, "target.example").await;
    server
        .database
        .execute_sql("DELETE FROM entitlements; UPDATE workspaces SET plan = 'free'");
    let release_server = ReleaseServer::start(&server.database);
    for (index, operation) in list_protected_operations().enumerate() {
        let session = server
            .sign_in(&format!("owner{index}@example.com"))
            .await
            .session;
        let mut case = RouteCase::build(&operation, &target);
        if let Some(body) = case.body.as_object_mut() {
            body.insert("plan".to_owned(), json!("pro"));
            body.insert("pro_expires_at".to_owned(), json!(FUTURE));
        }
        let response = case
            .send_request(&release_server.anonymous.with_session(session))
            .await;
        assert_ne!(response.status, 401, "{}", case.path);
        assert_eq!(
            server.database.count_rows("workspaces WHERE plan = 'pro'"),
            0,
            "{}",
            case.path
        );
    }
}

#[actix_web::test]
async fn set_plan_grants_and_revokes_pro() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    for (arguments, expected_plan) in [
        ([OWNER, "pro"].as_slice(), json!(["pro", null])),
        (
            &[OWNER, "pro", "--expires-at", FUTURE],
            json!(["pro", FUTURE]),
        ),
        (&[OWNER, "free"], json!(["free", null])),
    ] {
        assert!(run_set_plan(&server, arguments).status.success());
        assert_eq!(get_plan(&owner).await, expected_plan);
    }
}

#[actix_web::test]
async fn set_plan_reaches_open_sockets() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::subscribe(&server.sign_in(OWNER).await).await;
    run_set_plan(&server, &[OWNER, "pro"]);
    assert_eq!(socket.receive_revision().await, 2);
}

#[actix_web::test]
async fn purchase_does_not_shorten_a_grant() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    run_set_plan(&server, &[OWNER, "pro"]);
    put_receipt(&owner, "1", PAST).await.expect_success();
    assert_eq!(get_plan(&owner).await, json!(["pro", null]));
}

#[actix_web::test]
async fn set_plan_refuses_an_address_that_owns_no_workspace() {
    let server = TestServer::start().await;
    server
        .add_member(&server.sign_in(OWNER).await, MEMBER)
        .await;
    let output = run_set_plan(&server, &[MEMBER, "pro"]);
    assert!(!output.status.success());
    assert_eq!(
        output.stderr,
        b"error: member@example.com owns no workspace\n"
    );
}

#[actix_web::test]
async fn owner_sets_the_currency() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    owner
        .patch("/workspace", json!({"currency": "CHF"}))
        .await
        .expect_success();
    assert_eq!(
        owner.get("/sync").await.body["workspace"]["currency"],
        "CHF"
    );
}
