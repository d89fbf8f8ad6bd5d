//! The caller's own account.

use actix_web::{HttpResponse, delete, patch, web::Data};
use diesel::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    auth::session::Caller,
    db::run_transaction,
    error::{ApiError, ApiResult, ErrorCode},
    http::input::JsonBody,
    invitations::queries::load_invited_members,
    members::{membership::Membership, models::Role, queries::set_email_alerts},
    state::AppState,
    users::delete_users,
    workspace::queries::DELETION_TIMEOUT,
    write::{WriteResponse, WriteResult, Writer},
};

#[derive(Deserialize, ToSchema)]
pub struct AccountPatch {
    /// Whether the caller receives the low-stock digest of a Pro workspace.
    email_alerts: bool,
}

/// Changes the caller's settings.
#[utoipa::path(request_body = AccountPatch, responses((status = 200, body = WriteResult)))]
#[patch("/account")]
pub async fn patch_account(writer: Writer, body: JsonBody<AccountPatch>) -> WriteResponse {
    let JsonBody(AccountPatch { email_alerts }) = body;
    writer
        .commit(move |write, caller| Ok(set_email_alerts(write, caller.member_id, email_alerts)?))
        .await
}

/// Deletes a member's account. Its history stays in the workspace. The owner deletes the workspace instead.
#[utoipa::path(responses((status = 204), (status = 403)))]
#[delete("/account")]
pub async fn delete_account(caller: Caller, state: Data<AppState>) -> ApiResult<HttpResponse> {
    if caller.role == Role::Owner {
        return Err(ApiError::new(
            ErrorCode::Forbidden,
            "You own this workspace. To delete your account, use Delete all data.",
        ));
    }
    delete_own_account(&state, caller, |connection, membership| {
        membership.remove_member(connection).map(|_revision| ())
    })
    .await
}

/// Runs `end_membership`, then deletes the caller's user and the invitations that hold its address.
pub async fn delete_own_account(
    state: &AppState,
    caller: Caller,
    end_membership: fn(&mut MysqlConnection, Membership) -> QueryResult<()>,
) -> ApiResult<HttpResponse> {
    state
        .database
        .run_with_timeout(DELETION_TIMEOUT, move |connection| {
            run_transaction(connection, |connection| {
                let membership = Membership::lock_for_caller(connection, &caller)?;
                for invited in load_invited_members(connection, &membership.member.email)? {
                    if let Some(invitation) = Membership::lock_unchanged(connection, &invited)? {
                        invitation.remove_member(connection)?;
                    }
                }
                end_membership(connection, membership)?;
                Ok(delete_users(connection, &[caller.user_id])?)
            })
        })
        .await?;
    state.revision_hub.request_poll();
    Ok(HttpResponse::NoContent().finish())
}
