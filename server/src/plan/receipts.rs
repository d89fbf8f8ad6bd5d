//! The interface to a store's receipt verification.

use std::pin::Pin;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    values::Instant,
};

/// A subscription, as its store reports it now.
#[derive(Debug, Clone)]
pub struct Purchase {
    /// Constant across renewals, and unique across stores.
    pub transaction_id: String,
    /// In the past for a subscription that has lapsed or was refunded.
    pub expires_at: Instant,
}

pub type PurchaseFuture<'a> = Pin<Box<dyn Future<Output = ApiResult<Purchase>> + Send + 'a>>;

pub trait ReceiptVerifier: Send + Sync {
    /// Fails with `build_receipt_error` when the store does not confirm `receipt`, and with
    /// `ApiError::Unavailable` when the store is unreachable, so that the app retries.
    fn verify_receipt<'a>(&'a self, receipt: &'a str) -> PurchaseFuture<'a>;
}

pub fn build_receipt_error(message: &str) -> ApiError {
    ApiError::for_field(ErrorCode::ReceiptInvalid, "receipt", message)
}

/// The verifier of a server that is bound to no store: it refuses every receipt.
pub struct UnboundReceiptVerifier;

impl ReceiptVerifier for UnboundReceiptVerifier {
    fn verify_receipt<'a>(&'a self, _receipt: &'a str) -> PurchaseFuture<'a> {
        Box::pin(async { Err(build_receipt_error("Purchases aren't available yet.")) })
    }
}
