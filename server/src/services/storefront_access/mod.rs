//! Store requests under the shared request rate, with bounded retries and the pause after blocks.

mod outcomes;
mod throttle;

use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::PgPool;
use storefront::{Client, ClientConfig, FetchError, Image, ProductKey, ProductPage, ShortLink};
use tokio::time::{Instant, sleep, timeout_at};

use crate::config::StorefrontConfig;
use outcomes::record_outcome;
pub use outcomes::{Outcome, ScopeOutcomes, list_latest_outcomes};
use throttle::Throttle;

const MAX_ATTEMPT_COUNT: u32 = 3;
const FIRST_RETRY_DELAY: Duration = Duration::from_millis(250);
/// A short link's host does not name a marketplace, so these hosts have a rate of their own.
const SHORT_LINK_SCOPE: &str = "shortLinks";

#[derive(Clone, Copy, PartialEq)]
pub enum Priority {
    /// Reserves the next free request slot.
    Shopper,
    /// Takes only a slot that no shopper has reserved.
    Scheduled,
}

#[derive(Debug, thiserror::Error)]
pub enum StorefrontError {
    #[error(transparent)]
    Fetch(#[from] FetchError),
    #[error("requests are paused after repeated blocks")]
    Paused,
    #[error("no request slot or response was available before the deadline")]
    DeadlineExceeded,
    #[error("a second fetch did not confirm a steep price drop")]
    UnconfirmedPrice,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
}

pub struct Fetched<T> {
    pub value: T,
    /// From the database's clock, so that times from different instances are comparable.
    pub requested_at: DateTime<Utc>,
}

pub struct Storefront {
    client: Client,
    pool: PgPool,
    throttle: Throttle,
}

impl Storefront {
    pub fn new(config: &StorefrontConfig, pool: PgPool) -> anyhow::Result<Self> {
        let client_config = ClientConfig {
            gateway_url: config.storefront_gateway_url.clone(),
            ..ClientConfig::default()
        };
        Ok(Self {
            client: Client::new(client_config).context("cannot create the HTTP client")?,
            throttle: Throttle::new(config, pool.clone()),
            pool,
        })
    }

    pub async fn fetch_product_page(
        &self,
        key: &ProductKey,
        priority: Priority,
        deadline: Instant,
    ) -> Result<Fetched<ProductPage>, StorefrontError> {
        let fetch = || self.client.fetch_product_page(key);
        self.send_request(key.marketplace.code(), priority, deadline, fetch)
            .await
    }

    pub async fn resolve_short_link(
        &self,
        link: &ShortLink,
        deadline: Instant,
    ) -> Result<ProductKey, StorefrontError> {
        let resolve = || self.client.resolve_short_link(link);
        let fetched = self.send_request(SHORT_LINK_SCOPE, Priority::Shopper, deadline, resolve);
        Ok(fetched.await?.value)
    }

    /// Images come from a CDN, not from a marketplace, so they use no request slot.
    pub async fn fetch_image(&self, url: &str) -> Result<Image, FetchError> {
        self.client.fetch_image(url).await
    }

    async fn send_request<T, F: Future<Output = Result<T, FetchError>>>(
        &self,
        scope: &'static str,
        priority: Priority,
        deadline: Instant,
        send: impl Fn() -> F,
    ) -> Result<Fetched<T>, StorefrontError> {
        let mut attempt_count = 0;
        loop {
            let requested_at = self
                .throttle
                .acquire_slot(scope, priority, deadline)
                .await?;
            let response = timeout_at(deadline, send()).await;
            let outcome = response
                .as_ref()
                .map_or(Outcome::Timeout, Outcome::from_result);
            record_outcome(&self.pool, scope, outcome).await?;
            let result = response.map_err(|_| StorefrontError::DeadlineExceeded)?;
            attempt_count += 1;
            match &result {
                Err(error) if error.is_retryable() && attempt_count < MAX_ATTEMPT_COUNT => {
                    tracing::debug!(scope, attempt_count, %error, "retrying a store request");
                    sleep(compute_retry_delay(attempt_count)).await;
                    continue;
                }
                Err(FetchError::Blocked(_)) => self.throttle.record_block(scope).await?,
                Ok(_) | Err(FetchError::NotFound) => self.throttle.clear_blocks(scope).await?,
                Err(_) => {}
            }
            return Ok(Fetched {
                value: result?,
                requested_at,
            });
        }
    }
}

/// Exponential backoff with jitter, so that requests that failed together do not retry together.
fn compute_retry_delay(attempt_count: u32) -> Duration {
    (FIRST_RETRY_DELAY * 2_u32.pow(attempt_count - 1)).mul_f64(rand::random_range(0.5..1.5))
}
