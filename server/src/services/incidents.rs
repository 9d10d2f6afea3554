//! Tells the operator once when checks start to fail or fall behind, and once when they recover.

use sqlx::PgPool;

use super::mail::Mailer;
use super::price_schedule::{MAX_UNCHECKED_HOURS, WatchCounts, count_watched_products};
use super::storefront_access::{Outcome, ScopeOutcomes, list_latest_outcomes};

/// Among a scope's latest outcomes.
const MIN_FAILURE_COUNT: usize = 10;
/// Blocks pause the requests, so a total block would take over an hour to reach the count above.
const MIN_CONSECUTIVE_FAILURE_COUNT: usize = 5;
/// Of a marketplace's watched products. A few pages can fail for reasons of their own.
const MIN_OVERDUE_PERCENT: i64 = 5;
/// A problem that returns within this time continues its incident.
const RECOVERY_MINUTES: i32 = 30;
const TIME_FORMAT: &str = "%Y-%m-%d %H:%M UTC";

/// Opens or continues the incident if there is a problem, and sends the mail that is due, if any.
pub async fn report_incident(pool: &PgPool, mailer: &Mailer) -> anyhow::Result<()> {
    let problems = find_problems(pool).await?;
    if !problems.is_empty() {
        sqlx::query!(
            "INSERT INTO open_incident (summary) VALUES ($1)
             ON CONFLICT (is_singleton) DO UPDATE SET last_seen_at = now()",
            problems.join("\n"),
        )
        .execute(pool)
        .await?;
    }
    send_due_mail(pool, mailer).await
}

async fn find_problems(pool: &PgPool) -> sqlx::Result<Vec<String>> {
    let mut problems = Vec::new();
    for latest in list_latest_outcomes(pool).await? {
        problems.extend(describe_failures(&latest, Outcome::Blocked, "were blocked"));
        problems.extend(describe_failures(
            &latest,
            Outcome::Unreadable,
            "gave an unreadable page",
        ));
    }
    let watch_counts = count_watched_products(pool).await?;
    problems.extend(watch_counts.iter().filter_map(describe_backlog));
    Ok(problems)
}

/// Returns `None` below the thresholds.
fn describe_failures(
    latest: &ScopeOutcomes,
    failure: Outcome,
    description: &str,
) -> Option<String> {
    let ScopeOutcomes { scope, outcomes } = latest;
    let is_failure = |outcome: &&Outcome| **outcome == failure;
    let failure_count = outcomes.iter().filter(is_failure).count();
    let consecutive_count = outcomes.iter().take_while(is_failure).count();
    let request_count = outcomes.len();
    (failure_count >= MIN_FAILURE_COUNT || consecutive_count >= MIN_CONSECUTIVE_FAILURE_COUNT).then(
        || {
            format!(
                "{scope}: {failure_count} of the latest {request_count} store requests {description}."
            )
        },
    )
}

/// Returns `None` below the threshold.
fn describe_backlog(counts: &WatchCounts) -> Option<String> {
    (counts.overdue_count * 100 >= counts.watched_count * MIN_OVERDUE_PERCENT).then(|| {
        format!(
            "{}: {} of {} watched products were not checked for {MAX_UNCHECKED_HOURS} hours.",
            counts.marketplace, counts.overdue_count, counts.watched_count,
        )
    })
}

/// The row's lock lets one instance send the mail. After a failure the row is unchanged, so the
/// next call on any instance tries again.
async fn send_due_mail(pool: &PgPool, mailer: &Mailer) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    let Some(incident) = sqlx::query!(
        "SELECT summary, started_at, last_seen_at, is_reported FROM open_incident
         WHERE NOT is_reported OR last_seen_at <= now() - make_interval(mins => $1)
         FOR UPDATE SKIP LOCKED",
        RECOVERY_MINUTES,
    )
    .fetch_optional(&mut *transaction)
    .await?
    else {
        return Ok(());
    };

    let (start, summary) = (incident.started_at.format(TIME_FORMAT), incident.summary);
    if incident.is_reported {
        let end = incident.last_seen_at.format(TIME_FORMAT);
        let body =
            format!("The incident from {start} to {end} is over.\nIt began with:\n\n{summary}");
        mailer
            .send_mail("Fairstar: store checks have recovered", body)
            .await?;
        sqlx::query!("DELETE FROM open_incident")
            .execute(&mut *transaction)
            .await?;
    } else {
        let body = format!("Found at {start}:\n\n{summary}\n\nOne more mail follows, on recovery.");
        mailer
            .send_mail("Fairstar: store checks need attention", body)
            .await?;
        sqlx::query!("UPDATE open_incident SET is_reported = true")
            .execute(&mut *transaction)
            .await?;
    }
    Ok(transaction.commit().await?)
}
