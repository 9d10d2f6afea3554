//! Aggregates assessed reviews into the product's scores and evidence.

use chrono::NaiveDate;

use crate::output::{
    AnalysisNote, AnalysisSummary, Burst, Evidence, Flag, FlagCounts, ReviewAssessment, Verdict,
    Warning,
};
use crate::sample::SampleReview;
use crate::score::{MeanRating, Share, compute_score, compute_score_range, get_verdict};
use crate::topics::{RedFlag, Severity};
use crate::trend::compute_trend;
use crate::volume::compute_volume;

/// With fewer reviews the verdict is Caution, whatever the score.
const MIN_REVIEW_COUNT: u32 = 10;
const LOW_RATING_THRESHOLD: f64 = 3.5;
const HIGH_FLAGGED_PERCENT: u8 = 25;

pub struct AssessedReview<'a> {
    pub review: &'a SampleReview<'a>,
    /// False for a flagged review, whose sentiment is not scored.
    pub is_positive: bool,
    pub assessment: ReviewAssessment,
}

impl AssessedReview<'_> {
    fn has_flag(&self, flag: Flag) -> bool {
        self.assessment.flags.contains(&flag)
    }

    pub fn is_unflagged(&self) -> bool {
        self.assessment.flags.is_empty()
    }
}

/// `reviews` must be distinct and in ascending date order.
pub fn summarize_reviews(
    reviews: &[AssessedReview],
    tested_counts: FlagCounts,
    bursts: Vec<Burst>,
    red_flags: &[RedFlag],
    today: NaiveDate,
) -> AnalysisSummary {
    let unflagged: Vec<_> = reviews
        .iter()
        .filter(|item| item.is_unflagged())
        .map(|item| item.review)
        .collect();
    let unflagged_share = Share {
        count: unflagged.len() as u32,
        total: reviews.len() as u32,
    };
    let flagged_share = Share {
        count: unflagged_share.total - unflagged_share.count,
        ..unflagged_share
    };
    let positive_share = Share {
        count: count_reviews(reviews, |item| item.is_positive),
        total: unflagged_share.count,
    };
    let (authenticity, sentiment) = (unflagged_share.to_percent(), positive_share.to_percent());
    let trend = compute_trend(&unflagged, today);
    let score = compute_score(authenticity, sentiment, trend.score);
    let (verdict, note) = match unflagged_share.total {
        0 => (None, Some(AnalysisNote::NotEnoughReviews)),
        1..MIN_REVIEW_COUNT => (Some(Verdict::Caution), Some(AnalysisNote::LimitedReviews)),
        _ => (Some(get_verdict(score)), None),
    };
    let adjusted_rating = compute_rating(unflagged.iter().copied());
    let dated_reviews: Vec<_> = reviews
        .iter()
        .map(|item| (item.review.date, item.has_flag(Flag::Burst)))
        .collect();

    let has_reviews = !reviews.is_empty();
    AnalysisSummary {
        score: has_reviews.then_some(score),
        verdict,
        authenticity: has_reviews.then_some(authenticity),
        sentiment: has_reviews.then_some(sentiment),
        trend: has_reviews.then_some(trend.score),
        reviews_analysed: flagged_share.total,
        flagged_count: flagged_share.count,
        flag_counts: count_flags(reviews),
        adjusted_rating,
        note,
        evidence: Evidence {
            score_range: has_reviews
                .then(|| compute_score_range(unflagged_share, positive_share, trend.score)),
            sample_rating: compute_rating(reviews.iter().map(|item| item.review)),
            star_counts: [1, 2, 3, 4, 5]
                .map(|stars| count_reviews(reviews, |item| item.review.stars == stars)),
            positive_count: positive_share.count,
            warnings: list_warnings(adjusted_rating, red_flags, flagged_share),
            tested_counts,
            trend_basis: trend.basis,
            bursts,
            volume: compute_volume(&dated_reviews),
        },
    }
}

fn count_reviews(reviews: &[AssessedReview], predicate: impl Fn(&AssessedReview) -> bool) -> u32 {
    reviews.iter().filter(|item| predicate(item)).count() as u32
}

fn count_flags(reviews: &[AssessedReview]) -> FlagCounts {
    let count_flag = |flag| count_reviews(reviews, |item| item.has_flag(flag));
    FlagCounts {
        pattern: count_flag(Flag::Pattern),
        ai_text: count_flag(Flag::AiText),
        burst: count_flag(Flag::Burst),
    }
}

fn compute_rating<'a>(reviews: impl Iterator<Item = &'a SampleReview<'a>>) -> Option<f64> {
    MeanRating::from_stars(reviews.map(|review| review.stars)).map(MeanRating::to_rounded)
}

/// The thresholds apply to the rounded values, so a warning agrees with the figure beside it.
fn list_warnings(
    adjusted_rating: Option<f64>,
    red_flags: &[RedFlag],
    flagged_share: Share,
) -> Vec<Warning> {
    let is_rating_low = adjusted_rating.is_some_and(|rating| rating < LOW_RATING_THRESHOLD);
    [
        (Warning::LowAdjustedRating, is_rating_low),
        (
            Warning::HighSeverityRedFlag,
            red_flags.iter().any(|flag| flag.severity == Severity::High),
        ),
        (
            Warning::HighFlaggedShare,
            flagged_share.to_percent() >= HIGH_FLAGGED_PERCENT,
        ),
    ]
    .into_iter()
    .filter_map(|(warning, applies)| applies.then_some(warning))
    .collect()
}
