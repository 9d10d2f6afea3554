//! Undoes the deletion of an alert. The server keeps nothing of a deleted alert, so the app
//! supplies its fields.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, Utc};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::PgPool;
use storefront::ProductKey;
use utoipa::ToSchema;

use super::{ARMED_STATUSES, Alert, MAX_ARMED_ALERTS, commit_alert, lock_product, parse_price};
use crate::services::devices::{DeviceId, lock_device};
use crate::services::error::{ApiError, ApiResult};
use crate::services::money::MoneyInput;

/// A triggered alert also keeps its product watched, so restorations must not add them without
/// bound.
const MAX_TRIGGERED_ALERTS: i64 = 200;
const VALID_YEARS: RangeInclusive<i32> = 2000..=9999;

/// The fields that the alert had before its deletion.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeletedAlert {
    target_price: MoneyInput,
    created_at: DateTime<Utc>,
    triggered_at: Option<DateTime<Utc>>,
    triggered_price: Option<MoneyInput>,
}

/// Creates `alert` again, whatever the current price. An alert that the device already has for the
/// product is returned unchanged.
pub async fn restore_alert(
    pool: &PgPool,
    device_id: DeviceId,
    key: &ProductKey,
    alert: &DeletedAlert,
) -> ApiResult<Alert> {
    let target_price = parse_positive_price("targetPrice", &alert.target_price, key)?;
    let created_at = validate_time("createdAt", alert.created_at)?;
    let (triggered_at, triggered_price) = parse_trigger(alert, key)?.unzip();
    let (limit, statuses) = match triggered_at {
        Some(_) => (MAX_TRIGGERED_ALERTS, "triggered"),
        None => (MAX_ARMED_ALERTS, ARMED_STATUSES),
    };

    let mut transaction = pool.begin().await?;
    lock_device(&mut transaction, device_id).await?;
    lock_product(&mut transaction, key).await?;
    // FOR KEY SHARE keeps an existing alert from being deleted before it is loaded.
    let alert_id = sqlx::query_scalar!(
        r#"WITH existing AS (
               SELECT id FROM alerts WHERE device_id = $1 AND marketplace = $2 AND product_id = $3
               FOR KEY SHARE
           ), inserted AS (
               INSERT INTO alerts (device_id, marketplace, product_id, target_price, created_at,
                                   triggered_at, triggered_price)
               SELECT $1, $2, $3, $4, $5, $6::timestamptz, $7
               WHERE NOT EXISTS (SELECT FROM existing)
                   AND (SELECT count(*) FROM alerts
                        WHERE device_id = $1 AND (triggered_at IS NULL) = ($6 IS NULL)) < $8
               RETURNING id
           )
           SELECT id AS "id!" FROM existing UNION ALL SELECT id FROM inserted"#,
        device_id.0,
        key.marketplace.code(),
        key.id.as_str(),
        target_price,
        created_at,
        triggered_at,
        triggered_price,
        limit,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::AlertLimitReached { limit, statuses })?;
    commit_alert(transaction, device_id, key, alert_id).await
}

fn parse_trigger(
    alert: &DeletedAlert,
    key: &ProductKey,
) -> ApiResult<Option<(DateTime<Utc>, Decimal)>> {
    match (alert.triggered_at, &alert.triggered_price) {
        (None, None) => Ok(None),
        (Some(time), Some(price)) => Ok(Some((
            validate_time("triggeredAt", time)?,
            parse_positive_price("triggeredPrice", price, key)?,
        ))),
        _ => Err(ApiError::InvalidRequest(
            "triggeredAt and triggeredPrice must both be set or both be null".into(),
        )),
    }
}

fn parse_positive_price(field: &str, price: &MoneyInput, key: &ProductKey) -> ApiResult<Decimal> {
    let amount = parse_price(field, price, key)?;
    if amount <= Decimal::ZERO {
        return Err(ApiError::InvalidRequest(format!("{field} must be above 0")));
    }
    Ok(amount)
}

fn validate_time(field: &str, time: DateTime<Utc>) -> ApiResult<DateTime<Utc>> {
    if !VALID_YEARS.contains(&time.year()) {
        let (first, last) = VALID_YEARS.into_inner();
        return Err(ApiError::InvalidRequest(format!(
            "{field} must be in the years {first} to {last}"
        )));
    }
    Ok(time)
}
