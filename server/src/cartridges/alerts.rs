use super::models::Cartridge;
use crate::{auth::session::Caller, error::ApiResult, write::WorkspaceWrite};

/// Called inside the write transaction with the cartridges whose `alert_count` it raised, on every plan.
#[expect(
    clippy::unnecessary_wraps,
    reason = "a failure here must roll the write back"
)]
pub fn handle_new_alerts(
    write: &mut WorkspaceWrite,
    caller: &Caller,
    cartridges: &[&Cartridge],
) -> ApiResult<()> {
    tracing::debug!(workspace_id = %write.workspace.id, user_id = %caller.user_id, alert_count = cartridges.len(), "alerts raised");
    Ok(())
}
