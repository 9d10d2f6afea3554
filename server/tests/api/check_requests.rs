use serde_json::json;
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::support::*;

fn build_redirect(location: &str) -> ResponseTemplate {
    ResponseTemplate::new(301).insert_header("Location", location)
}

async fn request_short_link(device: &ApiClient) -> ApiResponse {
    let body = json!({"url": "A kettle https://a.co/d/abc123"});
    device.post("/analyses", body).await
}

#[sqlx::test]
async fn rejects_an_unsupported_link_without_a_store_request(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;

    let body = json!({"url": "https://news.example/dp/B0KETTLE01"});
    let response = device.post("/analyses", body).await;

    response.assert_problem(422, "unsupportedLink");
    assert!(app.store.list_requests("/").await.is_empty());
}

#[sqlx::test]
async fn reuses_a_ready_analysis_for_24_hours(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let analysis = app
        .check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    app.age_analyses("23 hours 59 minutes").await;
    let cached = device.request_check(KETTLE).await.expect_status(200);
    app.age_analyses("1 minute").await;
    let renewed = device.request_check(KETTLE).await.expect_status(202);

    assert_eq!(cached["id"], analysis["id"]);
    assert_eq!(cached["status"], "ready");
    assert_ne!(renewed["id"], analysis["id"]);
}

#[sqlx::test]
async fn allows_a_refresh_after_10_minutes(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    app.age_analyses("8 minutes").await;
    let early = device.request_refresh(KETTLE).await;
    app.age_analyses("2 minutes").await;
    let allowed = device.request_refresh(KETTLE).await;

    early.assert_problem(429, "refreshCooldownActive");
    assert!((100..=120).contains(&early.get_retry_after()));
    allowed.expect_status(202);
}

#[sqlx::test]
async fn a_refresh_joins_a_pending_analysis(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;
    let pending = device.request_check(KETTLE).await.expect_status(202);

    let refresh = device.request_refresh(KETTLE).await.expect_status(202);

    assert_eq!(refresh, pending);
}

#[sqlx::test]
async fn a_failed_analysis_starts_no_cooldown(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let failed = app.check_product(&device, KETTLE).await;

    let retry = device.request_refresh(KETTLE).await.expect_status(202);

    assert_eq!(failed["status"], "failed");
    assert_ne!(retry["id"], failed["id"]);
}

#[sqlx::test]
async fn a_link_that_serves_another_product_is_cached_and_cooled_down(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let served_page = TestPage::new(LAMP, "15.00").to_html();
    app.store
        .serve_product(KETTLE, [build_html_response(&served_page)]);
    let analysis = app.check_product(&device, KETTLE).await;

    let cached = device.request_check(KETTLE).await.expect_status(200);

    assert_eq!(cached["id"], analysis["id"]);
    assert_eq!(cached["productId"], LAMP);
    for product_id in [KETTLE, LAMP] {
        let refresh = device.request_refresh(product_id).await;
        refresh.assert_problem(429, "refreshCooldownActive");
    }
}

#[sqlx::test]
async fn limits_only_the_devices_own_new_checks(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-checks-per-hour=1"]).await;
    let (device, other_device) = (app.register_device().await, app.register_device().await);
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    let refused = device.request_check(LAMP).await;

    refused.assert_problem(429, "rateLimited");
    assert!((1..=3600).contains(&refused.get_retry_after()));
    device.request_check(KETTLE).await.expect_status(200);
    other_device.request_check(LAMP).await.expect_status(202);
}

#[sqlx::test]
async fn the_devices_of_one_address_share_a_check_limit(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-address-checks-per-hour=1"]).await;
    let (device, other_device) = (app.register_device().await, app.register_device().await);
    device.request_check(KETTLE).await.expect_status(202);

    let refused = other_device.request_check(LAMP).await;

    refused.assert_problem(429, "rateLimited");
}

#[sqlx::test]
async fn no_row_links_a_device_to_a_product_that_it_checked(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(0..3));
    let analysis = app.check_page(&device, &page).await;

    let tables: Vec<String> =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'")
            .fetch_all(&app.state.pool)
            .await
            .unwrap();

    let (device_id, analysis_id) = (device.device_id, analysis["id"].as_str().unwrap());
    for table in tables {
        let linking_rows = format!(
            "{table} AS entry
             WHERE entry::text ~ '{device_id}' AND entry::text ~ '{KETTLE}|{analysis_id}'"
        );
        assert_eq!(app.count_rows(&linking_rows).await, 0, "{table}");
    }
}

#[sqlx::test]
async fn resolves_a_short_link_and_counts_it_once(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-checks-per-hour=1"]).await;
    let device = app.register_device().await;
    let redirect = build_redirect(&format!("https://www.amazon.de/dp/{KETTLE}?ref=share"));
    app.store.serve_path("/a.co/d/abc123", [redirect]);

    let reference = request_short_link(&device).await.expect_status(202);
    let repeated = request_short_link(&device).await;

    assert_eq!(reference["productId"], KETTLE);
    assert_eq!(reference["marketplace"], "DE");
    repeated.assert_problem(429, "rateLimited");
    assert_eq!(app.store.list_requests("/a.co/").await.len(), 1);
}

#[sqlx::test]
async fn a_short_link_to_no_product_is_unsupported(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;

    for response in [
        build_redirect("https://www.amazon.com/deals"),
        ResponseTemplate::new(404),
    ] {
        app.store.serve_path("/a.co/d/abc123", [response]);
        let response = request_short_link(&device).await;
        response.assert_problem(422, "unsupportedLink");
    }
}

#[sqlx::test]
async fn a_refused_short_link_is_a_store_failure(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.store
        .serve_path("/a.co/d/abc123", [ResponseTemplate::new(429)]);

    let response = request_short_link(&device).await;

    response.assert_problem(503, "storefrontUnavailable");
}
