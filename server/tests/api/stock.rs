use serde_json::{Value, json};

use crate::support::inventory::{
    Fixture, build_order_line, format_minute, generate_id, merge_fields,
};

fn build_movement(quantity: i32) -> Value {
    json!({"id": generate_id(), "part_number": "cf 258-a", "reason": "adjusted", "quantity": quantity, "at": format_minute(1)})
}

#[actix_web::test]
async fn retried_movement_counts_once() {
    let fixture = Fixture::create().await;
    let (first, second) = (build_movement(4), build_movement(-1));
    fixture
        .owner
        .post("/stock-movements", json!([first]))
        .await
        .expect_success();
    fixture
        .owner
        .post("/stock-movements", json!([first, second, second]))
        .await
        .expect_success();
    let movements = fixture.owner.pull_records("stock_movements").await;
    assert_eq!(
        movements
            .iter()
            .map(|movement| movement["quantity"].as_i64().unwrap())
            .sum::<i64>(),
        3
    );
}

#[actix_web::test]
async fn movement_may_refer_to_a_cancelled_order_line() {
    let fixture = Fixture::create().await;
    let line_id = generate_id();
    fixture
        .owner
        .post("/order-lines", json!([build_order_line(&line_id)]))
        .await
        .expect_success();
    fixture.owner.delete_record("order-lines", &line_id).await;
    let movement = merge_fields(
        build_movement(2),
        json!({"reason": "received", "order_line_id": line_id, "closed_quantity": 2}),
    );
    fixture
        .owner
        .post("/stock-movements", json!([movement]))
        .await
        .expect_success();
    let expected = merge_fields(
        movement,
        json!({"user_id": fixture.owner.session["user_id"]}),
    );
    assert_eq!(
        fixture.owner.pull_records("stock_movements").await,
        [expected]
    );
}

#[actix_web::test]
async fn order_line_records_its_user() {
    let fixture = Fixture::create().await;
    let line = build_order_line(&generate_id());
    fixture
        .owner
        .post("/order-lines", json!([line]))
        .await
        .expect_success();
    let expected = merge_fields(line, json!({"user_id": fixture.owner.session["user_id"]}));
    assert_eq!(fixture.owner.pull_records("order_lines").await, [expected]);
}

#[actix_web::test]
async fn retry_does_not_restore_a_cancelled_order_line() {
    let fixture = Fixture::create().await;
    let id = generate_id();
    fixture
        .owner
        .post("/order-lines", json!([build_order_line(&id)]))
        .await
        .expect_success();
    fixture.owner.delete_record("order-lines", &id).await;
    fixture
        .owner
        .post("/order-lines", json!([build_order_line(&id)]))
        .await
        .expect_success();
    assert!(fixture.owner.pull_records("order_lines").await.is_empty());
}

#[actix_web::test]
async fn latest_part_minimum_wins() {
    let fixture = Fixture::create().await;
    let id = generate_id();
    for (minimum, minute) in [(1, 10), (3, 30), (2, 20)] {
        let input = json!({"part_number": "CF258A", "minimum": minimum, "updated_at": format_minute(minute)});
        fixture
            .owner
            .put(&format!("/part-minimums/{id}"), input)
            .await
            .expect_success();
    }
    let expected =
        json!({"id": id, "part_number": "CF258A", "minimum": 3, "updated_at": format_minute(30)});
    assert_eq!(
        fixture.owner.pull_records("part_minimums").await,
        [expected]
    );
}
