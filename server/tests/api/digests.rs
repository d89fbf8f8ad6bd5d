use reqwest::Method;
use serde_json::json;
use tonerly_server::values::{Id, Instant};

use crate::support::{
    client::{TestClient, TestResponse},
    server::TestServer,
    smtp_sink::ReceivedMail,
    team::{MEMBER, OWNER},
};

async fn set_level(client: &TestClient, cartridge_id: Id, level_pct: u8) {
    let event = json!({"id": Id::generate(), "cartridge_id": cartridge_id, "level_pct": level_pct, "source": "manual", "at": Instant::now()});
    client
        .post("/level-events", json!([event]))
        .await
        .expect_success();
}

/// Creates a printer with a full cartridge, and lowers that to 10%.
async fn raise_alert(client: &TestClient, part_number: &str) -> Id {
    let cartridge_id = Id::generate();
    let cartridge = json!({"id": cartridge_id, "name": "Black", "part_number": part_number});
    let printer = json!({"id": Id::generate(), "name": "Front desk", "cartridges": [cartridge]});
    let import = json!({"printers": [printer], "updated_at": Instant::now()});
    client
        .post("/printer-imports", import)
        .await
        .expect_success();
    set_level(client, cartridge_id, 10).await;
    cartridge_id
}

/// Moves the pending alerts past the default delay, and waits for their delivery.
async fn deliver_digests(server: &TestServer) {
    server
        .database
        .execute_sql("UPDATE pending_alerts SET created_at = created_at - INTERVAL 5 MINUTE");
    server.wait_for_deliveries().await;
}

fn get_digests(server: &TestServer, recipient: &str) -> Vec<ReceivedMail> {
    let mut mails = server.smtp.get_mails(recipient);
    mails.retain(|mail| mail.content.contains("running low"));
    mails
}

/// Returns the server, the owner's client and the path of the unsubscribe link in the owner's digest.
async fn start_with_digest(email: &str) -> (TestServer, TestClient, String) {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro(email).await;
    raise_alert(&owner, "CF258A").await;
    deliver_digests(&server).await;
    let body = get_digests(&server, email)[0].decode_body();
    let path = body
        .split_once("https://tonerly.example")
        .unwrap()
        .1
        .trim()
        .to_owned();
    (server, owner, path)
}

async fn post_one_click(server: &TestServer, path: &str) -> TestResponse {
    let request = server.anonymous.build_request(Method::POST, path);
    TestResponse::receive(request.form(&[("List-Unsubscribe", "One-Click")])).await
}

#[actix_web::test]
async fn several_drops_make_one_digest_with_their_part_numbers() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro(OWNER).await;
    raise_alert(&owner, "CF258A").await;
    raise_alert(&owner, "TN-760").await;
    deliver_digests(&server).await;
    let digests = get_digests(&server, OWNER);
    assert_eq!(digests.len(), 1);
    let body = digests[0].decode_body();
    assert!(body.contains("CF258A") && body.contains("TN-760"), "{body}");
}

#[actix_web::test]
async fn digest_is_sent_after_the_configured_delay() {
    let server = TestServer::start_with(&[("DIGEST_DELAY_SECONDS", "2")]).await;
    let owner = server.sign_in_as_pro(OWNER).await;
    let started_at = Instant::now();
    raise_alert(&owner, "CF258A").await;
    server.wait_for_deliveries().await;
    assert!((Instant::now() - started_at).num_seconds() >= 2);
    assert_eq!(get_digests(&server, OWNER).len(), 1);
}

#[actix_web::test]
async fn further_drop_sends_no_second_digest() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro(OWNER).await;
    let cartridge_id = raise_alert(&owner, "CF258A").await;
    deliver_digests(&server).await;
    set_level(&owner, cartridge_id, 5).await;
    deliver_digests(&server).await;
    assert_eq!(get_digests(&server, OWNER).len(), 1);
}

#[actix_web::test]
async fn cartridge_that_is_ok_again_is_skipped() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro(OWNER).await;
    set_level(&owner, raise_alert(&owner, "CF258A").await, 25).await;
    deliver_digests(&server).await;
    assert!(get_digests(&server, OWNER).is_empty());
}

#[actix_web::test]
async fn free_workspace_gets_no_digest() {
    let server = TestServer::start().await;
    raise_alert(&server.sign_in(OWNER).await, "CF258A").await;
    deliver_digests(&server).await;
    assert!(get_digests(&server, OWNER).is_empty());
}

#[actix_web::test]
async fn workspace_that_lapsed_during_the_delay_gets_no_digest() {
    let server = TestServer::start().await;
    raise_alert(&server.sign_in_as_pro(OWNER).await, "CF258A").await;
    server
        .database
        .execute_sql("UPDATE workspaces SET pro_expires_at = '2020-01-01'");
    deliver_digests(&server).await;
    assert!(get_digests(&server, OWNER).is_empty());
}

#[actix_web::test]
async fn digest_goes_to_the_members_with_email_alerts() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro(OWNER).await;
    let member = server.add_member(&owner, MEMBER).await;
    server.add_member(&owner, "silent@example.com").await;
    owner.invite_member("invited@example.com").await;
    member
        .patch("/account", json!({"email_alerts": true}))
        .await
        .expect_success();
    raise_alert(&member, "CF258A").await;
    deliver_digests(&server).await;
    let recipients = [OWNER, MEMBER, "silent@example.com", "invited@example.com"];
    assert_eq!(
        recipients.map(|email| get_digests(&server, email).len()),
        [1, 1, 0, 0]
    );
}

#[actix_web::test]
async fn pending_digest_survives_a_restart() {
    let server = TestServer::start().await;
    raise_alert(&server.sign_in_as_pro(OWNER).await, "CF258A").await;
    server.state.begin_shutdown();
    let restarted_server = server.start_second_instance().await;
    deliver_digests(&restarted_server).await;
    assert_eq!(get_digests(&restarted_server, OWNER).len(), 1);
}

#[actix_web::test]
async fn two_instances_send_each_digest_once() {
    let server = TestServer::start().await;
    let second_server = server.start_second_instance().await;
    let emails: Vec<String> = (0..10)
        .map(|index| format!("owner{index}@example.com"))
        .collect();
    for email in &emails {
        raise_alert(&server.sign_in_as_pro(email).await, "CF258A").await;
    }
    deliver_digests(&server).await;
    for email in &emails {
        assert_eq!(
            get_digests(&server, email).len() + get_digests(&second_server, email).len(),
            1,
            "{email}"
        );
    }
}

#[actix_web::test]
async fn digest_has_one_click_unsubscribe_headers() {
    let (server, _owner, path) = start_with_digest(OWNER).await;
    let unfolded_content = get_digests(&server, OWNER)[0].content.replace("\n ", " ");
    for header in [
        &format!("List-Unsubscribe: <https://tonerly.example{path}>\n"),
        "List-Unsubscribe-Post: List-Unsubscribe=One-Click\n",
    ] {
        assert!(unfolded_content.contains(header), "{unfolded_content}");
    }
}

#[actix_web::test]
async fn opening_the_link_only_asks() {
    let (server, owner, path) = start_with_digest(OWNER).await;
    let page = server.anonymous.get(&path).await.expect_success();
    assert!(page.as_str().unwrap().contains("<form method=\"post\">"));
    assert_eq!(owner.get_member(OWNER).await["email_alerts"], true);
}

#[actix_web::test]
async fn posting_to_the_link_unsubscribes() {
    let (server, owner, path) = start_with_digest(OWNER).await;
    post_one_click(&server, &path).await.expect_success();
    assert_eq!(owner.get_member(OWNER).await["email_alerts"], false);
}

#[actix_web::test]
async fn page_escapes_the_address() {
    let (server, _owner, path) = start_with_digest("a&lt'b@example.com").await;
    let page = server.anonymous.get(&path).await.expect_success();
    assert!(
        page.as_str()
            .unwrap()
            .contains("a&amp;lt&#x27;b@example.com")
    );
}

#[actix_web::test]
async fn truncated_link_gets_an_error_page() {
    let (server, owner, path) = start_with_digest(OWNER).await;
    let response = post_one_click(&server, &path[..path.len() - 4]).await;
    assert_eq!(response.status, 404);
    assert!(
        response
            .body
            .as_str()
            .unwrap()
            .contains("This link doesn't work")
    );
    assert_eq!(owner.get_member(OWNER).await["email_alerts"], true);
}

#[actix_web::test]
async fn unsubscribe_token_is_not_a_session_token() {
    let (_server, owner, path) = start_with_digest(OWNER).await;
    let client = owner.with_session(json!({"token": path.rsplit('/').next()}));
    client
        .get("/sync")
        .await
        .assert_error(401, "session_expired");
}
