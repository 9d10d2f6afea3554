use anyhow::Context;
use axum::extract::State;
use axum::http::Request;
use axum::http::header::{CACHE_CONTROL, X_CONTENT_TYPE_OPTIONS};
use axum::response::IntoResponse;
use tower_http::services::ServeFile;
use uuid::Uuid;

use super::extractors::Path;
use crate::services::error::{ApiError, ApiResult};
use crate::state::SharedState;

/// Read a product image, at the path in `Product.imageUrl`.
#[utoipa::path(get, path = "/images/{id}", security(()), params(("id" = Uuid, Path)), responses(
    (status = 200, description = "The image.",
        content(("image/jpeg"), ("image/png"), ("image/webp"), ("image/gif"))),
    (status = 404, description = "notFound"),
    (status = 503, description = "storefrontUnavailable, databaseUnavailable"),
))]
pub async fn get_image(
    State(state): State<SharedState>,
    Path(image_id): Path<Uuid>,
) -> ApiResult<impl IntoResponse> {
    let path = (state.image_cache)
        .load_image(&state.pool, &state.storefront, image_id)
        .await?;
    // An ID's image never changes, so conditional and range headers are not passed on.
    let response = ServeFile::new(path).try_call(Request::new(())).await;
    let response = response.context("cannot read a cached image")?;
    if !response.status().is_success() {
        return Err(ApiError::NotFound);
    }
    let headers = [
        (CACHE_CONTROL, "public, max-age=31536000, immutable"),
        (X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((headers, response))
}
