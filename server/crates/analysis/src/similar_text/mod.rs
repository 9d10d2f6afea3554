//! Groups reviews with near-identical text.
//!
//! MinHash buckets propose candidate pairs, the exact similarity of their word bigrams decides, and
//! a union-find joins the matches. Each review makes a bounded number of comparisons, so the cost
//! is linear even when all reviews resemble each other.

mod bigrams;

use petgraph::unionfind::UnionFind;

use self::bigrams::{BigramExtractor, BigramSet};
use crate::sample::SampleReview;

/// With 2 hashes a band, a pair of similarity 0.4 shares a bucket with probability 0.996.
const BAND_COUNT: u64 = 32;
/// The earlier members of its bucket that a review is compared with.
const MAX_BUCKET_COMPARISONS: usize = 3;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TextMatch {
    /// The text is too short to compare, or no other text is long enough.
    Untested,
    Unique,
    /// The text is near-identical to that of `other_count` other reviews.
    Shared {
        other_count: usize,
    },
    /// The text repeats an earlier review by the same reviewer, and nobody else's.
    Reposted,
}

/// Returns one item per review. `reviews` must be in ascending date order.
pub fn find_text_matches(reviews: &[SampleReview], product_title: &str) -> Vec<TextMatch> {
    let extractor = BigramExtractor::new(product_title);
    let (review_indexes, sets): (Vec<usize>, Vec<BigramSet>) = reviews
        .iter()
        .enumerate()
        .filter_map(|(index, review)| Some((index, extractor.extract_bigrams(review.text)?)))
        .unzip();
    let mut matches = vec![TextMatch::Untested; reviews.len()];
    if sets.len() < 2 {
        return matches;
    }

    let mut members: Vec<_> = cluster_sets(&sets)
        .into_iter()
        .zip(review_indexes)
        .collect();
    members.sort_unstable();
    for cluster in members.chunk_by(|left, right| left.0 == right.0) {
        let first_reviewer = reviews[cluster[0].1].reviewer_id;
        let has_one_author = cluster[1..].iter().all(|&(_, index)| {
            first_reviewer.is_some() && reviews[index].reviewer_id == first_reviewer
        });
        for (rank, &(_, index)) in cluster.iter().enumerate() {
            matches[index] = match (has_one_author, rank) {
                (true, 0) => TextMatch::Unique,
                (true, _) => TextMatch::Reposted,
                (false, _) => TextMatch::Shared {
                    other_count: cluster.len() - 1,
                },
            };
        }
    }
    matches
}

/// Returns each set's cluster label.
fn cluster_sets(sets: &[BigramSet]) -> Vec<usize> {
    let mut clusters = UnionFind::new(sets.len());
    for band in 0..BAND_COUNT {
        let mut keys: Vec<(u64, usize)> = sets
            .iter()
            .map(|set| set.compute_band_key(band))
            .zip(0..)
            .collect();
        keys.sort_unstable();
        for bucket in keys.chunk_by(|left, right| left.0 == right.0) {
            for (rank, &(_, index)) in bucket.iter().enumerate() {
                for &(_, other) in &bucket[rank.saturating_sub(MAX_BUCKET_COMPARISONS)..rank] {
                    if !clusters.equiv(index, other) && sets[index].is_near_identical(&sets[other])
                    {
                        clusters.union(index, other);
                    }
                }
            }
        }
    }
    clusters.into_labeling()
}
