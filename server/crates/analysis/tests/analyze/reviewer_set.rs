use analysis::{
    AnalysisInput, AnalysisResult, OtherReview, Review, ReviewerHistory, analyze_reviews,
    compute_text_fingerprint,
};

use crate::fixtures::*;

fn create_other_review(product_key: &str, days_ago: u64, text: &str) -> OtherReview {
    OtherReview {
        product_key: product_key.to_owned(),
        date: get_date(days_ago),
        text_fingerprint: compute_text_fingerprint(text),
    }
}

/// A new reviewer who reviewed a lamp and a mat, `delay_days` before a fixed date.
fn create_history(delay_days: u64) -> ReviewerHistory {
    ReviewerHistory {
        first_seen: get_date(25 + delay_days),
        other_reviews: vec![
            create_other_review("lamp", 25 + delay_days, "Bright"),
            create_other_review("mat", 15 + delay_days, "Thick"),
        ],
    }
}

/// Creates one review per history, each written 10 days ago with the text "Nice".
fn create_input(histories: impl Iterator<Item = ReviewerHistory>) -> AnalysisInput {
    let mut input = AnalysisInput::new(Vec::new(), TODAY);
    for history in histories {
        let review = create_review(4, 10, "Nice");
        input
            .reviewer_histories
            .insert(review.reviewer_id.clone().unwrap(), history);
        input.reviews.push(review);
    }
    input
}

fn analyze_histories(histories: impl Iterator<Item = ReviewerHistory>) -> AnalysisResult {
    analyze_reviews(&create_input(histories))
}

#[test]
fn flags_new_reviewers_of_the_same_other_products() {
    let result = analyze_histories((0..4).map(create_history));
    assert_eq!(result.summary.flag_counts.pattern, 4);
    assert_eq!(
        get_reason(&result, 0),
        "Written by one of 4 new reviewers who also reviewed the same other products within days of each other."
    );
}

#[test]
fn an_unrelated_reviewer_does_not_hide_a_set() {
    let mut unrelated = create_history(1);
    unrelated.other_reviews[1].date = get_date(0);

    let result = analyze_histories((0..4).map(create_history).chain([unrelated]));

    assert_eq!(result.summary.flag_counts.pattern, 4);
}

#[test]
fn three_reviewers_are_tested_but_no_set() {
    let summary = analyze_histories((0..3).map(create_history)).summary;
    assert_eq!(
        (
            summary.evidence.tested_counts.pattern,
            summary.flagged_count
        ),
        (3, 0)
    );
}

#[test]
fn established_reviewers_are_no_set() {
    let histories = (0..6).map(|index| ReviewerHistory {
        first_seen: get_date(400),
        ..create_history(index)
    });
    assert_eq!(analyze_histories(histories).summary.flagged_count, 0);
}

#[test]
fn reviews_weeks_apart_are_no_set() {
    let histories = (0..6).map(|index| create_history(index * 10));
    assert_eq!(analyze_histories(histories).summary.flagged_count, 0);
}

#[test]
fn one_shared_product_is_no_set_even_with_variants() {
    let history = ReviewerHistory {
        first_seen: get_date(25),
        other_reviews: ["red lamp", "blue lamp"]
            .map(|key| create_other_review(key, 25, "Bright"))
            .into(),
    };
    assert_eq!(
        analyze_histories(std::iter::repeat_n(history, 6))
            .summary
            .flagged_count,
        0
    );
}

#[test]
fn same_review_under_a_variant_of_this_product_is_no_history() {
    let history = ReviewerHistory {
        first_seen: get_date(10),
        other_reviews: vec![create_other_review("red kettle", 10, "Nice")],
    };
    let summary = analyze_histories(std::iter::repeat_n(history, 6)).summary;
    assert_eq!(summary.evidence.tested_counts.pattern, 0);
}

#[test]
fn reviewer_with_two_reviews_counts_once() {
    let mut input = create_input((0..3).map(create_history));
    input.reviews.push(Review {
        date: get_date(3),
        ..input.reviews[0].clone()
    });
    assert_eq!(analyze_reviews(&input).summary.flagged_count, 0);
}
