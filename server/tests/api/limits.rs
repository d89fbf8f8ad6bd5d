use futures_util::future::join_all;
use reqwest::Method;
use serde_json::{Value, json};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpStream,
};

use crate::support::{
    client::TestResponse,
    inventory::{
        Fixture, build_cartridge, build_import, build_level_event, build_printer, generate_id,
    },
    server::TestServer,
};

#[actix_web::test]
async fn parallel_creates_on_the_free_plan_give_one_printer() {
    let server = TestServer::start().await;
    let owner = server.sign_in("owner@example.com").await;
    let paths: Vec<String> = (0..10)
        .map(|_| format!("/printers/{}", generate_id()))
        .collect();
    let responses = join_all(paths.iter().map(|path| owner.put(path, build_printer()))).await;
    assert_eq!(
        responses
            .iter()
            .filter(|response| response.body["code"] == "plan_limit")
            .count(),
        9
    );
    assert_eq!(owner.pull_records("printers").await.len(), 1);
}

#[actix_web::test]
async fn import_past_the_free_plan_writes_nothing() {
    let server = TestServer::start().await;
    let owner = server.sign_in("owner@example.com").await;
    let snapshot = owner.pull_snapshot().await;
    owner
        .post("/printer-imports", build_import(2, 1))
        .await
        .assert_error(403, "plan_limit");
    assert_eq!(owner.pull_snapshot().await, snapshot);
}

#[actix_web::test]
async fn lapsed_plan_allows_edits_but_no_new_printer() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro("owner@example.com").await;
    owner.create_record("printers", build_printer()).await;
    let printer_id = owner.create_record("printers", build_printer()).await;
    server
        .database
        .execute_sql("UPDATE workspaces SET pro_expires_at = '2024-01-01'");

    owner
        .patch_record("printers", &printer_id, json!({"name": "Renamed"}), 10)
        .await;
    owner
        .create_record("cartridges", build_cartridge(&printer_id))
        .await;
    owner
        .post("/printer-imports", build_import(1, 0))
        .await
        .assert_error(403, "plan_limit");
}

#[actix_web::test]
async fn workspace_holds_2000_printers() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro("owner@example.com").await;
    owner
        .post("/printer-imports", build_import(2000, 0))
        .await
        .expect_success();
    owner
        .post("/printer-imports", build_import(1, 0))
        .await
        .assert_error(422, "limit_exceeded");
}

#[actix_web::test]
async fn workspace_holds_20000_cartridges() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro("owner@example.com").await;
    for _ in 0..4 {
        owner
            .post("/printer-imports", build_import(5, 1000))
            .await
            .expect_success();
    }
    owner
        .post("/printer-imports", build_import(1, 1))
        .await
        .assert_error(422, "limit_exceeded");
}

#[actix_web::test]
async fn array_holds_2000_items() {
    let fixture = Fixture::create().await;
    let events: Vec<Value> = (0..2001)
        .map(|minute| build_level_event(&fixture.cartridge_id, 50, minute))
        .collect();
    fixture
        .owner
        .post("/level-events", json!(events))
        .await
        .assert_error(422, "limit_exceeded");
    fixture
        .owner
        .post("/level-events", json!(events[1..]))
        .await
        .expect_success();
}

#[actix_web::test]
async fn body_past_8_mib_is_refused_before_it_is_sent() {
    let fixture = Fixture::create().await;
    let mut stream = TcpStream::connect(fixture.owner.base_url.trim_start_matches("http://"))
        .await
        .unwrap();
    let head = format!(
        "POST /level-events HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\nContent-Length: {}\r\n\r\n",
        fixture.owner.session["token"].as_str().unwrap(),
        8 * 1024 * 1024 + 1
    );
    stream.write_all(head.as_bytes()).await.unwrap();
    let status_line = BufReader::new(stream)
        .lines()
        .next_line()
        .await
        .unwrap()
        .unwrap();
    assert_eq!(status_line, "HTTP/1.1 413 Payload Too Large");
}

#[actix_web::test]
async fn body_of_a_public_route_has_a_small_limit() {
    let server = TestServer::start().await;
    let request = server
        .anonymous
        .build_request(Method::POST, "/auth/code")
        .body(" ".repeat(16 * 1024 + 1));
    let response = TestResponse::receive(request).await;
    response.assert_error(413, "payload_too_large");
    assert!(
        response.body["message"]
            .as_str()
            .unwrap()
            .contains("16 KiB")
    );
}
