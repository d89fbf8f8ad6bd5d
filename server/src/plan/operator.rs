//! The `set-plan` subcommand.

use diesel::prelude::*;

use super::entitlements::override_plan;
use crate::{
    config::DatabaseConfig,
    db::{Database, prepare_database, run_transaction},
    error::StartupError,
    members::models::Role,
    schema::members,
    values::{Email, Id, Instant},
    workspace::models::Plan,
    write::{WorkspaceWrite, lock_workspace},
};

#[derive(clap::Args)]
pub struct PlanChange {
    /// The e-mail address of the workspace's owner
    owner_email: Email,
    plan: Plan,
    /// When Pro ends, such as 2028-01-31T00:00:00Z [default: never]
    #[arg(long)]
    expires_at: Option<Instant>,
}

/// Returns a description of the result. Running instances notice the new revision in their next poll.
pub async fn set_plan(config: &DatabaseConfig, change: PlanChange) -> Result<String, StartupError> {
    let description = match (change.plan, change.expires_at) {
        (Plan::Pro, Some(expires_at)) => format!("pro until {expires_at}"),
        (Plan::Pro, None) => "pro without expiry".to_owned(),
        (Plan::Free, None) => "free".to_owned(),
        (Plan::Free, Some(_)) => {
            return Err(StartupError::Command(
                "--expires-at applies only to the plan `pro`".to_owned(),
            ));
        }
    };
    let owner_email = change.owner_email.clone();
    prepare_database(config)?;
    let workspace_id = Database::new(config)
        .run(move |connection| {
            run_transaction(connection, |connection| {
                let Some(mut write) = begin_owner_write(connection, &change.owner_email)? else {
                    return Ok(None);
                };
                override_plan(&mut write, change.plan, change.expires_at)?;
                Ok(Some(write.workspace.id))
            })
        })
        .await
        .map_err(|error| StartupError::Command(error.to_string()))?
        .ok_or_else(|| StartupError::Command(format!("{owner_email} owns no workspace")))?;
    Ok(format!("Workspace {workspace_id} is {description}."))
}

fn begin_owner_write<'a>(
    connection: &'a mut MysqlConnection,
    owner_email: &Email,
) -> QueryResult<Option<WorkspaceWrite<'a>>> {
    let workspace_id: Option<Id> = members::table
        .filter(members::email.eq(owner_email))
        .filter(members::role.eq(Role::Owner))
        .select(members::workspace_id)
        .get_result(connection)
        .optional()?;
    let Some(workspace_id) = workspace_id else {
        return Ok(None);
    };
    lock_workspace(connection, workspace_id)?
        .map(|workspace| WorkspaceWrite::begin(connection, workspace))
        .transpose()
}
