use serde_json::{Value, json};

use super::{client::TestClient, server::TestServer, waiting::wait_until};

pub const OWNER: &str = "owner@example.com";
pub const MEMBER: &str = "member@example.com";
pub const OTHER_OWNER: &str = "other@example.com";

impl TestServer {
    /// Invites the new user `email` and signs it in.
    pub async fn add_member(&self, owner: &TestClient, email: &str) -> TestClient {
        owner.invite_member(email).await;
        self.sign_in(email).await
    }

    /// Waits until no alert is pending and the outbox is empty.
    pub async fn wait_for_deliveries(&self) {
        for table in ["pending_alerts", "queued_mails"] {
            wait_until(|| self.database.count_rows(table) == 0).await;
        }
    }

    /// Starts another instance on the same database.
    pub async fn start_second_instance(&self) -> Self {
        Self::start_on(self.database.clone(), &[]).await
    }
}

impl TestClient {
    /// Returns the path of the new member row.
    pub async fn invite_member(&self, email: &str) -> String {
        self.post("/members", json!({"email": email}))
            .await
            .expect_success();
        self.get_member_path(email).await
    }

    /// Returns null when the workspace has no row for `email`.
    pub async fn get_member(&self, email: &str) -> Value {
        let members = self.get("/members").await.expect_success();
        let member = members
            .as_array()
            .unwrap()
            .iter()
            .find(|member| member["email"] == email);
        member.cloned().unwrap_or_default()
    }

    pub async fn get_member_path(&self, email: &str) -> String {
        format!(
            "/members/{}",
            self.get_member(email).await["id"].as_str().unwrap()
        )
    }
}
