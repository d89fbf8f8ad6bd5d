use actix_web::{
    delete, get, patch, put,
    web::{Data, Json},
};
use diesel::prelude::*;

use super::{
    models::{Printer, PrinterInput, PrinterPatch},
    queries::{create_printers, load_printers, save_printers},
};
use crate::{
    auth::session::Caller,
    cartridges::queries::delete_cartridges,
    error::ApiResult,
    http::input::{JsonBody, PathId},
    records::check_is_stored,
    schema::{cartridges, printers},
    state::AppState,
    tombstones::{RecordKind, insert_tombstones},
    write::{WriteResponse, WriteResult, Writer},
};

/// Lists the workspace's printers, oldest first.
#[utoipa::path(responses((status = 200, body = Vec<Printer>)))]
#[get("/printers")]
pub async fn list_printers(state: Data<AppState>, caller: Caller) -> ApiResult<Json<Vec<Printer>>> {
    let query = printers::table
        .filter(printers::workspace_id.eq(caller.workspace.id))
        .order((printers::created_at, printers::id));
    state
        .database
        .run(move |connection| Ok(Json(query.select(Printer::as_select()).load(connection)?)))
        .await
}

/// Creates a printer. Changes nothing if the id exists.
#[utoipa::path(request_body = PrinterInput, responses((status = 200, body = WriteResult), (status = 403)))]
#[put("/printers/{id}")]
pub async fn create_printer(
    writer: Writer,
    id: PathId,
    body: JsonBody<PrinterInput>,
) -> WriteResponse {
    let (PathId(id), JsonBody(input)) = (id, body);
    writer
        .commit(move |write, _caller| {
            let printer = input.build_printer(id, write.clamp_timestamp(input.updated_at));
            create_printers(write, [printer])
        })
        .await
}

/// Sets each given field, unless a later write set it.
#[utoipa::path(request_body = PrinterPatch, responses((status = 200, body = WriteResult), (status = 404)))]
#[patch("/printers/{id}")]
pub async fn update_printer(
    writer: Writer,
    id: PathId,
    body: JsonBody<PrinterPatch>,
) -> WriteResponse {
    let (PathId(id), JsonBody(patch)) = (id, body);
    writer
        .commit(move |write, _caller| {
            if let Some(mut row) = load_printers(write, [id])?.remove(&id) {
                row.apply_patch(&patch, write.clamp_timestamp(patch.updated_at));
                save_printers(write, vec![row])?;
            }
            Ok(())
        })
        .await
}

/// Deletes a printer with its cartridges, their level events and their replacements.
#[utoipa::path(responses((status = 200, body = WriteResult), (status = 404)))]
#[delete("/printers/{id}")]
pub async fn delete_printer(writer: Writer, id: PathId) -> WriteResponse {
    let PathId(id) = id;
    writer
        .commit(move |write, _caller| {
            if !check_is_stored(write, RecordKind::Printer, id)? {
                return Ok(());
            }
            let cartridge_ids = cartridges::table
                .filter(cartridges::workspace_id.eq(write.workspace.id))
                .filter(cartridges::printer_id.eq(id))
                .select(cartridges::id)
                .load(write.connection)?;
            delete_cartridges(write, &cartridge_ids)?;
            diesel::delete(printers::table.find((write.workspace.id, id)))
                .execute(write.connection)?;
            Ok(insert_tombstones(write, RecordKind::Printer, &[id])?)
        })
        .await
}
