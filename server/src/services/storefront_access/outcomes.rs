//! How store requests ended: counted per instance for the metrics, and kept in PostgreSQL for the
//! incident thresholds.

use metrics::counter;
use serde::Serialize;
use serde_variant::to_variant_name;
use sqlx::PgPool;
use storefront::{FetchError, UnreadableReason};

use crate::services::metrics::STOREFRONT_REQUESTS;
use crate::services::price_schedule::MAX_UNCHECKED_HOURS;

const KEPT_OUTCOME_COUNT: i32 = 20;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "storefront_outcome", rename_all = "camelCase")]
pub enum Outcome {
    Ok,
    NotFound,
    Blocked,
    /// A complete page that the parser cannot read.
    Unreadable,
    Timeout,
    Error,
}

impl Outcome {
    pub fn from_result<T>(result: &Result<T, FetchError>) -> Self {
        match result {
            Ok(_) => Self::Ok,
            Err(error) if error.is_product_missing() => Self::NotFound,
            Err(FetchError::Blocked(_) | FetchError::DisallowedByRobots) => Self::Blocked,
            Err(FetchError::Unreadable(UnreadableReason::Truncated)) => Self::Error,
            Err(FetchError::Unreadable(_) | FetchError::TooLarge { .. }) => Self::Unreadable,
            Err(FetchError::Timeout) => Self::Timeout,
            Err(_) => Self::Error,
        }
    }
}

pub struct ScopeOutcomes {
    /// A marketplace code, or the scope of the short-link hosts.
    pub scope: String,
    /// Newest first.
    pub outcomes: Vec<Outcome>,
}

pub async fn record_outcome(
    pool: &PgPool,
    scope: &'static str,
    outcome: Outcome,
) -> sqlx::Result<()> {
    let name = to_variant_name(&outcome).expect("the value is an enum variant");
    counter!(STOREFRONT_REQUESTS, "scope" => scope, "outcome" => name).increment(1);
    sqlx::query!(
        "UPDATE storefront_throttles
         SET latest_outcomes = (array_prepend($2::storefront_outcome, latest_outcomes))[:$3]
         WHERE scope = $1",
        scope,
        outcome as Outcome,
        KEPT_OUTCOME_COUNT,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Leaves out an idle scope, whose outcomes say nothing about the present. A marketplace with a
/// watched product is never idle for that long.
pub async fn list_latest_outcomes(pool: &PgPool) -> sqlx::Result<Vec<ScopeOutcomes>> {
    sqlx::query_as!(
        ScopeOutcomes,
        r#"SELECT scope, latest_outcomes AS "outcomes: Vec<Outcome>" FROM storefront_throttles
           WHERE greatest(next_request_at, paused_until) > now() - make_interval(hours => $1)
           ORDER BY scope"#,
        MAX_UNCHECKED_HOURS,
    )
    .fetch_all(pool)
    .await
}
