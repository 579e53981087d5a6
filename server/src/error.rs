//! The one error type of the API and its JSON representation.

use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Stable identifier of a failure. Clients branch on this value, never on `message`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    PayloadTooLarge,
    Unauthorized,
    Forbidden,
    ClaimRevoked,
    GroupNotFound,
    ParticipantNotFound,
    PhotoNotFound,
    JoinRequestNotFound,
    RouteNotFound,
    JoinCodeTaken,
    AlreadyClaimed,
    PhoneAlreadyHasClaim,
    DuplicateName,
    LimitExceeded,
    GroupFrozen,
    GroupChanged,
    StaleDraw,
    InvalidDraw,
    UnclaimedParticipants,
    NotDrawn,
    WishlistClosed,
    InvalidPhoto,
    RateLimited,
    ServiceUnavailable,
    InternalError,
}

impl ErrorCode {
    pub fn to_status_code(self) -> StatusCode {
        use ErrorCode::*;
        match self {
            InvalidRequest => StatusCode::BAD_REQUEST,
            Unauthorized => StatusCode::UNAUTHORIZED,
            Forbidden | ClaimRevoked => StatusCode::FORBIDDEN,
            GroupNotFound | ParticipantNotFound | PhotoNotFound | JoinRequestNotFound
            | RouteNotFound => StatusCode::NOT_FOUND,
            JoinCodeTaken
            | AlreadyClaimed
            | PhoneAlreadyHasClaim
            | DuplicateName
            | GroupFrozen
            | GroupChanged
            | StaleDraw
            | UnclaimedParticipants
            | NotDrawn
            | WishlistClosed => StatusCode::CONFLICT,
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            LimitExceeded | InvalidDraw | InvalidPhoto => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

impl std::fmt::Display for ErrorCode {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        self.serialize(formatter)
    }
}

/// The body of every 4xx and 5xx response.
#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[schema(as = ErrorBody)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical English for developers, not for display.
    pub message: String,
    /// Path of the offending input, such as `participants[2].name`.
    #[schema(required)]
    pub field: Option<String>,
    #[serde(skip)]
    retry_after: Option<Duration>,
}

pub type ApiResult<T> = Result<T, ApiError>;

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self { code, message: message.into(), field: None, retry_after: None }
    }

    pub fn with_field(mut self, field: impl Into<String>) -> Self {
        self.field = Some(field.into());
        self
    }

    pub fn with_retry_after(mut self, delay: Duration) -> Self {
        self.retry_after = Some(delay);
        self
    }

    pub fn group_not_found() -> Self {
        Self::new(ErrorCode::GroupNotFound, "the group does not exist or has expired")
    }

    pub fn participant_not_found() -> Self {
        Self::new(ErrorCode::ParticipantNotFound, "the participant does not exist")
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn internal(cause: impl std::fmt::Display) -> Self {
        tracing::error!(%cause, "request failed");
        Self::new(ErrorCode::InternalError, "the server failed to process the request")
    }

    /// Logs `cause` and keeps it out of the response.
    pub fn service_unavailable(cause: impl std::fmt::Display) -> Self {
        tracing::warn!(%cause, "database unavailable");
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.to_status_code()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.code == ErrorCode::Unauthorized {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        if let Some(delay) = self.retry_after {
            response.insert_header((header::RETRY_AFTER, delay.as_secs_f64().ceil() as u64));
        }
        response.json(self)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) { Self::service_unavailable(error) } else { Self::internal(error) }
    }
}

fn is_transient(error: &sqlx::Error) -> bool {
    use sqlx::Error::*;
    // Connection exception, transaction rollback, insufficient resources, operator intervention,
    // read-only transaction (after a failover) and a database that refuses connections.
    const TRANSIENT_SQLSTATE_PREFIXES: [&str; 6] = ["08", "40", "53", "57", "25006", "55000"];
    match error {
        Io(_) | Tls(_) | Protocol(_) | PoolTimedOut | PoolClosed => true,
        Database(error) => error.code().is_some_and(|sqlstate| {
            TRANSIENT_SQLSTATE_PREFIXES.iter().any(|prefix| sqlstate.starts_with(prefix))
        }),
        _ => false,
    }
}
