//! Runs the `fairstar` binary.

use std::fs;
use std::process::Output;

use serde_json::{Value, json};
use sqlx::PgPool;
use tempfile::NamedTempFile;
use tokio::process::Command;

use crate::support::*;

async fn parse_page(html: &str) -> Output {
    let file = NamedTempFile::new().unwrap();
    fs::write(&file, html).unwrap();
    let mut command = Command::new(env!("CARGO_BIN_EXE_fairstar"));
    command.args(["parse-page", "--marketplace", "CA"]);
    command.arg(file.path()).output().await.unwrap()
}

#[track_caller]
fn assert_failure(output: Output, expected_message: &str) {
    let message = String::from_utf8(output.stderr).unwrap();
    assert!(!output.status.success());
    assert!(message.contains(expected_message), "{message}");
}

#[tokio::test]
async fn parse_page_prints_the_product() {
    let output = parse_page(&TestPage::new(KETTLE, "50.00").to_html()).await;

    let page: Value = serde_json::from_slice(&output.stdout).unwrap();
    assert_eq!(page["kind"], "product");
    assert_eq!(page["product"]["price"], "50.00");
    assert_eq!(page["product"]["currency"], "CAD");
}

#[tokio::test]
async fn parse_page_fails_on_an_unreadable_page() {
    assert_failure(parse_page("<html></html>").await, "unknown layout");
}

#[sqlx::test]
async fn check_prices_checks_only_watched_products_even_if_not_due(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.check_page(&device, &TestPage::new(LAMP, "15.00")).await;
    app.store.serve_prices(KETTLE, &["39.99"]);

    let output = app.build_command("check-prices").output().await;

    assert_eq!(output.unwrap().stdout, b"checked 1, failed 0\n");
    assert_eq!(device.list_alerts().await[0]["status"], "triggered");
}

#[sqlx::test]
async fn serve_refuses_an_invalid_setting(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (name, value, expected_message) in [
        ("DATABASE_URL", "fairstar", "DATABASE_URL is not"),
        ("STOREFRONT_REQUESTS_PER_SECOND", "0", "from 0.1 to 100000"),
        ("TRUSTED_PROXIES", "proxy", "expected an IP address"),
        ("JOB_SCHEDULE", "* * * * *", "expected a cron expression"),
        ("MAIL_TO", "operator@fairstar.example", "--smtp-url"),
    ] {
        let mut command = app.build_command("serve");
        let output = command.env(name, value).output().await.unwrap();
        assert_failure(output, expected_message);
    }
}

#[sqlx::test]
async fn serve_refuses_an_unusable_smtp_url_without_quoting_it(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (url, expected_message) in [
        ("http://user:PRIVATE@127.0.0.1", "SMTP_URL is not"),
        ("smtp://user:PRIVATE@127.0.0.1", "?tls=required"),
    ] {
        let mut command = app.build_command("serve");
        command.envs(["MAIL_FROM", "MAIL_TO"].map(|name| (name, "operator@fairstar.example")));
        let output = command.env("SMTP_URL", url).output().await.unwrap();
        assert!(!String::from_utf8_lossy(&output.stderr).contains("PRIVATE"));
        assert_failure(output, expected_message);
    }
}

#[sqlx::test]
async fn serve_logs_no_private_data_and_stops_on_sigterm(pool: PgPool) {
    let app = TestApp::start(pool).await;
    app.store.serve_page(&TestPage::new(KETTLE, "50.00"));
    let mut server = app.start_instance(&[("RUST_LOG", "trace")]).await;
    let device = ApiClient::new(server.get_url());

    let body = json!({"id": device.device_id, "platform": "ios", "pushToken": "PRIVATE"});
    device.post("/devices", body).await.expect_status(200);
    let mut socket = TestSocket::connect(&device).await;
    let body = json!({"url": format!("PRIVATE {}?tag=PRIVATE", build_url(KETTLE))});
    let reference = device.post("/analyses", body).await.expect_status(202);
    wait_until(async || device.get_analysis(&reference).await["status"] == "ready").await;
    device.save_alert(KETTLE, "40").await.expect_status(200);
    app.observe_price(KETTLE, "39.99").await;
    socket.receive_notification().await;
    device
        .post("/analyses", json!({"url": "https://a.co/d/PRIVATE"}))
        .await;
    device.post("/events", json!({"name": "PRIVATE"})).await;
    // PostgreSQL's error for this constraint quotes the row, with the device ID and the token.
    app.execute_sql("ALTER TABLE devices ADD CHECK (NOT analytics_opt_out)")
        .await;
    let response = device
        .patch("/devices/me", json!({"analyticsOptOut": true}))
        .await;
    response.assert_problem(500, "internal");

    assert!(server.stop("TERM").await.success());
    let log = server.read_log();
    assert!(log.contains("violates check constraint"));
    for secret in ["PRIVATE", &device.device_id.to_string()] {
        assert_eq!(log.lines().find(|line| line.contains(secret)), None);
    }
}
