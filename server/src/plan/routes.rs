use actix_web::{put, web::Data};
use serde::Deserialize;
use utoipa::ToSchema;

use super::entitlements::apply_purchase;
use crate::{
    http::input::JsonBody,
    state::AppState,
    write::{WriteResponse, WriteResult, Writer},
};

#[derive(Deserialize, ToSchema)]
pub struct EntitlementRequest {
    /// The store's proof of purchase.
    receipt: String,
}

/// Applies a purchase, its renewal or its lapse. One purchase belongs to one workspace. Owner only.
#[utoipa::path(request_body = EntitlementRequest, responses((status = 200, body = WriteResult), (status = 403), (status = 409)))]
#[put("/workspace/entitlement")]
pub async fn put_entitlement(
    writer: Writer,
    state: Data<AppState>,
    body: JsonBody<EntitlementRequest>,
) -> WriteResponse {
    writer.caller.check_is_owner()?;
    let JsonBody(EntitlementRequest { receipt }) = body;
    let purchase = state.receipt_verifier.verify_receipt(&receipt).await?;
    writer
        .commit(move |write, _| apply_purchase(write, &purchase))
        .await
}
