use actix_web::{HttpRequest, web::Data};
use tokio::sync::watch;

use crate::{
    auth::{rate_limit::ClientRateLimiter, token::TokenKeys},
    config::Config,
    db::Database,
    error::{ApiError, ApiResult, StartupError},
    live::RevisionHub,
    mail::Mailer,
    plan::receipts::ReceiptVerifier,
    values::Id,
};

/// What all workers of one server instance share.
pub struct AppState {
    pub config: Config,
    pub database: Database,
    pub mailer: Mailer,
    pub token_keys: TokenKeys,
    pub sign_in_limiter: ClientRateLimiter,
    pub receipt_verifier: Box<dyn ReceiptVerifier>,
    pub revision_hub: RevisionHub,
    shutdown_sender: watch::Sender<bool>,
}

impl AppState {
    /// Requires a running Tokio runtime. Opens no connection.
    pub fn new(
        config: Config,
        receipt_verifier: impl ReceiptVerifier + 'static,
    ) -> Result<Self, StartupError> {
        Ok(Self {
            database: Database::new(&config.database),
            mailer: Mailer::new(&config)?,
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            sign_in_limiter: ClientRateLimiter::new(config.sign_in_requests_per_client_per_hour),
            receipt_verifier: Box::new(receipt_verifier),
            revision_hub: RevisionHub::default(),
            shutdown_sender: watch::Sender::new(false),
            config,
        })
    }

    pub fn get_from_request(request: &HttpRequest) -> ApiResult<Data<Self>> {
        let state = request.app_data::<Data<Self>>().cloned();
        state.ok_or_else(|| ApiError::Internal("AppState is not registered as app data".to_owned()))
    }

    /// The after-commit hook: called once for each committed revision, on the thread that committed it.
    pub fn publish_revision(&self, workspace_id: Id, revision: i64) {
        self.revision_hub.publish_revision(workspace_id, revision);
    }

    pub fn begin_shutdown(&self) {
        self.shutdown_sender.send_replace(true);
    }

    pub fn is_shutting_down(&self) -> bool {
        *self.shutdown_sender.borrow()
    }

    /// Completes once `begin_shutdown` has been called.
    pub async fn wait_for_shutdown(&self) {
        // `wait_for` fails only when the sender is dropped, and `self` owns it.
        let _ = self
            .shutdown_sender
            .subscribe()
            .wait_for(|has_begun| *has_begun)
            .await;
    }
}
