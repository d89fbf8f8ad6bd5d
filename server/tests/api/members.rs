use futures_util::future::join_all;
use serde_json::json;

use crate::support::{
    client::{TestClient, TestResponse},
    server::TestServer,
    team::{MEMBER, OWNER},
};

async fn post_invitation(owner: &TestClient, email: &str) -> TestResponse {
    owner.post("/members", json!({"email": email})).await
}

#[actix_web::test]
async fn invited_address_is_normalized_and_listed_once() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    owner.invite_member(MEMBER).await;
    post_invitation(&owner, " Member@Example.COM ")
        .await
        .expect_success();
    let members = owner.get("/members").await.expect_success();
    assert_eq!(members.as_array().unwrap().len(), 2);
    assert_eq!(members[1]["status"], "invited");
}

#[actix_web::test]
async fn active_member_cannot_be_invited() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    server.add_member(&owner, MEMBER).await;
    for email in [OWNER, MEMBER] {
        post_invitation(&owner, email)
            .await
            .assert_error(409, "conflict");
    }
}

#[actix_web::test]
async fn member_gets_403_on_owner_routes() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let member = server.add_member(&owner, MEMBER).await;
    let receipt = json!({"receipt": "dev:1:2999-01-01T00:00:00.000Z"});
    for response in [
        post_invitation(&member, "third@example.com").await,
        member
            .delete(&owner.invite_member("third@example.com").await)
            .await,
        member.delete(&owner.get_member_path(OWNER).await).await,
        member.patch("/workspace", json!({"currency": "EUR"})).await,
        member.put("/workspace/entitlement", receipt).await,
        member
            .post("/workspace/delete", json!({"confirmation": "DELETE"}))
            .await,
    ] {
        response.assert_error(403, "forbidden");
    }
}

#[actix_web::test]
async fn withdrawing_does_not_reset_the_limit_per_address() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    for _ in 0..3 {
        owner
            .delete(&owner.invite_member(MEMBER).await)
            .await
            .expect_success();
    }
    post_invitation(&owner, MEMBER)
        .await
        .assert_error(429, "rate_limited");
    assert!(owner.get_member(MEMBER).await.is_null());
}

#[actix_web::test]
async fn parallel_invitations_are_limited_per_owner() {
    let server = TestServer::start_with(&[("INVITATIONS_PER_OWNER_PER_HOUR", "4")]).await;
    let owner = server.sign_in(OWNER).await;
    let emails: Vec<String> = (0..10)
        .map(|index| format!("user{index}@example.com"))
        .collect();
    let responses = join_all(emails.iter().map(|email| post_invitation(&owner, email))).await;
    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [[200; 4].as_slice(), &[429; 6]].concat());
}

#[actix_web::test]
async fn rate_limit_resets_after_an_hour() {
    let server = TestServer::start_with(&[("INVITATIONS_PER_OWNER_PER_HOUR", "1")]).await;
    let owner = server.sign_in(OWNER).await;
    owner.invite_member(MEMBER).await;
    server
        .database
        .execute_sql("UPDATE rate_limits SET window_ends_at = window_ends_at - INTERVAL 1 HOUR");
    assert_eq!(post_invitation(&owner, MEMBER).await.status, 200);
}

#[actix_web::test]
async fn team_is_limited_to_500_members() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let indexes: Vec<String> = (0..498)
        .map(|index| format!("SELECT {index} AS n"))
        .collect();
    server.database.execute_sql(&format!(
        "INSERT INTO members SELECT id, RANDOM_BYTES(16), NULL, CONCAT(n, '@example.com'), \
         'member', 'invited', FALSE, created_at, 1 FROM workspaces, ({}) AS indexes",
        indexes.join(" UNION ALL ")
    ));
    owner.invite_member(MEMBER).await;
    post_invitation(&owner, "last@example.com")
        .await
        .assert_error(422, "limit_exceeded");
}

#[actix_web::test]
async fn removed_member_is_signed_out_at_once() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let member = server.add_member(&owner, MEMBER).await;
    owner
        .delete(&owner.get_member_path(MEMBER).await)
        .await
        .expect_success();
    member
        .get("/members")
        .await
        .assert_error(401, "membership_ended");
}

#[actix_web::test]
async fn old_token_stays_invalid_after_rejoining() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let member = server.add_member(&owner, MEMBER).await;
    owner
        .delete(&owner.get_member_path(MEMBER).await)
        .await
        .expect_success();
    server.add_member(&owner, MEMBER).await;
    member
        .get("/members")
        .await
        .assert_error(401, "membership_ended");
}

#[actix_web::test]
async fn repeated_removal_succeeds() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let path = owner.invite_member(MEMBER).await;
    owner.delete(&path).await.expect_success();
    assert_eq!(owner.delete(&path).await.status, 200);
}

#[actix_web::test]
async fn member_who_leaves_gets_a_new_workspace_at_sign_in() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    let member = server.add_member(&owner, MEMBER).await;
    member
        .delete(&member.get_member_path(MEMBER).await)
        .await
        .expect_success();
    assert!(owner.get_member(MEMBER).await.is_null());
    assert_eq!(
        server.sign_in(MEMBER).await.get_member(MEMBER).await["role"],
        "owner"
    );
}

#[actix_web::test]
async fn owner_cannot_leave_or_delete_only_the_account() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    for path in [&owner.get_member_path(OWNER).await, "/account"] {
        owner.delete(path).await.assert_error(403, "forbidden");
    }
}

#[actix_web::test]
async fn only_the_owner_has_email_alerts_by_default() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    server.add_member(&owner, MEMBER).await;
    assert_eq!(owner.get_member(OWNER).await["email_alerts"], true);
    assert_eq!(owner.get_member(MEMBER).await["email_alerts"], false);
}

#[actix_web::test]
async fn member_turns_email_alerts_on() {
    let server = TestServer::start().await;
    let member = server
        .add_member(&server.sign_in(OWNER).await, MEMBER)
        .await;
    member
        .patch("/account", json!({"email_alerts": true}))
        .await
        .expect_success();
    assert_eq!(member.get_member(MEMBER).await["email_alerts"], true);
}
