//! Runs the detectors and assembles the result.

use crate::burst::{BurstFinding, find_bursts};
use crate::flags::Findings;
use crate::input::AnalysisInput;
use crate::models::{is_review_positive, load_weights, predict_ai_probability};
use crate::output::{AnalysisResult, FlagCounts, ReviewAssessment, ReviewTopic};
use crate::reviewer_set::find_reviewer_matches;
use crate::sample::{SampleReview, build_sample};
use crate::similar_text::find_text_matches;
use crate::summary::{AssessedReview, summarize_reviews};
use crate::topics::{TopicMention, aggregate_red_flags, find_topic_mentions, load_rules};

/// Decodes the embedded weights and rules, which the first analysis otherwise does.
pub fn load_detectors() {
    load_weights();
    load_rules();
}

/// Flags suspect reviews and scores the product.
pub fn analyze_reviews(input: &AnalysisInput) -> AnalysisResult {
    let sample = build_sample(&input.reviews);
    let reviews = &sample.reviews;
    let is_partial_sample = input
        .rating_count
        .is_some_and(|count| count as usize > reviews.len());
    let bursts = find_bursts(reviews, is_partial_sample);

    // One pass per detector keeps that detector's tables in the CPU cache.
    let findings = collect_findings(reviews, input, bursts.as_deref().unwrap_or_default());
    let mentions: Vec<_> = reviews
        .iter()
        .map(|review| find_topic_mentions(review.stars, review.title, review.text))
        .collect();
    let assessed: Vec<_> = (0..reviews.len())
        .map(|index| assess_review(&reviews[index], &findings[index], &mentions[index]))
        .collect();

    let unflagged = assessed
        .iter()
        .zip(&mentions)
        .filter(|(item, _)| item.is_unflagged());
    let red_flags = aggregate_red_flags(unflagged.flat_map(|(_, mentions)| mentions));
    let tested_counts = count_tested_reviews(&findings, bursts.is_some());
    let bursts = bursts
        .iter()
        .flatten()
        .map(|finding| finding.burst)
        .collect();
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

/// Returns one item per review.
fn collect_findings(
    reviews: &[SampleReview],
    input: &AnalysisInput,
    bursts: &[BurstFinding],
) -> Vec<Findings> {
    let text_matches =
        find_text_matches(reviews, input.product_title.as_deref().unwrap_or_default());
    let reviewer_matches = find_reviewer_matches(reviews, &input.reviewer_histories);
    reviews
        .iter()
        .enumerate()
        .map(|(index, review)| Findings {
            text_match: text_matches[index],
            reviewer_match: reviewer_matches[index],
            ai_probability: predict_ai_probability(review.text),
            burst: bursts.iter().find(|burst| burst.contains(review)).copied(),
        })
        .collect()
}

fn count_tested_reviews(findings: &[Findings], is_burst_tested: bool) -> FlagCounts {
    let mut counts = FlagCounts::default();
    for review_findings in findings {
        counts.pattern += u32::from(review_findings.is_pattern_tested());
        counts.ai_text += u32::from(review_findings.ai_probability.is_some());
        counts.burst += u32::from(is_burst_tested);
    }
    counts
}

fn assess_review<'a>(
    review: &'a SampleReview,
    findings: &Findings,
    mentions: &[TopicMention],
) -> AssessedReview<'a> {
    let (flags, reasons): (Vec<_>, Vec<_>) = findings.list_flags().into_iter().unzip();
    let topics = mentions.iter().map(|mention| ReviewTopic {
        topic: mention.topic,
        matched_range: mention.text_range,
    });
    AssessedReview {
        review,
        is_positive: flags.is_empty()
            && is_review_positive(review.stars, review.title, review.text),
        assessment: ReviewAssessment {
            flags,
            flag_reason: (!reasons.is_empty()).then(|| reasons.join(" ")),
            ai_probability: findings.ai_probability,
            topics: topics.collect(),
            is_duplicate: false,
        },
    }
}
