use std::time::Duration;

use serde_json::Value;
use sqlx::PgPool;
use storefront::MAX_PAGE_BYTES;
use wiremock::ResponseTemplate;

use crate::support::*;

async fn check_blocked_product(app: &TestApp, device: &ApiClient, check_count: usize) {
    app.store
        .serve_product(LAMP, [build_html_response(ROBOT_CHECK_HTML)]);
    for _ in 0..check_count {
        let analysis = app.check_product(device, LAMP).await;
        assert_eq!(analysis["error"], "storefrontBlocked");
    }
}

#[sqlx::test]
async fn an_unusable_response_fails_the_check_and_stores_nothing(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let html = TestPage::new(KETTLE, "50.00").to_html();
    let truncated = html.replace("</html>", "");
    let oversized = html + &" ".repeat(MAX_PAGE_BYTES);

    for (response, expected_error) in [
        (ResponseTemplate::new(404), "productUnavailable"),
        (build_html_response(ROBOT_CHECK_HTML), "storefrontBlocked"),
        (
            build_html_response("<html></html>"),
            "storefrontUnavailable",
        ),
        (build_html_response(&truncated), "storefrontUnavailable"),
        (build_html_response(&oversized), "storefrontUnavailable"),
    ] {
        app.store.serve_product(KETTLE, [response]);
        let analysis = app.check_product(&device, KETTLE).await;

        assert_eq!(analysis["status"], "failed");
        assert_eq!(analysis["error"], expected_error);
        assert_eq!(analysis["score"], Value::Null);
    }
    assert_eq!(app.count_rows("products").await, 0);
    assert_eq!(app.count_rows("price_points").await, 0);
}

#[sqlx::test]
async fn a_retry_recovers_from_a_server_error(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = build_html_response(&TestPage::new(KETTLE, "50.00").to_html());
    app.store
        .serve_product(KETTLE, [ResponseTemplate::new(502), page]);

    let analysis = app.check_product(&device, KETTLE).await;

    assert_eq!(analysis["status"], "ready");
}

#[sqlx::test]
async fn fails_after_three_attempts(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.store
        .serve_product(KETTLE, [ResponseTemplate::new(500)]);

    let analysis = app.check_product(&device, KETTLE).await;

    assert_eq!(analysis["error"], "storefrontUnavailable");
    assert_eq!(app.store.count_page_requests().await, 3);
}

#[sqlx::test]
async fn a_slow_store_fails_the_check_by_its_deadline(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = build_html_response(&TestPage::new(KETTLE, "50.00").to_html());
    app.store
        .serve_product(KETTLE, [page.set_delay(Duration::from_secs(5))]);
    let reference = device.request_check(KETTLE).await.body;
    // The last 6 seconds are reserved for scoring.
    app.execute_sql("UPDATE analyses SET deadline_at = now() + interval '6.3 seconds'")
        .await;

    app.run_pending_analyses().await;

    let analysis = device.get_analysis(&reference).await;
    assert_eq!(analysis["error"], "storefrontUnavailable");
}

#[sqlx::test]
async fn three_blocks_pause_requests_to_the_marketplace(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    check_blocked_product(&app, &device, 3).await;

    let analysis = app
        .check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    assert_eq!(analysis["error"], "storefrontBlocked");
    assert_eq!(app.store.count_page_requests().await, 3);
}

#[sqlx::test]
async fn a_pause_does_not_affect_another_marketplace(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    check_blocked_product(&app, &device, 3).await;

    let body = serde_json::json!({"url": format!("https://www.amazon.ca/dp/{KETTLE}")});
    device.post("/analyses", body).await;
    app.run_pending_analyses().await;

    assert_eq!(app.store.list_requests("amazon.ca/dp/").await.len(), 1);
}

#[sqlx::test]
async fn a_block_after_a_pause_doubles_the_pause(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    check_blocked_product(&app, &device, 3).await;
    app.execute_sql("UPDATE storefront_throttles SET paused_until = now()")
        .await;

    check_blocked_product(&app, &device, 1).await;

    let doubled = "storefront_throttles WHERE paused_until - now() BETWEEN '100 s' AND '120 s'";
    assert_eq!(app.count_rows(doubled).await, 1);
}

#[sqlx::test]
async fn a_served_page_resets_the_block_count(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = TestPage::new(KETTLE, "50.00");

    for _ in 0..2 {
        check_blocked_product(&app, &device, 2).await;
        assert_eq!(app.check_page(&device, &page).await["status"], "ready");
    }
}
