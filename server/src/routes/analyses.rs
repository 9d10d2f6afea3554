use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::extractors::{ClientAddress, Json, Path};
use crate::services::analyses::{
    self, Analysis, AnalysisReference, AnalysisRequest, AnalysisStatus,
};
use crate::services::devices::{DeviceId, UnverifiedDeviceId};
use crate::services::error::ApiResult;
use crate::services::rate_limits::Counter;
use crate::state::SharedState;

/// Check a product.
#[utoipa::path(post, path = "/analyses", request_body = AnalysisRequest, responses(
    (status = 200, description = "A ready analysis under 24 hours old.", body = AnalysisReference),
    (status = 202, description = "A pending analysis to poll.", body = AnalysisReference),
    (status = 422, description = "unsupportedLink"),
    (status = 429, description = "refreshCooldownActive, rateLimited"),
    (status = 503, description = "storefrontUnavailable, databaseUnavailable"),
))]
pub async fn request_analysis(
    State(state): State<SharedState>,
    device_id: DeviceId,
    ClientAddress(address): ClientAddress,
    Json(request): Json<AnalysisRequest>,
) -> ApiResult<(StatusCode, Json<AnalysisReference>)> {
    let (pool, storefront) = (&state.pool, &state.storefront);
    let limits = [
        (
            Counter::DeviceChecks(device_id),
            state.config.max_checks_per_hour,
        ),
        (
            Counter::AddressChecks(address),
            state.config.max_address_checks_per_hour,
        ),
    ];
    let reference = analyses::request_analysis(pool, storefront, &request, &limits).await?;
    let status = match reference.status {
        AnalysisStatus::Ready => StatusCode::OK,
        _ => StatusCode::ACCEPTED,
    };
    Ok((status, Json(reference)))
}

/// Read an analysis: its stage while pending, then its report or its error.
#[utoipa::path(get, path = "/analyses/{id}", params(("id" = Uuid, Path)), responses(
    (status = 200, description = "The analysis.", body = Analysis),
    (status = 404, description = "analysisNotFound"),
))]
pub async fn get_analysis(
    State(state): State<SharedState>,
    device_id: UnverifiedDeviceId,
    Path(analysis_id): Path<Uuid>,
) -> ApiResult<Json<Analysis>> {
    Ok(Json(
        analyses::read_analysis(&state.pool, device_id, analysis_id).await?,
    ))
}
