use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn a_saved_alert_has_its_product_and_sparkline(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let analysis = app
        .check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    let alert = device.save_alert(KETTLE, 39.9).await.expect_status(200);

    assert_eq!(alert["targetPrice"], "39.90");
    assert_eq!(alert["status"], "watching");
    assert_eq!(alert["product"], analysis["product"]);
    assert_eq!(pluck(&alert["sparkline"], "price"), ["50.00"]);
    assert_eq!(device.list_alerts().await, json!([alert]));
}

#[sqlx::test]
async fn saving_again_updates_the_alert_and_keeps_the_order(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.watch_product(&device, LAMP).await;

    device.save_alert(KETTLE, "35").await.expect_status(200);

    let alerts = device.list_alerts().await;
    assert_eq!(pluck(&alerts, "productId"), [LAMP, KETTLE]);
    assert_eq!(pluck(&alerts, "targetPrice"), ["40.00", "35.00"]);
}

#[sqlx::test]
async fn rejects_an_invalid_target(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    for (target, code) in [
        (json!(55), "targetNotBelowPrice"),
        (json!("50.00"), "targetNotBelowPrice"),
        (json!(0), "targetNotBelowPrice"),
        (json!("-1"), "targetNotBelowPrice"),
        (json!("39.999"), "invalidRequest"),
        (json!("3,50"), "invalidRequest"),
        (json!(1e300), "invalidRequest"),
        (Value::Null, "invalidRequest"),
    ] {
        device
            .save_alert(KETTLE, target)
            .await
            .assert_problem(400, code);
    }
    assert_eq!(device.list_alerts().await, json!([]));
}

#[sqlx::test]
async fn a_used_offer_allows_no_alert(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut page = TestPage::new(KETTLE, "50.00");
    page.is_used = true;
    app.check_page(&device, &page).await;

    let response = device.save_alert(KETTLE, "40").await;

    response.assert_problem(400, "priceUnavailable");
}

#[sqlx::test]
async fn a_product_that_was_never_checked_allows_no_alert(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let response = device.save_alert(KETTLE, "40").await;

    response.assert_problem(404, "productUnavailable");
}

#[sqlx::test]
async fn the_push_token_decides_between_watching_and_paused(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;

    device.set_push_token(None).await;
    let saved_without_token = device.save_alert(KETTLE, "41").await.body;
    device.set_push_token(Some("token")).await;

    assert_eq!(saved_without_token["status"], "paused");
    assert_eq!(device.list_alerts().await[0]["status"], "watching");
}

#[sqlx::test]
async fn the_cap_holds_under_simultaneous_requests(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let product_ids = app.create_products(60).await;

    let responses = join_all(product_ids.iter().map(|id| device.save_alert(id, "40"))).await;

    let refused: Vec<_> = responses
        .iter()
        .filter(|response| response.status != 200)
        .collect();
    assert_eq!(refused.len(), 10);
    refused[0].assert_problem(409, "alertLimitReached");
    assert_eq!(app.count_rows("alerts").await, 50);
}

#[sqlx::test]
async fn the_cap_counts_only_other_armed_alerts(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;
    let product_ids = app.create_products(50).await;
    for product_id in &product_ids {
        device.save_alert(product_id, "40").await.expect_status(200);
    }

    let edit = device.save_alert(&product_ids[0], "30").await;
    let rearm = device.save_alert(KETTLE, "30").await;

    edit.expect_status(200);
    rearm.assert_problem(409, "alertLimitReached");
}

#[sqlx::test]
async fn deleting_is_idempotent_and_removes_the_notification(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;

    for _ in 0..2 {
        device
            .delete(&format!("/alerts/{KETTLE}"))
            .await
            .expect_status(204);
    }

    assert_eq!(app.count_rows("alerts").await, 0);
    assert_eq!(device.list_notifications().await, json!([]));
}

#[sqlx::test]
async fn a_device_cannot_read_or_change_anothers_data(pool: PgPool) {
    let (app, owner) = TestApp::start_with_device(pool).await;
    app.watch_product(&owner, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;
    let (alerts, notifications) = (owner.list_alerts().await, owner.list_notifications().await);
    let other = app.register_device().await;

    assert_eq!(other.list_alerts().await, json!([]));
    assert_eq!(other.list_notifications().await, json!([]));
    other.acknowledge_notification(&notifications[0]).await;
    other.save_alert(KETTLE, "20").await.expect_status(200);
    other.delete(&format!("/alerts/{KETTLE}")).await;
    other.delete("/devices/me").await;

    assert_eq!(owner.list_alerts().await, alerts);
    assert_eq!(owner.list_notifications().await, notifications);
}

#[sqlx::test]
async fn a_watchlist_of_50_takes_as_many_queries_as_one_of_1(pool: PgPool) {
    let (app, small_watchlist) = TestApp::start_with_device(pool).await;
    let full_watchlist = app.register_device().await;
    let product_ids = app.create_products(50).await;
    small_watchlist.save_alert(&product_ids[0], "40").await;
    for product_id in &product_ids {
        full_watchlist.save_alert(product_id, "40").await;
    }
    let instance = app.start_instance(&[QUERY_LOG_SETTING]).await;

    for (device, alert_count) in [(small_watchlist, 1), (full_watchlist, 50)] {
        let previous_count = instance.count_alert_queries();
        let alerts = instance.connect_device(&device).list_alerts().await;

        assert_eq!(pluck(&alerts, "id").len(), alert_count);
        assert_eq!(instance.count_alert_queries() - previous_count, 2);
    }
}
