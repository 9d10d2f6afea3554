use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use storefront::MAX_PAGE_BYTES;

use crate::support::*;

#[sqlx::test]
async fn two_hundred_simultaneous_checks_make_one_store_request(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.store.serve_prices(KETTLE, &["50.00"]);
    let instances = app
        .start_two_instances(&[("MAX_CHECKS_PER_HOUR", "1")])
        .await;
    let clients = (instances.each_ref()).map(|instance| instance.connect_device(&device));

    let checks = (0..200).map(async |index| {
        // On a loaded machine the wait for a connection can end in a 503, which the app retries.
        loop {
            let response = clients[index % 2].request_check(KETTLE).await;
            if response.status != 503 {
                return response.body["id"].as_str().unwrap().to_owned();
            }
        }
    });
    let mut analysis_ids = tokio::time::timeout(WAIT_TIMEOUT, join_all(checks))
        .await
        .unwrap();

    app.wait_for_row_count("analyses WHERE status = 'ready'", 1)
        .await;
    analysis_ids.dedup();
    assert_eq!(analysis_ids.len(), 1);
    assert_eq!(app.store.count_page_requests().await, 1);
}

#[sqlx::test]
async fn a_slow_truncated_oversized_or_blocking_store_changes_no_stored_data(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let product_ids = ["B0SLOW0001", "B0SHORT001", "B0LARGE001", "B0BLOCK001"];
    for product_id in product_ids {
        app.watch_product(&device, product_id).await;
    }
    let alerts_before = device.list_alerts().await;
    // Each page would trigger its alert and add reviews if it were accepted.
    let [slow, truncated, oversized, _] = product_ids.map(|product_id| {
        let page = TestPage::new(product_id, "39.99").with_reviews(build_reviews(0..3));
        page.to_html()
    });
    let responses = [
        build_html_response(&slow).set_delay(Duration::from_secs(60)),
        build_html_response(&truncated.replace("</html>", "")),
        build_html_response(&(oversized + &" ".repeat(MAX_PAGE_BYTES))),
        build_html_response(ROBOT_CHECK_HTML),
    ];
    for (product_id, response) in product_ids.into_iter().zip(responses) {
        app.store.serve_product(product_id, [response]);
    }
    app.age_analyses("25 hours").await;
    app.execute_sql("UPDATE products SET next_check_at = now()")
        .await;

    let instances = app.start_two_instances(&[]).await;
    for (product_id, instance) in product_ids.into_iter().zip(instances.iter().cycle()) {
        let device = instance.connect_device(&device);
        device.request_check(product_id).await.expect_status(202);
    }

    app.wait_for_row_count("analyses WHERE status = 'failed'", 4)
        .await;
    assert_eq!(app.count_rows("analyses WHERE error = 'internal'").await, 0);
    let retried = "products WHERE check_attempt_count = 1";
    assert_eq!(app.count_rows(retried).await, 4);
    assert_eq!(device.list_alerts().await, alerts_before);
    assert_eq!(app.count_rows("reviews").await, 0);
}

#[sqlx::test]
async fn instances_share_the_hourly_limits(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let settings = [
        ("MAX_REGISTRATIONS_PER_HOUR", "1"),
        ("MAX_CHECKS_PER_HOUR", "1"),
    ];
    let [first, second] = app.start_two_instances(&settings).await;
    let first_check = first.connect_device(&device).request_check(KETTLE).await;
    first_check.expect_status(202);

    let client = second.connect_device(&device);
    let second_check = client.request_check(LAMP).await;
    let body = json!({"id": uuid::Uuid::new_v4(), "platform": "ios"});
    let second_registration = client.post("/devices", body).await;

    second_check.assert_problem(429, "rateLimited");
    second_registration.assert_problem(429, "rateLimited");
}

#[sqlx::test]
async fn a_deleted_device_is_refused_at_once_by_another_instance(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let [first, second] = app.start_two_instances(&[]).await;
    let client = second.connect_device(&device);
    let analysis = client.get_product_resource(KETTLE, "analysis").await;

    let deletion = first.connect_device(&device).delete("/devices/me").await;

    deletion.expect_status(204);
    for path in [
        format!("/analyses/{}", analysis["id"].as_str().unwrap()),
        format!("/products/{KETTLE}/analysis"),
        format!("/products/{KETTLE}/reviews"),
        format!("/products/{KETTLE}/prices"),
        format!("/products/{LAMP}/analysis"),
        "/alerts".to_owned(),
        "/notifications".to_owned(),
    ] {
        client.get(&path).await.assert_problem(401, "unknownDevice");
    }
}
