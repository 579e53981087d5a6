use std::process::{Child, Command};

use tempfile::NamedTempFile;

use super::{TestDatabase, wait_until};

/// A process of the server binary on a free loopback port. Dropping kills it.
pub struct TestServer {
    pub url: String,
    pub process: Child,
    log_file: NamedTempFile,
}

impl TestServer {
    /// `settings` are environment variables; they override the defaults of the tests.
    pub fn create_command(database: &TestDatabase, settings: &[(&str, &str)]) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_giftwink-server"));
        command
            .env_clear()
            .envs(std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME"))
            .env("DATABASE_URL", database.url.as_str())
            .env("PHOTO_DIRECTORY", database.photo_directory.path())
            .env("PORT", "0")
            .env("WORKER_COUNT", "2")
            .env("DATABASE_POOL_SIZE", "2")
            // 29 February: a test that needs the sweeper sets its own schedule.
            .env("SWEEP_SCHEDULE", "0 0 0 29 2 *")
            .envs(settings.iter().copied());
        command
    }

    pub async fn start(database: &TestDatabase, settings: &[(&str, &str)]) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let mut command = Self::create_command(database, settings);
        let process = command.stdout(log_file.reopen().unwrap()).spawn().unwrap();
        let mut server = Self { url: String::new(), process, log_file };
        wait_until("the server listens", async || server.find_logged_url().is_some()).await;
        server.url = server.find_logged_url().unwrap();
        server
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    fn find_logged_url(&self) -> Option<String> {
        Some(self.read_log().split_once("listening on ")?.1.split_once('\n')?.0.to_owned())
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.process.kill().ok();
        self.process.wait().ok();
        if std::thread::panicking() {
            eprintln!("server log:\n{}", self.read_log());
        }
    }
}
