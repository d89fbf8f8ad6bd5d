//! Printers and their cartridges, created in one transaction.

use actix_web::post;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{models::ImportedPrinter, queries::create_printers};
use crate::{
    cartridges::queries::create_cartridges,
    http::input::JsonBody,
    values::{BoundedList, Instant},
    write::{WriteResponse, WriteResult, Writer},
};

#[derive(Debug, Deserialize, ToSchema)]
pub struct PrinterImport {
    #[schema(value_type = Vec<ImportedPrinter>, max_items = 2000)]
    printers: BoundedList<ImportedPrinter>,
    updated_at: Instant,
}

/// Creates printers with their cartridges. An existing printer is unchanged, but gets its new cartridges.
#[utoipa::path(request_body = PrinterImport, responses((status = 200, body = WriteResult), (status = 403)))]
#[post("/printer-imports")]
pub async fn import_printers(writer: Writer, body: JsonBody<PrinterImport>) -> WriteResponse {
    let JsonBody(PrinterImport {
        printers,
        updated_at,
    }) = body;
    writer
        .commit(move |write, caller| {
            let created_at = write.clamp_timestamp(updated_at);
            create_printers(
                write,
                printers
                    .iter()
                    .map(|printer| printer.build_printer(printer.id, created_at)),
            )?;
            let cartridges = printers.iter().flat_map(|printer| {
                printer.cartridges.iter().map(|cartridge| {
                    cartridge.build_cartridge(cartridge.id, printer.id, created_at)
                })
            });
            create_cartridges(write, caller, cartridges.collect())
        })
        .await
}
