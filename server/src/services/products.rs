//! What the latest fetched page says about a product.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use sqlx::types::{Json, Text};
use storefront::{Marketplace, ProductId, ProductKey};
use utoipa::ToSchema;

use super::money::Money;
use super::prices::{PriceHistory, PricePoint, PriceRange, PriceSummary, summarize_prices};

/// Only a new offer enters the price history and allows an alert.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "offer_status", rename_all = "camelCase")]
pub enum OfferStatus {
    New,
    Used,
    Unavailable,
    OtherCurrency,
}

/// The store's percentage of ratings per star count.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
struct StarHistogram {
    #[serde(rename = "1")]
    one: u8,
    #[serde(rename = "2")]
    two: u8,
    #[serde(rename = "3")]
    three: u8,
    #[serde(rename = "4")]
    four: u8,
    #[serde(rename = "5")]
    five: u8,
}

/// The store's own generated summary of the reviews.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
struct CustomersSay {
    #[schema(required)]
    summary: Option<String>,
    aspects: Vec<Aspect>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Aspect {
    name: String,
    #[schema(required)]
    positive_count: Option<u32>,
    #[schema(required)]
    negative_count: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    #[schema(value_type = String)]
    id: ProductId,
    marketplace: Marketplace,
    title: String,
    /// A path on this server.
    #[schema(required)]
    image_url: Option<String>,
    url: String,
    /// The marketplace's ISO 4217 currency.
    currency: &'static str,
    /// Set for a new or a used offer.
    #[schema(required)]
    current_price: Option<Money>,
    #[schema(required)]
    list_price: Option<Money>,
    offer_status: OfferStatus,
    #[schema(required)]
    shown_rating: Option<f64>,
    /// The store's count of ratings, with or without a written review.
    review_count: i64,
    #[schema(required)]
    star_histogram: Option<StarHistogram>,
    #[schema(required)]
    customers_say: Option<CustomersSay>,
    reviews_require_sign_in: bool,
    /// The last successful check of the page.
    updated_at: DateTime<Utc>,
}

pub struct ProductWithPrices {
    pub product: Product,
    pub history: PriceHistory,
}

impl ProductWithPrices {
    pub fn summarize_prices(&self) -> PriceSummary {
        let product = &self.product;
        let is_new = product.offer_status == OfferStatus::New;
        let new_price = product.current_price.filter(|_| is_new).map(Money::amount);
        let list_price = product.list_price.map(Money::amount);
        summarize_prices(&self.history, new_price, list_price, product.currency)
    }
}

/// Builds a key from two columns that were decoded with `Text`.
pub fn build_key(marketplace: Text<Marketplace>, id: Text<ProductId>) -> ProductKey {
    ProductKey {
        marketplace: marketplace.0,
        id: id.0,
    }
}

/// Splits keys into the two arrays that `unnest` takes.
pub fn split_keys<'a>(
    keys: impl IntoIterator<Item = &'a ProductKey>,
) -> (Vec<&'a str>, Vec<&'a str>) {
    keys.into_iter()
        .map(|key| (key.marketplace.code(), key.id.as_str()))
        .unzip()
}

/// Loads any number of products, each with its past year's prices, in one query.
pub async fn load_products(
    executor: impl PgExecutor<'_>,
    keys: &[ProductKey],
) -> sqlx::Result<HashMap<ProductKey, ProductWithPrices>> {
    let today = Utc::now().date_naive();
    let (marketplaces, product_ids) = split_keys(keys);
    // The subqueries in unnest hide the array length from the planner, which then reuses one plan
    // instead of planning every call.
    let rows = sqlx::query!(
        r#"SELECT product.marketplace AS "marketplace: Text<Marketplace>",
               product.product_id AS "product_id: Text<ProductId>", title, image_id,
               offer_status AS "offer_status: OfferStatus", current_price, list_price, shown_rating,
               rating_count, star_histogram AS "star_histogram: Json<StarHistogram>",
               customers_say AS "customers_say: Json<CustomersSay>", reviews_require_sign_in,
               updated_at, past_year.dates, past_year.prices AS "prices: Vec<Decimal>",
               (SELECT min(date) FROM price_points
                WHERE (marketplace, product_id) = (key.marketplace, key.product_id)) AS start_date
           FROM unnest((SELECT $1::text[]), (SELECT $2::text[])) AS key (marketplace, product_id)
           JOIN products AS product USING (marketplace, product_id)
           CROSS JOIN LATERAL (
               SELECT array_agg(date) AS dates, array_agg(price) AS prices
               FROM (SELECT date, price FROM price_points
                     WHERE (marketplace, product_id) = (key.marketplace, key.product_id)
                         AND date > $3 AND date <= $4
                     ORDER BY date) AS points
           ) AS past_year"#,
        &marketplaces as &[&str],
        &product_ids as &[&str],
        PriceRange::OneYear.compute_exclusive_start(today),
        today,
    )
    .fetch_all(executor)
    .await?;

    let products = rows.into_iter().map(|row| {
        let key = build_key(row.marketplace, row.product_id);
        let currency = key.marketplace.currency();
        let to_money = |amount: Decimal| Money::new(amount, currency);
        let product = Product {
            id: key.id.clone(),
            marketplace: key.marketplace,
            title: row.title,
            image_url: row.image_id.map(|id| format!("/images/{id}")),
            url: key.to_url(),
            currency,
            current_price: row.current_price.map(to_money),
            list_price: row.list_price.map(to_money),
            offer_status: row.offer_status,
            shown_rating: row.shown_rating,
            review_count: row.rating_count,
            star_histogram: row.star_histogram.map(|json| json.0),
            customers_say: row.customers_say.map(|json| json.0),
            reviews_require_sign_in: row.reviews_require_sign_in,
            updated_at: row.updated_at,
        };
        let history = PriceHistory {
            today,
            start_date: row.start_date,
            past_year: PricePoint::from_columns(
                row.dates.unwrap_or_default(),
                row.prices.unwrap_or_default(),
                currency,
            ),
        };
        (key, ProductWithPrices { product, history })
    });
    Ok(products.collect())
}
