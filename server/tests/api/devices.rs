use fairstar::services::rate_limits::delete_expired_counters;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn register_device_from_address(app: &TestApp, forwarded_for: &str) -> ApiResponse {
    let request = app
        .create_unregistered_client()
        .build_anonymous_request(Method::POST, "/devices")
        .header("X-Forwarded-For", forwarded_for)
        .json(&json!({"id": Uuid::new_v4(), "platform": "android"}));
    ApiResponse::receive(request).await
}

#[sqlx::test]
async fn registering_again_updates_the_same_device(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-registrations-per-hour=1"]).await;
    let device = app.register_device().await;

    let body = json!({"id": device.device_id, "platform": "ios", "analyticsOptOut": true});
    let registered = device.post("/devices", body).await.expect_status(200);

    assert_eq!(registered["analyticsOptOut"], true);
    assert_eq!(registered["hasPushToken"], true);
    assert_eq!(app.count_rows("devices").await, 1);
}

#[sqlx::test]
async fn rejects_invalid_registrations(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.create_unregistered_client();
    let id = client.device_id;

    for body in [
        json!({"id": Uuid::nil(), "platform": "ios"}),
        json!({"id": id, "platform": "web"}),
        json!({"id": id, "platform": "ios", "pushToken": ""}),
        json!({"id": id, "platform": "ios", "pushToken": "a\u{0}b"}),
        json!({"id": id, "platform": "ios", "pushToken": "a".repeat(513)}),
    ] {
        let response = client.post("/devices", body).await;
        response.assert_problem(400, "invalidRequest");
    }
    assert_eq!(app.count_rows("devices").await, 0);
}

#[sqlx::test]
async fn an_omitted_push_token_is_kept_and_null_clears_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    let omitted = device.patch("/devices/me", json!({})).await;
    let cleared = device
        .patch("/devices/me", json!({"pushToken": null}))
        .await;

    assert_eq!(omitted.body["hasPushToken"], true);
    assert_eq!(cleared.body["hasPushToken"], false);
}

#[sqlx::test]
async fn rejects_a_missing_or_unknown_device(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.create_unregistered_client();

    let missing = client.build_anonymous_request(Method::DELETE, "/devices/me");

    let missing = ApiResponse::receive(missing).await;
    missing.assert_problem(401, "unknownDevice");
    let unknown = client.delete("/devices/me").await;
    unknown.assert_problem(401, "unknownDevice");
}

#[sqlx::test]
async fn a_request_records_the_date_that_the_device_was_seen(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let paths = ["analysis", "reviews", "prices"].map(|name| format!("/products/{KETTLE}/{name}"));

    for path in paths.into_iter().chain(["/alerts".into()]) {
        app.execute_sql("UPDATE devices SET last_seen_date = current_date - 40")
            .await;
        device.get(&path).await.expect_status(200);

        let seen_today = "devices WHERE last_seen_date = current_date";
        assert_eq!(app.count_rows(seen_today).await, 1, "{path}");
    }
}

#[sqlx::test]
async fn limits_registrations_whatever_an_untrusted_client_forwards(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-registrations-per-hour=1"]).await;
    register_device_from_address(&app, "192.0.2.1")
        .await
        .expect_status(200);

    let response = register_device_from_address(&app, "192.0.2.2").await;

    response.assert_problem(429, "rateLimited");
    assert!((1..=3600).contains(&response.get_retry_after()));
    assert_eq!(app.count_rows("devices").await, 1);
}

#[sqlx::test]
async fn limits_registrations_per_forwarded_address_behind_a_trusted_proxy(pool: PgPool) {
    let flags = [
        "--max-registrations-per-hour=1",
        "--trusted-proxies=127.0.0.1",
    ];
    let app = TestApp::start_with_flags(pool, &flags).await;

    assert_eq!(
        register_device_from_address(&app, "192.0.2.1").await.status,
        200
    );
    assert_eq!(
        register_device_from_address(&app, "192.0.2.1").await.status,
        429
    );
    assert_eq!(
        register_device_from_address(&app, "2001:db8::1")
            .await
            .status,
        200
    );
    assert_eq!(
        register_device_from_address(&app, "2001:db8::2")
            .await
            .status,
        429
    );
}

#[sqlx::test]
async fn the_registration_limit_resets_in_the_next_hour(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-registrations-per-hour=1"]).await;
    app.register_device().await;

    app.execute_sql("UPDATE rate_limit_counters SET window_end = window_end - interval '1 hour'")
        .await;

    assert_eq!(
        register_device_from_address(&app, "192.0.2.1").await.status,
        200
    );
}

#[sqlx::test]
async fn deleting_a_device_removes_its_data_and_keeps_the_prices(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.observe_price(KETTLE, "39.99").await;
    device.post("/events", json!({"name": "appOpened"})).await;

    device.delete("/devices/me").await.expect_status(204);

    let check_counters = "rate_limit_counters WHERE subject LIKE 'checks/%'";
    for source in [
        "devices",
        "alerts",
        "notifications",
        "events",
        check_counters,
    ] {
        assert_eq!(app.count_rows(source).await, 0, "{source}");
    }
    assert_eq!(app.count_rows("price_points").await, 1);
}

#[sqlx::test]
async fn a_client_address_is_deleted_after_its_hour(pool: PgPool) {
    let (app, _) = TestApp::start_with_device(pool.clone()).await;

    delete_expired_counters(&pool).await.unwrap();
    assert_eq!(app.count_rows("rate_limit_counters").await, 1);
    app.execute_sql("UPDATE rate_limit_counters SET window_end = now()")
        .await;
    delete_expired_counters(&pool).await.unwrap();

    assert_eq!(app.count_rows("rate_limit_counters").await, 0);
}

#[sqlx::test]
async fn the_registration_time_is_too_coarse_to_match_a_check(pool: PgPool) {
    let (app, _) = TestApp::start_with_device(pool).await;

    let source = "devices WHERE created_at = date_trunc('hour', created_at)";
    assert_eq!(app.count_rows(source).await, 1);
}
