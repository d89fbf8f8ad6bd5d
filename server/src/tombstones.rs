//! Records of deletions. A delete is final: a later write to the same id has no effect.

use std::collections::HashSet;

use diesel::{prelude::*, sql_types::Text};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{db::ROWS_PER_STATEMENT, schema::tombstones, values::Id, write::WorkspaceWrite};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum RecordKind {
    Member,
    Printer,
    Cartridge,
    Replacement,
    StockMovement,
    OrderLine,
}

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable)]
#[diesel(table_name = tombstones)]
pub struct Tombstone {
    pub kind: RecordKind,
    pub id: Id,
}

/// Marks `ids` as deleted. An id that is already marked keeps its revision.
pub fn insert_tombstones(
    write: &mut WorkspaceWrite,
    kind: RecordKind,
    ids: &[Id],
) -> QueryResult<()> {
    for chunk in ids.chunks(ROWS_PER_STATEMENT) {
        let rows: Vec<_> = chunk
            .iter()
            .map(|id| {
                (
                    tombstones::workspace_id.eq(write.workspace.id),
                    tombstones::kind.eq(kind),
                    tombstones::id.eq(id),
                    tombstones::revision.eq(write.revision),
                )
            })
            .collect();
        diesel::insert_into(tombstones::table)
            .values(rows)
            .on_conflict_do_nothing()
            .execute(write.connection)?;
    }
    Ok(())
}

/// Returns those of `ids` that are marked as deleted.
pub fn find_deleted_ids(
    write: &mut WorkspaceWrite,
    kind: RecordKind,
    ids: &[Id],
) -> QueryResult<HashSet<Id>> {
    let mut deleted_ids = HashSet::new();
    for chunk in ids.chunks(ROWS_PER_STATEMENT) {
        deleted_ids.extend(
            tombstones::table
                .filter(tombstones::workspace_id.eq(write.workspace.id))
                .filter(tombstones::kind.eq(kind))
                .filter(tombstones::id.eq_any(chunk))
                .select(tombstones::id)
                .load::<Id>(write.connection)?,
        );
    }
    Ok(deleted_ids)
}
