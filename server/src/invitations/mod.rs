//! An invitation is a member row with the status `invited`, and has that row's id.

pub mod joining;
pub mod queries;
pub mod routes;
pub mod sending;
