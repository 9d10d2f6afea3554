use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn start_watching(pool: PgPool) -> (TestApp, ApiClient) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    (app, device)
}

async fn list_notified_prices(device: &ApiClient) -> Vec<Value> {
    pluck(&device.list_notifications().await, "price")
}

#[sqlx::test]
async fn a_price_below_the_target_triggers_the_alert(pool: PgPool) {
    let (app, device) = start_watching(pool).await;

    app.observe_price(KETTLE, "39.99").await;

    let alert = &device.list_alerts().await[0];
    assert_eq!(alert["status"], "triggered");
    assert_eq!(alert["triggeredPrice"], "39.99");
    let notifications = device.list_notifications().await;
    let expected = json!([{
        "id": notifications[0]["id"], "productId": KETTLE, "marketplace": "US",
        "productTitle": "Product B0KETTLE01", "currency": "USD", "price": "39.99",
        "targetPrice": "40.00", "createdAt": alert["triggeredAt"],
    }]);
    assert_eq!(notifications, expected);
}

#[sqlx::test]
async fn an_oscillating_price_notifies_once_at_the_target(pool: PgPool) {
    let (app, device) = start_watching(pool).await;

    for price in ["40.01", "40.00", "45.00", "39.00", "38.00"] {
        app.observe_price(KETTLE, price).await;
    }

    assert_eq!(list_notified_prices(&device).await, ["40.00"]);
}

#[sqlx::test]
async fn simultaneous_observations_notify_each_device_once(pool: PgPool) {
    let (app, _) = start_watching(pool).await;
    for _ in 0..9 {
        app.register_device().await.save_alert(KETTLE, "40").await;
    }

    join_all((0..4).map(|_| app.observe_price(KETTLE, "39.99"))).await;

    assert_eq!(app.count_rows("notifications").await, 10);
}

#[sqlx::test]
async fn another_shoppers_check_triggers_the_alert(pool: PgPool) {
    let (app, device) = start_watching(pool).await;
    let shopper = app.register_device().await;

    app.check_page(&shopper, &TestPage::new(KETTLE, "35.00"))
        .await;

    assert_eq!(list_notified_prices(&device).await, ["35.00"]);
}

#[sqlx::test]
async fn a_used_or_foreign_currency_offer_triggers_nothing(pool: PgPool) {
    let (app, device) = start_watching(pool).await;

    for (price, is_used) in [("$30.00", true), ("EUR 30.00", false)] {
        let mut page = TestPage::new(KETTLE, "");
        (page.price, page.is_used) = (Some(price.into()), is_used);
        app.store.serve_page(&page);
        assert_eq!(app.check_watched_products().await.checked_count, 1);
    }

    assert_eq!(device.list_alerts().await[0]["status"], "watching");
}

#[sqlx::test]
async fn a_resumed_alert_triggers_once_on_a_fresh_price(pool: PgPool) {
    let (app, device) = start_watching(pool).await;
    device.set_push_token(None).await;
    app.observe_price(KETTLE, "39.99").await;
    app.store.serve_prices(KETTLE, &["38.00"]);

    device.set_push_token(Some("token")).await;
    app.check_due_products().await;
    device.set_push_token(None).await;
    device.set_push_token(Some("token")).await;
    app.observe_price(KETTLE, "37.00").await;

    assert_eq!(list_notified_prices(&device).await, ["38.00"]);
}

#[sqlx::test]
async fn a_rearmed_alert_triggers_again(pool: PgPool) {
    let (app, device) = start_watching(pool).await;
    app.observe_price(KETTLE, "39.99").await;

    let alert = device.save_alert(KETTLE, "30").await.expect_status(200);
    app.observe_price(KETTLE, "29.00").await;

    assert_eq!(alert["status"], "watching");
    assert_eq!(alert["triggeredPrice"], Value::Null);
    assert_eq!(list_notified_prices(&device).await, ["39.99", "29.00"]);
}

#[sqlx::test]
async fn a_notification_stays_until_it_is_acknowledged(pool: PgPool) {
    let (app, device) = start_watching(pool).await;
    app.observe_price(KETTLE, "39.99").await;
    let notifications = device.list_notifications().await;
    assert_eq!(device.list_notifications().await, notifications);

    for _ in 0..2 {
        device.acknowledge_notification(&notifications[0]).await;
    }

    assert_eq!(device.list_notifications().await, json!([]));
}

#[sqlx::test]
async fn a_failed_outbox_write_leaves_the_alert_and_the_price_unchanged(pool: PgPool) {
    let (app, device) = start_watching(pool).await;
    let alerts_before = device.list_alerts().await;
    app.execute_sql("ALTER TABLE notifications ADD CHECK (false)")
        .await;

    assert_eq!(app.observe_price(KETTLE, "39.99").await.failed_count, 1);

    assert_eq!(device.list_alerts().await, alerts_before);
}
