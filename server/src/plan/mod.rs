//! The Pro plan: store purchases and the operator's grants.

mod entitlements;
pub mod operator;
pub mod receipts;
pub mod routes;
