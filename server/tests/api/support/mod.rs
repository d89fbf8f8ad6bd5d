pub mod client;
pub mod database;
pub mod inventory;
pub mod server;
pub mod smtp_sink;
pub mod tcp_proxy;
