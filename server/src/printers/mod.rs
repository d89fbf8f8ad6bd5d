pub mod imports;
pub mod models;
mod queries;
pub mod reads;
pub mod routes;
