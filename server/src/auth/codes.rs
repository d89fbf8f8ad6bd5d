//! Sign-in codes. Each address has one row, whose lock serializes parallel requests and attempts.

use chrono::TimeDelta;
use diesel::prelude::*;

use super::token::TokenKeys;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    rate_limits::{RATE_LIMIT_WINDOW, build_rate_limit_error},
    schema::sign_in_codes,
    values::{Email, Instant, SignInCode},
};

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;

#[derive(Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = sign_in_codes, treat_none_as_null = true)]
struct CodeRow {
    /// `None` once the code is used.
    code_hmac: Option<Vec<u8>>,
    expires_at: Instant,
    attempt_count: i32,
    window_started_at: Instant,
    request_count: i32,
}

fn lock_row(connection: &mut MysqlConnection, email: &Email) -> QueryResult<CodeRow> {
    sign_in_codes::table
        .find(email)
        .select(CodeRow::as_select())
        .for_update()
        .get_result(connection)
}

fn update_row(
    connection: &mut MysqlConnection,
    email: &Email,
    row: &CodeRow,
) -> QueryResult<usize> {
    diesel::update(sign_in_codes::table.find(email))
        .set(row)
        .execute(connection)
}

/// Replaces the address's code, unless it has had `max_request_count` codes in the current window.
/// Requires a transaction.
pub fn store_code(
    connection: &mut MysqlConnection,
    email: &Email,
    code_hmac: &[u8],
    max_request_count: i32,
) -> ApiResult<()> {
    let now = Instant::now();
    let empty_row = CodeRow {
        code_hmac: None,
        expires_at: now,
        attempt_count: 0,
        window_started_at: now,
        request_count: 0,
    };
    diesel::insert_into(sign_in_codes::table)
        .values((sign_in_codes::email.eq(email), &empty_row))
        .on_conflict_do_nothing()
        .execute(connection)?;
    let mut row = lock_row(connection, email)?;
    if now - row.window_started_at >= RATE_LIMIT_WINDOW {
        row = empty_row;
    }
    if row.request_count >= max_request_count {
        return Err(build_rate_limit_error(
            "Too many codes were sent to this address.",
            row.window_started_at + RATE_LIMIT_WINDOW,
        ));
    }
    row.code_hmac = Some(code_hmac.to_vec());
    row.expires_at = now + CODE_LIFETIME;
    row.attempt_count = 0;
    row.request_count += 1;
    update_row(connection, email, &row)?;
    Ok(())
}

/// Withdraws a code that could not be sent, so that an SMTP outage does not use up the address's limit.
/// A code that has been attempted still counts; otherwise an outage would allow unlimited guesses.
pub fn withdraw_code(
    connection: &mut MysqlConnection,
    email: &Email,
    code_hmac: &[u8],
) -> QueryResult<()> {
    diesel::update(sign_in_codes::table.find(email))
        .filter(sign_in_codes::code_hmac.eq(code_hmac))
        .filter(sign_in_codes::attempt_count.eq(0))
        .set((
            sign_in_codes::code_hmac.eq(None::<Vec<u8>>),
            sign_in_codes::request_count.eq(sign_in_codes::request_count - 1),
        ))
        .execute(connection)?;
    Ok(())
}

/// Counts an attempt, and consumes the code if `code` is correct. Requires a transaction.
///
/// A rejection is the inner error, because the transaction must commit for the attempt to count.
pub fn consume_code(
    connection: &mut MysqlConnection,
    keys: &TokenKeys,
    email: &Email,
    code: &SignInCode,
) -> QueryResult<ApiResult<()>> {
    let reject_code =
        |error_code, message| Ok(Err(ApiError::for_field(error_code, "code", message)));
    let usable_row = lock_row(connection, email).optional()?.filter(|row| {
        row.code_hmac.is_some()
            && row.expires_at > Instant::now()
            && row.attempt_count < MAX_ATTEMPT_COUNT
    });
    let Some(mut row) = usable_row else {
        return reject_code(
            ErrorCode::CodeExpired,
            "This code has expired. Request a new one.",
        );
    };
    row.attempt_count += 1;
    let is_correct = row
        .code_hmac
        .take_if(|code_hmac| keys.verify_code_hmac(email, code, code_hmac))
        .is_some();
    update_row(connection, email, &row)?;
    if is_correct {
        Ok(Ok(()))
    } else {
        reject_code(
            ErrorCode::CodeInvalid,
            "That code isn't right. Check the e-mail and try again.",
        )
    }
}
