use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::extractors::{Json, Path};
use crate::services::devices::DeviceId;
use crate::services::error::ApiResult;
use crate::services::notifications::{self, Notification};
use crate::state::SharedState;

/// List the device's unacknowledged notifications, oldest first.
#[utoipa::path(get, path = "/notifications", responses(
    (status = 200, description = "The notifications.", body = Vec<Notification>),
))]
pub async fn list_notifications(
    State(state): State<SharedState>,
    device_id: DeviceId,
) -> ApiResult<Json<Vec<Notification>>> {
    let notifications = notifications::list_notifications(&state.pool, device_id).await?;
    Ok(Json(notifications))
}

/// Acknowledge a notification, so that it is not delivered again.
#[utoipa::path(delete, path = "/notifications/{id}", params(("id" = Uuid, Path)), responses(
    (status = 204, description = "The device has no such unacknowledged notification."),
))]
pub async fn acknowledge_notification(
    State(state): State<SharedState>,
    device_id: DeviceId,
    Path(notification_id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    notifications::acknowledge_notification(&state.pool, device_id, notification_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
