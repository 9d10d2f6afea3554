//! Finds sets of new reviewers who reviewed the same other products within days of each other.

use std::collections::HashMap;

use chrono::NaiveDate;
use xxhash_rust::xxh3::xxh3_64;

use crate::input::{OtherReview, ReviewerHistory};
use crate::sample::SampleReview;

const MIN_SET_SIZE: usize = 4;
/// A reviewer is new for this many days after their first known review.
const NEW_REVIEWER_DAYS: i64 = 90;
/// The set's reviews of each other product must fall within this many days of each other.
const MAX_SPREAD_DAYS: i64 = 7;
/// Bounds the product pairs per reviewer. The reviews nearest in time to this one are kept.
const MAX_OTHER_PRODUCTS: usize = 12;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ReviewerMatch {
    /// No review of another product is known for this reviewer.
    Untested,
    Independent,
    Member {
        reviewer_count: usize,
    },
}

/// One reviewer's reviews of two other products. The field order is the sort order.
#[derive(PartialEq, Eq, PartialOrd, Ord)]
struct ProductPair {
    product_hashes: [u64; 2],
    dates: [NaiveDate; 2],
    /// The index of the reviewer's first review of this product.
    review_index: usize,
}

/// Returns one item per review. `reviews` must be in ascending date order.
pub fn find_reviewer_matches(
    reviews: &[SampleReview],
    histories: &HashMap<String, ReviewerHistory>,
) -> Vec<ReviewerMatch> {
    let mut matches = vec![ReviewerMatch::Untested; reviews.len()];
    let mut first_indexes: HashMap<&str, usize> = HashMap::new();
    let mut repeat_indexes = Vec::new();
    let mut pairs = Vec::new();
    for (index, review) in reviews.iter().enumerate() {
        let Some((reviewer_id, history)) = review
            .reviewer_id
            .and_then(|id| histories.get_key_value(id))
        else {
            continue;
        };
        let first_index = *first_indexes.entry(reviewer_id).or_insert(index);
        if first_index != index {
            repeat_indexes.push((index, first_index));
            continue;
        }
        let other_reviews = select_other_reviews(review, history);
        if !other_reviews.is_empty() {
            matches[index] = ReviewerMatch::Independent;
        }
        if (review.date - history.first_seen).num_days() <= NEW_REVIEWER_DAYS {
            pairs.extend(list_product_pairs(index, &other_reviews));
        }
    }

    pairs.sort_unstable();
    for same_products in pairs.chunk_by(|left, right| left.product_hashes == right.product_hashes) {
        let members = find_set_members(same_products);
        for &index in &members {
            matches[index] = ReviewerMatch::Member {
                reviewer_count: members.len(),
            };
        }
    }
    for (index, first_index) in repeat_indexes {
        matches[index] = matches[first_index];
    }
    matches
}

/// Returns at most one review per product, sorted by product key.
fn select_other_reviews<'a>(
    review: &SampleReview,
    history: &'a ReviewerHistory,
) -> Vec<&'a OtherReview> {
    let mut others: Vec<_> = history
        .other_reviews
        .iter()
        .filter(|other| {
            (other.date, other.text_fingerprint) != (review.date, review.text_fingerprint)
        })
        .collect();
    others.sort_by_key(|other| {
        let distance = (other.date - review.date).abs();
        (
            distance,
            other.date,
            other.text_fingerprint,
            &other.product_key,
        )
    });
    // A review that is listed under several variants of a product counts once.
    others.dedup_by_key(|other| (other.date, other.text_fingerprint));
    others.truncate(MAX_OTHER_PRODUCTS);
    others.sort_by_key(|other| &other.product_key);
    others.dedup_by(|left, right| left.product_key == right.product_key);
    others
}

fn list_product_pairs(
    review_index: usize,
    others: &[&OtherReview],
) -> impl Iterator<Item = ProductPair> {
    others.iter().enumerate().flat_map(move |(index, first)| {
        others[index + 1..].iter().map(move |second| ProductPair {
            product_hashes: [first, second].map(|other| xxh3_64(other.product_key.as_bytes())),
            dates: [first.date, second.date],
            review_index,
        })
    })
}

/// Returns the members' review indexes. `pairs` name the same two products and are sorted by date.
fn find_set_members(pairs: &[ProductPair]) -> Vec<usize> {
    let is_within_spread =
        |first: NaiveDate, last: NaiveDate| (last - first).num_days() <= MAX_SPREAD_DAYS;
    let mut members = Vec::new();
    let mut remaining = pairs;
    while remaining.len() >= MIN_SET_SIZE {
        let start_date = remaining[0].dates[0];
        let end = remaining.partition_point(|pair| is_within_spread(start_date, pair.dates[0]));
        let mut candidates = Vec::from_iter(&remaining[..end]);
        candidates.sort_unstable_by_key(|pair| pair.dates[1]);
        for window in candidates.windows(MIN_SET_SIZE) {
            if is_within_spread(window[0].dates[1], window[MIN_SET_SIZE - 1].dates[1]) {
                members.extend(window.iter().map(|pair| pair.review_index));
            }
        }
        remaining = &remaining[remaining.partition_point(|pair| pair.dates[0] == start_date)..];
    }
    members.sort_unstable();
    members.dedup();
    members
}
