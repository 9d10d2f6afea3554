//! Reviews, in the markup used since mid-2026 (`reviewTitle`) and the earlier one (`review-title`).

use std::sync::LazyLock;

use regex::Regex;
use scraper::ElementRef;

use super::{
    Review,
    dom::{MAX_LABEL_LENGTH, extract_paragraphs, find_first, find_line, has_descendant},
};
use crate::{
    hash_reviewer_id,
    locale::{parse_date, parse_helpful_votes},
};

const MAX_REVIEW_COUNT: usize = 100;
const MAX_TITLE_LENGTH: usize = 500;
const MAX_TEXT_LENGTH: usize = 20_000;

static REVIEW_ID: LazyLock<Regex> = compile_regex!(r"^[A-Za-z0-9_-]{1,64}$");
static PROFILE_PATH: LazyLock<Regex> = compile_regex!(r"/profile/([A-Za-z0-9._-]+)");

/// Returns the readable reviews and the number of skipped ones.
pub(super) fn extract_reviews(root: ElementRef) -> (Vec<Review>, u32) {
    let mut reviews: Vec<Review> = Vec::new();
    let mut skipped_count = 0;
    for element in root
        .select(css!("[data-hook=review]"))
        .take(MAX_REVIEW_COUNT)
    {
        match extract_review(element) {
            Some(review) if reviews.iter().any(|other| other.id == review.id) => {}
            Some(review) => reviews.push(review),
            None => skipped_count += 1,
        }
    }
    (reviews, skipped_count)
}

pub(super) fn has_sign_in_prompt(root: ElementRef) -> bool {
    has_descendant(root, css!("[data-csa-c-slot-id=cm-cr-dp-sign-in-prompt]"))
}

fn extract_review(element: ElementRef) -> Option<Review> {
    let title = find_line(
        element,
        css!("[data-hook=reviewTitle], [data-hook=review-title]"),
        MAX_TITLE_LENGTH,
    )
    .unwrap_or_default();
    let text = find_first(
        element,
        css!("[data-hook=reviewRichContentContainer], [data-hook=review-body]"),
    )
    .map(|body| extract_paragraphs(body, MAX_TEXT_LENGTH))
    .unwrap_or_default();
    if title.is_empty() && text.is_empty() {
        return None;
    }
    let find_label = |selector| find_line(element, selector, MAX_LABEL_LENGTH);
    Some(Review {
        id: element
            .attr("id")
            .filter(|id| REVIEW_ID.is_match(id))?
            .to_owned(),
        reviewer_id: extract_reviewer_id(element),
        stars: extract_stars(element)?,
        date: parse_date(&find_label(css!("[data-hook=review-date]"))?)?,
        title,
        text,
        helpful_votes: find_label(css!("[data-hook=helpful-vote-statement]"))
            .map_or(0, |statement| parse_helpful_votes(&statement)),
        verified_purchase: has_descendant(element, css!("[data-hook^=avp-badge]")),
    })
}

fn extract_reviewer_id(review: ElementRef) -> Option<String> {
    let href = find_first(review, css!("a.a-profile"))?.attr("href")?;
    Some(hash_reviewer_id(&PROFILE_PATH.captures(href)?[1]))
}

/// Reads the icon's class, such as `a-star-4`, which is the same in every language.
fn extract_stars(review: ElementRef) -> Option<u8> {
    find_first(review, css!("[data-hook$=review-star-rating]"))?
        .value()
        .classes()
        .filter(|class| class.starts_with("a-star-"))
        .find_map(|class| {
            class
                .trim_start_matches(|character: char| !character.is_ascii_digit())
                .parse()
                .ok()
        })
        .filter(|stars| (1..=5).contains(stars))
}
