use crate::database::is_database_unavailable;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every way in which a request can fail. The message becomes the problem's `detail`.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidRequest(String),
    #[error("targetPrice must be greater than 0 and less than the current price")]
    TargetNotBelowPrice,
    #[error("the product has no current price for a new offer")]
    PriceUnavailable,
    #[error("the X-Device-Id header is missing or names no registered device")]
    UnknownDevice,
    #[error("the product has not been checked")]
    ProductUnavailable,
    #[error("no such analysis exists")]
    AnalysisNotFound,
    #[error("no resource exists at this path")]
    NotFound,
    #[error("the resource does not support this method")]
    MethodNotAllowed,
    #[error("the device already has {limit} {statuses} alerts")]
    AlertLimitReached { limit: i64, statuses: &'static str },
    #[error("the request body exceeds {limit} bytes")]
    BodyTooLarge { limit: usize },
    #[error("the request URL exceeds {limit} bytes")]
    UrlTooLong { limit: usize },
    #[error("url holds no link to a product on a supported marketplace")]
    UnsupportedLink,
    #[error("the product can be refreshed in {retry_after_seconds} s")]
    RefreshCooldownActive { retry_after_seconds: i32 },
    #[error("a rate limit was reached; retry in {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i32 },
    #[error("the store did not answer the request")]
    StorefrontUnavailable,
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] anyhow::Error),
    #[error("the server failed to handle the request")]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    /// Logs the cause of a server-side failure. Client errors can quote input and are not logged.
    pub fn log_cause(&self) {
        if let Self::DatabaseUnavailable(cause) | Self::Internal(cause) = self {
            // Not the Debug form, which for a database error includes the failed row's values.
            tracing::error!("{self}: {cause:#}");
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_database_unavailable(&error) {
            Self::DatabaseUnavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}
