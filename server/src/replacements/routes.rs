use actix_web::{delete, patch, put};
use diesel::prelude::*;

use super::models::{Replacement, ReplacementInput, ReplacementPatch, ReplacementRow};
use crate::{
    auth::session::Caller,
    cartridges::{batch::CartridgeBatch, models::LevelSource},
    error::ApiResult,
    field_timestamps::{FieldTimestamps, apply_patch_fields},
    http::input::{JsonBody, PathId},
    level_events::{models::LevelEvent, queries::insert_level_events},
    records::{check_ids_are_deleted, retain_new_items},
    schema::{replacements, stock_movements},
    stock::routes::insert_stock_movements,
    tombstones::{RecordKind, insert_tombstones},
    values::{Id, Percent},
    write::{WorkspaceWrite, WriteResponse, WriteResult, Writer},
};

/// Logs a replacement. Its level event and its stock movement have its id. Changes nothing if the id exists.
#[utoipa::path(request_body = ReplacementInput, responses((status = 200, body = WriteResult), (status = 404)))]
#[put("/replacements/{id}")]
pub async fn create_replacement(
    writer: Writer,
    id: PathId,
    body: JsonBody<ReplacementInput>,
) -> WriteResponse {
    let (PathId(id), JsonBody(input)) = (id, body);
    writer
        .commit(move |write, caller| insert_replacement(write, caller, id, &input))
        .await
}

fn insert_replacement(
    write: &mut WorkspaceWrite,
    caller: &Caller,
    id: Id,
    input: &ReplacementInput,
) -> ApiResult<()> {
    let mut cartridges = CartridgeBatch::load(write, [input.cartridge_id])?;
    if retain_new_items(write, RecordKind::Replacement, [id], |id| *id)?.is_empty() {
        return Ok(());
    }
    let Some(cartridge) = cartridges.get_mut(input.cartridge_id) else {
        return Ok(insert_tombstones(write, RecordKind::Replacement, &[id])?);
    };
    let at = write.clamp_timestamp(input.updated_at);
    cartridge.apply_replacement(input.resets_level, at);

    let row = ReplacementRow {
        workspace_id: write.workspace.id,
        record: Replacement {
            id,
            cartridge_id: input.cartridge_id,
            part_number: cartridge.record.part_number.clone(),
            replaced_on: input.replaced_on,
            cost: input.cost,
            note: input.note.clone(),
            resets_level: input.resets_level,
            user_id: caller.user_id,
            created_at: at,
            updated_at: at,
        },
        field_timestamps: FieldTimestamps::new(at),
        revision: write.revision,
    };
    diesel::insert_into(replacements::table)
        .values(&row)
        .execute(write.connection)?;
    if input.resets_level {
        let event = LevelEvent {
            workspace_id: write.workspace.id,
            id,
            cartridge_id: input.cartridge_id,
            level_pct: Percent::FULL,
            source: LevelSource::Manual,
            user_id: caller.user_id,
            at,
        };
        insert_level_events(write, vec![event])?;
    }
    if let Some(stock_use) = &input.stock_use {
        insert_stock_movements(write, caller, &[stock_use.build_movement(id, at)])?;
    }
    cartridges.save(write)
}

/// Sets each given field, unless a later write set it.
#[utoipa::path(request_body = ReplacementPatch, responses((status = 200, body = WriteResult), (status = 404)))]
#[patch("/replacements/{id}")]
pub async fn update_replacement(
    writer: Writer,
    id: PathId,
    body: JsonBody<ReplacementPatch>,
) -> WriteResponse {
    let (PathId(id), JsonBody(patch)) = (id, body);
    writer
        .commit(move |write, _caller| {
            let target = replacements::table.find((write.workspace.id, id));
            let Some(mut row) = target
                .select(ReplacementRow::as_select())
                .get_result(write.connection)
                .optional()?
            else {
                return check_ids_are_deleted(write, RecordKind::Replacement, &[id]);
            };
            let at = write.clamp_timestamp(patch.updated_at);
            apply_patch_fields!(row, patch, at, [replaced_on, cost, note]);
            row.record.updated_at = row.field_timestamps.get_latest();
            row.revision = write.revision;
            diesel::update(target).set(&row).execute(write.connection)?;
            Ok(())
        })
        .await
}

/// Deletes a replacement and its stock movement. Its level event and the cartridge's level stay.
#[utoipa::path(responses((status = 200, body = WriteResult), (status = 404)))]
#[delete("/replacements/{id}")]
pub async fn delete_replacement(writer: Writer, id: PathId) -> WriteResponse {
    let PathId(id) = id;
    writer
        .commit(move |write, _caller| {
            let key = (write.workspace.id, id);
            if diesel::delete(replacements::table.find(key)).execute(write.connection)? == 0 {
                return check_ids_are_deleted(write, RecordKind::Replacement, &[id]);
            }
            if diesel::delete(stock_movements::table.find(key)).execute(write.connection)? > 0 {
                insert_tombstones(write, RecordKind::StockMovement, &[id])?;
            }
            Ok(insert_tombstones(write, RecordKind::Replacement, &[id])?)
        })
        .await
}
