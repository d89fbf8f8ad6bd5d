pub mod batch;
pub mod inputs;
pub mod models;
pub mod queries;
pub mod routes;
pub mod rules;
pub mod usage;
