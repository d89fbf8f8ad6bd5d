//! Each entitlement is one purchase or one grant. A workspace is Pro until the last of its own expires.

use diesel::prelude::*;
use sha2::{Digest, Sha256};

use super::receipts::Purchase;
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    schema::{entitlements, workspaces},
    values::Instant,
    workspace::models::Plan,
    write::WorkspaceWrite,
};

/// Records or renews `purchase`. It never shortens what another purchase or a grant provides.
pub fn apply_purchase(write: &mut WorkspaceWrite, purchase: &Purchase) -> ApiResult<()> {
    let source = format!("purchase:{}", purchase.transaction_id);
    store_entitlement(write, &source, Some(purchase.expires_at))?;
    let expiries: Vec<Option<Instant>> = entitlements::table
        .filter(entitlements::workspace_id.eq(write.workspace.id))
        .select(entitlements::expires_at)
        .load(write.connection)?;
    let finite_expiries: Option<Vec<Instant>> = expiries.into_iter().collect();
    let latest_expiry = finite_expiries.and_then(|expiries| expiries.into_iter().max());
    update_plan(write, Plan::Pro, latest_expiry)
}

/// Ends the workspace's entitlements and sets `plan`. Their purchases stay bound to the workspace.
pub fn override_plan(
    write: &mut WorkspaceWrite,
    plan: Plan,
    expires_at: Option<Instant>,
) -> ApiResult<()> {
    diesel::update(entitlements::table.filter(entitlements::workspace_id.eq(write.workspace.id)))
        .set(entitlements::expires_at.eq(write.now))
        .execute(write.connection)?;
    if plan == Plan::Pro {
        let source = format!("grant:{}", write.workspace.id);
        store_entitlement(write, &source, expires_at)?;
    }
    update_plan(write, plan, expires_at)
}

/// The primary key is the digest of `source`, so only one of two parallel workspaces can claim it.
fn store_entitlement(
    write: &mut WorkspaceWrite,
    source: &str,
    expires_at: Option<Instant>,
) -> ApiResult<()> {
    let id = Sha256::digest(source).to_vec();
    let workspace_id = entitlements::workspace_id.eq(write.workspace.id);
    diesel::insert_into(entitlements::table)
        .values((entitlements::id.eq(&id), workspace_id))
        .on_conflict_do_nothing()
        .execute(write.connection)?;
    let matched_row_count = diesel::update(entitlements::table.find(&id).filter(workspace_id))
        .set(entitlements::expires_at.eq(expires_at))
        .execute(write.connection)?;
    if matched_row_count == 0 {
        return Err(ApiError::new(
            ErrorCode::ReceiptUsed,
            "This purchase already belongs to another workspace.",
        ));
    }
    Ok(())
}

fn update_plan(
    write: &mut WorkspaceWrite,
    plan: Plan,
    expires_at: Option<Instant>,
) -> ApiResult<()> {
    diesel::update(workspaces::table.find(write.workspace.id))
        .set((
            workspaces::plan.eq(plan),
            workspaces::pro_expires_at.eq(expires_at),
        ))
        .execute(write.connection)?;
    Ok(())
}
