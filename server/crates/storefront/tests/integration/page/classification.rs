use serde_json::json;
use storefront::{BlockReason, MAX_PAGE_BYTES, Marketplace, Page, UnreadableReason, parse_page};

use crate::fixtures::*;

fn parse_body(body: &str) -> Page {
    parse_page(&build_document(body), Marketplace::Us)
}

#[test]
fn robot_checks_are_blocked() {
    for body in [
        CAPTCHA,
        r#"<form action="/errors_page/validateCaptcha"><button>Continue shopping</button></form>"#,
        r#"<meta http-equiv="refresh" content="5; URL='/dp/B0TEST0001?bm-verify=abc'">"#,
        "<script>window.gokuProps = {};</script>",
    ] {
        assert_eq!(
            parse_body(body),
            Page::Blocked(BlockReason::RobotCheck),
            "{body}"
        );
    }
}

#[test]
fn sign_in_forms_are_blocked() {
    for body in [
        r#"<form method="post" action="https://www.amazon.nl/ap/signin"></form>"#,
        r#"<form method="post" name="signIn" action="/other"></form>"#,
    ] {
        assert_eq!(
            parse_body(body),
            Page::Blocked(BlockReason::SignIn),
            "{body}"
        );
    }
}

#[test]
fn throttling_pages_are_blocked() {
    for body in [
        THROTTLING_LINK,
        "<title>503 - Servizio non disponibile</title>",
    ] {
        assert_eq!(
            parse_body(body),
            Page::Blocked(BlockReason::Throttled),
            "{body}"
        );
    }
}

#[test]
fn not_found_pages_are_recognized_despite_the_support_address() {
    for body in [
        r#"<a href="/ref=cs_404_logo"></a>"#,
        "<title>Page Not Found</title>",
        "<title>Amazon.fr : Page introuvable</title>",
        "<title>ページが見つかりません</title>",
    ] {
        let page = parse_body(&format!("<!-- api-services-support@amazon.com -->{body}"));
        assert_eq!(page, Page::NotFound, "{body}");
    }
}

#[test]
fn product_that_quotes_error_markers_is_a_product() {
    let review = build_review(
        "R1",
        "Got /errors/validateCaptcha, bm-verify, gokuProps, ref=cs_404_link",
    );
    let page = parse_product_content(&format!("<title>Page Not Found</title>{review}"));
    assert_eq!(page.reviews.len(), 1);
}

#[test]
fn unknown_layouts_are_unreadable() {
    for body in [
        "",
        r#"<a href="/ap/signin">Sign in</a><span class="a-price">$12.00</span>"#,
        "<title>Amazon.com: 404 Page Not Found Mug</title>",
        TITLE,
        ID_INPUT,
        &format!(r#"{TITLE}<input id="ASIN" value="../B0TEST1">"#),
    ] {
        assert_eq!(
            parse_body(body),
            Page::Unreadable(UnreadableReason::UnknownLayout),
            "{body}"
        );
    }
}

#[test]
fn rating_without_a_readable_count_is_unreadable() {
    let page = parse_body(&format!(
        r#"{TITLE}{ID_INPUT}<span id="acrPopover" title="4.5 out of 5"></span>"#
    ));
    assert_eq!(page, Page::Unreadable(UnreadableReason::UnknownLayout));
}

#[test]
fn every_prefix_of_a_page_with_embedded_documents_is_truncated() {
    let embedded = r#"<div><html><body></body></html></div><script>write("</html>")</script>"#;
    let html = build_document(&format!(
        "{TITLE}{ID_INPUT}{embedded}{}",
        build_review("R1", "Fine.")
    ));

    assert_eq!(parse_product_html(&html, Marketplace::Us).reviews.len(), 1);
    for length in 0..html.rfind("</html>").unwrap() {
        let page = parse_page(&html[..length], Marketplace::Us);
        assert_eq!(
            page,
            Page::Unreadable(UnreadableReason::Truncated),
            "length {length}"
        );
    }
}

#[test]
fn product_markup_without_a_closed_root_element_is_truncated() {
    for html in [
        format!("{TITLE}{ID_INPUT}"),
        format!("<div><html>{TITLE}{ID_INPUT}</div>"),
    ] {
        let page = parse_page(&html, Marketplace::Us);
        assert_eq!(
            page,
            Page::Unreadable(UnreadableReason::Truncated),
            "{html}"
        );
    }
}

#[test]
fn oversized_page_is_refused() {
    let html = build_product_page(&" ".repeat(MAX_PAGE_BYTES));
    assert_eq!(
        parse_page(&html, Marketplace::Us),
        Page::Unreadable(UnreadableReason::TooLarge)
    );
}

#[test]
fn excessively_complex_markup_is_refused() {
    // The parser reopens every unclosed `<b>` in each later paragraph.
    let unclosed_tags: String = (0..2000)
        .map(|index| format!("<p><b id={index}>x</p>"))
        .collect();
    for body in [
        "<div>".repeat(100_000),
        "<span>".repeat(200),
        "<br>".repeat(60_000),
        unclosed_tags,
    ] {
        let page = parse_page(
            &build_product_page(&build_review("R1", &body)),
            Marketplace::Us,
        );
        assert_eq!(page, Page::Unreadable(UnreadableReason::TooLarge));
    }
}

#[test]
fn blocked_page_serializes_without_a_product() {
    assert_eq!(
        json!(parse_body(CAPTCHA)),
        json!({"kind": "blocked", "product": null, "reviews": [], "reason": "robotCheck"})
    );
}
