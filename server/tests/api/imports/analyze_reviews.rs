use serde_json::{Value, json};
use sqlx::PgPool;

use super::*;
use crate::support::*;

async fn run_analysis(options: &[&str], content: impl AsRef<[u8]>) -> CommandOutput {
    run_on_file(None, &[&["analyze-reviews"], options].concat(), content).await
}

async fn analyze_file(options: &[&str], content: &str) -> Value {
    serde_json::from_str(run_analysis(options, content).await.expect_success()).unwrap()
}

#[sqlx::test]
async fn prints_the_same_analysis_as_the_api(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let reviews = build_reviews(0..20);
    let page = TestPage::new(KETTLE, "50.00").with_reviews(reviews.clone());
    let expected = app.check_page(&device, &page).await;

    let mut analysis = analyze_file(&[], &build_review_file(KETTLE, &reviews)).await;

    let fields = analysis.as_object_mut().unwrap();
    assert_eq!(
        fields.remove("reviews").unwrap().as_array().unwrap().len(),
        20
    );
    assert_eq!(fields["reviewsAnalysed"], 20);
    for (name, value) in fields {
        assert_eq!(Some(&*value), expected.get(name), "{name}");
    }
}

#[tokio::test]
async fn reports_flags_and_topic_names_by_line_number() {
    let mut reviews = build_reviews(0..3);
    reviews[0].stars = 1;
    reviews[0].text = "It caught fire.".to_owned();
    for review in &mut reviews[1..] {
        review.text = "This kettle is the best one that I have ever owned.".to_owned();
    }
    let file = format!(
        "\nnot JSON\n{}",
        build_review_file("no product ID", &reviews)
    );

    let output = run_analysis(&[], file).await;

    assert!(
        output
            .stderr
            .starts_with("line 2: expected one JSON object"),
        "{output:?}"
    );
    let analysis: Value = serde_json::from_str(output.expect_success()).unwrap();
    let lines = &analysis["reviews"];
    assert_eq!(pluck(lines, "lineNumber"), [3, 4, 5]);
    assert_eq!(
        pluck(lines, "topics"),
        [json!(["safety"]), json!([]), json!([])]
    );
    assert_eq!(
        pluck(lines, "flags"),
        [json!([]), json!(["pattern"]), json!(["pattern"])]
    );
    assert_eq!(lines[0].get("aiProbability"), Some(&Value::Null));
}

#[tokio::test]
async fn the_date_option_ends_the_recent_period() {
    let file = build_review_file(KETTLE, &build_reviews(0..40));

    let analysis = analyze_file(&["--date", &get_past_date(100).to_string()], &file).await;

    assert_eq!(analysis["evidence"]["trendBasis"]["recentCount"], 30);
}

#[tokio::test]
async fn an_empty_file_has_no_score() {
    let analysis = analyze_file(&[], "").await;

    assert_eq!(analysis.get("score"), Some(&Value::Null));
    assert_eq!(analysis["note"], "notEnoughReviews");
}

#[tokio::test]
async fn an_unreadable_file_gets_no_analysis() {
    let truncated_file = build_truncated_gzip(&build_review_file(KETTLE, &build_reviews(0..3)));

    for (file, expected) in [
        (truncated_file, "is truncated"),
        (b"date,price".into(), "has no valid row"),
    ] {
        let output = run_analysis(&[], file).await;
        output.assert_failure(expected);
        assert_eq!(output.stdout, "");
    }
}
