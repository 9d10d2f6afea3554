//! `GET /ws`: delivers a device's notifications and alert changes.

use std::collections::HashSet;
use std::convert::Infallible;
use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::{Deserialize, Serialize};
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::services::devices::DeviceId;
use crate::services::error::{ApiError, ApiResult};
use crate::services::notifications::Notification;
use crate::state::{AppState, SharedState};

const MAX_FRAME_BYTES: usize = 1024;
const FIRST_FRAME_TIMEOUT: Duration = Duration::from_secs(5);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// A client that has not answered one ping by the next is disconnected.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const RETRY_AFTER_SECONDS: i32 = 30;
const UNKNOWN_DEVICE_CODE: u16 = 4401;
const SOCKET_LIMIT_CODE: u16 = 4429;

/// The client's first and only frame.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClientFrame {
    #[schema(value_type = Uuid)]
    device_id: DeviceId,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum ServerFrame {
    /// The device is known. Every unacknowledged notification follows.
    Ready,
    /// Delivered at least once; the client deduplicates by ID.
    Notification { notification: Notification },
    /// The device's alerts may have changed.
    AlertsChanged,
}

enum SessionEnd {
    /// The client is gone or does not read, so a close frame would not reach it.
    Disconnected,
    Close {
        code: u16,
        reason: &'static str,
    },
}

const INVALID_FRAME: SessionEnd = SessionEnd::Close {
    code: close_code::POLICY,
    reason: "invalidRequest",
};

impl From<ApiError> for SessionEnd {
    fn from(error: ApiError) -> Self {
        let (code, reason) = match error {
            ApiError::UnknownDevice => (UNKNOWN_DEVICE_CODE, "unknownDevice"),
            ApiError::DatabaseUnavailable(_) => (close_code::AGAIN, "databaseUnavailable"),
            _ => (close_code::ERROR, "internal"),
        };
        error.log_cause();
        Self::Close { code, reason }
    }
}

/// Open a WebSocket. The client sends one `ClientFrame` and then receives `ServerFrame`s.
#[utoipa::path(get, path = "/ws", security(()), responses(
    (status = 101, description = "The socket is open. An unknown device is closed with code 4401."),
    (status = 400, description = "invalidRequest"),
    (status = 429, description = "rateLimited"),
))]
pub async fn open_socket(
    State(state): State<SharedState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade.map_err(|rejection| ApiError::InvalidRequest(rejection.body_text()))?;
    let permit = (state.live_updates.reserve_socket()).ok_or(ApiError::RateLimited {
        retry_after_seconds: RETRY_AFTER_SECONDS,
    })?;
    // The default read buffer takes 128 KB per idle socket.
    let upgrade = upgrade
        .read_buffer_size(MAX_FRAME_BYTES)
        .max_frame_size(MAX_FRAME_BYTES)
        .max_message_size(MAX_FRAME_BYTES);
    Ok(upgrade.on_upgrade(move |mut socket| async move {
        let Err(end) = run_session(&mut socket, &state).await;
        drop(permit);
        if let SessionEnd::Close { code, reason } = end {
            let reason = reason.into();
            let message = Message::Close(Some(CloseFrame { code, reason }));
            send_message(&mut socket, message).await.ok();
        }
    }))
}

async fn run_session(socket: &mut WebSocket, state: &AppState) -> Result<Infallible, SessionEnd> {
    let device_id = timeout(FIRST_FRAME_TIMEOUT, receive_device_id(socket))
        .await
        .unwrap_or(Err(INVALID_FRAME))?;
    // Subscribing before the first read of the outbox leaves no gap.
    let mut subscription = (state.live_updates.subscribe(device_id)).ok_or(SessionEnd::Close {
        code: SOCKET_LIMIT_CODE,
        reason: "rateLimited",
    })?;
    let outbox = subscription.read_outbox(&state.pool).await?;
    send_frame(socket, &ServerFrame::Ready).await?;
    let mut sent_ids = send_notifications(socket, outbox, &HashSet::new()).await?;

    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_pong_pending = false;
    loop {
        tokio::select! {
            () = subscription.wait_for_signal() => match subscription.read_outbox(&state.pool).await {
                // Closing would have every client reconnect to a database that is just recovering.
                Err(ApiError::DatabaseUnavailable(_)) => subscription.schedule_retry(),
                outbox => {
                    sent_ids = send_notifications(socket, outbox?, &sent_ids).await?;
                    send_frame(socket, &ServerFrame::AlertsChanged).await?;
                }
            },
            message = receive_message(socket) => {
                message?;
                is_pong_pending = false;
            }
            _ = ping_timer.tick() => {
                if is_pong_pending {
                    return Err(SessionEnd::Disconnected);
                }
                is_pong_pending = true;
                ping_timer.reset();
                send_message(socket, Message::Ping(Default::default())).await?;
            }
            () = state.shutdown.cancelled() => {
                return Err(SessionEnd::Close { code: close_code::RESTART, reason: "shutdown" });
            }
        }
    }
}

async fn receive_device_id(socket: &mut WebSocket) -> Result<DeviceId, SessionEnd> {
    loop {
        if let Message::Text(text) = receive_message(socket).await? {
            let frame: ClientFrame = serde_json::from_str(&text).map_err(|_| INVALID_FRAME)?;
            return Ok(frame.device_id);
        }
    }
}

/// After a close frame, the next call sends the reply and reports the end of the stream.
async fn receive_message(socket: &mut WebSocket) -> Result<Message, SessionEnd> {
    let result = socket.recv().await.ok_or(SessionEnd::Disconnected)?;
    result.map_err(|_| INVALID_FRAME)
}

/// Sends the notifications that this socket has not sent yet, and returns the IDs in `outbox`.
async fn send_notifications(
    socket: &mut WebSocket,
    outbox: Vec<Notification>,
    sent_ids: &HashSet<Uuid>,
) -> Result<HashSet<Uuid>, SessionEnd> {
    let outbox_ids = outbox.iter().map(|notification| notification.id).collect();
    for notification in outbox {
        if !sent_ids.contains(&notification.id) {
            send_frame(socket, &ServerFrame::Notification { notification }).await?;
        }
    }
    Ok(outbox_ids)
}

async fn send_frame(socket: &mut WebSocket, frame: &ServerFrame) -> Result<(), SessionEnd> {
    let json = serde_json::to_string(frame).map_err(|error| ApiError::Internal(error.into()))?;
    send_message(socket, Message::text(json)).await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), SessionEnd> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(SessionEnd::Disconnected),
    }
}
