mod buying_options;
mod price_blocks;

use storefront::{Marketplace, Offer, OfferCondition};

use crate::fixtures::*;

const CART_BUTTON: &str = r#"<input id="add-to-cart-button" type="submit">"#;
const UNIT_PRICE: &str =
    r#"<span class="a-price a-text-price"><span class="a-offscreen">$0.50</span></span>"#;

fn build_price(text: &str) -> String {
    format!(
        r#"<span class="a-price"><span class="a-offscreen">{text}</span><span aria-hidden="true">{text}</span></span>"#
    )
}

fn build_list_price(text: &str) -> String {
    build_price(text).replace(
        r#""a-price""#,
        r#""a-price a-text-price" data-a-strike="true""#,
    )
}

fn wrap_in_div(id: &str, content: &str) -> String {
    format!(r#"<div id="{id}">{content}</div>"#)
}

/// A section of the buy box with a price block.
fn build_section(id: &str, price: &str) -> String {
    wrap_in_div(
        id,
        &wrap_in_div("corePrice_feature_div", &build_price(price)),
    )
}

fn build_buy_box(sections: &[&str]) -> String {
    wrap_in_div("buybox", &sections.concat())
}

fn build_single_offer(price: &str) -> String {
    build_buy_box(&[&build_section("qualifiedBuybox", price)])
}

/// The price block under the title.
fn build_headline(content: &str) -> String {
    wrap_in_div(
        "apex_desktop",
        &wrap_in_div("corePriceDisplay_desktop_feature_div", content),
    )
}

fn parse_offer(content: &str) -> Option<Offer> {
    parse_product_content(content).product.offer
}

fn parse_price(content: &str) -> Option<String> {
    parse_offer(content).map(|offer| offer.price.to_string())
}
