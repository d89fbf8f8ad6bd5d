//! Builders and shortcuts for inventory requests. Timestamps are minutes after a fixed past instant.

use chrono::TimeDelta;
use reqwest::Method;
use serde_json::{Value, json};
use tonerly_server::values::{Id, Instant};

use super::{
    client::{TestClient, TestResponse},
    server::TestServer,
};

pub const MINUTES_PER_DAY: i64 = 24 * 60;

pub fn generate_id() -> String {
    Id::generate().to_string()
}

pub fn format_minute(minute: i64) -> String {
    let origin: Instant = "2024-01-01T00:00:00Z".parse().unwrap();
    (origin + TimeDelta::minutes(minute)).to_string()
}

/// Returns `base` with the fields of `overrides`.
pub fn merge_fields(mut base: Value, overrides: Value) -> Value {
    base.as_object_mut()
        .unwrap()
        .extend(overrides.as_object().unwrap().clone());
    base
}

/// Asserts that `record` has each field of `expected`.
#[track_caller]
pub fn assert_fields(record: &Value, expected: Value) {
    assert_eq!(record, &merge_fields(record.clone(), expected));
}

pub fn build_printer() -> Value {
    json!({"name": "Front desk", "updated_at": format_minute(0)})
}

pub fn build_cartridge(printer_id: &str) -> Value {
    json!({"printer_id": printer_id, "name": "Black", "part_number": "CF258A", "updated_at": format_minute(0)})
}

pub fn build_level_event(cartridge_id: &str, level_pct: i32, minute: i64) -> Value {
    json!({"id": generate_id(), "cartridge_id": cartridge_id, "level_pct": level_pct, "source": "manual", "at": format_minute(minute)})
}

pub fn build_replacement(cartridge_id: &str, minute: i64) -> Value {
    json!({"cartridge_id": cartridge_id, "replaced_on": "2024-01-01", "updated_at": format_minute(minute)})
}

pub fn build_order_line(id: &str) -> Value {
    json!({"id": id, "part_number": "CF258A", "quantity": 2, "at": format_minute(1)})
}

pub fn build_import(printer_count: usize, cartridges_per_printer: usize) -> Value {
    let build_imported_printer = |_| {
        let cartridges: Vec<Value> = (0..cartridges_per_printer)
            .map(|_| json!({"id": generate_id(), "name": "Black", "part_number": "CF258A"}))
            .collect();
        json!({"id": generate_id(), "name": "Classroom", "cartridges": cartridges})
    };
    let printers: Vec<Value> = (0..printer_count).map(build_imported_printer).collect();
    json!({"printers": printers, "updated_at": format_minute(0)})
}

impl TestClient {
    /// Sends `PUT /{collection}/{id}` with a new id, and returns the id.
    pub async fn create_record(&self, collection: &str, body: Value) -> String {
        let id = generate_id();
        self.put(&format!("/{collection}/{id}"), body)
            .await
            .expect_success();
        id
    }

    pub async fn patch_record(&self, collection: &str, id: &str, fields: Value, minute: i64) {
        let body = merge_fields(fields, json!({"updated_at": format_minute(minute)}));
        self.patch(&format!("/{collection}/{id}"), body)
            .await
            .expect_success();
    }

    pub async fn delete_record(&self, collection: &str, id: &str) {
        self.delete(&format!("/{collection}/{id}"))
            .await
            .expect_success();
    }

    pub async fn send_with_key(
        &self,
        method: Method,
        path: &str,
        body: &Value,
        key: &str,
    ) -> TestResponse {
        TestResponse::receive(
            self.build_request(method, path)
                .header("Idempotency-Key", key)
                .json(body),
        )
        .await
    }

    /// Returns the snapshot without `server_time`, so that two snapshots can be compared.
    pub async fn pull_snapshot(&self) -> Value {
        let mut snapshot = self.get("/sync").await.expect_success();
        snapshot.as_object_mut().unwrap().remove("server_time");
        snapshot
    }

    pub async fn pull_changes(&self, cursor: &Value) -> Value {
        self.get(&format!("/sync?cursor={cursor}"))
            .await
            .expect_success()
    }

    pub async fn pull_records(&self, collection: &str) -> Vec<Value> {
        self.pull_snapshot().await[collection]
            .as_array()
            .unwrap()
            .clone()
    }

    pub async fn pull_record(&self, collection: &str, id: &str) -> Value {
        let records = self.pull_records(collection).await;
        records
            .into_iter()
            .find(|record| record["id"] == id)
            .expect("the snapshot lacks the id")
    }
}

/// A free workspace with one printer and one full cartridge, both created at minute 0.
pub struct Fixture {
    pub server: TestServer,
    pub owner: TestClient,
    pub printer_id: String,
    pub cartridge_id: String,
}

impl Fixture {
    pub async fn create() -> Self {
        let server = TestServer::start().await;
        let owner = server.sign_in("owner@example.com").await;
        let printer_id = owner.create_record("printers", build_printer()).await;
        let cartridge_id = owner
            .create_record("cartridges", build_cartridge(&printer_id))
            .await;
        Self {
            server,
            owner,
            printer_id,
            cartridge_id,
        }
    }

    pub async fn pull_printer(&self) -> Value {
        self.owner.pull_record("printers", &self.printer_id).await
    }

    pub async fn pull_cartridge(&self) -> Value {
        self.owner
            .pull_record("cartridges", &self.cartridge_id)
            .await
    }

    pub async fn patch_printer(&self, fields: Value, minute: i64) {
        self.owner
            .patch_record("printers", &self.printer_id, fields, minute)
            .await;
    }

    pub async fn patch_cartridge(&self, fields: Value, minute: i64) {
        self.owner
            .patch_record("cartridges", &self.cartridge_id, fields, minute)
            .await;
    }

    pub async fn set_level(&self, level_pct: i32, minute: i64) {
        let events = json!([build_level_event(&self.cartridge_id, level_pct, minute)]);
        self.owner
            .post("/level-events", events)
            .await
            .expect_success();
    }

    pub async fn log_replacement(&self, fields: Value, minute: i64) -> String {
        let body = merge_fields(build_replacement(&self.cartridge_id, minute), fields);
        self.owner.create_record("replacements", body).await
    }

    /// Returns the levels of the first history page, newest first.
    pub async fn get_history_levels(&self) -> Vec<i64> {
        let page = self
            .owner
            .get(&format!("/level-events?cartridge_id={}", self.cartridge_id))
            .await
            .expect_success();
        page["events"]
            .as_array()
            .unwrap()
            .iter()
            .map(|event| event["level_pct"].as_i64().unwrap())
            .collect()
    }
}
