use actix_web::{
    delete, get, post,
    web::{Data, Json},
};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    models::{Member, Role},
    queries::{delete_member_row, find_member, load_members},
};
use crate::{
    auth::session::Caller,
    error::{ApiError, ApiResult, ErrorCode},
    http::input::{JsonBody, PathId},
    invitations::sending::send_invitation,
    state::AppState,
    tombstones::{RecordKind, find_deleted_ids},
    users::delete_users,
    values::{Email, Id},
    write::{WorkspaceWrite, WriteResponse, WriteResult, Writer},
};

#[derive(Deserialize, ToSchema)]
pub struct InviteRequest {
    email: Email,
}

/// Lists the active and the invited members, oldest first.
#[utoipa::path(responses((status = 200, body = Vec<Member>)))]
#[get("/members")]
pub async fn list_members(caller: Caller, state: Data<AppState>) -> ApiResult<Json<Vec<Member>>> {
    state
        .database
        .run(move |connection| Ok(load_members(connection, caller.workspace.id)?))
        .await
        .map(Json)
}

/// Invites an address by e-mail. For an address that is already invited, it sends the e-mail again. Owner only.
#[utoipa::path(request_body = InviteRequest, responses((status = 200, body = WriteResult), (status = 403), (status = 409), (status = 429)))]
#[post("/members")]
pub async fn invite_member(
    writer: Writer,
    state: Data<AppState>,
    body: JsonBody<InviteRequest>,
) -> WriteResponse {
    writer.caller.check_is_owner()?;
    let JsonBody(InviteRequest { email }) = body;
    writer
        .commit(move |write, _| send_invitation(write, &state, &email))
        .await
}

/// The owner removes a member or withdraws an invitation; a member passes their own id to leave.
#[utoipa::path(responses((status = 200, body = WriteResult), (status = 403), (status = 404)))]
#[delete("/members/{id}")]
pub async fn delete_member(writer: Writer, state: Data<AppState>, id: PathId) -> WriteResponse {
    let PathId(member_id) = id;
    if member_id != writer.caller.member_id {
        writer.caller.check_is_owner()?;
    }
    let response = writer
        .commit(move |write, _| delete_member_and_user(write, member_id))
        .await?;
    state.revision_hub.request_poll();
    Ok(response)
}

fn delete_member_and_user(write: &mut WorkspaceWrite, member_id: Id) -> ApiResult<()> {
    match find_member(write.connection, write.workspace.id, member_id)? {
        Some(member) if member.role == Role::Owner => Err(ApiError::new(
            ErrorCode::Forbidden,
            "The owner can't leave the workspace. Use Delete all data instead.",
        )),
        Some(member) => {
            delete_member_row(write, member_id)?;
            Ok(delete_users(write.connection, member.user_id.as_slice())?)
        }
        None if find_deleted_ids(write, RecordKind::Member, &[member_id])?.is_empty() => {
            Err(ApiError::not_found("member"))
        }
        None => Ok(()),
    }
}
