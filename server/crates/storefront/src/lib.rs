//! Everything specific to Amazon: marketplaces, links, the product page parser and the HTTP client.

#[macro_use]
mod macros;

mod client;
mod image;
mod link;
mod locale;
mod marketplace;
mod money;
mod page;
mod product_key;
mod reviewer;

pub use client::{Client, ClientConfig, FetchError, MAX_IMAGE_BYTES};
pub use image::{Image, ImageFormat};
pub use link::{Link, MAX_LINK_TEXT_LENGTH, ShortLink, UnsupportedLink, parse_link};
pub use marketplace::{Marketplace, UnknownMarketplace};
pub use money::{CURRENCY_SYMBOLS, MAX_PRICE, get_minor_unit_digits, round_to_minor_unit};
pub use page::{
    Aspect, BlockReason, CustomersSay, MAX_PAGE_BYTES, Offer, OfferCondition, Page, Product,
    ProductPage, Review, StarHistogram, UnreadableReason, parse_page,
};
pub use product_key::{InvalidProductId, ProductId, ProductKey};
pub use reviewer::hash_reviewer_id;
