//! Outgoing mail over SMTP.

pub mod outbox;

use std::{error::Error, time::Duration};

use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{
        Mailbox,
        header::{ContentType, HeaderName, HeaderValue},
    },
    transport::smtp,
};
use secrecy::ExposeSecret;

use crate::{config::Config, error::StartupError, values::Email};

const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// SMTP replies that refuse the mailbox: bad syntax, unavailable, not local, name not allowed.
const RECIPIENT_REJECTION_CODES: [u16; 4] = [501, 550, 551, 553];
/// The enhanced status codes (RFC 3463) of the subjects "address" and "mailbox".
const RECIPIENT_STATUS_PREFIXES: [&str; 2] = ["5.1.", "5.2."];
/// The codes of the subject "address" that concern the sender.
const SENDER_STATUSES: [&str; 2] = ["5.1.7", "5.1.8"];

/// A plain-text message.
pub struct Mail {
    pub recipient: Email,
    pub subject: String,
    pub body: String,
    /// Adds the headers for one-click unsubscription (RFC 8058).
    pub unsubscribe_url: Option<String>,
}

/// No variant holds the text of an SMTP reply, which can quote the recipient's address.
#[derive(Debug, thiserror::Error)]
pub enum MailError {
    /// A retry cannot succeed.
    #[error("the recipient was refused: {0}")]
    RecipientRefused(String),
    #[error("the SMTP server is unavailable: {0}")]
    Unavailable(String),
}

/// Mail services also reply 550 to an exhausted quota or an unverified sender, which a retry can outlast.
fn has_non_recipient_status(error: &smtp::Error) -> bool {
    let reply = error.source().map(ToString::to_string).unwrap_or_default();
    let status = reply.split_whitespace().next().unwrap_or_default();
    let is_recipient_status = RECIPIENT_STATUS_PREFIXES
        .iter()
        .any(|prefix| status.starts_with(prefix))
        && !SENDER_STATUSES.contains(&status);
    status.starts_with("5.") && !is_recipient_status
}

impl From<smtp::Error> for MailError {
    fn from(error: smtp::Error) -> Self {
        match error.status().map(u16::from) {
            Some(code)
                if RECIPIENT_REJECTION_CODES.contains(&code)
                    && !has_non_recipient_status(&error) =>
            {
                Self::RecipientRefused(format!("reply code {code}"))
            }
            Some(code) => Self::Unavailable(format!("reply code {code}")),
            None => Self::Unavailable(error.to_string()),
        }
    }
}

fn build_header(name: &'static str, value: String) -> HeaderValue {
    HeaderValue::new(HeaderName::new_from_ascii_str(name), value)
}

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> Result<Self, StartupError> {
        let transport =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
                .map_err(|error| {
                    StartupError::for_variable("SMTP_URL", format!("is invalid: {error}"))
                })?
                .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_mail(&self, mail: Mail) -> Result<(), MailError> {
        let address =
            mail.recipient.as_str().parse().map_err(|error| {
                MailError::RecipientRefused(format!("invalid address: {error}"))
            })?;
        let mut builder = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, address))
            .subject(mail.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN);
        if let Some(url) = mail.unsubscribe_url {
            builder = builder
                .raw_header(build_header("List-Unsubscribe", format!("<{url}>")))
                .raw_header(build_header(
                    "List-Unsubscribe-Post",
                    "List-Unsubscribe=One-Click".to_owned(),
                ));
        }
        let message = builder
            .body(mail.body)
            .map_err(|error| MailError::RecipientRefused(format!("invalid message: {error}")))?;
        match tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message)).await {
            Ok(Ok(_response)) => Ok(()),
            // lettre refuses a non-ASCII address itself when the server lacks SMTPUTF8.
            Ok(Err(error)) if error.is_client() && !mail.recipient.as_str().is_ascii() => {
                Err(MailError::RecipientRefused(error.to_string()))
            }
            Ok(Err(error)) => Err(error.into()),
            Err(_elapsed) => Err(MailError::Unavailable(format!(
                "no reply within {SEND_TIMEOUT:?}"
            ))),
        }
    }
}
