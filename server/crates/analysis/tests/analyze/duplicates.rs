use analysis::Review;

use crate::fixtures::*;

#[test]
fn review_given_twice_counts_once_and_is_no_pattern() {
    let review = create_review(5, 3, KETTLE_TEXT);
    let result = run_analysis(vec![review.clone(), review]);
    assert_eq!(
        (
            result.summary.reviews_analysed,
            result.summary.flagged_count
        ),
        (1, 0)
    );
    assert!(!result.reviews[0].is_duplicate && result.reviews[1].is_duplicate);
}

#[test]
fn copy_without_a_reviewer_id_is_the_same_review() {
    let review = create_review(5, 3, KETTLE_TEXT);
    let copy = Review {
        reviewer_id: None,
        text: KETTLE_TEXT.to_uppercase(),
        ..review.clone()
    };
    assert_eq!(run_analysis(vec![copy, review]).summary.reviews_analysed, 1);
}

#[test]
fn same_content_by_different_reviewers_is_two_reviews() {
    let reviews = vec![
        create_review(5, 3, "Love it"),
        create_review(5, 3, "Love it"),
    ];
    assert_eq!(run_analysis(reviews).summary.reviews_analysed, 2);
}
