use serde_json::json;
use storefront::hash_reviewer_id;

use crate::fixtures::*;

fn parse_text(body: &str) -> String {
    parse_product_content(&build_review("R1", body))
        .reviews
        .remove(0)
        .text
}

#[test]
fn reads_the_current_markup() {
    let review = build_review(
        "R1",
        "<p><span>Quiet &amp; quick.</span></p><p><span>The lid\n  rattles.</span></p>",
    );
    assert_eq!(
        json!(parse_product_content(&review).reviews),
        json!([{
            "id": "R1", "reviewerId": hash_reviewer_id("AEXAMPLE1"), "stars": 4, "date": "2026-05-09",
            "title": "Boils fast", "text": "Quiet & quick.\n\nThe lid rattles.",
            "helpfulVotes": 1204, "verifiedPurchase": true,
        }])
    );
}

#[test]
fn reads_the_older_markup_without_interface_text() {
    let review = r#"<li id="R2" data-hook="review">
        <a class="a-profile" href="/gp/profile/amzn1.account.AEXAMPLE2/ref=cr">Kunde</a>
        <a data-hook="review-title">
          <i data-hook="review-star-rating" class="a-icon a-star-2"><span class="a-icon-alt">2,0 von 5</span></i>
          <span>Undicht</span></a>
        <span data-hook="review-date">Rezension aus Deutschland vom 3. März 2021</span>
        <span data-hook="avp-badge-linkless">Verifizierter Kauf</span>
        <span data-hook="review-body"><div data-hook="review-collapsed">
          <div class="video-block">Das Video lädt nicht.</div>
          <span>Er tropft.<br>Schade.<br><br><br>Zurück damit.<br></span></div>
          <div class="a-expander-header"><a>Weiterlesen</a></div></span>
        <span data-hook="helpful-vote-statement">Eine Person fand dies hilfreich</span></li>"#;
    assert_eq!(
        json!(parse_product_content(review).reviews),
        json!([{
            "id": "R2", "reviewerId": hash_reviewer_id("AEXAMPLE2"), "stars": 2, "date": "2021-03-03",
            "title": "Undicht", "text": "Er tropft.\nSchade.\n\nZurück damit.",
            "helpfulVotes": 1, "verifiedPurchase": true,
        }])
    );
}

#[test]
fn foreign_review_keeps_its_original_text_and_has_no_reviewer() {
    let review = r#"<div id="R3" data-hook="review"><div class="a-profile">Cliente</div>
        <i data-hook="cmps-review-star-rating" class="a-icon a-star-5"></i>
        <span data-hook="review-title"><span class="cr-original-review-content">Ottimo</span>
          <span class="cr-translated-review-content">Great</span></span>
        <span data-hook="review-date">Reviewed in Italy on 2 June 2025</span>
        <span data-hook="review-body"><span class="cr-original-review-content">Bolle subito.</span>
          <span class="cr-translated-review-content">Boils at once.</span></span></div>"#;
    assert_eq!(
        json!(parse_product_content(review).reviews),
        json!([{
            "id": "R3", "reviewerId": null, "stars": 5, "date": "2025-06-02",
            "title": "Ottimo", "text": "Bolle subito.", "helpfulVotes": 0, "verifiedPurchase": false,
        }])
    );
}

#[test]
fn text_that_resembles_interface_text_or_markup_is_kept() {
    assert_eq!(
        parse_text("&lt;b&gt;Buy it&lt;/b&gt; and Read more"),
        "<b>Buy it</b> and Read more"
    );
}

#[test]
fn control_characters_are_removed() {
    assert_eq!(parse_text("Ke\0tt\u{7}le"), "Kettle");
}

#[test]
fn text_is_bounded() {
    assert_eq!(parse_text(&"湯".repeat(20_001)), "湯".repeat(20_000));
}

#[test]
fn review_with_only_a_title_is_kept() {
    assert_eq!(parse_text(""), "");
}

#[test]
fn unreadable_reviews_are_skipped_and_counted() {
    let content = [
        build_review("R1", "No date.").replace("May 9", "Smarch 9"),
        build_review("R2", "No stars.").replace("a-star-4", "a-star-6"),
        build_review("R3", "Half a star.").replace("a-star-4", "a-star-4-5"),
        build_review("", "No ID."),
        build_review("R4", "").replace("Boils fast", ""),
        build_review("R5", "Readable."),
    ];
    let page = parse_product_content(&content.concat());

    assert_eq!(
        page.reviews
            .iter()
            .map(|review| &review.id)
            .collect::<Vec<_>>(),
        ["R5"]
    );
    assert_eq!(page.skipped_review_count, 5);
}

#[test]
fn repeated_review_is_returned_once() {
    let page = parse_product_content(&build_review("R1", "Fine.").repeat(2));
    assert_eq!((page.reviews.len(), page.skipped_review_count), (1, 0));
}

#[test]
fn only_the_review_prompt_means_that_reviews_require_a_sign_in() {
    let prompt = r#"<span data-csa-c-slot-id="cm-cr-dp-sign-in-prompt">Sign in</span>"#;
    assert!(parse_product_content(prompt).reviews_require_sign_in);
    assert!(!parse_product_content("").reviews_require_sign_in);
}
