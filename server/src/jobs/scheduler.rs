//! Runs periodic work at start and on every tick. What is due is stored in PostgreSQL, so a missed
//! or repeated tick does no harm.

use std::collections::HashSet;
use std::sync::Arc;

use storefront::Marketplace;
use tokio::sync::Notify;
use tokio::task::JoinSet;
use tokio_cron_scheduler::{Job, JobScheduler};

use super::price_checks::{CheckCounts, check_due_products};
use crate::services::price_schedule::list_due_marketplaces;
use crate::services::rate_limits::delete_expired_counters;
use crate::state::SharedState;

const EVERY_MINUTE: &str = "0 * * * * *";

/// At most one run per marketplace, so that a backlog in one delays no other. Dropping the runs
/// aborts them; an interrupted check is already scheduled for a retry.
#[derive(Default)]
struct PriceCheckRuns {
    tasks: JoinSet<Marketplace>,
    marketplaces: HashSet<Marketplace>,
}

pub async fn run_scheduler(state: SharedState) -> anyhow::Result<()> {
    let tick = Arc::new(Notify::new());
    tick.notify_one();
    let mut scheduler = JobScheduler::new().await?;
    let job_tick = tick.clone();
    let job = Job::new(EVERY_MINUTE, move |_, _| job_tick.notify_one())?;
    scheduler.add(job).await?;
    scheduler.start().await?;

    let mut runs = PriceCheckRuns::default();
    loop {
        tokio::select! {
            () = state.shutdown.cancelled() => return Ok(scheduler.shutdown().await?),
            // A panic stops the server, which is better than silently missing alerts.
            Some(result) = runs.tasks.join_next() => {
                runs.marketplaces.remove(&result?);
            }
            () = tick.notified() => {
                if let Err(error) = handle_tick(&state, &mut runs).await {
                    tracing::error!(%error, "a scheduler tick failed");
                }
            }
        }
    }
}

async fn handle_tick(state: &SharedState, runs: &mut PriceCheckRuns) -> sqlx::Result<()> {
    for marketplace in list_due_marketplaces(&state.pool).await? {
        if runs.marketplaces.insert(marketplace) {
            runs.tasks
                .spawn(run_price_checks(state.clone(), marketplace));
        }
    }
    delete_expired_counters(&state.pool).await
}

async fn run_price_checks(state: SharedState, marketplace: Marketplace) -> Marketplace {
    let CheckCounts { checked, failed } =
        check_due_products(&state.pool, &state.storefront, marketplace).await;
    tracing::info!(%marketplace, checked, failed, "checked due prices");
    marketplace
}
