use std::ops::RangeInclusive;

use chrono::{Days, Months, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool};
use storefront::ProductKey;
use utoipa::ToSchema;

use crate::services::devices::UnverifiedDeviceId;
use crate::services::error::{ApiError, ApiResult};
use crate::services::money::Money;

const MAX_SPARKLINE_POINTS: usize = 60;

/// The lowest price on one UTC date.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
pub struct PricePoint {
    pub date: NaiveDate,
    pub price: Money,
}

/// The `daily_prices` column of `recent_prices`: an item per date, `None` for a gap.
pub type DailyPrices = Json<Vec<Option<Decimal>>>;

/// Converts a `recent_prices` row into its points within `dates`.
pub fn convert_daily_prices(
    first_date: Option<NaiveDate>,
    daily_prices: Option<DailyPrices>,
    dates: RangeInclusive<NaiveDate>,
    currency: &str,
) -> Vec<PricePoint> {
    let Some((first_date, Json(prices))) = first_date.zip(daily_prices) else {
        return Vec::new();
    };
    std::iter::zip(first_date.iter_days(), prices)
        .filter(|(date, _)| dates.contains(date))
        .filter_map(|(date, price)| Some(PricePoint::new(date, price?, currency)))
        .collect()
}

impl PricePoint {
    pub fn new(date: NaiveDate, price: Decimal, currency: &str) -> Self {
        let price = Money::new(price, currency);
        Self { date, price }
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

#[derive(Clone, Copy, Default, PartialEq, Deserialize, ToSchema)]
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
    pub fn compute_dates(self, today: NaiveDate) -> RangeInclusive<NaiveDate> {
        let month_count = match self {
            Self::OneMonth => 1,
            Self::ThreeMonths => 3,
            Self::OneYear => 12,
            Self::All => return NaiveDate::MIN..=today,
        };
        today - Months::new(month_count) + Days::new(1)..=today
    }
}

/// Returns the points in ascending date order. Fails for a product with neither a page nor points.
pub async fn list_prices(
    pool: &PgPool,
    device_id: UnverifiedDeviceId,
    key: &ProductKey,
    range: PriceRange,
) -> ApiResult<Vec<PricePoint>> {
    let (marketplace, product_id) = (key.marketplace.code(), key.id.as_str());
    let recent = sqlx::query!(
        r#"SELECT history_start_date, first_date AS "first_date?",
               daily_prices AS "daily_prices?: DailyPrices",
               (SELECT last_seen_date = current_date FROM devices WHERE id = $3) AS was_seen_today
           FROM (SELECT) AS one_row
           LEFT JOIN recent_prices ON marketplace = $1 AND product_id = $2
           WHERE history_start_date IS NOT NULL
               OR EXISTS (SELECT FROM products WHERE marketplace = $1 AND product_id = $2)"#,
        marketplace,
        product_id,
        device_id.0,
    )
    .fetch_optional(pool)
    .await?;
    let was_seen_today = recent.as_ref().and_then(|row| row.was_seen_today);
    device_id.authenticate(pool, was_seen_today).await?;
    let recent = recent.ok_or(ApiError::ProductUnavailable)?;

    let dates = range.compute_dates(Utc::now().date_naive());
    let currency = key.marketplace.currency();
    if range != PriceRange::All || recent.history_start_date == recent.first_date {
        let prices = recent.daily_prices;
        return Ok(convert_daily_prices(
            recent.first_date,
            prices,
            dates,
            currency,
        ));
    }
    let points = sqlx::query!(
        "SELECT date, price FROM price_points
         WHERE marketplace = $1 AND product_id = $2 AND date <= $3 ORDER BY date",
        marketplace,
        product_id,
        dates.end(),
    )
    .map(|row| PricePoint::new(row.date, row.price, currency));
    Ok(points.fetch_all(pool).await?)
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
