//! The outbox that `alerts::trigger_alerts` writes.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Text;
use storefront::{Marketplace, ProductId};
use utoipa::ToSchema;
use uuid::Uuid;

use super::devices::DeviceId;
use super::money::Money;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    #[schema(value_type = String)]
    product_id: ProductId,
    marketplace: Marketplace,
    product_title: String,
    currency: &'static str,
    price: Money,
    target_price: Money,
    created_at: DateTime<Utc>,
}

/// Returns the device's unacknowledged notifications, oldest first.
pub async fn list_notifications(
    pool: &PgPool,
    device_id: DeviceId,
) -> sqlx::Result<Vec<Notification>> {
    sqlx::query!(
        r#"SELECT notification.id, marketplace AS "marketplace: Text<Marketplace>",
               product_id AS "product_id: Text<ProductId>", title, price,
               notification.target_price, notification.created_at
           FROM notifications AS notification
           JOIN alerts ON alerts.id = alert_id
           JOIN products USING (marketplace, product_id)
           WHERE device_id = $1 AND acknowledged_at IS NULL
           ORDER BY notification.created_at, notification.id"#,
        device_id.0,
    )
    .map(|row| {
        let currency = row.marketplace.currency();
        Notification {
            id: row.id,
            product_id: row.product_id.0,
            marketplace: row.marketplace.0,
            product_title: row.title,
            currency,
            price: Money::new(row.price, currency),
            target_price: Money::new(row.target_price, currency),
            created_at: row.created_at,
        }
    })
    .fetch_all(pool)
    .await
}

/// Does nothing for an unknown notification or another device's.
pub async fn acknowledge_notification(
    pool: &PgPool,
    device_id: DeviceId,
    notification_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET acknowledged_at = now()
         FROM alerts
         WHERE notifications.id = $2 AND acknowledged_at IS NULL
             AND alerts.id = alert_id AND device_id = $1",
        device_id.0,
        notification_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}
