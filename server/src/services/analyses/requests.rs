//! Turns a link into an analysis: a cached one, a pending one or a new one.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::types::Text;
use sqlx::{PgConnection, PgExecutor, PgPool};
use storefront::{FetchError, Link, Marketplace, ProductId, ProductKey, ShortLink, parse_link};
use tokio::time::Instant;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::AnalysisStatus;
use super::queue::enqueue_analysis;
use crate::database::AdvisoryLock;
use crate::services::error::{ApiError, ApiResult};
use crate::services::rate_limits::{Counter, count_request};
use crate::services::storefront_access::{Storefront, StorefrontError};

/// From the request to a ready or failed analysis. The app times out after 30 s.
const CHECK_TIMEOUT: Duration = Duration::from_secs(27);
const SHORT_LINK_TIMEOUT: Duration = Duration::from_secs(8);
const CACHE_HOURS: i32 = 24;
const REFRESH_COOLDOWN_MINUTES: i32 = 10;

#[derive(Deserialize, ToSchema)]
pub struct AnalysisRequest {
    /// A product link or a short link, alone or within shared text.
    url: String,
    /// Analyse the product again even if a report under 24 hours old exists.
    #[serde(default)]
    refresh: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnalysisReference {
    id: Uuid,
    pub status: AnalysisStatus,
    #[schema(value_type = String)]
    product_id: ProductId,
    marketplace: Marketplace,
}

impl AnalysisReference {
    fn for_pending(id: Uuid, key: &ProductKey) -> Self {
        Self {
            id,
            status: AnalysisStatus::Pending,
            product_id: key.id.clone(),
            marketplace: key.marketplace,
        }
    }
}

/// A call that causes a store request counts once towards each of `hourly_limits`.
pub async fn request_analysis(
    pool: &PgPool,
    storefront: &Storefront,
    request: &AnalysisRequest,
    hourly_limits: &[(Counter, i32)],
) -> ApiResult<AnalysisReference> {
    let started_at = Instant::now();
    let (key, is_counted) = match parse_link(&request.url).map_err(|_| ApiError::UnsupportedLink)? {
        Link::Product(key) => (key, false),
        Link::Short(link) => {
            count_check(&mut *pool.acquire().await?, hourly_limits).await?;
            (resolve_short_link(storefront, &link).await?, true)
        }
    };
    if let Some(reference) = find_reusable_analysis(pool, &key, request.refresh).await? {
        return Ok(reference);
    }

    // Of simultaneous requests, the first creates the analysis and the others then find it.
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock($1, hashtext($2))",
        AdvisoryLock::AnalysisCreation as i32,
        key.to_url(),
    )
    .execute(&mut *transaction)
    .await?;
    if let Some(reference) =
        find_reusable_analysis(&mut *transaction, &key, request.refresh).await?
    {
        return Ok(reference);
    }
    if !is_counted {
        count_check(&mut transaction, hourly_limits).await?;
    }
    let timeout = CHECK_TIMEOUT.saturating_sub(started_at.elapsed());
    let id = enqueue_analysis(&mut transaction, &key, timeout).await?;
    transaction.commit().await?;
    Ok(AnalysisReference::for_pending(id, &key))
}

async fn count_check(
    connection: &mut PgConnection,
    hourly_limits: &[(Counter, i32)],
) -> ApiResult<()> {
    for &(counter, limit) in hourly_limits {
        count_request(&mut *connection, counter, limit).await?;
    }
    Ok(())
}

async fn resolve_short_link(storefront: &Storefront, link: &ShortLink) -> ApiResult<ProductKey> {
    let deadline = Instant::now() + SHORT_LINK_TIMEOUT;
    let result = storefront.resolve_short_link(link, deadline).await;
    result.map_err(|error| match error {
        StorefrontError::Fetch(
            FetchError::NotFound | FetchError::UnsupportedTarget | FetchError::TooManyRedirects,
        ) => ApiError::UnsupportedLink,
        StorefrontError::Database(error) => error.into(),
        error => {
            tracing::warn!(%error, "cannot resolve a short link");
            ApiError::StorefrontUnavailable
        }
    })
}

/// Returns `None` if a new analysis is needed, and fails if the cooldown forbids one.
///
/// The cache is keyed by the requested product. The cooldown also starts when the product was
/// served for another link, because the app refreshes a report by the served product's URL.
async fn find_reusable_analysis(
    executor: impl PgExecutor<'_>,
    key: &ProductKey,
    is_refresh: bool,
) -> ApiResult<Option<AnalysisReference>> {
    // One statement, so that an analysis that completes meanwhile is seen as pending or as ready.
    let row = sqlx::query!(
        r#"SELECT pending.id AS "pending_id?", cached.id AS "cached_id?",
               cached.product_id AS "served_id?: Text<ProductId>",
               ceil(date_part('epoch', greatest(cached.completed_at, served.completed_at)
                   + make_interval(mins => $4) - now()))::integer AS cooldown_seconds
           FROM (SELECT max(completed_at) AS completed_at FROM analyses
                 WHERE marketplace = $1 AND product_id = $2 AND status = 'ready') AS served
           LEFT JOIN analyses AS pending ON pending.marketplace = $1
               AND pending.requested_product_id = $2 AND pending.status = 'pending'
           LEFT JOIN (SELECT id, product_id, completed_at FROM analyses
                      WHERE marketplace = $1 AND requested_product_id = $2 AND status = 'ready'
                          AND completed_at > now() - make_interval(hours => $3)
                      ORDER BY completed_at DESC LIMIT 1) AS cached ON true"#,
        key.marketplace.code(),
        key.id.as_str(),
        CACHE_HOURS,
        REFRESH_COOLDOWN_MINUTES,
    )
    .fetch_one(executor)
    .await?;

    if !is_refresh && let Some((id, served_id)) = row.cached_id.zip(row.served_id) {
        return Ok(Some(AnalysisReference {
            id,
            status: AnalysisStatus::Ready,
            product_id: served_id.0,
            marketplace: key.marketplace,
        }));
    }
    if let Some(id) = row.pending_id {
        return Ok(Some(AnalysisReference::for_pending(id, key)));
    }
    match row.cooldown_seconds {
        Some(retry_after_seconds) if is_refresh && retry_after_seconds > 0 => {
            Err(ApiError::RefreshCooldownActive {
                retry_after_seconds,
            })
        }
        _ => Ok(None),
    }
}
