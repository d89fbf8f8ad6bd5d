//! A valid request for each protected operation of `openapi.json`.

use reqwest::Method;
use serde_json::{Value, json};
use tonerly_server::values::{Id, Instant};

use super::{
    client::{TestClient, TestResponse},
    populated_workspace::PopulatedWorkspace,
};

pub struct Operation {
    pub method: String,
    pub path: String,
    pub is_public: bool,
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase(),
                path: path.clone(),
                is_public: operation["security"] == json!([]),
            });
        }
    }
    operations
}

pub fn list_protected_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(|operation| !operation.is_public)
}

pub struct RouteCase {
    pub method: Method,
    pub path: String,
    pub body: Value,
    /// The status for the owner of another, empty workspace. A success acts on that workspace.
    pub foreign_status: u16,
}

impl RouteCase {
    /// The request names records of `target` wherever the operation takes an id.
    pub fn build(operation: &Operation, target: &PopulatedWorkspace) -> Self {
        let (id, body, foreign_status) = build_input(operation, target);
        let mut path = operation
            .path
            .replace("{id}", id.as_str().unwrap_or_default());
        if operation.method == "GET" && path == "/level-events" {
            path = format!("{path}?cartridge_id={}", target.cartridge_id);
        }
        Self {
            method: operation.method.parse().unwrap(),
            path,
            body,
            foreign_status,
        }
    }

    pub async fn send_request(&self, client: &TestClient) -> TestResponse {
        let request = client.build_request(self.method.clone(), &self.path);
        TestResponse::receive(match &self.body {
            Value::Null => request,
            body => request.json(body),
        })
        .await
    }
}

/// Returns the path's id, the body and the foreign status.
#[rustfmt::skip]
fn build_input(operation: &Operation, target: &PopulatedWorkspace) -> (Value, Value, u16) {
    use Value::Null;
    let now = Instant::now();
    let new_id = json!(Id::generate());
    let [printer, cartridge, replacement, order_line, part_minimum] = [
        target.printer_id, target.cartridge_id, target.replacement_id, target.order_line_id, target.part_minimum_id,
    ].map(|id| json!(id));
    let rename = json!({"name": "Renamed", "updated_at": now});

    match (operation.method.as_str(), operation.path.as_str()) {
        ("POST", "/auth/logout") => (Null, Null, 204),
        ("GET", "/sync" | "/printers" | "/members" | "/invitations") => (Null, Null, 200),
        ("PATCH", "/account") => (Null, json!({"email_alerts": false}), 200),
        ("DELETE", "/account") => (Null, Null, 403),
        ("PATCH", "/workspace") => (Null, json!({"currency": "EUR"}), 200),
        ("POST", "/workspace/delete") => (Null, json!({"confirmation": "DELETE"}), 204),
        ("PUT", "/workspace/entitlement") => (Null, json!({"receipt": target.receipt}), 409),
        ("POST", "/members") => (Null, json!({"email": "invited@example.com"}), 200),
        ("DELETE", "/members/{id}") => (target.member_id.clone(), Null, 404),
        ("POST", "/invitations/{id}/accept") => (target.invitation_id.clone(), json!({"requirement": "none"}), 404),
        ("POST", "/invitations/{id}/decline") => (target.invitation_id.clone(), Null, 404),

        ("PUT", "/printers/{id}") => (printer, rename, 200),
        ("PATCH", "/printers/{id}") => (printer, rename, 404),
        ("DELETE", "/printers/{id}") => (printer, Null, 404),
        ("POST", "/printer-reads") => (Null, json!([{
            "printer_id": printer, "at": now, "levels": [{"id": new_id, "cartridge_id": cartridge, "level_pct": 1}],
        }]), 404),
        ("POST", "/printer-imports") => (Null, json!({"updated_at": now, "printers": [{
            "id": printer, "name": "Imported", "cartridges": [{"id": cartridge, "name": "Black", "part_number": "A1"}],
        }]}), 200),

        ("PUT", "/cartridges/{id}") => (new_id, json!({
            "printer_id": printer, "name": "Black", "part_number": "A1", "updated_at": now,
        }), 404),
        ("PATCH", "/cartridges/{id}") => (cartridge, rename, 404),
        ("DELETE", "/cartridges/{id}") => (cartridge, Null, 404),
        ("GET", "/level-events") => (Null, Null, 404),
        ("POST", "/level-events") => (Null, json!([{
            "id": new_id, "cartridge_id": cartridge, "level_pct": 1, "source": "manual", "at": now,
        }]), 404),

        ("PUT", "/replacements/{id}") => (new_id, json!({
            "cartridge_id": cartridge, "replaced_on": "2026-02-01", "updated_at": now,
        }), 404),
        ("PATCH", "/replacements/{id}") => (replacement, json!({"note": "Edited", "updated_at": now}), 404),
        ("DELETE", "/replacements/{id}") => (replacement, Null, 404),

        ("POST", "/stock-movements") => (Null, json!([{
            "id": replacement, "part_number": "A1", "reason": "received", "quantity": 1,
            "order_line_id": order_line, "closed_quantity": 1, "at": now,
        }]), 200),
        ("POST", "/order-lines") => (Null, json!([{"id": order_line, "part_number": "A1", "quantity": 9, "at": now}]), 200),
        ("DELETE", "/order-lines/{id}") => (order_line, Null, 404),
        ("PUT", "/part-minimums/{id}") => (part_minimum, json!({"part_number": "A1", "minimum": 9, "updated_at": now}), 200),

        (method, path) => panic!("{method} {path} has no case: add one to route_cases.rs"),
    }
}
