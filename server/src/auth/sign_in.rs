//! What happens once an address is verified: its user, its workspace and a session.

use diesel::prelude::*;

use super::{
    session::{Session, create_session},
    token::TokenKeys,
};
use crate::{
    error::ApiResult,
    members::models::{Member, MemberStatus, Role},
    schema::{members, users, workspaces},
    values::{Currency, Email, Id, Instant},
    workspace::models::{Plan, Workspace},
};

/// Requires the transaction that consumed the code, whose row lock serializes sign-ins of `email`.
pub fn sign_in_user(
    connection: &mut MysqlConnection,
    keys: &TokenKeys,
    email: &Email,
    currency: &Currency,
) -> ApiResult<Session> {
    let user_id = find_or_create_user(connection, email)?;
    let existing_member = members::table
        .filter(members::user_id.eq(user_id))
        .select(Member::as_select())
        .get_result(connection)
        .optional()?;
    let member = match existing_member {
        Some(member) => member,
        None => create_workspace(connection, user_id, email, currency)?,
    };
    create_session(connection, keys, user_id, &member)
}

fn find_or_create_user(connection: &mut MysqlConnection, email: &Email) -> QueryResult<Id> {
    let existing_id = users::table
        .filter(users::email.eq(email))
        .select(users::id)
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

/// Returns the owner's member row.
fn create_workspace(
    connection: &mut MysqlConnection,
    owner_user_id: Id,
    email: &Email,
    currency: &Currency,
) -> QueryResult<Member> {
    let workspace = Workspace {
        id: Id::generate(),
        owner_user_id,
        plan: Plan::Free,
        pro_expires_at: None,
        currency: currency.clone(),
        created_at: Instant::now(),
        revision: 1,
    };
    let owner = Member {
        workspace_id: workspace.id,
        id: Id::generate(),
        user_id: Some(owner_user_id),
        email: email.clone(),
        role: Role::Owner,
        status: MemberStatus::Active,
        email_alerts: false,
        created_at: workspace.created_at,
        revision: workspace.revision,
    };
    diesel::insert_into(workspaces::table)
        .values(&workspace)
        .execute(connection)?;
    diesel::insert_into(members::table)
        .values(&owner)
        .execute(connection)?;
    Ok(owner)
}
