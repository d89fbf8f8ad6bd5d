use crate::support::{
    client::TestClient,
    server::TestServer,
    team::{MEMBER, OWNER},
    waiting::wait_until,
};

/// Returns the owner of an invitation whose first delivery attempt has failed. SMTP is still down.
async fn invite_during_outage(server: &TestServer) -> TestClient {
    let owner = server.sign_in(OWNER).await;
    server.smtp.set_down(true);
    owner.invite_member(MEMBER).await;
    wait_until(|| {
        server
            .database
            .count_rows("queued_mails WHERE attempt_count > 0")
            == 1
    })
    .await;
    owner
}

#[actix_web::test]
async fn invitation_names_the_owner() {
    let server = TestServer::start().await;
    server.sign_in(OWNER).await.invite_member(MEMBER).await;
    server.wait_for_deliveries().await;
    let content = &server.smtp.get_mails(MEMBER)[0].content;
    assert!(
        content.contains("Subject: owner@example.com invited you to Tonerly"),
        "{content}"
    );
}

#[actix_web::test]
async fn inviting_again_resends() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    for _ in 0..2 {
        owner.invite_member(MEMBER).await;
        server.wait_for_deliveries().await;
    }
    assert_eq!(server.smtp.get_mails(MEMBER).len(), 2);
}

#[actix_web::test]
async fn mail_is_retried_after_an_smtp_outage() {
    let server = TestServer::start().await;
    invite_during_outage(&server).await;
    server.smtp.set_down(false);
    server.wait_for_deliveries().await;
    assert_eq!(server.smtp.get_mails(MEMBER).len(), 1);
}

/// Returns the number of delivered mails after the first attempt got `reply`.
async fn count_deliveries_after_rejection(reply: &'static str) -> usize {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    server.smtp.reject_next_mail(reply);
    owner.invite_member(MEMBER).await;
    server.wait_for_deliveries().await;
    server.smtp.get_mails(MEMBER).len()
}

#[actix_web::test]
async fn mail_is_retried_after_a_rejection_for_quota() {
    assert_eq!(
        count_deliveries_after_rejection("550 5.4.5 Quota exceeded").await,
        1
    );
}

#[actix_web::test]
async fn mail_to_an_unknown_mailbox_is_discarded() {
    assert_eq!(
        count_deliveries_after_rejection("550 5.1.1 No such user").await,
        0
    );
}

#[actix_web::test]
async fn mail_to_a_malformed_address_is_discarded() {
    assert_eq!(
        count_deliveries_after_rejection("501 5.1.3 Bad recipient address syntax").await,
        0
    );
}

#[actix_web::test]
async fn mail_survives_a_restart() {
    let server = TestServer::start().await;
    invite_during_outage(&server).await;
    server.state.begin_shutdown();
    let restarted_server = server.start_second_instance().await;
    restarted_server.wait_for_deliveries().await;
    assert_eq!(restarted_server.smtp.get_mails(MEMBER).len(), 1);
}

#[actix_web::test]
async fn withdrawn_invitation_is_not_sent() {
    let server = TestServer::start().await;
    let owner = invite_during_outage(&server).await;
    owner
        .delete(&owner.get_member_path(MEMBER).await)
        .await
        .expect_success();
    assert_eq!(server.database.count_rows("queued_mails"), 0);
}

#[actix_web::test]
async fn two_instances_send_each_mail_once() {
    let server = TestServer::start().await;
    let second_server = server.start_second_instance().await;
    let owner = server.sign_in(OWNER).await;
    let emails: Vec<String> = (0..20)
        .map(|index| format!("user{index}@example.com"))
        .collect();
    for email in &emails {
        owner.invite_member(email).await;
    }
    server.wait_for_deliveries().await;
    for email in &emails {
        let mail_count =
            server.smtp.get_mails(email).len() + second_server.smtp.get_mails(email).len();
        assert_eq!(mail_count, 1, "{email}");
    }
}
