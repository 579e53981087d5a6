//! Pooling of SQLx connections with bb8.
//!
//! SQLx's own pool pings each connection on release, without a timeout. That adds a round trip to
//! every request, and a connection that goes silent during the ping never frees its slot.

use std::time::{Duration, Instant};

use sqlx::postgres::PgConnectOptions;
use sqlx::{Connection, PgConnection};
use tokio::time::timeout;

use super::connect;
use crate::error::ApiResult;

/// A connection that was idle for longer is pinged before use; a busy one saves the round trip.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);
const PING_TIMEOUT: Duration = Duration::from_secs(1);

pub struct ManagedConnection {
    connection: PgConnection,
    /// `None` during an operation, and permanently after one that failed or was cancelled.
    idle_since: Option<Instant>,
}

impl ManagedConnection {
    pub async fn run<T>(
        &mut self,
        operation: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        self.idle_since = None;
        let result = operation(&mut self.connection).await;
        if !result.as_ref().is_err_and(|error| error.code.to_status_code().is_server_error()) {
            self.idle_since = Some(Instant::now());
        }
        result
    }
}

pub struct ConnectionManager {
    options: PgConnectOptions,
}

impl ConnectionManager {
    pub fn new(options: PgConnectOptions) -> Self {
        // Releases the row locks of an instance that vanished in the middle of a transaction.
        Self { options: options.options([("idle_in_transaction_session_timeout", "30s")]) }
    }
}

impl bb8::ManageConnection for ConnectionManager {
    type Connection = ManagedConnection;
    type Error = anyhow::Error;

    async fn connect(&self) -> anyhow::Result<ManagedConnection> {
        let connection =
            connect(&self.options).await.inspect_err(|error| tracing::warn!("{error}"))?;
        Ok(ManagedConnection { connection, idle_since: Some(Instant::now()) })
    }

    async fn is_valid(&self, managed: &mut ManagedConnection) -> anyhow::Result<()> {
        if managed.idle_since.take().is_none_or(|instant| instant.elapsed() > PING_AFTER_IDLE) {
            timeout(PING_TIMEOUT, managed.connection.ping()).await??;
        }
        managed.idle_since = Some(Instant::now());
        Ok(())
    }

    fn has_broken(&self, managed: &mut ManagedConnection) -> bool {
        managed.idle_since.is_none()
    }
}
