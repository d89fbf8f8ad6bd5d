use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::inventory::{
    Fixture, assert_fields, build_replacement, format_minute, generate_id,
};

fn build_spare_use() -> Value {
    json!({"stock_use": {"part_number": "CF258A", "takes_spare": true}})
}

#[actix_web::test]
async fn replacement_resets_the_cartridge_and_joins_the_history() {
    let fixture = Fixture::create().await;
    fixture.set_level(5, 10).await;
    fixture.patch_cartridge(json!({"ordered": true}), 20).await;
    fixture.log_replacement(json!({}), 30).await;
    let expected = json!({"level_pct": 100, "alerted": false, "ordered": false, "ordered_at": null, "replacement_suggested": false});
    assert_fields(&fixture.pull_cartridge().await, expected);
    assert_eq!(fixture.get_history_levels().await, [100, 5, 100]);
}

#[actix_web::test]
async fn replacement_keeps_the_part_number_that_it_was_logged_with() {
    let fixture = Fixture::create().await;
    let id = fixture
        .log_replacement(json!({"cost": "80", "note": "Genuine"}), 10)
        .await;
    fixture
        .patch_cartridge(json!({"part_number": "CF258X"}), 20)
        .await;
    let expected = json!({
        "id": id, "cartridge_id": fixture.cartridge_id, "part_number": "CF258A", "replaced_on": "2024-01-01",
        "cost": "80.00", "note": "Genuine", "resets_level": true, "user_id": fixture.owner.session["user_id"],
        "created_at": format_minute(10), "updated_at": format_minute(10),
    });
    assert_eq!(fixture.owner.pull_records("replacements").await, [expected]);
}

#[actix_web::test]
async fn replacement_without_resets_level_adds_no_level_event() {
    let fixture = Fixture::create().await;
    fixture.set_level(5, 10).await;
    fixture
        .log_replacement(json!({"resets_level": false}), 20)
        .await;
    assert_eq!(fixture.get_history_levels().await, [5, 100]);
}

#[actix_web::test]
async fn late_replacement_is_stored_but_undoes_no_later_write() {
    let fixture = Fixture::create().await;
    fixture.set_level(5, 20).await;
    fixture.patch_cartridge(json!({"ordered": true}), 20).await;
    fixture.log_replacement(json!({}), 10).await;
    assert_fields(
        &fixture.pull_cartridge().await,
        json!({"level_pct": 5, "alerted": true, "ordered": true}),
    );
    assert_eq!(fixture.owner.pull_records("replacements").await.len(), 1);
}

#[actix_web::test]
async fn parallel_retries_log_one_replacement() {
    let fixture = Fixture::create().await;
    let path = format!("/replacements/{}", generate_id());
    let responses = join_all((0..5).map(|_| {
        fixture
            .owner
            .put(&path, build_replacement(&fixture.cartridge_id, 10))
    }))
    .await;
    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(fixture.get_history_levels().await, [100, 100]);
    assert_eq!(fixture.owner.pull_records("replacements").await.len(), 1);
}

#[actix_web::test]
async fn correction_wins_per_field() {
    let fixture = Fixture::create().await;
    let id = fixture
        .log_replacement(json!({"cost": "80.00", "note": "Typo"}), 10)
        .await;
    fixture
        .owner
        .patch_record(
            "replacements",
            &id,
            json!({"cost": "45.5", "note": null}),
            30,
        )
        .await;
    fixture
        .owner
        .patch_record(
            "replacements",
            &id,
            json!({"cost": "1.00", "replaced_on": "2023-12-31"}),
            20,
        )
        .await;
    let expected = json!({"cost": "45.50", "note": null, "replaced_on": "2023-12-31", "updated_at": format_minute(30)});
    assert_fields(
        &fixture.owner.pull_record("replacements", &id).await,
        expected,
    );
}

#[actix_web::test]
async fn taking_a_spare_stores_a_movement_with_the_id_of_the_replacement() {
    let fixture = Fixture::create().await;
    let id = fixture.log_replacement(build_spare_use(), 10).await;
    let expected =
        json!({"reason": "used", "quantity": -1, "order_line_id": null, "closed_quantity": 0});
    assert_fields(
        &fixture.owner.pull_record("stock_movements", &id).await,
        expected,
    );
}

#[actix_web::test]
async fn replacement_from_an_order_closes_one_unit() {
    let fixture = Fixture::create().await;
    let line_id = generate_id();
    let stock_use =
        json!({"part_number": "CF258A", "takes_spare": false, "order_line_id": line_id});
    let id = fixture
        .log_replacement(json!({"stock_use": stock_use}), 10)
        .await;
    let expected = json!({"quantity": 0, "order_line_id": line_id, "closed_quantity": 1});
    assert_fields(
        &fixture.owner.pull_record("stock_movements", &id).await,
        expected,
    );
}

#[actix_web::test]
async fn delete_returns_the_spare_and_keeps_the_level() {
    let fixture = Fixture::create().await;
    fixture.set_level(5, 10).await;
    let id = fixture.log_replacement(build_spare_use(), 20).await;
    fixture.owner.delete_record("replacements", &id).await;
    assert!(
        fixture
            .owner
            .pull_records("stock_movements")
            .await
            .is_empty()
    );
    assert_eq!(fixture.get_history_levels().await, [100, 5, 100]);
}

#[actix_web::test]
async fn deleting_the_printer_returns_no_spare() {
    let fixture = Fixture::create().await;
    let id = fixture.log_replacement(build_spare_use(), 10).await;
    fixture
        .owner
        .delete_record("printers", &fixture.printer_id)
        .await;
    fixture.owner.delete_record("replacements", &id).await;
    assert_eq!(fixture.owner.pull_records("stock_movements").await.len(), 1);
}

#[actix_web::test]
async fn replacement_of_a_deleted_cartridge_counts_as_deleted() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .delete_record("cartridges", &fixture.cartridge_id)
        .await;
    let id = fixture.log_replacement(json!({}), 10).await;
    fixture
        .owner
        .patch_record("replacements", &id, json!({"cost": "80.00"}), 20)
        .await;
    assert!(fixture.owner.pull_records("replacements").await.is_empty());
}
