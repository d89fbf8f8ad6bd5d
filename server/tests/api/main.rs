//! HTTP tests against the real server, a real database and a loopback SMTP sink.
//!
//! `TEST_DATABASE_URL` selects the database server; each test creates and drops its own schema.

#![allow(
    clippy::expect_used,
    clippy::indexing_slicing,
    clippy::panic,
    clippy::unwrap_used
)]

mod support;

mod cartridge_rules;
mod cartridges;
mod cleanup;
mod contract;
mod database;
mod deletion;
mod digests;
mod invitations;
mod isolation;
mod level_events;
mod limits;
mod live_updates;
mod members;
mod outbox;
mod pages;
mod plans;
mod printer_reads;
mod printers;
mod replacements;
mod route_guards;
mod sign_in;
mod stock;
mod sync;
mod validation;
