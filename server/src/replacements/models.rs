use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    field_timestamps::FieldTimestamps,
    http::input::deserialize_present,
    schema::replacements,
    stock::models::StockUse,
    values::{Date, Id, Instant, Money, Note, PartNumber},
};

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = replacements, treat_none_as_null = true)]
pub struct Replacement {
    pub id: Id,
    pub cartridge_id: Id,
    /// The cartridge's part number when the replacement was logged.
    pub part_number: PartNumber,
    pub replaced_on: Date,
    #[schema(required)]
    pub cost: Option<Money>,
    #[schema(required)]
    pub note: Option<Note>,
    pub resets_level: bool,
    pub user_id: Id,
    pub created_at: Instant,
    pub updated_at: Instant,
}

/// A replacement with the columns that stay on the server.
#[derive(Debug, Queryable, Selectable, Insertable, AsChangeset)]
#[diesel(table_name = replacements, primary_key(workspace_id))]
pub struct ReplacementRow {
    pub workspace_id: Id,
    #[diesel(embed)]
    pub record: Replacement,
    pub field_timestamps: FieldTimestamps,
    pub revision: i64,
}

fn get_default_resets_level() -> bool {
    true
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct ReplacementInput {
    pub cartridge_id: Id,
    pub replaced_on: Date,
    pub cost: Option<Money>,
    pub note: Option<Note>,
    /// Whether the level becomes 100 and the ordered mark clears; true when omitted.
    #[serde(default = "get_default_resets_level")]
    pub resets_level: bool,
    pub stock_use: Option<StockUse>,
    pub updated_at: Instant,
}

/// An omitted field is unchanged.
#[derive(Debug, Deserialize, ToSchema)]
pub struct ReplacementPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub replaced_on: Option<Date>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub cost: Option<Option<Money>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub note: Option<Option<Note>>,
    pub updated_at: Instant,
}
