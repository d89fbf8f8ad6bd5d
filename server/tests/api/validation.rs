use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{
    client::TestResponse,
    inventory::{
        Fixture, build_cartridge, build_import, build_level_event, build_order_line, build_printer,
        build_replacement, format_minute, generate_id, merge_fields,
    },
};

/// Sends `valid_body` with each invalid field in turn, and asserts that each is named and changes nothing.
async fn assert_fields_are_refused(
    fixture: &Fixture,
    method: Method,
    path: &str,
    valid_body: Value,
    cases: &[(&str, Value)],
) {
    let snapshot = fixture.owner.pull_snapshot().await;
    for (field, value) in cases {
        let body = merge_fields(valid_body.clone(), json!({*field: value}));
        fixture
            .owner
            .send_with_key(method.clone(), path, &body, &generate_id())
            .await
            .assert_invalid_field(field);
    }
    assert_eq!(fixture.owner.pull_snapshot().await, snapshot);
}

#[actix_web::test]
async fn invalid_printer_field_is_named() {
    let cases = [
        ("name", json!("")),
        ("name", json!(" \t")),
        ("name", json!("x".repeat(61))),
        ("name", json!(7)),
        ("location", json!("x".repeat(121))),
        ("auto_read", json!("yes")),
        ("ip_address", json!("127.0.0.256")),
        ("ip_address", json!("127.0.0.01")),
        ("read_protocol", json!("http")),
        ("updated_at", json!("yesterday")),
        ("updated_at", json!("+10000-01-01T00:00:00Z")),
    ];
    let path = format!("/printers/{}", generate_id());
    assert_fields_are_refused(
        &Fixture::create().await,
        Method::PUT,
        &path,
        build_printer(),
        &cases,
    )
    .await;
}

#[actix_web::test]
async fn invalid_cartridge_field_is_named() {
    let fixture = Fixture::create().await;
    let cases = [
        ("printer_id", json!("1")),
        ("name", json!("x".repeat(41))),
        ("part_number", json!("")),
        ("threshold_pct", json!(101)),
        ("threshold_pct", json!(null)),
        ("level_pct", json!(-1)),
        ("level_pct", json!(12.5)),
        ("unit_cost", json!(80)),
        ("unit_cost", json!("-1.00")),
        ("unit_cost", json!("80.005")),
        ("unit_cost", json!("1e10000000")),
        ("marker_index", json!(256)),
        ("color", json!("red")),
    ];
    let path = format!("/cartridges/{}", generate_id());
    assert_fields_are_refused(
        &fixture,
        Method::PUT,
        &path,
        build_cartridge(&fixture.printer_id),
        &cases,
    )
    .await;
}

#[actix_web::test]
async fn invalid_replacement_field_is_named() {
    let fixture = Fixture::create().await;
    let cases = [
        ("replaced_on", json!("2023-02-29")),
        ("replaced_on", json!("0000-01-01")),
        ("replaced_on", json!("+10000-01-01")),
        ("replaced_on", json!("2024-1-1")),
        ("cost", json!("1000000000")),
        ("note", json!("x".repeat(501))),
    ];
    let path = format!("/replacements/{}", generate_id());
    assert_fields_are_refused(
        &fixture,
        Method::PUT,
        &path,
        build_replacement(&fixture.cartridge_id, 10),
        &cases,
    )
    .await;
}

#[actix_web::test]
async fn patch_refuses_null_for_a_required_field() {
    let fixture = Fixture::create().await;
    let cases =
        ["name", "part_number", "threshold_pct", "ordered"].map(|field| (field, Value::Null));
    let path = format!("/cartridges/{}", fixture.cartridge_id);
    assert_fields_are_refused(
        &fixture,
        Method::PATCH,
        &path,
        json!({"updated_at": format_minute(10)}),
        &cases,
    )
    .await;
}

#[actix_web::test]
async fn missing_nested_field_is_named_by_its_path() {
    let fixture = Fixture::create().await;
    let mut import = build_import(2, 2);
    import["printers"][1]["cartridges"][0]
        .as_object_mut()
        .unwrap()
        .remove("part_number");
    let expected = json!({
        "code": "validation_failed",
        "field": "printers[1].cartridges[0].part_number",
        "message": "The part number is required.",
    });
    assert_eq!(
        fixture.owner.post("/printer-imports", import).await.body,
        expected
    );
}

#[actix_web::test]
async fn message_states_the_range_in_the_words_of_the_user() {
    let fixture = Fixture::create().await;
    let response = fixture
        .owner
        .post(
            "/level-events",
            json!([build_level_event(&fixture.cartridge_id, 101, 10)]),
        )
        .await;
    response.assert_invalid_field("[0].level_pct");
    assert_eq!(
        response.body["message"],
        "The level must be a whole number from 0 to 100."
    );
}

#[actix_web::test]
async fn order_of_nothing_is_refused() {
    let fixture = Fixture::create().await;
    let line = merge_fields(build_order_line(&generate_id()), json!({"quantity": 0}));
    fixture
        .owner
        .post("/order-lines", json!([line]))
        .await
        .assert_invalid_field("[0].quantity");
}

#[actix_web::test]
async fn invalid_parameter_is_named() {
    let Fixture {
        server: _server,
        owner,
        cartridge_id,
        ..
    } = Fixture::create().await;
    owner
        .get("/sync?cursor=latest")
        .await
        .assert_invalid_field("cursor");
    owner
        .get("/level-events")
        .await
        .assert_invalid_field("cartridge_id");
    owner
        .get(&format!(
            "/level-events?cartridge_id={cartridge_id}&limit=201"
        ))
        .await
        .assert_invalid_field("limit");
    owner.delete("/printers/1").await.assert_invalid_field("id");
    owner
        .send_with_key(Method::POST, "/level-events", &json!([]), "1")
        .await
        .assert_invalid_field("Idempotency-Key");
}

#[actix_web::test]
async fn malformed_json_is_refused() {
    let fixture = Fixture::create().await;
    let deep_nesting = format!("[{{\"unknown\":{}", "[".repeat(100_000));
    for body in [
        b"".as_slice(),
        b"[",
        b"[] []",
        b"{}",
        b"\xff\xfe",
        deep_nesting.as_bytes(),
    ] {
        let request = fixture
            .owner
            .build_request(Method::POST, "/level-events")
            .body(body.to_vec());
        TestResponse::receive(request)
            .await
            .assert_error(422, "validation_failed");
    }
}

#[actix_web::test]
async fn whole_number_may_have_a_zero_fraction() {
    let fixture = Fixture::create().await;
    fixture
        .patch_cartridge(json!({"threshold_pct": 35.0}), 10)
        .await;
    assert_eq!(fixture.pull_cartridge().await["threshold_pct"], 35);
}

#[actix_web::test]
async fn length_counts_characters() {
    let fixture = Fixture::create().await;
    fixture
        .patch_printer(json!({"name": "🖨".repeat(60)}), 10)
        .await;
    assert_eq!(fixture.pull_printer().await["name"], "🖨".repeat(60));
}

#[actix_web::test]
async fn unusual_instants_are_stored_in_a_readable_form() {
    let fixture = Fixture::create().await;
    for (instant, expected) in [
        ("2016-12-31T23:59:60Z", "2017-01-01T00:00:00.000Z"),
        (
            "2020-01-01T05:30:00.123999+05:30",
            "2020-01-01T00:00:00.123Z",
        ),
        ("0000-01-01T00:00:00Z", "1970-01-01T00:00:00.000Z"),
    ] {
        let input = merge_fields(
            build_cartridge(&fixture.printer_id),
            json!({"updated_at": instant}),
        );
        let id = fixture.owner.create_record("cartridges", input).await;
        assert_eq!(
            fixture.owner.pull_record("cartridges", &id).await["created_at"],
            expected
        );
    }
}
