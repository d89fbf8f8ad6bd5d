use std::collections::BTreeMap;

use diesel::prelude::*;

use super::models::CartridgeRow;
use crate::{
    alerts::digest::record_alerts,
    db::upsert_rows,
    error::ApiResult,
    records::{check_ids_are_deleted, collect_distinct_ids, load_by_ids},
    schema::cartridges,
    tombstones::RecordKind,
    values::Id,
    write::WorkspaceWrite,
};

struct LoadedRow {
    stored: CartridgeRow,
    edited: CartridgeRow,
}

/// The cartridges that one write edits: loaded together, edited in memory and saved together.
pub struct CartridgeBatch {
    rows: BTreeMap<Id, LoadedRow>,
}

impl CartridgeBatch {
    /// An id that the workspace never had is a 404.
    pub fn load(write: &mut WorkspaceWrite, ids: impl IntoIterator<Item = Id>) -> ApiResult<Self> {
        let mut ids = collect_distinct_ids(ids);
        let rows: BTreeMap<_, _> =
            load_by_ids!(write, cartridges, &ids, CartridgeRow::as_select())?
                .into_iter()
                .map(|row: CartridgeRow| {
                    (
                        row.record.id,
                        LoadedRow {
                            stored: row.clone(),
                            edited: row,
                        },
                    )
                })
                .collect();
        ids.retain(|id| !rows.contains_key(id));
        check_ids_are_deleted(write, RecordKind::Cartridge, &ids)?;
        Ok(Self { rows })
    }

    /// Returns `None` for a deleted cartridge.
    pub fn get_mut(&mut self, id: Id) -> Option<&mut CartridgeRow> {
        self.rows.get_mut(&id).map(|row| &mut row.edited)
    }

    /// Stores the changed rows with their derived columns, and reports the new alerts.
    pub fn save(self, write: &mut WorkspaceWrite) -> ApiResult<()> {
        let mut changed_rows = Vec::new();
        let mut alerted_ids = Vec::new();
        for LoadedRow { stored, mut edited } in self
            .rows
            .into_values()
            .filter(|row| row.edited != row.stored)
        {
            edited.record.updated_at = edited
                .field_timestamps
                .get_latest()
                .max(edited.record.level_updated_at);
            edited.record.usage_pct_per_day = edited.usage_state.estimate_rate();
            edited.revision = write.revision;
            if edited.record.alert_count > stored.record.alert_count {
                alerted_ids.push(edited.record.id);
            }
            changed_rows.push(edited);
        }
        upsert_rows!(
            write.connection,
            cartridges,
            changed_rows,
            [
                name,
                part_number,
                color,
                supply_type,
                threshold_pct,
                unit_cost,
                marker_index,
                level_pct,
                level_source,
                level_updated_at,
                level_unreported,
                ordered,
                ordered_at,
                ordered_by,
                alerted,
                alert_count,
                replacement_suggested,
                usage_pct_per_day,
                updated_at,
                field_timestamps,
                usage_state,
                revision,
            ]
        )?;
        Ok(record_alerts(write, &alerted_ids)?)
    }
}
