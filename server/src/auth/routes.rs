use actix_web::{
    HttpRequest, HttpResponse, post,
    web::{Data, Json},
};
use diesel::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    codes::{CODE_LIFETIME, consume_code, store_code, withdraw_code},
    session::{Caller, Session},
    sign_in::sign_in_user,
};
use crate::{
    db::run_transaction,
    error::{ApiError, ApiResult, ErrorCode},
    http::{
        client_address::get_client_address,
        input::{JsonBody, PublicJsonBody},
    },
    mail::{Mail, MailError},
    schema::sessions,
    state::AppState,
    values::{Currency, Email, SignInCode},
};

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    email: Email,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyRequest {
    email: Email,
    code: SignInCode,
    /// The currency of a new workspace; USD when omitted.
    #[serde(default)]
    currency: Currency,
}

fn check_client_rate(state: &AppState, request: &HttpRequest) -> ApiResult<()> {
    state
        .sign_in_limiter
        .check_client(get_client_address(request, &state.config.trusted_proxies))
}

fn build_code_mail(recipient: Email, code: &SignInCode) -> Mail {
    Mail {
        recipient,
        subject: format!("{code} is your Tonerly sign-in code"),
        body: format!(
            "Your Tonerly sign-in code is {code}.\n\n\
             It works once and expires in {} minutes.\n\
             If you didn't ask for it, you can ignore this e-mail.\n",
            CODE_LIFETIME.num_minutes()
        ),
        unsubscribe_url: None,
    }
}

fn convert_mail_error(error: MailError) -> ApiError {
    tracing::warn!(%error, "sending a sign-in code failed");
    match error {
        MailError::RecipientRefused(_) => ApiError::for_field(
            ErrorCode::ValidationFailed,
            "email",
            "We can't send e-mail to this address. Check the spelling.",
        ),
        MailError::Unavailable(_) => ApiError::new(
            ErrorCode::Unavailable,
            "We couldn't send the e-mail. Try again in a moment.",
        ),
    }
}

/// E-mails a one-time code. The response is the same for known and unknown addresses.
#[utoipa::path(security(()), request_body = CodeRequest, responses((status = 204), (status = 429)))]
#[post("/auth/code")]
pub async fn request_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: PublicJsonBody<CodeRequest>,
) -> ApiResult<HttpResponse> {
    check_client_rate(&state, &request)?;
    let JsonBody(CodeRequest { email }) = body;
    let code = SignInCode::generate();
    let code_hmac = state.token_keys.compute_code_hmac(&email, &code);
    let max_request_count = state.config.codes_per_address_per_hour.get().into();

    let (stored_email, stored_hmac) = (email.clone(), code_hmac.clone());
    state
        .database
        .run(move |connection| {
            run_transaction(connection, |connection| {
                store_code(connection, &stored_email, &stored_hmac, max_request_count)
            })
        })
        .await?;
    if let Err(error) = state
        .mailer
        .send_mail(build_code_mail(email.clone(), &code))
        .await
    {
        state
            .database
            .run(move |connection| Ok(withdraw_code(connection, &email, &code_hmac)?))
            .await?;
        return Err(convert_mail_error(error));
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Exchanges a code for a session. A user with one invitation and nothing to lose joins
/// the inviting workspace; any other new user gets a new workspace.
#[utoipa::path(security(()), request_body = VerifyRequest, responses((status = 200, body = Session), (status = 429)))]
#[post("/auth/verify")]
pub async fn verify_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: PublicJsonBody<VerifyRequest>,
) -> ApiResult<Json<Session>> {
    check_client_rate(&state, &request)?;
    let JsonBody(VerifyRequest {
        email,
        code,
        currency,
    }) = body;
    let database = state.database.clone();
    let session = database.run(move |connection| {
        let keys = &state.token_keys;
        let session = run_transaction(connection, |connection| {
            match consume_code(connection, keys, &email, &code)? {
                Ok(()) => sign_in_user(connection, keys, &email, &currency).map(Ok),
                Err(rejection) => Ok(Err(rejection)),
            }
        })??;
        if session.joined_owner_email.is_some() {
            state.revision_hub.request_poll();
        }
        Ok(session)
    });
    session.await.map(Json)
}

/// Ends the caller's session.
#[utoipa::path(responses((status = 204)))]
#[post("/auth/logout")]
pub async fn sign_out(state: Data<AppState>, caller: Caller) -> ApiResult<HttpResponse> {
    let session = sessions::table.find((caller.workspace.id, caller.session_id));
    state
        .database
        .run(move |connection| Ok(diesel::delete(session).execute(connection)?))
        .await?;
    state.revision_hub.request_poll();
    Ok(HttpResponse::NoContent().finish())
}
