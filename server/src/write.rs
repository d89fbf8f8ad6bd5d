//! The write transaction of a workspace: lock, revision, idempotency and the after-commit hook.

use actix_web::{
    FromRequest, HttpRequest,
    dev::Payload,
    web::{Data, Json},
};
use diesel::{
    prelude::*,
    result::{DatabaseErrorKind, Error as DieselError},
};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    auth::session::Caller,
    db::run_transaction,
    error::{ApiError, ApiResult},
    http::input::{ExtractorFuture, parse_id},
    schema::{idempotency_keys, workspaces},
    state::AppState,
    values::{Id, Instant},
    workspace::models::Workspace,
};

const IDEMPOTENCY_HEADER: &str = "Idempotency-Key";

#[derive(Debug, Serialize, ToSchema)]
pub struct WriteResult {
    /// A pull that reaches this revision contains the write.
    pub revision: i64,
}

pub type WriteResponse = ApiResult<Json<WriteResult>>;

/// Locks the workspace's row until the transaction ends. It must precede every other access to the
/// workspace's rows: a count read earlier can be stale, and a child row inserted earlier can deadlock.
pub fn lock_workspace(
    connection: &mut MysqlConnection,
    workspace_id: Id,
) -> QueryResult<Option<Workspace>> {
    workspaces::table
        .find(workspace_id)
        .select(Workspace::as_select())
        .for_update()
        .get_result(connection)
        .optional()
}

/// An open transaction that holds a workspace's lock.
pub struct WorkspaceWrite<'a> {
    pub connection: &'a mut MysqlConnection,
    /// The row as it was when it was locked.
    pub workspace: Workspace,
    /// The new revision, with which every changed row is stamped.
    pub revision: i64,
    pub now: Instant,
}

impl<'a> WorkspaceWrite<'a> {
    /// Increments the revision of `workspace`, which `lock_workspace` returned in this transaction.
    /// After the commit, the caller passes the revision to `AppState::publish_revision`.
    pub fn begin(connection: &'a mut MysqlConnection, workspace: Workspace) -> QueryResult<Self> {
        let revision = workspace.revision + 1;
        diesel::update(workspaces::table.find(workspace.id))
            .set(workspaces::revision.eq(revision))
            .execute(connection)?;
        Ok(Self {
            connection,
            workspace,
            revision,
            now: Instant::now(),
        })
    }

    /// Clamps a client's timestamp, so that a fast clock cannot block later writes.
    pub fn clamp_timestamp(&self, timestamp: Instant) -> Instant {
        timestamp.min(self.now)
    }
}

/// The extractor of a route that writes to the caller's workspace.
pub struct Writer {
    pub caller: Caller,
    state: Data<AppState>,
    idempotency_key: Option<Id>,
}

impl FromRequest for Writer {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let caller = Caller::from_request(request, payload);
        let request = request.clone();
        Box::pin(async move {
            let caller = caller.await?;
            let idempotency_key = request
                .headers()
                .get(IDEMPOTENCY_HEADER)
                .map(|value| parse_id(IDEMPOTENCY_HEADER, value.to_str().unwrap_or_default()))
                .transpose()?;
            Ok(Self {
                caller,
                state: AppState::get_from_request(&request)?,
                idempotency_key,
            })
        })
    }
}

impl Writer {
    /// Runs `operation` under the workspace's lock and commits. An error rolls everything back.
    /// `operation` runs again after a deadlock, and not at all for a repeated idempotency key.
    pub async fn commit(
        self,
        operation: impl Fn(&mut WorkspaceWrite, &Caller) -> ApiResult<()> + Send + 'static,
    ) -> WriteResponse {
        let database = self.state.database.clone();
        let revision = database
            .run(move |connection| self.commit_blocking(connection, &operation))
            .await?;
        Ok(Json(WriteResult { revision }))
    }

    fn commit_blocking(
        &self,
        connection: &mut MysqlConnection,
        operation: &dyn Fn(&mut WorkspaceWrite, &Caller) -> ApiResult<()>,
    ) -> ApiResult<i64> {
        let workspace_id = self.caller.workspace.id;
        let (revision, is_new_revision) = run_transaction(connection, |connection| {
            let workspace = lock_workspace(connection, workspace_id)?
                .ok_or_else(ApiError::workspace_deleted)?;
            if let Some(key) = self.idempotency_key
                && !insert_idempotency_key(connection, workspace_id, key)?
            {
                return Ok((workspace.revision, false));
            }
            let mut write = WorkspaceWrite::begin(connection, workspace)?;
            operation(&mut write, &self.caller)?;
            Ok((write.revision, true))
        })?;
        if is_new_revision {
            self.state.publish_revision(workspace_id, revision);
        }
        Ok(revision)
    }
}

/// Returns false when `key` is already recorded.
fn insert_idempotency_key(
    connection: &mut MysqlConnection,
    workspace_id: Id,
    key: Id,
) -> QueryResult<bool> {
    let result = diesel::insert_into(idempotency_keys::table)
        .values((
            idempotency_keys::workspace_id.eq(workspace_id),
            idempotency_keys::id.eq(key),
            idempotency_keys::created_at.eq(Instant::now()),
        ))
        .execute(connection);
    match result {
        Err(DieselError::DatabaseError(DatabaseErrorKind::UniqueViolation, _)) => Ok(false),
        result => result.map(|_| true),
    }
}
