use std::collections::HashMap;

use chrono::NaiveDate;

/// Everything that is known about one product's reviews.
#[derive(Clone, Debug)]
pub struct AnalysisInput {
    pub reviews: Vec<Review>,
    /// Keyed by [`Review::reviewer_id`]. Reviewers without other reviews can be left out.
    pub reviewer_histories: HashMap<String, ReviewerHistory>,
    /// The last day of the trend's recent period.
    pub today: NaiveDate,
    /// The store's rating count. If it exceeds the review count, `reviews` is a partial sample.
    pub rating_count: Option<u32>,
    /// Reviews that share only the product's name are not near-identical.
    pub product_title: Option<String>,
}

impl AnalysisInput {
    /// Creates an input with no reviewer histories and no product details.
    pub fn new(reviews: Vec<Review>, today: NaiveDate) -> Self {
        Self {
            reviews,
            reviewer_histories: HashMap::new(),
            today,
            rating_count: None,
            product_title: None,
        }
    }
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Review {
    /// From 1 to 5. The analysis clamps other values to that range.
    pub stars: u8,
    pub date: NaiveDate,
    pub title: String,
    pub text: String,
    pub reviewer_id: Option<String>,
}

#[derive(Clone, Debug)]
pub struct ReviewerHistory {
    /// The date of the reviewer's earliest known review of any product.
    pub first_seen: NaiveDate,
    pub other_reviews: Vec<OtherReview>,
}

/// A review of another product by the same reviewer.
#[derive(Clone, Debug)]
pub struct OtherReview {
    /// Any string that identifies the product, such as its marketplace and ID.
    pub product_key: String,
    pub date: NaiveDate,
    /// From [`crate::compute_text_fingerprint`]. The store lists one review under every variant of
    /// a product, and the fingerprint tells such a listing from a second review.
    pub text_fingerprint: i64,
}
