//! One phone's WebSocket.

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use actix_ws::{CloseCode, CloseReason, Closed, Message, MessageStream, Session};
use tokio::time::{Instant, MissedTickBehavior, interval_at, sleep, timeout};
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::{Change, EventHub};
use crate::database::Database;
use crate::domain::SecretHash;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::model::{GroupEvent, GroupEventType};
use crate::store::access;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(5);
const AUTHORIZATION_RETRY_DELAY: Duration = Duration::from_secs(1);
const MAX_UNANSWERED_PINGS: u32 = 3;
const MAX_FRAME_BYTES: usize = 1024;
/// Start of the range of close codes that RFC 6455 leaves to applications.
const APPLICATION_CLOSE_CODE_BASE: u16 = 4000;

/// What all sockets of a worker share.
pub struct SocketContext {
    pub database: Database,
    pub hub: Arc<EventHub>,
    pub heartbeat_interval: Duration,
    pub shutdown: CancellationToken,
}

pub struct EventSocket {
    group_id: Uuid,
    session: Session,
    messages: MessageStream,
}

enum Disconnect {
    PeerGone,
    Shutdown,
    Refused(ErrorCode),
}

impl From<Closed> for Disconnect {
    fn from(_: Closed) -> Self {
        Self::PeerGone
    }
}

impl From<ApiError> for Disconnect {
    fn from(error: ApiError) -> Self {
        Self::Refused(error.code)
    }
}

impl EventSocket {
    pub fn new(group_id: Uuid, session: Session, messages: MessageStream) -> Self {
        Self { group_id, session, messages: messages.max_frame_size(MAX_FRAME_BYTES) }
    }

    pub async fn run(mut self, context: Arc<SocketContext>) {
        let disconnect = tokio::select! {
            Err(disconnect) = self.forward_changes(&context) => disconnect,
            () = context.shutdown.cancelled() => Disconnect::Shutdown,
        };
        self.close(disconnect).await.ok();
    }

    async fn forward_changes(&mut self, context: &SocketContext) -> Result<Infallible, Disconnect> {
        let secret = self.receive_secret().await?;
        // Subscribes first, so that a revocation right after the authorization is not missed.
        let mut subscription = context.hub.subscribe(self.group_id);
        self.authorize(&context.database, secret).await?;
        self.send_event(GroupEventType::Ready).await?;

        let period = context.heartbeat_interval;
        let mut heartbeat = interval_at(Instant::now() + period, period);
        heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
        let mut unanswered_ping_count = 0;
        loop {
            tokio::select! {
                change = subscription.receive_change() => {
                    if change == Change::Access {
                        self.authorize(&context.database, secret).await?;
                    }
                    let event_type = match change {
                        Change::Content | Change::Access => GroupEventType::Changed,
                        Change::Draw => GroupEventType::Drawn,
                    };
                    self.send_event(event_type).await?;
                }
                _ = heartbeat.tick() => {
                    if unanswered_ping_count == MAX_UNANSWERED_PINGS {
                        return Err(Disconnect::PeerGone);
                    }
                    unanswered_ping_count += 1;
                    self.send_event(GroupEventType::Heartbeat).await?;
                    self.session.ping(b"").await?;
                }
                message = self.messages.recv() => match message {
                    Some(Ok(Message::Ping(payload))) => self.session.pong(&payload).await?,
                    Some(Ok(Message::Close(_)) | Err(_)) | None => return Err(Disconnect::PeerGone),
                    Some(Ok(_)) => unanswered_ping_count = 0,
                },
            }
        }
    }

    async fn receive_secret(&mut self) -> Result<SecretHash, Disconnect> {
        let secret = match timeout(AUTHENTICATION_TIMEOUT, self.messages.recv()).await {
            Ok(Some(Ok(Message::Text(text)))) => SecretHash::from_secret(&text).ok(),
            _ => None,
        };
        secret.ok_or(Disconnect::Refused(ErrorCode::Unauthorized))
    }

    /// Retries once, because right after an outage the pool can still hold a broken connection.
    async fn authorize(&self, database: &Database, secret: SecretHash) -> ApiResult<()> {
        let get_access = || {
            database
                .run(async |connection| access::get_access(connection, self.group_id, secret).await)
        };
        // Boxed, so that an idle socket does not keep the memory of the query's future.
        let access = match Box::pin(get_access()).await {
            Err(error) if error.code == ErrorCode::ServiceUnavailable => {
                sleep(AUTHORIZATION_RETRY_DELAY).await;
                Box::pin(get_access()).await?
            }
            result => result?,
        };
        access.device.require_member_or_organizer()
    }

    async fn send_event(&mut self, event_type: GroupEventType) -> Result<(), Closed> {
        let event = serde_json::json!(GroupEvent { r#type: event_type });
        self.session.text(event.to_string()).await
    }

    async fn close(mut self, disconnect: Disconnect) -> Result<(), Closed> {
        let reason = match disconnect {
            Disconnect::PeerGone => CloseCode::Normal.into(),
            Disconnect::Shutdown => CloseCode::Away.into(),
            Disconnect::Refused(code) => {
                if matches!(code, ErrorCode::ClaimRevoked | ErrorCode::GroupNotFound) {
                    self.send_event(GroupEventType::Changed).await?;
                }
                let close_code = APPLICATION_CLOSE_CODE_BASE + code.to_status_code().as_u16();
                CloseReason::from((CloseCode::Other(close_code), code.to_string()))
            }
        };
        self.session.close(Some(reason)).await
    }
}
