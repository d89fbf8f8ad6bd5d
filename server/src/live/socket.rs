//! The WebSocket protocol of `GET /ws`. This is the only module that uses actors.
//!
//! The client's first text message is its token. The server sends `{"revision":N}` at once, on each
//! change and as a heartbeat, because JavaScript cannot observe ping frames.

use actix::{Actor, ActorContext, ActorFutureExt, AsyncContext, StreamHandler, WrapFuture};
use actix_web::{
    HttpRequest, HttpResponse,
    web::{Data, Payload},
};
use actix_web_actors::ws::{
    CloseCode, CloseReason, Message, ProtocolError, WebsocketContext, WsResponseBuilder,
};
use serde_json::json;
use tokio::sync::watch;

use super::hub::SessionKey;
use crate::{
    auth::{session::Caller, token::Claims},
    error::{ApiError, ApiResult},
    state::AppState,
};

const SESSION_ENDED: CloseCode = CloseCode::Other(4401);
const CLIENT_TIMEOUT: CloseCode = CloseCode::Other(4408);
const MAX_FRAME_BYTE_COUNT: usize = 2048;
const MAX_UNANSWERED_PING_COUNT: u32 = 2;

pub async fn open_socket(
    state: Data<AppState>,
    request: HttpRequest,
    payload: Payload,
) -> actix_web::Result<HttpResponse> {
    let socket = RevisionSocket {
        state,
        phase: Phase::AwaitingToken,
        unanswered_ping_count: 0,
    };
    WsResponseBuilder::new(socket, &request, payload)
        .frame_size(MAX_FRAME_BYTE_COUNT)
        .start()
}

enum Phase {
    AwaitingToken,
    Authenticating,
    Subscribed { revision: i64 },
}

struct RevisionSocket {
    state: Data<AppState>,
    phase: Phase,
    unanswered_ping_count: u32,
}

type Context = WebsocketContext<RevisionSocket>;

/// Subscribes before it reads the revision, so that no commit falls between the two.
async fn subscribe_token(state: Data<AppState>, token: String) -> ApiResult<watch::Receiver<i64>> {
    let claims: Claims = state.token_keys.decode_token(&token)?;
    let mut revisions = state.revision_hub.subscribe_session(SessionKey {
        workspace_id: claims.workspace_id,
        session_id: claims.session_id,
    });
    let workspace = Caller::authenticate(&state, &token).await?.workspace;
    state.publish_revision(workspace.id, workspace.revision);
    revisions.mark_changed();
    Ok(revisions)
}

fn close_socket(context: &mut Context, reason: impl Into<CloseReason>) {
    context.close(Some(reason.into()));
    context.stop();
}

fn send_revision(context: &mut Context, revision: i64) {
    context.text(json!({"revision": revision}).to_string());
}

impl RevisionSocket {
    fn authenticate_token(&mut self, token: String, context: &mut Context) {
        self.phase = Phase::Authenticating;
        let subscription = subscribe_token(self.state.clone(), token).into_actor(self);
        context.spawn(subscription.map(|result, socket, context| match result {
            Ok(revisions) => socket.forward_revisions(revisions, context),
            Err(ApiError::Rejected(_)) => close_socket(context, SESSION_ENDED),
            Err(error) => {
                tracing::warn!(%error, "authenticating a WebSocket failed");
                close_socket(context, CloseCode::Again);
            }
        }));
    }

    /// Sends each change of `revisions`, and closes the socket when the channel closes.
    fn forward_revisions(&self, mut revisions: watch::Receiver<i64>, context: &mut Context) {
        let change = async move { revisions.changed().await.map(|()| revisions) };
        context.spawn(change.into_actor(self).map(|result, socket, context| {
            let Ok(mut revisions) = result else {
                return close_socket(context, SESSION_ENDED);
            };
            let revision = *revisions.borrow_and_update();
            socket.phase = Phase::Subscribed { revision };
            send_revision(context, revision);
            socket.forward_revisions(revisions, context);
        }));
    }

    /// The first heartbeat is also the timeout for the token.
    fn send_heartbeat(&mut self, context: &mut Context) {
        match self.phase {
            Phase::Authenticating => {}
            Phase::Subscribed { revision }
                if self.unanswered_ping_count < MAX_UNANSWERED_PING_COUNT =>
            {
                self.unanswered_ping_count += 1;
                context.ping(&[]);
                send_revision(context, revision);
            }
            Phase::AwaitingToken | Phase::Subscribed { .. } => {
                close_socket(context, CLIENT_TIMEOUT);
            }
        }
    }
}

impl Actor for RevisionSocket {
    type Context = Context;

    fn started(&mut self, context: &mut Context) {
        context.run_interval(self.state.config.heartbeat_interval, Self::send_heartbeat);
        let state = self.state.clone();
        let shutdown = async move { state.wait_for_shutdown().await }.into_actor(self);
        context.spawn(shutdown.map(|(), _, context| close_socket(context, CloseCode::Restart)));
    }
}

impl StreamHandler<Result<Message, ProtocolError>> for RevisionSocket {
    fn handle(&mut self, message: Result<Message, ProtocolError>, context: &mut Context) {
        match message {
            Ok(Message::Text(token)) if matches!(self.phase, Phase::AwaitingToken) => {
                self.authenticate_token(token.into(), context);
            }
            Ok(Message::Ping(payload)) => context.pong(&payload),
            Ok(Message::Pong(_)) => self.unanswered_ping_count = 0,
            Ok(Message::Close(_)) => close_socket(context, CloseCode::Normal),
            Err(ProtocolError::Overflow) => {
                let description = format!("message exceeds {MAX_FRAME_BYTE_COUNT} bytes");
                close_socket(context, (CloseCode::Size, description));
            }
            Ok(_) | Err(_) => close_socket(context, CloseCode::Protocol),
        }
    }
}
