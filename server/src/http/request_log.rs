//! Structured logs. They hold the route pattern, never a token, a code or an address.

use std::time::Instant;

use actix_web::{
    body::MessageBody,
    dev::{ServiceRequest, ServiceResponse},
    http::header::{HeaderName, HeaderValue},
    middleware::Next,
};
use tracing::Instrument;
use tracing_subscriber::EnvFilter;

use crate::values::Id;

/// Writes one JSON object per line to standard output. `RUST_LOG` overrides `default_filter`.
pub fn init_logging(default_filter: &str) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| default_filter.into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
}

/// Logs each request's outcome under a random id, which the response carries in `X-Request-Id`.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let request_id = Id::generate().to_string();
    // The span has the error level so that errors keep their request id under any filter.
    let span = tracing::error_span!("request", request_id, method = %request.method());
    let started_at = Instant::now();
    let mut response = next.call(request).instrument(span.clone()).await?;

    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_secs_f64() * 1000.0;
    let error = response.response().error().map(tracing::field::display);
    if response.status().is_server_error() {
        tracing::error!(parent: &span, route, status, duration_ms, error, "request failed");
    } else {
        tracing::info!(parent: &span, route, status, duration_ms, error, "request completed");
    }
    response.headers_mut().insert(
        HeaderName::from_static("x-request-id"),
        HeaderValue::from_str(&request_id)?,
    );
    Ok(response)
}
