//! The result of parsing a page, and its JSON form.

use chrono::NaiveDate;
use rust_decimal::{Decimal, prelude::ToPrimitive};
use serde::{Deserialize, Serialize, Serializer, ser::SerializeMap};
use utoipa::ToSchema;

use crate::ProductId;

/// Serializes as `{kind, product, reviews}`, followed by the fields specific to the kind.
#[derive(Clone, Debug, PartialEq)]
pub enum Page {
    Product(Box<ProductPage>),
    NotFound,
    Blocked(BlockReason),
    Unreadable(UnreadableReason),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, thiserror::Error)]
#[serde(rename_all = "camelCase")]
pub enum BlockReason {
    #[error("the store served a robot check")]
    RobotCheck,
    #[error("the store is throttling requests")]
    Throttled,
    #[error("the store requires a sign-in")]
    SignIn,
    #[error("the store denied access")]
    AccessDenied,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, thiserror::Error)]
#[serde(rename_all = "camelCase")]
pub enum UnreadableReason {
    #[error("the page is truncated: it has no closing </html> tag")]
    Truncated,
    #[error("the page has an unknown layout")]
    UnknownLayout,
    #[error("the page exceeds the size or nesting limit")]
    TooLarge,
}

#[derive(Clone, Debug, PartialEq)]
pub struct ProductPage {
    pub product: Product,
    /// In page order, with distinct IDs.
    pub reviews: Vec<Review>,
    /// The reviews on the page that could not be read.
    pub skipped_review_count: u32,
    /// The page shows a sign-in prompt instead of reviews.
    pub reviews_require_sign_in: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Product {
    /// The served product, which can differ from the requested one.
    pub id: ProductId,
    pub title: String,
    /// A URL that `Client::fetch_image` accepts.
    pub image_url: Option<String>,
    /// `None` without a single one-time price that is open to everyone.
    #[serde(flatten, serialize_with = "serialize_offer")]
    pub offer: Option<Offer>,
    /// The store's stock message, in the page's language.
    pub availability: Option<String>,
    /// From 1.0 to 5.0, with one decimal; `None` without ratings.
    #[serde(serialize_with = "serialize_rating")]
    pub shown_rating: Option<Decimal>,
    /// The number of ratings, with or without a written review.
    pub review_count: u32,
    pub star_histogram: Option<StarHistogram>,
    pub customers_say: Option<CustomersSay>,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Offer {
    /// Positive, at most `MAX_PRICE`, and scaled to the currency's minor unit.
    pub price: Decimal,
    /// The ISO 4217 code of the displayed currency, which can differ from the marketplace's.
    pub currency: String,
    pub condition: OfferCondition,
    /// The struck-through reference price of a new offer: above `price`, in the same currency.
    pub list_price: Option<Decimal>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub enum OfferCondition {
    New,
    Used,
}

/// The store's percentages for 1 to 5 stars, in that order. Serializes as `{"1": …, "5": …}`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct StarHistogram(pub [u8; 5]);

/// The store's own generated summary of the reviews.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct CustomersSay {
    #[schema(required)]
    pub summary: Option<String>,
    pub aspects: Vec<Aspect>,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Aspect {
    pub name: String,
    #[schema(required)]
    pub positive_count: Option<u32>,
    #[schema(required)]
    pub negative_count: Option<u32>,
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Review {
    pub id: String,
    /// The result of `hash_reviewer_id`. Reviews from other marketplaces link to no profile.
    pub reviewer_id: Option<String>,
    /// From 1 to 5.
    pub stars: u8,
    pub date: NaiveDate,
    pub title: String,
    pub text: String,
    pub helpful_votes: u32,
    pub verified_purchase: bool,
}

impl Serialize for Page {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        let (kind, product, reviews) = match self {
            Self::Product(page) => ("product", Some(&page.product), page.reviews.as_slice()),
            Self::NotFound => ("notFound", None, [].as_slice()),
            Self::Blocked(_) => ("blocked", None, [].as_slice()),
            Self::Unreadable(_) => ("unreadable", None, [].as_slice()),
        };
        let mut map = serializer.serialize_map(None)?;
        map.serialize_entry("kind", kind)?;
        map.serialize_entry("product", &product)?;
        map.serialize_entry("reviews", reviews)?;
        match self {
            Self::Product(page) => {
                map.serialize_entry("pageReviewCount", &page.reviews.len())?;
                map.serialize_entry("skippedReviewCount", &page.skipped_review_count)?;
                map.serialize_entry("reviewsRequireSignIn", &page.reviews_require_sign_in)?;
            }
            Self::NotFound => {}
            Self::Blocked(reason) => map.serialize_entry("reason", reason)?,
            Self::Unreadable(reason) => map.serialize_entry("reason", reason)?,
        }
        map.end()
    }
}

impl Serialize for StarHistogram {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_map(["1", "2", "3", "4", "5"].into_iter().zip(self.0))
    }
}

/// Writes the offer's fields into the product, as nulls when there is no offer.
fn serialize_offer<S: Serializer>(offer: &Option<Offer>, serializer: S) -> Result<S::Ok, S::Error> {
    let offer = offer.as_ref();
    let mut map = serializer.serialize_map(None)?;
    map.serialize_entry("price", &offer.map(|offer| offer.price))?;
    map.serialize_entry("currency", &offer.map(|offer| &offer.currency))?;
    map.serialize_entry("offerCondition", &offer.map(|offer| offer.condition))?;
    map.serialize_entry("listPrice", &offer.and_then(|offer| offer.list_price))?;
    map.end()
}

fn serialize_rating<S: Serializer>(
    rating: &Option<Decimal>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    rating
        .and_then(|rating| rating.to_f64())
        .serialize(serializer)
}
