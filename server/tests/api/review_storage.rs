use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

fn build_page(reviews: Vec<TestReview>) -> TestPage {
    TestPage::new(KETTLE, "50.00").with_reviews(reviews)
}

/// The first test review's content, by `reviewer`.
fn build_copy(reviewer: Option<&str>) -> TestReview {
    TestReview {
        reviewer: reviewer.map(|name| format!("amzn1.account.{name}")),
        ..build_reviews(0..1).remove(0)
    }
}

#[sqlx::test]
async fn reviews_accumulate_across_fetches_without_duplicates(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &build_page(build_reviews(0..8)))
        .await;

    let analysis = app
        .check_page(&device, &build_page(build_reviews(5..13)))
        .await;

    assert_eq!(analysis["reviewsAnalysed"], 13);
    assert_eq!(app.count_rows("reviews").await, 13);
}

#[sqlx::test]
async fn a_batch_spans_products_and_can_be_repeated(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let reviews = build_reviews(0..3);
    let batch: Vec<_> = [KETTLE, LAMP, KETTLE]
        .into_iter()
        .flat_map(|id| reviews.iter().map(|review| review.to_imported(id)))
        .collect();

    assert_eq!(app.import_reviews(&batch).await, 6);
    assert_eq!(app.import_reviews(&batch).await, 0);
}

#[sqlx::test]
async fn simultaneous_writers_store_a_review_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let reviews = build_reviews(0..20);

    join_all((0..4).map(|_| app.import_test_reviews(KETTLE, &reviews))).await;

    assert_eq!(app.count_rows("reviews").await, 20);
}

#[sqlx::test]
async fn a_page_review_merges_with_its_imported_copy(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut imported = build_copy(Some("ANNA")).to_imported(KETTLE);
    imported.text = imported.text.to_uppercase();
    app.import_reviews(&[imported]).await;
    let mut shown = build_copy(None);
    shown.helpful_votes = 7;

    app.check_page(&device, &build_page(vec![shown])).await;

    let page = device.get_product_resource(KETTLE, "reviews").await;
    assert_eq!(pluck(&page["reviews"], "helpfulVotes"), [7]);
    assert_eq!(app.count_rows("reviews").await, 1);
}

#[sqlx::test]
async fn equal_reviews_by_different_reviewers_stay_apart(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &build_page(vec![build_copy(None)]))
        .await;
    let copies = [build_copy(Some("ANNA")), build_copy(Some("BEN"))];

    let new_count = app.import_test_reviews(KETTLE, &copies).await;

    assert_eq!(new_count, 1);
    assert_eq!(app.count_rows("reviews").await, 2);
}

#[sqlx::test]
async fn an_edited_review_replaces_its_earlier_version(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let original = build_copy(Some("ANNA"));
    let edited = TestReview {
        stars: 1,
        text: "I changed my mind.".into(),
        ..original.clone()
    };

    for version in [&original, &edited, &original] {
        app.check_page(&device, &build_page(vec![version.clone()]))
            .await;

        let page = device.get_product_resource(KETTLE, "reviews").await;
        assert_eq!(pluck(&page["reviews"], "text"), [json!(version.text)]);
    }
    assert_eq!(app.count_rows("reviews").await, 2);
}

#[sqlx::test]
async fn a_page_review_replaces_its_imported_earlier_version(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let original = build_copy(Some("ANNA"));
    app.import_reviews(&[original.to_imported(KETTLE)]).await;
    let edited = TestReview {
        text: "I changed my mind.".into(),
        ..original
    };

    app.check_page(&device, &build_page(vec![edited])).await;

    let page = device.get_product_resource(KETTLE, "reviews").await;
    assert_eq!(pluck(&page["reviews"], "text"), ["I changed my mind."]);
}

#[sqlx::test]
async fn equal_page_reviews_without_reviewers_count_separately(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let reviews = ["R1", "R2"].map(|id| TestReview {
        id: id.into(),
        ..build_copy(None)
    });

    let analysis = app.check_page(&device, &build_page(reviews.into())).await;

    assert_eq!(analysis["reviewsAnalysed"], 2);
}

#[sqlx::test]
async fn review_text_stays_text(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut review = build_copy(None);
    review.text = "良い\0 '); DELETE FROM reviews; -- &lt;b&gt; \\ {\"a\",NULL}".into();

    app.check_page(&device, &build_page(vec![review])).await;

    let page = device.get_product_resource(KETTLE, "reviews").await;
    let expected = "良い '); DELETE FROM reviews; -- <b> \\ {\"a\",NULL}";
    assert_eq!(pluck(&page["reviews"], "text"), [expected]);
}

/// Six new reviewers review the kettle on one day, and other products with `other_text`.
async fn count_pattern_flags(pool: PgPool, other_text: fn(&TestReview, &str) -> String) -> u64 {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut reviews = build_reviews(0..6);
    for review in &mut reviews {
        review.date = get_past_date(10);
        for product_id in [LAMP, "B0TOASTER1"] {
            let mut other = review.to_imported(product_id);
            other.text = other_text(review, product_id);
            app.import_reviews(&[other]).await;
        }
    }
    let analysis = app.check_page(&device, &build_page(reviews)).await;
    analysis["flagCounts"]["pattern"].as_u64().unwrap()
}

#[sqlx::test]
async fn flags_new_reviewers_who_reviewed_the_same_other_products(pool: PgPool) {
    let flag_count = count_pattern_flags(pool, |review, id| format!("{id} {}", review.id)).await;

    assert_eq!(flag_count, 6);
}

#[sqlx::test]
async fn reviews_shared_by_variants_are_no_reviewer_set(pool: PgPool) {
    let flag_count = count_pattern_flags(pool, |review, _| review.text.clone()).await;

    assert_eq!(flag_count, 0);
}
