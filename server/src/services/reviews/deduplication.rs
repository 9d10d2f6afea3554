//! Decides which incoming reviews are already stored. Pure.

use std::collections::HashMap;

use chrono::NaiveDate;
use storefront::ProductKey;

/// Reviews can be the same review only if these values are equal.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ReviewContent<'a> {
    pub product: &'a ProductKey,
    pub date: NaiveDate,
    pub stars: u8,
    pub text_fingerprint: i64,
}

/// The values that a later sighting of a review can add to.
#[derive(Clone, PartialEq)]
pub struct ReviewDetails {
    pub storefront_id: Option<String>,
    pub reviewer_id: Option<String>,
    pub helpful_votes: i32,
    pub verified_purchase: bool,
}

pub enum Origin {
    Stored { id: i64, is_changed: bool },
    Incoming { index: usize },
}

pub struct KnownReview {
    pub origin: Origin,
    pub details: ReviewDetails,
}

/// The stored reviews that could match a batch, and the batch's own distinct reviews.
#[derive(Default)]
pub struct KnownReviews<'a>(HashMap<ReviewContent<'a>, Vec<KnownReview>>);

impl<'a> KnownReviews<'a> {
    pub fn add_stored(&mut self, content: ReviewContent<'a>, id: i64, details: ReviewDetails) {
        let origin = Origin::Stored {
            id,
            is_changed: false,
        };
        let review = KnownReview { origin, details };
        self.0.entry(content).or_default().push(review);
    }

    /// Merges the review into the known review that it repeats, or adds it as a new one.
    pub fn add_incoming(
        &mut self,
        content: ReviewContent<'a>,
        index: usize,
        details: ReviewDetails,
    ) {
        let candidates = self.0.entry(content).or_default();
        let best_match = candidates
            .iter_mut()
            .filter_map(|known| Some((rank_match(&known.details, &details)?, known)))
            .min_by_key(|(rank, _)| *rank);
        match best_match {
            Some((_, known)) => known.merge(details),
            None => candidates.push(KnownReview {
                origin: Origin::Incoming { index },
                details,
            }),
        }
    }

    pub fn into_reviews(self) -> impl Iterator<Item = KnownReview> {
        self.0.into_values().flatten()
    }
}

impl KnownReview {
    fn merge(&mut self, incoming: ReviewDetails) {
        let known = &self.details;
        let merged = ReviewDetails {
            storefront_id: known.storefront_id.clone().or(incoming.storefront_id),
            reviewer_id: known.reviewer_id.clone().or(incoming.reviewer_id),
            helpful_votes: known.helpful_votes.max(incoming.helpful_votes),
            verified_purchase: known.verified_purchase || incoming.verified_purchase,
        };
        if let Origin::Stored { is_changed, .. } = &mut self.origin {
            *is_changed |= merged != *known;
        }
        self.details = merged;
    }
}

/// The strongest evidence comes first.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum MatchRank {
    SameStorefrontId,
    SameReviewer,
    NoConflictingId,
}

/// Two reviews with equal content are one review unless their IDs tell them apart.
fn rank_match(known: &ReviewDetails, incoming: &ReviewDetails) -> Option<MatchRank> {
    let compare_ids =
        |left: &Option<String>, right: &Option<String>| Some(left.as_ref()? == right.as_ref()?);
    match (
        compare_ids(&known.storefront_id, &incoming.storefront_id),
        compare_ids(&known.reviewer_id, &incoming.reviewer_id),
    ) {
        (Some(true), _) => Some(MatchRank::SameStorefrontId),
        (Some(false), _) | (_, Some(false)) => None,
        (None, Some(true)) => Some(MatchRank::SameReviewer),
        (None, None) => Some(MatchRank::NoConflictingId),
    }
}
