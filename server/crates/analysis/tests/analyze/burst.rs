use analysis::{AnalysisInput, AnalysisResult, Burst, Flag, Review, analyze_reviews};

use crate::fixtures::*;

/// Creates `count` reviews on the two days 100 and 101 days ago.
fn create_campaign(count: u64, stars: u8) -> Vec<Review> {
    (0..count)
        .map(|index| create_review(stars, 100 + index % 2, ""))
        .collect()
}

fn analyze_with_quiet_history(reviews: Vec<Review>) -> AnalysisResult {
    run_analysis([reviews, create_series(30, 4, 5, 12)].concat())
}

#[test]
fn flags_the_campaign_and_not_other_ratings_in_its_window() {
    for stars in [1, 5] {
        let result = analyze_with_quiet_history(create_campaign(10, stars));
        assert_eq!(
            list_flagged_indexes(&result, Flag::Burst),
            Vec::from_iter(0..10)
        );
    }
}

#[test]
fn reason_gives_the_count_and_the_usual_rate() {
    let result = analyze_with_quiet_history(create_campaign(24, 5));
    assert_eq!(
        get_reason(&result, 0),
        "One of 24 five-star reviews in 2 days (usually under 1 a day)."
    );
}

#[test]
fn overlapping_windows_merge_into_one_burst() {
    let reviews = [create_campaign(12, 1), create_series(6, 1, 102, 0)].concat();
    let expected = Burst {
        start_date: get_date(102),
        end_date: get_date(100),
        stars: 1,
        review_count: 18,
    };
    assert_eq!(
        analyze_with_quiet_history(reviews).summary.evidence.bursts,
        [expected]
    );
}

#[test]
fn volume_marks_the_burst_reviews() {
    let volume = analyze_with_quiet_history(create_campaign(10, 5))
        .summary
        .evidence
        .volume;
    let marked: Vec<_> = volume
        .buckets
        .iter()
        .filter(|bucket| bucket.burst_count > 0)
        .collect();
    assert_eq!(marked.len(), 1);
    assert_eq!(
        (marked[0].start_date.to_string(), marked[0].burst_count),
        ("2026-10-01".into(), 10)
    );
}

#[test]
fn four_reviews_are_no_burst() {
    assert_eq!(
        analyze_with_quiet_history(create_campaign(4, 5))
            .summary
            .flagged_count,
        0
    );
}

#[test]
fn spike_with_mixed_ratings_is_no_burst() {
    let reviews = [create_campaign(8, 5), create_campaign(8, 3)].concat();
    assert_eq!(analyze_with_quiet_history(reviews).summary.flagged_count, 0);
}

#[test]
fn busy_season_is_no_burst() {
    let season = (0..4).flat_map(|_| create_series(60, 5, 70, 1));
    let reviews = [season.collect(), create_series(100, 5, 5, 20)].concat();
    assert_eq!(run_analysis(reviews).summary.flagged_count, 0);
}

#[test]
fn partial_sample_under_30_days_is_not_tested() {
    let reviews = [create_campaign(12, 5), create_series(1, 2, 80, 0)].concat();
    let input = AnalysisInput {
        rating_count: Some(4_000),
        ..AnalysisInput::new(reviews, TODAY)
    };
    let summary = analyze_reviews(&input).summary;
    assert_eq!(
        (summary.evidence.tested_counts.burst, summary.flagged_count),
        (0, 0)
    );
}
