use serde_json::json;
use storefront::{Marketplace, StarHistogram};

use crate::fixtures::*;

const IMAGE_URL: &str = "https://m.media-amazon.com/images/I/kettle._SX300_.jpg";

fn build_histogram(percentages: &[&str]) -> String {
    let rows: Vec<_> = percentages
        .iter()
        .map(|value| format!(r#"<li><div aria-valuenow="{value}"></div></li>"#))
        .collect();
    format!(r#"<ul id="histogramTable">{}</ul>"#, rows.concat())
}

#[test]
fn serializes_every_field() {
    let page = parse_product_content(&format!(
        r#"<img id="landingImage" src="{IMAGE_URL}">
        <span id="acrPopover" title="4,3 von 5 Sternen"></span>
        <span id="acrCustomerReviewText">(2.410)</span>
        <div id="buybox"><span id="price_inside_buybox">24,50 €</span>
          <div id="availability">Auf Lager <span class="availabilityHelpLink">Details</span><script>x()</script></div>
        </div>{}"#,
        build_histogram(&["60", "20", "10", "4", "6"])
    ));
    assert_eq!(
        json!(page.product),
        json!({
            "id": "B0TEST0001", "title": "Harbor Steel Kettle", "imageUrl": IMAGE_URL,
            "price": "24.50", "currency": "EUR", "offerCondition": "new", "listPrice": null,
            "availability": "Auf Lager", "shownRating": 4.3, "reviewCount": 2410,
            "starHistogram": {"1": 6, "2": 4, "3": 10, "4": 20, "5": 60}, "customersSay": null,
        })
    );
}

#[test]
fn product_without_offer_or_ratings_serializes_nulls() {
    assert_eq!(
        json!(parse_product_content("").product),
        json!({
            "id": "B0TEST0001", "title": "Harbor Steel Kettle", "imageUrl": null,
            "price": null, "currency": null, "offerCondition": null, "listPrice": null,
            "availability": null, "shownRating": null, "reviewCount": 0,
            "starHistogram": null, "customersSay": null,
        })
    );
}

#[test]
fn id_is_the_served_product_and_not_a_linked_one() {
    let page = parse_product_content(
        r#"<link rel="canonical" href="https://www.amazon.com/dp/B0TEST0002">
        <form id="sponsored"><input name="ASIN" value="B0TEST0003"></form>"#,
    );
    assert_eq!(page.product.id.as_str(), "B0TEST0001");
}

#[test]
fn id_comes_from_the_variant_or_kindle_form_without_a_buy_box() {
    for form in [
        r#"<form id="twister"><input name="ASIN" value="B0TEST0002"></form>"#,
        r#"<form id="buyOneClick"><input name="ASIN.0" value="B0TEST0002"></form>"#,
    ] {
        let page = parse_product_html(&build_document(&format!("{TITLE}{form}")), Marketplace::Us);
        assert_eq!(page.product.id.as_str(), "B0TEST0002");
    }
}

#[test]
fn title_is_bounded() {
    let html = build_product_page("").replace("Harbor", &"é".repeat(600));
    assert_eq!(
        parse_product_html(&html, Marketplace::Us).product.title,
        "é".repeat(500)
    );
}

#[test]
fn zoom_image_replaces_a_placeholder_or_foreign_source() {
    for source in [
        "data:image/gif;base64,R0lG",
        "https://m.media-amazon.com/images/G/01/pixel.gif",
        "https://shop.example/images/I/kettle.jpg",
    ] {
        let page = parse_product_content(&format!(
            r#"<img id="landingImage" src="{source}" data-old-hires="{IMAGE_URL}">"#
        ));
        assert_eq!(
            page.product.image_url.as_deref(),
            Some(IMAGE_URL),
            "{source}"
        );
    }
}

#[test]
fn review_section_supplies_the_rating_and_the_exact_count() {
    let page = parse_product_content(
        r#"<span id="acrCustomerReviewText">(2.4K)</span>
        <span data-hook="rating-out-of-text">4 out of 5</span>
        <span data-hook="total-review-count">2,410 global ratings</span>"#,
    );
    assert_eq!(page.product.shown_rating.unwrap().to_string(), "4.0");
    assert_eq!(page.product.review_count, 2410);
}

#[test]
fn histogram_skips_an_empty_table_and_accepts_percent_signs() {
    let content = build_histogram(&[]) + &build_histogram(&["70%", "0%", "0%", "0%", "30%"]);
    assert_eq!(
        parse_product_content(&content).product.star_histogram,
        Some(StarHistogram([30, 0, 0, 0, 70]))
    );
}

#[test]
fn malformed_histogram_is_dropped() {
    for percentages in [
        &["60", "40"][..],
        &["101", "0", "0", "0", "0"],
        &["", "1", "2", "3", "4"],
    ] {
        assert_eq!(
            parse_product_content(&build_histogram(percentages))
                .product
                .star_histogram,
            None
        );
    }
}

#[test]
fn reads_customers_say_in_both_markups() {
    let current = r#"<div data-testid="overall-summary"><span>Buyers like the handle.</span></div>
        <span data-testid="aspect-label">Handle<span>(1.2K)</span></span>
        <div data-testid="mentions-inline"><span>1230 mentions, 1200 positive, 30 negative</span>
          <span><span>1,230 mentions</span></span><span>1,200 positive</span><span>30 negative</span></div>"#;
    let older = r#"<div id="product-summary"><p>Buyers like the handle.</p><p>Generated text</p></div>
        <div data-hook="cr-insights-widget-aspects">
          <div id="aspect-button-group-0"><button id="aspect-button-0-0"><span>Handle</span></button></div>
          <div class="_a1_stat-info-box_b2">
            <span>1,230 mentions</span><span>1,200 positive</span><span>30 negative</span></div></div>"#;
    for content in [current, older] {
        assert_eq!(
            json!(parse_product_content(content).product.customers_say),
            json!({
                "summary": "Buyers like the handle.",
                "aspects": [{"name": "Handle", "positiveCount": 1200, "negativeCount": 30}],
            })
        );
    }
}

#[test]
fn aspects_have_no_counts_when_statistics_cannot_be_paired() {
    let page = parse_product_content(
        r#"<span data-testid="aspect-label">Handle</span><span data-testid="aspect-label">Lid</span>
        <div data-testid="mentions-inline"><span>9</span><span>7</span><span>2</span></div>"#,
    );
    let aspects = page.product.customers_say.unwrap().aspects;
    assert_eq!(
        aspects
            .iter()
            .map(|aspect| aspect.positive_count)
            .collect::<Vec<_>>(),
        [None, None]
    );
}
