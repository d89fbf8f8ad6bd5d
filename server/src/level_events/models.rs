use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    cartridges::models::LevelSource,
    schema::level_events,
    values::{Id, Instant, Percent},
};

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = level_events)]
pub struct LevelEvent {
    #[serde(skip)]
    pub workspace_id: Id,
    pub id: Id,
    pub cartridge_id: Id,
    pub level_pct: Percent,
    pub source: LevelSource,
    pub user_id: Id,
    pub at: Instant,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct LevelEventInput {
    pub id: Id,
    pub cartridge_id: Id,
    pub level_pct: Percent,
    pub source: LevelSource,
    pub at: Instant,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct LevelEventPage {
    /// Newest first.
    pub events: Vec<LevelEvent>,
    /// The `cursor` of the next page; null on the last page.
    #[schema(required)]
    pub next_cursor: Option<Id>,
}
