use analysis::Review;
use analysis::models::predict_positive_probability;

use crate::fixtures::*;

const PRAISE: &str = "Works great and we love it, very happy with this kettle.";
const COMPLAINT: &str = "Terrible, it does not work at all. Waste of money, I returned it.";

fn is_positive(review: Review) -> bool {
    run_analysis(vec![review]).summary.evidence.positive_count == 1
}

fn is_text_positive(stars: u8, text: &str) -> bool {
    is_positive(create_review(stars, 0, text))
}

#[test]
fn text_decides_3_stars() {
    assert_eq!(
        [PRAISE, COMPLAINT].map(|text| is_text_positive(3, text)),
        [true, false]
    );
}

#[test]
fn clearly_negative_text_overrules_5_stars() {
    assert!(!is_text_positive(5, COMPLAINT));
}

#[test]
fn mild_criticism_does_not_overrule_4_stars() {
    assert!(is_text_positive(
        4,
        "It is okay. The cord is not very long."
    ));
}

#[test]
fn text_never_overrules_2_stars() {
    assert!(!is_text_positive(2, PRAISE));
}

#[test]
fn stars_decide_empty_and_non_english_text() {
    for text in [
        "",
        "👍",
        "Schrecklich, das Gerät funktioniert überhaupt nicht.",
    ] {
        assert_eq!(
            [3, 4].map(|stars| is_text_positive(stars, text)),
            [false, true],
            "{text}"
        );
    }
}

#[test]
fn title_counts_as_text() {
    assert!(is_positive(Review {
        title: PRAISE.to_owned(),
        ..create_review(3, 0, "")
    }));
}

#[test]
fn generated_title_is_ignored() {
    let predict_with_title =
        |title| predict_positive_probability(title, "It is a kettle that boils the water").unwrap();
    assert_eq!(predict_with_title("Five Stars"), predict_with_title(""));
}
