//! The instance's `LISTEN` connection.

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sqlx::Executor;
use sqlx::postgres::{PgConnectOptions, PgListener, PgPoolOptions};
use tokio::time::{sleep, timeout};

use super::{CHANNEL, Change, ChangePayload, EventHub};

const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const RESPONSE_TIMEOUT: Duration = Duration::from_secs(3);
/// A connection that is silent for this long is probed, since a network can drop it without a reset.
const PROBE_INTERVAL: Duration = Duration::from_secs(5);

pub async fn connect_listener(options: &PgConnectOptions) -> anyhow::Result<PgListener> {
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(RESPONSE_TIMEOUT)
        .connect_lazy_with(options.clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    timeout(RESPONSE_TIMEOUT, listener.listen(CHANNEL)).await??;
    Ok(listener)
}

/// Forwards notifications to `hub` until the task is aborted, reconnecting as needed.
pub async fn relay_changes(
    mut listener: PgListener,
    options: PgConnectOptions,
    hub: Arc<EventHub>,
) {
    loop {
        let Err(error) = relay_until_disconnect(listener, &hub).await;
        tracing::warn!(%error, "listener disconnected");
        listener = loop {
            match connect_listener(&options).await {
                Ok(listener) => break listener,
                Err(_) => sleep(RECONNECT_DELAY).await,
            }
        };
        tracing::info!("listener reconnected");
        // Notifications sent in the meantime are lost, so every phone must refetch.
        hub.send_to_all(Change::Access);
    }
}

async fn relay_until_disconnect(
    mut listener: PgListener,
    hub: &EventHub,
) -> anyhow::Result<Infallible> {
    loop {
        // `try_recv` reports a lost connection as `None`; `recv` would hide it.
        let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
            timeout(RESPONSE_TIMEOUT, listener.execute("SELECT 1")).await??;
            continue;
        };
        let notification = received?.context("connection closed")?;
        let payload: ChangePayload = serde_json::from_str(notification.payload())?;
        hub.send_to_group(payload.group_id, payload.change);
    }
}
