//! The outcomes of automatic reads, which the app performs on the printer's network.

use actix_web::post;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    models::{PrinterRow, ReadErrorCode, ReadProtocol},
    queries::{load_printers, save_printers},
};
use crate::{
    auth::session::Caller,
    cartridges::{batch::CartridgeBatch, models::LevelSource},
    error::{ApiError, ApiResult},
    field_timestamps::apply_patch_fields,
    http::input::JsonBody,
    level_events::{
        models::LevelEvent,
        queries::{find_stored_event_ids, insert_level_events},
    },
    values::{BoundedList, Id, Instant, Percent, ShortText},
    write::{WorkspaceWrite, WriteResponse, WriteResult, Writer},
};

#[derive(Debug, Deserialize, ToSchema)]
pub struct ReadLevel {
    /// The id of the level event.
    id: Id,
    cartridge_id: Id,
    /// Null when the printer reports no level for the cartridge.
    #[serde(deserialize_with = "Option::deserialize")]
    #[schema(required)]
    level_pct: Option<Percent>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct PrinterReadInput {
    printer_id: Id,
    at: Instant,
    /// When set, the other results of the read are ignored.
    error: Option<ReadErrorCode>,
    read_protocol: Option<ReadProtocol>,
    device_id: Option<ShortText>,
    #[schema(value_type = Vec<ReadLevel>, max_items = 2000)]
    levels: BoundedList<ReadLevel>,
}

/// The editable printer fields that a successful read sets.
#[expect(
    clippy::option_option,
    reason = "the shape of a patch, whose null a read never sets"
)]
struct ReadPatch {
    read_protocol: Option<Option<ReadProtocol>>,
    device_id: Option<Option<ShortText>>,
}

/// Stores the outcome and the levels of each read.
#[utoipa::path(request_body = Vec<PrinterReadInput>, responses((status = 200, body = WriteResult), (status = 404)))]
#[post("/printer-reads")]
pub async fn record_printer_reads(
    writer: Writer,
    body: JsonBody<BoundedList<PrinterReadInput>>,
) -> WriteResponse {
    let JsonBody(reads) = body;
    writer
        .commit(move |write, caller| {
            let mut printers = load_printers(write, reads.iter().map(|read| read.printer_id))?;
            let mut successful_reads = Vec::new();
            for read in reads.iter() {
                if let Some(printer) = printers.get_mut(&read.printer_id) {
                    apply_outcome(printer, read, write.clamp_timestamp(read.at));
                    successful_reads.extend(read.error.is_none().then_some(read));
                }
            }
            save_printers(write, printers.into_values().collect())?;
            record_levels(write, caller, &successful_reads)
        })
        .await
}

fn apply_outcome(printer: &mut PrinterRow, read: &PrinterReadInput, at: Instant) {
    if !printer.field_timestamps.record_write("last_read_error", at) {
        return;
    }
    printer.record.last_read_error = read.error;
    if read.error.is_none() {
        printer.record.last_read_at = Some(at);
        let patch = ReadPatch {
            read_protocol: read.read_protocol.map(Some),
            device_id: read.device_id.clone().map(Some),
        };
        apply_patch_fields!(printer, patch, at, [read_protocol, device_id]);
    }
}

fn record_levels(
    write: &mut WorkspaceWrite,
    caller: &Caller,
    reads: &[&PrinterReadInput],
) -> ApiResult<()> {
    let levels = reads
        .iter()
        .flat_map(|read| read.levels.iter().map(move |level| (read, level)));
    let mut cartridges =
        CartridgeBatch::load(write, levels.clone().map(|(_, level)| level.cartridge_id))?;
    let mut used_event_ids =
        find_stored_event_ids(write, levels.clone().map(|(_, level)| level.id))?;
    let mut events = Vec::new();
    for (read, level) in levels {
        let Some(cartridge) = cartridges.get_mut(level.cartridge_id) else {
            continue;
        };
        if cartridge.record.printer_id != read.printer_id {
            return Err(ApiError::not_found("cartridge"));
        }
        if !used_event_ids.insert(level.id) {
            continue;
        }
        let at = write.clamp_timestamp(read.at);
        cartridge.apply_level_unreported(level.level_pct.is_none(), at);
        let Some(level_pct) = level.level_pct else {
            continue;
        };
        if level_pct != cartridge.record.level_pct {
            events.push(LevelEvent {
                workspace_id: write.workspace.id,
                id: level.id,
                cartridge_id: level.cartridge_id,
                level_pct,
                source: LevelSource::Auto,
                user_id: caller.user_id,
                at,
            });
        }
        cartridge.apply_level(level_pct, LevelSource::Auto, at);
    }
    insert_level_events(write, events)?;
    cartridges.save(write)
}
