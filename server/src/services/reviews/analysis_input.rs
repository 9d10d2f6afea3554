//! Loads what the `analysis` crate needs to know about a product's reviews.

use std::collections::{BTreeSet, HashMap};

use analysis::{OtherReview, Review, ReviewerHistory};
use chrono::NaiveDate;
use sqlx::PgPool;
use storefront::ProductKey;

/// Keeps scoring within the time that the worker reserves for it. The newest reviews are kept.
const MAX_ANALYSED_REVIEWS: i64 = 50_000;
/// The earliest reviews are kept, because the reviewer set test concerns new reviewers.
const MAX_HISTORY_LENGTH: i64 = 100;

/// The row and the sort keys of a review that was passed to the analysis.
pub struct AnalysedReview {
    pub id: i64,
    pub stars: u8,
    pub date: NaiveDate,
    pub helpful_votes: i32,
}

/// Returns the analysis input and, in the same order, the rows that it came from.
///
/// A page's review without a reviewer gets its review ID as one, which keeps it distinct from an
/// equal review. An imported review is omitted if a page showed one by the same reviewer: that is
/// its later version.
pub async fn load_reviews(
    pool: &PgPool,
    key: &ProductKey,
) -> sqlx::Result<(Vec<Review>, Vec<AnalysedReview>)> {
    let pairs = sqlx::query!(
        "SELECT id, coalesce(reviewer_id, 'review/' || storefront_id) AS reviewer_id, stars, date,
             title, text, helpful_votes
         FROM reviews
         WHERE marketplace = $1 AND product_id = $2 AND NOT is_superseded
             AND (storefront_id IS NOT NULL OR reviewer_id IS NULL OR reviewer_id NOT IN (
                 SELECT reviewer_id FROM reviews
                 WHERE marketplace = $1 AND product_id = $2
                     AND storefront_id IS NOT NULL AND reviewer_id IS NOT NULL))
         ORDER BY date DESC, id LIMIT $3",
        key.marketplace.code(),
        key.id.as_str(),
        MAX_ANALYSED_REVIEWS,
    )
    .map(|row| {
        let (stars, date) = (row.stars as u8, row.date);
        let review = Review {
            stars,
            date,
            title: row.title,
            text: row.text,
            reviewer_id: row.reviewer_id,
        };
        let analysed = AnalysedReview {
            id: row.id,
            stars,
            date,
            helpful_votes: row.helpful_votes,
        };
        (review, analysed)
    })
    .fetch_all(pool)
    .await?;
    Ok(pairs.into_iter().unzip())
}

/// Returns the histories of those authors of `reviews` who have also reviewed another product.
pub async fn load_reviewer_histories(
    pool: &PgPool,
    key: &ProductKey,
    reviews: &[Review],
) -> sqlx::Result<HashMap<String, ReviewerHistory>> {
    let reviewer_ids: BTreeSet<_> = reviews
        .iter()
        .filter_map(|review| review.reviewer_id.as_deref())
        .collect();
    // The same ID in another marketplace is the same product.
    let rows = sqlx::query!(
        r#"SELECT reviewer.id AS "reviewer_id!", product_id, date, text_fingerprint
           FROM unnest($1::text[]) AS reviewer (id)
           CROSS JOIN LATERAL (
               SELECT product_id, date, text_fingerprint FROM reviews
               WHERE reviewer_id = reviewer.id AND product_id <> $2 AND NOT is_superseded
               ORDER BY date LIMIT $3
           ) AS other"#,
        &Vec::from_iter(reviewer_ids) as &[&str],
        key.id.as_str(),
        MAX_HISTORY_LENGTH,
    )
    .fetch_all(pool)
    .await?;

    let mut histories = HashMap::new();
    for row in rows {
        let history = histories.entry(row.reviewer_id).or_insert(ReviewerHistory {
            first_seen: row.date,
            other_reviews: Vec::new(),
        });
        history.first_seen = history.first_seen.min(row.date);
        history.other_reviews.push(OtherReview {
            product_key: row.product_id,
            date: row.date,
            text_fingerprint: row.text_fingerprint,
        });
    }
    for review in reviews {
        if let Some(history) = (review.reviewer_id.as_ref()).and_then(|id| histories.get_mut(id)) {
            history.first_seen = history.first_seen.min(review.date);
        }
    }
    Ok(histories)
}
