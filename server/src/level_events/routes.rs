use actix_web::{
    get, post,
    web::{Data, Json},
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    models::{LevelEvent, LevelEventInput, LevelEventPage},
    queries::{find_stored_event_ids, insert_level_events, load_event_page},
};
use crate::{
    auth::session::Caller,
    cartridges::batch::CartridgeBatch,
    error::ApiResult,
    http::input::{JsonBody, QueryParameters},
    state::AppState,
    values::{BoundedList, Id, PageSize},
    write::{WriteResponse, WriteResult, Writer},
};

const DEFAULT_PAGE_SIZE: i32 = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HistoryParameters {
    cartridge_id: Id,
    /// The `next_cursor` of the previous page.
    #[param(nullable = false)]
    cursor: Option<Id>,
    /// 50 when omitted.
    #[param(inline, nullable = false)]
    limit: Option<PageSize>,
}

/// Appends level events in array order. An event whose id is stored is skipped; one that is older
/// than its cartridge's level only joins the history.
#[utoipa::path(request_body = Vec<LevelEventInput>, responses((status = 200, body = WriteResult), (status = 404)))]
#[post("/level-events")]
pub async fn append_level_events(
    writer: Writer,
    body: JsonBody<BoundedList<LevelEventInput>>,
) -> WriteResponse {
    let JsonBody(inputs) = body;
    writer
        .commit(move |write, caller| {
            let mut cartridges =
                CartridgeBatch::load(write, inputs.iter().map(|input| input.cartridge_id))?;
            let mut used_ids = find_stored_event_ids(write, inputs.iter().map(|input| input.id))?;
            let mut events = Vec::new();
            for &LevelEventInput {
                id,
                cartridge_id,
                level_pct,
                source,
                at,
            } in inputs.iter()
            {
                if let Some(cartridge) = cartridges.get_mut(cartridge_id)
                    && used_ids.insert(id)
                {
                    let at = write.clamp_timestamp(at);
                    cartridge.apply_level(level_pct, source, at);
                    let (workspace_id, user_id) = (write.workspace.id, caller.user_id);
                    events.push(LevelEvent {
                        workspace_id,
                        id,
                        cartridge_id,
                        level_pct,
                        source,
                        user_id,
                        at,
                    });
                }
            }
            insert_level_events(write, events)?;
            cartridges.save(write)
        })
        .await
}

/// Returns one page of a cartridge's level history.
#[utoipa::path(params(HistoryParameters), responses((status = 200, body = LevelEventPage), (status = 404)))]
#[get("/level-events")]
pub async fn list_level_events(
    state: Data<AppState>,
    caller: Caller,
    parameters: QueryParameters<HistoryParameters>,
) -> ApiResult<Json<LevelEventPage>> {
    let QueryParameters(HistoryParameters {
        cartridge_id,
        cursor,
        limit,
    }) = parameters;
    let page_size = limit.unwrap_or(PageSize::clamp_from(DEFAULT_PAGE_SIZE));
    let page = state.database.run(move |connection| {
        load_event_page(
            connection,
            caller.workspace.id,
            cartridge_id,
            cursor,
            page_size,
        )
    });
    page.await.map(Json)
}
