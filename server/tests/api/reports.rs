use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

#[sqlx::test]
async fn a_pending_analysis_has_a_stage_and_no_score(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let reference = device.request_check(KETTLE).await.expect_status(202);
    let analysis = device.get_analysis(&reference).await;

    let id = &analysis["id"];
    let expected = json!({"id": id, "status": "pending", "productId": KETTLE, "marketplace": "US"});
    assert_eq!(reference, expected);
    assert_eq!(analysis["stage"], "fetchingProduct");
    for field in ["score", "verdict", "evidence", "product", "priceSummary"] {
        assert_eq!(analysis.get(field), Some(&Value::Null), "{field}");
    }
}

#[sqlx::test]
async fn a_ready_analysis_has_the_scores_and_the_product(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = TestPage::new(KETTLE, "1,250.50").with_reviews(build_reviews(0..12));

    let analysis = app.check_page(&device, &page).await;

    assert_eq!(analysis["status"], "ready");
    assert_eq!(analysis["stage"], Value::Null);
    assert_eq!(analysis["score"], 90);
    assert_eq!(analysis["verdict"], "Recommended");
    assert_eq!(analysis["reviewsAnalysed"], 12);
    assert_eq!(analysis["requestedProductId"], Value::Null);
    let product = &analysis["product"];
    assert_eq!(product["url"], build_url(KETTLE));
    assert_eq!(product["currentPrice"], "1250.50");
    assert_eq!(product["currency"], "USD");
    assert_eq!(product["shownRating"], 4.6);
    assert_eq!(product["reviewCount"], 1234);
    assert_eq!(analysis["priceSummary"]["pointCount"], 1);
}

#[sqlx::test]
async fn a_page_without_readable_reviews_keeps_the_stores_own_figures(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut page = TestPage::new(KETTLE, "50.00");
    page.extra_html = r#"<div data-csa-c-slot-id="cm-cr-dp-sign-in-prompt"></div>
        <p data-testid="overall-summary">Owners like the handle.</p>
        <span data-testid="aspect-label">Handle</span>
        <ul id="histogramTable"><li aria-valuenow="70"><li aria-valuenow="15">
          <li aria-valuenow="8"><li aria-valuenow="4"><li aria-valuenow="3"></ul>"#;

    let analysis = app.check_page(&device, &page).await;

    assert_eq!(analysis["score"], Value::Null);
    assert_eq!(analysis["note"], "notEnoughReviews");
    let product = &analysis["product"];
    assert_eq!(product["reviewsRequireSignIn"], true);
    let histogram = json!({"1": 3, "2": 4, "3": 8, "4": 15, "5": 70});
    assert_eq!(product["starHistogram"], histogram);
    let aspects = json!([{"name": "Handle", "positiveCount": null, "negativeCount": null}]);
    let customers_say = json!({"summary": "Owners like the handle.", "aspects": aspects});
    assert_eq!(product["customersSay"], customers_say);
}

#[sqlx::test]
async fn a_product_belongs_to_its_marketplace_and_currency(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut page = TestPage::new(KETTLE, "");
    page.price = Some("￥2,480".into());
    let path = format!("/www.amazon.co.jp/dp/{KETTLE}");
    app.store
        .serve_path(&path, [build_html_response(&page.to_html())]);

    let body = json!({"url": format!("A kettle https://www.amazon.co.jp/dp/{KETTLE}?ref=x")});
    device.post("/analyses", body).await.expect_status(202);
    app.run_pending_analyses().await;

    let analysis = device.get_product_resource(KETTLE, "analysis?marketplace=JP");
    assert_eq!(analysis.await["product"]["currentPrice"], "2480");
    let response = device.get(&format!("/products/{KETTLE}/analysis")).await;
    response.assert_problem(404, "analysisNotFound");
}

#[sqlx::test]
async fn only_a_new_offer_in_the_marketplaces_currency_enters_the_history(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;

    for (price, is_used, offer_status, current_price) in [
        (Some("$20.00"), true, "used", json!("20.00")),
        (Some("EUR 20.00"), false, "otherCurrency", Value::Null),
        (None, false, "unavailable", Value::Null),
    ] {
        let mut page = TestPage::new(KETTLE, "");
        (page.price, page.is_used) = (price.map(String::from), is_used);
        let analysis = app.check_page(&device, &page).await;

        assert_eq!(analysis["product"]["offerStatus"], offer_status);
        assert_eq!(analysis["product"]["currentPrice"], current_price);
        assert_eq!(analysis["priceSummary"]["pointCount"], 0);
    }
}

#[sqlx::test]
async fn reports_on_the_product_that_the_store_served(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let served_page = TestPage::new(LAMP, "15.00").to_html();
    app.store
        .serve_product(KETTLE, [build_html_response(&served_page)]);

    let analysis = app.check_product(&device, KETTLE).await;

    assert_eq!(analysis["productId"], LAMP);
    assert_eq!(analysis["requestedProductId"], KETTLE);
    assert_eq!(analysis["product"]["id"], LAMP);
    let response = device.get(&format!("/products/{KETTLE}/prices")).await;
    response.assert_problem(404, "productUnavailable");
}

#[sqlx::test]
async fn the_latest_ready_analysis_outlives_a_failed_check(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = TestPage::new(KETTLE, "50.00");
    app.check_page(&device, &page).await;
    let ready = app.check_page(&device, &page).await;
    app.store
        .serve_product(KETTLE, [build_html_response(ROBOT_CHECK_HTML)]);

    app.check_product(&device, KETTLE).await;

    assert_eq!(device.get_product_resource(KETTLE, "analysis").await, ready);
}

#[sqlx::test]
async fn a_stored_analysis_shows_the_current_price(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;

    app.observe_price(KETTLE, "45.00").await;

    let analysis = device.get_product_resource(KETTLE, "analysis").await;
    assert_eq!(analysis["product"]["currentPrice"], "45.00");
    assert_eq!(analysis["priceSummary"]["low1y"], "45.00");
}

#[sqlx::test]
async fn an_unknown_analysis_is_not_found(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let response = device.get(&format!("/analyses/{}", Uuid::new_v4())).await;

    response.assert_problem(404, "analysisNotFound");
}

#[sqlx::test]
async fn rejects_malformed_path_and_query_parameters(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    for path in [
        "/analyses/1",
        "/products/B0%00/analysis",
        "/products/B0KETTLE01/analysis?marketplace=XX",
        "/products/B0KETTLE01/prices?range=2Y",
        "/products/B0KETTLE01/reviews?sort=oldest",
        "/products/B0KETTLE01/reviews?topic=color",
        "/products/B0KETTLE01/reviews?cursor=1",
    ] {
        device.get(path).await.assert_problem(400, "invalidRequest");
    }
}
