use actix_web::{
    HttpResponse,
    http::header::{ContentEncoding, ContentType},
};
use serde::Serialize;

use crate::error::{ApiError, ApiResult};

/// Compressing a smaller body costs both sides more time than its transfer saves.
const MIN_COMPRESSED_BYTE_COUNT: usize = 4096;

/// A JSON body for a route that is wrapped in `Compress`. It can be built on a blocking thread.
pub struct CompressibleJson(Vec<u8>);

impl CompressibleJson {
    pub fn serialize(value: &impl Serialize) -> ApiResult<Self> {
        serde_json::to_vec(value)
            .map(Self)
            .map_err(|error| ApiError::Internal(format!("serializing a response failed: {error}")))
    }

    pub fn into_response(self) -> HttpResponse {
        let mut response = HttpResponse::Ok();
        if self.0.len() < MIN_COMPRESSED_BYTE_COUNT {
            // `Compress` skips a response that states its encoding.
            response.insert_header(ContentEncoding::Identity);
        }
        response.content_type(ContentType::json()).body(self.0)
    }
}
