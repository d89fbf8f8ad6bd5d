use actix_web::{
    get,
    web::{Data, Json},
};
use diesel::r2d2::R2D2Connection;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{error::ApiResult, state::AppState};

#[derive(Serialize, ToSchema)]
pub struct Health {
    status: &'static str,
}

/// Answers 503 while the database is unreachable.
#[utoipa::path(security(()), responses((status = 200, body = Health)))]
#[get("/health")]
pub async fn check_health(state: Data<AppState>) -> ApiResult<Json<Health>> {
    state
        .database
        .run(|connection| Ok(connection.ping()?))
        .await?;
    Ok(Json(Health { status: "ok" }))
}
