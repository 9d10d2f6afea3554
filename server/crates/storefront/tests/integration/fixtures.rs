//! Fictional pages in the store's markup.

use storefront::{Marketplace, Page, ProductPage, parse_page};

pub const TITLE: &str = r#"<span id="productTitle"> Harbor  Steel Kettle </span>"#;
pub const ID_INPUT: &str = r#"<input type="hidden" id="ASIN" name="ASIN" value="B0TEST0001">"#;
pub const CAPTCHA: &str = r#"<form method="get" action="/errors/validateCaptcha"></form>"#;
pub const THROTTLING_LINK: &str = r#"<a href="/ref=cs_503_link">Startseite</a>"#;

pub fn build_document(body: &str) -> String {
    format!("<!doctype html><html><head></head><body>{body}</body></html>\n<!-- 1a2b -->")
}

/// Like every product page, this one links to the sign-in path.
pub fn build_product_page(content: &str) -> String {
    build_document(&format!(
        r#"<a href="/ap/signin">Sign in</a>{TITLE}{content}{ID_INPUT}"#
    ))
}

pub fn parse_product_html(html: &str, marketplace: Marketplace) -> ProductPage {
    match parse_page(html, marketplace) {
        Page::Product(page) => *page,
        other => panic!("expected a product page, got {other:?}"),
    }
}

pub fn parse_product_content(content: &str) -> ProductPage {
    parse_product_html(&build_product_page(content), Marketplace::Us)
}

/// A review in the markup used since mid-2026.
pub fn build_review(id: &str, body: &str) -> String {
    format!(
        r#"<div id="{id}" data-hook="review">
          <a class="a-profile" href="/gp/profile/amzn1.account.AEXAMPLE1?ref=cr">Shopper</a>
          <i data-hook="review-star-rating" class="a-icon a-icon-star a-star-4"></i>
          <h5 data-hook="reviewTitle">Boils fast</h5>
          <span data-hook="review-date">Reviewed in Canada on May 9, 2026</span>
          <span data-hook="avp-badge">Verified Purchase</span>
          <div data-hook="reviewText">
            <div class="a-hidden">Double tap for the full content.</div>
            <div data-hook="reviewRichContentContainer">{body}</div>
            <a class="a-see-more">Read more</a>
          </div>
          <span data-hook="helpful-vote-statement">1,204 people found this helpful</span>
        </div>"#
    )
}
