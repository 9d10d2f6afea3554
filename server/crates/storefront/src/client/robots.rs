//! Each marketplace's robots.txt, cached for a day. A redirect is not followed: it fails the fetch.

use std::{collections::HashMap, time::Duration};

use reqwest::StatusCode;
use texting_robots::Robot;
use tokio::{sync::Mutex, time::Instant};

use super::{
    FetchError,
    transport::{Transport, convert_status, read_unblocked_body},
};
use crate::{Marketplace, ProductKey, UnreadableReason};

/// The name that a `User-agent` line must use to address this client.
const AGENT_NAME: &str = "Fairstar";
const CACHE_LIFETIME: Duration = Duration::from_hours(24);

#[derive(Debug)]
struct CacheEntry {
    rules: Robot,
    expires_at: Instant,
}

#[derive(Debug)]
pub(super) struct RobotsCache {
    /// A lock is held during its fetch, so concurrent calls share one request.
    entries: HashMap<Marketplace, Mutex<Option<CacheEntry>>>,
}

impl RobotsCache {
    pub fn new() -> Self {
        Self {
            entries: Marketplace::ALL
                .map(|marketplace| (marketplace, Mutex::default()))
                .into(),
        }
    }

    /// Succeeds if the rules are known and allow the product page of `key`.
    pub async fn check_access(
        &self,
        transport: &Transport,
        key: &ProductKey,
    ) -> Result<(), FetchError> {
        let mut guard = self.entries[&key.marketplace].lock().await;
        let entry = match &mut *guard {
            Some(entry) if entry.expires_at > Instant::now() => entry,
            stale => stale.insert(CacheEntry {
                rules: fetch_rules(transport, key.marketplace).await?,
                expires_at: Instant::now() + CACHE_LIFETIME,
            }),
        };
        if entry.rules.allowed(&key.to_url()) {
            Ok(())
        } else {
            Err(FetchError::DisallowedByRobots)
        }
    }
}

async fn fetch_rules(transport: &Transport, marketplace: Marketplace) -> Result<Robot, FetchError> {
    let url = format!("https://{}/robots.txt", marketplace.host());
    let response = transport.build_request(&url).send().await?;
    let status = response.status();
    // A robot check would otherwise parse as a file without rules.
    let body = read_unblocked_body(response).await?;
    let rules = match status {
        StatusCode::OK => body.as_slice(),
        StatusCode::NOT_FOUND | StatusCode::GONE => b"",
        _ => return Err(convert_status(status)),
    };
    Robot::new(AGENT_NAME, rules)
        .map_err(|_| FetchError::Unreadable(UnreadableReason::UnknownLayout))
}
