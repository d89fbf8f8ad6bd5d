//! HTTP infrastructure that every route shares.

pub mod client_address;
pub mod compression;
pub mod fallback;
pub mod input;
pub mod openapi;
pub mod request_log;
