use diesel::{prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::usage::UsageState;
use crate::{
    field_timestamps::FieldTimestamps,
    schema::cartridges,
    values::{CartridgeName, Id, Instant, MarkerIndex, Money, PartNumber, Percent},
};

#[derive(
    Debug,
    Clone,
    Copy,
    Default,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum LevelSource {
    #[default]
    Manual,
    Auto,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum SupplyType {
    Toner,
    Ink,
    Drum,
    Waste,
    Other,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "lowercase")]
#[diesel(sql_type = Text, rename_all = "lowercase")]
pub enum SupplyColor {
    Black,
    PhotoBlack,
    Cyan,
    Magenta,
    Yellow,
    #[serde(rename = "tri-color")]
    #[diesel(rename = "tri-color")]
    TriColor,
    LightCyan,
    LightMagenta,
    Gray,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = cartridges, treat_none_as_default_value = false)]
#[expect(
    clippy::struct_excessive_bools,
    reason = "the flags are independent columns"
)]
pub struct Cartridge {
    pub id: Id,
    pub printer_id: Id,
    pub name: CartridgeName,
    pub part_number: PartNumber,
    #[schema(required)]
    pub color: Option<SupplyColor>,
    #[schema(required)]
    pub supply_type: Option<SupplyType>,
    pub threshold_pct: Percent,
    #[schema(required)]
    pub unit_cost: Option<Money>,
    /// The position in the printer's reported list.
    #[schema(required)]
    pub marker_index: Option<MarkerIndex>,
    pub level_pct: Percent,
    pub level_source: LevelSource,
    pub level_updated_at: Instant,
    /// The printer's latest read had no level for this cartridge.
    pub level_unreported: bool,
    pub ordered: bool,
    #[schema(required)]
    pub ordered_at: Option<Instant>,
    /// A user id.
    #[schema(required)]
    pub ordered_by: Option<Id>,
    pub alerted: bool,
    /// Incremented each time `alerted` is set, so that a client detects each alert once.
    #[schema(minimum = 0)]
    pub alert_count: i32,
    pub replacement_suggested: bool,
    /// The estimated usage in percentage points a day; null while the history is too short.
    #[schema(required, exclusive_minimum = 0)]
    pub usage_pct_per_day: Option<f64>,
    pub created_at: Instant,
    pub updated_at: Instant,
}

/// A cartridge with the columns that stay on the server.
#[derive(Debug, Clone, PartialEq, Queryable, Selectable, Insertable)]
#[diesel(table_name = cartridges)]
pub struct CartridgeRow {
    pub workspace_id: Id,
    #[diesel(embed)]
    pub record: Cartridge,
    pub field_timestamps: FieldTimestamps,
    pub usage_state: UsageState,
    pub revision: i64,
}

impl CartridgeRow {
    pub fn new(workspace_id: Id, revision: i64, record: Cartridge) -> Self {
        Self {
            workspace_id,
            field_timestamps: FieldTimestamps::new(record.created_at),
            usage_state: UsageState::new(record.level_pct, record.level_updated_at),
            revision,
            record,
        }
    }
}
