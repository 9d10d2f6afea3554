use serde_json::json;
use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn counts_events_per_day(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for _ in 0..2 {
        let response = device.post("/events", json!({"name": "appOpened"})).await;
        response.expect_status(204);
    }

    let counted_twice = "events WHERE name = 'appOpened' AND event_count = 2";
    assert_eq!(app.count_rows(counted_twice).await, 1);
}

#[sqlx::test]
async fn drops_the_events_of_an_opted_out_device(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let opt_out = json!({"analyticsOptOut": true});
    device.patch("/devices/me", opt_out).await;

    let response = device.post("/events", json!({"name": "appOpened"})).await;

    response.expect_status(204);
    assert_eq!(app.count_rows("events").await, 0);
}

#[sqlx::test]
async fn rejects_an_unknown_event_name(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    let response = device.post("/events", json!({"name": "viewed B0"})).await;

    response.assert_problem(400, "invalidRequest");
}
