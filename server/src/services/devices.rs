use std::net::IpAddr;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::{Uuid, Version};

use super::error::{ApiError, ApiResult};
use super::live_updates::announce_alert_changes;
use super::price_schedule::expedite_met_targets;
use super::rate_limits::{Counter, count_request, delete_counter};

const MAX_PUSH_TOKEN_LENGTH: usize = 512;

/// The only credential. It implements neither `Debug` nor `Display`, which keeps it out of logs.
#[derive(Clone, Copy, PartialEq, Eq, Hash, Deserialize)]
pub struct DeviceId(pub Uuid);

/// A request's device ID before its lookup. The most frequent reads save two round trips by doing
/// the lookup within their own query, whose result they pass to `authenticate`.
#[derive(Clone, Copy)]
pub struct UnverifiedDeviceId(pub Uuid);

impl UnverifiedDeviceId {
    /// `was_seen_today` is the result of an earlier lookup, if any. Any value but `Some(true)`
    /// takes a lookup of its own.
    pub async fn authenticate(
        self,
        pool: &PgPool,
        was_seen_today: Option<bool>,
    ) -> ApiResult<DeviceId> {
        let device_id = DeviceId(self.0);
        if was_seen_today != Some(true) {
            authenticate_device(pool, device_id).await?;
        }
        Ok(device_id)
    }
}

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "platform", rename_all = "camelCase")]
pub enum Platform {
    Ios,
    Android,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Device {
    platform: Platform,
    has_push_token: bool,
    analytics_opt_out: bool,
    created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct DeviceRegistration {
    /// A version 4 UUID that the app generates.
    #[schema(value_type = Uuid)]
    id: DeviceId,
    platform: Platform,
    #[serde(flatten)]
    settings: DeviceSettings,
}

/// An omitted field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceSettings {
    /// A token resumes the device's paused alerts; `null` pauses its watching alerts.
    #[serde(default, with = "double_option")]
    #[schema(value_type = Option<String>, min_length = 1, max_length = 512, pattern = "^[!-~]+$")]
    push_token: Option<Option<String>>,
    analytics_opt_out: Option<bool>,
}

/// Creates the device, or updates it if it exists. Only a new device counts towards
/// `hourly_limit`.
pub async fn register_device(
    pool: &PgPool,
    registration: DeviceRegistration,
    client_address: IpAddr,
    hourly_limit: i32,
) -> ApiResult<Device> {
    let device_id = registration.id;
    if device_id.0.get_version() != Some(Version::Random) {
        return Err(ApiError::InvalidRequest(
            "id must be a version 4 UUID".into(),
        ));
    }
    validate_settings(&registration.settings)?;

    let mut transaction = pool.begin().await?;
    let insertion = sqlx::query!(
        "INSERT INTO devices (id, platform, analytics_opt_out) VALUES ($1, $2, false)
         ON CONFLICT (id) DO NOTHING",
        device_id.0,
        registration.platform as Platform,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() > 0 {
        let counter = Counter::Registrations(client_address);
        count_request(&mut *transaction, counter, hourly_limit).await?;
    }
    let device = apply_settings(&mut transaction, device_id, registration.settings).await?;
    transaction.commit().await?;
    Ok(device)
}

pub async fn update_device(
    pool: &PgPool,
    device_id: DeviceId,
    settings: DeviceSettings,
) -> ApiResult<Device> {
    validate_settings(&settings)?;
    let mut transaction = pool.begin().await?;
    let device = apply_settings(&mut transaction, device_id, settings).await?;
    transaction.commit().await?;
    Ok(device)
}

/// Deletes the device with its alerts, notifications, events and check counter.
pub async fn delete_device(pool: &PgPool, device_id: DeviceId) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("DELETE FROM devices WHERE id = $1", device_id.0)
        .execute(&mut *transaction)
        .await?;
    delete_counter(&mut *transaction, Counter::DeviceChecks(device_id)).await?;
    announce_alert_changes(&mut *transaction, &[device_id.0]).await?;
    transaction.commit().await
}

/// Fails unless the device is registered. Writes at most once a day, to record that it was seen.
pub async fn authenticate_device(pool: &PgPool, device_id: DeviceId) -> ApiResult<()> {
    let was_seen_today = sqlx::query_scalar!(
        r#"SELECT last_seen_date = current_date AS "was_seen_today!" FROM devices WHERE id = $1"#,
        device_id.0,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::UnknownDevice)?;
    if !was_seen_today {
        sqlx::query!(
            "UPDATE devices SET last_seen_date = current_date WHERE id = $1",
            device_id.0,
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}

fn validate_settings(settings: &DeviceSettings) -> ApiResult<()> {
    let Some(Some(token)) = &settings.push_token else {
        return Ok(());
    };
    if (1..=MAX_PUSH_TOKEN_LENGTH).contains(&token.len())
        && token.bytes().all(|byte| byte.is_ascii_graphic())
    {
        return Ok(());
    }
    Err(ApiError::InvalidRequest(format!(
        "pushToken must have 1 to {MAX_PUSH_TOKEN_LENGTH} visible ASCII characters"
    )))
}

async fn apply_settings(
    transaction: &mut PgTransaction<'_>,
    device_id: DeviceId,
    settings: DeviceSettings,
) -> ApiResult<Device> {
    let had_push_token = lock_device(transaction, device_id).await?;
    let device = sqlx::query_as!(
        Device,
        r#"UPDATE devices SET
               push_token = CASE WHEN $2 THEN $3 ELSE push_token END,
               analytics_opt_out = coalesce($4, analytics_opt_out)
           WHERE id = $1
           RETURNING platform AS "platform: Platform", push_token IS NOT NULL AS "has_push_token!",
               analytics_opt_out, created_at"#,
        device_id.0,
        settings.push_token.is_some(),
        settings.push_token.flatten(),
        settings.analytics_opt_out,
    )
    .fetch_one(&mut **transaction)
    .await?;
    // An alert is watching or paused according to the token, so no alert row needs an update.
    if device.has_push_token != had_push_token {
        announce_alert_changes(&mut **transaction, &[device_id.0]).await?;
        if device.has_push_token {
            expedite_met_targets(&mut **transaction, device_id).await?;
        }
    }
    Ok(device)
}

/// Serializes the device's changes until the transaction ends. Returns whether it has a push token.
pub async fn lock_device(
    transaction: &mut PgTransaction<'_>,
    device_id: DeviceId,
) -> ApiResult<bool> {
    sqlx::query_scalar!(
        r#"SELECT push_token IS NOT NULL AS "has_push_token!" FROM devices WHERE id = $1
           FOR NO KEY UPDATE"#,
        device_id.0,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .ok_or(ApiError::UnknownDevice)
}
