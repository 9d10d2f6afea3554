//! The product's identity, title, image and availability.

use scraper::ElementRef;

use super::{
    Product,
    customers_say::extract_customers_say,
    dom::{MAX_LABEL_LENGTH, find_first, find_line},
    offer::extract_offer,
    ratings::{extract_histogram, extract_rating, extract_rating_count},
};
use crate::{Marketplace, ProductId, image::validate_image_url};

const MAX_TITLE_LENGTH: usize = 500;

pub(super) fn extract_title(root: ElementRef) -> Option<String> {
    find_line(
        root,
        css!("#productTitle, #ebooksProductTitle"),
        MAX_TITLE_LENGTH,
    )
}

/// Returns `None` if the page has no product ID, or has a rating with an unreadable count.
pub(super) fn extract_product(
    root: ElementRef,
    title: String,
    marketplace: Marketplace,
) -> Option<Product> {
    let shown_rating = extract_rating(root);
    Some(Product {
        id: extract_id(root)?,
        title,
        image_url: extract_image_url(root),
        offer: extract_offer(root, marketplace),
        availability: find_line(root, css!("#availability"), MAX_LABEL_LENGTH),
        shown_rating,
        review_count: extract_rating_count(root).or(shown_rating.is_none().then_some(0))?,
        star_histogram: extract_histogram(root),
        customers_say: extract_customers_say(root),
    })
}

/// Reads the purchase form, else the variant or Kindle form. The canonical link can name another
/// variant.
fn extract_id(root: ElementRef) -> Option<ProductId> {
    [
        css!("input#ASIN"),
        css!("input[name=ASIN], input[name='ASIN.0']"),
    ]
    .into_iter()
    .flat_map(|selector| root.select(selector))
    .find_map(|input| input.attr("value")?.trim().parse().ok())
}

/// Prefers the displayed size, which suits a phone, to the zoom size.
fn extract_image_url(root: ElementRef) -> Option<String> {
    let image = find_first(
        root,
        css!("#landingImage, #imgBlkFront, #ebooksImgBlkFront"),
    )?;
    ["src", "data-old-hires"]
        .into_iter()
        .filter_map(|name| validate_image_url(image.attr(name)?))
        // `/images/G/` holds site graphics, such as the lazy-loading placeholder.
        .find(|url| !url.contains("/images/G/"))
}
