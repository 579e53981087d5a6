//! Live events: `NOTIFY` → each instance's listener → its hub → its WebSockets.

mod hub;
mod listener;
mod socket;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub use hub::EventHub;
pub use listener::{connect_listener, relay_changes};
pub use socket::{EventSocket, SocketContext};

use crate::error::{ApiError, ApiResult};

const CHANNEL: &str = "group_changes";

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub enum Change {
    /// The group's content changed.
    Content,
    /// A device may have lost access, so each socket is authorized again.
    Access,
    /// A draw committed.
    Draw,
}

#[derive(Serialize, Deserialize)]
struct ChangePayload {
    group_id: Uuid,
    change: Change,
}

/// Inside a transaction, PostgreSQL delivers the change at the commit and drops it on a rollback.
pub async fn publish_change(
    connection: &mut PgConnection,
    group_id: Uuid,
    change: Change,
) -> ApiResult<()> {
    let payload =
        serde_json::to_string(&ChangePayload { group_id, change }).map_err(ApiError::internal)?;
    sqlx::query!("SELECT FROM pg_notify($1, $2)", CHANNEL, payload).execute(connection).await?;
    Ok(())
}
