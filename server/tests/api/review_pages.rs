use std::collections::HashSet;

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const COPIED_TEXT: &str = "This amazing kettle changed my mornings and I recommend it to everyone.";

/// The first `copy_count` reviews have the same text.
fn build_reviews_with_copies(review_count: u32, copy_count: usize) -> Vec<TestReview> {
    let mut reviews = build_reviews(0..review_count);
    for review in &mut reviews[..copy_count] {
        review.text = COPIED_TEXT.into();
    }
    reviews
}

/// Imports the reviews and returns a new analysis of the kettle.
async fn analyze_test_reviews(app: &TestApp, device: &ApiClient, reviews: &[TestReview]) -> Value {
    app.import_test_reviews(KETTLE, reviews).await;
    app.check_page(device, &TestPage::new(KETTLE, "50.00"))
        .await
}

async fn get_reviews(device: &ApiClient, query: &str) -> Value {
    device
        .get_product_resource(KETTLE, &format!("reviews?{query}"))
        .await
}

async fn get_next_page(device: &ApiClient, page: &Value) -> Value {
    let cursor = page["nextCursor"].as_str().unwrap();
    get_reviews(device, &format!("cursor={cursor}")).await
}

#[sqlx::test]
async fn hides_flagged_reviews_by_default(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let reviews = build_reviews_with_copies(40, 12);
    let analysis = analyze_test_reviews(&app, &device, &reviews).await;

    let hidden = get_reviews(&device, "").await;
    let shown = get_reviews(&device, "hideFlagged=false").await;

    assert_eq!(analysis["flaggedCount"], 12);
    assert_eq!(hidden["analysisId"], analysis["id"]);
    assert_eq!(hidden["totalCount"], 28);
    assert_eq!(pluck(&hidden["reviews"], "flags"), vec![json!([]); 28]);
    assert_eq!(shown["totalCount"], 40);
    assert_eq!(shown["reviews"][0]["flags"], json!(["pattern"]));
    assert!(shown["reviews"][0]["flagReason"].is_string());
}

#[sqlx::test]
async fn lists_only_the_flagged_reviews_on_request(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let reviews = build_reviews_with_copies(10, 3);
    analyze_test_reviews(&app, &device, &reviews).await;

    let page = get_reviews(&device, "onlyFlagged=true&hideFlagged=true").await;

    assert_eq!(pluck(&page["reviews"], "text"), [COPIED_TEXT; 3]);
}

#[sqlx::test]
async fn sorts_by_votes_date_or_stars(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut reviews = build_reviews(0..3);
    for (review, values) in reviews.iter_mut().zip([(4, 1), (5, 9), (2, 3)]) {
        (review.stars, review.helpful_votes) = values;
    }
    analyze_test_reviews(&app, &device, &reviews).await;

    for (query, expected_stars) in [
        ("", [5, 2, 4]),
        ("sort=mostHelpful", [5, 2, 4]),
        ("sort=newest", [4, 5, 2]),
        ("sort=lowestStars", [2, 4, 5]),
    ] {
        let page = get_reviews(&device, query).await;
        assert_eq!(pluck(&page["reviews"], "stars"), expected_stars, "{query}");
    }
}

#[sqlx::test]
async fn paging_returns_each_review_once_despite_a_newer_analysis(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let analysis = analyze_test_reviews(&app, &device, &build_reviews(10..110)).await;
    let first_page = get_reviews(&device, "").await;
    analyze_test_reviews(&app, &device, &build_reviews(0..10)).await;

    let last_page = get_next_page(&device, &first_page).await;

    let ids: HashSet<_> = [&first_page, &last_page]
        .into_iter()
        .flat_map(|page| pluck(&page["reviews"], "id"))
        .collect();
    assert_eq!(ids.len(), 100);
    assert_eq!(last_page["analysisId"], analysis["id"]);
    assert_eq!(last_page["nextCursor"], Value::Null);
    assert_eq!(get_reviews(&device, "").await["totalCount"], 110);
}

#[sqlx::test]
async fn a_price_check_does_not_change_the_analysed_reviews(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut page = TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(0..3));
    app.check_page(&device, &page).await;
    device.save_alert(KETTLE, "40").await;
    let reviews_before = get_reviews(&device, "").await;

    page.reviews = build_reviews(0..5);
    page.reviews[0].text = "I changed my mind.".into();
    page.reviews[2].helpful_votes = 30;
    app.store.serve_page(&page);
    app.check_watched_products().await;

    assert_eq!(app.count_rows("reviews WHERE NOT is_superseded").await, 5);
    assert_eq!(get_reviews(&device, "").await, reviews_before);
}

#[sqlx::test]
async fn a_topic_lists_the_reviews_behind_its_red_flag(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut reviews = build_reviews(0..12);
    for (index, review) in reviews[..6].iter_mut().enumerate() {
        review.stars = 1;
        review.text = match index {
            0..4 => format!("😞 It stopped working on day {index}."),
            _ => format!("{COPIED_TEXT} Then it stopped working."),
        };
    }
    let analysis = analyze_test_reviews(&app, &device, &reviews).await;

    let page = get_reviews(&device, "topic=stoppedWorking&hideFlagged=false").await;

    let red_flag = &analysis["redFlags"][0];
    assert_eq!(red_flag["analysisId"], analysis["id"]);
    assert_eq!(red_flag["mentionCount"], 4);
    assert_eq!(page["totalCount"], 4);
    let review = &page["reviews"][0];
    assert_eq!(review["topics"], json!(["stoppedWorking"]));
    let text: Vec<_> = review["text"].as_str().unwrap().encode_utf16().collect();
    let [start, end] = ["start", "end"].map(|name| review["matchedRange"][name].as_u64().unwrap());
    let matched_text = String::from_utf16_lossy(&text[start as usize..end as usize]);
    assert!(matched_text.contains("stopped working"), "{matched_text}");
}

#[sqlx::test]
async fn a_list_without_matches_is_empty(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let analysis = analyze_test_reviews(&app, &device, &build_reviews(0..3)).await;

    let page = get_reviews(&device, "topic=safety").await;

    let id = &analysis["id"];
    let expected = json!({"analysisId": id, "totalCount": 0, "reviews": [], "nextCursor": null});
    assert_eq!(page, expected);
}

#[sqlx::test]
async fn rejects_a_cursor_past_the_last_page(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let analysis = analyze_test_reviews(&app, &device, &build_reviews(0..3)).await;

    let id = analysis["id"].as_str().unwrap();
    let response = device
        .get(&format!("/products/{KETTLE}/reviews?cursor={id}.65535"))
        .await;

    response.assert_problem(400, "invalidRequest");
}

#[sqlx::test]
async fn imported_reviews_are_not_listed_before_an_analysis(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.import_test_reviews(KETTLE, &build_reviews(0..3)).await;

    let response = device.get(&format!("/products/{KETTLE}/reviews")).await;

    response.assert_problem(404, "analysisNotFound");
}
