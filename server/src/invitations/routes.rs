use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json},
};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    joining::{InvitationRequirement, get_requirement, join_workspace},
    queries::{load_invited_members, lock_invitation},
};
use crate::{
    auth::{
        session::{Caller, Session},
        token::TokenKeys,
    },
    db::{run_snapshot_read, run_transaction},
    error::{ApiError, ApiResult, ErrorCode},
    http::input::{JsonBody, PathId},
    members::{
        membership::Membership,
        queries::{find_member, get_owner_email},
    },
    state::AppState,
    users::lock_or_create_user,
    values::{Email, Id},
    workspace::queries::DELETION_TIMEOUT,
};

#[derive(Serialize, ToSchema)]
pub struct Invitation {
    id: Id,
    owner_email: Email,
    requirement: InvitationRequirement,
}

#[derive(Deserialize, ToSchema)]
pub struct AcceptRequest {
    /// What the user confirmed. The request fails with 409 when the actual requirement differs.
    requirement: InvitationRequirement,
}

/// Lists the open invitations to the caller's address, oldest first.
#[utoipa::path(responses((status = 200, body = Vec<Invitation>)))]
#[get("/invitations")]
pub async fn list_invitations(
    caller: Caller,
    state: Data<AppState>,
) -> ApiResult<Json<Vec<Invitation>>> {
    state
        .database
        .run(move |connection| {
            run_snapshot_read(connection, |connection| {
                load_invitations(connection, &caller)
            })
        })
        .await
        .map(Json)
}

fn load_invitations(
    connection: &mut MysqlConnection,
    caller: &Caller,
) -> ApiResult<Vec<Invitation>> {
    let member = find_member(connection, caller.workspace.id, caller.member_id)?
        .ok_or_else(ApiError::membership_ended)?;
    let requirement = get_requirement(connection, &caller.workspace, caller.role)?;
    load_invited_members(connection, &member.email)?
        .iter()
        .map(|invited| {
            Ok(Invitation {
                id: invited.id,
                owner_email: get_owner_email(connection, invited.workspace_id)?,
                requirement,
            })
        })
        .collect()
}

/// Moves the caller into the inviting workspace. The returned session replaces all earlier ones.
#[utoipa::path(request_body = AcceptRequest, responses((status = 200, body = Session), (status = 404), (status = 409)))]
#[post("/invitations/{id}/accept")]
pub async fn accept_invitation(
    caller: Caller,
    state: Data<AppState>,
    id: PathId,
    body: JsonBody<AcceptRequest>,
) -> ApiResult<Json<Session>> {
    let JsonBody(AcceptRequest { requirement }) = body;
    let database = state.database.clone();
    let session = database.run_with_timeout(DELETION_TIMEOUT, move |connection| {
        let (session, revision) = run_transaction(connection, |connection| {
            move_caller(connection, &state.token_keys, &caller, id.0, requirement)
        })?;
        state.publish_revision(session.workspace_id, revision);
        Ok(session)
    });
    session.await.map(Json)
}

fn move_caller(
    connection: &mut MysqlConnection,
    keys: &TokenKeys,
    caller: &Caller,
    invitation_id: Id,
    confirmed_requirement: InvitationRequirement,
) -> ApiResult<(Session, i64)> {
    let current = Membership::lock_for_caller(connection, caller)?;
    let user_id = lock_or_create_user(connection, &current.member.email)?;
    let invitation = lock_invitation(connection, &current.member.email, invitation_id)?;
    if get_requirement(connection, &current.workspace, caller.role)? != confirmed_requirement {
        return Err(ApiError::new(
            ErrorCode::Conflict,
            "Your workspace has changed since you opened this invitation. Review it again.",
        ));
    }
    join_workspace(connection, keys, user_id, Some(current), invitation)
}

/// Deletes an invitation to the caller's address.
#[utoipa::path(responses((status = 204), (status = 404)))]
#[post("/invitations/{id}/decline")]
pub async fn decline_invitation(
    caller: Caller,
    state: Data<AppState>,
    id: PathId,
) -> ApiResult<HttpResponse> {
    let (workspace_id, revision) = state
        .database
        .run(move |connection| {
            run_transaction(connection, |connection| {
                let member = Membership::lock_for_caller(connection, &caller)?.member;
                let invitation = lock_invitation(connection, &member.email, id.0)?;
                Ok((
                    invitation.workspace.id,
                    invitation.remove_member(connection)?,
                ))
            })
        })
        .await?;
    state.publish_revision(workspace_id, revision);
    Ok(HttpResponse::NoContent().finish())
}
