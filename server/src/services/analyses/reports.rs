//! An analysis as the API returns it: the stored result with the current product and prices.

use analysis::{AnalysisNote, Evidence, FlagCounts, Verdict};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::{Json, Text};
use storefront::{Marketplace, ProductId, ProductKey};
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{AnalysisError, AnalysisStage, AnalysisStatus, StoredResult};
use crate::services::devices::UnverifiedDeviceId;
use crate::services::error::{ApiError, ApiResult};
use crate::services::prices::PriceSummary;
use crate::services::products::{Product, ProductRow, ProductWithPrices};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Analysis {
    id: Uuid,
    /// Once ready, the product that the store served.
    #[schema(value_type = String)]
    product_id: ProductId,
    marketplace: Marketplace,
    /// Set only if the store served a different product.
    #[schema(required, value_type = Option<String>)]
    requested_product_id: Option<ProductId>,
    status: AnalysisStatus,
    /// Set exactly while pending.
    #[schema(required)]
    stage: Option<AnalysisStage>,
    #[schema(required)]
    error: Option<AnalysisError>,
    created_at: DateTime<Utc>,
    #[schema(required)]
    score: Option<u8>,
    #[schema(required)]
    verdict: Option<Verdict>,
    #[schema(required)]
    authenticity: Option<u8>,
    #[schema(required)]
    sentiment: Option<u8>,
    #[schema(required)]
    trend: Option<u8>,
    /// While pending, the reviews found so far.
    reviews_analysed: i32,
    flagged_count: u32,
    flag_counts: FlagCounts,
    /// Mean stars of the unflagged reviews.
    #[schema(required)]
    adjusted_rating: Option<f64>,
    #[schema(required)]
    note: Option<AnalysisNote>,
    /// Set when ready.
    #[schema(required)]
    evidence: Option<Evidence>,
    red_flags: Vec<RedFlag>,
    /// Set when ready, with the latest known values.
    #[schema(required)]
    product: Option<Product>,
    /// Set when ready, from the latest known prices.
    #[schema(required)]
    price_summary: Option<PriceSummary>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RedFlag {
    id: Uuid,
    analysis_id: Uuid,
    #[serde(flatten)]
    #[schema(inline)]
    details: analysis::RedFlag,
}

pub async fn read_analysis(
    pool: &PgPool,
    device_id: UnverifiedDeviceId,
    analysis_id: Uuid,
) -> ApiResult<Analysis> {
    load_analysis(pool, device_id, Some(analysis_id), None).await
}

/// Reads the product's latest ready analysis, whatever its age.
pub async fn read_latest_analysis(
    pool: &PgPool,
    device_id: UnverifiedDeviceId,
    key: &ProductKey,
) -> ApiResult<Analysis> {
    load_analysis(pool, device_id, None, Some(key)).await
}

/// Loads the analysis with `analysis_id`, or without one the latest ready analysis of `key`.
async fn load_analysis(
    pool: &PgPool,
    device_id: UnverifiedDeviceId,
    analysis_id: Option<Uuid>,
    key: Option<&ProductKey>,
) -> ApiResult<Analysis> {
    let row = sqlx::query!(
        r#"SELECT id, marketplace AS "marketplace: Text<Marketplace>",
               product_id AS "product_id: Text<ProductId>",
               nullif(requested_product_id, product_id) AS "requested_product_id: Text<ProductId>",
               status AS "status: AnalysisStatus", stage AS "stage: AnalysisStage",
               error AS "error: AnalysisError", created_at, review_count,
               result AS "result: Json<StoredResult>",
               (SELECT details FROM product_details AS details
                WHERE (marketplace, product_id) = (analyses.marketplace, analyses.product_id)
                    AND status = 'ready') AS "details: ProductRow",
               (SELECT last_seen_date = current_date FROM devices WHERE id = $4) AS was_seen_today
           FROM analyses
           WHERE id = coalesce($1, (
               SELECT id FROM analyses WHERE marketplace = $2 AND product_id = $3 AND status = 'ready'
               ORDER BY completed_at DESC LIMIT 1))"#,
        analysis_id,
        key.map(|key| key.marketplace.code()),
        key.map(|key| key.id.as_str()),
        device_id.0,
    )
    .fetch_optional(pool)
    .await?;
    let was_seen_today = row.as_ref().and_then(|row| row.was_seen_today);
    device_id.authenticate(pool, was_seen_today).await?;
    let row = row.ok_or(ApiError::AnalysisNotFound)?;

    let details = row.details.map(ProductWithPrices::from);
    let (summary, red_flags) = (row.result)
        .map(|Json(result)| (result.summary, result.red_flags))
        .unzip();
    let scores = summary.as_ref();
    Ok(Analysis {
        id: row.id,
        product_id: row.product_id.0,
        marketplace: row.marketplace.0,
        requested_product_id: row.requested_product_id.map(Text::into_inner),
        status: row.status,
        stage: row.stage,
        error: row.error,
        created_at: row.created_at,
        score: scores.and_then(|scores| scores.score),
        verdict: scores.and_then(|scores| scores.verdict),
        authenticity: scores.and_then(|scores| scores.authenticity),
        sentiment: scores.and_then(|scores| scores.sentiment),
        trend: scores.and_then(|scores| scores.trend),
        reviews_analysed: row.review_count,
        flagged_count: scores.map_or(0, |scores| scores.flagged_count),
        flag_counts: scores.map(|scores| scores.flag_counts).unwrap_or_default(),
        adjusted_rating: scores.and_then(|scores| scores.adjusted_rating),
        note: scores.and_then(|scores| scores.note),
        evidence: summary.map(|summary| summary.evidence),
        red_flags: identify_red_flags(row.id, red_flags.unwrap_or_default()),
        price_summary: details.as_ref().map(ProductWithPrices::summarize_prices),
        product: details.map(|details| details.product),
    })
}

/// A stored result never changes, so an ID derived from the index is stable.
fn identify_red_flags(analysis_id: Uuid, red_flags: Vec<analysis::RedFlag>) -> Vec<RedFlag> {
    std::iter::zip(0_u8.., red_flags)
        .map(|(index, details)| RedFlag {
            id: Uuid::new_v5(&analysis_id, &[index]),
            analysis_id,
            details,
        })
        .collect()
}
