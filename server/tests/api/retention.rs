use fairstar::services::retention::delete_expired_data;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// Simulates the passing of `day_count` days, then applies the retention rules.
async fn apply_retention_after(app: &TestApp, day_count: u32) {
    app.age_analyses(&format!("{day_count} days")).await;
    app.execute_sql(&format!(
        "UPDATE events SET date = date - {day_count};
         UPDATE price_points SET date = date - {day_count};
         UPDATE devices SET last_seen_date = last_seen_date - {day_count};
         UPDATE notifications SET created_at = created_at - interval '{day_count} days',
             acknowledged_at = acknowledged_at - interval '{day_count} days'"
    ))
    .await;
    delete_expired_data(&app.state.pool).await.unwrap();
}

async fn get_analysis_status(device: &ApiClient, analysis: &Value) -> u16 {
    let path = format!("/analyses/{}", analysis["id"].as_str().unwrap());
    device.get(&path).await.status
}

#[sqlx::test]
async fn keeps_events_for_90_days(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    device.post("/events", json!({"name": "appOpened"})).await;

    apply_retention_after(&app, 90).await;
    assert_eq!(app.count_rows("events").await, 1);
    apply_retention_after(&app, 1).await;
    assert_eq!(app.count_rows("events").await, 0);
}

#[sqlx::test]
async fn keeps_a_notification_until_7_days_after_its_acknowledgement(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;

    apply_retention_after(&app, 1000).await;
    let notifications = device.list_notifications().await;
    device.acknowledge_notification(&notifications[0]).await;
    apply_retention_after(&app, 6).await;
    assert_eq!(app.count_rows("notifications").await, 1);
    apply_retention_after(&app, 1).await;
    assert_eq!(app.count_rows("notifications").await, 0);
}

#[sqlx::test]
async fn keeps_an_analysis_until_7_days_after_it_was_superseded(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(0..3));
    let older = app.check_page(&device, &page).await;
    apply_retention_after(&app, 100).await;
    app.check_page(&device, &page).await;

    apply_retention_after(&app, 6).await;
    assert_eq!(get_analysis_status(&device, &older).await, 200);
    apply_retention_after(&app, 1).await;
    assert_eq!(get_analysis_status(&device, &older).await, 404);
}

#[sqlx::test]
async fn a_failed_analysis_expires_and_supersedes_no_ready_one(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = TestPage::new(KETTLE, "50.00");
    let ready = app.check_page(&device, &page).await;
    app.store
        .serve_product(KETTLE, [build_html_response(ROBOT_CHECK_HTML)]);
    let failed = app.check_product(&device, KETTLE).await;

    apply_retention_after(&app, 7).await;

    assert_eq!(get_analysis_status(&device, &failed).await, 404);
    assert_eq!(get_analysis_status(&device, &ready).await, 200);
}

#[sqlx::test]
async fn keeps_each_products_latest_report_and_prices_indefinitely(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    for product_id in [KETTLE, LAMP] {
        let page = TestPage::new(product_id, "50.00").with_reviews(build_reviews(0..3));
        app.check_page(&device, &page).await;
    }

    apply_retention_after(&app, 10_000).await;

    let device = app.register_device().await;
    for product_id in [KETTLE, LAMP] {
        let reviews = device.get_product_resource(product_id, "reviews").await;
        assert_eq!(reviews["totalCount"], 3);
        let points = device.get_product_resource(product_id, "prices?range=All");
        assert_eq!(pluck(&points.await, "price"), ["50.00"]);
    }
}

#[sqlx::test]
async fn deletes_a_device_after_180_idle_days_unless_it_has_an_alert(pool: PgPool) {
    let (app, idle_device) = TestApp::start_with_device(pool).await;
    let watching_device = app.register_device().await;
    app.watch_product(&watching_device, KETTLE).await;

    apply_retention_after(&app, 180).await;
    assert_eq!(app.count_rows("devices").await, 2);
    apply_retention_after(&app, 1).await;

    let response = idle_device.get("/alerts").await;
    response.assert_problem(401, "unknownDevice");
    assert_eq!(watching_device.list_alerts().await[0]["productId"], KETTLE);
}

#[sqlx::test]
async fn a_running_instance_applies_the_rules(pool: PgPool) {
    let (app, _) = TestApp::start_with_device(pool).await;
    app.execute_sql(
        "UPDATE devices SET last_seen_date = current_date - 200;
         UPDATE rate_limit_counters SET window_end = now()",
    )
    .await;

    let _instance = app.start_instance(&[]).await;

    app.wait_for_row_count("devices", 0).await;
    app.wait_for_row_count("rate_limit_counters", 0).await;
}
