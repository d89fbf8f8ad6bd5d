//! The API's error type, and the mapping of every failure to a status and a JSON body.

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    BadRequest,
    SessionExpired,
    WorkspaceDeleted,
    MembershipEnded,
    Forbidden,
    PlanLimit,
    NotFound,
    MethodNotAllowed,
    Conflict,
    ReceiptUsed,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    LimitExceeded,
    CodeInvalid,
    CodeExpired,
    ReceiptInvalid,
    RateLimited,
    Internal,
    Unavailable,
}

impl ErrorCode {
    fn get_status(self) -> StatusCode {
        match self {
            Self::BadRequest => StatusCode::BAD_REQUEST,
            Self::SessionExpired | Self::WorkspaceDeleted | Self::MembershipEnded => {
                StatusCode::UNAUTHORIZED
            }
            Self::Forbidden | Self::PlanLimit => StatusCode::FORBIDDEN,
            Self::NotFound => StatusCode::NOT_FOUND,
            Self::MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            Self::Conflict | Self::ReceiptUsed => StatusCode::CONFLICT,
            Self::PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            Self::UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            Self::ValidationFailed
            | Self::LimitExceeded
            | Self::CodeInvalid
            | Self::CodeExpired
            | Self::ReceiptInvalid => StatusCode::UNPROCESSABLE_ENTITY,
            Self::RateLimited => StatusCode::TOO_MANY_REQUESTS,
            Self::Internal => StatusCode::INTERNAL_SERVER_ERROR,
            Self::Unavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

/// The body of every error response.
#[derive(Debug, Clone, Serialize, ToSchema)]
pub struct ErrorBody {
    pub code: ErrorCode,
    /// A sentence that the app shows to its user.
    pub message: String,
    /// The path of the invalid input, such as `name` or `[3].level_pct`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub field: Option<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// An expected failure; the client receives the body as it is.
    #[error("{:?}", .0.code)]
    Rejected(ErrorBody),
    /// A dependency is unreachable: 503. The cause goes only to the log.
    #[error("{0}")]
    Unavailable(String),
    /// A failed query: 500. The cause goes only to the log.
    #[error("query failed: {}", describe_query_error(.0))]
    Query(#[from] DieselError),
    /// Any other unexpected failure: 500. The cause goes only to the log.
    #[error("{0}")]
    Internal(String),
}

fn describe_query_error(error: &DieselError) -> String {
    match error {
        // MySQL's message quotes the duplicate value, which can be an e-mail address.
        DieselError::DatabaseError(DatabaseErrorKind::UniqueViolation, _) => {
            "duplicate value for a unique key".to_owned()
        }
        _ => error.to_string(),
    }
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self::Rejected(ErrorBody {
            code,
            message: message.into(),
            field: None,
        })
    }

    pub fn for_field(
        code: ErrorCode,
        field: impl Into<String>,
        message: impl Into<String>,
    ) -> Self {
        Self::Rejected(ErrorBody {
            code,
            message: message.into(),
            field: Some(field.into()),
        })
    }

    /// `record_label` is the user's word for the record, such as "printer".
    pub fn not_found(record_label: &str) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("This {record_label} doesn't exist."),
        )
    }

    pub fn session_expired() -> Self {
        Self::new(
            ErrorCode::SessionExpired,
            "You've been signed out. Sign in again to continue.",
        )
    }

    pub fn workspace_deleted() -> Self {
        Self::new(
            ErrorCode::WorkspaceDeleted,
            "This workspace and all its data were deleted.",
        )
    }

    pub fn membership_ended() -> Self {
        Self::new(
            ErrorCode::MembershipEnded,
            "You're no longer a member of this workspace.",
        )
    }

    pub fn to_body(&self) -> ErrorBody {
        let (code, message) = match self {
            Self::Rejected(body) => return body.clone(),
            Self::Unavailable(_) => (
                ErrorCode::Unavailable,
                "Tonerly isn't available right now. Try again in a moment.",
            ),
            Self::Query(_) | Self::Internal(_) => (
                ErrorCode::Internal,
                "Something went wrong on our side. Try again in a moment.",
            ),
        };
        ErrorBody {
            code,
            message: message.to_owned(),
            field: None,
        }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.to_body().code.get_status()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.status_code() == StatusCode::UNAUTHORIZED {
            response.insert_header(("WWW-Authenticate", "Bearer"));
        }
        response.json(self.to_body())
    }
}

/// A failure that stops the process before or while it starts serving.
#[derive(Debug, thiserror::Error)]
pub enum StartupError {
    #[error("{variable} {problem}")]
    Configuration {
        variable: &'static str,
        problem: String,
    },
    #[error("cannot connect to the database at DATABASE_URL: {0}")]
    Connection(#[from] diesel::ConnectionError),
    #[error("a query on the database at DATABASE_URL failed: {0}")]
    Query(#[from] DieselError),
    #[error("migration of the database at DATABASE_URL failed: {0}")]
    Migration(String),
    #[error("cannot listen on HOST and PORT ({address}): {source}")]
    Listen {
        address: String,
        source: std::io::Error,
    },
    /// A subcommand could not do its work.
    #[error("{0}")]
    Command(String),
    #[error(transparent)]
    Io(#[from] std::io::Error),
}

impl StartupError {
    pub fn for_variable(variable: &'static str, problem: impl Into<String>) -> Self {
        Self::Configuration {
            variable,
            problem: problem.into(),
        }
    }
}
