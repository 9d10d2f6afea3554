//! Hourly request counters, shared by all instances.

use std::net::IpAddr;

use ipnet::Ipv6Net;
use sqlx::PgExecutor;

use super::devices::DeviceId;
use super::error::{ApiError, ApiResult};

/// One subscriber usually controls a whole /64 network.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

#[derive(Clone, Copy)]
pub enum Counter {
    Registrations(IpAddr),
    DeviceChecks(DeviceId),
    AddressChecks(IpAddr),
}

impl Counter {
    fn to_subject(self) -> String {
        match self {
            Self::Registrations(address) => format!("registrations/{}", format_subscriber(address)),
            Self::DeviceChecks(device_id) => format!("checks/{}", device_id.0),
            Self::AddressChecks(address) => {
                format!("address-checks/{}", format_subscriber(address))
            }
        }
    }
}

fn format_subscriber(address: IpAddr) -> String {
    match address {
        IpAddr::V4(address) => address.to_string(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)
            .trunc()
            .to_string(),
    }
}

/// Counts one request, and fails if the current clock hour then has more than `limit`.
pub async fn count_request(
    executor: impl PgExecutor<'_>,
    counter: Counter,
    limit: i32,
) -> ApiResult<()> {
    let row = sqlx::query!(
        r#"INSERT INTO rate_limit_counters AS counter (subject, window_end, request_count)
           VALUES ($1, date_trunc('hour', now()) + interval '1 hour', 1)
           ON CONFLICT (subject) DO UPDATE SET
               window_end = excluded.window_end,
               request_count = CASE WHEN counter.window_end = excluded.window_end
                                    THEN counter.request_count + 1 ELSE 1 END
           RETURNING request_count,
               ceil(extract(epoch FROM window_end - now()))::integer AS "retry_after_seconds!""#,
        counter.to_subject(),
    )
    .fetch_one(executor)
    .await?;
    if row.request_count > limit {
        return Err(ApiError::RateLimited {
            retry_after_seconds: row.retry_after_seconds,
        });
    }
    Ok(())
}

pub async fn delete_expired_counters(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM rate_limit_counters WHERE window_end <= now()")
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn delete_counter(executor: impl PgExecutor<'_>, counter: Counter) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limit_counters WHERE subject = $1",
        counter.to_subject(),
    )
    .execute(executor)
    .await?;
    Ok(())
}
