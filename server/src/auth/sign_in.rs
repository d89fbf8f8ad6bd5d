//! What happens once an address is verified: its user, its workspace and a session.

use diesel::prelude::*;

use super::{
    session::{Session, create_session},
    token::TokenKeys,
};
use crate::{
    error::ApiResult,
    invitations::{
        joining::{InvitationRequirement, get_requirement, join_workspace},
        queries::load_invited_members,
    },
    members::{
        membership::Membership,
        models::{Member, MemberStatus, Role},
    },
    schema::{members, workspaces},
    users::lock_or_create_user,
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
    let user_id = lock_or_create_user(connection, email)?;
    let existing_member = members::table
        .filter(members::user_id.eq(user_id))
        .select(Member::as_select())
        .get_result(connection)
        .optional()?;
    if let [invited] = load_invited_members(connection, email)?.as_slice()
        && let Some(session) =
            join_if_lossless(connection, keys, user_id, existing_member.as_ref(), invited)?
    {
        return Ok(session);
    }
    let member = match existing_member {
        Some(member) => member,
        None => create_workspace(connection, user_id, email, currency)?,
    };
    create_session(connection, keys, user_id, &member)
}

/// Accepts the invitation `invited`, unless that would cost the user a workspace with content.
fn join_if_lossless(
    connection: &mut MysqlConnection,
    keys: &TokenKeys,
    user_id: Id,
    existing_member: Option<&Member>,
    invited: &Member,
) -> ApiResult<Option<Session>> {
    let current = match existing_member {
        Some(member) => Membership::lock_unchanged(connection, member)?,
        None => None,
    };
    if let Some(Membership { workspace, member }) = &current
        && get_requirement(connection, workspace, member.role)? != InvitationRequirement::None
    {
        return Ok(None);
    }
    let Some(invitation) = Membership::lock_unchanged(connection, invited)? else {
        return Ok(None);
    };
    let (session, _revision) = join_workspace(connection, keys, user_id, current, invitation)?;
    Ok(Some(session))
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
        email_alerts: true,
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
