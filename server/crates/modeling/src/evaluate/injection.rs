//! Recall on campaigns and copies that are injected into real products.

use analysis::{Flag, Review};
use chrono::Days;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use rand_pcg::Pcg64;

use super::real_reviews::{Product, assess_reviews};
use super::{Row, create_row};
use crate::SEED;
use crate::rate::Rate;

const CAMPAIGN_PRODUCT_SIZE_LIMIT: usize = 1_000;
const CAMPAIGN_REVIEW_COUNT: usize = 10;
const CAMPAIGNS_PER_PRODUCT: usize = 40;
const COPIED_REVIEWS_PER_PRODUCT: usize = 40;
const COPIES_PER_GROUP: usize = 5;
const MIN_COPIED_WORDS: usize = 8;
const WORD_CHANGE_PROBABILITY: f64 = 0.1;

pub fn measure_campaigns(products: &[Product]) -> Vec<Row> {
    let mut random = Pcg64::seed_from_u64(SEED);
    let measure_stars = |stars: u8| {
        let mut outcomes = Vec::new();
        for product in products
            .iter()
            .filter(|product| product.len() < CAMPAIGN_PRODUCT_SIZE_LIMIT)
        {
            // The burst test reads no text, and the analysis is much faster without it.
            let ratings: Vec<_> = product.iter().map(remove_text).collect();
            for _ in 0..CAMPAIGNS_PER_PRODUCT {
                let campaign = create_campaign(product, stars, &mut random).unwrap_or_default();
                outcomes.extend(detect_injected(ratings.clone(), campaign, Flag::Burst));
            }
        }
        create_row(
            format!("Reviews caught in injected {stars}-star campaigns"),
            Rate::from_iter(outcomes),
        )
    };
    [5, 1].map(measure_stars).into()
}

pub fn measure_copies(products: &[Product]) -> Vec<Row> {
    let mut random = Pcg64::seed_from_u64(SEED);
    let (mut with_original, mut without_original) = (Vec::new(), Vec::new());
    for product in products {
        let words: Vec<_> = product
            .iter()
            .flat_map(|review| review.text.split_whitespace())
            .collect();
        let candidates: Vec<_> = product
            .iter()
            .filter(|review| review.text.split_whitespace().count() >= MIN_COPIED_WORDS)
            .collect();
        let originals: Vec<_> = candidates
            .sample(&mut random, COPIED_REVIEWS_PER_PRODUCT)
            .copied()
            .collect();
        let mut create_copies = || -> Vec<_> {
            originals
                .iter()
                .map(|original| create_copy(original, &words, &mut random))
                .collect()
        };
        with_original.extend(detect_injected(
            product.clone(),
            create_copies(),
            Flag::Pattern,
        ));

        let others = product
            .iter()
            .filter(|review| !originals.contains(review))
            .cloned()
            .collect();
        let groups = (0..COPIES_PER_GROUP)
            .flat_map(|_| create_copies())
            .collect();
        without_original.extend(detect_injected(others, groups, Flag::Pattern));
    }
    vec![
        create_row(
            "Injected copies caught, 10% of words changed",
            Rate::from_iter(with_original),
        ),
        create_row(
            "The same, in groups of 5 without the original",
            Rate::from_iter(without_original),
        ),
    ]
}

/// Gives each injected review a reviewer of its own, and returns whether each one gets `flag`.
fn detect_injected(mut reviews: Vec<Review>, injected: Vec<Review>, flag: Flag) -> Vec<bool> {
    let real_count = reviews.len();
    reviews.extend(
        injected
            .into_iter()
            .enumerate()
            .map(|(index, review)| Review {
                reviewer_id: Some(format!("injected-{index}")),
                ..review
            }),
    );
    let assessments = assess_reviews(reviews);
    assessments[real_count..]
        .iter()
        .map(|assessment| assessment.flags.contains(&flag))
        .collect()
}

fn remove_text(review: &Review) -> Review {
    Review {
        title: String::new(),
        text: String::new(),
        ..review.clone()
    }
}

/// Spreads the reviews over two days from a random real review's date, which favors busy periods.
fn create_campaign(product: &Product, stars: u8, random: &mut Pcg64) -> Option<Vec<Review>> {
    let start_date = product.choose(random)?.date;
    let create_review = |_| Review {
        stars,
        date: start_date + Days::new(random.random_range(0..2)),
        title: String::new(),
        text: String::new(),
        reviewer_id: None,
    };
    Some((0..CAMPAIGN_REVIEW_COUNT).map(create_review).collect())
}

/// Replaces each word, with [`WORD_CHANGE_PROBABILITY`], by a random one of `words`.
fn create_copy(original: &Review, words: &[&str], random: &mut Pcg64) -> Review {
    let change_word = |word| {
        if random.random_bool(WORD_CHANGE_PROBABILITY) {
            words[random.random_range(0..words.len())]
        } else {
            word
        }
    };
    let text = original
        .text
        .split_whitespace()
        .map(change_word)
        .collect::<Vec<_>>()
        .join(" ");
    Review {
        text,
        ..original.clone()
    }
}
