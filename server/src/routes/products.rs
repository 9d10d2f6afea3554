use analysis::Topic;
use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;

use super::extractors::{Json, MarketplaceQuery, ProductPath, Query};
use crate::services::analyses::{Analysis, read_latest_analysis};
use crate::services::devices::UnverifiedDeviceId;
use crate::services::error::ApiResult;
use crate::services::prices::{self, PricePoint, PriceRange};
use crate::services::reviews::{ReviewFilter, ReviewPage, ReviewSort, read_review_page};
use crate::state::SharedState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReviewsQuery {
    /// Default: `mostHelpful`.
    sort: Option<ReviewSort>,
    /// Default: true.
    hide_flagged: Option<bool>,
    /// Selects the flagged reviews, whatever `hideFlagged` is. Default: false.
    only_flagged: Option<bool>,
    /// Selects the unflagged reviews that report the topic, whatever the other filters are.
    topic: Option<Topic>,
    /// The previous page's `nextCursor`.
    cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PricesQuery {
    /// Default: `1Y`.
    range: Option<PriceRange>,
}

/// Read the product's latest ready analysis, whatever its age.
#[utoipa::path(
    get, path = "/products/{id}/analysis",
    params(("id" = String, Path, pattern = "^[A-Za-z0-9]{10}$"), MarketplaceQuery),
    responses(
        (status = 200, description = "The analysis.", body = Analysis),
        (status = 404, description = "analysisNotFound"),
    ),
)]
pub async fn get_latest_analysis(
    State(state): State<SharedState>,
    device_id: UnverifiedDeviceId,
    ProductPath(key): ProductPath,
) -> ApiResult<Json<Analysis>> {
    Ok(Json(
        read_latest_analysis(&state.pool, device_id, &key).await?,
    ))
}

/// List the reviews of the product's latest ready analysis, 50 a page.
#[utoipa::path(
    get, path = "/products/{id}/reviews",
    params(("id" = String, Path, pattern = "^[A-Za-z0-9]{10}$"), MarketplaceQuery, ReviewsQuery),
    responses(
        (status = 200, description = "One page.", body = ReviewPage),
        (status = 404, description = "analysisNotFound"),
    ),
)]
pub async fn list_reviews(
    State(state): State<SharedState>,
    device_id: UnverifiedDeviceId,
    ProductPath(key): ProductPath,
    Query(query): Query<ReviewsQuery>,
) -> ApiResult<Json<ReviewPage>> {
    let filter = match (query.topic, query.only_flagged, query.hide_flagged) {
        (Some(topic), _, _) => ReviewFilter::Topic(topic),
        (None, Some(true), _) => ReviewFilter::Flagged,
        (None, _, Some(false)) => ReviewFilter::All,
        (None, _, _) => ReviewFilter::Unflagged,
    };
    let sort = query.sort.unwrap_or_default();
    let cursor = query.cursor.as_deref().map(str::parse).transpose()?;
    let page = read_review_page(&state.pool, device_id, &key, filter, sort, cursor).await?;
    Ok(Json(page))
}

/// List the product's daily prices in ascending date order. A missing date is a gap.
#[utoipa::path(
    get, path = "/products/{id}/prices",
    params(("id" = String, Path, pattern = "^[A-Za-z0-9]{10}$"), MarketplaceQuery, PricesQuery),
    responses(
        (status = 200, description = "The points.", body = Vec<PricePoint>),
        (status = 404, description = "productUnavailable"),
    ),
)]
pub async fn list_prices(
    State(state): State<SharedState>,
    device_id: UnverifiedDeviceId,
    ProductPath(key): ProductPath,
    Query(query): Query<PricesQuery>,
) -> ApiResult<Json<Vec<PricePoint>>> {
    let range = query.range.unwrap_or_default();
    Ok(Json(
        prices::list_prices(&state.pool, device_id, &key, range).await?,
    ))
}
