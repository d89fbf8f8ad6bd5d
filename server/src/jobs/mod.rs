//! Background jobs. Their state is in the database, so every instance runs all of them.

pub mod cleanup;

use std::time::Duration;

use actix_web::web::Data;

use crate::{
    alerts::digest::enqueue_due_digests, error::ApiResult, live::poll_revisions,
    mail::outbox::deliver_due_mails, state::AppState,
};

const MAIL_INTERVAL: Duration = Duration::from_secs(1);
const CLEANUP_INTERVAL: Duration = Duration::from_mins(10);

/// Completes after shutdown has begun and each job has finished its step in progress.
pub async fn run_jobs(state: &Data<AppState>) {
    tokio::join!(
        poll_revisions(state),
        repeat_job(state, "digest", MAIL_INTERVAL, || run_digests(state)),
        repeat_job(state, "outbox", MAIL_INTERVAL, || deliver_due_mails(state)),
        repeat_job(state, "cleanup", CLEANUP_INTERVAL, || run_cleanup(state)),
    );
}

async fn run_digests(state: &Data<AppState>) -> ApiResult<()> {
    let job_state = state.clone();
    state
        .database
        .run(move |connection| enqueue_due_digests(connection, &job_state))
        .await
}

async fn run_cleanup(state: &AppState) -> ApiResult<()> {
    state.database.run(cleanup::delete_expired_rows).await
}

async fn repeat_job<F: Future<Output = ApiResult<()>>>(
    state: &AppState,
    job_name: &str,
    interval: Duration,
    run_job: impl Fn() -> F,
) {
    loop {
        if let Err(error) = run_job().await {
            tracing::warn!(job_name, %error, "job failed");
        }
        tokio::select! {
            () = tokio::time::sleep(interval) => {}
            () = state.wait_for_shutdown() => return,
        }
    }
}
