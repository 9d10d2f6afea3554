use std::time::Duration;

use fairstar::jobs::analysis_worker::process_claim;
use fairstar::jobs::run_jobs;
use fairstar::services::analyses::{AnalysisError, Claim, claim_analysis, fail_abandoned_analyses};
use sqlx::PgPool;
use tokio::time::timeout;

use crate::support::*;

/// Claims the pending analysis as a worker that then stops renewing its lease.
async fn abandon_attempt(app: &TestApp) -> Claim {
    let claim = claim_analysis(&app.state.pool).await.unwrap().unwrap();
    app.execute_sql("UPDATE analyses SET lease_expires_at = now()")
        .await;
    claim
}

#[sqlx::test]
async fn a_leased_analysis_cannot_be_claimed_again(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool.clone()).await;
    device.request_check(KETTLE).await;

    assert!(claim_analysis(&pool).await.unwrap().is_some());
    assert!(claim_analysis(&pool).await.unwrap().is_none());
}

#[sqlx::test]
async fn a_renewed_lease_keeps_the_claim(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    device.request_check(KETTLE).await;
    let claim = abandon_attempt(&app).await;

    assert!(claim.renew_lease(&pool).await.unwrap());
    assert!(claim_analysis(&pool).await.unwrap().is_none());
}

#[sqlx::test]
async fn another_worker_finishes_an_abandoned_analysis(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.store.serve_page(&TestPage::new(KETTLE, "50.00"));
    let reference = device.request_check(KETTLE).await.body;
    abandon_attempt(&app).await;

    app.run_pending_analyses().await;

    assert_eq!(device.get_analysis(&reference).await["status"], "ready");
}

#[sqlx::test]
async fn a_worker_that_lost_its_lease_cannot_write(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let page = TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(0..3));
    app.store.serve_page(&page);
    let reference = device.request_check(KETTLE).await.body;
    let stale_claim = abandon_attempt(&app).await;
    claim_analysis(&pool).await.unwrap().unwrap();

    process_claim(&app.state, &stale_claim).await;
    stale_claim
        .fail(&pool, AnalysisError::Internal)
        .await
        .unwrap();

    assert!(!stale_claim.renew_lease(&pool).await.unwrap());
    assert_eq!(
        device.get_analysis(&reference).await["stage"],
        "fetchingProduct"
    );
    assert_eq!(app.count_rows("review_pages").await, 0);
}

#[sqlx::test]
async fn an_analysis_fails_after_three_abandoned_attempts(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let reference = device.request_check(KETTLE).await.body;
    for _ in 0..3 {
        assert_eq!(fail_abandoned_analyses(&pool).await.unwrap(), 0);
        abandon_attempt(&app).await;
    }

    assert!(claim_analysis(&pool).await.unwrap().is_none());
    fail_abandoned_analyses(&pool).await.unwrap();

    assert_eq!(device.get_analysis(&reference).await["error"], "internal");
}

#[sqlx::test]
async fn a_queued_analysis_fails_within_30_seconds(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let reference = device.request_check(KETTLE).await.body;
    app.execute_sql("UPDATE analyses SET deadline_at = deadline_at - interval '28 seconds'")
        .await;

    fail_abandoned_analyses(&pool).await.unwrap();

    let analysis = device.get_analysis(&reference).await;
    assert_eq!(analysis["error"], "storefrontUnavailable");
}

#[sqlx::test]
async fn a_new_analysis_wakes_the_worker_of_another_instance(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool.clone()).await;
    let other_instance = TestApp::start(pool).await;
    other_instance.start_listener().await;

    device.request_check(KETTLE).await;

    let signal = other_instance.state.analysis_enqueued.notified();
    assert!(timeout(WAIT_TIMEOUT, signal).await.is_ok());
}

#[sqlx::test]
async fn a_slow_check_does_not_block_the_next(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let slow_response = build_html_response("").set_delay(Duration::from_secs(60));
    app.store.serve_product(LAMP, [slow_response]);
    app.store.serve_page(&TestPage::new(KETTLE, "50.00"));
    tokio::spawn(run_jobs(app.state.clone(), None));

    let slow = device.request_check(LAMP).await.body;
    let fast = device.request_check(KETTLE).await.body;

    wait_until(async || device.get_analysis(&fast).await["status"] == "ready").await;
    assert_eq!(device.get_analysis(&slow).await["status"], "pending");
}

#[sqlx::test]
async fn shutdown_waits_for_a_running_analysis(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    let page = build_html_response(&TestPage::new(KETTLE, "50.00").to_html());
    app.store
        .serve_product(KETTLE, [page.set_delay(Duration::from_millis(300))]);
    let jobs = tokio::spawn(run_jobs(app.state.clone(), None));
    device.request_check(KETTLE).await;
    wait_until(async || app.store.count_page_requests().await == 1).await;

    app.state.shutdown.cancel();
    jobs.await.unwrap().unwrap();

    assert_eq!(app.count_rows("analyses WHERE status = 'ready'").await, 1);
}
