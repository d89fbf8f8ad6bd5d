use serde_json::json;

use crate::support::inventory::{
    Fixture, assert_fields, build_cartridge, format_minute, merge_fields,
};

#[actix_web::test]
async fn new_cartridge_has_the_defaults() {
    let fixture = Fixture::create().await;
    let expected = json!({
        "id": fixture.cartridge_id, "printer_id": fixture.printer_id, "name": "Black", "part_number": "CF258A",
        "color": null, "supply_type": null, "threshold_pct": 20, "unit_cost": null, "marker_index": null,
        "level_pct": 100, "level_source": "manual", "level_updated_at": format_minute(0), "level_unreported": false,
        "ordered": false, "ordered_at": null, "ordered_by": null, "alerted": false, "alert_count": 0,
        "replacement_suggested": false, "usage_pct_per_day": null,
        "created_at": format_minute(0), "updated_at": format_minute(0),
    });
    assert_eq!(fixture.pull_cartridge().await, expected);
}

#[actix_web::test]
async fn new_cartridge_keeps_its_optional_fields() {
    let fixture = Fixture::create().await;
    let fields = json!({
        "part_number": " 007-a ", "color": "tri-color", "supply_type": "ink", "threshold_pct": 0,
        "unit_cost": "0.00", "marker_index": 255, "level_pct": 0, "level_source": "auto",
    });
    let id = fixture
        .owner
        .create_record(
            "cartridges",
            merge_fields(build_cartridge(&fixture.printer_id), fields.clone()),
        )
        .await;
    assert_fields(&fixture.owner.pull_record("cartridges", &id).await, fields);
}

#[actix_web::test]
async fn first_level_event_has_the_id_of_the_cartridge() {
    let fixture = Fixture::create().await;
    let page = fixture
        .owner
        .get(&format!(
            "/level-events?cartridge_id={}",
            fixture.cartridge_id
        ))
        .await
        .expect_success();
    let event = json!({
        "id": fixture.cartridge_id, "cartridge_id": fixture.cartridge_id, "level_pct": 100, "source": "manual",
        "user_id": fixture.owner.session["user_id"], "at": format_minute(0),
    });
    assert_eq!(page, json!({"events": [event], "next_cursor": null}));
}

#[actix_web::test]
async fn patch_sets_every_editable_field() {
    let fixture = Fixture::create().await;
    let fields = json!({
        "name": "Cyan", "part_number": "W2111A", "color": "lightcyan", "supply_type": "drum", "threshold_pct": 35,
        "unit_cost": "999999999.99", "marker_index": 2, "ordered": true, "replacement_suggested": true,
    });
    fixture.patch_cartridge(fields.clone(), 10).await;
    assert_fields(&fixture.pull_cartridge().await, fields);
}

#[actix_web::test]
async fn later_threshold_edit_does_not_block_an_earlier_level() {
    let fixture = Fixture::create().await;
    fixture
        .patch_cartridge(json!({"threshold_pct": 30}), 20)
        .await;
    fixture.set_level(60, 10).await;
    assert_fields(
        &fixture.pull_cartridge().await,
        json!({"threshold_pct": 30, "level_pct": 60, "updated_at": format_minute(20)}),
    );
}

#[actix_web::test]
async fn losing_threshold_edit_raises_no_alert() {
    let fixture = Fixture::create().await;
    fixture
        .patch_cartridge(json!({"threshold_pct": 30}), 20)
        .await;
    fixture
        .patch_cartridge(json!({"threshold_pct": 100}), 10)
        .await;
    assert_fields(
        &fixture.pull_cartridge().await,
        json!({"threshold_pct": 30, "alert_count": 0}),
    );
}

#[actix_web::test]
async fn second_ordered_mark_keeps_the_first_order() {
    let fixture = Fixture::create().await;
    fixture.patch_cartridge(json!({"ordered": true}), 10).await;
    fixture.patch_cartridge(json!({"ordered": true}), 20).await;
    let expected =
        json!({"ordered_at": format_minute(10), "ordered_by": fixture.owner.session["user_id"]});
    assert_fields(&fixture.pull_cartridge().await, expected);
}

#[actix_web::test]
async fn clearing_the_ordered_mark_clears_its_time_and_user() {
    let fixture = Fixture::create().await;
    fixture.patch_cartridge(json!({"ordered": true}), 10).await;
    fixture.patch_cartridge(json!({"ordered": false}), 20).await;
    assert_fields(
        &fixture.pull_cartridge().await,
        json!({"ordered": false, "ordered_at": null, "ordered_by": null}),
    );
}

#[actix_web::test]
async fn late_dismissal_does_not_dismiss_a_later_suggestion() {
    let fixture = Fixture::create().await;
    fixture.set_level(5, 10).await;
    fixture.set_level(100, 30).await;
    fixture
        .patch_cartridge(json!({"replacement_suggested": false}), 20)
        .await;
    assert_eq!(
        fixture.pull_cartridge().await["replacement_suggested"],
        true
    );
}

#[actix_web::test]
async fn deleted_cartridge_is_not_created_again() {
    let fixture = Fixture::create().await;
    fixture
        .owner
        .delete_record("cartridges", &fixture.cartridge_id)
        .await;
    let path = format!("/cartridges/{}", fixture.cartridge_id);
    fixture
        .owner
        .put(&path, build_cartridge(&fixture.printer_id))
        .await
        .expect_success();
    assert!(fixture.owner.pull_records("cartridges").await.is_empty());
}
