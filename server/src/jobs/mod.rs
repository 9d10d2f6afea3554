//! Background work. Every instance runs every job; PostgreSQL decides which one does what.

pub mod analysis_worker;
pub mod listener;
pub mod price_checks;
pub mod scheduler;

use crate::services::mail::Mailer;
use crate::state::SharedState;

/// Runs all jobs until `state.shutdown` is cancelled and the running analyses have ended.
pub async fn run_jobs(state: SharedState, mailer: Option<Mailer>) -> anyhow::Result<()> {
    tokio::try_join!(
        async { Ok(tokio::spawn(analysis_worker::run_analysis_worker(state.clone())).await?) },
        async { Ok(tokio::spawn(listener::run_listener(state.clone())).await?) },
        scheduler::run_scheduler(state.clone(), mailer),
    )?;
    Ok(())
}
