use chrono::{Months, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use storefront::ProductKey;
use utoipa::ToSchema;

use crate::services::error::{ApiError, ApiResult};
use crate::services::money::Money;

const MAX_SPARKLINE_POINTS: usize = 60;

/// The lowest price on one UTC date.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
pub struct PricePoint {
    pub date: NaiveDate,
    pub price: Money,
}

impl PricePoint {
    pub fn from_columns(dates: Vec<NaiveDate>, prices: Vec<Decimal>, currency: &str) -> Vec<Self> {
        let prices = prices.into_iter().map(|price| Money::new(price, currency));
        std::iter::zip(dates, prices)
            .map(|(date, price)| Self { date, price })
            .collect()
    }
}

pub struct PriceHistory {
    pub today: NaiveDate,
    /// The date of the first point ever.
    pub start_date: Option<NaiveDate>,
    /// In ascending date order.
    pub past_year: Vec<PricePoint>,
}

impl PriceHistory {
    /// Keeps the lowest point of each bucket, so that downsampling hides no low.
    pub fn build_sparkline(&self) -> Vec<PricePoint> {
        let bucket_size = self.past_year.len().div_ceil(MAX_SPARKLINE_POINTS).max(1);
        self.past_year
            .chunks(bucket_size)
            .filter_map(|bucket| bucket.iter().min_by_key(|point| point.price.amount()))
            .copied()
            .collect()
    }
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
pub enum PriceRange {
    #[serde(rename = "1M")]
    OneMonth,
    #[serde(rename = "3M")]
    ThreeMonths,
    #[default]
    #[serde(rename = "1Y")]
    OneYear,
    All,
}

impl PriceRange {
    /// The range holds the dates after the returned one, up to `today`.
    pub fn compute_exclusive_start(self, today: NaiveDate) -> NaiveDate {
        match self {
            Self::OneMonth => today - Months::new(1),
            Self::ThreeMonths => today - Months::new(3),
            Self::OneYear => today - Months::new(12),
            Self::All => NaiveDate::from_yo_opt(1, 1).expect("the date is valid"),
        }
    }
}

/// Returns the points in ascending date order. Fails for a product with neither a page nor points.
pub async fn list_prices(
    pool: &PgPool,
    key: &ProductKey,
    range: PriceRange,
) -> ApiResult<Vec<PricePoint>> {
    let today = Utc::now().date_naive();
    let row = sqlx::query!(
        r#"SELECT array_agg(date) AS dates, array_agg(price) AS "prices: Vec<Decimal>"
           FROM (SELECT date, price FROM price_points
                 WHERE marketplace = $1 AND product_id = $2 AND date > $3 AND date <= $4
                 ORDER BY date) AS points
           HAVING count(*) > 0
               OR EXISTS (SELECT FROM products WHERE marketplace = $1 AND product_id = $2)
               OR EXISTS (SELECT FROM price_points WHERE marketplace = $1 AND product_id = $2)"#,
        key.marketplace.code(),
        key.id.as_str(),
        range.compute_exclusive_start(today),
        today,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::ProductUnavailable)?;
    Ok(PricePoint::from_columns(
        row.dates.unwrap_or_default(),
        row.prices.unwrap_or_default(),
        key.marketplace.currency(),
    ))
}

/// The latest known price of a new offer.
pub async fn find_last_price(pool: &PgPool, key: &ProductKey) -> sqlx::Result<Option<Decimal>> {
    sqlx::query_scalar!(
        "SELECT coalesce(
             (SELECT current_price FROM products
              WHERE marketplace = $1 AND product_id = $2 AND offer_status = 'new'),
             (SELECT price FROM price_points WHERE marketplace = $1 AND product_id = $2
              ORDER BY date DESC LIMIT 1))",
        key.marketplace.code(),
        key.id.as_str(),
    )
    .fetch_one(pool)
    .await
}

/// Keeps the lowest observed price of `date`. An observed price replaces an imported one.
pub async fn store_observed_price(
    executor: impl PgExecutor<'_>,
    key: &ProductKey,
    date: NaiveDate,
    price: Decimal,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO price_points AS point (marketplace, product_id, date, price, is_imported)
         VALUES ($1, $2, $3, $4, false)
         ON CONFLICT (marketplace, product_id, date) DO UPDATE
         SET price = excluded.price, is_imported = false
         WHERE point.is_imported OR excluded.price < point.price",
        key.marketplace.code(),
        key.id.as_str(),
        date,
        price,
    )
    .execute(executor)
    .await?;
    Ok(())
}
