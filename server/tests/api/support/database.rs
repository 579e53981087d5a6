use reqwest::Url;
use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Connection, PgConnection, Postgres};
use tempfile::TempDir;
use uuid::Uuid;

/// The storage that instances share: a new database and a photo directory. Dropping deletes both.
pub struct TestDatabase {
    pub url: Url,
    pub photo_directory: TempDir,
}

impl TestDatabase {
    /// Uses the PostgreSQL server of DATABASE_URL, but not the database that it names.
    pub async fn create() -> Self {
        let server_url =
            std::env::var("DATABASE_URL").unwrap_or_else(|_| "postgres://localhost".to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
        url.set_path(&format!("giftwink_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str())
            .await
            .expect("cannot create a test database: start PostgreSQL or set DATABASE_URL");
        Self { url, photo_directory: TempDir::new().unwrap() }
    }

    pub async fn connect(&self) -> PgConnection {
        PgConnection::connect(self.url.as_str()).await.unwrap()
    }

    pub async fn execute(&self, sql: &str) {
        sqlx::raw_sql(AssertSqlSafe(sql)).execute(&mut self.connect().await).await.unwrap();
    }

    /// `source` is a table name, optionally followed by a WHERE clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")));
        query.fetch_one(&mut self.connect().await).await.unwrap()
    }

    pub fn list_photo_files(&self) -> Vec<String> {
        let entries = std::fs::read_dir(&self.photo_directory).unwrap();
        entries.map(|entry| entry.unwrap().file_name().into_string().unwrap()).collect()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let url = self.url.clone();
        // `block_on` is not allowed on the thread of the test's own runtime.
        let thread = std::thread::spawn(move || {
            tokio::runtime::Runtime::new()?.block_on(Postgres::force_drop_database(url.as_str()))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop the database {}: {error}", self.url.path());
        }
    }
}
