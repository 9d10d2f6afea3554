use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::topics::{RedFlag, TextRange, Topic};

#[derive(Clone, Debug, PartialEq)]
pub struct AnalysisResult {
    pub summary: AnalysisSummary,
    /// At most 5, high severity first.
    pub red_flags: Vec<RedFlag>,
    /// One item per input review, in input order.
    pub reviews: Vec<ReviewAssessment>,
}

/// The product-level result. The scores and the verdict are null when there are no reviews.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnalysisSummary {
    #[schema(required)]
    pub score: Option<u8>,
    #[schema(required)]
    pub verdict: Option<Verdict>,
    #[schema(required)]
    pub authenticity: Option<u8>,
    #[schema(required)]
    pub sentiment: Option<u8>,
    #[schema(required)]
    pub trend: Option<u8>,
    /// Distinct reviews: a review that was given twice counts once.
    pub reviews_analysed: u32,
    pub flagged_count: u32,
    pub flag_counts: FlagCounts,
    /// Mean stars of the unflagged reviews; null when there are none.
    #[schema(required)]
    pub adjusted_rating: Option<f64>,
    #[schema(required)]
    pub note: Option<AnalysisNote>,
    pub evidence: Evidence,
}

#[derive(Clone, Debug, PartialEq)]
pub struct ReviewAssessment {
    pub flags: Vec<Flag>,
    /// One sentence per flag, written for shoppers.
    pub flag_reason: Option<String>,
    /// Null when the classifier abstains: under 15 words, or not English.
    pub ai_probability: Option<f64>,
    /// The topics that the review reports. Only those of unflagged reviews enter the red flags.
    pub topics: Vec<ReviewTopic>,
    /// True when another input review is the same review. This one then repeats that review's
    /// assessment and enters no count.
    pub is_duplicate: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ReviewTopic {
    pub topic: Topic,
    /// The match in the review's text; null if only the title reports the topic.
    pub matched_range: Option<TextRange>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub enum Verdict {
    Recommended,
    Solid,
    Caution,
    Avoid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AnalysisNote {
    LimitedReviews,
    NotEnoughReviews,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Flag {
    Pattern,
    AiText,
    Burst,
}

/// A review count per kind of flag.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FlagCounts {
    pub pattern: u32,
    pub ai_text: u32,
    pub burst: u32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Evidence {
    #[schema(required)]
    pub score_range: Option<ScoreRange>,
    /// Mean stars of all analysed reviews.
    #[schema(required)]
    pub sample_rating: Option<f64>,
    /// Analysed reviews with 1 to 5 stars.
    pub star_counts: [u32; 5],
    /// Unflagged reviews that were scored positive.
    pub positive_count: u32,
    pub warnings: Vec<Warning>,
    /// Reviews that each test could examine; 0 means that the test lacked data and did not run.
    pub tested_counts: FlagCounts,
    /// Null when the recent or the earlier period has no unflagged review.
    #[schema(required)]
    pub trend_basis: Option<TrendBasis>,
    pub bursts: Vec<Burst>,
    pub volume: Volume,
}

/// The score at both ends of the 80% intervals of the unflagged and positive shares.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct ScoreRange {
    pub low: u8,
    pub high: u8,
}

/// A fact that the score alone would hide.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Warning {
    LowAdjustedRating,
    HighSeverityRedFlag,
    HighFlaggedShare,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TrendBasis {
    /// Unflagged reviews of the last 90 days.
    pub recent_count: u32,
    pub recent_rating: f64,
    pub earlier_rating: f64,
}

/// Consecutive days with improbably many 5-star or 1-star reviews. Both dates are inclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Burst {
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub stars: u8,
    pub review_count: u32,
}

/// Review counts over time, in at most 36 consecutive buckets.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
pub struct Volume {
    pub period: VolumePeriod,
    pub buckets: Vec<VolumeBucket>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum VolumePeriod {
    Day,
    Week,
    Month,
    Quarter,
    Year,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VolumeBucket {
    pub start_date: NaiveDate,
    pub review_count: u32,
    /// Reviews of this bucket that have the burst flag.
    pub burst_count: u32,
}
