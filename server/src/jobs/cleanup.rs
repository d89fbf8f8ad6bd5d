use chrono::TimeDelta;
use diesel::prelude::*;

use crate::{
    auth::session::SESSION_IDLE_TIMEOUT,
    error::ApiResult,
    rate_limits::RATE_LIMIT_WINDOW,
    schema::{idempotency_keys, queued_mails, rate_limits, sessions, sign_in_codes},
    values::Instant,
};

/// A phone can retry a mutation for as long as its session lasts.
const IDEMPOTENCY_KEY_LIFETIME: TimeDelta = SESSION_IDLE_TIMEOUT;
const MAIL_LIFETIME: TimeDelta = TimeDelta::days(7);

pub fn delete_expired_rows(connection: &mut MysqlConnection) -> ApiResult<()> {
    let now = Instant::now();
    // The row of an expired code still holds its address's rate limit.
    diesel::delete(sign_in_codes::table)
        .filter(sign_in_codes::expires_at.le(now))
        .filter(sign_in_codes::window_started_at.le(now - RATE_LIMIT_WINDOW))
        .execute(connection)?;
    diesel::delete(sessions::table)
        .filter(sessions::last_used_at.le(now - SESSION_IDLE_TIMEOUT))
        .execute(connection)?;
    diesel::delete(rate_limits::table)
        .filter(rate_limits::window_ends_at.le(now))
        .execute(connection)?;
    diesel::delete(idempotency_keys::table)
        .filter(idempotency_keys::created_at.le(now - IDEMPOTENCY_KEY_LIFETIME))
        .execute(connection)?;
    // A mail without an attempt is kept, so that a long downtime of the server loses none.
    let mail_count = diesel::delete(queued_mails::table)
        .filter(queued_mails::created_at.le(now - MAIL_LIFETIME))
        .filter(queued_mails::attempt_count.gt(0))
        .execute(connection)?;
    if mail_count > 0 {
        tracing::error!(mail_count, "undeliverable mails were discarded");
    }
    Ok(())
}
