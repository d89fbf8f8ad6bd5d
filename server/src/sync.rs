//! The pull: everything in a workspace that changed after a revision.

use actix_web::{HttpResponse, get, middleware::Compress, web::Data};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::{
    auth::session::Caller,
    cartridges::models::Cartridge,
    db::run_snapshot_read,
    error::{ApiError, ApiResult},
    http::{compression::CompressibleJson, input::QueryParameters},
    members::models::Member,
    printers::models::Printer,
    replacements::models::Replacement,
    schema::{
        cartridges, members, order_lines, part_minimums, printers, replacements, stock_movements,
        tombstones, workspaces,
    },
    state::AppState,
    stock::models::{OrderLine, PartMinimum, StockMovement},
    tombstones::Tombstone,
    values::{Id, Instant},
    workspace::models::Workspace,
};

/// Revisions with the same quotient by this number belong to one generation. A cursor from another
/// generation gets a snapshot. Revisions stay below 2^53, where JavaScript's integers are exact.
const REVISIONS_PER_GENERATION: i64 = 1 << 32;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SyncParameters {
    /// The `revision` of the previous response. Without it, the response is a snapshot.
    #[param(nullable = false)]
    cursor: Option<i64>,
}

#[derive(Serialize, ToSchema)]
pub struct SyncResponse {
    workspace: Workspace,
    members: Vec<Member>,
    printers: Vec<Printer>,
    cartridges: Vec<Cartridge>,
    replacements: Vec<Replacement>,
    stock_movements: Vec<StockMovement>,
    order_lines: Vec<OrderLine>,
    part_minimums: Vec<PartMinimum>,
    /// Empty in a snapshot.
    tombstones: Vec<Tombstone>,
    revision: i64,
    server_time: Instant,
    /// The response holds every record, and replaces the client's cache.
    is_snapshot: bool,
}

impl SyncResponse {
    fn without_changes(workspace: Workspace) -> Self {
        Self {
            members: Vec::new(),
            printers: Vec::new(),
            cartridges: Vec::new(),
            replacements: Vec::new(),
            stock_movements: Vec::new(),
            order_lines: Vec::new(),
            part_minimums: Vec::new(),
            tombstones: Vec::new(),
            revision: workspace.revision,
            server_time: Instant::now(),
            is_snapshot: false,
            workspace,
        }
    }
}

/// Returns the records that changed after `cursor`, from one consistent state of the workspace.
#[utoipa::path(params(SyncParameters), responses((status = 200, body = SyncResponse)))]
#[get("/sync", wrap = "Compress::default()")]
pub async fn pull_changes(
    state: Data<AppState>,
    caller: Caller,
    parameters: QueryParameters<SyncParameters>,
) -> ApiResult<HttpResponse> {
    let QueryParameters(SyncParameters { cursor }) = parameters;
    let body = if cursor == Some(caller.workspace.revision) {
        CompressibleJson::serialize(&SyncResponse::without_changes(caller.workspace))?
    } else {
        let body = state.database.run(move |connection| {
            let response = run_snapshot_read(connection, |connection| {
                load_changes(connection, caller.workspace.id, cursor)
            })?;
            CompressibleJson::serialize(&response)
        });
        body.await?
    };
    Ok(body.into_response())
}

fn load_changes(
    connection: &mut MysqlConnection,
    workspace_id: Id,
    cursor: Option<i64>,
) -> ApiResult<SyncResponse> {
    let workspace = workspaces::table
        .find(workspace_id)
        .select(Workspace::as_select())
        .get_result(connection)
        .optional()?
        .ok_or_else(ApiError::workspace_deleted)?;
    let generation_start = workspace.revision - workspace.revision % REVISIONS_PER_GENERATION;
    let cursor =
        cursor.filter(|cursor| (generation_start + 1..=workspace.revision).contains(cursor));

    macro_rules! load_changed_rows {
        ($table:ident, $record:ident) => {
            $table::table
                .filter($table::workspace_id.eq(workspace_id))
                .filter($table::revision.gt(cursor.unwrap_or(0)))
                .select($record::as_select())
                .load(connection)?
        };
    }
    Ok(SyncResponse {
        members: load_changed_rows!(members, Member),
        printers: load_changed_rows!(printers, Printer),
        cartridges: load_changed_rows!(cartridges, Cartridge),
        replacements: load_changed_rows!(replacements, Replacement),
        stock_movements: load_changed_rows!(stock_movements, StockMovement),
        order_lines: load_changed_rows!(order_lines, OrderLine),
        part_minimums: load_changed_rows!(part_minimums, PartMinimum),
        tombstones: if cursor.is_some() {
            load_changed_rows!(tombstones, Tombstone)
        } else {
            Vec::new()
        },
        is_snapshot: cursor.is_none(),
        ..SyncResponse::without_changes(workspace)
    })
}

/// Moves every workspace to a new generation, so that each client's next pull is a snapshot.
/// Returns the number of workspaces.
///
/// A restored database reuses revisions that clients have already seen with other content. The
/// generation is at least the current hour since the Unix epoch, so that a backup can be restored twice.
pub fn reset_cursors(connection: &mut MysqlConnection) -> QueryResult<usize> {
    let max_revision: Option<i64> = workspaces::table
        .select(diesel::dsl::max(workspaces::revision))
        .get_result(connection)?;
    let current_hour = (Instant::now() - Instant::from_milliseconds(0)).num_hours();
    let generation = current_hour.max(max_revision.unwrap_or(0) / REVISIONS_PER_GENERATION + 1);
    diesel::update(workspaces::table)
        .set(workspaces::revision.eq(generation * REVISIONS_PER_GENERATION + 1))
        .execute(connection)
}
