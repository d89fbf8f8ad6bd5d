use diesel::prelude::*;

use super::models::{Member, Role};
use crate::{
    mail::outbox::discard_queued_mails,
    schema::members,
    tombstones::{RecordKind, insert_tombstones},
    values::{Email, Id},
    write::WorkspaceWrite,
};

/// Returns the members and invitations of a workspace, oldest first.
pub fn load_members(
    connection: &mut MysqlConnection,
    workspace_id: Id,
) -> QueryResult<Vec<Member>> {
    members::table
        .filter(members::workspace_id.eq(workspace_id))
        .order((members::created_at, members::id))
        .select(Member::as_select())
        .load(connection)
}

pub fn find_member(
    connection: &mut MysqlConnection,
    workspace_id: Id,
    member_id: Id,
) -> QueryResult<Option<Member>> {
    members::table
        .find((workspace_id, member_id))
        .select(Member::as_select())
        .get_result(connection)
        .optional()
}

pub fn get_owner_email(connection: &mut MysqlConnection, workspace_id: Id) -> QueryResult<Email> {
    members::table
        .filter(members::workspace_id.eq(workspace_id))
        .filter(members::role.eq(Role::Owner))
        .select(members::email)
        .get_result(connection)
}

/// Foreign keys cascade the deletion to the member's sessions and queued mails.
pub fn delete_member_row(write: &mut WorkspaceWrite, member_id: Id) -> QueryResult<()> {
    diesel::delete(members::table.find((write.workspace.id, member_id)))
        .execute(write.connection)?;
    insert_tombstones(write, RecordKind::Member, &[member_id])
}

pub fn set_email_alerts(
    write: &mut WorkspaceWrite,
    member_id: Id,
    email_alerts: bool,
) -> QueryResult<()> {
    diesel::update(members::table.find((write.workspace.id, member_id)))
        .set((
            members::email_alerts.eq(email_alerts),
            members::revision.eq(write.revision),
        ))
        .execute(write.connection)?;
    if !email_alerts {
        discard_queued_mails(write.connection, write.workspace.id, member_id)?;
    }
    Ok(())
}
