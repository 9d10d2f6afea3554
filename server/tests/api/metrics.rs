use reqwest::Method;
use sqlx::PgPool;

use crate::support::*;

/// `series` is a metric's name without the `fairstar_` prefix, with its labels.
#[track_caller]
fn get_value(metrics: &str, series: &str) -> f64 {
    let prefix = format!("fairstar_{series} ");
    let value = metrics.lines().find_map(|line| line.strip_prefix(&prefix));
    value.expect(metrics).parse().unwrap()
}

#[sqlx::test]
async fn latency_labels_hold_nothing_that_a_client_sent(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let instance = app.start_instance(&[]).await;
    let device = instance.connect_device(&device);

    for name in [KETTLE, LAMP] {
        device.get(&format!("/products/{name}/prices")).await;
        let request = device.build_request(name.parse::<Method>().unwrap(), &format!("/{name}"));
        ApiResponse::receive(request).await;
    }

    let metrics = instance.read_metrics().await;
    for labels in [
        r#"method="GET",route="/products/{id}/prices",status="404""#,
        r#"method="other",route="other",status="404""#,
    ] {
        let series = format!("http_request_duration_seconds_count{{{labels}}}");
        assert_eq!(get_value(&metrics, &series), 2.0);
    }
}

#[sqlx::test]
async fn the_api_address_serves_no_metrics(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let instance = app.start_instance(&[]).await;

    let response = instance.connect_device(&device).get("/metrics").await;

    response.assert_problem(404, "notFound");
}

#[sqlx::test]
async fn counts_store_outcomes_and_skipped_reviews(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut page = TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(0..2));
    page.extra_html = r#"<div data-hook="review" id="R9">No stars and no date.</div>"#;
    app.store.serve_page(&page);
    app.store
        .serve_product(LAMP, [build_html_response(ROBOT_CHECK_HTML)]);
    let instance = app.start_instance(&[]).await;

    for product_id in [KETTLE, LAMP, "B0MISSING1"] {
        device.request_check(product_id).await;
    }

    app.wait_for_row_count("analyses WHERE status = 'pending'", 0)
        .await;
    let metrics = instance.read_metrics().await;
    for outcome in ["ok", "blocked", "notFound"] {
        let series = format!(r#"storefront_requests_total{{scope="US",outcome="{outcome}"}}"#);
        assert_eq!(get_value(&metrics, &series), 1.0);
    }
    let series = r#"skipped_reviews_total{marketplace="US"}"#;
    assert_eq!(get_value(&metrics, series), 1.0);
}

#[sqlx::test]
async fn reports_the_queue_overdue_checks_and_sockets(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    device.request_check(LAMP).await;
    app.execute_sql(
        "UPDATE products SET unchecked_since = now() - interval '7 hours';
         UPDATE analyses SET created_at = now() - interval '100 seconds',
             lease_expires_at = 'infinity', deadline_at = 'infinity'",
    )
    .await;
    let instance = app.start_instance(&[]).await;
    let _socket = TestSocket::connect(&instance.connect_device(&device)).await;

    let metrics = instance.read_metrics().await;

    assert!(get_value(&metrics, "analysis_queue_age_seconds") >= 100.0);
    for series in [
        "pending_analyses",
        r#"watched_products{marketplace="US"}"#,
        r#"overdue_price_checks{marketplace="US"}"#,
        "open_sockets",
        "database_up",
    ] {
        assert_eq!(get_value(&metrics, series), 1.0, "{series}");
    }
}
