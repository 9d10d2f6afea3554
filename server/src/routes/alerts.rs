use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::extractors::{Json, MarketplaceQuery, ProductPath};
use crate::services::alerts::{self, Alert, DeletedAlert};
use crate::services::devices::DeviceId;
use crate::services::error::ApiResult;
use crate::services::money::MoneyInput;
use crate::state::SharedState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertRequest {
    target_price: MoneyInput,
}

/// List the device's alerts, newest first.
#[utoipa::path(get, path = "/alerts", responses(
    (status = 200, description = "The alerts.", body = Vec<Alert>),
))]
pub async fn list_alerts(
    State(state): State<SharedState>,
    device_id: DeviceId,
) -> ApiResult<Json<Vec<Alert>>> {
    Ok(Json(alerts::list_alerts(&state.pool, device_id).await?))
}

/// Create the product's alert, or change its target and arm it again.
#[utoipa::path(
    put, path = "/alerts/{productId}", request_body = AlertRequest,
    params(("productId" = String, Path, pattern = "^[A-Za-z0-9]{10}$"), MarketplaceQuery),
    responses(
        (status = 200, description = "The alert; paused without a push token.", body = Alert),
        (status = 400, description = "invalidRequest, targetNotBelowPrice, priceUnavailable"),
        (status = 404, description = "productUnavailable"),
        (status = 409, description = "alertLimitReached"),
    ),
)]
pub async fn save_alert(
    State(state): State<SharedState>,
    device_id: DeviceId,
    ProductPath(key): ProductPath,
    Json(request): Json<AlertRequest>,
) -> ApiResult<Json<Alert>> {
    let alert = alerts::save_alert(&state.pool, device_id, &key, &request.target_price).await?;
    Ok(Json(alert))
}

/// Delete the product's alert and its notifications.
#[utoipa::path(
    delete, path = "/alerts/{productId}",
    params(("productId" = String, Path, pattern = "^[A-Za-z0-9]{10}$"), MarketplaceQuery),
    responses((status = 204, description = "The device has no alert for the product.")),
)]
pub async fn delete_alert(
    State(state): State<SharedState>,
    device_id: DeviceId,
    ProductPath(key): ProductPath,
) -> ApiResult<StatusCode> {
    alerts::delete_alert(&state.pool, device_id, &key).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Undo the deletion of the product's alert.
#[utoipa::path(
    post, path = "/alerts/{productId}/restoration", request_body = DeletedAlert,
    params(("productId" = String, Path, pattern = "^[A-Za-z0-9]{10}$"), MarketplaceQuery),
    responses(
        (status = 200, description = "The restored alert, or the existing one.", body = Alert),
        (status = 404, description = "productUnavailable"),
        (status = 409, description = "alertLimitReached"),
    ),
)]
pub async fn restore_alert(
    State(state): State<SharedState>,
    device_id: DeviceId,
    ProductPath(key): ProductPath,
    Json(deleted_alert): Json<DeletedAlert>,
) -> ApiResult<Json<Alert>> {
    let alert = alerts::restore_alert(&state.pool, device_id, &key, &deleted_alert).await?;
    Ok(Json(alert))
}
