//! Compares the recent mean rating with the earlier one.

use chrono::NaiveDate;

use crate::output::TrendBasis;
use crate::sample::SampleReview;
use crate::score::MeanRating;

const RECENT_DAYS: i64 = 90;
const FLAT_TREND: u8 = 50;
const POINTS_PER_STAR: i128 = 25;
/// The recent review count at which a change has half of its effect.
const DAMPING_REVIEW_COUNT: i128 = 10;

pub struct Trend {
    pub score: u8,
    pub basis: Option<TrendBasis>,
}

pub fn compute_trend(reviews: &[&SampleReview], today: NaiveDate) -> Trend {
    let compute_mean = |is_recent: bool| {
        let period = reviews
            .iter()
            .filter(|review| ((today - review.date).num_days() < RECENT_DAYS) == is_recent);
        MeanRating::from_stars(period.map(|review| review.stars))
    };
    match (compute_mean(true), compute_mean(false)) {
        (Some(recent), Some(earlier)) => Trend {
            score: compute_trend_score(recent, earlier),
            basis: Some(TrendBasis {
                recent_count: recent.review_count,
                recent_rating: recent.to_rounded(),
                earlier_rating: earlier.to_rounded(),
            }),
        },
        _ => Trend {
            score: FLAT_TREND,
            basis: None,
        },
    }
}

/// `50 + 25 × (recent − earlier) × n / (n + 10)` as an exact fraction, rounding halves up.
fn compute_trend_score(recent: MeanRating, earlier: MeanRating) -> u8 {
    let recent_count = i128::from(recent.review_count);
    let earlier_count = i128::from(earlier.review_count);
    let numerator = POINTS_PER_STAR
        * (i128::from(recent.star_sum) * earlier_count
            - i128::from(earlier.star_sum) * recent_count);
    let denominator = earlier_count * (recent_count + DAMPING_REVIEW_COUNT);
    let change = (2 * numerator + denominator).div_euclid(2 * denominator);
    (i128::from(FLAT_TREND) + change).clamp(0, 100) as u8
}
