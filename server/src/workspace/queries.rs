use std::time::Duration;

use diesel::{dsl::exists, prelude::*};

use super::models::Workspace;
use crate::{
    members::models::Role,
    schema::{members, order_lines, part_minimums, printers, stock_movements, workspaces},
    users::delete_users,
    values::{Id, Instant},
};

/// The timeout of an operation that calls `delete_workspace_rows`, whose duration grows with the level history.
pub const DELETION_TIMEOUT: Duration = Duration::from_mins(5);

/// True when deleting `workspace` loses nothing: no records, no other member or invitation, no Pro plan.
pub fn is_workspace_empty(
    connection: &mut MysqlConnection,
    workspace: &Workspace,
) -> QueryResult<bool> {
    let id = workspace.id;
    let other_members = members::table
        .filter(members::workspace_id.eq(id))
        .filter(members::role.ne(Role::Owner));
    let has_rows = exists(other_members)
        .or(exists(
            printers::table.filter(printers::workspace_id.eq(id)),
        ))
        .or(exists(
            stock_movements::table.filter(stock_movements::workspace_id.eq(id)),
        ))
        .or(exists(
            order_lines::table.filter(order_lines::workspace_id.eq(id)),
        ))
        .or(exists(
            part_minimums::table.filter(part_minimums::workspace_id.eq(id)),
        ));
    let has_rows: bool = diesel::select(has_rows).get_result(connection)?;
    Ok(!has_rows && !workspace.is_pro(Instant::now()))
}

/// Deletes a locked workspace and its members' users. The owner's user remains.
/// Foreign keys cascade the deletion to every other table of the workspace.
pub fn delete_workspace_rows(
    connection: &mut MysqlConnection,
    workspace: &Workspace,
) -> QueryResult<()> {
    let member_user_ids: Vec<Id> = members::table
        .filter(members::workspace_id.eq(workspace.id))
        .filter(members::user_id.ne(workspace.owner_user_id))
        .select(members::user_id.assume_not_null())
        .load(connection)?;
    diesel::delete(workspaces::table.find(workspace.id)).execute(connection)?;
    delete_users(connection, &member_user_ids)
}
