use futures_util::{SinkExt, StreamExt};
use serde_json::Value;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::tungstenite::protocol::WebSocketConfig;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async_with_config};
use uuid::Uuid;

use super::{Phone, WAIT_TIMEOUT};

/// A client of `GET /groups/{id}/events`.
pub struct Socket(pub WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    /// Sends the phone's secret, unless it is empty.
    pub async fn connect(phone: &Phone, group_id: Uuid) -> Self {
        let url = format!("{}/groups/{group_id}/events", phone.server_url.replace("http", "ws"));
        let config = WebSocketConfig::default().read_buffer_size(1024);
        let (mut stream, _) = connect_async_with_config(url, Some(config), true).await.unwrap();
        if !phone.secret.is_empty() {
            stream.send(Message::text(&phone.secret)).await.unwrap();
        }
        Self(stream)
    }

    /// Connects and consumes the `ready` event.
    pub async fn subscribe(phone: &Phone, group_id: Uuid) -> Self {
        let mut socket = Self::connect(phone, group_id).await;
        assert_eq!(socket.receive_event().await, "ready");
        socket
    }

    /// Returns the next event's type, or `close <code> <reason>`.
    pub async fn receive_message(&mut self) -> String {
        loop {
            let message = timeout(WAIT_TIMEOUT, self.0.next()).await.expect("no message arrived");
            match message.expect("the stream ended").unwrap() {
                Message::Text(text) => {
                    let event: Value = serde_json::from_str(&text).unwrap();
                    assert_eq!(event.as_object().unwrap().len(), 1, "an event has only a type");
                    return event["type"].as_str().unwrap().to_owned();
                }
                Message::Close(Some(frame)) => {
                    return format!("close {} {}", frame.code, frame.reason).trim_end().to_owned();
                }
                _ => {}
            }
        }
    }

    /// Like `receive_message`, but skips heartbeats.
    pub async fn receive_event(&mut self) -> String {
        let skip_heartbeats = async {
            loop {
                let message = self.receive_message().await;
                if message != "heartbeat" {
                    return message;
                }
            }
        };
        timeout(WAIT_TIMEOUT, skip_heartbeats).await.expect("no event arrived")
    }

    /// Skips `changed` events and returns the next message.
    pub async fn skip_changes(&mut self) -> String {
        loop {
            let event = self.receive_event().await;
            if event != "changed" {
                return event;
            }
        }
    }
}
