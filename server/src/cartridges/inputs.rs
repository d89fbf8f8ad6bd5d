use serde::Deserialize;
use utoipa::ToSchema;

use super::models::{Cartridge, LevelSource, SupplyColor, SupplyType};
use crate::{
    http::input::deserialize_present,
    values::{CartridgeName, Id, Instant, MarkerIndex, Money, PartNumber, Percent},
};

fn get_default_threshold() -> Percent {
    Percent::clamp_from(20)
}

fn get_default_level() -> Percent {
    Percent::FULL
}

/// Defines an input with a new cartridge's fields and the given ones. `#[serde(flatten)]` would
/// lose the path of an invalid field.
macro_rules! define_cartridge_input {
    ($name:ident { $($extra_fields:tt)* }) => {
        #[derive(Debug, Deserialize, ToSchema)]
        pub struct $name {
            name: CartridgeName,
            part_number: PartNumber,
            color: Option<SupplyColor>,
            supply_type: Option<SupplyType>,
            /// 20 when omitted.
            #[serde(default = "get_default_threshold")]
            threshold_pct: Percent,
            unit_cost: Option<Money>,
            marker_index: Option<MarkerIndex>,
            /// 100 when omitted.
            #[serde(default = "get_default_level")]
            level_pct: Percent,
            /// `manual` when omitted.
            #[serde(default)]
            level_source: LevelSource,
            $($extra_fields)*
        }

        impl $name {
            pub fn build_cartridge(&self, id: Id, printer_id: Id, created_at: Instant) -> Cartridge {
                Cartridge {
                    id,
                    printer_id,
                    name: self.name.clone(),
                    part_number: self.part_number.clone(),
                    color: self.color,
                    supply_type: self.supply_type,
                    threshold_pct: self.threshold_pct,
                    unit_cost: self.unit_cost,
                    marker_index: self.marker_index,
                    level_pct: self.level_pct,
                    level_source: self.level_source,
                    level_updated_at: created_at,
                    level_unreported: false,
                    ordered: false,
                    ordered_at: None,
                    ordered_by: None,
                    alerted: false,
                    alert_count: 0,
                    replacement_suggested: false,
                    usage_pct_per_day: None,
                    created_at,
                    updated_at: created_at,
                }
            }
        }
    };
}

define_cartridge_input!(CartridgeInput { pub printer_id: Id, pub updated_at: Instant });
define_cartridge_input!(ImportedCartridge { pub id: Id });

/// An omitted field is unchanged. A level is set by a level event.
#[derive(Debug, Deserialize, ToSchema)]
pub struct CartridgePatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub name: Option<CartridgeName>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub part_number: Option<PartNumber>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub color: Option<Option<SupplyColor>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub supply_type: Option<Option<SupplyType>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub threshold_pct: Option<Percent>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub unit_cost: Option<Option<Money>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    pub marker_index: Option<Option<MarkerIndex>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub ordered: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub replacement_suggested: Option<bool>,
    pub updated_at: Instant,
}
