//! Runs the detectors and assembles the result.

use crate::burst::{BurstFinding, find_bursts};
use crate::flags::Findings;
use crate::input::AnalysisInput;
use crate::output::{AnalysisResult, FlagCounts, ReviewAssessment, ReviewTopic};
use crate::reviewer_set::find_reviewer_matches;
use crate::sample::{SampleReview, build_sample};
use crate::similar_text::find_text_matches;
use crate::summary::{AssessedReview, summarize_reviews};
use crate::topics::{TopicMention, aggregate_red_flags, find_topic_mentions};

/// Flags suspect reviews and scores the product.
pub fn analyze_reviews(input: &AnalysisInput) -> AnalysisResult {
    let sample = build_sample(&input.reviews);
    let review_count = sample.reviews.len() as u32;
    let is_partial_sample = input.rating_count.is_some_and(|count| count > review_count);
    let bursts = find_bursts(&sample.reviews, is_partial_sample);
    let is_burst_tested = bursts.is_some();
    let bursts = bursts.unwrap_or_default();

    let product_title = input.product_title.as_deref().unwrap_or_default();
    let text_matches = find_text_matches(&sample.reviews, product_title);
    let reviewer_matches = find_reviewer_matches(&sample.reviews, &input.reviewer_histories);

    let mut tested_counts = FlagCounts::default();
    let mut assessed = Vec::with_capacity(sample.reviews.len());
    let mut unflagged_mentions = Vec::new();
    for (index, review) in sample.reviews.iter().enumerate() {
        let findings = Findings {
            text_match: text_matches[index],
            reviewer_match: reviewer_matches[index],
            ai_probability: None,
            burst: find_containing_burst(&bursts, review),
        };
        tested_counts.pattern += u32::from(findings.is_pattern_tested());
        tested_counts.ai_text += u32::from(findings.ai_probability.is_some());
        tested_counts.burst += u32::from(is_burst_tested);
        let mentions = find_topic_mentions(review.stars, review.title, review.text);
        let assessment = build_assessment(&findings, &mentions);
        if assessment.flags.is_empty() {
            unflagged_mentions.extend(mentions);
        }
        assessed.push(AssessedReview {
            review,
            is_positive: review.stars >= 4,
            assessment,
        });
    }

    let bursts = bursts.iter().map(|finding| finding.burst).collect();
    let red_flags = aggregate_red_flags(&unflagged_mentions);
    AnalysisResult {
        summary: summarize_reviews(&assessed, tested_counts, bursts, &red_flags, input.today),
        red_flags,
        reviews: sample
            .entries
            .iter()
            .map(|entry| ReviewAssessment {
                is_duplicate: entry.is_duplicate,
                ..assessed[entry.sample_index].assessment.clone()
            })
            .collect(),
    }
}

fn find_containing_burst(bursts: &[BurstFinding], review: &SampleReview) -> Option<BurstFinding> {
    bursts
        .iter()
        .find(|finding| finding.contains(review))
        .copied()
}

fn build_assessment(findings: &Findings, mentions: &[TopicMention]) -> ReviewAssessment {
    let (flags, reasons): (Vec<_>, Vec<_>) = findings.list_flags().into_iter().unzip();
    ReviewAssessment {
        flags,
        flag_reason: (!reasons.is_empty()).then(|| reasons.join(" ")),
        ai_probability: findings.ai_probability,
        topics: mentions
            .iter()
            .map(|mention| ReviewTopic {
                topic: mention.topic,
                matched_range: mention.text_range,
            })
            .collect(),
        is_duplicate: false,
    }
}
