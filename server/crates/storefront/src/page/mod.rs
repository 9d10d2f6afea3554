//! The product page parser.

mod customers_say;
mod dom;
mod error_page;
mod model;
mod offer;
mod product;
mod ratings;
mod regions;
mod reviews;

pub(crate) use error_page::classify_error_page;
pub use model::{
    Aspect, BlockReason, CustomersSay, Offer, OfferCondition, Page, Product, ProductPage, Review,
    StarHistogram, UnreadableReason,
};

use crate::Marketplace;

/// The largest accepted page, after decompression.
pub const MAX_PAGE_BYTES: usize = 10 * 1024 * 1024;

/// Classifies `html` and extracts its product. `marketplace` only resolves currency symbols such
/// as `$`. The call is CPU-bound, so async code must run it in `spawn_blocking`.
pub fn parse_page(html: &str, marketplace: Marketplace) -> Page {
    if html.len() > MAX_PAGE_BYTES {
        return Page::Unreadable(UnreadableReason::TooLarge);
    }
    let Ok(regions) = regions::extract_regions(html) else {
        return Page::Unreadable(UnreadableReason::TooLarge);
    };
    let Some(document) = dom::build_tree(&regions.html) else {
        return Page::Unreadable(UnreadableReason::TooLarge);
    };
    let root = document.root_element();
    let title = product::extract_title(root);
    // Reviews and titles can quote an error marker, so a page with a title is never an error page.
    if title.is_none()
        && let Some(page) = classify_error_page(html)
    {
        return page;
    }
    if !regions.is_page_complete {
        return Page::Unreadable(UnreadableReason::Truncated);
    }
    let Some(product) = title.and_then(|title| product::extract_product(root, title, marketplace))
    else {
        return Page::Unreadable(UnreadableReason::UnknownLayout);
    };
    let (reviews, skipped_review_count) = reviews::extract_reviews(root);
    Page::Product(Box::new(ProductPage {
        product,
        reviews_require_sign_in: reviews.is_empty() && reviews::has_sign_in_prompt(root),
        reviews,
        skipped_review_count,
    }))
}
