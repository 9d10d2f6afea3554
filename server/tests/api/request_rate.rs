use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use fairstar::services::storefront_access::{Priority, StorefrontError};
use futures_util::future::join_all;
use sqlx::PgPool;
use tokio::time::Instant;

use crate::support::*;

async fn start_app(pool: PgPool, requests_per_second: &str) -> TestApp {
    let flags = ["--storefront-requests-per-second", requests_per_second];
    let app = TestApp::start_with_flags(pool, &flags).await;
    app.store.serve_page(&TestPage::new(KETTLE, "50.00"));
    app
}

/// Returns the time of the request's slot.
async fn fetch_page(app: &TestApp, priority: Priority) -> Result<DateTime<Utc>, StorefrontError> {
    let (key, deadline) = (build_key(KETTLE), Instant::now() + Duration::from_secs(8));
    let fetched = app
        .state
        .storefront
        .fetch_product_page(&key, priority, deadline);
    Ok(fetched.await?.requested_at)
}

#[sqlx::test]
async fn instances_share_one_request_rate(pool: PgPool) {
    let apps = [
        start_app(pool.clone(), "20").await,
        start_app(pool, "20").await,
    ];

    let fetches = apps.iter().flat_map(|app| {
        [Priority::Shopper, Priority::Shopper, Priority::Scheduled]
            .map(async |priority| fetch_page(app, priority).await.unwrap())
    });
    let mut slots = join_all(fetches).await;

    slots.sort();
    let shortest_gap = slots.windows(2).map(|pair| pair[1] - pair[0]).min();
    assert!(shortest_gap.unwrap() >= TimeDelta::milliseconds(50));
}

#[sqlx::test]
async fn a_shopper_goes_ahead_of_a_waiting_scheduled_check(pool: PgPool) {
    let app = start_app(pool, "20").await;
    app.execute_sql("INSERT INTO storefront_throttles VALUES ('US', now() + interval '2 s')")
        .await;

    let (scheduled, shopper) = tokio::join!(
        biased;
        fetch_page(&app, Priority::Scheduled),
        fetch_page(&app, Priority::Shopper),
    );

    assert!(shopper.unwrap() < scheduled.unwrap());
}

#[sqlx::test]
async fn a_request_without_a_slot_before_its_deadline_is_not_sent(pool: PgPool) {
    let app = start_app(pool, "0.1").await;
    fetch_page(&app, Priority::Shopper).await.unwrap();
    app.execute_sql("UPDATE storefront_throttles SET next_request_at = now() + interval '30 s'")
        .await;

    let result = fetch_page(&app, Priority::Shopper).await;

    assert!(matches!(result, Err(StorefrontError::DeadlineExceeded)));
    assert_eq!(app.store.count_page_requests().await, 1);
}
