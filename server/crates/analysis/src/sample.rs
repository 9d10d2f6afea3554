//! Deduplicates the input and sorts it canonically, so no detector depends on input order.

use chrono::NaiveDate;

use crate::input::Review;
use crate::text::{compute_text_fingerprint, truncate_text};

/// A review with bounded text and valid stars. The field order is the canonical sort order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct SampleReview<'a> {
    pub date: NaiveDate,
    pub stars: u8,
    pub text_fingerprint: i64,
    pub reviewer_id: Option<&'a str>,
    pub title: &'a str,
    pub text: &'a str,
}

/// Where an input review is in [`Sample::reviews`].
#[derive(Clone, Copy, Debug, Default)]
pub struct SampleEntry {
    pub sample_index: usize,
    pub is_duplicate: bool,
}

pub struct Sample<'a> {
    /// Distinct reviews in ascending date order.
    pub reviews: Vec<SampleReview<'a>>,
    /// One item per input review, in input order.
    pub entries: Vec<SampleEntry>,
}

impl<'a> SampleReview<'a> {
    fn new(review: &'a Review) -> Self {
        Self {
            date: review.date,
            stars: review.stars.clamp(1, 5),
            text_fingerprint: compute_text_fingerprint(&review.text),
            reviewer_id: review.reviewer_id.as_deref(),
            title: truncate_text(&review.title),
            text: truncate_text(&review.text),
        }
    }

    fn is_copy_of(&self, original: &Self) -> bool {
        self.date == original.date
            && self.stars == original.stars
            && self.text_fingerprint == original.text_fingerprint
            && (self.reviewer_id.is_none() || self.reviewer_id == original.reviewer_id)
    }
}

pub fn build_sample(input_reviews: &[Review]) -> Sample<'_> {
    let mut sorted: Vec<_> = input_reviews
        .iter()
        .map(SampleReview::new)
        .zip(0..)
        .collect();
    // Among equal contents, reviews without a reviewer ID sort last and merge into one with an ID.
    sorted.sort_by_key(|&(review, _)| {
        let content = (review.date, review.stars, review.text_fingerprint);
        (content, review.reviewer_id.is_none(), review)
    });

    let mut reviews: Vec<SampleReview> = Vec::with_capacity(sorted.len());
    let mut entries = vec![SampleEntry::default(); sorted.len()];
    for (review, input_index) in sorted {
        let is_duplicate = reviews.last().is_some_and(|last| review.is_copy_of(last));
        if !is_duplicate {
            reviews.push(review);
        }
        entries[input_index] = SampleEntry {
            sample_index: reviews.len() - 1,
            is_duplicate,
        };
    }
    Sample { reviews, entries }
}
