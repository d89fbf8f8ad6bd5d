use std::{
    sync::{
        Arc,
        atomic::{AtomicU64, Ordering},
    },
    time::{Duration, Instant},
};

use diesel::{
    connection::SimpleConnection,
    prelude::*,
    r2d2::{self, ConnectionManager, ManageConnection, Pool, R2D2Connection},
};
use secrecy::ExposeSecret;

use crate::{
    config::DatabaseConfig,
    error::{ApiError, ApiResult},
};

const CHECKOUT_TIMEOUT: Duration = Duration::from_secs(2);
/// Diesel sets no read timeout, so this bounds a request to a database that stops answering.
const OPERATION_TIMEOUT: Duration = Duration::from_secs(15);
/// A connection that was used more recently than this is handed out without a ping.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);
/// r2d2 applies this every 30 s, so a connection is closed before the session's `wait_timeout`.
const IDLE_TIMEOUT: Duration = Duration::from_secs(20);

/// READ COMMITTED lets a write see every row committed before it got the workspace lock, and takes no gap locks.
/// `wait_timeout` releases the workspace lock of an instance that froze or lost its network in a transaction.
const SESSION_SETTINGS: &str = "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED; \
    SET SESSION sql_mode = 'TRADITIONAL', innodb_lock_wait_timeout = 15, wait_timeout = 60";

struct TrackedConnection {
    connection: MysqlConnection,
    last_used_at: Instant,
    /// The pool's `loss_count` when this connection last answered a ping.
    checked_loss_count: u64,
    is_lost: bool,
}

struct TrackingManager {
    inner: ConnectionManager<MysqlConnection>,
    loss_count: Arc<AtomicU64>,
}

impl ManageConnection for TrackingManager {
    type Connection = TrackedConnection;
    type Error = r2d2::Error;

    fn connect(&self) -> Result<TrackedConnection, r2d2::Error> {
        let mut connection = self.inner.connect()?;
        connection
            .batch_execute(SESSION_SETTINGS)
            .map_err(r2d2::Error::QueryError)?;
        Ok(TrackedConnection {
            connection,
            last_used_at: Instant::now(),
            checked_loss_count: self.loss_count.load(Ordering::Relaxed),
            is_lost: false,
        })
    }

    fn is_valid(&self, tracked: &mut TrackedConnection) -> Result<(), r2d2::Error> {
        // An outage that cut one connection has probably cut the others.
        let loss_count = self.loss_count.load(Ordering::Relaxed);
        if tracked.last_used_at.elapsed() < PING_AFTER_IDLE
            && tracked.checked_loss_count == loss_count
        {
            return Ok(());
        }
        tracked.checked_loss_count = loss_count;
        self.inner.is_valid(&mut tracked.connection)
    }

    fn has_broken(&self, tracked: &mut TrackedConnection) -> bool {
        tracked.is_lost || self.inner.has_broken(&mut tracked.connection)
    }
}

/// The connection pool. Clones share it.
#[derive(Clone)]
pub struct Database {
    pool: Pool<TrackingManager>,
    /// The number of connections that were lost during an operation.
    loss_count: Arc<AtomicU64>,
}

impl Database {
    pub fn new(config: &DatabaseConfig) -> Self {
        let loss_count = Arc::<AtomicU64>::default();
        let manager = TrackingManager {
            inner: ConnectionManager::new(config.url.expose_secret()),
            loss_count: loss_count.clone(),
        };
        let pool = Pool::builder()
            .max_size(config.pool_size.get())
            .min_idle(Some(0))
            .idle_timeout(Some(IDLE_TIMEOUT))
            .connection_timeout(CHECKOUT_TIMEOUT)
            .build_unchecked(manager);
        Self { pool, loss_count }
    }

    /// Runs `operation` on a blocking thread. An unreachable or unresponsive database gives a 503.
    ///
    /// `operation` runs to its end even when the caller times out or its client disconnects.
    pub async fn run<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut MysqlConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        self.run_with_timeout(OPERATION_TIMEOUT, operation).await
    }

    /// Like `run`, for an `operation` that can take longer than `OPERATION_TIMEOUT`.
    pub async fn run_with_timeout<T: Send + 'static>(
        &self,
        timeout: Duration,
        operation: impl FnOnce(&mut MysqlConnection) -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let database = self.clone();
        let span = tracing::Span::current();
        let queued_at = Instant::now();
        let task = tokio::task::spawn_blocking(move || {
            span.in_scope(|| database.run_blocking(queued_at, operation))
        });
        tokio::time::timeout(timeout, task)
            .await
            .map_err(|_| ApiError::Unavailable(format!("database operation exceeded {timeout:?}")))?
            .map_err(|error| ApiError::Internal(format!("database task failed: {error}")))?
    }

    fn run_blocking<T>(
        &self,
        queued_at: Instant,
        operation: impl FnOnce(&mut MysqlConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        // Time spent waiting for a thread counts, so that a backlog drains quickly during an outage.
        let mut tracked = self
            .pool
            .get_timeout(CHECKOUT_TIMEOUT.saturating_sub(queued_at.elapsed()))
            .map_err(|error| ApiError::Unavailable(format!("no database connection: {error}")))?;
        let result = operation(&mut tracked.connection);
        tracked.last_used_at = Instant::now();
        match result {
            // Diesel has no error kind for a lost MySQL connection; a failed ping identifies one.
            Err(error @ ApiError::Query(_)) if tracked.connection.ping().is_err() => {
                tracked.is_lost = true;
                self.loss_count.fetch_add(1, Ordering::Relaxed);
                Err(ApiError::Unavailable(format!(
                    "database connection lost: {error}"
                )))
            }
            result => result,
        }
    }
}
