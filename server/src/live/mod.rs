//! Live updates: each WebSocket receives its workspace's revision whenever that changes.

mod hub;
mod poll;
mod socket;

pub use hub::RevisionHub;
pub use poll::poll_revisions;
pub use socket::open_socket;
