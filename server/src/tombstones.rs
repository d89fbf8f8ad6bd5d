//! Records of deletions. A delete is final: a later write to the same id has no effect.

use diesel::{prelude::*, sql_types::Text};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    db::{insert_rows, load_in_chunks},
    schema::tombstones,
    values::Id,
    write::WorkspaceWrite,
};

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
    let rows: Vec<_> = ids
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
    insert_rows!(write.connection, tombstones, rows)
}

/// Returns those of `ids` that are marked as deleted.
pub fn find_deleted_ids(
    write: &mut WorkspaceWrite,
    kind: RecordKind,
    ids: &[Id],
) -> QueryResult<Vec<Id>> {
    load_in_chunks(ids, |chunk| {
        tombstones::table
            .filter(tombstones::workspace_id.eq(write.workspace.id))
            .filter(tombstones::kind.eq(kind))
            .filter(tombstones::id.eq_any(chunk))
            .select(tombstones::id)
            .load(write.connection)
    })
}
