//! Extractors for request input. Invalid input is a 422 that names the field.

use std::{
    fmt::Display,
    future::{Ready, ready},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web};
use serde::{Deserialize, Deserializer, de::DeserializeOwned};
use serde_path_to_error::Segment;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    values::{Id, LIST_LIMIT_MESSAGE},
};

/// The future of an asynchronous extractor.
pub type ExtractorFuture<T> = std::pin::Pin<Box<dyn Future<Output = ApiResult<T>>>>;

/// An uncompressed JSON request body of at most `MAX_BYTE_COUNT` bytes, 8 MiB by default.
pub struct JsonBody<T, const MAX_BYTE_COUNT: usize = { 8 * 1024 * 1024 }>(pub T);

/// The body of a route that needs no session, where a large limit would let anyone fill memory.
pub type PublicJsonBody<T> = JsonBody<T, { 16 * 1024 }>;

impl<T: DeserializeOwned, const MAX_BYTE_COUNT: usize> FromRequest for JsonBody<T, MAX_BYTE_COUNT> {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let declared_length = request
            .headers()
            .get(header::CONTENT_LENGTH)
            .and_then(|value| value.to_str().ok()?.parse::<usize>().ok());
        let is_compressed = request
            .headers()
            .get(header::CONTENT_ENCODING)
            .is_some_and(|value| value != "identity");
        let payload = web::Payload::from_request(request, payload).into_inner();
        Box::pin(async move {
            if is_compressed {
                return Err(build_encoding_error(MAX_BYTE_COUNT));
            }
            if declared_length.is_some_and(|length| length > MAX_BYTE_COUNT) {
                return Err(build_size_error(MAX_BYTE_COUNT));
            }
            let bytes = payload
                .map_err(build_read_error)?
                .to_bytes_limited(MAX_BYTE_COUNT)
                .await
                .map_err(|_| build_size_error(MAX_BYTE_COUNT))?
                .map_err(build_read_error)?;
            parse_json(&bytes).map(Self)
        })
    }
}

fn format_size(byte_count: usize) -> String {
    match byte_count / 1024 {
        kibibytes @ ..1024 => format!("{kibibytes} KiB"),
        kibibytes => format!("{} MiB", kibibytes / 1024),
    }
}

fn build_encoding_error(max_byte_count: usize) -> ApiError {
    let limit = format_size(max_byte_count);
    ApiError::new(
        ErrorCode::UnsupportedMediaType,
        format!("The request must be uncompressed. The limit is {limit}."),
    )
}

fn build_size_error(max_byte_count: usize) -> ApiError {
    let limit = format_size(max_byte_count);
    ApiError::new(
        ErrorCode::PayloadTooLarge,
        format!("That's too much to send at once. The limit is {limit}."),
    )
}

/// An interrupted upload is a 503, because a client discards a mutation after a 4xx.
fn build_read_error(error: actix_web::Error) -> ApiError {
    ApiError::Unavailable(format!("reading the request body failed: {error}"))
}

fn parse_json<T: DeserializeOwned>(bytes: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(bytes);
    let value =
        serde_path_to_error::deserialize(&mut deserializer).map_err(build_validation_error)?;
    deserializer
        .end()
        .map_err(|_| ApiError::new(ErrorCode::ValidationFailed, "The request is not valid."))?;
    Ok(value)
}

/// The query string.
pub struct QueryParameters<T>(pub T);

impl<T: DeserializeOwned> FromRequest for QueryParameters<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let parameters =
            serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(parameters.map(Self).map_err(build_validation_error))
    }
}

/// The `{id}` segment of the path.
#[derive(Clone, Copy)]
pub struct PathId(pub Id);

impl FromRequest for PathId {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        ready(parse_id("id", request.match_info().query("id")).map(Self))
    }
}

pub fn parse_id(field: &str, text: &str) -> ApiResult<Id> {
    text.parse().map_err(|predicate| {
        ApiError::for_field(
            ErrorCode::ValidationFailed,
            field,
            format!("The {field} {predicate}."),
        )
    })
}

/// For a PATCH field, with `#[serde(default)]`: an omitted field is `None`, and `null` is
/// accepted only when `T` is itself an `Option`.
pub fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

fn build_validation_error<E: Display>(error: serde_path_to_error::Error<E>) -> ApiError {
    let cause = error.inner().to_string();
    let cause = cause.split(" at line ").next().unwrap_or_default();
    let mut segments: Vec<Segment> = error.path().iter().cloned().collect();
    segments.retain(|segment| !matches!(segment, Segment::Unknown));

    let predicate = if let Some(quoted_key) = cause.strip_prefix("missing field ") {
        segments.push(Segment::Map {
            key: quoted_key.trim_matches('`').to_owned(),
        });
        "is required"
    } else if cause.starts_with("must ") {
        cause
    } else {
        "is not valid"
    };

    let path: String = segments
        .iter()
        .map(|segment| match segment {
            Segment::Seq { .. } => segment.to_string(),
            _ => format!(".{segment}"),
        })
        .collect();
    let label = segments.iter().rev().find_map(|segment| match segment {
        Segment::Map { key } => Some(format_label(key)),
        _ => None,
    });
    let code = if cause == LIST_LIMIT_MESSAGE {
        ErrorCode::LimitExceeded
    } else {
        ErrorCode::ValidationFailed
    };
    let message = format!("The {} {predicate}.", label.as_deref().unwrap_or("request"));
    match path.trim_start_matches('.') {
        "" => ApiError::new(code, message),
        field => ApiError::for_field(code, field, message),
    }
}

/// Returns the user's word for the JSON key `key`.
fn format_label(key: &str) -> String {
    match key {
        "email" => "e-mail address".to_owned(),
        "ip_address" => "IP address".to_owned(),
        "snmp_community" => "SNMP community".to_owned(),
        "color" => "colour".to_owned(),
        "replaced_on" => "replacement date".to_owned(),
        "at" | "updated_at" => "time of the change".to_owned(),
        _ => key.trim_end_matches("_pct").replace('_', " "),
    }
}
