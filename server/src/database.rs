use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, Executor, PgConnection, PgPool};
use tokio::time::timeout;

use crate::config::DatabaseConfig;

/// Bounds how long a request waits for its 503 while the database is unreachable.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(2);
/// A connection in constant use skips the ping, which would double its round trips.
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(1);
/// Frees the locks of an instance that stopped without closing its connections.
const SESSION_SETTINGS: &str = "SET idle_in_transaction_session_timeout = '60s'";

/// The first key of a two-key advisory lock, which keeps the uses apart.
pub enum AdvisoryLock {
    AnalysisCreation = 1,
    ReviewStorage = 2,
}

/// Applies the migrations and opens the pool.
pub async fn connect_database(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config
        .database_url
        .parse()
        .context("DATABASE_URL is not a PostgreSQL URL")?;
    // Unlike the pool, which reports a timeout, a direct connection reports the cause of a failure.
    let mut connection = PgConnection::connect_with(&options)
        .await
        .context("cannot connect to the database at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply the migrations")?;
    connection.close().await?;
    Ok(create_pool(options, config.database_max_connections))
}

fn create_pool(options: PgConnectOptions, max_connections: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| {
            Box::pin(async move { connection.execute(SESSION_SETTINGS).await.map(drop) })
        })
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > IDLE_TIME_BEFORE_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options)
}

pub async fn ping_database(pool: &PgPool) -> sqlx::Result<()> {
    pool.acquire().await?.ping().await
}

/// Bounds a step of a job. A query on a connection that the network dropped silently never ends.
pub async fn apply_timeout<T, E: From<sqlx::Error>>(
    duration: Duration,
    step: impl Future<Output = Result<T, E>>,
) -> Result<T, E> {
    timeout(duration, step)
        .await
        .map_err(|elapsed| sqlx::Error::Io(io::Error::from(elapsed)))?
}

/// Whether `error` is a transient outage rather than a defect.
pub fn is_database_unavailable(error: &sqlx::Error) -> bool {
    // SQLSTATE: connection exception, insufficient resources, operator intervention, and a
    // database that does not accept connections.
    const OUTAGE_CODE_PREFIXES: [&str; 4] = ["08", "53", "57", "55000"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            OUTAGE_CODE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}

/// Converts the seconds until a time in the database; a time in the past gives zero.
pub fn convert_seconds(seconds: f64) -> Duration {
    Duration::from_secs_f64(seconds.max(0.0))
}

/// Builds one of the parallel arrays that a query passes to `unnest`.
pub fn collect_column<'a, T, U>(rows: &'a [T], select: impl FnMut(&'a T) -> U) -> Vec<U> {
    rows.iter().map(select).collect()
}
