//! The queue of pending analyses.
//!
//! A worker holds a short lease and renews it while it runs, so another instance takes over soon
//! after a crash. Every write names the claim's attempt, so a worker that lost its lease writes
//! nothing.

use std::time::Duration;

use sqlx::types::{Json, Text};
use sqlx::{PgPool, PgTransaction};
use storefront::{Marketplace, ProductId, ProductKey};
use tokio::time::Instant;
use uuid::Uuid;

use super::model::{AnalysisError, AnalysisStage, StoredResult};
use crate::database::convert_seconds;
use crate::services::products::build_key;
use crate::services::reviews::{ReviewLists, store_review_lists};

pub const ANALYSES_CHANNEL: &str = "analysis_enqueued";
pub const LEASE_DURATION: Duration = Duration::from_secs(5);
const MAX_ATTEMPT_COUNT: i32 = 3;

pub struct Claim {
    pub analysis_id: Uuid,
    /// The requested product.
    pub key: ProductKey,
    pub deadline: Instant,
    attempt_count: i32,
}

/// The workers of all instances wake when `transaction` commits.
pub async fn enqueue_analysis(
    transaction: &mut PgTransaction<'_>,
    key: &ProductKey,
    timeout: Duration,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "WITH analysis AS (
             INSERT INTO analyses (marketplace, requested_product_id, product_id, deadline_at)
             VALUES ($1, $2, $2, now() + make_interval(secs => $3))
             RETURNING id
         )
         SELECT id FROM analysis, pg_notify($4, '')",
        key.marketplace.code(),
        key.id.as_str(),
        timeout.as_secs_f64(),
        ANALYSES_CHANNEL,
    )
    .fetch_one(&mut **transaction)
    .await
}

/// Claims the oldest pending analysis that no worker holds.
pub async fn claim_analysis(pool: &PgPool) -> sqlx::Result<Option<Claim>> {
    sqlx::query!(
        r#"UPDATE analyses SET
               attempt_count = attempt_count + 1,
               lease_expires_at = now() + make_interval(secs => $1)
           WHERE id = (
               SELECT id FROM analyses
               WHERE status = 'pending' AND lease_expires_at <= now() AND deadline_at > now()
                   AND attempt_count < $2
               ORDER BY created_at LIMIT 1 FOR UPDATE SKIP LOCKED)
           RETURNING id, marketplace AS "marketplace: Text<Marketplace>",
               requested_product_id AS "product_id: Text<ProductId>", attempt_count,
               date_part('epoch', deadline_at - now()) AS "remaining_seconds!""#,
        LEASE_DURATION.as_secs_f64(),
        MAX_ATTEMPT_COUNT,
    )
    .map(|row| Claim {
        analysis_id: row.id,
        key: build_key(row.marketplace, row.product_id),
        deadline: Instant::now() + convert_seconds(row.remaining_seconds),
        attempt_count: row.attempt_count,
    })
    .fetch_optional(pool)
    .await
}

/// Fails the analyses that are past their deadline or whose last attempt was abandoned, and returns
/// their count. One that was still waiting for its page fails with `storefrontUnavailable`.
pub async fn fail_abandoned_analyses(pool: &PgPool) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "UPDATE analyses SET
             status = 'failed', stage = NULL, completed_at = now(),
             error = CASE WHEN stage = 'fetchingProduct' AND attempt_count < $1
                          THEN 'storefrontUnavailable' ELSE 'internal' END::analysis_error
         WHERE id IN (
             SELECT id FROM analyses
             WHERE status = 'pending'
                 AND (deadline_at <= now() OR (attempt_count >= $1 AND lease_expires_at <= now()))
             FOR UPDATE SKIP LOCKED)",
        MAX_ATTEMPT_COUNT,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected())
}

pub struct QueueStatus {
    pub pending_count: i64,
    /// The age of the oldest pending analysis, or 0 without one.
    pub max_age_seconds: f64,
}

pub async fn read_queue_status(pool: &PgPool) -> sqlx::Result<QueueStatus> {
    sqlx::query_as!(
        QueueStatus,
        r#"SELECT count(*) AS "pending_count!",
               coalesce(date_part('epoch', now() - min(created_at)), 0) AS "max_age_seconds!"
           FROM analyses WHERE status = 'pending'"#,
    )
    .fetch_one(pool)
    .await
}

impl Claim {
    /// Returns false if the claim is no longer held.
    pub async fn renew_lease(&self, pool: &PgPool) -> sqlx::Result<bool> {
        let result = sqlx::query!(
            "UPDATE analyses SET lease_expires_at = now() + make_interval(secs => $3)
             WHERE id = $1 AND attempt_count = $2 AND status = 'pending'",
            self.analysis_id,
            self.attempt_count,
            LEASE_DURATION.as_secs_f64(),
        )
        .execute(pool)
        .await?;
        Ok(result.rows_affected() > 0)
    }

    pub async fn report_stage(
        &self,
        pool: &PgPool,
        stage: AnalysisStage,
        review_count: usize,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE analyses SET stage = $3, review_count = $4
             WHERE id = $1 AND attempt_count = $2 AND status = 'pending'",
            self.analysis_id,
            self.attempt_count,
            stage as AnalysisStage,
            review_count as i32,
        )
        .execute(pool)
        .await?;
        Ok(())
    }

    /// Publishes the result and its review lists together.
    pub async fn complete(
        &self,
        pool: &PgPool,
        served_id: &ProductId,
        result: &StoredResult,
        lists: &ReviewLists,
    ) -> sqlx::Result<()> {
        let mut transaction = pool.begin().await?;
        let update = sqlx::query!(
            "UPDATE analyses SET
                 status = 'ready', stage = NULL, completed_at = now(), product_id = $3, result = $4,
                 review_count = $5
             WHERE id = $1 AND attempt_count = $2 AND status = 'pending'",
            self.analysis_id,
            self.attempt_count,
            served_id.as_str(),
            Json(result) as _,
            result.summary.reviews_analysed.cast_signed(),
        )
        .execute(&mut *transaction)
        .await?;
        if update.rows_affected() > 0 {
            store_review_lists(&mut transaction, self.analysis_id, lists).await?;
        }
        transaction.commit().await
    }

    pub async fn fail(&self, pool: &PgPool, error: AnalysisError) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE analyses SET status = 'failed', stage = NULL, completed_at = now(), error = $3
             WHERE id = $1 AND attempt_count = $2 AND status = 'pending'",
            self.analysis_id,
            self.attempt_count,
            error as AnalysisError,
        )
        .execute(pool)
        .await?;
        Ok(())
    }
}
