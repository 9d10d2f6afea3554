use axum::extract::State;
use axum::http::StatusCode;

use super::extractors::{ClientAddress, Json};
use crate::services::devices::{self, Device, DeviceId, DeviceRegistration, DeviceSettings};
use crate::services::error::ApiResult;
use crate::state::SharedState;

/// Register a device, or update the settings of a registered one.
#[utoipa::path(post, path = "/devices", security(()), request_body = DeviceRegistration, responses(
    (status = 200, description = "The device.", body = Device),
    (status = 429, description = "rateLimited"),
))]
pub async fn register_device(
    State(state): State<SharedState>,
    ClientAddress(address): ClientAddress,
    Json(registration): Json<DeviceRegistration>,
) -> ApiResult<Json<Device>> {
    let hourly_limit = state.config.max_registrations_per_hour;
    let device = devices::register_device(&state.pool, registration, address, hourly_limit).await?;
    Ok(Json(device))
}

/// Change the device's settings.
#[utoipa::path(patch, path = "/devices/me", request_body = DeviceSettings, responses(
    (status = 200, description = "The device.", body = Device),
))]
pub async fn update_device(
    State(state): State<SharedState>,
    device_id: DeviceId,
    Json(settings): Json<DeviceSettings>,
) -> ApiResult<Json<Device>> {
    let device = devices::update_device(&state.pool, device_id, settings).await?;
    Ok(Json(device))
}

/// Delete the device with its alerts, notifications and events.
#[utoipa::path(delete, path = "/devices/me", responses(
    (status = 204, description = "The device is deleted."),
))]
pub async fn delete_device(
    State(state): State<SharedState>,
    device_id: DeviceId,
) -> ApiResult<StatusCode> {
    devices::delete_device(&state.pool, device_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
