//! Hourly request limits that all instances share.

use std::num::NonZeroU16;

use chrono::TimeDelta;
use diesel::prelude::*;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    schema::rate_limits,
    values::Instant,
};

pub const RATE_LIMIT_WINDOW: TimeDelta = TimeDelta::hours(1);

/// Counts a request against the limit `id`, or fails with 429 and `reason`. Requires a transaction.
pub fn count_request(
    connection: &mut MysqlConnection,
    id: &[u8],
    max_request_count: NonZeroU16,
    reason: &str,
) -> ApiResult<()> {
    let now = Instant::now();
    let new_window = (
        rate_limits::window_ends_at.eq(now + RATE_LIMIT_WINDOW),
        rate_limits::request_count.eq(0),
    );
    diesel::insert_into(rate_limits::table)
        .values((rate_limits::id.eq(id), new_window))
        .on_conflict_do_nothing()
        .execute(connection)?;
    let row = rate_limits::table.find(id);
    diesel::update(row.filter(rate_limits::window_ends_at.le(now)))
        .set(new_window)
        .execute(connection)?;
    let is_below_limit = rate_limits::request_count.lt(i32::from(max_request_count.get()));
    let counted_row_count = diesel::update(row.filter(is_below_limit))
        .set(rate_limits::request_count.eq(rate_limits::request_count + 1))
        .execute(connection)?;
    if counted_row_count == 0 {
        let window_ends_at = row
            .select(rate_limits::window_ends_at)
            .get_result(connection)?;
        return Err(build_rate_limit_error(reason, window_ends_at));
    }
    Ok(())
}

/// `reason` is a sentence for the user; the time until `window_ends_at` follows it.
pub fn build_rate_limit_error(reason: &str, window_ends_at: Instant) -> ApiError {
    let minute_count = (window_ends_at - Instant::now()).num_minutes() + 1;
    ApiError::new(
        ErrorCode::RateLimited,
        format!("{reason} Try again in {minute_count} min."),
    )
}
