//! Spare stock. The server only stores these records; the app normalizes part numbers and sums them.

use diesel::{prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    schema::{order_lines, part_minimums, stock_movements},
    values::{Id, Instant, OrderQuantity, PartNumber, StockChange, StockCount},
};

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum MovementReason {
    Received,
    Used,
    Adjusted,
}

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = stock_movements)]
pub struct StockMovement {
    pub id: Id,
    pub part_number: PartNumber,
    pub reason: MovementReason,
    /// The signed change of the number of spares.
    pub quantity: StockChange,
    /// A plain reference: the line may have been cancelled.
    #[schema(required)]
    pub order_line_id: Option<Id>,
    /// The number of units of that order line that this movement closes.
    pub closed_quantity: StockCount,
    pub user_id: Id,
    pub at: Instant,
}

fn get_default_closed_quantity() -> StockCount {
    StockCount::clamp_from(0)
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct StockMovementInput {
    pub id: Id,
    pub part_number: PartNumber,
    pub reason: MovementReason,
    pub quantity: StockChange,
    pub order_line_id: Option<Id>,
    /// 0 when omitted.
    #[serde(default = "get_default_closed_quantity")]
    pub closed_quantity: StockCount,
    pub at: Instant,
}

/// The effect of a replacement on the stock.
#[derive(Debug, Deserialize, ToSchema)]
pub struct StockUse {
    part_number: PartNumber,
    takes_spare: bool,
    /// The order line of which the replacement closes one unit.
    order_line_id: Option<Id>,
}

impl StockUse {
    pub fn build_movement(&self, replacement_id: Id, at: Instant) -> StockMovementInput {
        StockMovementInput {
            id: replacement_id,
            part_number: self.part_number.clone(),
            reason: MovementReason::Used,
            quantity: StockChange::clamp_from(-i32::from(self.takes_spare)),
            order_line_id: self.order_line_id,
            closed_quantity: StockCount::clamp_from(self.order_line_id.is_some().into()),
            at,
        }
    }
}

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = order_lines)]
pub struct OrderLine {
    pub id: Id,
    pub part_number: PartNumber,
    pub quantity: OrderQuantity,
    pub user_id: Id,
    pub at: Instant,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct OrderLineInput {
    pub id: Id,
    pub part_number: PartNumber,
    pub quantity: OrderQuantity,
    pub at: Instant,
}

#[derive(Debug, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = part_minimums)]
pub struct PartMinimum {
    pub id: Id,
    pub part_number: PartNumber,
    pub minimum: StockCount,
    pub updated_at: Instant,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct PartMinimumInput {
    pub part_number: PartNumber,
    pub minimum: StockCount,
    pub updated_at: Instant,
}
