use diesel::prelude::*;

use super::{
    models::Member,
    queries::{delete_member_row, find_member},
};
use crate::{
    auth::session::Caller,
    error::{ApiError, ApiResult},
    values::Id,
    workspace::models::Workspace,
    write::{WorkspaceWrite, lock_workspace},
};

/// A member row, invited or active, that was read under its workspace's lock.
/// It serves the transactions that span workspaces or have no session, which cannot use `Writer`.
pub struct Membership {
    pub workspace: Workspace,
    pub member: Member,
}

impl Membership {
    pub fn lock_by_id(
        connection: &mut MysqlConnection,
        workspace_id: Id,
        member_id: Id,
    ) -> QueryResult<Option<Self>> {
        let Some(workspace) = lock_workspace(connection, workspace_id)? else {
            return Ok(None);
        };
        let member = find_member(connection, workspace_id, member_id)?;
        Ok(member.map(|member| Self { workspace, member }))
    }

    /// Returns `None` when `member` has been removed or has changed its status since it was read.
    pub fn lock_unchanged(
        connection: &mut MysqlConnection,
        member: &Member,
    ) -> QueryResult<Option<Self>> {
        let membership = Self::lock_by_id(connection, member.workspace_id, member.id)?;
        Ok(membership.filter(|membership| membership.member.status == member.status))
    }

    pub fn lock_for_caller(connection: &mut MysqlConnection, caller: &Caller) -> ApiResult<Self> {
        Self::lock_by_id(connection, caller.workspace.id, caller.member_id)?
            .ok_or_else(ApiError::membership_ended)
    }

    /// Returns the workspace's new revision. The member's user remains.
    pub fn remove_member(self, connection: &mut MysqlConnection) -> QueryResult<i64> {
        let mut write = WorkspaceWrite::begin(connection, self.workspace)?;
        delete_member_row(&mut write, self.member.id)?;
        Ok(write.revision)
    }
}
