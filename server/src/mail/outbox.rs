//! Mail to members. It is stored in the transaction that causes it, and delivered at least once.

use chrono::TimeDelta;
use diesel::prelude::*;

use super::{Mail, MailError};
use crate::{
    db::run_transaction,
    error::ApiResult,
    members::queries::find_member,
    schema::queued_mails,
    state::AppState,
    values::{Id, Instant},
};

/// How long a claim keeps other instances from a mail. It exceeds the SMTP and database timeouts together.
const CLAIM_DURATION: TimeDelta = TimeDelta::seconds(60);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(5);

#[derive(Queryable, Selectable, Insertable)]
#[diesel(table_name = queued_mails)]
struct QueuedMail {
    workspace_id: Id,
    id: Id,
    /// The recipient. Deleting the member deletes its mail.
    member_id: Id,
    subject: String,
    body: String,
    unsubscribe_url: Option<String>,
    attempt_count: i32,
    next_attempt_at: Instant,
    created_at: Instant,
}

struct Claim {
    key: (Id, Id),
    attempt_count: i32,
    mail: Mail,
}

pub fn enqueue_mail(
    connection: &mut MysqlConnection,
    workspace_id: Id,
    member_id: Id,
    mail: &Mail,
) -> QueryResult<()> {
    let now = Instant::now();
    diesel::insert_into(queued_mails::table)
        .values(QueuedMail {
            workspace_id,
            id: Id::generate(),
            member_id,
            subject: mail.subject.clone(),
            body: mail.body.clone(),
            unsubscribe_url: mail.unsubscribe_url.clone(),
            attempt_count: 0,
            next_attempt_at: now,
            created_at: now,
        })
        .execute(connection)?;
    Ok(())
}

pub fn discard_queued_mails(
    connection: &mut MysqlConnection,
    workspace_id: Id,
    member_id: Id,
) -> QueryResult<()> {
    diesel::delete(queued_mails::table)
        .filter(queued_mails::workspace_id.eq(workspace_id))
        .filter(queued_mails::member_id.eq(member_id))
        .execute(connection)?;
    Ok(())
}

/// Attempts each due mail. At shutdown it finishes the attempt in progress.
pub async fn deliver_due_mails(state: &AppState) -> ApiResult<()> {
    while !state.is_shutting_down() {
        let claim = state
            .database
            .run(|connection| run_transaction(connection, claim_due_mail))
            .await?;
        let Some(claim) = claim else { break };
        deliver_mail(state, claim).await?;
    }
    Ok(())
}

/// The claim is a postponement, so no lock is held during the SMTP exchange, and it expires after a crash.
fn claim_due_mail(connection: &mut MysqlConnection) -> ApiResult<Option<Claim>> {
    let now = Instant::now();
    let row = queued_mails::table
        .filter(queued_mails::next_attempt_at.le(now))
        .order(queued_mails::next_attempt_at)
        .select(QueuedMail::as_select())
        .for_update()
        .skip_locked()
        .first(connection)
        .optional()?;
    let Some(row) = row else { return Ok(None) };
    let key = (row.workspace_id, row.id);
    let attempt_count = row.attempt_count + 1;
    diesel::update(queued_mails::table.find(key))
        .set((
            queued_mails::attempt_count.eq(attempt_count),
            queued_mails::next_attempt_at.eq(now + CLAIM_DURATION),
        ))
        .execute(connection)?;
    let recipient = find_member(connection, row.workspace_id, row.member_id)?;
    Ok(recipient.map(|member| Claim {
        key,
        attempt_count,
        mail: Mail {
            recipient: member.email,
            subject: row.subject,
            body: row.body,
            unsubscribe_url: row.unsubscribe_url,
        },
    }))
}

async fn deliver_mail(state: &AppState, claim: Claim) -> ApiResult<()> {
    let result = state.mailer.send_mail(claim.mail).await;
    if let Err(error) = &result {
        tracing::warn!(%error, claim.attempt_count, "sending a queued mail failed");
    }
    let row = queued_mails::table.find(claim.key);
    let next_attempt_at = Instant::now() + compute_retry_delay(claim.attempt_count);
    state
        .database
        .run(move |connection| {
            match result {
                Ok(()) | Err(MailError::RecipientRefused(_)) => {
                    diesel::delete(row).execute(connection)
                }
                Err(MailError::Unavailable(_)) => diesel::update(row)
                    .set(queued_mails::next_attempt_at.eq(next_attempt_at))
                    .execute(connection),
            }?;
            Ok(())
        })
        .await
}

/// Grows with the square of `attempt_count`: 1 s, 4 s, 9 s and so on.
fn compute_retry_delay(attempt_count: i32) -> TimeDelta {
    TimeDelta::seconds(attempt_count.saturating_pow(2).into()).min(MAX_RETRY_DELAY)
}
