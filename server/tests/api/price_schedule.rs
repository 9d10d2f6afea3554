use fairstar::jobs::price_checks::CheckCounts;
use fairstar::jobs::run_jobs;
use fairstar::services::price_schedule::claim_due_product;
use sqlx::PgPool;
use storefront::Marketplace;
use wiremock::ResponseTemplate;

use crate::support::*;

/// Simulates the passing of `interval`.
async fn advance_time(app: &TestApp, interval: &str) {
    app.execute_sql(&format!(
        "UPDATE products SET next_check_at = next_check_at - interval '{interval}',
             updated_at = updated_at - interval '{interval}',
             last_shopper_check_at = last_shopper_check_at - interval '{interval}'"
    ))
    .await;
}

/// Returns the number of checks that were attempted.
async fn run_checks_after(app: &TestApp, interval: &str) -> usize {
    advance_time(app, interval).await;
    let CheckCounts {
        checked_count,
        failed_count,
    } = app.check_due_products().await;
    checked_count + failed_count
}

#[sqlx::test]
async fn checks_a_watched_product_every_5_hours_for_all_its_devices(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.register_device().await.save_alert(KETTLE, "30").await;

    for _ in 0..2 {
        assert_eq!(run_checks_after(&app, "4 hours 58 minutes").await, 0);
        assert_eq!(run_checks_after(&app, "2 minutes").await, 1);
    }
    assert_eq!(app.store.count_page_requests().await, 3);
}

#[sqlx::test]
async fn checks_other_products_daily_for_90_days(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    assert_eq!(run_checks_after(&app, "22 hours").await, 0);
    assert_eq!(run_checks_after(&app, "1 hour").await, 1);
    assert_eq!(run_checks_after(&app, "88 days").await, 1);
    assert_eq!(run_checks_after(&app, "2 days").await, 1);
    assert_eq!(run_checks_after(&app, "30 days").await, 0);
}

#[sqlx::test]
async fn an_alert_restarts_the_checks_of_an_old_product(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;
    run_checks_after(&app, "91 days").await;
    advance_time(&app, "10 days").await;

    device.save_alert(KETTLE, "40").await;

    assert_eq!(run_checks_after(&app, "0 minutes").await, 1);
    assert_eq!(run_checks_after(&app, "5 hours").await, 1);
}

#[sqlx::test]
async fn a_product_returns_to_daily_checks_after_its_last_alert(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;

    device.delete(&format!("/alerts/{KETTLE}")).await;
    run_checks_after(&app, "5 hours").await;

    assert_eq!(run_checks_after(&app, "22 hours").await, 0);
}

#[sqlx::test]
async fn retries_of_a_failing_page_end_after_its_last_alert(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.store
        .serve_product(KETTLE, [build_html_response("<html></html>")]);
    run_checks_after(&app, "91 days").await;

    device.delete(&format!("/alerts/{KETTLE}")).await;

    assert_eq!(run_checks_after(&app, "1 hour").await, 1);
    assert_eq!(run_checks_after(&app, "30 days").await, 0);
}

#[sqlx::test]
async fn a_watched_product_goes_before_an_older_unwatched_one(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.check_page(&device, &TestPage::new(LAMP, "15.00")).await;
    advance_time(&app, "3 days").await;
    app.watch_product(&device, KETTLE).await;
    advance_time(&app, "5 hours").await;

    for expected in [Some(KETTLE), Some(LAMP), None] {
        let claim = claim_due_product(&pool, Marketplace::Us).await.unwrap();
        assert_eq!(claim, expected.map(build_key));
    }
}

#[sqlx::test]
async fn an_unfinished_check_is_retried_with_backoff_up_to_an_hour(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.watch_product(&device, KETTLE).await;
    advance_time(&app, "5 hours").await;
    let claim_product = async || claim_due_product(&pool, Marketplace::Us).await.unwrap();

    for delay_minutes in [2, 4, 8, 16, 32, 60, 60] {
        assert!(claim_product().await.is_some());
        advance_time(&app, &format!("{} minutes", delay_minutes - 1)).await;
        assert!(claim_product().await.is_none());
        advance_time(&app, "1 minute").await;
    }
}

#[sqlx::test]
async fn a_blocked_check_changes_nothing_and_is_retried_soon(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    advance_time(&app, "5 hours").await;
    let alerts_before = device.list_alerts().await;
    app.store
        .serve_product(KETTLE, [build_html_response(ROBOT_CHECK_HTML)]);

    assert_eq!(app.check_due_products().await.failed_count, 1);

    assert_eq!(device.list_alerts().await, alerts_before);
    assert_eq!(run_checks_after(&app, "2 minutes").await, 1);
}

#[sqlx::test]
async fn nothing_is_claimed_while_the_marketplace_is_paused(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;

    app.execute_sql("UPDATE storefront_throttles SET paused_until = now() + interval '1 minute'")
        .await;

    assert_eq!(run_checks_after(&app, "5 hours").await, 0);
}

#[sqlx::test]
async fn a_scheduled_check_ignores_another_products_page(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let served_page = TestPage::new(LAMP, "30.00").to_html();
    app.store
        .serve_product(KETTLE, [build_html_response(&served_page)]);

    assert_eq!(run_checks_after(&app, "5 hours").await, 1);

    assert_eq!(app.count_rows("price_points WHERE price = 30").await, 0);
    assert_eq!(device.list_alerts().await[0]["status"], "watching");
    assert_eq!(run_checks_after(&app, "4 hours").await, 0);
}

#[sqlx::test]
async fn a_delisted_product_loses_its_current_price(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.store
        .serve_product(KETTLE, [ResponseTemplate::new(404)]);

    run_checks_after(&app, "5 hours").await;

    let product = &device.list_alerts().await[0]["product"];
    assert_eq!(product["offerStatus"], "unavailable");
    assert!(product["currentPrice"].is_null());
}

#[sqlx::test]
async fn a_redirect_to_the_home_page_is_not_retried_early(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let redirect = ResponseTemplate::new(302).insert_header("Location", "/");
    app.store.serve_product(KETTLE, [redirect]);

    run_checks_after(&app, "5 hours").await;

    assert_eq!(run_checks_after(&app, "4 hours").await, 0);
}

#[sqlx::test]
async fn simultaneous_runs_check_each_product_once(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    for index in 0..10 {
        app.watch_product(&device, &format!("B0PRODUCT{index}"))
            .await;
    }
    advance_time(&app, "5 hours").await;

    let (first, second) = tokio::join!(app.check_due_products(), app.check_due_products());

    assert_eq!(first.checked_count + second.checked_count, 10);
    assert_eq!(app.store.count_page_requests().await, 20);
}

#[sqlx::test]
async fn overdue_checks_run_when_an_instance_starts(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.store.serve_prices(KETTLE, &["39.99"]);
    advance_time(&app, "3 days").await;

    tokio::spawn(run_jobs(app.state.clone(), None));

    wait_until(async || device.list_alerts().await[0]["status"] == "triggered").await;
}

#[sqlx::test]
async fn the_cron_tick_keeps_firing_after_the_start(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    let instance = app.start_instance(&[]).await;

    // The run at the start can account for the first round only.
    for round_count in 1..=3 {
        advance_time(&app, "5 hours").await;
        let count_runs = || instance.read_log().matches("checked due prices").count();
        wait_until(async || count_runs() == round_count).await;
    }

    assert_eq!(app.store.count_page_requests().await, 4);
}
