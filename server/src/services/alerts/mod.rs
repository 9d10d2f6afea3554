//! Price alerts. Saving arms an alert, an observed price at or below the target triggers it, and
//! an armed alert is watching or paused according to its device's push token.

mod restoration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::{PgExecutor, PgPool, PgTransaction};
use storefront::{Marketplace, ProductId, ProductKey};
use utoipa::ToSchema;
use uuid::Uuid;

use super::devices::{DeviceId, lock_device};
use super::error::{ApiError, ApiResult};
use super::live_updates::announce_alert_changes;
use super::money::{Money, MoneyInput};
use super::price_schedule::watch_product;
use super::prices::PricePoint;
use super::products::{Product, ProductRow, ProductWithPrices};

pub use restoration::{DeletedAlert, restore_alert};

const MAX_ARMED_ALERTS: i64 = 50;
const ARMED_STATUSES: &str = "watching or paused";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum AlertStatus {
    Watching,
    Triggered,
    Paused,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    id: Uuid,
    #[schema(value_type = String)]
    product_id: ProductId,
    marketplace: Marketplace,
    target_price: Money,
    status: AlertStatus,
    created_at: DateTime<Utc>,
    #[schema(required)]
    triggered_at: Option<DateTime<Utc>>,
    #[schema(required)]
    triggered_price: Option<Money>,
    product: Product,
    sparkline: Vec<PricePoint>,
}

/// Creates the device's alert for the product, or gives it a new target and arms it again.
pub async fn save_alert(
    pool: &PgPool,
    device_id: DeviceId,
    key: &ProductKey,
    target_price: &MoneyInput,
) -> ApiResult<Alert> {
    let target_price = parse_price("targetPrice", target_price, key)?;

    let mut transaction = pool.begin().await?;
    // Without this lock, simultaneous saves could all count 49 alerts.
    lock_device(&mut transaction, device_id).await?;
    let current_price = lock_product(&mut transaction, key)
        .await?
        .ok_or(ApiError::PriceUnavailable)?;
    if target_price <= Decimal::ZERO || target_price >= current_price {
        return Err(ApiError::TargetNotBelowPrice);
    }
    let alert_id = sqlx::query_scalar!(
        "INSERT INTO alerts (device_id, marketplace, product_id, target_price)
         SELECT $1, $2, $3, $4
         WHERE (SELECT count(*) FROM alerts
                WHERE device_id = $1 AND triggered_at IS NULL
                    AND (marketplace, product_id) <> ($2, $3)) < $5
         ON CONFLICT (device_id, marketplace, product_id) DO UPDATE
         SET target_price = excluded.target_price, triggered_at = NULL, triggered_price = NULL
         RETURNING id",
        device_id.0,
        key.marketplace.code(),
        key.id.as_str(),
        target_price,
        MAX_ARMED_ALERTS,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::AlertLimitReached {
        limit: MAX_ARMED_ALERTS,
        statuses: ARMED_STATUSES,
    })?;
    commit_alert(transaction, device_id, key, alert_id).await
}

/// Returns the device's alerts, newest first, with one query however many there are.
pub async fn list_alerts(pool: &PgPool, device_id: DeviceId) -> sqlx::Result<Vec<Alert>> {
    load_alerts(pool, device_id, None).await
}

/// Deletes the alert, if it exists, with its notifications.
pub async fn delete_alert(
    pool: &PgPool,
    device_id: DeviceId,
    key: &ProductKey,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let device_ids = sqlx::query_scalar!(
        "DELETE FROM alerts WHERE device_id = $1 AND marketplace = $2 AND product_id = $3
         RETURNING device_id",
        device_id.0,
        key.marketplace.code(),
        key.id.as_str(),
    )
    .fetch_all(&mut *transaction)
    .await?;
    announce_alert_changes(&mut *transaction, &device_ids).await?;
    transaction.commit().await
}

/// Triggers the watching alerts that `price` meets and writes one notification for each. Only the
/// transaction that changes an alert's row writes its notification.
pub async fn trigger_alerts(
    transaction: &mut PgTransaction<'_>,
    key: &ProductKey,
    price: Decimal,
) -> sqlx::Result<()> {
    let device_ids = sqlx::query_scalar!(
        "WITH triggered AS (
             UPDATE alerts SET triggered_at = now(), triggered_price = $3
             FROM devices
             WHERE marketplace = $1 AND product_id = $2 AND triggered_at IS NULL
                 AND target_price >= $3 AND devices.id = device_id AND push_token IS NOT NULL
             RETURNING alerts.id, device_id, target_price
         ), outbox AS (
             INSERT INTO notifications (alert_id, price, target_price)
             SELECT id, $3, target_price FROM triggered
         )
         SELECT device_id FROM triggered",
        key.marketplace.code(),
        key.id.as_str(),
        price,
    )
    .fetch_all(&mut **transaction)
    .await?;
    announce_alert_changes(&mut **transaction, &device_ids).await
}

/// Marks the product as watched, announces the change, commits, and returns the alert `alert_id`.
async fn commit_alert(
    mut transaction: PgTransaction<'_>,
    device_id: DeviceId,
    key: &ProductKey,
    alert_id: Uuid,
) -> ApiResult<Alert> {
    watch_product(&mut *transaction, key).await?;
    announce_alert_changes(&mut *transaction, &[device_id.0]).await?;
    let mut alerts = load_alerts(&mut *transaction, device_id, Some(alert_id)).await?;
    transaction.commit().await?;
    Ok(alerts.pop().context("the saved alert is missing")?)
}

fn parse_price(field: &str, price: &MoneyInput, key: &ProductKey) -> ApiResult<Decimal> {
    price
        .parse_amount(key.marketplace.currency())
        .map_err(|error| ApiError::InvalidRequest(format!("{field} {error}")))
}

/// Returns the price of the product's new offer, if it has one. The lock keeps another price from
/// being stored before the alert is.
async fn lock_product(
    transaction: &mut PgTransaction<'_>,
    key: &ProductKey,
) -> ApiResult<Option<Decimal>> {
    sqlx::query_scalar!(
        "SELECT CASE WHEN offer_status = 'new' THEN current_price END FROM products
         WHERE marketplace = $1 AND product_id = $2 FOR NO KEY UPDATE",
        key.marketplace.code(),
        key.id.as_str(),
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(ApiError::ProductUnavailable)
}

async fn load_alerts(
    executor: impl PgExecutor<'_>,
    device_id: DeviceId,
    only_alert_id: Option<Uuid>,
) -> sqlx::Result<Vec<Alert>> {
    sqlx::query!(
        r#"SELECT alerts.id, target_price, alerts.created_at, triggered_at, triggered_price,
               push_token IS NOT NULL AS "has_push_token!",
               (SELECT details FROM product_details AS details
                WHERE (marketplace, product_id) = (alerts.marketplace, alerts.product_id))
                   AS "details!: ProductRow"
           FROM alerts JOIN devices ON devices.id = device_id
           WHERE device_id = $1 AND alerts.id = coalesce($2, alerts.id)
           ORDER BY alerts.created_at DESC, alerts.id"#,
        device_id.0,
        only_alert_id,
    )
    .map(|row| {
        let ProductWithPrices { product, history } = row.details.into();
        let to_money = |amount| Money::new(amount, product.marketplace.currency());
        Alert {
            id: row.id,
            product_id: product.id.clone(),
            marketplace: product.marketplace,
            target_price: to_money(row.target_price),
            status: match (row.triggered_at, row.has_push_token) {
                (Some(_), _) => AlertStatus::Triggered,
                (None, true) => AlertStatus::Watching,
                (None, false) => AlertStatus::Paused,
            },
            created_at: row.created_at,
            triggered_at: row.triggered_at,
            triggered_price: row.triggered_price.map(to_money),
            sparkline: history.build_sparkline(),
            product,
        }
    })
    .fetch_all(executor)
    .await
}
