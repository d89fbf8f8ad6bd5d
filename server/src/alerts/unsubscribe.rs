//! The pages behind a digest's unsubscribe link. Mail scanners follow links, so only a POST has an effect.

use actix_web::{
    HttpResponse,
    http::{
        StatusCode,
        header::{self, ContentType},
    },
    web::{Data, Path},
};
use serde::{Deserialize, Serialize};
use v_htmlescape::escape_fmt;

use crate::{
    db::run_transaction,
    error::ApiResult,
    members::{
        membership::Membership,
        models::Member,
        queries::{find_member, set_email_alerts},
    },
    state::AppState,
    values::Id,
    write::WorkspaceWrite,
};

const PAGE_TEMPLATE: &str = include_str!("page.html");
const CONTENT_POLICY: &str = "default-src 'self'; form-action 'self'; frame-ancestors 'none'";

/// It shares no claim with a session token, so neither is accepted as the other.
#[derive(Serialize, Deserialize)]
struct UnsubscribeClaims {
    /// The primary key of the member row.
    #[serde(rename = "unsubscribe")]
    member_key: (Id, Id),
}

pub fn build_unsubscribe_url(state: &AppState, member: &Member) -> ApiResult<String> {
    let token = state.token_keys.encode_token(&UnsubscribeClaims {
        member_key: (member.workspace_id, member.id),
    })?;
    let base_url = state.config.public_url.as_str().trim_end_matches('/');
    Ok(format!("{base_url}/unsubscribe/{token}"))
}

pub async fn show_confirmation(state: Data<AppState>, token: Path<String>) -> HttpResponse {
    render_outcome(load_member(&state, &token).await)
}

pub async fn unsubscribe_member(state: Data<AppState>, token: Path<String>) -> HttpResponse {
    render_outcome(disable_alerts(&state, &token).await)
}

fn decode_member_key(state: &AppState, token: &str) -> Option<(Id, Id)> {
    let claims: UnsubscribeClaims = state.token_keys.decode_token(token).ok()?;
    Some(claims.member_key)
}

async fn load_member(state: &AppState, token: &str) -> ApiResult<Option<Member>> {
    let Some((workspace_id, member_id)) = decode_member_key(state, token) else {
        return Ok(None);
    };
    state
        .database
        .run(move |connection| Ok(find_member(connection, workspace_id, member_id)?))
        .await
}

/// Returns the updated member.
async fn disable_alerts(state: &AppState, token: &str) -> ApiResult<Option<Member>> {
    let Some((workspace_id, member_id)) = decode_member_key(state, token) else {
        return Ok(None);
    };
    let member = state.database.run(move |connection| {
        run_transaction(connection, |connection| {
            if let Some(membership) = Membership::lock_by_id(connection, workspace_id, member_id)?
                && membership.member.email_alerts
            {
                let mut write = WorkspaceWrite::begin(connection, membership.workspace)?;
                set_email_alerts(&mut write, member_id, false)?;
            }
            Ok(find_member(connection, workspace_id, member_id)?)
        })
    });
    let member = member.await?;
    if let Some(member) = &member {
        state.publish_revision(workspace_id, member.revision);
    }
    Ok(member)
}

fn render_outcome(outcome: ApiResult<Option<Member>>) -> HttpResponse {
    match outcome {
        Ok(Some(member)) => render_member_page(&member),
        Ok(None) => render_page(
            StatusCode::NOT_FOUND,
            "This link doesn't work",
            "<p>It's incomplete, or you're no longer on that team. \
             If you still get alerts, turn them off in Tonerly's Settings.</p>",
        ),
        Err(error) => {
            tracing::error!(%error, "serving an unsubscribe link failed");
            render_page(
                StatusCode::SERVICE_UNAVAILABLE,
                "Try again in a moment",
                "<p>Tonerly isn't available right now.</p>",
            )
        }
    }
}

fn render_member_page(member: &Member) -> HttpResponse {
    let address = format!("<strong>{}</strong>", escape_fmt(member.email.as_str()));
    let (title, content) = if member.email_alerts {
        (
            "Unsubscribe?",
            format!(
                "<p>Tonerly e-mails {address} when cartridges run low. \
                 Stopping this doesn't affect your teammates or the alerts on your phone.</p>\
                 <form method=\"post\"><button>Stop these e-mails</button></form>"
            ),
        )
    } else {
        (
            "You're unsubscribed",
            format!(
                "<p>{address} no longer gets low-stock e-mails. \
                 You can turn them on again in Tonerly's Settings.</p>"
            ),
        )
    };
    render_page(StatusCode::OK, title, &content)
}

/// `title` and `content` are HTML.
fn render_page(status: StatusCode, title: &str, content: &str) -> HttpResponse {
    HttpResponse::build(status)
        .content_type(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_POLICY))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .body(
            PAGE_TEMPLATE
                .replace("{title}", title)
                .replace("{content}", content),
        )
}
