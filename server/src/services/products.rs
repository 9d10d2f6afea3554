//! What the latest fetched page says about a product.

use chrono::{DateTime, NaiveDate, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::{Json, Text};
use storefront::{CustomersSay, Marketplace, ProductId, ProductKey};
use utoipa::ToSchema;
use uuid::Uuid;

use super::money::Money;
use super::prices::{
    DailyPrices, PriceHistory, PriceRange, PriceSummary, convert_daily_prices, summarize_prices,
};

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

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    #[schema(value_type = String)]
    pub id: ProductId,
    pub marketplace: Marketplace,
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

/// A row of the `product_details` view. The fields are decoded by position.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "product_details")]
pub struct ProductRow {
    marketplace: Text<Marketplace>,
    product_id: Text<ProductId>,
    title: String,
    image_id: Option<Uuid>,
    offer_status: OfferStatus,
    current_price: Option<Decimal>,
    list_price: Option<Decimal>,
    shown_rating: Option<f64>,
    rating_count: i64,
    star_histogram: Option<Json<StarHistogram>>,
    customers_say: Option<Json<CustomersSay>>,
    reviews_require_sign_in: bool,
    updated_at: DateTime<Utc>,
    history_start_date: Option<NaiveDate>,
    first_date: Option<NaiveDate>,
    daily_prices: Option<DailyPrices>,
}

impl From<ProductRow> for ProductWithPrices {
    fn from(row: ProductRow) -> Self {
        let key = build_key(row.marketplace, row.product_id);
        let currency = key.marketplace.currency();
        let to_money = |amount: Decimal| Money::new(amount, currency);
        let product = Product {
            url: key.to_url(),
            id: key.id,
            marketplace: key.marketplace,
            title: row.title,
            image_url: row.image_id.map(|id| format!("/images/{id}")),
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
        let today = Utc::now().date_naive();
        let dates = PriceRange::OneYear.compute_dates(today);
        let history = PriceHistory {
            today,
            start_date: row.history_start_date,
            past_year: convert_daily_prices(row.first_date, row.daily_prices, dates, currency),
        };
        Self { product, history }
    }
}
