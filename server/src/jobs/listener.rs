//! Passes PostgreSQL notifications to this instance's worker and sockets.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgListener, PgNotification};
use sqlx::{Acquire, Connection};
use tokio::time::{sleep, timeout};

use crate::services::analyses::ANALYSES_CHANNEL;
use crate::services::devices::DeviceId;
use crate::services::live_updates::ALERTS_CHANNEL;
use crate::state::{AppState, SharedState};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that the network dropped silently would otherwise look idle forever.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const REPLY_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn run_listener(state: SharedState) {
    let reconnect_loop = async {
        loop {
            let Err(error) = forward_notifications(&state).await;
            tracing::error!("the notification listener stopped: {error:#}");
            sleep(RECONNECT_DELAY).await;
        }
    };
    state.shutdown.run_until_cancelled(reconnect_loop).await;
}

async fn forward_notifications(state: &AppState) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    timeout(
        REPLY_TIMEOUT,
        listener.listen_all([ANALYSES_CHANNEL, ALERTS_CHANNEL]),
    )
    .await??;
    // Notifications that were sent while no listener was connected are lost.
    state.analysis_enqueued.notify_one();
    state.live_updates.signal_all_devices();
    loop {
        match timeout(PING_INTERVAL, listener.try_recv()).await {
            Ok(result) => dispatch_notification(state, &result?.context("connection lost")?),
            Err(_) => timeout(REPLY_TIMEOUT, listener.acquire().await?.ping()).await??,
        }
    }
}

fn dispatch_notification(state: &AppState, notification: &PgNotification) {
    if notification.channel() == ANALYSES_CHANNEL {
        state.analysis_enqueued.notify_one();
    } else if let Ok(device_id) = notification.payload().parse() {
        state.live_updates.signal_device(DeviceId(device_id));
    }
}
