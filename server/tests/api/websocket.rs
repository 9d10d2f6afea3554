use fairstar::jobs::listener::run_listener;
use serde_json::json;
use sqlx::PgPool;
use tokio_tungstenite::tungstenite::Error;

use crate::support::*;

async fn start_listening(pool: PgPool) -> (TestApp, ApiClient) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.start_listener().await;
    (app, device)
}

#[sqlx::test]
async fn delivers_a_notification_from_another_instance(pool: PgPool) {
    let (_app, device) = start_listening(pool.clone()).await;
    let mut socket = TestSocket::connect(&device).await;

    TestApp::start(pool)
        .await
        .observe_price(KETTLE, "39.99")
        .await;

    let notification = &device.list_notifications().await[0];
    let expected = json!({"type": "notification", "notification": notification});
    assert_eq!(socket.receive_frame().await, expected);
    assert_eq!(
        socket.receive_frame().await,
        json!({"type": "alertsChanged"})
    );
}

#[sqlx::test]
async fn each_new_socket_gets_the_unacknowledged_notifications(pool: PgPool) {
    let (app, device) = start_listening(pool).await;
    app.observe_price(KETTLE, "39.99").await;

    for _ in 0..2 {
        let mut socket = TestSocket::connect(&device).await;
        assert_eq!(socket.receive_notification().await["price"], "39.99");
    }
}

#[sqlx::test]
async fn a_socket_sends_a_notification_once(pool: PgPool) {
    let (app, device) = start_listening(pool).await;
    let mut socket = TestSocket::connect(&device).await;
    app.observe_price(KETTLE, "39.99").await;
    socket.receive_notification().await;

    device.save_alert(KETTLE, "30").await;
    app.observe_price(KETTLE, "29.00").await;

    assert_eq!(socket.receive_notification().await["price"], "29.00");
}

#[sqlx::test]
async fn announces_every_alert_change_to_its_own_device_only(pool: PgPool) {
    let (app, device) = start_listening(pool).await;
    let mut socket = TestSocket::connect(&device).await;
    let other = app.register_device().await;
    other.save_alert(KETTLE, "45").await;
    let alerts_changed = json!({"type": "alertsChanged"});

    app.observe_price(KETTLE, "44.00").await;

    device.save_alert(KETTLE, "30").await;
    assert_eq!(socket.receive_frame().await, alerts_changed);
    device.set_push_token(None).await;
    assert_eq!(socket.receive_frame().await, alerts_changed);
    device.delete(&format!("/alerts/{KETTLE}")).await;
    assert_eq!(socket.receive_frame().await, alerts_changed);
}

#[sqlx::test]
async fn catches_up_on_what_happened_without_a_listener(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let mut socket = TestSocket::connect(&device).await;
    app.observe_price(KETTLE, "39.99").await;

    tokio::spawn(run_listener(app.state.clone()));

    assert_eq!(socket.receive_notification().await["price"], "39.99");
}

#[sqlx::test]
async fn a_client_that_does_not_read_blocks_no_other_and_is_disconnected(pool: PgPool) {
    let (app, slow_device) = start_listening(pool).await;
    // About 20 MB of frames, far more than the socket buffers hold.
    app.execute_sql(
        "UPDATE products SET title = repeat('a', 20000);
         INSERT INTO notifications (alert_id, price, target_price)
         SELECT id, 1, 1 FROM alerts, generate_series(1, 1000)",
    )
    .await;
    let _slow_socket = TestSocket::connect(&slow_device).await;
    let device = app.register_device().await;
    device.save_alert(KETTLE, "40").await;
    let mut socket = TestSocket::connect(&device).await;

    app.observe_price(KETTLE, "39.99").await;

    assert_eq!(socket.receive_notification().await["price"], "39.99");
    drop(socket);
    wait_until(async || app.state.live_updates.count_sockets() == 0).await;
}

#[sqlx::test]
async fn closes_a_socket_that_sends_no_first_frame(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let mut socket = TestSocket::upgrade_connection(&device).await.unwrap();

    assert_eq!(socket.receive_close_code().await, 1008);
}

#[sqlx::test]
async fn closes_the_socket_of_an_unknown_device(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let mut socket = TestSocket::open_as_device(&app.create_unregistered_client()).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn closes_the_socket_of_a_deleted_device(pool: PgPool) {
    let (_app, device) = start_listening(pool).await;
    let mut socket = TestSocket::connect(&device).await;

    device.delete("/devices/me").await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn closes_on_a_malformed_or_oversized_frame(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;
    let oversized = json!({"deviceId": device.device_id, "padding": "a".repeat(1024)});

    for frame in ["hello", &oversized.to_string()] {
        let mut socket = TestSocket::open(&device, frame).await.unwrap();
        assert_eq!(socket.receive_close_code().await, 1008);
    }
}

#[sqlx::test]
async fn closes_sockets_at_shutdown(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let mut socket = TestSocket::connect(&device).await;

    app.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, 1012);
}

#[sqlx::test]
async fn limits_the_sockets_of_an_instance(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-sockets=1"]).await;
    let device = app.register_device().await;
    let socket = TestSocket::connect(&device).await;

    let refusal = TestSocket::open(&device, "").await;
    drop(socket);

    assert!(matches!(refusal, Err(Error::Http(response)) if response.status() == 429));
    wait_until(async || TestSocket::open(&device, "").await.is_ok()).await;
}

#[sqlx::test]
async fn limits_the_sockets_of_a_device(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--max-sockets-per-device=1"]).await;
    let device = app.register_device().await;
    let _socket = TestSocket::connect(&device).await;

    let mut second_socket = TestSocket::open_as_device(&device).await;

    assert_eq!(second_socket.receive_close_code().await, 4429);
}

#[sqlx::test]
async fn a_plain_request_is_a_problem(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.create_unregistered_client().get("/ws").await;

    response.assert_problem(400, "invalidRequest");
}
