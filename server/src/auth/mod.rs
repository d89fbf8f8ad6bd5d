//! Sign-in with e-mailed codes, and sessions.

mod codes;
pub mod rate_limit;
pub mod routes;
pub mod session;
pub mod sign_in;
pub mod token;
