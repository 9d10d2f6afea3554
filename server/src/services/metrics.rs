//! The Prometheus metrics. Every label takes its values from a fixed set.

use std::time::Duration;

use metrics::{describe_counter, describe_gauge, describe_histogram, gauge};
use metrics_exporter_prometheus::{BuildError, PrometheusBuilder, PrometheusHandle};
use sqlx::PgPool;
use storefront::Marketplace;
use tokio::time::sleep;

use super::analyses::read_queue_status;
use super::live_updates::LiveUpdates;
use super::price_schedule::count_watched_products;
use crate::database::apply_timeout;

pub const REQUEST_DURATION: &str = "fairstar_http_request_duration_seconds";
pub const STOREFRONT_REQUESTS: &str = "fairstar_storefront_requests_total";
pub const SKIPPED_REVIEWS: &str = "fairstar_skipped_reviews_total";
const OPEN_SOCKETS: &str = "fairstar_open_sockets";
const DATABASE_UP: &str = "fairstar_database_up";
const PENDING_ANALYSES: &str = "fairstar_pending_analyses";
const QUEUE_AGE: &str = "fairstar_analysis_queue_age_seconds";
const WATCHED_PRODUCTS: &str = "fairstar_watched_products";
const OVERDUE_CHECKS: &str = "fairstar_overdue_price_checks";

const DURATION_BUCKETS: [f64; 12] = [
    0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1.0, 2.5, 10.0,
];
/// The recorder keeps every sample until the next upkeep or scrape.
const UPKEEP_INTERVAL: Duration = Duration::from_secs(5);
/// Under Prometheus's default scrape timeout of 10 s.
const QUERY_TIMEOUT: Duration = Duration::from_secs(5);

/// Installs the process's recorder. Without one, recording a metric does nothing.
pub fn install_recorder() -> Result<PrometheusHandle, BuildError> {
    let handle = PrometheusBuilder::new()
        .set_buckets(&DURATION_BUCKETS)?
        .install_recorder()?;
    describe_histogram!(REQUEST_DURATION, "Time until the response's headers.");
    describe_counter!(STOREFRONT_REQUESTS, "Page and short-link requests.");
    describe_counter!(SKIPPED_REVIEWS, "Unreadable reviews on fetched pages.");
    describe_gauge!(OPEN_SOCKETS, "WebSockets of this instance.");
    describe_gauge!(DATABASE_UP, "1 if this scrape could read the database.");
    describe_gauge!(PENDING_ANALYSES, "Queued and running analyses.");
    describe_gauge!(QUEUE_AGE, "Age of the oldest pending analysis.");
    describe_gauge!(WATCHED_PRODUCTS, "Products that have an alert.");
    describe_gauge!(OVERDUE_CHECKS, "Watched products unchecked for 6 hours.");

    let upkeep_handle = handle.clone();
    tokio::spawn(async move {
        loop {
            sleep(UPKEEP_INTERVAL).await;
            upkeep_handle.run_upkeep();
        }
    });
    Ok(handle)
}

/// During a database outage, the gauges that come from the database keep their last values.
pub async fn update_gauges(pool: &PgPool, live_updates: &LiveUpdates) {
    gauge!(OPEN_SOCKETS).set(live_updates.count_sockets() as f64);
    let result = apply_timeout(QUERY_TIMEOUT, update_database_gauges(pool)).await;
    gauge!(DATABASE_UP).set(u8::from(result.is_ok()));
    if let Err(error) = result {
        tracing::error!(%error, "cannot read the database's metrics");
    }
}

async fn update_database_gauges(pool: &PgPool) -> sqlx::Result<()> {
    let queue = read_queue_status(pool).await?;
    gauge!(PENDING_ANALYSES).set(queue.pending_count as f64);
    gauge!(QUEUE_AGE).set(queue.max_age_seconds);

    let all_counts = count_watched_products(pool).await?;
    for marketplace in Marketplace::ALL {
        let (watched_count, overdue_count) = (all_counts.iter())
            .find(|counts| counts.marketplace == marketplace)
            .map_or((0, 0), |counts| {
                (counts.watched_count, counts.overdue_count)
            });
        gauge!(WATCHED_PRODUCTS, "marketplace" => marketplace.code()).set(watched_count as f64);
        gauge!(OVERDUE_CHECKS, "marketplace" => marketplace.code()).set(overdue_count as f64);
    }
    Ok(())
}
