use std::collections::BTreeMap;

use diesel::{prelude::*, sql_types::Text};
use serde_json::json;

use crate::support::{
    client::TestClient,
    populated_workspace::PopulatedWorkspace,
    server::TestServer,
    team::{OTHER_OWNER, OWNER},
    waiting::wait_until,
};

/// `rate_limits` holds only HMACs and counters, which must outlast a deletion to be effective.
const RETAINED_TABLES: [&str; 2] = ["__diesel_schema_migrations", "rate_limits"];

#[derive(QueryableByName)]
struct Column {
    #[diesel(sql_type = Text)]
    owning_table: String,
    #[diesel(sql_type = Text)]
    name: String,
}

fn list_columns(server: &TestServer) -> Vec<Column> {
    diesel::sql_query(
        "SELECT CAST(table_name AS CHAR) AS owning_table, CAST(column_name AS CHAR) AS name \
         FROM information_schema.columns WHERE table_schema = DATABASE()",
    )
    .load(&mut server.database.connect())
    .unwrap()
}

fn count_rows_by_table(server: &TestServer) -> BTreeMap<String, i64> {
    let mut row_counts = BTreeMap::new();
    for column in list_columns(server) {
        if !RETAINED_TABLES.contains(&column.owning_table.as_str()) {
            row_counts
                .entry(column.owning_table)
                .or_insert_with_key(|table| server.database.count_rows(table));
        }
    }
    row_counts
}

fn find_columns_containing(server: &TestServer, text: &str) -> Vec<String> {
    list_columns(server)
        .into_iter()
        .filter(|Column { owning_table, name }| {
            let condition = format!("INSTR(CAST(`{name}` AS BINARY), CAST('{text}' AS BINARY))");
            server
                .database
                .count_rows(&format!("{owning_table} WHERE {condition}"))
                > 0
        })
        .map(|column| format!("{}.{}", column.owning_table, column.name))
        .collect()
}

/// Also leaves exactly one mail in the outbox, postponed so that no job removes it.
async fn populate_workspace(server: &TestServer, domain: &str) -> PopulatedWorkspace {
    let workspace = PopulatedWorkspace::create(server, domain).await;
    server.database.execute_sql(&format!(
        "INSERT INTO queued_mails SELECT workspace_id, id, id, 'Postponed', email, NULL, 0, '2999-01-01', NOW() \
         FROM members WHERE email = 'member@{domain}'"
    ));
    wait_until(|| {
        server
            .database
            .count_rows("queued_mails WHERE subject <> 'Postponed'")
            == 0
    })
    .await;
    workspace
}

async fn delete_workspace(owner: &TestClient) {
    owner
        .post("/workspace/delete", json!({"confirmation": "DELETE"}))
        .await
        .expect_success();
}

#[actix_web::test]
async fn deletion_removes_the_rows_of_one_workspace_from_every_table() {
    let server = TestServer::start().await;
    populate_workspace(&server, "kept.example").await;
    let expected_counts = count_rows_by_table(&server);
    let workspace = populate_workspace(&server, "deleted.example").await;
    for (table, row_count) in count_rows_by_table(&server) {
        assert!(
            row_count > expected_counts[&table],
            "PopulatedWorkspace has no row in {table}"
        );
    }
    delete_workspace(&workspace.owner).await;
    assert_eq!(count_rows_by_table(&server), expected_counts);
}

#[actix_web::test]
async fn no_address_survives_workspace_deletion() {
    let server = TestServer::start().await;
    let workspace = populate_workspace(&server, "deleted.example").await;
    server
        .sign_in(OTHER_OWNER)
        .await
        .invite_member("owner@deleted.example")
        .await;
    assert!(
        find_columns_containing(&server, "@deleted.example").contains(&"users.email".to_owned())
    );
    delete_workspace(&workspace.owner).await;
    assert_eq!(
        find_columns_containing(&server, "@deleted.example"),
        [""; 0]
    );
}

#[actix_web::test]
async fn no_address_survives_account_deletion() {
    let server = TestServer::start().await;
    let workspace = populate_workspace(&server, "team.example").await;
    server
        .sign_in(OTHER_OWNER)
        .await
        .invite_member("member@team.example")
        .await;
    workspace.member.delete("/account").await.expect_success();
    assert_eq!(
        find_columns_containing(&server, "member@team.example"),
        [""; 0]
    );
}

#[actix_web::test]
async fn no_address_survives_removal() {
    let server = TestServer::start().await;
    let owner = populate_workspace(&server, "team.example").await.owner;
    owner
        .delete(&owner.get_member_path("member@team.example").await)
        .await
        .expect_success();
    assert_eq!(
        find_columns_containing(&server, "member@team.example"),
        [""; 0]
    );
}

#[actix_web::test]
async fn account_deletion_keeps_the_history() {
    let server = TestServer::start().await;
    let workspace = PopulatedWorkspace::create(&server, "example.com").await;
    workspace.member.delete("/account").await.expect_success();
    let records = workspace.owner.get("/sync").await.expect_success();
    assert_eq!(
        records["replacements"][0]["user_id"],
        workspace.member.session["user_id"]
    );
}

#[actix_web::test]
async fn account_deletion_syncs_as_a_tombstone() {
    let server = TestServer::start().await;
    let workspace = PopulatedWorkspace::create(&server, "example.com").await;
    let cursor = workspace.owner.get("/sync").await.expect_success()["revision"].take();
    workspace.member.delete("/account").await.expect_success();
    let changes = workspace
        .owner
        .get(&format!("/sync?cursor={cursor}"))
        .await
        .expect_success();
    assert_eq!(
        changes["tombstones"],
        json!([{"kind": "member", "id": workspace.member_id}])
    );
}

#[actix_web::test]
async fn deletion_ends_every_session() {
    let server = TestServer::start().await;
    let workspace = PopulatedWorkspace::create(&server, "example.com").await;
    delete_workspace(&workspace.owner).await;
    for client in [workspace.owner, workspace.member] {
        client
            .get("/sync")
            .await
            .assert_error(401, "workspace_deleted");
    }
}

#[actix_web::test]
async fn sign_in_after_deletion_gives_an_empty_workspace() {
    let server = TestServer::start().await;
    delete_workspace(
        &PopulatedWorkspace::create(&server, "example.com")
            .await
            .owner,
    )
    .await;
    let records = server
        .sign_in(OWNER)
        .await
        .get("/sync")
        .await
        .expect_success();
    assert_eq!(
        (&records["printers"], &records["workspace"]["plan"]),
        (&json!([]), &json!("free"))
    );
}

#[actix_web::test]
async fn wrong_confirmation_deletes_nothing() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    owner
        .post("/workspace/delete", json!({"confirmation": "yes"}))
        .await
        .assert_invalid_field("confirmation");
    assert_eq!(server.database.count_rows("workspaces"), 1);
}
