use analysis::{AnalysisNote, Review, ScoreRange, TrendBasis, Verdict, Warning};

use crate::fixtures::*;

fn create_copies(count: u64) -> Vec<Review> {
    (0..count)
        .map(|index| create_review(5, 103 + index * 20, KETTLE_TEXT))
        .collect()
}

#[test]
fn sub_scores_90_80_50_give_79_and_solid() {
    let reviews = [
        create_copies(5),
        create_series(36, 4, 100, 10),
        create_series(9, 2, 100, 10),
    ]
    .concat();
    let summary = run_analysis(reviews).summary;
    assert_eq!(
        [
            summary.authenticity,
            summary.sentiment,
            summary.trend,
            summary.score
        ],
        [90, 80, 50, 79].map(Some)
    );
    assert_eq!(summary.verdict, Some(Verdict::Solid));
    assert_eq!(
        summary.evidence.score_range,
        Some(ScoreRange { low: 73, high: 83 })
    );
}

#[test]
fn no_reviews_give_no_score() {
    let summary = run_analysis(Vec::new()).summary;
    assert_eq!((summary.score, summary.verdict), (None, None));
    assert_eq!(summary.note, Some(AnalysisNote::NotEnoughReviews));
}

#[test]
fn nine_reviews_give_caution_whatever_the_score() {
    let summary = run_analysis(create_series(9, 5, 100, 10)).summary;
    assert_eq!(
        (summary.score, summary.verdict),
        (Some(90), Some(Verdict::Caution))
    );
    assert_eq!(summary.note, Some(AnalysisNote::LimitedReviews));
}

#[test]
fn ten_reviews_give_the_verdict_of_the_score() {
    let summary = run_analysis(create_series(10, 5, 100, 10)).summary;
    assert_eq!(
        (summary.verdict, summary.note),
        (Some(Verdict::Recommended), None)
    );
}

#[test]
fn adjusted_rating_leaves_out_flagged_reviews() {
    let summary = run_analysis([create_copies(2), create_series(8, 4, 100, 10)].concat()).summary;
    assert_eq!(
        (summary.adjusted_rating, summary.evidence.sample_rating),
        (Some(4.0), Some(4.2))
    );
}

#[test]
fn all_flagged_gives_sentiment_0_and_no_adjusted_rating() {
    let summary = run_analysis(create_copies(10)).summary;
    assert_eq!(
        (summary.sentiment, summary.adjusted_rating),
        (Some(0), None)
    );
    assert_eq!(summary.verdict, Some(Verdict::Avoid));
}

#[test]
fn trend_is_damped_by_the_recent_review_count() {
    let compute_trend = |recent_count| {
        let reviews = [
            create_series(recent_count, 5, 0, 8),
            create_series(20, 3, 100, 10),
        ]
        .concat();
        run_analysis(reviews).summary.trend.unwrap()
    };
    assert_eq!([0, 1, 10].map(compute_trend), [50, 55, 75]);
}

#[test]
fn trend_is_clamped_at_0() {
    let reviews = [create_series(40, 1, 0, 2), create_series(20, 5, 100, 10)].concat();
    assert_eq!(run_analysis(reviews).summary.trend, Some(0));
}

#[test]
fn recent_period_has_90_days_including_today() {
    let summary = run_analysis(vec![create_review(5, 89, ""), create_review(2, 90, "")]).summary;
    let expected = TrendBasis {
        recent_count: 1,
        recent_rating: 5.0,
        earlier_rating: 2.0,
    };
    assert_eq!(summary.evidence.trend_basis, Some(expected));
}

#[test]
fn warns_of_an_adjusted_rating_under_3_5() {
    let list_warnings = |three_star_count| {
        let reviews = [
            create_series(5, 4, 100, 10),
            create_series(three_star_count, 3, 100, 10),
        ]
        .concat();
        run_analysis(reviews).summary.evidence.warnings
    };
    assert_eq!(
        [5, 7].map(list_warnings),
        [vec![], vec![Warning::LowAdjustedRating]]
    );
}

#[test]
fn warns_of_a_flagged_share_of_25_percent() {
    let list_warnings = |unflagged_count| {
        let reviews = [create_copies(3), create_series(unflagged_count, 4, 100, 10)].concat();
        run_analysis(reviews).summary.evidence.warnings
    };
    assert_eq!(
        [10, 9].map(list_warnings),
        [vec![], vec![Warning::HighFlaggedShare]]
    );
}
