use std::{net::TcpListener, sync::Arc};

use actix_web::web::Data;
use serde_json::json;
use tonerly_server::{config::Config, db::prepare_database, server::start_server, state::AppState};

use super::{
    client::{TestClient, TestResponse},
    database::TestDatabase,
    fake_receipts::FakeReceiptVerifier,
    smtp_sink::SmtpSink,
};

/// One server instance in this process, on an ephemeral port. It shuts down with this value.
pub struct TestServer {
    pub state: Data<AppState>,
    pub anonymous: TestClient,
    pub smtp: SmtpSink,
    pub database: Arc<TestDatabase>,
}

pub fn list_default_variables(database: &TestDatabase) -> [(&str, &str); 7] {
    [
        ("DATABASE_URL", database.url.as_str()),
        ("DATABASE_POOL_SIZE", "6"),
        ("DATABASE_VOLUME_ENCRYPTED", "true"),
        ("SMTP_URL", "smtp://127.0.0.1:2525"),
        ("MAIL_FROM", "Tonerly <no-reply@tonerly.example>"),
        ("PUBLIC_URL", "https://tonerly.example"),
        ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
    ]
}

/// Returns a valid configuration; the pairs of `variables` take precedence.
pub fn build_config(database: &TestDatabase, variables: &[(&str, &str)]) -> Config {
    let defaults = list_default_variables(database);
    Config::load(&|name| {
        let pair = variables
            .iter()
            .chain(&defaults)
            .find(|(key, _)| *key == name);
        pair.map(|(_, value)| (*value).to_owned())
    })
    .unwrap()
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(variables: &[(&str, &str)]) -> Self {
        Self::start_on(Arc::new(TestDatabase::create()), variables).await
    }

    /// Starts an instance on `database`, which other instances may share.
    pub async fn start_on(database: Arc<TestDatabase>, variables: &[(&str, &str)]) -> Self {
        let smtp = SmtpSink::start().await;
        prepare_database(&build_config(&database, &[]).database).unwrap();
        let config = build_config(&database, &[variables, &[("SMTP_URL", &smtp.url)]].concat());
        let state = Data::new(AppState::new(config, FakeReceiptVerifier).unwrap());
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let anonymous = TestClient::new(format!("http://{}", listener.local_addr().unwrap()));
        tokio::spawn(start_server(state.clone(), listener, 1).unwrap());
        Self {
            state,
            anonymous,
            smtp,
            database,
        }
    }

    pub async fn request_code(&self, email: &str) -> String {
        self.anonymous
            .post("/auth/code", json!({"email": email}))
            .await
            .expect_success();
        self.smtp.get_latest_code(email)
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.anonymous
            .post("/auth/verify", json!({"email": email, "code": code}))
            .await
    }

    pub async fn sign_in(&self, email: &str) -> TestClient {
        let code = self.request_code(email).await;
        self.anonymous
            .with_session(self.verify_code(email, &code).await.expect_success())
    }

    /// Signs in and puts the user's workspace on the Pro plan, without expiry.
    pub async fn sign_in_as_pro(&self, email: &str) -> TestClient {
        let client = self.sign_in(email).await;
        let workspace_hex = client.session["workspace_id"]
            .as_str()
            .unwrap()
            .replace('-', "");
        self.database.execute_sql(&format!(
            "UPDATE workspaces SET plan = 'pro' WHERE id = x'{workspace_hex}'"
        ));
        client
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.state.begin_shutdown();
    }
}
