use reqwest::Method;
use serde_json::{Value, json};

use crate::support::inventory::{
    Fixture, build_cartridge, build_level_event, build_order_line, build_printer,
    build_replacement, format_minute, generate_id,
};

#[actix_web::test]
async fn ids_of_another_workspace_are_not_found() {
    let fixture = Fixture::create().await;
    let Fixture {
        printer_id,
        cartridge_id,
        ..
    } = &fixture;
    let replacement_id = fixture.log_replacement(json!({}), 10).await;
    let line_id = generate_id();
    fixture
        .owner
        .post("/order-lines", json!([build_order_line(&line_id)]))
        .await
        .expect_success();
    let snapshot = fixture.owner.pull_snapshot().await;
    let outsider = fixture.server.sign_in("outsider@example.com").await;
    let own_printer_id = outsider.create_record("printers", build_printer()).await;

    let patch = json!({"updated_at": format_minute(20)});
    let foreign_levels =
        json!([{"id": generate_id(), "cartridge_id": cartridge_id, "level_pct": 1}]);
    for (method, path, body) in [
        (
            Method::PATCH,
            format!("/printers/{printer_id}"),
            patch.clone(),
        ),
        (
            Method::DELETE,
            format!("/printers/{printer_id}"),
            Value::Null,
        ),
        (
            Method::PUT,
            format!("/cartridges/{}", generate_id()),
            build_cartridge(printer_id),
        ),
        (
            Method::PATCH,
            format!("/cartridges/{cartridge_id}"),
            patch.clone(),
        ),
        (
            Method::DELETE,
            format!("/cartridges/{cartridge_id}"),
            Value::Null,
        ),
        (
            Method::POST,
            "/level-events".to_owned(),
            json!([build_level_event(cartridge_id, 1, 20)]),
        ),
        (
            Method::GET,
            format!("/level-events?cartridge_id={cartridge_id}"),
            Value::Null,
        ),
        (
            Method::PUT,
            format!("/replacements/{}", generate_id()),
            build_replacement(cartridge_id, 20),
        ),
        (
            Method::PATCH,
            format!("/replacements/{replacement_id}"),
            patch.clone(),
        ),
        (
            Method::DELETE,
            format!("/replacements/{replacement_id}"),
            Value::Null,
        ),
        (
            Method::DELETE,
            format!("/order-lines/{line_id}"),
            Value::Null,
        ),
        (
            Method::POST,
            "/printer-reads".to_owned(),
            json!([{"printer_id": printer_id, "at": format_minute(20), "levels": []}]),
        ),
        (
            Method::POST,
            "/printer-reads".to_owned(),
            json!([{"printer_id": own_printer_id, "at": format_minute(20), "levels": foreign_levels}]),
        ),
    ] {
        outsider
            .send_with_key(method, &path, &body, &generate_id())
            .await
            .assert_error(404, "not_found");
    }
    assert_eq!(fixture.owner.pull_snapshot().await, snapshot);
}

#[actix_web::test]
async fn reads_show_nothing_of_another_workspace() {
    let fixture = Fixture::create().await;
    let outsider = fixture.server.sign_in("outsider@example.com").await;
    assert_eq!(outsider.get("/printers").await.expect_success(), json!([]));
    let snapshot = outsider.pull_snapshot().await.to_string();
    assert!(!snapshot.contains(&fixture.printer_id) && !snapshot.contains("owner@example.com"));
}

#[actix_web::test]
async fn equal_ids_in_two_workspaces_are_separate_records() {
    let fixture = Fixture::create().await;
    let snapshot = fixture.owner.pull_snapshot().await;
    let outsider = fixture.server.sign_in("outsider@example.com").await;
    outsider
        .put(
            &format!("/printers/{}", fixture.printer_id),
            build_printer(),
        )
        .await
        .expect_success();
    outsider
        .put(
            &format!("/cartridges/{}", fixture.cartridge_id),
            build_cartridge(&fixture.printer_id),
        )
        .await
        .expect_success();
    outsider
        .post(
            "/level-events",
            json!([build_level_event(&fixture.cartridge_id, 1, 10)]),
        )
        .await
        .expect_success();
    outsider
        .delete_record("printers", &fixture.printer_id)
        .await;
    assert_eq!(fixture.owner.pull_snapshot().await, snapshot);
    assert_eq!(fixture.get_history_levels().await, [100]);
}
