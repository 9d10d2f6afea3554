//! Review analysis: reviews in, scores and evidence out.
//!
//! [`analyze_reviews`] is pure: it does no I/O, reads no clock, and its result does not depend on
//! the order of the reviews. `docs/scoring.md` describes the method.

mod analyze;
mod burst;
mod flags;
mod input;
pub mod models;
mod output;
mod reviewer_set;
mod sample;
mod score;
mod similar_text;
mod summary;
mod text;
mod topics;
mod trend;
mod volume;

pub use analyze::{analyze_reviews, load_detectors};
pub use flags::AI_TEXT_THRESHOLD;
pub use input::{AnalysisInput, OtherReview, Review, ReviewerHistory};
pub use output::{
    AnalysisNote, AnalysisResult, AnalysisSummary, Burst, Evidence, Flag, FlagCounts,
    ReviewAssessment, ReviewTopic, ScoreRange, TrendBasis, Verdict, Volume, VolumeBucket,
    VolumePeriod, Warning,
};
pub use text::compute_text_fingerprint;
pub use topics::{
    RedFlag, Severity, TextRange, Topic, TopicMention, aggregate_red_flags, find_topic_mentions,
};
