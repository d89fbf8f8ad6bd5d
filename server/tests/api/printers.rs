use reqwest::Method;
use serde_json::json;

use crate::support::{
    inventory::{
        Fixture, assert_fields, build_cartridge, build_import, build_printer, format_minute,
        generate_id, merge_fields,
    },
    server::TestServer,
};

#[actix_web::test]
async fn created_printer_has_every_field_as_sent() {
    let server = TestServer::start().await;
    let owner = server.sign_in("owner@example.com").await;
    let input = json!({
        "name": "Büro 🖨️ ", "location": "2nd floor'; --", "brand": "HP", "model": "M404", "auto_read": true,
        "ip_address": "127.0.0.2", "snmp_community": "public", "device_id": "SN1", "read_protocol": "snmp",
        "updated_at": format_minute(0),
    });
    let id = owner.create_record("printers", input.clone()).await;
    let generated = json!({"id": id, "last_read_at": null, "last_read_error": null, "created_at": format_minute(0)});
    assert_eq!(
        owner.get("/printers").await.expect_success(),
        json!([merge_fields(input, generated)])
    );
}

#[actix_web::test]
async fn put_leaves_an_existing_printer_unchanged() {
    let fixture = Fixture::create().await;
    let input = json!({"name": "Other", "updated_at": format_minute(5)});
    fixture
        .owner
        .put(&format!("/printers/{}", fixture.printer_id), input)
        .await
        .expect_success();
    assert_eq!(fixture.pull_printer().await["name"], "Front desk");
}

#[actix_web::test]
async fn late_patch_wins_only_the_fields_that_no_later_patch_set() {
    let fixture = Fixture::create().await;
    fixture.patch_printer(json!({"name": "Later"}), 20).await;
    fixture
        .patch_printer(json!({"name": "Earlier", "location": "Hall"}), 10)
        .await;
    assert_fields(
        &fixture.pull_printer().await,
        json!({"name": "Later", "location": "Hall", "updated_at": format_minute(20)}),
    );
}

#[actix_web::test]
async fn timestamp_tie_goes_to_the_later_arrival() {
    let fixture = Fixture::create().await;
    fixture.patch_printer(json!({"name": "First"}), 10).await;
    fixture.patch_printer(json!({"name": "Second"}), 10).await;
    assert_eq!(fixture.pull_printer().await["name"], "Second");
}

#[actix_web::test]
async fn future_timestamp_does_not_block_later_writes() {
    let fixture = Fixture::create().await;
    let path = format!("/printers/{}", fixture.printer_id);
    fixture
        .owner
        .patch(
            &path,
            json!({"name": "Fast clock", "updated_at": "2999-01-01T00:00:00Z"}),
        )
        .await
        .expect_success();
    let server_time = fixture.owner.get("/sync").await.expect_success()["server_time"].clone();
    fixture
        .owner
        .patch(
            &path,
            json!({"name": "Correct clock", "updated_at": server_time}),
        )
        .await
        .expect_success();
    assert_eq!(fixture.pull_printer().await["name"], "Correct clock");
}

#[actix_web::test]
async fn null_clears_a_field_and_an_omitted_field_stays() {
    let fixture = Fixture::create().await;
    fixture
        .patch_printer(json!({"location": "Hall", "brand": "HP"}), 10)
        .await;
    fixture.patch_printer(json!({"location": null}), 20).await;
    assert_fields(
        &fixture.pull_printer().await,
        json!({"location": null, "brand": "HP"}),
    );
}

#[actix_web::test]
async fn retry_with_the_same_key_changes_nothing() {
    let fixture = Fixture::create().await;
    let (path, key) = (format!("/printers/{}", fixture.printer_id), generate_id());
    let patch = json!({"name": "Retried", "updated_at": format_minute(10)});
    fixture
        .owner
        .send_with_key(Method::PATCH, &path, &patch, &key)
        .await
        .expect_success();
    fixture.patch_printer(json!({"name": "Teammate"}), 10).await;
    let snapshot = fixture.owner.pull_snapshot().await;

    let result = fixture
        .owner
        .send_with_key(Method::PATCH, &path, &patch, &key)
        .await
        .expect_success();

    assert_eq!(result["revision"], snapshot["revision"]);
    assert_eq!(fixture.owner.pull_snapshot().await, snapshot);
}

#[actix_web::test]
async fn rejected_write_does_not_record_its_key() {
    let fixture = Fixture::create().await;
    let (id, key) = (generate_id(), generate_id());
    let path = format!("/printers/{id}");
    fixture
        .owner
        .send_with_key(Method::PUT, &path, &build_printer(), &key)
        .await
        .assert_error(403, "plan_limit");
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    fixture
        .owner
        .send_with_key(Method::PUT, &path, &build_printer(), &key)
        .await
        .expect_success();
    assert_eq!(fixture.owner.pull_records("printers").await[0]["id"], id);
}

#[actix_web::test]
async fn delete_removes_cartridges_history_and_replacements() {
    let fixture = Fixture::create().await;
    fixture.log_replacement(json!({}), 10).await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    for table in ["printers", "cartridges", "level_events", "replacements"] {
        assert_eq!(fixture.server.database.count_rows(table), 0, "{table}");
    }
}

#[actix_web::test]
async fn writes_to_a_deleted_printer_succeed_without_effect() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    fixture.patch_printer(json!({"name": "Renamed"}), 10).await;
    fixture
        .owner
        .put(
            &format!("/printers/{}", fixture.printer_id),
            build_printer(),
        )
        .await
        .expect_success();
    assert!(fixture.owner.pull_records("printers").await.is_empty());
}

#[actix_web::test]
async fn cartridge_created_under_a_deleted_printer_counts_as_deleted() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    let id = fixture
        .owner
        .create_record("cartridges", build_cartridge(&fixture.printer_id))
        .await;
    fixture
        .owner
        .patch_record("cartridges", &id, json!({"name": "Cyan"}), 10)
        .await;
    assert!(fixture.owner.pull_records("cartridges").await.is_empty());
}

#[actix_web::test]
async fn repeated_import_creates_nothing_twice() {
    let server = TestServer::start().await;
    let owner = server.sign_in_as_pro("owner@example.com").await;
    let import = build_import(3, 4);
    owner
        .post("/printer-imports", import.clone())
        .await
        .expect_success();
    owner
        .post("/printer-imports", import)
        .await
        .expect_success();
    let row_counts =
        ["printers", "cartridges", "level_events"].map(|table| server.database.count_rows(table));
    assert_eq!(row_counts, [3, 12, 12]);
}

#[actix_web::test]
async fn import_adds_cartridges_to_an_existing_printer() {
    let fixture = Fixture::create().await;
    let mut import = build_import(1, 2);
    import["printers"][0]["id"] = json!(fixture.printer_id);
    fixture
        .owner
        .post("/printer-imports", import)
        .await
        .expect_success();
    assert_eq!(fixture.pull_printer().await["name"], "Front desk");
    assert_eq!(fixture.owner.pull_records("cartridges").await.len(), 3);
}
