//! Alerts are collected for `DIGEST_DELAY_SECONDS`, and then become one mail for each recipient.

use diesel::prelude::*;

use super::{
    digest_text::{LowCartridge, build_digest_text},
    unsubscribe::build_unsubscribe_url,
};
use crate::{
    db::{ROWS_PER_STATEMENT, run_transaction},
    error::ApiResult,
    mail::{Mail, outbox::enqueue_mail},
    members::queries::load_members,
    schema::{cartridges, pending_alerts, printers, workspaces},
    state::AppState,
    values::{Id, Instant},
    workspace::models::Workspace,
    write::WorkspaceWrite,
};

/// Adds the cartridges whose `alert_count` this write raised to the workspace's next digest.
pub fn record_alerts(write: &mut WorkspaceWrite, cartridge_ids: &[Id]) -> QueryResult<()> {
    if !write.workspace.is_pro(write.now) {
        return Ok(());
    }
    for chunk in cartridge_ids.chunks(ROWS_PER_STATEMENT) {
        let rows: Vec<_> = chunk
            .iter()
            .map(|id| {
                (
                    pending_alerts::workspace_id.eq(write.workspace.id),
                    pending_alerts::cartridge_id.eq(id),
                    pending_alerts::created_at.eq(write.now),
                )
            })
            .collect();
        diesel::insert_into(pending_alerts::table)
            .values(rows)
            .on_conflict_do_nothing()
            .execute(write.connection)?;
    }
    Ok(())
}

/// Queues the digest of each workspace whose oldest pending alert is due.
pub fn enqueue_due_digests(connection: &mut MysqlConnection, state: &AppState) -> ApiResult<()> {
    let due_alerts = pending_alerts::table
        .filter(pending_alerts::created_at.le(Instant::now() - state.config.digest_delay));
    let workspace_ids: Vec<Id> = due_alerts
        .select(pending_alerts::workspace_id)
        .distinct()
        .load(connection)?;
    for workspace_id in workspace_ids {
        run_transaction(connection, |connection| {
            // The lock excludes writers and other instances. A skipped workspace is due again in the next run.
            let workspace = workspaces::table
                .find(workspace_id)
                .select(Workspace::as_select())
                .for_update()
                .skip_locked()
                .get_result(connection)
                .optional()?;
            workspace.map_or(Ok(()), |workspace| {
                enqueue_digest(connection, state, &workspace)
            })
        })?;
    }
    Ok(())
}

fn enqueue_digest(
    connection: &mut MysqlConnection,
    state: &AppState,
    workspace: &Workspace,
) -> ApiResult<()> {
    let low_cartridges = load_low_cartridges(connection, workspace.id)?;
    diesel::delete(pending_alerts::table.filter(pending_alerts::workspace_id.eq(workspace.id)))
        .execute(connection)?;
    if low_cartridges.is_empty() || !workspace.is_pro(Instant::now()) {
        return Ok(());
    }
    let text = build_digest_text(&low_cartridges);
    let members = load_members(connection, workspace.id)?;
    for member in members.into_iter().filter(|member| member.email_alerts) {
        let url = build_unsubscribe_url(state, &member)?;
        let mail = Mail {
            recipient: member.email,
            subject: text.subject.clone(),
            body: format!("{}\nTo stop these e-mails, open:\n{url}\n", text.body),
            unsubscribe_url: Some(url),
        };
        enqueue_mail(connection, workspace.id, member.id, &mail)?;
    }
    Ok(())
}

/// Returns the cartridges with a pending alert that are still low or out, grouped by printer.
fn load_low_cartridges(
    connection: &mut MysqlConnection,
    workspace_id: Id,
) -> QueryResult<Vec<LowCartridge>> {
    let alerted_ids = pending_alerts::table
        .filter(pending_alerts::workspace_id.eq(workspace_id))
        .select(pending_alerts::cartridge_id);
    let is_parent = printers::workspace_id
        .eq(cartridges::workspace_id)
        .and(printers::id.eq(cartridges::printer_id));
    cartridges::table
        .inner_join(printers::table.on(is_parent))
        .filter(cartridges::workspace_id.eq(workspace_id))
        .filter(cartridges::id.eq_any(alerted_ids))
        .filter(cartridges::level_pct.le(cartridges::threshold_pct))
        .order((
            printers::name,
            printers::id,
            cartridges::level_pct,
            cartridges::name,
        ))
        .select(LowCartridge::as_select())
        .load(connection)
}
