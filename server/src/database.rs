//! A connection pool whose operations have a deadline.

use std::time::Duration;

use sqlx::migrate::Migrator;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};
use tokio::time::{Instant, timeout_at};

use crate::error::{ApiError, ApiResult};

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Leaves time to answer 503 within 3 s.
pub const REQUEST_TIMEOUT: Duration = Duration::from_millis(2500);
/// A connection that was idle for longer is pinged before use; a busy one saves the round trip.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

#[derive(Clone)]
pub struct Database {
    pool: PgPool,
    timeout: Duration,
}

impl Database {
    /// Connects on first use. `timeout` bounds each operation, including the wait for a connection.
    pub fn new(options: PgConnectOptions, max_connections: u32, timeout: Duration) -> Self {
        // Releases the row locks of an instance that vanished in the middle of a transaction.
        let options = options.options([("idle_in_transaction_session_timeout", "30s")]);
        let pool = PgPoolOptions::new()
            .max_connections(max_connections)
            .acquire_timeout(timeout)
            .test_before_acquire(false)
            .before_acquire(|connection, metadata| {
                Box::pin(async move {
                    if metadata.idle_for > PING_AFTER_IDLE {
                        connection.ping().await?;
                    }
                    Ok(true)
                })
            })
            .connect_lazy_with(options);
        Self { pool, timeout }
    }

    /// Runs `operation` in autocommit mode.
    pub async fn run<T>(
        &self,
        operation: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        let deadline = Instant::now() + self.timeout;
        let mut connection = self.pool.acquire().await.map_err(ApiError::service_unavailable)?;
        let outcome = timeout_at(deadline, operation(&mut connection)).await;
        outcome.unwrap_or_else(|elapsed| {
            // The peer may never answer, so the connection must not return to the pool.
            drop(connection.detach());
            Err(ApiError::service_unavailable(elapsed))
        })
    }

    /// Commits if `operation` succeeds and rolls back otherwise.
    pub async fn run_transaction<T>(
        &self,
        operation: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        self.run(async move |connection| {
            let mut transaction = connection.begin().await?;
            let value = operation(&mut transaction).await?;
            transaction.commit().await?;
            Ok(value)
        })
        .await
    }
}

/// Opens one connection outside any pool. The error is one line and holds no password.
pub async fn connect(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    let reason =
        match tokio::time::timeout(Duration::from_secs(5), PgConnection::connect_with(options))
            .await
        {
            Ok(Ok(connection)) => return Ok(connection),
            Ok(Err(error)) => error.to_string(),
            Err(elapsed) => elapsed.to_string(),
        };
    anyhow::bail!(
        "cannot connect to PostgreSQL at {}:{} ({reason}): start PostgreSQL or set DATABASE_URL",
        options.get_host(),
        options.get_port(),
    )
}

/// The error does not repeat `url`, which can hold a password.
pub fn parse_url(url: &str) -> anyhow::Result<PgConnectOptions> {
    let has_scheme = url.starts_with("postgres://") || url.starts_with("postgresql://");
    match url.parse() {
        Ok(options) if has_scheme => Ok(options),
        _ => {
            anyhow::bail!("DATABASE_URL must have the form postgres://[user[:password]@]host/name")
        }
    }
}
