use std::time::Duration;

use futures_util::future::join_all;
use sqlx::{PgPool, PgTransaction};

use crate::support::*;

/// An instance that needs one of the locks that `sql` takes stops in the middle of its transaction.
async fn hold_locks(pool: &PgPool, sql: &'static str) -> PgTransaction<'static> {
    let mut transaction = pool.begin().await.unwrap();
    sqlx::raw_sql(sql).execute(&mut *transaction).await.unwrap();
    transaction
}

async fn wait_for_blocked_transaction(app: &TestApp) {
    let blocked_backends = "pg_stat_activity
        WHERE datname = current_database() AND wait_event IN ('relation', 'transactionid')
            AND backend_xid IS NOT NULL AND query ~ 'review_pages|notifications'";
    wait_until(async || app.count_rows(blocked_backends).await > 0).await;
}

/// Keeps the takeover independent of how long a loaded machine takes to start an instance.
async fn extend_deadlines(app: &TestApp) {
    app.execute_sql("UPDATE analyses SET deadline_at = now() + interval '5 minutes'")
        .await;
}

#[sqlx::test]
async fn another_instance_finishes_the_analyses_of_one_killed_while_fetching(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let product_ids = app.create_products(5).await;
    for product_id in &product_ids {
        let response = build_html_response("").set_delay(Duration::from_secs(60));
        app.store.serve_product(product_id, [response]);
        device.request_check(product_id).await.expect_status(202);
    }
    extend_deadlines(&app).await;
    let mut first = app.start_instance(&[]).await;
    wait_until(async || app.store.count_page_requests().await >= 5).await;
    let _second = app.start_instance(&[]).await;

    first.stop("KILL").await;
    for product_id in &product_ids {
        app.store.serve_prices(product_id, &["50.00"]);
    }

    app.wait_for_row_count("analyses WHERE status = 'pending'", 0)
        .await;
    let taken_over = "analyses WHERE status = 'ready' AND attempt_count > 1";
    assert_eq!(app.count_rows(taken_over).await, 5);
}

#[sqlx::test]
async fn an_instance_killed_while_writing_a_report_leaves_no_partial_data(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let page = TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(0..12));
    app.store.serve_page(&page);
    let reference = device.request_check(KETTLE).await.expect_status(202);
    extend_deadlines(&app).await;
    let lock = hold_locks(&pool, "LOCK TABLE review_pages IN SHARE MODE").await;
    let mut first = app.start_instance(&[]).await;
    wait_for_blocked_transaction(&app).await;
    let second = app.start_instance(&[]).await;
    let device = second.connect_device(&device);

    first.stop("KILL").await;
    assert_eq!(device.get_analysis(&reference).await["status"], "pending");
    lock.rollback().await.unwrap();

    wait_until(async || device.get_analysis(&reference).await["status"] == "ready").await;
    let reviews = device.get_product_resource(KETTLE, "reviews").await;
    assert_eq!(reviews["totalCount"], 12);
    assert_eq!(app.count_rows("reviews").await, 12);
}

#[sqlx::test]
async fn a_thousand_due_alerts_give_a_thousand_notifications_despite_a_kill(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    for product_id in app.create_products(50).await {
        app.store.serve_prices(&product_id, &["39.99"]);
    }
    join_all((0..20).map(|_| app.register_device())).await;
    app.execute_sql(
        "INSERT INTO alerts (device_id, marketplace, product_id, target_price)
         SELECT id, marketplace, product_id, 40 FROM devices, products;
         UPDATE products SET is_watched = true,
             next_check_at = now() - interval '1 day' + right(product_id, 2)::integer * interval '1 s'",
    )
    .await;
    // Each of the first instance's 4 concurrent checks stops at one of these products.
    let lock_sql = "SELECT FROM alerts
        WHERE product_id BETWEEN 'B0MUG10021' AND 'B0MUG10024'
            AND device_id = (SELECT id FROM devices LIMIT 1)
        FOR UPDATE";
    let lock = hold_locks(&pool, lock_sql).await;
    let mut first = app.start_instance(&[]).await;
    wait_for_blocked_transaction(&app).await;
    let _second = app.start_instance(&[]).await;

    first.stop("KILL").await;
    assert!(app.count_rows("notifications").await < 1000);
    lock.rollback().await.unwrap();
    // Skips the retry delay, and has the finished products checked a second time.
    app.execute_sql("UPDATE products SET next_check_at = now()")
        .await;

    let unchecked = "products WHERE next_check_at < now() + interval '4 hours'";
    app.wait_for_row_count(unchecked, 0).await;
    assert_eq!(app.count_rows("notifications").await, 1000);
    let notified_alerts = "alerts WHERE id IN (SELECT alert_id FROM notifications)";
    assert_eq!(app.count_rows(notified_alerts).await, 1000);
}
