use serde_json::{Value, json};

use crate::support::inventory::{Fixture, assert_fields, format_minute, generate_id, merge_fields};

async fn post_read(fixture: &Fixture, fields: Value, minute: i64) {
    let read = json!({"printer_id": fixture.printer_id, "at": format_minute(minute), "levels": []});
    fixture
        .owner
        .post("/printer-reads", json!([merge_fields(read, fields)]))
        .await
        .expect_success();
}

async fn post_level(fixture: &Fixture, level_pct: Option<i32>, minute: i64) {
    let level =
        json!({"id": generate_id(), "cartridge_id": fixture.cartridge_id, "level_pct": level_pct});
    post_read(fixture, json!({"levels": [level]}), minute).await;
}

#[actix_web::test]
async fn success_clears_the_error_and_stores_the_device() {
    let fixture = Fixture::create().await;
    post_read(&fixture, json!({"error": "timeout"}), 10).await;
    post_read(
        &fixture,
        json!({"read_protocol": "ipp", "device_id": "SN1"}),
        20,
    )
    .await;
    let expected = json!({"last_read_at": format_minute(20), "last_read_error": null, "read_protocol": "ipp", "device_id": "SN1"});
    assert_fields(&fixture.pull_printer().await, expected);
}

#[actix_web::test]
async fn success_without_a_device_id_keeps_the_stored_one() {
    let fixture = Fixture::create().await;
    post_read(&fixture, json!({"device_id": "SN1"}), 10).await;
    post_read(&fixture, json!({"device_id": null}), 20).await;
    assert_eq!(fixture.pull_printer().await["device_id"], "SN1");
}

#[actix_web::test]
async fn error_sets_only_the_error() {
    let fixture = Fixture::create().await;
    post_read(&fixture, json!({"device_id": "SN1"}), 10).await;
    let level = json!({"id": generate_id(), "cartridge_id": fixture.cartridge_id, "level_pct": 5});
    post_read(
        &fixture,
        json!({"error": "device_mismatch", "device_id": "SN2", "levels": [level]}),
        20,
    )
    .await;
    let expected = json!({"last_read_at": format_minute(10), "last_read_error": "device_mismatch", "device_id": "SN1"});
    assert_fields(&fixture.pull_printer().await, expected);
    assert_eq!(fixture.pull_cartridge().await["level_pct"], 100);
}

#[actix_web::test]
async fn older_read_changes_no_printer_field() {
    let fixture = Fixture::create().await;
    post_read(&fixture, json!({"error": "refused"}), 20).await;
    let printer = fixture.pull_printer().await;
    post_read(&fixture, json!({"device_id": "SN1"}), 10).await;
    assert_eq!(fixture.pull_printer().await, printer);
}

#[actix_web::test]
async fn late_read_does_not_restore_a_cleared_device_id() {
    let fixture = Fixture::create().await;
    fixture.patch_printer(json!({"device_id": null}), 20).await;
    post_read(&fixture, json!({"device_id": "SN1"}), 10).await;
    assert_eq!(fixture.pull_printer().await["device_id"], Value::Null);
}

#[actix_web::test]
async fn unchanged_level_is_refreshed_without_a_history_row() {
    let fixture = Fixture::create().await;
    post_level(&fixture, Some(60), 10).await;
    post_level(&fixture, Some(60), 20).await;
    let expected =
        json!({"level_pct": 60, "level_source": "auto", "level_updated_at": format_minute(20)});
    assert_fields(&fixture.pull_cartridge().await, expected);
    assert_eq!(fixture.get_history_levels().await, [60, 100]);
}

#[actix_web::test]
async fn null_level_keeps_the_level_and_marks_it_unreported() {
    let fixture = Fixture::create().await;
    post_level(&fixture, None, 10).await;
    let expected =
        json!({"level_pct": 100, "level_updated_at": format_minute(0), "level_unreported": true});
    assert_fields(&fixture.pull_cartridge().await, expected);
}

#[actix_web::test]
async fn reported_level_clears_the_unreported_mark() {
    let fixture = Fixture::create().await;
    post_level(&fixture, None, 10).await;
    post_level(&fixture, Some(100), 20).await;
    assert_eq!(fixture.pull_cartridge().await["level_unreported"], false);
}

#[actix_web::test]
async fn manual_level_wins_over_an_earlier_read() {
    let fixture = Fixture::create().await;
    fixture.set_level(30, 20).await;
    post_level(&fixture, Some(60), 10).await;
    assert_fields(
        &fixture.pull_cartridge().await,
        json!({"level_pct": 30, "level_source": "manual"}),
    );
}

#[actix_web::test]
async fn read_of_a_deleted_printer_succeeds_without_effect() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    post_level(&fixture, Some(60), 10).await;
    assert_eq!(fixture.server.database.count_rows("level_events"), 0);
}
