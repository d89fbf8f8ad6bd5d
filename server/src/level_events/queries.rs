use std::collections::HashSet;

use diesel::prelude::*;

use super::models::{LevelEvent, LevelEventPage};
use crate::{
    db::insert_rows,
    error::{ApiError, ApiResult},
    records::{collect_distinct_ids, load_by_ids},
    schema::{cartridges, level_events},
    values::{Id, Instant, PageSize},
    write::WorkspaceWrite,
};

/// Returns those of `ids` that are stored.
pub fn find_stored_event_ids(
    write: &mut WorkspaceWrite,
    ids: impl IntoIterator<Item = Id>,
) -> QueryResult<HashSet<Id>> {
    let stored_ids: Vec<Id> = load_by_ids!(
        write,
        level_events,
        &collect_distinct_ids(ids),
        level_events::id
    )?;
    Ok(stored_ids.into_iter().collect())
}

pub fn insert_level_events(write: &mut WorkspaceWrite, events: Vec<LevelEvent>) -> QueryResult<()> {
    insert_rows!(write.connection, level_events, events)
}

/// Loads the events that precede the event with the id `cursor`, newest first.
pub fn load_event_page(
    connection: &mut MysqlConnection,
    workspace_id: Id,
    cartridge_id: Id,
    cursor: Option<Id>,
    page_size: PageSize,
) -> ApiResult<LevelEventPage> {
    let mut query = level_events::table
        .filter(level_events::workspace_id.eq(workspace_id))
        .filter(level_events::cartridge_id.eq(cartridge_id))
        .order((level_events::at.desc(), level_events::id.desc()))
        // The extra row shows whether another page follows.
        .limit(i64::from(page_size.get()) + 1)
        .select(LevelEvent::as_select())
        .into_boxed();
    if let Some(cursor) = cursor {
        let cursor_at: Instant = level_events::table
            .find((workspace_id, cursor))
            .select(level_events::at)
            .get_result(connection)
            .optional()?
            .ok_or_else(|| ApiError::not_found("history entry"))?;
        query = query.filter(level_events::at.le(cursor_at)).filter(
            level_events::at
                .lt(cursor_at)
                .or(level_events::id.lt(cursor)),
        );
    }
    let mut events = query.load(connection)?;
    if events.is_empty() {
        let cartridge = cartridges::table.find((workspace_id, cartridge_id));
        if !diesel::select(diesel::dsl::exists(cartridge)).get_result::<bool>(connection)? {
            return Err(ApiError::not_found("cartridge"));
        }
    }
    let has_next_page =
        i32::try_from(events.len()).is_ok_and(|row_count| row_count > page_size.get());
    if has_next_page {
        events.pop();
    }
    let next_cursor = events
        .last()
        .filter(|_| has_next_page)
        .map(|event| event.id);
    Ok(LevelEventPage {
        events,
        next_cursor,
    })
}
