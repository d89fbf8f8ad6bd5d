//! The API server of Tonerly.

pub mod auth;
pub mod cartridges;
pub mod config;
pub mod db;
pub mod error;
pub mod field_timestamps;
pub mod health;
pub mod http;
pub mod level_events;
pub mod mail;
pub mod members;
pub mod printers;
pub mod records;
pub mod replacements;
pub mod routes;
pub mod schema;
pub mod server;
pub mod state;
pub mod stock;
pub mod sync;
pub mod tombstones;
pub mod values;
pub mod workspace;
pub mod write;
