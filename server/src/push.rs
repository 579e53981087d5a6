//! Notification of a group's members after a draw.

use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use crate::database::Database;
use crate::live::{Change, publish_change};

pub struct DrawNotification {
    pub group_id: Uuid,
    pub push_tokens: Vec<String>,
}

pub trait PushGateway: Send + Sync {
    /// Called once for each draw, after it commits. An error does not fail the draw.
    fn notify_drawn(
        &self,
        notification: DrawNotification,
    ) -> LocalBoxFuture<'_, anyhow::Result<()>>;
}

/// Sends `drawn` to the group's open WebSockets on every instance, which needs no push token.
pub struct LivePushGateway {
    database: Database,
}

impl LivePushGateway {
    pub fn new(database: Database) -> Self {
        Self { database }
    }
}

impl PushGateway for LivePushGateway {
    fn notify_drawn(
        &self,
        notification: DrawNotification,
    ) -> LocalBoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            let group_id = notification.group_id;
            self.database
                .run(async |connection| publish_change(connection, group_id, Change::Draw).await)
                .await?;
            Ok(())
        })
    }
}
