//! Finds two-day windows with improbably many 5-star or 1-star reviews.

use std::ops::RangeInclusive;

use chrono::Datelike;
use statrs::distribution::{DiscreteCDF, Poisson};

use crate::output::Burst;
use crate::sample::SampleReview;

const MIN_BURST_REVIEWS: usize = 5;
const MEDIAN_MULTIPLE: f64 = 3.0;
const MAX_CHANCE_PROBABILITY: f64 = 1e-4;
const WINDOW_DAYS: f64 = 2.0;
/// The usual rate is measured over this many days on each side of a window.
const BASELINE_DAYS: i32 = 30;
/// Days beside a window that the usual rate excludes, since a campaign can spill into them.
const ADJACENT_DAYS: i32 = 3;
const MIN_BASELINE_DAYS: i32 = 7;
const MIN_PARTIAL_SAMPLE_DAYS: i32 = 30;

#[derive(Clone, Copy, Debug)]
pub struct BurstFinding {
    pub burst: Burst,
    /// The expected daily count of reviews with the burst's stars.
    pub usual_daily_count: f64,
}

impl BurstFinding {
    pub fn contains(&self, review: &SampleReview) -> bool {
        let Burst {
            start_date,
            end_date,
            stars,
            ..
        } = self.burst;
        review.stars == stars && (start_date..=end_date).contains(&review.date)
    }
}

/// Returns the bursts by start date, or `None` when the sample is too small for the test.
/// `reviews` must be in ascending date order.
pub fn find_bursts(reviews: &[SampleReview], is_partial_sample: bool) -> Option<Vec<BurstFinding>> {
    if reviews.len() < MIN_BURST_REVIEWS {
        return None;
    }
    let timeline = Timeline::new(reviews);
    if is_partial_sample && timeline.count_days() < MIN_PARTIAL_SAMPLE_DAYS {
        return None;
    }
    let mut findings: Vec<_> = [1, 5]
        .into_iter()
        .flat_map(|stars| timeline.find_star_bursts(stars))
        .collect();
    findings.sort_by_key(|finding| finding.burst.start_date);
    Some(findings)
}

fn get_day(review: &SampleReview) -> i32 {
    review.date.num_days_from_ce()
}

/// A non-empty list of reviews in ascending date order.
struct Timeline<'a> {
    reviews: &'a [SampleReview<'a>],
    first_day: i32,
    last_day: i32,
}

impl<'a> Timeline<'a> {
    fn new(reviews: &'a [SampleReview<'a>]) -> Self {
        Self {
            reviews,
            first_day: get_day(&reviews[0]),
            last_day: get_day(&reviews[reviews.len() - 1]),
        }
    }

    fn count_days(&self) -> i32 {
        self.last_day - self.first_day + 1
    }

    fn get_reviews(&self, days: RangeInclusive<i32>) -> &'a [SampleReview<'a>] {
        let start = self
            .reviews
            .partition_point(|review| get_day(review) < *days.start());
        let end = self
            .reviews
            .partition_point(|review| get_day(review) <= *days.end());
        &self.reviews[start..end]
    }

    fn iterate_days(&self) -> impl Iterator<Item = &'a [SampleReview<'a>]> {
        self.reviews.chunk_by(|left, right| left.date == right.date)
    }

    /// Days without a review count as 0.
    fn compute_median_daily_volume(&self) -> f64 {
        let mut volumes: Vec<_> = self.iterate_days().map(<[_]>::len).collect();
        volumes.sort_unstable_by(|left, right| right.cmp(left));
        let get_volume = |rank: i32| volumes.get(rank as usize).copied().unwrap_or(0) as f64;
        (get_volume((self.count_days() - 1) / 2) + get_volume(self.count_days() / 2)) / 2.0
    }

    /// The highest mean daily volume among the month before, the month after and the whole history.
    fn compute_usual_rate(&self, window_start: i32) -> f64 {
        let before_end = window_start - ADJACENT_DAYS - 1;
        let after_start = window_start + 1 + ADJACENT_DAYS + 1;
        [
            before_end - BASELINE_DAYS + 1..=before_end,
            after_start..=after_start + BASELINE_DAYS - 1,
            self.first_day..=self.last_day,
        ]
        .into_iter()
        .map(|days| {
            let day_count = self.last_day.min(*days.end()) - self.first_day.max(*days.start()) + 1;
            self.get_reviews(days).len() as f64 / f64::from(day_count.max(MIN_BASELINE_DAYS))
        })
        .fold(0.0, f64::max)
    }

    fn find_star_bursts(&self, stars: u8) -> Vec<BurstFinding> {
        let median_volume = self.compute_median_daily_volume();
        let total_star_count = self
            .reviews
            .iter()
            .filter(|review| review.stars == stars)
            .count();
        let mut window_starts: Vec<_> = self
            .iterate_days()
            .flat_map(|day_reviews| [get_day(&day_reviews[0]) - 1, get_day(&day_reviews[0])])
            .collect();
        window_starts.dedup();

        let mut findings = Vec::new();
        for window_start in window_starts {
            let window = self.get_reviews(window_start..=window_start + 1);
            let matches: Vec<_> = window
                .iter()
                .filter(|review| review.stars == stars)
                .collect();
            if matches.len() < MIN_BURST_REVIEWS
                || 2 * matches.len() <= window.len()
                || window.len() as f64 <= MEDIAN_MULTIPLE * median_volume
            {
                continue;
            }
            let outside_share = (total_star_count - matches.len() + 1) as f64
                / (self.reviews.len() - window.len() + 2) as f64;
            let usual_daily_count = self.compute_usual_rate(window_start) * outside_share;
            if is_improbable(matches.len(), WINDOW_DAYS * usual_daily_count) {
                record_window(&mut findings, &matches, usual_daily_count);
            }
        }
        findings
    }
}

fn is_improbable(count: usize, expected_count: f64) -> bool {
    Poisson::new(expected_count)
        .is_ok_and(|poisson| poisson.sf(count as u64 - 1) < MAX_CHANCE_PROBABILITY)
}

/// Appends a window's reviews to `findings`, extending the last burst if the window overlaps it.
fn record_window(
    findings: &mut Vec<BurstFinding>,
    matches: &[&SampleReview],
    usual_daily_count: f64,
) {
    let (start_date, end_date) = (matches[0].date, matches[matches.len() - 1].date);
    match findings.last_mut() {
        Some(BurstFinding { burst, .. }) if start_date <= burst.end_date => {
            let added = matches.iter().filter(|review| review.date > burst.end_date);
            burst.review_count += added.count() as u32;
            burst.end_date = end_date;
        }
        _ => findings.push(BurstFinding {
            burst: Burst {
                start_date,
                end_date,
                stars: matches[0].stars,
                review_count: matches.len() as u32,
            },
            usual_daily_count,
        }),
    }
}
