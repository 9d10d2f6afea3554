//! When each product's price is checked. A product is watched while it has any alert.

use sqlx::types::Text;
use sqlx::{PgExecutor, PgPool, PgTransaction};
use storefront::{Marketplace, ProductId, ProductKey};

use super::devices::DeviceId;
use super::products::build_key;

/// A watched product that goes unchecked for longer is overdue.
pub const MAX_UNCHECKED_HOURS: i32 = 6;
/// Leaves an hour for the queue and for retries.
const WATCHED_INTERVAL_HOURS: i32 = MAX_UNCHECKED_HOURS - 1;
/// Under 24, so that delays never skip a date.
const UNWATCHED_INTERVAL_HOURS: i32 = 23;
const DAYS_AFTER_SHOPPER_CHECK: i32 = 90;
/// The delay doubles with each unfinished attempt.
pub const FIRST_RETRY_MINUTES: i32 = 2;
const MAX_WATCHED_RETRY_MINUTES: i32 = 60;

pub async fn list_due_marketplaces(pool: &PgPool) -> sqlx::Result<Vec<Marketplace>> {
    sqlx::query!(
        r#"SELECT DISTINCT marketplace AS "marketplace: Text<Marketplace>" FROM products
           WHERE next_check_at <= now()"#,
    )
    .map(|row| row.marketplace.0)
    .fetch_all(pool)
    .await
}

/// Claims the most urgent due product of `marketplace`, unless its requests are paused.
///
/// The claim schedules the retry, so a check that fails or whose instance dies needs no cleanup.
/// An unwatched product is scheduled again only within the period after its last shopper check.
pub async fn claim_due_product(
    pool: &PgPool,
    marketplace: Marketplace,
) -> sqlx::Result<Option<ProductKey>> {
    let mut transaction = pool.begin().await?;
    let Some(product_id) = sqlx::query_scalar!(
        r#"SELECT product_id AS "product_id: Text<ProductId>" FROM products
           WHERE marketplace = $1 AND next_check_at <= now()
               AND NOT EXISTS (
                   SELECT FROM storefront_throttles WHERE scope = $1 AND paused_until > now())
           ORDER BY is_watched DESC, next_check_at
           LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED"#,
        marketplace.code(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    else {
        return Ok(None);
    };
    // A separate statement sees an alert that was saved just before the lock was taken.
    sqlx::query!(
        "UPDATE products SET
             check_attempt_count = check_attempt_count + 1,
             is_watched = has_alerts,
             next_check_at = CASE
                 WHEN has_alerts OR last_shopper_check_at > now() - make_interval(days => $6)
                 THEN now() + least(
                     make_interval(mins => $3 << least(check_attempt_count, 10)),
                     CASE WHEN has_alerts THEN make_interval(mins => $4)
                          ELSE make_interval(hours => $5) END)
             END
         FROM (SELECT EXISTS (SELECT FROM alerts WHERE marketplace = $1 AND product_id = $2)
                   AS has_alerts) AS watch_state
         WHERE marketplace = $1 AND product_id = $2",
        marketplace.code(),
        product_id.as_str(),
        FIRST_RETRY_MINUTES,
        MAX_WATCHED_RETRY_MINUTES,
        UNWATCHED_INTERVAL_HOURS,
        DAYS_AFTER_SHOPPER_CHECK,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Some(build_key(Text(marketplace), product_id)))
}

/// Records a finished check.
pub async fn schedule_next_check(
    transaction: &mut PgTransaction<'_>,
    key: &ProductKey,
) -> sqlx::Result<()> {
    // Locking first makes the update see an alert that is being saved at the same time.
    sqlx::query!(
        "SELECT FROM products WHERE marketplace = $1 AND product_id = $2 FOR NO KEY UPDATE",
        key.marketplace.code(),
        key.id.as_str(),
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "UPDATE products SET
             check_attempt_count = 0,
             unchecked_since = now(),
             is_watched = has_alerts,
             next_check_at = now() + CASE
                 WHEN has_alerts THEN make_interval(hours => $3)
                 WHEN last_shopper_check_at > now() - make_interval(days => $5)
                     THEN make_interval(hours => $4)
             END
         FROM (SELECT EXISTS (SELECT FROM alerts WHERE marketplace = $1 AND product_id = $2)
                   AS has_alerts) AS watch_state
         WHERE marketplace = $1 AND product_id = $2",
        key.marketplace.code(),
        key.id.as_str(),
        WATCHED_INTERVAL_HOURS,
        UNWATCHED_INTERVAL_HOURS,
        DAYS_AFTER_SHOPPER_CHECK,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Moves a product that has gained an alert to the watched interval.
pub async fn watch_product(executor: impl PgExecutor<'_>, key: &ProductKey) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE products SET
             is_watched = true,
             unchecked_since = now(),
             next_check_at = least(next_check_at, updated_at + make_interval(hours => $3))
         WHERE marketplace = $1 AND product_id = $2 AND NOT is_watched",
        key.marketplace.code(),
        key.id.as_str(),
        WATCHED_INTERVAL_HOURS,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Makes due the products whose price met the device's target while its alerts were paused, so
/// that a fresh price, not a stored one, triggers them.
pub async fn expedite_met_targets(
    executor: impl PgExecutor<'_>,
    device_id: DeviceId,
) -> sqlx::Result<()> {
    // SKIP LOCKED avoids a deadlock between two devices; a skipped product keeps its schedule.
    sqlx::query!(
        "UPDATE products SET next_check_at = least(next_check_at, now())
         WHERE (marketplace, product_id) IN (
             SELECT marketplace, product_id FROM products JOIN alerts USING (marketplace, product_id)
             WHERE device_id = $1 AND triggered_at IS NULL
                 AND offer_status = 'new' AND current_price <= target_price
             FOR NO KEY UPDATE OF products SKIP LOCKED)",
        device_id.0,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_watched_products(
    pool: &PgPool,
    marketplace: Marketplace,
) -> sqlx::Result<Vec<ProductKey>> {
    sqlx::query!(
        r#"SELECT DISTINCT product_id AS "id: Text<ProductId>" FROM alerts WHERE marketplace = $1"#,
        marketplace.code(),
    )
    .map(|row| build_key(Text(marketplace), row.id))
    .fetch_all(pool)
    .await
}

pub struct WatchCounts {
    pub marketplace: Marketplace,
    pub watched_count: i64,
    pub overdue_count: i64,
}

/// Returns one item per marketplace that has a watched product.
pub async fn count_watched_products(pool: &PgPool) -> sqlx::Result<Vec<WatchCounts>> {
    // is_watched stays set from the deletion of a product's last alert until its next claim.
    sqlx::query!(
        r#"SELECT marketplace AS "marketplace: Text<Marketplace>", count(*) AS "watched_count!",
               count(*) FILTER (WHERE unchecked_since < now() - make_interval(hours => $1))
                   AS "overdue_count!"
           FROM products
           WHERE is_watched
               AND (marketplace, product_id) IN (SELECT marketplace, product_id FROM alerts)
           GROUP BY marketplace ORDER BY marketplace"#,
        MAX_UNCHECKED_HOURS,
    )
    .map(|row| WatchCounts {
        marketplace: row.marketplace.0,
        watched_count: row.watched_count,
        overdue_count: row.overdue_count,
    })
    .fetch_all(pool)
    .await
}
