//! The score formula, its verdict bands and its likely range.

use crate::output::{ScoreRange, Verdict};

/// The standard normal quantile of a two-sided 80% interval.
const WILSON_Z: f64 = 1.281_551_565_5;

/// A proportion of reviews.
#[derive(Clone, Copy, Debug)]
pub struct Share {
    pub count: u32,
    pub total: u32,
}

impl Share {
    /// Rounds halves up. An empty total gives 0.
    pub fn to_percent(self) -> u8 {
        let (count, total) = (u64::from(self.count), u64::from(self.total));
        (200 * count + total).checked_div(2 * total).unwrap_or(0) as u8
    }

    /// Returns the ends of the Wilson interval in percent. An empty total gives 0 for both.
    fn compute_wilson_interval(self) -> (u8, u8) {
        if self.total == 0 {
            return (0, 0);
        }
        let (count, total) = (f64::from(self.count), f64::from(self.total));
        let z_squared = WILSON_Z * WILSON_Z;
        let center = count + z_squared / 2.0;
        let margin = WILSON_Z * (count * (total - count) / total + z_squared / 4.0).sqrt();
        let to_percent = |bound: f64| (100.0 * bound / (total + z_squared)).round() as u8;
        (to_percent(center - margin), to_percent(center + margin))
    }
}

/// `0.5 × authenticity + 0.3 × sentiment + 0.2 × trend` in integers, rounding halves up.
pub fn compute_score(authenticity: u8, sentiment: u8, trend: u8) -> u8 {
    let tenths = 5 * u16::from(authenticity) + 3 * u16::from(sentiment) + 2 * u16::from(trend);
    ((tenths + 5) / 10) as u8
}

pub fn get_verdict(score: u8) -> Verdict {
    match score {
        80.. => Verdict::Recommended,
        60..80 => Verdict::Solid,
        40..60 => Verdict::Caution,
        0..40 => Verdict::Avoid,
    }
}

pub fn compute_score_range(unflagged: Share, positive: Share, trend: u8) -> ScoreRange {
    let (authenticity_low, authenticity_high) = unflagged.compute_wilson_interval();
    let (sentiment_low, sentiment_high) = positive.compute_wilson_interval();
    ScoreRange {
        low: compute_score(authenticity_low, sentiment_low, trend),
        high: compute_score(authenticity_high, sentiment_high, trend),
    }
}

/// The mean of a set of star ratings.
#[derive(Clone, Copy, Debug)]
pub struct MeanRating {
    pub review_count: u32,
    pub star_sum: u64,
}

impl MeanRating {
    /// Returns `None` when `stars` is empty.
    pub fn from_stars(stars: impl Iterator<Item = u8>) -> Option<Self> {
        let (review_count, star_sum) = stars.fold((0, 0), |(count, sum), star| {
            (count + 1, sum + u64::from(star))
        });
        (review_count > 0).then_some(Self {
            review_count,
            star_sum,
        })
    }

    /// Rounds to one decimal, halves up.
    pub fn to_rounded(self) -> f64 {
        let count = u64::from(self.review_count);
        ((20 * self.star_sum + count) / (2 * count)) as f64 / 10.0
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sub_scores_90_80_50_give_79_and_solid() {
        let score = compute_score(90, 80, 50);
        assert_eq!((score, get_verdict(score)), (79, Verdict::Solid));
    }

    #[test]
    fn score_rounds_halves_up() {
        assert_eq!(compute_score(91, 80, 50), 80);
    }

    #[test]
    fn verdict_changes_at_40_60_and_80() {
        use Verdict::{Avoid, Caution, Recommended, Solid};
        assert_eq!(
            [0, 39, 40, 59, 60, 79, 80, 100].map(get_verdict),
            [
                Avoid,
                Avoid,
                Caution,
                Caution,
                Solid,
                Solid,
                Recommended,
                Recommended
            ]
        );
    }

    #[test]
    fn percent_rounds_halves_up() {
        assert_eq!(Share { count: 1, total: 8 }.to_percent(), 13);
    }

    #[test]
    fn wilson_interval_of_8_in_10_is_60_to_91_percent() {
        let share = Share {
            count: 8,
            total: 10,
        };
        assert_eq!(share.compute_wilson_interval(), (60, 91));
    }

    #[test]
    fn mean_rating_rounds_halves_up() {
        let mean = MeanRating::from_stars([4, 4, 4, 5].into_iter()).unwrap();
        assert_eq!(mean.to_rounded(), 4.3);
    }
}
