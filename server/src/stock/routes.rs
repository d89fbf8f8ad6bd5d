use actix_web::{delete, post, put};
use diesel::prelude::*;

use super::models::{
    OrderLine, OrderLineInput, PartMinimum, PartMinimumInput, StockMovement, StockMovementInput,
};
use crate::{
    auth::session::Caller,
    db::insert_rows,
    http::input::{JsonBody, PathId},
    records::{check_ids_are_deleted, retain_new_items},
    schema::{order_lines, part_minimums, stock_movements},
    tombstones::{RecordKind, insert_tombstones},
    values::{BoundedList, Instant},
    write::{WorkspaceWrite, WriteResponse, WriteResult, Writer},
};

/// Appends stock movements. A movement whose id is stored or deleted is skipped.
#[utoipa::path(request_body = Vec<StockMovementInput>, responses((status = 200, body = WriteResult)))]
#[post("/stock-movements")]
pub async fn append_stock_movements(
    writer: Writer,
    body: JsonBody<BoundedList<StockMovementInput>>,
) -> WriteResponse {
    let JsonBody(inputs) = body;
    writer
        .commit(move |write, caller| Ok(insert_stock_movements(write, caller, &inputs)?))
        .await
}

pub fn insert_stock_movements(
    write: &mut WorkspaceWrite,
    caller: &Caller,
    inputs: &[StockMovementInput],
) -> QueryResult<()> {
    let rows: Vec<_> =
        retain_new_items(write, RecordKind::StockMovement, inputs, |input| input.id)?
            .into_iter()
            .map(|input| {
                let movement = StockMovement {
                    id: input.id,
                    part_number: input.part_number.clone(),
                    reason: input.reason,
                    quantity: input.quantity,
                    order_line_id: input.order_line_id,
                    closed_quantity: input.closed_quantity,
                    user_id: caller.user_id,
                    at: write.clamp_timestamp(input.at),
                };
                (
                    stock_movements::workspace_id.eq(write.workspace.id),
                    movement,
                    stock_movements::revision.eq(write.revision),
                )
            })
            .collect();
    insert_rows!(write.connection, stock_movements, rows)
}

/// Creates order lines. A line whose id is stored or cancelled is skipped.
#[utoipa::path(request_body = Vec<OrderLineInput>, responses((status = 200, body = WriteResult)))]
#[post("/order-lines")]
pub async fn create_order_lines(
    writer: Writer,
    body: JsonBody<BoundedList<OrderLineInput>>,
) -> WriteResponse {
    let JsonBody(inputs) = body;
    writer
        .commit(move |write, caller| {
            let rows: Vec<_> =
                retain_new_items(write, RecordKind::OrderLine, inputs.iter(), |input| {
                    input.id
                })?
                .into_iter()
                .map(|input| {
                    let line = OrderLine {
                        id: input.id,
                        part_number: input.part_number.clone(),
                        quantity: input.quantity,
                        user_id: caller.user_id,
                        at: write.clamp_timestamp(input.at),
                    };
                    (
                        order_lines::workspace_id.eq(write.workspace.id),
                        line,
                        order_lines::revision.eq(write.revision),
                    )
                })
                .collect();
            Ok(insert_rows!(write.connection, order_lines, rows)?)
        })
        .await
}

/// Cancels an order line. Movements that refer to it stay.
#[utoipa::path(responses((status = 200, body = WriteResult), (status = 404)))]
#[delete("/order-lines/{id}")]
pub async fn cancel_order_line(writer: Writer, id: PathId) -> WriteResponse {
    let PathId(id) = id;
    writer
        .commit(move |write, _caller| {
            if diesel::delete(order_lines::table.find((write.workspace.id, id)))
                .execute(write.connection)?
                == 0
            {
                return check_ids_are_deleted(write, RecordKind::OrderLine, &[id]);
            }
            Ok(insert_tombstones(write, RecordKind::OrderLine, &[id])?)
        })
        .await
}

/// Sets the number of spares to keep of a part, unless a later write set it.
#[utoipa::path(request_body = PartMinimumInput, responses((status = 200, body = WriteResult)))]
#[put("/part-minimums/{id}")]
pub async fn set_part_minimum(
    writer: Writer,
    id: PathId,
    body: JsonBody<PartMinimumInput>,
) -> WriteResponse {
    let (PathId(id), JsonBody(input)) = (id, body);
    writer
        .commit(move |write, _caller| {
            let updated_at = write.clamp_timestamp(input.updated_at);
            let stored_updated_at: Option<Instant> = part_minimums::table
                .find((write.workspace.id, id))
                .select(part_minimums::updated_at)
                .get_result(write.connection)
                .optional()?;
            if stored_updated_at.is_some_and(|stored| stored > updated_at) {
                return Ok(());
            }
            let minimum = PartMinimum {
                id,
                part_number: input.part_number.clone(),
                minimum: input.minimum,
                updated_at,
            };
            diesel::replace_into(part_minimums::table)
                .values((
                    part_minimums::workspace_id.eq(write.workspace.id),
                    minimum,
                    part_minimums::revision.eq(write.revision),
                ))
                .execute(write.connection)?;
            Ok(())
        })
        .await
}
