//! Checks prices without a shopper: the due products, or all watched ones.

use std::time::Duration;

use futures_util::future::try_join_all;
use futures_util::stream::{self, BoxStream, StreamExt};
use sqlx::PgPool;
use storefront::{Marketplace, ProductKey};
use tokio::time::Instant;

use crate::database::apply_timeout;
use crate::services::ingestion::{observe_product, store_missing_product, store_observation};
use crate::services::price_schedule::{
    FIRST_RETRY_MINUTES, claim_due_product, list_watched_products, schedule_next_check,
};
use crate::services::storefront_access::{Priority, Storefront, StorefrontError};

/// Per marketplace. Enough to fill the request rate while pages take seconds to arrive.
const MAX_CONCURRENT_CHECKS: usize = 4;
/// Ends a check before its product is due for a retry and can be claimed again.
const CHECK_TIMEOUT: Duration = Duration::from_secs(FIRST_RETRY_MINUTES as u64 * 60 - 10);
/// The part of a check's time that fetching must leave for storing the page.
const STORAGE_TIME: Duration = Duration::from_secs(20);
const CLAIM_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct CheckCounts {
    pub checked_count: usize,
    pub failed_count: usize,
}

/// Checks the marketplace's due products until none is left.
pub async fn check_due_products(
    pool: &PgPool,
    storefront: &Storefront,
    marketplace: Marketplace,
) -> CheckCounts {
    let claims = stream::unfold((), |()| async move {
        let claim = apply_timeout(CLAIM_TIMEOUT, claim_due_product(pool, marketplace)).await;
        let key = claim
            .inspect_err(|error| tracing::error!(%error, "cannot claim a price check"))
            .ok()??;
        Some((key, ()))
    });
    check_products(pool, storefront, claims.boxed()).await
}

/// Checks every watched product once, whether or not it is due.
pub async fn check_watched_products(
    pool: &PgPool,
    storefront: &Storefront,
) -> sqlx::Result<CheckCounts> {
    let counts = try_join_all(Marketplace::ALL.map(async |marketplace| {
        let keys = list_watched_products(pool, marketplace).await?;
        Ok::<_, sqlx::Error>(check_products(pool, storefront, stream::iter(keys).boxed()).await)
    }))
    .await?;
    Ok(CheckCounts {
        checked_count: counts.iter().map(|count| count.checked_count).sum(),
        failed_count: counts.iter().map(|count| count.failed_count).sum(),
    })
}

async fn check_products(
    pool: &PgPool,
    storefront: &Storefront,
    keys: BoxStream<'_, ProductKey>,
) -> CheckCounts {
    keys.map(|key| async move {
        let check = check_product(pool, storefront, &key);
        (apply_timeout(CHECK_TIMEOUT, check).await, key)
    })
    .buffer_unordered(MAX_CONCURRENT_CHECKS)
    .fold(CheckCounts::default(), |mut counts, (result, key)| {
        match result {
            Ok(()) => counts.checked_count += 1,
            Err(error) => {
                tracing::warn!(url = key.to_url(), %error, "a price check failed");
                counts.failed_count += 1;
            }
        }
        std::future::ready(counts)
    })
    .await
}

async fn check_product(
    pool: &PgPool,
    storefront: &Storefront,
    key: &ProductKey,
) -> Result<(), StorefrontError> {
    let (priority, deadline) = (
        Priority::Scheduled,
        Instant::now() + CHECK_TIMEOUT - STORAGE_TIME,
    );
    match observe_product(pool, storefront, key, priority, deadline).await {
        Ok(observation) if observation.key == *key => {
            store_observation(pool, &observation, priority).await?;
        }
        // Another product's page: nothing to record, and an early retry would not help.
        Ok(_) => {
            let mut transaction = pool.begin().await?;
            schedule_next_check(&mut transaction, key).await?;
            transaction.commit().await?;
        }
        Err(StorefrontError::Fetch(error)) if error.is_product_missing() => {
            store_missing_product(pool, key).await?;
        }
        Err(error) => return Err(error),
    }
    Ok(())
}
