use diesel::prelude::*;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    members::{
        membership::Membership,
        models::{Member, MemberStatus},
    },
    schema::members,
    values::{Email, Id},
};

/// Returns the invitations of `email` in all workspaces, oldest first.
pub fn load_invited_members(
    connection: &mut MysqlConnection,
    email: &Email,
) -> QueryResult<Vec<Member>> {
    members::table
        .filter(members::email.eq(email))
        .filter(members::status.eq(MemberStatus::Invited))
        .order((members::created_at, members::id))
        .select(Member::as_select())
        .load(connection)
}

/// Fails with 404 unless `invitation_id` is an open invitation of `email`.
pub fn lock_invitation(
    connection: &mut MysqlConnection,
    email: &Email,
    invitation_id: Id,
) -> ApiResult<Membership> {
    let invited_members = load_invited_members(connection, email)?;
    let invitation = match invited_members.iter().find(|row| row.id == invitation_id) {
        Some(invited) => Membership::lock_unchanged(connection, invited)?,
        None => None,
    };
    invitation
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "This invitation is no longer open."))
}
