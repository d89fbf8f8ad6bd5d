use futures_util::future::join;
use serde_json::{Value, json};
use tonerly_server::sync::reset_cursors;

use crate::support::{
    inventory::{Fixture, assert_fields, build_cartridge, build_import},
    server::TestServer,
};

const COLLECTIONS: [&str; 8] = [
    "members",
    "printers",
    "cartridges",
    "replacements",
    "stock_movements",
    "order_lines",
    "part_minimums",
    "tombstones",
];

fn list_filled_collections(response: &Value) -> Vec<&'static str> {
    COLLECTIONS
        .into_iter()
        .filter(|name| !response[name].as_array().unwrap().is_empty())
        .collect()
}

async fn get_revision(fixture: &Fixture) -> Value {
    fixture.owner.pull_snapshot().await["revision"].clone()
}

#[actix_web::test]
async fn new_workspace_holds_only_its_owner() {
    let server = TestServer::start().await;
    let owner = server.sign_in("owner@example.com").await;
    let snapshot = owner.pull_snapshot().await;
    assert_eq!(list_filled_collections(&snapshot), ["members"]);
    assert_fields(
        &snapshot["members"][0],
        json!({"email": "owner@example.com", "role": "owner", "status": "active"}),
    );
    assert_fields(
        &snapshot["workspace"],
        json!({"owner_user_id": owner.session["user_id"], "plan": "free", "currency": "USD"}),
    );
}

#[actix_web::test]
async fn current_cursor_gets_no_records() {
    let fixture = Fixture::create().await;
    let revision = get_revision(&fixture).await;
    let changes = fixture.owner.pull_changes(&revision).await;
    assert!(list_filled_collections(&changes).is_empty());
    assert_fields(
        &changes,
        json!({"revision": revision, "is_snapshot": false}),
    );
}

#[actix_web::test]
async fn pull_holds_only_the_changed_records() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .create_record("cartridges", build_cartridge(&fixture.printer_id))
        .await;
    let cursor = get_revision(&fixture).await;
    fixture.set_level(40, 10).await;
    let changes = fixture.owner.pull_changes(&cursor).await;
    assert_eq!(list_filled_collections(&changes), ["cartridges"]);
    assert_eq!(
        changes["cartridges"],
        json!([fixture.pull_cartridge().await])
    );
}

#[actix_web::test]
async fn tombstones_cover_every_cascaded_record() {
    let fixture = Fixture::create().await;
    let replacement_id = fixture.log_replacement(json!({}), 10).await;
    let cursor = get_revision(&fixture).await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    let mut tombstones = fixture.owner.pull_changes(&cursor).await["tombstones"]
        .as_array()
        .unwrap()
        .clone();
    tombstones.sort_by_key(|tombstone| tombstone["kind"].to_string());
    let expected = [
        json!({"kind": "cartridge", "id": fixture.cartridge_id}),
        json!({"kind": "printer", "id": fixture.printer_id}),
        json!({"kind": "replacement", "id": replacement_id}),
    ];
    assert_eq!(tombstones, expected);
}

#[actix_web::test]
async fn cursor_ahead_of_the_workspace_gets_a_snapshot_without_tombstones() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .delete_record("cartridges", &fixture.cartridge_id)
        .await;
    let changes = fixture.owner.pull_changes(&json!(1000)).await;
    assert_eq!(changes["is_snapshot"], true);
    assert_eq!(list_filled_collections(&changes), ["members", "printers"]);
}

#[actix_web::test]
async fn each_reset_turns_the_next_pull_into_a_snapshot() {
    let fixture = Fixture::create().await;
    for _ in 0..2 {
        let cursor = get_revision(&fixture).await;
        reset_cursors(&mut fixture.server.database.connect()).unwrap();
        assert_eq!(
            fixture.owner.pull_changes(&cursor).await["is_snapshot"],
            true
        );
    }
}

#[actix_web::test]
async fn pulls_are_incremental_again_after_a_reset() {
    let fixture = Fixture::create().await;
    reset_cursors(&mut fixture.server.database.connect()).unwrap();
    let cursor = get_revision(&fixture).await;
    fixture.set_level(40, 10).await;
    assert_eq!(
        list_filled_collections(&fixture.owner.pull_changes(&cursor).await),
        ["cartridges"]
    );
}

#[actix_web::test]
async fn pull_during_writes_matches_its_revision() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro("owner@example.com").await;
    let first_revision = owner.pull_snapshot().await["revision"].as_u64().unwrap();
    let writes = async {
        for _ in 0..30 {
            owner
                .post("/printer-imports", build_import(1, 1))
                .await
                .expect_success();
        }
    };
    let pulls = async {
        for _ in 0..30 {
            let snapshot = owner.pull_snapshot().await;
            let import_count =
                usize::try_from(snapshot["revision"].as_u64().unwrap() - first_revision).unwrap();
            let record_counts =
                ["printers", "cartridges"].map(|name| snapshot[name].as_array().unwrap().len());
            assert_eq!(record_counts, [import_count, import_count]);
        }
    };
    join(writes, pulls).await;
}

#[actix_web::test]
async fn large_response_is_compressed() {
    let server = TestServer::start().await;
    let owner = server.sign_in("owner@example.com").await;
    owner
        .post("/printer-imports", build_import(1, 20))
        .await
        .expect_success();
    let response = reqwest::Client::builder()
        .no_proxy()
        .no_gzip()
        .build()
        .unwrap()
        .get(format!("{}/sync", owner.base_url))
        .bearer_auth(owner.session["token"].as_str().unwrap())
        .header("Accept-Encoding", "gzip")
        .send()
        .await
        .unwrap();
    assert_eq!(response.headers()["content-encoding"], "gzip");
}

#[actix_web::test]
async fn response_forbids_http_caching() {
    let fixture = Fixture::create().await;
    assert_eq!(
        fixture.owner.get("/sync").await.headers["cache-control"],
        "no-store"
    );
}

#[actix_web::test]
async fn pull_renews_an_idle_session() {
    let fixture = Fixture::create().await;
    for _ in 0..2 {
        fixture
            .server
            .database
            .execute_sql("UPDATE sessions SET last_used_at = last_used_at - INTERVAL 60 DAY");
        assert_eq!(fixture.owner.get("/sync").await.status, 200);
    }
}
