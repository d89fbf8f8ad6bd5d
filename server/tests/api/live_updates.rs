use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{
    client::TestClient,
    server::TestServer,
    socket::TestSocket,
    team::{MEMBER, OTHER_OWNER, OWNER},
    waiting::wait_until,
};

/// Returns the new revision.
async fn commit_change(client: &TestClient) -> Value {
    let response = client.patch("/workspace", json!({"currency": "EUR"})).await;
    response.expect_success()["revision"].clone()
}

#[actix_web::test]
async fn token_is_answered_with_the_current_revision() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let revision = commit_change(&owner).await;
    let mut socket = TestSocket::connect(&owner).await;
    socket
        .send_text(owner.session["token"].as_str().unwrap())
        .await;
    assert_eq!(socket.receive_revision().await, revision);
}

#[actix_web::test]
async fn write_reaches_every_socket_of_the_workspace() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let member = server.add_member(&owner, MEMBER).await;
    let sockets = join_all([&owner, &owner, &member].map(TestSocket::subscribe)).await;
    let revision = commit_change(&owner).await;
    for mut socket in sockets {
        assert_eq!(socket.receive_revision().await, revision);
    }
}

#[actix_web::test]
async fn write_reaches_a_socket_on_another_instance() {
    let server = TestServer::start().await;
    let second_server = server.start_second_instance().await;
    let mut socket = TestSocket::subscribe(&second_server.sign_in(OWNER).await).await;
    let revision = commit_change(&server.sign_in(OWNER).await).await;
    assert_eq!(socket.receive_revision().await, revision);
}

#[actix_web::test]
async fn write_does_not_reach_another_workspace() {
    let server = TestServer::start().await;
    let (owner, other_owner) = (
        server.sign_in(OWNER).await,
        server.sign_in(OTHER_OWNER).await,
    );
    commit_change(&other_owner).await;
    let mut socket = TestSocket::subscribe(&owner).await;
    commit_change(&other_owner).await;
    let revision = commit_change(&owner).await;
    assert_eq!(socket.receive_revision().await, revision);
}

#[actix_web::test]
async fn heartbeat_repeats_the_revision_while_pings_are_answered() {
    let server = TestServer::start_with(&[("HEARTBEAT_SECONDS", "1")]).await;
    let mut socket = TestSocket::subscribe(&server.sign_in(OWNER).await).await;
    for _ in 0..4 {
        assert_eq!(socket.receive_revision().await, 1);
    }
}

#[actix_web::test]
async fn socket_that_answers_no_ping_is_released() {
    let server = TestServer::start_with(&[("HEARTBEAT_SECONDS", "1")]).await;
    let _socket = TestSocket::subscribe(&server.sign_in(OWNER).await).await;
    assert_eq!(server.state.revision_hub.list_sessions().len(), 1);
    wait_until(|| server.state.revision_hub.list_sessions().is_empty()).await;
}

#[actix_web::test]
async fn socket_without_a_token_times_out() {
    let server = TestServer::start_with(&[("HEARTBEAT_SECONDS", "1")]).await;
    let mut socket = TestSocket::connect(&server.anonymous).await;
    assert_eq!(socket.receive_close_code().await, 4408);
}

#[actix_web::test]
async fn invalid_token_closes_with_4401() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect(&server.anonymous).await;
    socket.send_text("not a token").await;
    assert_eq!(socket.receive_close_code().await, 4401);
}

#[actix_web::test]
async fn oversized_message_closes_the_socket() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::connect(&server.anonymous).await;
    socket.send_text(&"a".repeat(4096)).await;
    assert_eq!(socket.receive_close_code().await, 1009);
}

#[actix_web::test]
async fn sign_out_closes_only_that_session() {
    let server = TestServer::start().await;
    let (first, second) = (server.sign_in(OWNER).await, server.sign_in(OWNER).await);
    let mut first_socket = TestSocket::subscribe(&first).await;
    let mut second_socket = TestSocket::subscribe(&second).await;
    first
        .post("/auth/logout", json!(null))
        .await
        .expect_success();
    assert_eq!(first_socket.receive_close_code().await, 4401);
    let revision = commit_change(&second).await;
    assert_eq!(second_socket.receive_revision().await, revision);
}

#[actix_web::test]
async fn removal_closes_the_socket_on_another_instance() {
    let server = TestServer::start().await;
    let second_server = server.start_second_instance().await;
    let owner = server.sign_in(OWNER).await;
    let mut socket = TestSocket::subscribe(&second_server.add_member(&owner, MEMBER).await).await;
    owner
        .delete(&owner.get_member_path(MEMBER).await)
        .await
        .expect_success();
    assert_eq!(socket.receive_close_code().await, 4401);
}

#[actix_web::test]
async fn workspace_deletion_closes_every_socket() {
    let server = TestServer::start().await;
    let second_server = server.start_second_instance().await;
    let owner = server.sign_in(OWNER).await;
    let member = second_server.add_member(&owner, MEMBER).await;
    let sockets = join_all([&owner, &member].map(TestSocket::subscribe)).await;
    owner
        .post("/workspace/delete", json!({"confirmation": "DELETE"}))
        .await
        .expect_success();
    for mut socket in sockets {
        assert_eq!(socket.receive_close_code().await, 4401);
    }
}

#[actix_web::test]
async fn shutdown_closes_with_the_restart_code() {
    let server = TestServer::start().await;
    let mut socket = TestSocket::subscribe(&server.sign_in(OWNER).await).await;
    server.state.begin_shutdown();
    assert_eq!(socket.receive_close_code().await, 1012);
}

#[actix_web::test]
async fn request_without_an_upgrade_gets_a_json_400() {
    let server = TestServer::start().await;
    server
        .anonymous
        .get("/ws")
        .await
        .assert_error(400, "bad_request");
}
