use std::sync::atomic::{AtomicU32, Ordering};

use analysis::{AnalysisInput, AnalysisResult, Flag, Review, analyze_reviews};
use chrono::{Days, NaiveDate};

pub const TODAY: NaiveDate = NaiveDate::from_ymd_opt(2027, 1, 10).unwrap();
pub const KETTLE_TEXT: &str = "boils fast and the handle stays cool, lid clicks shut every time";

pub fn get_date(days_ago: u64) -> NaiveDate {
    TODAY - Days::new(days_ago)
}

/// Creates a review by a reviewer who wrote no other.
pub fn create_review(stars: u8, days_ago: u64, text: &str) -> Review {
    static REVIEWER_COUNT: AtomicU32 = AtomicU32::new(0);
    let reviewer_number = REVIEWER_COUNT.fetch_add(1, Ordering::Relaxed);
    Review {
        stars,
        date: get_date(days_ago),
        title: String::new(),
        text: text.to_owned(),
        reviewer_id: Some(format!("reviewer-{reviewer_number}")),
    }
}

/// Creates reviews without text, `interval_days` apart, going back from `days_ago`.
pub fn create_series(count: u64, stars: u8, days_ago: u64, interval_days: u64) -> Vec<Review> {
    (0..count)
        .map(|index| create_review(stars, days_ago + index * interval_days, ""))
        .collect()
}

pub fn run_analysis(reviews: Vec<Review>) -> AnalysisResult {
    analyze_reviews(&AnalysisInput::new(reviews, TODAY))
}

pub fn list_flagged_indexes(result: &AnalysisResult, flag: Flag) -> Vec<usize> {
    (0..result.reviews.len())
        .filter(|&index| result.reviews[index].flags.contains(&flag))
        .collect()
}

pub fn get_reason(result: &AnalysisResult, index: usize) -> &str {
    result.reviews[index].flag_reason.as_deref().unwrap()
}
