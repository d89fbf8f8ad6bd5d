use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard, PoisonError},
};

use tokio::sync::{Notify, watch};

use crate::values::Id;

/// The primary key of a session.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, diesel::Queryable)]
pub struct SessionKey {
    pub workspace_id: Id,
    pub session_id: Id,
}

/// Revision channels by workspace id, then by session id.
type Channels = HashMap<Id, HashMap<Id, watch::Sender<i64>>>;

/// The sessions that have a WebSocket on this instance. A session's channel closes when the session ends.
#[derive(Default)]
pub struct RevisionHub {
    channels: Mutex<Channels>,
    poll_request: Notify,
}

impl RevisionHub {
    fn lock_channels(&self) -> MutexGuard<'_, Channels> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }

    pub fn subscribe_session(&self, key: SessionKey) -> watch::Receiver<i64> {
        self.lock_channels()
            .entry(key.workspace_id)
            .or_default()
            .entry(key.session_id)
            .or_default()
            .subscribe()
    }

    /// Ignores a `revision` that is not the greatest so far, since commits and polls report in any order.
    pub fn publish_revision(&self, workspace_id: Id, revision: i64) {
        let channels = self.lock_channels();
        let sessions = channels.get(&workspace_id);
        for sender in sessions.into_iter().flat_map(HashMap::values) {
            sender.send_if_modified(|latest_revision| {
                let is_newer = revision > *latest_revision;
                *latest_revision = revision.max(*latest_revision);
                is_newer
            });
        }
    }

    pub fn close_session(&self, key: SessionKey) {
        if let Some(sessions) = self.lock_channels().get_mut(&key.workspace_id) {
            sessions.remove(&key.session_id);
        }
    }

    /// Removes the channels that no WebSocket reads any more.
    pub fn prune_channels(&self) {
        self.lock_channels().retain(|_, sessions| {
            sessions.retain(|_, sender| !sender.is_closed());
            !sessions.is_empty()
        });
    }

    pub fn list_sessions(&self) -> Vec<SessionKey> {
        let mut keys = Vec::new();
        for (&workspace_id, sessions) in self.lock_channels().iter() {
            keys.extend(sessions.keys().map(|&session_id| SessionKey {
                workspace_id,
                session_id,
            }));
        }
        keys
    }

    /// Starts the next poll now. Called after sessions are deleted, so that their WebSockets close at once.
    pub fn request_poll(&self) {
        self.poll_request.notify_one();
    }

    pub async fn wait_for_poll_request(&self) {
        self.poll_request.notified().await;
    }
}
