use std::future::ready;

use futures_util::{SinkExt, StreamExt, TryStreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, WAIT_TIMEOUT};

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn upgrade_connection(client: &ApiClient) -> Result<Self, Error> {
        let url = client.base_url.replace("http", "ws") + "/ws";
        Ok(Self(connect_async(url).await?.0))
    }

    /// Opens a socket and sends `first_frame`.
    pub async fn open(client: &ApiClient, first_frame: &str) -> Result<Self, Error> {
        let mut socket = Self::upgrade_connection(client).await?;
        socket.0.send(Message::text(first_frame)).await?;
        Ok(socket)
    }

    pub async fn open_as_device(client: &ApiClient) -> Self {
        let first_frame = json!({"deviceId": client.device_id}).to_string();
        Self::open(client, &first_frame).await.unwrap()
    }

    /// Opens a socket and waits for `ready`.
    pub async fn connect(client: &ApiClient) -> Self {
        let mut socket = Self::open_as_device(client).await;
        assert_eq!(socket.receive_frame().await, json!({"type": "ready"}));
        socket
    }

    pub async fn receive_frame(&mut self) -> Value {
        serde_json::from_str(self.receive_message().await.to_text().unwrap()).unwrap()
    }

    /// Skips other frames.
    pub async fn receive_notification(&mut self) -> Value {
        loop {
            let frame = self.receive_frame().await;
            if frame["type"] == "notification" {
                return frame["notification"].clone();
            }
        }
    }

    /// Skips other frames.
    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.unwrap().code.into();
            }
        }
    }

    async fn receive_message(&mut self) -> Message {
        let mut messages = (&mut self.0).try_filter(|message| ready(!message.is_ping()));
        let message = timeout(WAIT_TIMEOUT, messages.next()).await;
        message.expect("no frame arrived").unwrap().unwrap()
    }
}
