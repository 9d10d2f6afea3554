//! Wakes a device's sockets when its alerts change on any instance.
//!
//! A signal carries no data: the woken socket reads the outbox. Signals can therefore be merged or
//! repeated, and nothing queues up for a slow client.

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use sqlx::{PgExecutor, PgPool};
use tokio::sync::{OwnedSemaphorePermit, Semaphore, broadcast};
use tokio::time::{Instant, timeout_at};
use uuid::Uuid;

use super::devices::{DeviceId, authenticate_device};
use super::error::ApiResult;
use super::notifications::{Notification, list_notifications};
use crate::config::ServerConfig;
use crate::database::apply_timeout;

/// The payload is the device ID.
pub const ALERTS_CHANNEL: &str = "alerts_changed";
/// Keeps thousands of sockets that catch up at once from taking the whole pool.
const MAX_CONCURRENT_OUTBOX_READS: usize = 4;
const OUTBOX_READ_TIMEOUT: Duration = Duration::from_secs(5);
const RETRY_DELAY: Duration = Duration::from_secs(2);

/// Signals the devices' sockets on all instances, once the surrounding transaction commits.
pub async fn announce_alert_changes(
    executor: impl PgExecutor<'_>,
    device_ids: &[Uuid],
) -> sqlx::Result<()> {
    if !device_ids.is_empty() {
        sqlx::query!(
            "SELECT FROM unnest($2::uuid[]) AS device_id, pg_notify($1, device_id::text)",
            ALERTS_CHANNEL,
            device_ids,
        )
        .execute(executor)
        .await?;
    }
    Ok(())
}

/// The sockets of this instance.
pub struct LiveUpdates {
    senders: Mutex<HashMap<DeviceId, broadcast::Sender<()>>>,
    max_sockets: usize,
    max_sockets_per_device: usize,
    socket_permits: Arc<Semaphore>,
    outbox_read_permits: Semaphore,
}

pub struct Subscription<'a> {
    live_updates: &'a LiveUpdates,
    device_id: DeviceId,
    receiver: broadcast::Receiver<()>,
    retry_at: Option<Instant>,
}

impl LiveUpdates {
    pub fn new(config: &ServerConfig) -> Self {
        Self {
            senders: Mutex::default(),
            max_sockets: config.max_sockets as usize,
            max_sockets_per_device: config.max_sockets_per_device as usize,
            socket_permits: Arc::new(Semaphore::new(config.max_sockets as usize)),
            outbox_read_permits: Semaphore::new(MAX_CONCURRENT_OUTBOX_READS),
        }
    }

    /// Returns `None` at the instance's socket limit.
    pub fn reserve_socket(&self) -> Option<OwnedSemaphorePermit> {
        self.socket_permits.clone().try_acquire_owned().ok()
    }

    pub fn count_sockets(&self) -> usize {
        self.max_sockets - self.socket_permits.available_permits()
    }

    /// Returns `None` at the device's socket limit.
    pub fn subscribe(&self, device_id: DeviceId) -> Option<Subscription<'_>> {
        let mut senders = self.lock_senders();
        let sender = senders
            .entry(device_id)
            .or_insert_with(|| broadcast::Sender::new(1));
        (sender.receiver_count() < self.max_sockets_per_device).then(|| Subscription {
            live_updates: self,
            device_id,
            receiver: sender.subscribe(),
            retry_at: None,
        })
    }

    pub fn signal_device(&self, device_id: DeviceId) {
        if let Some(sender) = self.lock_senders().get(&device_id) {
            sender.send(()).ok();
        }
    }

    pub fn signal_all_devices(&self) {
        for sender in self.lock_senders().values() {
            sender.send(()).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<DeviceId, broadcast::Sender<()>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription<'_> {
    pub async fn wait_for_signal(&mut self) {
        // The only possible error is a lag, which also means that something changed.
        let signal = async { self.receiver.recv().await.ok() };
        match self.retry_at {
            Some(retry_at) => timeout_at(retry_at, signal).await.unwrap_or_default(),
            None => signal.await,
        };
        self.retry_at = None;
    }

    /// Repeats the last signal after a delay, for an outbox that could not be read.
    pub fn schedule_retry(&mut self) {
        self.retry_at = Some(Instant::now() + RETRY_DELAY);
    }

    /// Fails if the device is not registered, or no longer is.
    pub async fn read_outbox(&self, pool: &PgPool) -> ApiResult<Vec<Notification>> {
        let _permit = self.live_updates.outbox_read_permits.acquire().await;
        let read = async {
            authenticate_device(pool, self.device_id).await?;
            Ok(list_notifications(pool, self.device_id).await?)
        };
        apply_timeout(OUTBOX_READ_TIMEOUT, read).await
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut senders = self.live_updates.lock_senders();
        // Dropping the receiver under the lock keeps the count exact when two sockets close at once.
        self.receiver = broadcast::channel(1).1;
        if (senders.get(&self.device_id)).is_some_and(|sender| sender.receiver_count() == 0) {
            senders.remove(&self.device_id);
        }
    }
}
