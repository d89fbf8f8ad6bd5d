use std::collections::HashSet;

use diesel::prelude::*;

use super::models::{Cartridge, CartridgeRow};
use crate::{
    auth::session::Caller,
    db::{ROWS_PER_STATEMENT, insert_rows},
    error::{ApiError, ApiResult, ErrorCode},
    level_events::{models::LevelEvent, queries::insert_level_events},
    records::{check_ids_are_deleted, collect_distinct_ids, find_stored_ids, retain_new_items},
    schema::{cartridges, replacements},
    tombstones::{RecordKind, insert_tombstones},
    values::Id,
    write::WorkspaceWrite,
};

const CARTRIDGE_LIMIT: usize = 20_000;

/// Inserts those of `records` whose id is new, each with its first level event.
/// A cartridge of a deleted printer is marked as deleted instead; an unknown printer is a 404.
pub fn create_cartridges(
    write: &mut WorkspaceWrite,
    caller: &Caller,
    records: Vec<Cartridge>,
) -> ApiResult<()> {
    // An oversized import is refused before its ids are looked up.
    check_cartridge_count(records.len())?;
    let mut printer_ids = collect_distinct_ids(records.iter().map(|record| record.printer_id));
    let stored_printer_ids: HashSet<Id> =
        find_stored_ids(write, RecordKind::Printer, &printer_ids)?
            .into_iter()
            .collect();
    printer_ids.retain(|id| !stored_printer_ids.contains(id));
    check_ids_are_deleted(write, RecordKind::Printer, &printer_ids)?;

    let (new_records, orphans): (Vec<_>, Vec<_>) =
        retain_new_items(write, RecordKind::Cartridge, records, |record| record.id)?
            .into_iter()
            .partition(|record| stored_printer_ids.contains(&record.printer_id));
    let orphan_ids: Vec<Id> = orphans.iter().map(|record| record.id).collect();
    insert_tombstones(write, RecordKind::Cartridge, &orphan_ids)?;
    if new_records.is_empty() {
        return Ok(());
    }
    check_cartridge_limit(write, new_records.len())?;

    let events = new_records
        .iter()
        .map(|record| LevelEvent {
            workspace_id: write.workspace.id,
            id: record.id,
            cartridge_id: record.id,
            level_pct: record.level_pct,
            source: record.level_source,
            user_id: caller.user_id,
            at: record.created_at,
        })
        .collect();
    let rows: Vec<_> = new_records
        .into_iter()
        .map(|record| CartridgeRow::new(write.workspace.id, write.revision, record))
        .collect();
    insert_rows!(write.connection, cartridges, rows)?;
    Ok(insert_level_events(write, events)?)
}

fn check_cartridge_limit(write: &mut WorkspaceWrite, new_count: usize) -> ApiResult<()> {
    let stored_count: i64 = cartridges::table
        .filter(cartridges::workspace_id.eq(write.workspace.id))
        .count()
        .get_result(write.connection)?;
    check_cartridge_count(usize::try_from(stored_count).unwrap_or(CARTRIDGE_LIMIT) + new_count)
}

fn check_cartridge_count(cartridge_count: usize) -> ApiResult<()> {
    if cartridge_count <= CARTRIDGE_LIMIT {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::LimitExceeded,
        "A workspace can have at most 20,000 cartridges.",
    ))
}

/// Deletes stored cartridges. Foreign keys delete their level events and replacements.
pub fn delete_cartridges(write: &mut WorkspaceWrite, ids: &[Id]) -> QueryResult<()> {
    for chunk in ids.chunks(ROWS_PER_STATEMENT) {
        let replacement_ids = replacements::table
            .filter(replacements::workspace_id.eq(write.workspace.id))
            .filter(replacements::cartridge_id.eq_any(chunk))
            .select(replacements::id)
            .load(write.connection)?;
        insert_tombstones(write, RecordKind::Replacement, &replacement_ids)?;
        diesel::delete(cartridges::table)
            .filter(cartridges::workspace_id.eq(write.workspace.id))
            .filter(cartridges::id.eq_any(chunk))
            .execute(write.connection)?;
    }
    insert_tombstones(write, RecordKind::Cartridge, ids)
}
