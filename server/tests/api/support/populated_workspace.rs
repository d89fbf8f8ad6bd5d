use reqwest::Method;
use serde_json::{Value, json};
use tonerly_server::values::{Id, Instant};

use super::{client::TestClient, inventory::generate_id, server::TestServer};

/// Every text field of a `PopulatedWorkspace` holds it.
pub const PRIVATE_TEXT: &str = "confidential";

/// A Pro workspace with a record of every kind.
pub struct PopulatedWorkspace {
    pub owner: TestClient,
    pub member: TestClient,
    pub receipt: String,
    pub member_id: Value,
    pub invitation_id: Value,
    pub printer_id: Id,
    pub cartridge_id: Id,
    pub replacement_id: Id,
    pub order_line_id: Id,
    pub part_minimum_id: Id,
}

impl PopulatedWorkspace {
    /// The addresses are `owner`, `member` and `invited` at `domain`.
    pub async fn create(server: &TestServer, domain: &str) -> Self {
        let [owner_email, member_email, invited_email] =
            ["owner", "member", "invited"].map(|name| format!("{name}@{domain}"));
        let owner = server.sign_in(&owner_email).await;
        let member = server.add_member(&owner, &member_email).await;
        owner.invite_member(&invited_email).await;
        let workspace = Self {
            receipt: format!("dev:{domain}:2999-01-01T00:00:00.000Z"),
            member_id: owner.get_member(&member_email).await["id"].clone(),
            invitation_id: owner.get_member(&invited_email).await["id"].clone(),
            printer_id: Id::generate(),
            cartridge_id: Id::generate(),
            replacement_id: Id::generate(),
            order_line_id: Id::generate(),
            part_minimum_id: Id::generate(),
            owner,
            member,
        };
        let entitlement = json!({"receipt": workspace.receipt});
        workspace
            .owner
            .put("/workspace/entitlement", entitlement)
            .await
            .expect_success();
        for (method, path, body) in workspace.list_member_writes() {
            workspace
                .member
                .send_with_key(method, &path, &body, &generate_id())
                .await
                .expect_success();
        }
        workspace
    }

    fn list_member_writes(&self) -> Vec<(Method, String, Value)> {
        let now = Instant::now();
        let cancelled_line_id = Id::generate();
        let build_line =
            |id| json!({"id": id, "part_number": PRIVATE_TEXT, "quantity": 1, "at": now});
        vec![
            (
                Method::PUT,
                format!("/printers/{}", self.printer_id),
                json!({"name": PRIVATE_TEXT, "updated_at": now}),
            ),
            (
                Method::PUT,
                format!("/cartridges/{}", self.cartridge_id),
                json!({"printer_id": self.printer_id, "name": PRIVATE_TEXT, "part_number": PRIVATE_TEXT, "updated_at": now}),
            ),
            (
                Method::PUT,
                format!("/replacements/{}", self.replacement_id),
                json!({
                    "cartridge_id": self.cartridge_id,
                    "replaced_on": "2026-01-01",
                    "stock_use": {"part_number": PRIVATE_TEXT, "takes_spare": true},
                    "updated_at": now,
                }),
            ),
            (
                Method::POST,
                "/level-events".to_owned(),
                json!([{"id": Id::generate(), "cartridge_id": self.cartridge_id, "level_pct": 5, "source": "manual", "at": now}]),
            ),
            (
                Method::POST,
                "/order-lines".to_owned(),
                json!([
                    build_line(self.order_line_id),
                    build_line(cancelled_line_id)
                ]),
            ),
            (
                Method::DELETE,
                format!("/order-lines/{cancelled_line_id}"),
                Value::Null,
            ),
            (
                Method::PUT,
                format!("/part-minimums/{}", self.part_minimum_id),
                json!({"part_number": PRIVATE_TEXT, "minimum": 2, "updated_at": now}),
            ),
        ]
    }
}
