use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::devices::DeviceId;

#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "event_name", rename_all = "camelCase")]
pub enum EventName {
    AppOpened,
    CheckStarted,
    CheckCompleted,
    CheckFailed,
    ShareReceived,
    ReviewsViewed,
    PriceChartViewed,
    AlertSaved,
    AlertDeleted,
    StoreOpened,
    ReportShared,
    NotificationOpened,
}

/// Adds one to today's count of the event, unless the device has opted out.
pub async fn record_event(pool: &PgPool, device_id: DeviceId, name: EventName) -> sqlx::Result<()> {
    // The lock makes a simultaneous deletion of the device a no-op, not a foreign key violation.
    sqlx::query!(
        "INSERT INTO events (device_id, name)
         SELECT id, $2 FROM devices WHERE id = $1 AND NOT analytics_opt_out FOR KEY SHARE
         ON CONFLICT (device_id, date, name) DO UPDATE SET event_count = events.event_count + 1",
        device_id.0,
        name as EventName,
    )
    .execute(pool)
    .await?;
    Ok(())
}
