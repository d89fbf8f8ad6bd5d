//! JSON bodies for the failures that Actix would answer with plain text.

use std::sync::LazyLock;

use actix_web::{
    HttpRequest, HttpResponse, ResponseError,
    dev::ServiceResponse,
    http::{StatusCode, header},
    middleware::ErrorHandlerResponse,
};
use serde_json::Value;

use super::openapi::build_document;
use crate::error::{ApiError, ErrorCode};

static DOCUMENT: LazyLock<Value> = LazyLock::new(build_document);

/// Answers 405 with `Allow` when the path has a route with another method, else 404.
pub async fn reject_unmatched_request(request: HttpRequest) -> HttpResponse {
    let pattern = request.resource_map().match_pattern(request.path());
    let operations = pattern.and_then(|pattern| DOCUMENT.get("paths")?.get(pattern)?.as_object());
    let Some(operations) = operations else {
        return build_error(StatusCode::NOT_FOUND).error_response();
    };
    let methods: Vec<String> = operations
        .keys()
        .map(|method| method.to_uppercase())
        .collect();
    HttpResponse::MethodNotAllowed()
        .insert_header((header::ALLOW, methods.join(", ")))
        .json(build_error(StatusCode::METHOD_NOT_ALLOWED).to_body())
}

/// Replaces the body of an error response that is neither JSON nor a page, and keeps its status.
pub fn convert_to_json<B>(
    response: ServiceResponse<B>,
) -> actix_web::Result<ErrorHandlerResponse<B>> {
    let content_type = response.headers().get(header::CONTENT_TYPE);
    if content_type
        .is_some_and(|value| value == "application/json" || value == "text/html; charset=utf-8")
    {
        return Ok(ErrorHandlerResponse::Response(
            response.map_into_left_body(),
        ));
    }
    let replacement =
        HttpResponse::build(response.status()).json(build_error(response.status()).to_body());
    Ok(ErrorHandlerResponse::Response(
        response.into_response(replacement).map_into_right_body(),
    ))
}

fn build_error(status: StatusCode) -> ApiError {
    match status {
        StatusCode::NOT_FOUND => ApiError::not_found("page"),
        StatusCode::METHOD_NOT_ALLOWED => {
            ApiError::new(ErrorCode::MethodNotAllowed, "This action isn't supported.")
        }
        _ if status.is_client_error() => {
            ApiError::new(ErrorCode::BadRequest, "The request is not valid.")
        }
        _ => ApiError::Internal(format!("Actix responded with status {status}")),
    }
}
