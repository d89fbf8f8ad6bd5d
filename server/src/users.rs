//! A user exists only while it is an active member of a workspace, so no address outlives its use.

use diesel::prelude::*;

use crate::{
    schema::{sign_in_codes, users},
    values::{Email, Id, Instant},
};

/// Locks the user of `email`, which is created if it is missing.
///
/// Everything that moves or deletes a user holds this lock, so its membership stays as it is read.
pub fn lock_or_create_user(connection: &mut MysqlConnection, email: &Email) -> QueryResult<Id> {
    let existing_id = users::table
        .filter(users::email.eq(email))
        .select(users::id)
        .for_update()
        .get_result(connection)
        .optional()?;
    if let Some(user_id) = existing_id {
        return Ok(user_id);
    }
    let user_id = Id::generate();
    diesel::insert_into(users::table)
        .values((
            users::id.eq(user_id),
            users::email.eq(email),
            users::created_at.eq(Instant::now()),
        ))
        .execute(connection)?;
    Ok(user_id)
}

/// Deletes users whose member rows are gone, and their sign-in codes.
pub fn delete_users(connection: &mut MysqlConnection, user_ids: &[Id]) -> QueryResult<()> {
    let deleted_users = users::table.filter(users::id.eq_any(user_ids));
    let emails: Vec<Email> = deleted_users
        .clone()
        .select(users::email)
        .load(connection)?;
    diesel::delete(sign_in_codes::table.filter(sign_in_codes::email.eq_any(emails)))
        .execute(connection)?;
    diesel::delete(deleted_users).execute(connection)?;
    Ok(())
}
