use std::collections::BTreeMap;

use diesel::prelude::*;

use super::models::{Printer, PrinterRow};
use crate::{
    db::upsert_rows,
    error::{ApiError, ApiResult, ErrorCode},
    field_timestamps::FieldTimestamps,
    records::{check_ids_are_deleted, collect_distinct_ids, load_by_ids, retain_new_items},
    schema::printers,
    tombstones::RecordKind,
    values::Id,
    write::WorkspaceWrite,
};

const FREE_PRINTER_LIMIT: i64 = 1;
const PRINTER_LIMIT: i64 = 2000;

/// Loads the printers with `ids`. A deleted one is omitted; an unknown one is a 404.
pub fn load_printers(
    write: &mut WorkspaceWrite,
    ids: impl IntoIterator<Item = Id>,
) -> ApiResult<BTreeMap<Id, PrinterRow>> {
    let mut ids = collect_distinct_ids(ids);
    let rows: Vec<PrinterRow> = load_by_ids!(write, printers, &ids, PrinterRow::as_select())?;
    let rows_by_id: BTreeMap<_, _> = rows.into_iter().map(|row| (row.record.id, row)).collect();
    ids.retain(|id| !rows_by_id.contains_key(id));
    check_ids_are_deleted(write, RecordKind::Printer, &ids)?;
    Ok(rows_by_id)
}

pub fn save_printers(write: &mut WorkspaceWrite, mut rows: Vec<PrinterRow>) -> QueryResult<()> {
    for row in &mut rows {
        row.record.updated_at = row.field_timestamps.get_latest();
        row.revision = write.revision;
    }
    upsert_rows!(
        write.connection,
        printers,
        rows,
        [
            name,
            location,
            brand,
            model,
            auto_read,
            ip_address,
            snmp_community,
            device_id,
            read_protocol,
            last_read_at,
            last_read_error,
            updated_at,
            field_timestamps,
            revision,
        ]
    )
}

/// Inserts those of `records` whose id is new, within the plan's and the workspace's limit.
pub fn create_printers(
    write: &mut WorkspaceWrite,
    records: impl IntoIterator<Item = Printer>,
) -> ApiResult<()> {
    let rows: Vec<PrinterRow> =
        retain_new_items(write, RecordKind::Printer, records, |record| record.id)?
            .into_iter()
            .map(|record| PrinterRow {
                workspace_id: write.workspace.id,
                field_timestamps: FieldTimestamps::new(record.created_at),
                revision: write.revision,
                record,
            })
            .collect();
    if rows.is_empty() {
        return Ok(());
    }
    save_printers(write, rows)?;
    check_printer_count(write)
}

fn check_printer_count(write: &mut WorkspaceWrite) -> ApiResult<()> {
    let printer_count: i64 = printers::table
        .filter(printers::workspace_id.eq(write.workspace.id))
        .count()
        .get_result(write.connection)?;
    if printer_count > FREE_PRINTER_LIMIT && !write.workspace.is_pro(write.now) {
        return Err(ApiError::new(
            ErrorCode::PlanLimit,
            "The free plan includes one printer. Upgrade to Pro to add more.",
        ));
    }
    if printer_count > PRINTER_LIMIT {
        return Err(ApiError::new(
            ErrorCode::LimitExceeded,
            "A workspace can have at most 2,000 printers.",
        ));
    }
    Ok(())
}
