//! Database access with a deadline on every operation.

mod pool;

use std::time::Duration;

use bb8::Pool;
use sqlx::migrate::Migrator;
use sqlx::postgres::PgConnectOptions;
use sqlx::{Connection, PgConnection};
use tokio::time::timeout;

use self::pool::ConnectionManager;
use crate::error::{ApiError, ApiResult};

pub static MIGRATOR: Migrator = sqlx::migrate!();

/// Leaves time to answer 503 within 3 s.
pub const REQUEST_TIMEOUT: Duration = Duration::from_millis(2500);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone)]
pub struct Database {
    pool: Pool<ConnectionManager>,
    timeout: Duration,
}

impl Database {
    /// Connects on first use. `timeout` bounds each operation, including the wait for a connection.
    pub fn new(options: PgConnectOptions, max_connections: u32, timeout: Duration) -> Self {
        let pool = Pool::builder()
            .max_size(max_connections)
            .connection_timeout(timeout)
            .build_unchecked(ConnectionManager::new(options));
        Self { pool, timeout }
    }

    /// Runs `operation` in autocommit mode.
    pub async fn run<T>(
        &self,
        operation: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        let attempt = async {
            let mut connection = self
                .pool
                .get()
                .await
                .map_err(|_| ApiError::service_unavailable("no connection became available"))?;
            connection.run(operation).await
        };
        timeout(self.timeout, attempt).await.map_err(ApiError::service_unavailable)?
    }

    /// Commits if `operation` succeeds and rolls back otherwise.
    pub async fn run_transaction<T>(
        &self,
        operation: impl AsyncFnOnce(&mut PgConnection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        self.run(async move |connection| {
            let mut transaction = connection.begin().await?;
            let result = operation(&mut transaction).await;
            match result {
                Ok(_) => transaction.commit().await?,
                Err(_) => transaction.rollback().await?,
            }
            result
        })
        .await
    }
}

/// Opens one connection outside any pool. The error is one line and holds no password.
pub async fn connect(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    let reason = match timeout(CONNECT_TIMEOUT, PgConnection::connect_with(options)).await {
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
