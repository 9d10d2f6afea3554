//! Errors as `application/problem+json` (RFC 9457).

use axum::http::StatusCode;
use axum::http::header::{CONTENT_TYPE, RETRY_AFTER};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use super::extractors::Json;
use crate::services::error::ApiError;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

#[derive(Serialize, ToSchema)]
pub struct Problem {
    /// Always `about:blank`; `code` identifies the problem.
    r#type: &'static str,
    title: &'static str,
    status: u16,
    code: ProblemCode,
    /// For developers, not for display.
    detail: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum ProblemCode {
    InvalidRequest,
    TargetNotBelowPrice,
    PriceUnavailable,
    UnknownDevice,
    ProductUnavailable,
    AnalysisNotFound,
    NotFound,
    MethodNotAllowed,
    AlertLimitReached,
    RequestTooLarge,
    UnsupportedLink,
    RefreshCooldownActive,
    RateLimited,
    StorefrontUnavailable,
    DatabaseUnavailable,
    Internal,
}

fn classify_error(error: &ApiError) -> (StatusCode, ProblemCode) {
    use {ApiError as E, ProblemCode as Code, StatusCode as Status};

    match error {
        E::InvalidRequest(_) => (Status::BAD_REQUEST, Code::InvalidRequest),
        E::TargetNotBelowPrice => (Status::BAD_REQUEST, Code::TargetNotBelowPrice),
        E::PriceUnavailable => (Status::BAD_REQUEST, Code::PriceUnavailable),
        E::UnknownDevice => (Status::UNAUTHORIZED, Code::UnknownDevice),
        E::ProductUnavailable => (Status::NOT_FOUND, Code::ProductUnavailable),
        E::AnalysisNotFound => (Status::NOT_FOUND, Code::AnalysisNotFound),
        E::NotFound => (Status::NOT_FOUND, Code::NotFound),
        E::MethodNotAllowed => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
        E::AlertLimitReached { .. } => (Status::CONFLICT, Code::AlertLimitReached),
        E::BodyTooLarge { .. } => (Status::PAYLOAD_TOO_LARGE, Code::RequestTooLarge),
        E::UrlTooLong { .. } => (Status::URI_TOO_LONG, Code::RequestTooLarge),
        E::UnsupportedLink => (Status::UNPROCESSABLE_ENTITY, Code::UnsupportedLink),
        E::RefreshCooldownActive { .. } => (Status::TOO_MANY_REQUESTS, Code::RefreshCooldownActive),
        E::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
        E::StorefrontUnavailable => (Status::SERVICE_UNAVAILABLE, Code::StorefrontUnavailable),
        E::DatabaseUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::DatabaseUnavailable),
        E::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::Internal),
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let retry_after = match self {
            Self::RefreshCooldownActive {
                retry_after_seconds,
            }
            | Self::RateLimited {
                retry_after_seconds,
            } => Some([(RETRY_AFTER, retry_after_seconds)]),
            _ => None,
        };
        let (status, code) = classify_error(&self);
        let problem = Problem {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code,
            detail: self.to_string(),
        };
        let content_type = [(CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
        (status, content_type, retry_after, Json(problem)).into_response()
    }
}
