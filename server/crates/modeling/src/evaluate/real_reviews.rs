//! Real, unlabelled reviews. Every flag on them counts as a false flag.

use std::path::Path;
use std::time::Instant;

use analysis::models::{is_review_positive, predict_positive_probability};
use analysis::{AnalysisInput, Flag, Review, ReviewAssessment, analyze_reviews};
use anyhow::{Context, Result};
use imports::ReviewReader;

use super::{Row, create_row};
use crate::files::{list_files, open_file};
use crate::rate::{Rate, compute_balanced_accuracy};

/// One product's reviews.
pub type Product = Vec<Review>;

/// Reads each file as one product.
pub fn read_products(reviews_directory: &Path) -> Result<Vec<Product>> {
    list_files(reviews_directory)?
        .iter()
        .map(|path| read_product(path).with_context(|| format!("cannot read {}", path.display())))
        .collect()
}

fn read_product(path: &Path) -> Result<Product> {
    ReviewReader::new(open_file(path)?)?
        .map(|row| {
            let row = row?;
            Ok(Review {
                stars: row.stars,
                date: row.date,
                title: row.title,
                text: row.text,
                reviewer_id: row.user_id,
            })
        })
        .collect()
}

/// Analyses `reviews` as of the newest one's date.
pub fn assess_reviews(reviews: Vec<Review>) -> Vec<ReviewAssessment> {
    let today = reviews
        .iter()
        .map(|review| review.date)
        .max()
        .unwrap_or_default();
    analyze_reviews(&AnalysisInput::new(reviews, today)).reviews
}

pub fn measure_flags(products: &[Product]) -> Vec<Row> {
    let start = Instant::now();
    let mut assessments: Vec<_> = products.iter().cloned().flat_map(assess_reviews).collect();
    let seconds_per_review = start.elapsed().as_secs_f64() / assessments.len() as f64;
    assessments.retain(|assessment| !assessment.is_duplicate);
    let compute_rate = |flag| -> Rate {
        assessments
            .iter()
            .map(|item| item.flags.contains(&flag))
            .collect()
    };
    let ai_text_rate = Rate {
        total: assessments
            .iter()
            .filter(|item| item.ai_probability.is_some())
            .count(),
        ..compute_rate(Flag::AiText)
    };
    let any_flag_rate: Rate = assessments
        .iter()
        .map(|item| !item.flags.is_empty())
        .collect();
    vec![
        create_row(
            "AI flags on real English reviews of 15+ words",
            ai_text_rate,
        ),
        create_row("Burst flags on real reviews", compute_rate(Flag::Burst)),
        create_row("Pattern flags on real reviews", compute_rate(Flag::Pattern)),
        create_row("All flags on real reviews", any_flag_rate),
        create_row(
            "Analysis time per 5,000 real reviews",
            format!("{:.2} s", 5_000.0 * seconds_per_review),
        ),
    ]
}

pub fn measure_sentiment(products: &[Product]) -> Vec<Row> {
    let predictions: Vec<_> = products
        .iter()
        .flatten()
        .filter(|review| review.stars != 3)
        .map(|review| {
            (
                review.stars > 3,
                predict_positive_probability(&review.title, &review.text),
            )
        })
        .collect();
    let outcomes: Vec<_> = predictions
        .iter()
        .filter_map(|&(expected, probability)| Some((expected, probability? >= 0.5)))
        .collect();
    let overruled_rate: Rate = products
        .iter()
        .flatten()
        .filter(|review| review.stars > 3)
        .map(|review| !is_review_positive(review.stars, &review.title, &review.text))
        .collect();
    let abstention_rate: Rate = predictions
        .iter()
        .map(|(_, probability)| probability.is_none())
        .collect();
    vec![
        create_row(
            "Text sentiment, 4–5 against 1–2 stars, balanced accuracy",
            format!("{:.3}", compute_balanced_accuracy(&outcomes)),
        ),
        create_row("Text sentiment abstentions", abstention_rate),
        create_row("4–5-star reviews that their text overrules", overruled_rate),
    ]
}
