//! Turns pending analyses into reports.

use std::time::Duration;

use analysis::{AnalysisInput, analyze_reviews};
use chrono::Utc;
use storefront::FetchError;
use tokio::task::{JoinError, JoinSet, spawn_blocking};
use tokio::time::{MissedTickBehavior, interval, sleep};

use crate::database::{apply_timeout, is_database_unavailable};
use crate::services::analyses::{
    AnalysisError, AnalysisStage, Claim, LEASE_DURATION, StoredResult, claim_analysis,
    fail_abandoned_analyses,
};
use crate::services::ingestion::{observe_product, store_observation};
use crate::services::reviews::{build_review_lists, load_reviewer_histories, load_reviews};
use crate::services::storefront_access::{Priority, StorefrontError};
use crate::state::{AppState, SharedState};

/// Most running checks only wait for a request slot. The limit exceeds the slots that one
/// marketplace has within a deadline at the default rate, so it cannot block the others.
const MAX_CONCURRENT_ANALYSES: usize = 64;
/// The fallback for a lost NOTIFY, and the resolution of leases and deadlines.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const QUEUE_QUERY_TIMEOUT: Duration = Duration::from_secs(5);
/// The part of a check's time that fetching must leave for scoring.
const SCORING_TIME: Duration = Duration::from_secs(6);

#[derive(Debug, thiserror::Error)]
enum CheckError {
    #[error(transparent)]
    Storefront(StorefrontError),
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Panic(#[from] JoinError),
}

impl From<StorefrontError> for CheckError {
    fn from(error: StorefrontError) -> Self {
        match error {
            StorefrontError::Database(error) => Self::Database(error),
            error => Self::Storefront(error),
        }
    }
}

pub async fn run_analysis_worker(state: SharedState) {
    let mut tasks = JoinSet::new();
    let mut poll_timer = interval(POLL_INTERVAL);
    poll_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    loop {
        tokio::select! {
            () = state.shutdown.cancelled() => break,
            () = state.analysis_enqueued.notified() => {}
            Some(_) = tasks.join_next() => {}
            _ = poll_timer.tick() => expire_analyses(&state).await,
        }
        if let Err(error) = start_analyses(&state, &mut tasks).await {
            tracing::error!(%error, "cannot claim an analysis");
        }
    }
    while tasks.join_next().await.is_some() {}
}

async fn expire_analyses(state: &AppState) {
    match apply_timeout(QUEUE_QUERY_TIMEOUT, fail_abandoned_analyses(&state.pool)).await {
        Ok(0) => {}
        Ok(count) => tracing::warn!(count, "analyses ran out of time or attempts"),
        Err(error) => tracing::error!(%error, "cannot fail abandoned analyses"),
    }
}

async fn start_analyses(state: &SharedState, tasks: &mut JoinSet<()>) -> sqlx::Result<()> {
    while tasks.len() < MAX_CONCURRENT_ANALYSES
        && let Some(claim) = apply_timeout(QUEUE_QUERY_TIMEOUT, claim_analysis(&state.pool)).await?
    {
        let state = state.clone();
        tasks.spawn(async move { process_claim(&state, &claim).await });
    }
    Ok(())
}

/// Runs one claimed analysis until it is ready or failed, or until the claim is lost.
#[tracing::instrument(skip_all, fields(url = claim.key.to_url()))]
pub async fn process_claim(state: &AppState, claim: &Claim) {
    let result = tokio::select! {
        result = run_analysis(state, claim) => result,
        () = maintain_lease(state, claim) => return,
    };
    let Err(error) = result else { return };
    tracing::warn!(%error, "an analysis attempt failed");
    if let Some(error_code) = classify_error(&error)
        && let Err(error) =
            apply_timeout(QUEUE_QUERY_TIMEOUT, claim.fail(&state.pool, error_code)).await
    {
        tracing::error!(%error, "cannot record a failed analysis");
    }
}

/// Returns when the claim is lost.
async fn maintain_lease(state: &AppState, claim: &Claim) {
    loop {
        sleep(LEASE_DURATION / 3).await;
        match apply_timeout(QUEUE_QUERY_TIMEOUT, claim.renew_lease(&state.pool)).await {
            Ok(true) => {}
            Ok(false) => return,
            Err(error) => tracing::warn!(%error, "cannot renew a lease"),
        }
    }
}

/// Returns `None` for a transient error; the lease then expires.
fn classify_error(error: &CheckError) -> Option<AnalysisError> {
    match error {
        CheckError::Storefront(StorefrontError::Fetch(error)) if error.is_product_missing() => {
            Some(AnalysisError::ProductUnavailable)
        }
        CheckError::Storefront(
            StorefrontError::Paused
            | StorefrontError::Fetch(FetchError::Blocked(_) | FetchError::DisallowedByRobots),
        ) => Some(AnalysisError::StorefrontBlocked),
        CheckError::Storefront(_) => Some(AnalysisError::StorefrontUnavailable),
        CheckError::Database(error) if is_database_unavailable(error) => None,
        CheckError::Database(_) | CheckError::Panic(_) => Some(AnalysisError::Internal),
    }
}

async fn run_analysis(state: &AppState, claim: &Claim) -> Result<(), CheckError> {
    let (pool, priority) = (&state.pool, Priority::Shopper);
    let deadline = claim.deadline - SCORING_TIME;
    let observation =
        observe_product(pool, &state.storefront, &claim.key, priority, deadline).await?;

    let page_review_count = observation.page.reviews.len();
    claim
        .report_stage(pool, AnalysisStage::ReadingReviews, page_review_count)
        .await?;
    store_observation(pool, &observation, priority).await?;
    let (reviews, rows) = load_reviews(pool, &observation.key).await?;
    let reviewer_histories = load_reviewer_histories(pool, &observation.key, &reviews).await?;

    claim
        .report_stage(pool, AnalysisStage::Scoring, reviews.len())
        .await?;
    let input = AnalysisInput {
        reviews,
        reviewer_histories,
        today: Utc::now().date_naive(),
        rating_count: Some(observation.page.product.review_count),
        product_title: Some(observation.page.product.title),
    };
    let (result, lists) = spawn_blocking(move || {
        let output = analyze_reviews(&input);
        let result = StoredResult {
            summary: output.summary,
            red_flags: output.red_flags,
        };
        (result, build_review_lists(rows, output.reviews))
    })
    .await?;
    Ok(claim
        .complete(pool, &observation.key.id, &result, &lists)
        .await?)
}
