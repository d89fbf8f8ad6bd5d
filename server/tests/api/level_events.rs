use std::collections::HashSet;

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::inventory::{
    Fixture, MINUTES_PER_DAY, assert_fields, build_cartridge, build_level_event, format_minute,
    generate_id,
};

#[actix_web::test]
async fn drop_below_the_threshold_alerts_once() {
    let fixture = Fixture::create().await;
    fixture.set_level(10, 10).await;
    fixture.set_level(5, 20).await;
    let expected =
        json!({"level_pct": 5, "alerted": true, "alert_count": 1, "updated_at": format_minute(20)});
    assert_fields(&fixture.pull_cartridge().await, expected);
}

#[actix_web::test]
async fn older_event_joins_the_history_without_setting_the_level() {
    let fixture = Fixture::create().await;
    fixture.set_level(40, 20).await;
    fixture.set_level(70, 10).await;
    assert_eq!(fixture.pull_cartridge().await["level_pct"], 40);
    assert_eq!(fixture.get_history_levels().await, [40, 70, 100]);
}

#[actix_web::test]
async fn retried_event_is_not_applied_again() {
    let fixture = Fixture::create().await;
    let event = build_level_event(&fixture.cartridge_id, 70, 10);
    fixture
        .owner
        .post("/level-events", json!([event, event]))
        .await
        .expect_success();
    fixture.set_level(40, 10).await;
    fixture
        .owner
        .post("/level-events", json!([event]))
        .await
        .expect_success();
    assert_eq!(fixture.pull_cartridge().await["level_pct"], 40);
    assert_eq!(fixture.get_history_levels().await.len(), 3);
}

#[actix_web::test]
async fn parallel_events_end_at_the_latest_level() {
    let fixture = Fixture::create().await;
    join_all(
        (1..=20)
            .rev()
            .map(|minute| fixture.set_level(100 - minute, minute.into())),
    )
    .await;
    assert_eq!(fixture.pull_cartridge().await["level_pct"], 80);
    assert_eq!(fixture.get_history_levels().await.len(), 21);
}

#[actix_web::test]
async fn event_for_a_deleted_cartridge_does_not_fail_its_array() {
    let fixture = Fixture::create().await;
    let deleted_id = fixture
        .owner
        .create_record("cartridges", build_cartridge(&fixture.printer_id))
        .await;
    fixture.owner.delete_record("cartridges", &deleted_id).await;
    let events = json!([
        build_level_event(&deleted_id, 10, 10),
        build_level_event(&fixture.cartridge_id, 60, 10)
    ]);
    fixture
        .owner
        .post("/level-events", events)
        .await
        .expect_success();
    assert_eq!(fixture.pull_cartridge().await["level_pct"], 60);
}

#[actix_web::test]
async fn event_for_an_unknown_cartridge_fails_its_whole_array() {
    let fixture = Fixture::create().await;
    let events = json!([
        build_level_event(&fixture.cartridge_id, 60, 10),
        build_level_event(&generate_id(), 10, 10)
    ]);
    fixture
        .owner
        .post("/level-events", events)
        .await
        .assert_error(404, "not_found");
    assert_eq!(fixture.get_history_levels().await, [100]);
}

#[actix_web::test]
async fn pages_hold_each_event_once_when_timestamps_tie() {
    let fixture = Fixture::create().await;
    let events: Vec<Value> = (0..8)
        .map(|index| build_level_event(&fixture.cartridge_id, 50, 10 + index / 4))
        .collect();
    fixture
        .owner
        .post("/level-events", json!(events))
        .await
        .expect_success();

    let path = format!(
        "/level-events?cartridge_id={}&limit=3",
        fixture.cartridge_id
    );
    let mut pages = vec![fixture.owner.get(&path).await.expect_success()];
    while let Some(cursor) = pages.last().unwrap()["next_cursor"].as_str() {
        pages.push(
            fixture
                .owner
                .get(&format!("{path}&cursor={cursor}"))
                .await
                .expect_success(),
        );
    }

    let ids: HashSet<&Value> = pages
        .iter()
        .flat_map(|page| page["events"].as_array().unwrap())
        .map(|event| &event["id"])
        .collect();
    assert_eq!((pages.len(), ids.len()), (3, 9));
}

#[actix_web::test]
async fn usage_rate_is_synced_and_survives_a_replacement() {
    let fixture = Fixture::create().await;
    fixture.set_level(80, 10 * MINUTES_PER_DAY).await;
    fixture.set_level(60, 20 * MINUTES_PER_DAY).await;
    fixture
        .log_replacement(json!({}), 45 * MINUTES_PER_DAY)
        .await;
    assert_eq!(fixture.pull_cartridge().await["usage_pct_per_day"], 2.0);
}
