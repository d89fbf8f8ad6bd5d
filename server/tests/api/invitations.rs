use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{
    client::{TestClient, TestResponse},
    inventory::{build_order_line, build_printer, format_minute, generate_id},
    server::TestServer,
    team::{MEMBER, OTHER_OWNER, OWNER},
};

async fn list_invitations(client: &TestClient) -> Value {
    client.get("/invitations").await.expect_success()
}

async fn get_invitation_path(client: &TestClient) -> String {
    format!(
        "/invitations/{}",
        list_invitations(client).await[0]["id"].as_str().unwrap()
    )
}

async fn accept_invitation(client: &TestClient, requirement: &str) -> TestResponse {
    let path = format!("{}/accept", get_invitation_path(client).await);
    client
        .post(&path, json!({"requirement": requirement}))
        .await
}

/// Returns a server and the client of `OWNER`, who has invited `email`.
async fn start_with_invitation(email: &str) -> (TestServer, TestClient) {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    owner.invite_member(email).await;
    (server, owner)
}

#[actix_web::test]
async fn new_user_joins_at_sign_in_and_is_told_the_owner() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    let session = server.sign_in(MEMBER).await.session;
    assert_eq!(session["workspace_id"], owner.session["workspace_id"]);
    assert_eq!(session["joined_owner_email"], OWNER);
    assert_eq!(
        owner.get_member(MEMBER).await["user_id"],
        session["user_id"]
    );
}

#[actix_web::test]
async fn join_reaches_the_next_pull_of_the_owner() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    let cursor = owner.pull_snapshot().await["revision"].take();
    server.sign_in(MEMBER).await;
    assert_eq!(
        owner.pull_changes(&cursor).await["members"][0]["status"],
        "active"
    );
}

#[actix_web::test]
async fn later_sign_in_reports_no_join() {
    let (server, _owner) = start_with_invitation(MEMBER).await;
    server.sign_in(MEMBER).await;
    assert!(server.sign_in(MEMBER).await.session["joined_owner_email"].is_null());
}

#[actix_web::test]
async fn user_with_an_empty_workspace_joins_at_sign_in() {
    let server = TestServer::start().await;
    server.sign_in(MEMBER).await;
    let member = server
        .add_member(&server.sign_in(OWNER).await, MEMBER)
        .await;
    assert_eq!(member.session["joined_owner_email"], OWNER);
    assert_eq!(server.database.count_rows("workspaces"), 1);
}

#[actix_web::test]
async fn owner_with_any_record_is_not_moved() {
    let server = TestServer::start().await;
    let inviter = server.sign_in(OWNER).await;
    let (id, at) = (generate_id(), format_minute(0));
    let movement =
        json!({"id": id, "part_number": "A1", "reason": "adjusted", "quantity": 1, "at": at});
    let minimum = json!({"part_number": "A1", "minimum": 1, "updated_at": at});
    let writes = [
        (Method::PUT, format!("/printers/{id}"), build_printer()),
        (
            Method::POST,
            "/order-lines".to_owned(),
            json!([build_order_line(&id)]),
        ),
        (
            Method::POST,
            "/stock-movements".to_owned(),
            json!([movement]),
        ),
        (Method::PUT, format!("/part-minimums/{id}"), minimum),
    ];
    for (index, (method, path, body)) in writes.into_iter().enumerate() {
        let email = format!("user{index}@example.com");
        let owner = server.sign_in(&email).await;
        owner
            .send_with_key(method, &path, &body, &id)
            .await
            .expect_success();
        let invited = server.add_member(&inviter, &email).await;
        assert_eq!(
            list_invitations(&invited).await[0]["requirement"],
            "delete_workspace",
            "{path}"
        );
    }
}

#[actix_web::test]
async fn owner_of_a_pro_workspace_is_not_moved() {
    let server = TestServer::start().await;
    server.sign_in_as_pro(OTHER_OWNER).await;
    let invited = server
        .add_member(&server.sign_in(OWNER).await, OTHER_OWNER)
        .await;
    assert_eq!(
        list_invitations(&invited).await[0]["requirement"],
        "delete_workspace"
    );
}

#[actix_web::test]
async fn owner_with_a_team_is_not_moved() {
    let (server, _owner) = start_with_invitation(MEMBER).await;
    let invited = server
        .add_member(&server.sign_in(OTHER_OWNER).await, OWNER)
        .await;
    assert_eq!(
        list_invitations(&invited).await[0]["requirement"],
        "delete_workspace"
    );
}

#[actix_web::test]
async fn member_of_another_team_is_not_moved() {
    let (server, _owner) = start_with_invitation(MEMBER).await;
    server.sign_in(MEMBER).await;
    let invited = server
        .add_member(&server.sign_in(OTHER_OWNER).await, MEMBER)
        .await;
    assert_eq!(
        list_invitations(&invited).await[0]["requirement"],
        "leave_workspace"
    );
}

#[actix_web::test]
async fn user_with_several_invitations_chooses() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    let invited = server
        .add_member(&server.sign_in(OTHER_OWNER).await, MEMBER)
        .await;
    let invitations = list_invitations(&invited).await;
    assert_eq!(
        [
            &invitations[0]["owner_email"],
            &invitations[1]["owner_email"]
        ],
        [OWNER, OTHER_OWNER]
    );
    let session = accept_invitation(&invited, "none").await.expect_success();
    assert_eq!(session["workspace_id"], owner.session["workspace_id"]);
}

#[actix_web::test]
async fn accepting_leaves_the_previous_team() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    let member = server.sign_in(MEMBER).await;
    server
        .sign_in(OTHER_OWNER)
        .await
        .invite_member(MEMBER)
        .await;
    let session = accept_invitation(&member, "leave_workspace")
        .await
        .expect_success();
    assert!(owner.get_member(MEMBER).await.is_null());
    member
        .get("/members")
        .await
        .assert_error(401, "membership_ended");
    assert_eq!(
        member.with_session(session).get_member(OTHER_OWNER).await["role"],
        "owner"
    );
}

#[actix_web::test]
async fn accepting_deletes_the_owned_workspace() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    let member = server.sign_in(MEMBER).await;
    server.sign_in(OTHER_OWNER).await.invite_member(OWNER).await;
    accept_invitation(&owner, "delete_workspace")
        .await
        .expect_success();
    member
        .get("/members")
        .await
        .assert_error(401, "workspace_deleted");
}

#[actix_web::test]
async fn outdated_confirmation_deletes_nothing() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    server.sign_in(OTHER_OWNER).await.invite_member(OWNER).await;
    accept_invitation(&owner, "none")
        .await
        .assert_error(409, "conflict");
    assert_eq!(owner.get_member(OWNER).await["role"], "owner");
}

#[actix_web::test]
async fn owners_who_accept_each_other_in_parallel_end_in_one_workspace() {
    let server = TestServer::start().await;
    let (first, second) = (
        server.sign_in(OWNER).await,
        server.sign_in(OTHER_OWNER).await,
    );
    first.invite_member(OTHER_OWNER).await;
    second.invite_member(OWNER).await;
    let first_path = format!("{}/accept", get_invitation_path(&first).await);
    let second_path = format!("{}/accept", get_invitation_path(&second).await);
    let body = json!({"requirement": "delete_workspace"});
    let responses = tokio::join!(
        first.post(&first_path, body.clone()),
        second.post(&second_path, body)
    );
    let mut statuses = [responses.0.status, responses.1.status];
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 404]);
    assert_eq!(
        server
            .database
            .count_rows("members WHERE status = 'active'"),
        2
    );
}

#[actix_web::test]
async fn declining_removes_the_invitation() {
    let server = TestServer::start().await;
    let (owner, invited) = (server.sign_in(OWNER).await, server.sign_in(MEMBER).await);
    owner.invite_member(MEMBER).await;
    let path = format!("{}/decline", get_invitation_path(&invited).await);
    invited.post(&path, json!(null)).await.expect_success();
    assert!(owner.get_member(MEMBER).await.is_null());
}

#[actix_web::test]
async fn withdrawn_invitation_is_not_joined() {
    let (server, owner) = start_with_invitation(MEMBER).await;
    owner
        .delete(&owner.get_member_path(MEMBER).await)
        .await
        .expect_success();
    assert_ne!(
        server.sign_in(MEMBER).await.session["workspace_id"],
        owner.session["workspace_id"]
    );
}
