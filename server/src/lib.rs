//! The API server of Tonerly.

pub mod auth;
pub mod config;
pub mod db;
pub mod error;
pub mod health;
pub mod http;
pub mod mail;
pub mod members;
pub mod routes;
pub mod schema;
pub mod server;
pub mod state;
pub mod tombstones;
pub mod values;
pub mod workspace;
pub mod write;
