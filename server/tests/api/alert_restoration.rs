use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// Deletes the alert and returns the fields that it had.
async fn delete_alert(device: &ApiClient, product_id: &str) -> Value {
    let alerts = device.list_alerts().await;
    let is_match = |alert: &&Value| alert["productId"] == product_id;
    let alert = alerts.as_array().unwrap().iter().find(is_match).unwrap();
    let path = format!("/alerts/{product_id}");
    device.delete(&path).await.expect_status(204);
    alert.clone()
}

async fn restore_alert(device: &ApiClient, product_id: &str, alert: &Value) -> ApiResponse {
    let path = format!("/alerts/{product_id}/restoration");
    device.post(&path, alert.clone()).await
}

fn build_armed_alert() -> Value {
    json!({"targetPrice": "40.00", "createdAt": "2026-01-05T10:00:00Z"})
}

fn build_triggered_alert() -> Value {
    let mut alert = build_armed_alert();
    alert["triggeredAt"] = json!("2026-02-05T10:00:00Z");
    alert["triggeredPrice"] = json!("39.99");
    alert
}

#[sqlx::test]
async fn a_restored_alert_returns_to_its_position(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.watch_product(&device, LAMP).await;
    let deleted = delete_alert(&device, KETTLE).await;

    restore_alert(&device, KETTLE, &deleted).await;

    let alerts = device.list_alerts().await;
    assert_eq!(pluck(&alerts, "productId"), [LAMP, KETTLE]);
}

#[sqlx::test]
async fn a_triggered_alert_keeps_every_field_but_its_id(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;
    let mut expected = delete_alert(&device, KETTLE).await;

    let restored = restore_alert(&device, KETTLE, &expected).await.body;

    expected["id"] = restored["id"].clone();
    assert_eq!(restored, expected);
}

#[sqlx::test]
async fn a_triggered_alert_does_not_notify_again(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;
    let deleted = delete_alert(&device, KETTLE).await;

    let response = restore_alert(&device, KETTLE, &deleted).await;
    app.observe_price(KETTLE, "39.00").await;

    response.expect_status(200);
    assert_eq!(device.list_notifications().await, json!([]));
}

#[sqlx::test]
async fn a_target_that_was_met_during_the_deletion_triggers_at_the_next_check(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.register_device().await.save_alert(KETTLE, "10").await;
    let deleted = delete_alert(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;

    restore_alert(&device, KETTLE, &deleted).await;
    app.check_watched_products().await;

    let notifications = device.list_notifications().await;
    assert_eq!(pluck(&notifications, "price"), ["39.99"]);
}

#[sqlx::test]
async fn a_product_without_a_new_offer_allows_a_restoration(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut page = TestPage::new(KETTLE, "50.00");
    page.is_used = true;
    app.check_page(&device, &page).await;

    let response = restore_alert(&device, KETTLE, &build_armed_alert()).await;

    assert_eq!(response.expect_status(200)["status"], "watching");
}

#[sqlx::test]
async fn a_product_that_was_never_checked_allows_no_restoration(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let response = restore_alert(&device, KETTLE, &build_armed_alert()).await;

    response.assert_problem(404, "productUnavailable");
}

#[sqlx::test]
async fn an_existing_alert_is_returned_unchanged(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let existing = device.save_alert(KETTLE, "35").await.expect_status(200);

    let response = restore_alert(&device, KETTLE, &build_triggered_alert()).await;

    assert_eq!(response.expect_status(200), existing);
}

#[sqlx::test]
async fn the_cap_of_50_applies_to_an_armed_alert_only(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let product_ids = app.create_products(51).await;
    for product_id in &product_ids[1..] {
        device.save_alert(product_id, "40").await.expect_status(200);
    }

    let armed = restore_alert(&device, &product_ids[0], &build_armed_alert()).await;
    let triggered = restore_alert(&device, &product_ids[0], &build_triggered_alert()).await;

    armed.assert_problem(409, "alertLimitReached");
    triggered.expect_status(200);
}

#[sqlx::test]
async fn the_cap_holds_under_simultaneous_restorations(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let product_ids = app.create_products(60).await;
    let alert = build_armed_alert();

    join_all(
        product_ids
            .iter()
            .map(|id| restore_alert(&device, id, &alert)),
    )
    .await;

    assert_eq!(app.count_rows("alerts").await, 50);
}

#[sqlx::test]
async fn a_restoration_causes_no_early_check(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &TestPage::new(KETTLE, "39.99"))
        .await;

    restore_alert(&device, KETTLE, &build_armed_alert())
        .await
        .expect_status(200);

    assert_eq!(app.check_due_products().await.checked_count, 0);
}

#[sqlx::test]
async fn the_201st_triggered_alert_is_refused(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let product_ids = app.create_products(201).await;
    let alert = build_triggered_alert();
    for product_id in &product_ids[1..] {
        let response = restore_alert(&device, product_id, &alert).await;
        response.expect_status(200);
    }

    let response = restore_alert(&device, &product_ids[0], &alert).await;

    response.assert_problem(409, "alertLimitReached");
}

#[sqlx::test]
async fn rejects_an_invalid_field(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    for (field, value) in [
        ("targetPrice", json!("0")),
        ("targetPrice", json!("39.999")),
        ("createdAt", json!("yesterday")),
        ("createdAt", json!("-9999-01-01T00:00:00Z")),
        ("triggeredAt", json!("+10000-01-01T00:00:00Z")),
        ("triggeredAt", Value::Null),
        ("triggeredPrice", json!("-1")),
        ("triggeredPrice", Value::Null),
    ] {
        let mut alert = build_triggered_alert();
        alert[field] = value;
        let response = restore_alert(&device, KETTLE, &alert).await;
        response.assert_problem(400, "invalidRequest");
    }
    assert_eq!(device.list_alerts().await, json!([]));
}
