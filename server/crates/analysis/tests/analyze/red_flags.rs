use analysis::{Review, Topic, Warning};

use crate::fixtures::*;

fn create_reports(text: &str) -> Vec<Review> {
    [10, 40, 70]
        .map(|days_ago| create_review(4, days_ago, text))
        .into()
}

#[test]
fn three_safety_reports_give_a_red_flag_and_a_warning() {
    let result = run_analysis(create_reports("The base caught fire."));
    assert_eq!(
        (result.red_flags[0].topic, result.red_flags[0].mention_count),
        (Topic::Safety, 3)
    );
    assert_eq!(
        result.summary.evidence.warnings,
        [Warning::HighSeverityRedFlag]
    );
}

#[test]
fn flagged_reviews_keep_their_topics_but_give_no_red_flag() {
    let result = run_analysis(create_reports(
        "The base caught fire on my counter last night.",
    ));
    assert_eq!(result.reviews[0].topics[0].topic, Topic::Safety);
    assert_eq!(result.red_flags, []);
}
