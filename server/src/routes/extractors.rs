//! Extractors whose rejections are `ApiError`s.
#![expect(
    clippy::disallowed_types,
    reason = "this module wraps axum's extractors"
)]

use std::time::Duration;

use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;
use tokio::time::timeout;
use uuid::Uuid;

use super::middleware::MAX_BODY_BYTES;
use crate::services::devices::{DeviceId, authenticate_device};
use crate::services::error::{ApiError, ApiResult};
use crate::state::SharedState;

pub const DEVICE_ID_HEADER: &str = "X-Device-Id";
const BODY_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let axum::Json(value) = timeout(BODY_TIMEOUT, axum::Json::from_request(request, state))
            .await
            .map_err(|_| {
                ApiError::InvalidRequest(format!("the body did not arrive in {BODY_TIMEOUT:?}"))
            })??;
        Ok(Self(value))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::BodyTooLarge {
                limit: MAX_BODY_BYTES,
            },
            _ => Self::InvalidRequest(rejection.body_text()),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidRequest(rejection.body_text())
    }
}

/// Authenticates the request: a handler that takes a `DeviceId` runs only for a registered device.
impl FromRequestParts<SharedState> for DeviceId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let device_id = parts
            .headers
            .get(DEVICE_ID_HEADER)
            .and_then(|value| Uuid::try_parse_ascii(value.as_bytes()).ok())
            .map(DeviceId)
            .ok_or(ApiError::UnknownDevice)?;
        authenticate_device(&state.pool, device_id).await?;
        Ok(device_id)
    }
}
