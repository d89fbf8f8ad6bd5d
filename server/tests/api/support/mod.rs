pub mod client;
pub mod database;
pub mod server;
pub mod smtp_sink;
