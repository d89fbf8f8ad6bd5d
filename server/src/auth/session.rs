//! Sessions, and the extractor that makes a route require one.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header};
use chrono::TimeDelta;
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use super::token::{Claims, TokenKeys};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    http::input::ExtractorFuture,
    members::models::{Member, Role},
    schema::{members, sessions, workspaces},
    state::AppState,
    values::{Email, Id, Instant},
    workspace::models::Workspace,
};

/// A session that is unused for this long expires.
pub const SESSION_IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// `last_used_at` is written at most this often, so that most requests only read.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// The bearer token of every later request.
    pub token: String,
    pub user_id: Id,
    pub email: Email,
    pub workspace_id: Id,
    /// Set when this request joined an inviting workspace.
    #[schema(required)]
    pub joined_owner_email: Option<Email>,
}

pub fn create_session(
    connection: &mut MysqlConnection,
    keys: &TokenKeys,
    user_id: Id,
    member: &Member,
) -> ApiResult<Session> {
    let claims = Claims {
        user_id,
        session_id: Id::generate(),
        workspace_id: member.workspace_id,
        member_id: member.id,
    };
    let now = Instant::now();
    diesel::insert_into(sessions::table)
        .values((
            sessions::workspace_id.eq(claims.workspace_id),
            sessions::id.eq(claims.session_id),
            sessions::member_id.eq(claims.member_id),
            sessions::created_at.eq(now),
            sessions::last_used_at.eq(now),
        ))
        .execute(connection)?;
    Ok(Session {
        token: keys.encode_token(&claims)?,
        user_id,
        email: member.email.clone(),
        workspace_id: member.workspace_id,
        joined_owner_email: None,
    })
}

/// The signed-in user. As a handler's argument, it rejects a request without a valid session.
#[derive(Debug, Clone)]
pub struct Caller {
    pub user_id: Id,
    pub session_id: Id,
    pub member_id: Id,
    pub role: Role,
    /// The row as it was when the request was authenticated.
    pub workspace: Workspace,
}

impl Caller {
    pub async fn authenticate(state: &AppState, token: &str) -> ApiResult<Self> {
        let claims = state.token_keys.decode_token(token)?;
        state
            .database
            .run(move |connection| Self::load(connection, claims))
            .await
    }

    /// Reads the workspace, the membership and the session in one query.
    fn load(connection: &mut MysqlConnection, claims: Claims) -> ApiResult<Self> {
        let is_member = members::workspace_id
            .eq(workspaces::id)
            .and(members::id.eq(claims.member_id));
        let is_session = sessions::workspace_id
            .eq(workspaces::id)
            .and(sessions::id.eq(claims.session_id));
        let (workspace, role, last_used_at) = workspaces::table
            .left_join(members::table.on(is_member))
            .left_join(sessions::table.on(is_session))
            .filter(workspaces::id.eq(claims.workspace_id))
            .select((
                Workspace::as_select(),
                members::role.nullable(),
                sessions::last_used_at.nullable(),
            ))
            .get_result::<(Workspace, Option<Role>, Option<Instant>)>(connection)
            .optional()?
            .ok_or_else(ApiError::workspace_deleted)?;
        let role = role.ok_or_else(ApiError::membership_ended)?;

        let now = Instant::now();
        let idle_duration = now - last_used_at.ok_or_else(ApiError::session_expired)?;
        if idle_duration >= SESSION_IDLE_TIMEOUT {
            return Err(ApiError::session_expired());
        }
        if idle_duration >= RENEWAL_INTERVAL {
            diesel::update(sessions::table.find((claims.workspace_id, claims.session_id)))
                .set(sessions::last_used_at.eq(now))
                .execute(connection)?;
        }
        Ok(Self {
            user_id: claims.user_id,
            session_id: claims.session_id,
            member_id: claims.member_id,
            role,
            workspace,
        })
    }

    pub fn check_is_owner(&self) -> ApiResult<()> {
        match self.role {
            Role::Owner => Ok(()),
            Role::Member => Err(ApiError::new(
                ErrorCode::Forbidden,
                "Only the workspace owner can do this.",
            )),
        }
    }
}

fn get_bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) = request
        .headers()
        .get(header::AUTHORIZATION)?
        .to_str()
        .ok()?
        .split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

impl FromRequest for Caller {
    type Error = ApiError;
    type Future = ExtractorFuture<Self>;

    fn from_request(request: &HttpRequest, _payload: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let token = get_bearer_token(&request).ok_or_else(ApiError::session_expired)?;
            Self::authenticate(AppState::get_from_request(&request)?.as_ref(), token).await
        })
    }
}
