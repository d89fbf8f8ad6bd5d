//! Finds the revisions that other instances committed, and the sessions that ended on any instance.

use std::{collections::HashMap, time::Duration};

use diesel::prelude::*;

use super::hub::SessionKey;
use crate::{
    db::ROWS_PER_STATEMENT,
    error::ApiResult,
    schema::{sessions, workspaces},
    state::AppState,
    values::Id,
};

const POLL_INTERVAL: Duration = Duration::from_secs(2);

/// Completes at shutdown.
pub async fn poll_revisions(state: &AppState) {
    loop {
        tokio::select! {
            () = tokio::time::sleep(POLL_INTERVAL) => {}
            () = state.revision_hub.wait_for_poll_request() => {}
            () = state.wait_for_shutdown() => return,
        }
        if let Err(error) = update_sessions(state).await {
            tracing::warn!(%error, "polling revisions failed");
        }
    }
}

async fn update_sessions(state: &AppState) -> ApiResult<()> {
    let hub = &state.revision_hub;
    hub.prune_channels();
    for keys in hub.list_sessions().chunks(ROWS_PER_STATEMENT) {
        let workspace_ids: Vec<Id> = keys.iter().map(|key| key.workspace_id).collect();
        let revisions = state
            .database
            .run(move |connection| Ok(load_revisions(connection, &workspace_ids)?))
            .await?;
        for key in keys {
            match revisions.get(key) {
                Some(revision) => hub.publish_revision(key.workspace_id, *revision),
                None => hub.close_session(*key),
            }
        }
    }
    Ok(())
}

/// Returns the workspace's revision for each existing session of `workspace_ids`.
fn load_revisions(
    connection: &mut MysqlConnection,
    workspace_ids: &[Id],
) -> QueryResult<HashMap<SessionKey, i64>> {
    let rows: Vec<(SessionKey, i64)> = workspaces::table
        .inner_join(sessions::table.on(sessions::workspace_id.eq(workspaces::id)))
        .filter(workspaces::id.eq_any(workspace_ids))
        .select(((sessions::workspace_id, sessions::id), workspaces::revision))
        .load(connection)?;
    Ok(rows.into_iter().collect())
}
