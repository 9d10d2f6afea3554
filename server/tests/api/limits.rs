//! The fixed limits of a request. The configurable ones are tested with their resources.

use serde_json::json;
use sqlx::PgPool;
use storefront::MAX_LINK_TEXT_LENGTH;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::time::timeout;

use crate::support::*;

/// Sends `sent_bytes` of a body of `declared_bytes`, and returns the response's status line.
async fn send_partial_body(device: &ApiClient, declared_bytes: usize, sent_bytes: usize) -> String {
    let address = device.base_url.trim_start_matches("http://");
    let mut stream = TcpStream::connect(address).await.unwrap();
    let request = format!(
        "POST /devices HTTP/1.1\r\nHost: {address}\r\nContent-Type: application/json\r\n\
         Content-Length: {declared_bytes}\r\n\r\n{}",
        " ".repeat(sent_bytes)
    );
    stream.write_all(request.as_bytes()).await.unwrap();
    let mut lines = BufReader::new(stream).lines();
    let status_line = timeout(WAIT_TIMEOUT, lines.next_line()).await;
    status_line.unwrap().unwrap().unwrap()
}

#[sqlx::test]
async fn refuses_an_oversized_body(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let body = json!({"name": "a".repeat(16 * 1024)});
    let response = device.post("/events", body).await;

    response.assert_problem(413, "requestTooLarge");
}

#[sqlx::test]
async fn refuses_an_oversized_body_without_waiting_for_its_end(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let status_line = send_partial_body(&device, 1 << 30, 16 * 1024 + 1).await;

    assert_eq!(status_line, "HTTP/1.1 413 Payload Too Large");
}

#[sqlx::test]
async fn refuses_a_body_that_stalls(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let status_line = send_partial_body(&device, 100, 10).await;

    assert_eq!(status_line, "HTTP/1.1 400 Bad Request");
}

#[sqlx::test]
async fn refuses_an_oversized_url(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let response = device.get(&format!("/health?{}", "a".repeat(2048))).await;

    response.assert_problem(414, "requestTooLarge");
}

#[sqlx::test]
async fn refuses_oversized_shared_text(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;
    let text = format!(
        "{:>MAX_LINK_TEXT_LENGTH$}",
        format!("A {}", build_url(KETTLE))
    );

    let at_limit = device.post("/analyses", json!({"url": text})).await;
    let past_limit = device.post("/analyses", json!({"url": format!("A{text}")}));

    at_limit.expect_status(202);
    past_limit.await.assert_problem(422, "unsupportedLink");
}
