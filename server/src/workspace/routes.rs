use actix_web::{HttpResponse, patch, post, web::Data};
use diesel::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

use super::queries::delete_workspace_rows;
use crate::{
    account::delete_own_account,
    auth::session::Caller,
    error::ApiResult,
    http::input::JsonBody,
    schema::workspaces,
    state::AppState,
    values::Currency,
    write::{WriteResponse, WriteResult, Writer},
};

#[derive(Deserialize, ToSchema)]
pub struct WorkspacePatch {
    currency: Currency,
}

#[derive(Deserialize, ToSchema)]
enum DeleteConfirmation {
    #[serde(rename = "DELETE")]
    Delete,
}

#[derive(Deserialize, ToSchema)]
pub struct DeleteRequest {
    #[schema(inline)]
    #[expect(dead_code, reason = "deserialization checks the value")]
    confirmation: DeleteConfirmation,
}

/// Sets the currency in which amounts are shown; it converts none. Owner only.
#[utoipa::path(request_body = WorkspacePatch, responses((status = 200, body = WriteResult), (status = 403)))]
#[patch("/workspace")]
pub async fn patch_workspace(writer: Writer, body: JsonBody<WorkspacePatch>) -> WriteResponse {
    writer.caller.check_is_owner()?;
    let JsonBody(WorkspacePatch { currency }) = body;
    writer
        .commit(move |write, _| {
            diesel::update(workspaces::table.find(write.workspace.id))
                .set(workspaces::currency.eq(&currency))
                .execute(write.connection)?;
            Ok(())
        })
        .await
}

/// Deletes the workspace with all its records, and every member's account and sessions. Owner only.
#[utoipa::path(request_body = DeleteRequest, responses((status = 204), (status = 403)))]
#[post("/workspace/delete")]
pub async fn delete_workspace(
    caller: Caller,
    state: Data<AppState>,
    _body: JsonBody<DeleteRequest>,
) -> ApiResult<HttpResponse> {
    caller.check_is_owner()?;
    delete_own_account(&state, caller, |connection, membership| {
        delete_workspace_rows(connection, &membership.workspace)
    })
    .await
}
