//! Runs periodic work at start and on every tick. What is due is stored in PostgreSQL, so a missed
//! or repeated tick does no harm.

use std::collections::HashSet;
use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use storefront::Marketplace;
use tokio::sync::Notify;
use tokio::task::{JoinError, JoinSet};
use tokio_cron_scheduler::{Job, JobScheduler};

use super::price_checks::{CheckCounts, check_due_products};
use crate::database::apply_timeout;
use crate::services::incidents::report_incident;
use crate::services::mail::Mailer;
use crate::services::price_schedule::list_due_marketplaces;
use crate::services::rate_limits::delete_expired_counters;
use crate::services::retention::delete_expired_data;
use crate::state::SharedState;

const RETENTION_SCHEDULE: &str = "0 30 * * * *";
const RETENTION_TIMEOUT: Duration = Duration::from_mins(30);
const STEP_TIMEOUT: Duration = Duration::from_secs(50);

/// Each job has a loop of its own, so a slow one delays no other. Shutdown interrupts them all.
pub async fn run_scheduler(state: SharedState, mailer: Option<Mailer>) -> anyhow::Result<()> {
    let mut scheduler = JobScheduler::new().await?;
    let (pool, schedule) = (&state.pool, &state.config.job_schedule);
    let price_tick = add_tick(&scheduler, schedule).await?;
    let counter_tick = add_tick(&scheduler, schedule).await?;
    let incident_tick = add_tick(&scheduler, schedule).await?;
    let retention_tick = add_tick(&scheduler, RETENTION_SCHEDULE).await?;
    scheduler.start().await?;

    let delete_counters = || apply_timeout(STEP_TIMEOUT, delete_expired_counters(pool));
    let delete_data = || apply_timeout(RETENTION_TIMEOUT, delete_expired_data(pool));
    let send_mail = || async {
        match &mailer {
            Some(mailer) => apply_timeout(STEP_TIMEOUT, report_incident(pool, mailer)).await,
            None => Ok(()),
        }
    };
    tokio::select! {
        () = state.shutdown.cancelled() => Ok(scheduler.shutdown().await?),
        // A panic stops the server, which is better than silently missing alerts.
        Err(panic) = schedule_price_checks(&state, &price_tick) => Err(panic.into()),
        never = repeat_step("counter expiry", &counter_tick, delete_counters) => match never {},
        never = repeat_step("incident mail", &incident_tick, send_mail) => match never {},
        never = repeat_step("retention", &retention_tick, delete_data) => match never {},
    }
}

/// The result is notified at once and then on `schedule`. Ticks that find a job busy are merged.
async fn add_tick(scheduler: &JobScheduler, schedule: &str) -> anyhow::Result<Arc<Notify>> {
    let tick = Arc::new(Notify::new());
    tick.notify_one();
    let job_tick = tick.clone();
    let job = Job::new(schedule, move |_, _| job_tick.notify_one())?;
    scheduler.add(job).await?;
    Ok(tick)
}

async fn repeat_step<E: Into<anyhow::Error>, F: Future<Output = Result<(), E>>>(
    job_name: &str,
    tick: &Notify,
    run_step: impl Fn() -> F,
) -> Infallible {
    loop {
        tick.notified().await;
        if let Err(error) = run_step().await {
            tracing::error!("the {job_name} job failed: {:#}", error.into());
        }
    }
}

/// Keeps at most one run per marketplace, so that a backlog in one delays no other. Dropping the
/// runs aborts them; an interrupted check is already scheduled for a retry.
async fn schedule_price_checks(
    state: &SharedState,
    tick: &Notify,
) -> Result<Infallible, JoinError> {
    let (mut runs, mut running_marketplaces) = (JoinSet::new(), HashSet::new());
    loop {
        tick.notified().await;
        while let Some(result) = runs.try_join_next() {
            running_marketplaces.remove(&result?);
        }
        let due_marketplaces = apply_timeout(STEP_TIMEOUT, list_due_marketplaces(&state.pool))
            .await
            .inspect_err(|error| tracing::error!(%error, "cannot list the due price checks"));
        for marketplace in due_marketplaces.unwrap_or_default() {
            if running_marketplaces.insert(marketplace) {
                runs.spawn(run_price_checks(state.clone(), marketplace));
            }
        }
    }
}

async fn run_price_checks(state: SharedState, marketplace: Marketplace) -> Marketplace {
    let CheckCounts {
        checked_count,
        failed_count,
    } = check_due_products(&state.pool, &state.storefront, marketplace).await;
    tracing::info!(%marketplace, checked_count, failed_count, "checked due prices");
    marketplace
}
