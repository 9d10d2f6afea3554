use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::extractors::Json;
use crate::database::ping_database;
use crate::services::error::ApiResult;
use crate::state::SharedState;

#[derive(Serialize, ToSchema)]
pub struct Health {
    /// Always `ok`.
    status: &'static str,
}

/// Test whether the server can reach its database. HEAD works too.
#[utoipa::path(get, path = "/health", security(()), responses(
    (status = 200, description = "The server is ready.", body = Health),
))]
pub async fn get_health(State(state): State<SharedState>) -> ApiResult<Json<Health>> {
    ping_database(&state.pool).await?;
    Ok(Json(Health { status: "ok" }))
}
