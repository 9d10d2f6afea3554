//! Fetches a product page and stores what it shows. Shoppers' checks and scheduled checks share
//! this code.

use chrono::{DateTime, Utc};
use metrics::counter;
use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use sqlx::types::Json;
use sqlx::{PgPool, PgTransaction};
use storefront::{OfferCondition, ProductKey, ProductPage};
use tokio::time::Instant;

use super::alerts::trigger_alerts;
use super::images::derive_image_id;
use super::metrics::SKIPPED_REVIEWS;
use super::price_schedule::schedule_next_check;
use super::prices::{find_last_price, store_observed_price};
use super::products::OfferStatus;
use super::reviews::{NewReview, store_reviews};
use super::storefront_access::{Priority, Storefront, StorefrontError};

/// A price under 30% of the last one, a drop of more than 70%, can be a store or parser error.
const STEEP_DROP_RATIO: Decimal = Decimal::from_parts(30, 0, 0, false, 2);

pub struct Observation {
    /// The served product, which can differ from the requested one.
    pub key: ProductKey,
    pub page: ProductPage,
    requested_at: DateTime<Utc>,
}

impl Observation {
    fn classify_offer(&self) -> OfferStatus {
        match &self.page.product.offer {
            None => OfferStatus::Unavailable,
            Some(offer) if offer.currency != self.key.marketplace.currency() => {
                OfferStatus::OtherCurrency
            }
            Some(offer) if offer.condition == OfferCondition::Used => OfferStatus::Used,
            Some(_) => OfferStatus::New,
        }
    }

    fn get_new_price(&self) -> Option<Decimal> {
        let offer = self.page.product.offer.as_ref()?;
        (self.classify_offer() == OfferStatus::New).then_some(offer.price)
    }
}

/// Fetches the page of `key`. A steep drop is returned only if a second fetch shows the same price.
pub async fn observe_product(
    pool: &PgPool,
    storefront: &Storefront,
    key: &ProductKey,
    priority: Priority,
    deadline: Instant,
) -> Result<Observation, StorefrontError> {
    let first = fetch_observation(storefront, key, priority, deadline).await?;
    if !is_steep_drop(pool, &first).await? {
        return Ok(first);
    }
    let second = fetch_observation(storefront, key, priority, deadline).await?;
    let is_confirmed = second.key == first.key && second.get_new_price() == first.get_new_price();
    if is_confirmed || !is_steep_drop(pool, &second).await? {
        return Ok(second);
    }
    Err(StorefrontError::UnconfirmedPrice)
}

/// Stores the product, its price point and its reviews, triggers its alerts and schedules its next
/// check, all in one transaction.
pub async fn store_observation(
    pool: &PgPool,
    observation: &Observation,
    priority: Priority,
) -> sqlx::Result<()> {
    let key = &observation.key;
    let mut transaction = pool.begin().await?;
    let is_latest = store_product(&mut transaction, observation, priority).await?;
    let reviews: Vec<_> = (observation.page.reviews.iter())
        .map(|review| NewReview::from_page(key, review))
        .collect();
    store_reviews(&mut transaction, &reviews).await?;
    if let Some(price) = observation.get_new_price() {
        let date = observation.requested_at.date_naive();
        store_observed_price(&mut *transaction, key, date, price).await?;
        // `price` is stale if a later page is already stored, so it triggers no alert.
        if is_latest {
            trigger_alerts(&mut transaction, key, price).await?;
        }
    }
    schedule_next_check(&mut transaction, key).await?;
    transaction.commit().await
}

/// Records that the store has no page for `key`, so that its last price is no longer current.
pub async fn store_missing_product(pool: &PgPool, key: &ProductKey) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "UPDATE products SET
             offer_status = 'unavailable', current_price = NULL, list_price = NULL, updated_at = now()
         WHERE marketplace = $1 AND product_id = $2",
        key.marketplace.code(),
        key.id.as_str(),
    )
    .execute(&mut *transaction)
    .await?;
    schedule_next_check(&mut transaction, key).await?;
    transaction.commit().await
}

async fn fetch_observation(
    storefront: &Storefront,
    key: &ProductKey,
    priority: Priority,
    deadline: Instant,
) -> Result<Observation, StorefrontError> {
    let fetched = storefront
        .fetch_product_page(key, priority, deadline)
        .await?;
    let page = fetched.value;
    let served_key = ProductKey {
        marketplace: key.marketplace,
        id: page.product.id.clone(),
    };
    counter!(SKIPPED_REVIEWS, "marketplace" => key.marketplace.code())
        .increment(page.skipped_review_count.into());
    if page.skipped_review_count > 0 {
        let (url, count) = (served_key.to_url(), page.skipped_review_count);
        tracing::warn!(url, count, "skipped unreadable reviews");
    }
    Ok(Observation {
        key: served_key,
        page,
        requested_at: fetched.requested_at,
    })
}

async fn is_steep_drop(pool: &PgPool, observation: &Observation) -> sqlx::Result<bool> {
    let Some(price) = observation.get_new_price() else {
        return Ok(false);
    };
    let last_price = find_last_price(pool, &observation.key).await?;
    Ok(last_price.is_some_and(|last_price| price < last_price * STEEP_DROP_RATIO))
}

/// Locks the product's row. Returns false, and changes nothing, if a page that was requested later
/// is already stored.
async fn store_product(
    transaction: &mut PgTransaction<'_>,
    observation: &Observation,
    priority: Priority,
) -> sqlx::Result<bool> {
    let product = &observation.page.product;
    let offer_status = observation.classify_offer();
    let offer = (product.offer.as_ref()).filter(|_| offer_status != OfferStatus::OtherCurrency);
    let result = sqlx::query!(
        "INSERT INTO products AS product (
             marketplace, product_id, title, image_source_url, image_id, offer_status, current_price,
             list_price, shown_rating, rating_count, star_histogram, customers_say,
             reviews_require_sign_in, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
         ON CONFLICT (marketplace, product_id) DO UPDATE SET
             title = $3, image_source_url = $4, image_id = $5, offer_status = $6, current_price = $7,
             list_price = $8, shown_rating = $9, rating_count = $10, star_histogram = $11,
             customers_say = $12, reviews_require_sign_in = $13, updated_at = $14,
             last_shopper_check_at = CASE WHEN $15 THEN now() ELSE product.last_shopper_check_at END
         WHERE product.updated_at <= $14",
        observation.key.marketplace.code(),
        observation.key.id.as_str(),
        product.title,
        product.image_url,
        product.image_url.as_deref().map(derive_image_id),
        offer_status as OfferStatus,
        offer.map(|offer| offer.price),
        offer.and_then(|offer| offer.list_price),
        product.shown_rating.and_then(|rating| rating.to_f64()),
        i64::from(product.review_count),
        product.star_histogram.map(Json) as _,
        product.customers_say.as_ref().map(Json) as _,
        observation.page.reviews_require_sign_in,
        observation.requested_at,
        priority == Priority::Shopper,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(result.rows_affected() > 0)
}
