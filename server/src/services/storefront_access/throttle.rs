//! The request rate and the pause after blocks, kept in PostgreSQL so that all instances share them.

use std::time::Duration;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio::time::{Instant, sleep, sleep_until};

use super::{Priority, StorefrontError};
use crate::config::StorefrontConfig;
use crate::database::convert_seconds;

/// A single block can concern one page only.
const BLOCK_COUNT_BEFORE_PAUSE: i32 = 3;
const MAX_PAUSE_DOUBLINGS: i32 = 5;

pub struct Throttle {
    pool: PgPool,
    interval_seconds: f64,
    first_pause_seconds: f64,
}

struct Slot {
    starts_at: DateTime<Utc>,
    wait_seconds: f64,
}

impl Throttle {
    pub fn new(config: &StorefrontConfig, pool: PgPool) -> Self {
        Self {
            pool,
            interval_seconds: config.storefront_requests_per_second.recip(),
            first_pause_seconds: config.storefront_block_pause_seconds.into(),
        }
    }

    /// Waits until one request may be sent, and returns that time. Fails without waiting if the
    /// scope is paused or has no slot before `deadline`.
    pub async fn acquire_slot(
        &self,
        scope: &str,
        priority: Priority,
        deadline: Instant,
    ) -> Result<DateTime<Utc>, StorefrontError> {
        while Instant::now() < deadline {
            let max_wait = match priority {
                Priority::Shopper => deadline - Instant::now(),
                Priority::Scheduled => Duration::ZERO,
            };
            if let Some(slot) = self.reserve_slot(scope, max_wait).await? {
                if slot.wait_seconds > 0.0 {
                    sleep(convert_seconds(slot.wait_seconds)).await;
                    // A pause can have started during the wait.
                    self.find_next_slot(scope).await?;
                }
                return Ok(slot.starts_at);
            }
            let next_slot = self.find_next_slot(scope).await?;
            if next_slot >= deadline {
                break;
            }
            sleep_until(next_slot).await;
        }
        Err(StorefrontError::DeadlineExceeded)
    }

    /// The pause doubles with each further block. Requests that were already under way when it
    /// started do not extend it.
    pub async fn record_block(&self, scope: &str) -> sqlx::Result<()> {
        let pause_end = sqlx::query_scalar!(
            "UPDATE storefront_throttles SET
                 consecutive_block_count = consecutive_block_count + 1,
                 paused_until = CASE WHEN consecutive_block_count + 1 < $2 THEN paused_until
                     ELSE now() + make_interval(
                         secs => $3 * 2 ^ least(consecutive_block_count + 1 - $2, $4)) END
             WHERE scope = $1 AND paused_until <= now()
             RETURNING CASE WHEN paused_until > now() THEN paused_until END",
            scope,
            BLOCK_COUNT_BEFORE_PAUSE,
            self.first_pause_seconds,
            MAX_PAUSE_DOUBLINGS,
        )
        .fetch_optional(&self.pool)
        .await?;
        if let Some(until) = pause_end.flatten() {
            tracing::warn!(scope, %until, "pausing store requests after repeated blocks");
        }
        Ok(())
    }

    pub async fn clear_blocks(&self, scope: &str) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE storefront_throttles SET consecutive_block_count = 0
             WHERE scope = $1 AND consecutive_block_count > 0",
            scope,
        )
        .execute(&self.pool)
        .await?;
        Ok(())
    }

    /// Returns `None` if the scope is paused or its next free slot is more than `max_wait` away.
    async fn reserve_slot(&self, scope: &str, max_wait: Duration) -> sqlx::Result<Option<Slot>> {
        sqlx::query_as!(
            Slot,
            r#"WITH reservation AS (
                   INSERT INTO storefront_throttles AS throttle (scope, next_request_at)
                   VALUES ($1, clock_timestamp() + make_interval(secs => $2))
                   ON CONFLICT (scope) DO UPDATE SET next_request_at =
                       greatest(throttle.next_request_at, clock_timestamp())
                           + make_interval(secs => $2)
                   WHERE throttle.paused_until <= now()
                       AND throttle.next_request_at <= clock_timestamp() + make_interval(secs => $3)
                   RETURNING next_request_at - make_interval(secs => $2) AS starts_at
               )
               SELECT starts_at AS "starts_at!",
                   date_part('epoch', starts_at - clock_timestamp()) AS "wait_seconds!"
               FROM reservation"#,
            scope,
            self.interval_seconds,
            max_wait.as_secs_f64(),
        )
        .fetch_optional(&self.pool)
        .await
    }

    /// Fails if the scope is paused.
    async fn find_next_slot(&self, scope: &str) -> Result<Instant, StorefrontError> {
        let wait_seconds = sqlx::query_scalar!(
            r#"SELECT date_part('epoch', next_request_at - clock_timestamp()) AS "wait_seconds!"
               FROM storefront_throttles WHERE scope = $1 AND paused_until <= now()"#,
            scope,
        )
        .fetch_optional(&self.pool)
        .await?
        .ok_or(StorefrontError::Paused)?;
        Ok(Instant::now() + convert_seconds(wait_seconds))
    }
}
