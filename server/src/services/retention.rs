//! Deletes what no request needs any more. Products, reviews and price points are never deleted.
//!
//! Every statement skips locked rows, so it cannot deadlock with a request or another instance.

use sqlx::PgPool;

const EVENT_DAYS: i32 = 90;
const ACKNOWLEDGED_NOTIFICATION_DAYS: i32 = 7;
/// Longer than the report cache, and than any client holds an analysis ID or a review cursor.
const OBSOLETE_ANALYSIS_DAYS: i32 = 7;
/// A deleted device that returns registers again and loses nothing.
const IDLE_DEVICE_DAYS: i32 = 180;

pub async fn delete_expired_data(pool: &PgPool) -> sqlx::Result<()> {
    let event_count = delete_old_events(pool).await?;
    let notification_count = delete_acknowledged_notifications(pool).await?;
    let analysis_count = delete_obsolete_analyses(pool).await?;
    let device_count = delete_idle_devices(pool).await?;
    tracing::info!(
        event_count,
        notification_count,
        analysis_count,
        device_count,
        "deleted expired data"
    );
    Ok(())
}

async fn delete_old_events(pool: &PgPool) -> sqlx::Result<u64> {
    let query = sqlx::query!(
        "DELETE FROM events WHERE (device_id, date, name) IN (
             SELECT device_id, date, name FROM events WHERE date < current_date - $1::integer
             FOR UPDATE SKIP LOCKED)",
        EVENT_DAYS,
    );
    Ok(query.execute(pool).await?.rows_affected())
}

async fn delete_acknowledged_notifications(pool: &PgPool) -> sqlx::Result<u64> {
    let query = sqlx::query!(
        "DELETE FROM notifications WHERE id IN (
             SELECT id FROM notifications WHERE acknowledged_at < now() - make_interval(days => $1)
             FOR UPDATE SKIP LOCKED)",
        ACKNOWLEDGED_NOTIFICATION_DAYS,
    );
    Ok(query.execute(pool).await?.rows_affected())
}

/// An analysis is obsolete from the time that it failed or that a newer one of its product was
/// ready, so a product's latest ready analysis stays whatever its age.
async fn delete_obsolete_analyses(pool: &PgPool) -> sqlx::Result<u64> {
    let query = sqlx::query!(
        "DELETE FROM analyses WHERE id IN (
             SELECT id FROM analyses AS older
             WHERE completed_at < now() - make_interval(days => $1)
                 AND (status = 'failed' OR completed_at < (
                     SELECT max(completed_at) FROM analyses
                     WHERE (marketplace, product_id) = (older.marketplace, older.product_id)
                         AND status = 'ready' AND completed_at < now() - make_interval(days => $1)))
             FOR UPDATE SKIP LOCKED)",
        OBSOLETE_ANALYSIS_DAYS,
    );
    Ok(query.execute(pool).await?.rows_affected())
}

/// A request updates `last_seen_date` before it can save an alert, and taking the lock reads that
/// column again, so no new alert is lost.
async fn delete_idle_devices(pool: &PgPool) -> sqlx::Result<u64> {
    let query = sqlx::query!(
        "DELETE FROM devices WHERE id IN (
             SELECT id FROM devices
             WHERE last_seen_date < current_date - $1::integer
                 AND NOT EXISTS (SELECT FROM alerts WHERE device_id = devices.id)
             FOR UPDATE SKIP LOCKED)",
        IDLE_DEVICE_DAYS,
    );
    Ok(query.execute(pool).await?.rows_affected())
}
