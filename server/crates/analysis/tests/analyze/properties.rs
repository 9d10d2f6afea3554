use analysis::{
    AnalysisInput, AnalysisResult, Flag, OtherReview, Review, ReviewerHistory, analyze_reviews,
};
use chrono::NaiveDate;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use crate::fixtures::*;

const REVIEWER_COUNT: u64 = 40;
const SENTENCES: &[&str] = &[
    KETTLE_TEXT,
    "The base caught fire.",
    "It stopped working after a week, a waste of money.",
    "Its sleek design and intuitive controls have truly exceeded my expectations.",
    "お湯がすぐに沸いて取っ手も熱くならないので毎朝のコーヒーに重宝しています。",
    "الغلاية ممتازة وسريعة جدا",
];

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![
        1 => Just(String::new()),
        1 => any::<String>(),
        4 => prop::collection::vec(prop::sample::select(SENTENCES), 1..4).prop_map(|parts| parts.join(" ")),
    ]
}

/// Dates, texts and reviewers collide often, so that every detector has findings.
fn generate_review() -> impl Strategy<Value = Review> {
    let stars = prop_oneof![Just(5), 1..=5u8];
    let days_ago = prop_oneof![100..102u64, 0..2_000u64];
    let reviewer_id =
        prop::option::weighted(0.8, (0..REVIEWER_COUNT).prop_map(|id| id.to_string()));
    (
        stars,
        days_ago,
        generate_text(),
        generate_text(),
        reviewer_id,
    )
        .prop_map(|(stars, days_ago, title, text, reviewer_id)| Review {
            stars,
            date: get_date(days_ago),
            title,
            text,
            reviewer_id,
        })
}

fn generate_reviews() -> impl Strategy<Value = Vec<Review>> {
    prop::collection::vec(generate_review(), 1..60)
}

/// A quarter of the reviewers are new and share two other products.
fn analyze_with_histories(reviews: Vec<Review>) -> AnalysisResult {
    let mut input = AnalysisInput::new(reviews, TODAY);
    for id in 0..REVIEWER_COUNT / 4 {
        let date = get_date(110 + id);
        let other_reviews = [1, 2]
            .map(|key| OtherReview {
                product_key: key.to_string(),
                date,
                text_fingerprint: key,
            })
            .into();
        input.reviewer_histories.insert(
            id.to_string(),
            ReviewerHistory {
                first_seen: date,
                other_reviews,
            },
        );
    }
    analyze_reviews(&input)
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 64,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn scores_stay_within_their_bounds(reviews in generate_reviews()) {
        let summary = analyze_with_histories(reviews).summary;
        let (score, range) = (summary.score.unwrap(), summary.evidence.score_range.unwrap());
        prop_assert!(range.low <= score && score <= range.high && range.high <= 100);
        for sub_score in [summary.authenticity, summary.sentiment, summary.trend] {
            prop_assert!(sub_score.unwrap() <= 100);
        }
        prop_assert!(summary.adjusted_rating.is_none_or(|rating| (1.0..=5.0).contains(&rating)));
    }

    #[test]
    fn counts_agree_with_the_reviews(reviews in generate_reviews()) {
        let AnalysisResult { summary, mut reviews, .. } = analyze_with_histories(reviews);
        reviews.retain(|review| !review.is_duplicate);
        let flagged_count = reviews.iter().filter(|review| review.flag_reason.is_some()).count();
        let burst_count = reviews.iter().filter(|review| review.flags.contains(&Flag::Burst)).count();
        let evidence = summary.evidence;
        let volume: u32 = evidence.volume.buckets.iter().map(|bucket| bucket.review_count).sum();
        let burst_volume: u32 = evidence.bursts.iter().map(|burst| burst.review_count).sum();
        prop_assert_eq!(
            [summary.reviews_analysed, volume, summary.flagged_count, burst_volume],
            [reviews.len(), reviews.len(), flagged_count, burst_count].map(|count| count as u32)
        );
    }

    #[test]
    fn result_is_independent_of_review_order(
        (reviews, order) in generate_reviews().prop_flat_map(|reviews| {
            let order = Just(Vec::from_iter(0..reviews.len())).prop_shuffle();
            (Just(reviews), order)
        })
    ) {
        let mut actual = analyze_with_histories(order.iter().map(|&index| reviews[index].clone()).collect());
        let mut expected = analyze_with_histories(reviews);
        expected.reviews = order.iter().map(|&index| expected.reviews[index].clone()).collect();
        // Of two equal reviews, whichever comes second is the duplicate.
        for review in actual.reviews.iter_mut().chain(&mut expected.reviews) {
            review.is_duplicate = false;
        }
        prop_assert_eq!(actual, expected);
    }

    #[test]
    fn giving_every_review_twice_changes_nothing(reviews in generate_reviews()) {
        let twice = analyze_with_histories([reviews.clone(), reviews.clone()].concat());
        let once = analyze_with_histories(reviews);
        prop_assert_eq!((twice.summary, twice.red_flags), (once.summary, once.red_flags));
    }

    #[test]
    fn huge_text_is_assessed_by_its_start(segment in generate_text(), ending in generate_text()) {
        let start = format!("{segment} ").repeat(100_000 / (segment.len() + 1));
        let analyze_text = |text: &str| run_analysis(vec![Review { title: text.to_owned(), ..create_review(3, 0, text) }]);
        prop_assert_eq!(analyze_text(&format!("{start}{ending}")), analyze_text(&start));
    }

    #[test]
    fn non_latin_text_is_never_ai_like(text in "([а-яα-ωぁ-ん一-龠ا-يक-ह가-힣😀-🙏]{1,8} ){0,40}") {
        prop_assert_eq!(run_analysis(vec![create_review(5, 0, &text)]).reviews[0].ai_probability, None);
    }
}

#[test]
fn extreme_dates_and_stars_are_counted() {
    let reviews = [(0, NaiveDate::MIN), (9, NaiveDate::MAX)]
        .into_iter()
        .flat_map(|(stars, date)| {
            (0..6).map(move |_| Review {
                date,
                ..create_review(stars, 0, "")
            })
        });
    assert_eq!(
        run_analysis(reviews.collect()).summary.evidence.star_counts,
        [6, 0, 0, 0, 6]
    );
}
