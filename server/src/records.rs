//! The state of an id in a workspace: stored, deleted, or never used.

use std::collections::HashSet;

use diesel::prelude::*;

use crate::{
    error::{ApiError, ApiResult},
    schema::{cartridges, members, order_lines, printers, replacements, stock_movements},
    tombstones::{RecordKind, find_deleted_ids},
    values::Id,
    write::WorkspaceWrite,
};

/// Selects `$selection` from the rows of `$table` that have one of `$ids` in the locked workspace.
macro_rules! load_by_ids {
    ($write:expr, $table:ident, $ids:expr, $selection:expr) => {
        $crate::db::load_in_chunks($ids, |chunk| {
            $table::table
                .filter($table::workspace_id.eq($write.workspace.id))
                .filter($table::id.eq_any(chunk))
                .select($selection)
                .load($write.connection)
        })
    };
}
pub(crate) use load_by_ids;

/// Returns those of `ids` that are stored.
pub fn find_stored_ids(
    write: &mut WorkspaceWrite,
    kind: RecordKind,
    ids: &[Id],
) -> QueryResult<Vec<Id>> {
    match kind {
        RecordKind::Member => load_by_ids!(write, members, ids, members::id),
        RecordKind::Printer => load_by_ids!(write, printers, ids, printers::id),
        RecordKind::Cartridge => load_by_ids!(write, cartridges, ids, cartridges::id),
        RecordKind::Replacement => load_by_ids!(write, replacements, ids, replacements::id),
        RecordKind::StockMovement => load_by_ids!(write, stock_movements, ids, stock_movements::id),
        RecordKind::OrderLine => load_by_ids!(write, order_lines, ids, order_lines::id),
    }
}

/// Keeps the items whose id is neither stored, nor deleted, nor that of an earlier item.
pub fn retain_new_items<T>(
    write: &mut WorkspaceWrite,
    kind: RecordKind,
    items: impl IntoIterator<Item = T>,
    get_id: impl Fn(&T) -> Id,
) -> QueryResult<Vec<T>> {
    let mut items: Vec<T> = items.into_iter().collect();
    let ids: Vec<Id> = items.iter().map(&get_id).collect();
    let mut used_ids: HashSet<Id> = find_stored_ids(write, kind, &ids)?.into_iter().collect();
    used_ids.extend(find_deleted_ids(write, kind, &ids)?);
    items.retain(|item| used_ids.insert(get_id(item)));
    Ok(items)
}

/// Checks ids that were not found. A deleted one is no error, since a write to it has no effect;
/// one that the workspace never had is a 404. `missing_ids` holds no duplicates.
pub fn check_ids_are_deleted(
    write: &mut WorkspaceWrite,
    kind: RecordKind,
    missing_ids: &[Id],
) -> ApiResult<()> {
    if find_deleted_ids(write, kind, missing_ids)?.len() == missing_ids.len() {
        return Ok(());
    }
    Err(ApiError::not_found(match kind {
        RecordKind::Member => "member",
        RecordKind::Printer => "printer",
        RecordKind::Cartridge => "cartridge",
        RecordKind::Replacement => "replacement",
        RecordKind::StockMovement => "stock change",
        RecordKind::OrderLine => "order",
    }))
}

/// Returns true for a stored id and false for a deleted one. Any other id is a 404.
pub fn check_is_stored(write: &mut WorkspaceWrite, kind: RecordKind, id: Id) -> ApiResult<bool> {
    if find_stored_ids(write, kind, &[id])?.is_empty() {
        check_ids_are_deleted(write, kind, &[id])?;
        return Ok(false);
    }
    Ok(true)
}

/// Returns the distinct `ids` in primary-key order.
pub fn collect_distinct_ids(ids: impl IntoIterator<Item = Id>) -> Vec<Id> {
    let mut ids: Vec<Id> = ids.into_iter().collect();
    ids.sort_unstable();
    ids.dedup();
    ids
}
