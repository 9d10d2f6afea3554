//! Extractors whose rejections are `ApiError`s.
#![expect(
    clippy::disallowed_types,
    reason = "this module wraps axum's extractors"
)]

use std::net::{IpAddr, SocketAddr};
use std::time::Duration;

use axum::extract::rejection::{ExtensionRejection, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{ConnectInfo, FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use storefront::{Marketplace, ProductKey};
use tokio::time::timeout;
use utoipa::IntoParams;
use uuid::Uuid;

use super::client_address::find_client_address;
use super::middleware::MAX_BODY_BYTES;
use crate::services::devices::{DeviceId, UnverifiedDeviceId};
use crate::services::error::{ApiError, ApiResult};
use crate::state::SharedState;

pub const DEVICE_ID_HEADER: &str = "X-Device-Id";
const BODY_TIMEOUT: Duration = Duration::from_secs(5);

pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let body = axum::Json::<Box<RawValue>>::from_request(request, state);
        let axum::Json(json) = timeout(BODY_TIMEOUT, body).await.map_err(|_| {
            ApiError::InvalidRequest(format!("the body did not arrive in {BODY_TIMEOUT:?}"))
        })??;
        // Serde would also read a struct from an array of its fields.
        if !json.get().starts_with('{') {
            return Err(ApiError::InvalidRequest(
                "the body must be a JSON object".into(),
            ));
        }
        let axum::Json(value) = axum::Json::from_bytes(json.get().as_bytes())?;
        Ok(Self(value))
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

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

impl FromRequestParts<SharedState> for UnverifiedDeviceId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &SharedState) -> ApiResult<Self> {
        parts
            .headers
            .get(DEVICE_ID_HEADER)
            .and_then(|value| Uuid::try_parse_ascii(value.as_bytes()).ok())
            .map(Self)
            .ok_or(ApiError::UnknownDevice)
    }
}

/// Authenticates the request: a handler that takes a `DeviceId` runs only for a registered device.
impl FromRequestParts<SharedState> for DeviceId {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let device_id = UnverifiedDeviceId::from_request_parts(parts, state).await?;
        device_id.authenticate(&state.pool, None).await
    }
}

/// The peer's address, or the one that a trusted proxy forwarded.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<SharedState> for ClientAddress {
    type Rejection = ExtensionRejection;

    async fn from_request_parts(
        parts: &mut Parts,
        state: &SharedState,
    ) -> Result<Self, Self::Rejection> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state).await?;
        let proxies = &state.config.trusted_proxies;
        Ok(Self(find_client_address(
            peer.ip(),
            &parts.headers,
            proxies,
        )))
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MarketplaceQuery {
    /// Default: `US`.
    marketplace: Option<Marketplace>,
}

/// Combines the product ID in the path with `MarketplaceQuery`.
pub struct ProductPath(pub ProductKey);

impl FromRequestParts<SharedState> for ProductPath {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let Path(id) = Path::from_request_parts(parts, state).await?;
        let Query(query) = Query::<MarketplaceQuery>::from_request_parts(parts, state).await?;
        let marketplace = query.marketplace.unwrap_or(Marketplace::Us);
        Ok(Self(ProductKey { marketplace, id }))
    }
}
