//! Turns the detectors' findings about one review into flags and reasons.

use crate::burst::BurstFinding;
use crate::output::Flag;
use crate::reviewer_set::ReviewerMatch;
use crate::similar_text::TextMatch;

/// A review is AI-like at this probability or above.
pub const AI_TEXT_THRESHOLD: f64 = 0.8;

pub struct Findings {
    pub text_match: TextMatch,
    pub reviewer_match: ReviewerMatch,
    pub ai_probability: Option<f64>,
    pub burst: Option<BurstFinding>,
}

impl Findings {
    /// Lists each flag with its reason, in the order of [`Flag`].
    pub fn list_flags(&self) -> Vec<(Flag, String)> {
        [
            (Flag::Pattern, self.describe_pattern()),
            (Flag::AiText, self.ai_probability.and_then(describe_ai_text)),
            (Flag::Burst, self.burst.map(describe_burst)),
        ]
        .into_iter()
        .filter_map(|(flag, reason)| Some((flag, reason?)))
        .collect()
    }

    pub fn is_pattern_tested(&self) -> bool {
        self.text_match != TextMatch::Untested || self.reviewer_match != ReviewerMatch::Untested
    }

    fn describe_pattern(&self) -> Option<String> {
        let text_clause = match self.text_match {
            TextMatch::Untested | TextMatch::Unique => None,
            TextMatch::Reposted => Some("1 earlier review by the same reviewer".to_owned()),
            TextMatch::Shared { other_count: 1 } => Some("1 other review".to_owned()),
            TextMatch::Shared { other_count } => Some(format!("{other_count} other reviews")),
        };
        let reviewer_clause = match self.reviewer_match {
            ReviewerMatch::Untested | ReviewerMatch::Independent => None,
            ReviewerMatch::Member { reviewer_count } => Some(format!(
                "one of {reviewer_count} new reviewers who also reviewed the same other products \
                 within days of each other"
            )),
        };
        match (text_clause, reviewer_clause) {
            (None, None) => None,
            (Some(text), None) => Some(format!("Nearly the same words as {text}.")),
            (None, Some(reviewer)) => Some(format!("Written by {reviewer}.")),
            (Some(text), Some(reviewer)) => Some(format!(
                "Nearly the same words as {text}, and written by {reviewer}."
            )),
        }
    }
}

fn describe_ai_text(probability: f64) -> Option<String> {
    // The classifier is never certain, so the reason never gives 100.
    let percent = (probability * 100.0).round().min(99.0);
    (probability >= AI_TEXT_THRESHOLD)
        .then(|| format!("Reads like AI-written text (a score of {percent} out of 100)."))
}

fn describe_burst(
    BurstFinding {
        burst,
        usual_daily_count,
    }: BurstFinding,
) -> String {
    let stars = if burst.stars == 5 {
        "five-star"
    } else {
        "one-star"
    };
    let duration = match (burst.end_date - burst.start_date).num_days() + 1 {
        1 => "1 day".to_owned(),
        day_count => format!("{day_count} days"),
    };
    let usual = if usual_daily_count < 1.0 {
        "under 1".to_owned()
    } else {
        format!("about {}", usual_daily_count.round())
    };
    format!(
        "One of {} {stars} reviews in {duration} (usually {usual} a day).",
        burst.review_count
    )
}
