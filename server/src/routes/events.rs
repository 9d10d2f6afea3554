use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::extractors::Json;
use crate::services::devices::DeviceId;
use crate::services::error::ApiResult;
use crate::services::events::{self, EventName};
use crate::state::SharedState;

#[derive(Deserialize, ToSchema)]
pub struct EventRequest {
    name: EventName,
}

/// Count a usage event.
#[utoipa::path(post, path = "/events", request_body = EventRequest, responses(
    (status = 204, description = "The event is counted, or dropped if the device has opted out."),
))]
pub async fn record_event(
    State(state): State<SharedState>,
    device_id: DeviceId,
    Json(request): Json<EventRequest>,
) -> ApiResult<StatusCode> {
    events::record_event(&state.pool, device_id, request.name).await?;
    Ok(StatusCode::NO_CONTENT)
}
