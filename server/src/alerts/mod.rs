//! Low-stock e-mails of Pro workspaces.

pub mod digest;
mod digest_text;
pub mod unsubscribe;
