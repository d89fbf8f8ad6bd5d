//! Moving a user into an inviting workspace. A user has one workspace.

use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    auth::{
        session::{Session, create_session},
        token::TokenKeys,
    },
    error::ApiResult,
    mail::outbox::discard_queued_mails,
    members::{
        membership::Membership,
        models::{MemberStatus, Role},
        queries::get_owner_email,
    },
    schema::members,
    values::Id,
    workspace::{
        models::Workspace,
        queries::{delete_workspace_rows, is_workspace_empty},
    },
    write::WorkspaceWrite,
};

/// What accepting an invitation does to the user's current workspace.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InvitationRequirement {
    None,
    LeaveWorkspace,
    DeleteWorkspace,
}

pub fn get_requirement(
    connection: &mut MysqlConnection,
    workspace: &Workspace,
    role: Role,
) -> QueryResult<InvitationRequirement> {
    Ok(match role {
        Role::Member => InvitationRequirement::LeaveWorkspace,
        Role::Owner if is_workspace_empty(connection, workspace)? => InvitationRequirement::None,
        Role::Owner => InvitationRequirement::DeleteWorkspace,
    })
}

/// Ends the `current` membership, activates `invitation` and starts a session in its workspace.
/// Returns that session and the workspace's new revision.
pub fn join_workspace(
    connection: &mut MysqlConnection,
    keys: &TokenKeys,
    user_id: Id,
    current: Option<Membership>,
    invitation: Membership,
) -> ApiResult<(Session, i64)> {
    if let Some(current) = current {
        match current.member.role {
            Role::Owner => delete_workspace_rows(connection, &current.workspace)?,
            Role::Member => _ = current.remove_member(connection)?,
        }
    }
    let Membership { workspace, member } = invitation;
    let revision = WorkspaceWrite::begin(connection, workspace)?.revision;
    diesel::update(members::table.find((member.workspace_id, member.id)))
        .set((
            members::user_id.eq(user_id),
            members::status.eq(MemberStatus::Active),
            members::revision.eq(revision),
        ))
        .execute(connection)?;
    discard_queued_mails(connection, member.workspace_id, member.id)?;
    let session = Session {
        joined_owner_email: Some(get_owner_email(connection, member.workspace_id)?),
        ..create_session(connection, keys, user_id, &member)?
    };
    Ok((session, revision))
}
