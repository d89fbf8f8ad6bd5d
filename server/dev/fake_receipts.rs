//! The server's side of the app's fake store.

use tonerly_server::plan::receipts::{
    Purchase, PurchaseFuture, ReceiptVerifier, build_receipt_error,
};

/// Accepts `dev:<transaction id>:<expiry as RFC 3339>`.
pub struct FakeReceiptVerifier;

fn parse_receipt(receipt: &str) -> Option<Purchase> {
    let (transaction_id, expiry) = receipt.strip_prefix("dev:")?.split_once(':')?;
    Some(Purchase {
        transaction_id: transaction_id.to_owned(),
        expires_at: expiry.parse().ok()?,
    })
}

impl ReceiptVerifier for FakeReceiptVerifier {
    fn verify_receipt<'a>(&'a self, receipt: &'a str) -> PurchaseFuture<'a> {
        Box::pin(async {
            parse_receipt(receipt)
                .ok_or_else(|| build_receipt_error("The store didn't confirm this purchase."))
        })
    }
}
