pub mod client;
pub mod database;
#[path = "../../../dev/fake_receipts.rs"]
mod fake_receipts;
pub mod inventory;
pub mod populated_workspace;
pub mod release_binary;
pub mod route_cases;
pub mod server;
pub mod smtp_sink;
pub mod socket;
pub mod tcp_proxy;
pub mod team;
pub mod waiting;
