use actix_web::{delete, patch, put};

use super::{
    batch::CartridgeBatch,
    inputs::{CartridgeInput, CartridgePatch},
    queries::{create_cartridges, delete_cartridges},
};
use crate::{
    http::input::{JsonBody, PathId},
    records::check_is_stored,
    tombstones::RecordKind,
    write::{WriteResponse, WriteResult, Writer},
};

/// Creates a cartridge and its first level event, which has the cartridge's id. Changes nothing if the id exists.
#[utoipa::path(request_body = CartridgeInput, responses((status = 200, body = WriteResult), (status = 404)))]
#[put("/cartridges/{id}")]
pub async fn create_cartridge(
    writer: Writer,
    id: PathId,
    body: JsonBody<CartridgeInput>,
) -> WriteResponse {
    let (PathId(id), JsonBody(input)) = (id, body);
    writer
        .commit(move |write, caller| {
            let cartridge = input.build_cartridge(
                id,
                input.printer_id,
                write.clamp_timestamp(input.updated_at),
            );
            create_cartridges(write, caller, vec![cartridge])
        })
        .await
}

/// Sets each given field, unless a later write set it.
#[utoipa::path(request_body = CartridgePatch, responses((status = 200, body = WriteResult), (status = 404)))]
#[patch("/cartridges/{id}")]
pub async fn update_cartridge(
    writer: Writer,
    id: PathId,
    body: JsonBody<CartridgePatch>,
) -> WriteResponse {
    let (PathId(id), JsonBody(patch)) = (id, body);
    writer
        .commit(move |write, caller| {
            let mut cartridges = CartridgeBatch::load(write, [id])?;
            if let Some(cartridge) = cartridges.get_mut(id) {
                cartridge.apply_patch(
                    &patch,
                    caller.user_id,
                    write.clamp_timestamp(patch.updated_at),
                );
            }
            cartridges.save(write)
        })
        .await
}

/// Deletes a cartridge with its level events and replacements. Stock movements stay.
#[utoipa::path(responses((status = 200, body = WriteResult), (status = 404)))]
#[delete("/cartridges/{id}")]
pub async fn delete_cartridge(writer: Writer, id: PathId) -> WriteResponse {
    let PathId(id) = id;
    writer
        .commit(move |write, _caller| {
            if check_is_stored(write, RecordKind::Cartridge, id)? {
                delete_cartridges(write, &[id])?;
            }
            Ok(())
        })
        .await
}
