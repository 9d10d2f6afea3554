use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ApiResponse, TestApp};

#[sqlx::test]
async fn an_unknown_route_is_a_problem(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.create_unregistered_client().get("/unknown").await;

    response.assert_problem(404, "notFound");
}

#[sqlx::test]
async fn a_wrong_method_is_a_problem(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let response = app.create_unregistered_client().get("/events").await;

    response.assert_problem(405, "methodNotAllowed");
    assert_eq!(response.headers["allow"], "POST");
}

#[sqlx::test]
async fn a_malformed_body_is_an_invalid_request(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for (content_type, body) in [
        ("application/json", "{"),
        ("application/json", r#"{"name": 1}"#),
        ("application/json", r#"["appOpened"]"#),
        ("text/plain", r#"{"name": "appOpened"}"#),
    ] {
        let request = device.build_request(Method::POST, "/events");
        let request = request.header("Content-Type", content_type).body(body);
        let response = ApiResponse::receive(request).await;
        response.assert_problem(400, "invalidRequest");
    }
}

#[sqlx::test]
async fn health_answers_get_and_head_without_a_device(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let client = app.create_unregistered_client();

    let head = client.build_anonymous_request(Method::HEAD, "/health");

    assert_eq!(ApiResponse::receive(head).await.status, 200);
    assert_eq!(client.get("/health").await.body, json!({"status": "ok"}));
}
