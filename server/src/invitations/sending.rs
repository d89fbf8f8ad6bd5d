use diesel::prelude::*;

use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    mail::{
        Mail,
        outbox::{discard_queued_mails, enqueue_mail},
    },
    members::{
        models::{Member, MemberStatus, Role},
        queries::{get_owner_email, load_members},
    },
    rate_limits::count_request,
    schema::members,
    state::AppState,
    values::{Email, Id},
    write::WorkspaceWrite,
};

const MAX_MEMBER_COUNT: usize = 500;

/// Creates the invitation of `email` unless it exists, and queues its e-mail.
pub fn send_invitation(
    write: &mut WorkspaceWrite,
    state: &AppState,
    email: &Email,
) -> ApiResult<()> {
    let workspace_id = write.workspace.id;
    let members = load_members(write.connection, workspace_id)?;
    let member_id = match members.iter().find(|member| member.email == *email) {
        Some(member) if member.status == MemberStatus::Invited => member.id,
        Some(_) => {
            return Err(ApiError::for_field(
                ErrorCode::Conflict,
                "email",
                "This person is already on your team.",
            ));
        }
        None if members.len() >= MAX_MEMBER_COUNT => {
            return Err(ApiError::new(
                ErrorCode::LimitExceeded,
                format!("A team can have up to {MAX_MEMBER_COUNT} people, invitations included."),
            ));
        }
        None => insert_invited_member(write, email)?,
    };

    let owner_email = get_owner_email(write.connection, workspace_id)?;
    count_invitation(write.connection, state, &owner_email, email)?;
    discard_queued_mails(write.connection, workspace_id, member_id)?;
    let mail = build_invitation_mail(&owner_email, email);
    Ok(enqueue_mail(
        write.connection,
        workspace_id,
        member_id,
        &mail,
    )?)
}

fn insert_invited_member(write: &mut WorkspaceWrite, email: &Email) -> QueryResult<Id> {
    let member = Member {
        workspace_id: write.workspace.id,
        id: Id::generate(),
        user_id: None,
        email: email.clone(),
        role: Role::Member,
        status: MemberStatus::Invited,
        email_alerts: false,
        created_at: write.now,
        revision: write.revision,
    };
    diesel::insert_into(members::table)
        .values(&member)
        .execute(write.connection)?;
    Ok(member.id)
}

/// The limits are keyed by address, so neither withdrawing an invitation nor deleting the workspace resets them.
fn count_invitation(
    connection: &mut MysqlConnection,
    state: &AppState,
    owner_email: &Email,
    email: &Email,
) -> ApiResult<()> {
    let keys = &state.token_keys;
    count_request(
        connection,
        &keys.compute_rate_limit_id(&format!("invitations\0{owner_email}\0{email}")),
        state.config.invitations_per_address_per_hour,
        "Too many invitations were sent to this address.",
    )?;
    count_request(
        connection,
        &keys.compute_rate_limit_id(&format!("invitations\0{owner_email}")),
        state.config.invitations_per_owner_per_hour,
        "You've sent a lot of invitations.",
    )
}

fn build_invitation_mail(owner_email: &Email, recipient: &Email) -> Mail {
    Mail {
        recipient: recipient.clone(),
        subject: format!("{owner_email} invited you to Tonerly"),
        body: format!(
            "{owner_email} invited you to their team on Tonerly,\n\
             the app that tracks toner and ink and shows what to reorder.\n\n\
             To join, open the Tonerly app and sign in as {recipient}.\n\
             If you already use Tonerly, you'll find the invitation in the app.\n\n\
             If you weren't expecting this, you can ignore this e-mail.\n"
        ),
        unsubscribe_url: None,
    }
}
