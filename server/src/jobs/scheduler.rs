//! Runs periodic work at start and on every tick. What is due is stored in PostgreSQL, so a missed
//! or repeated tick does no harm.

use storefront::Marketplace;
use tokio::sync::watch;
use tokio::task::JoinSet;
use tokio_cron_scheduler::{Job, JobScheduler};

use super::price_checks::{CheckCounts, check_due_products};
use crate::services::rate_limits::delete_expired_counters;
use crate::state::SharedState;

const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn run_scheduler(state: SharedState) -> anyhow::Result<()> {
    let (tick_sender, mut ticks) = watch::channel(());
    ticks.mark_changed();

    // One task per marketplace: a backlog in one delays no other, and its runs never overlap.
    // Dropping the set aborts the tasks; an interrupted check is already scheduled for a retry.
    let mut tasks = JoinSet::new();
    for marketplace in Marketplace::ALL {
        tasks.spawn(check_prices_on_ticks(
            state.clone(),
            ticks.clone(),
            marketplace,
        ));
    }
    tasks.spawn(clean_up_on_ticks(state.clone(), ticks));

    let mut scheduler = JobScheduler::new().await?;
    let tick = Job::new(EVERY_MINUTE, move |_, _| tick_sender.send_replace(()))?;
    scheduler.add(tick).await?;
    scheduler.start().await?;
    tokio::select! {
        () = state.shutdown.cancelled() => {}
        // A task ends only by a panic. Stopping the server is better than silently missing alerts.
        Some(result) = tasks.join_next() => result?,
    }
    Ok(scheduler.shutdown().await?)
}

async fn check_prices_on_ticks(
    state: SharedState,
    mut ticks: watch::Receiver<()>,
    marketplace: Marketplace,
) {
    while ticks.changed().await.is_ok() {
        let CheckCounts { checked, failed } =
            check_due_products(&state.pool, &state.storefront, marketplace).await;
        if checked + failed > 0 {
            tracing::info!(%marketplace, checked, failed, "checked due prices");
        }
    }
}

async fn clean_up_on_ticks(state: SharedState, mut ticks: watch::Receiver<()>) {
    while ticks.changed().await.is_ok() {
        if let Err(error) = delete_expired_counters(&state.pool).await {
            tracing::error!(%error, "cannot delete expired rate limit counters");
        }
    }
}
