mod database;
mod group;
mod phone;
mod proxy;
mod server;
mod socket;

use std::time::{Duration, Instant};

use jpeg_encoder::{ColorType, Encoder};

pub use database::TestDatabase;
pub use group::*;
pub use phone::{Phone, Reply};
pub use proxy::{DatabaseProxy, ProxyMode};
pub use server::TestServer;
pub use socket::Socket;

/// Bounds every wait, so that a missing event fails its test instead of hanging it.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(20);

/// One server on its own database.
pub struct TestApp {
    pub server: TestServer,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    pub async fn start_with(settings: &[(&str, &str)]) -> Self {
        let database = TestDatabase::create().await;
        Self { server: TestServer::start(&database, settings).await, database }
    }

    /// Also returns a group of four claimed participants.
    pub async fn start_with_group() -> (Self, TestGroup) {
        let app = Self::start().await;
        let group = TestGroup::create(&app.server.url).await;
        (app, group)
    }

    pub fn create_phone(&self) -> Phone {
        Phone::new(&self.server.url)
    }
}

pub async fn wait_until(description: &str, mut is_met: impl AsyncFnMut() -> bool) {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    while !is_met().await {
        assert!(Instant::now() < deadline, "timed out waiting until {description}");
        tokio::time::sleep(Duration::from_millis(25)).await;
    }
}

pub fn encode_jpeg(width: u16, height: u16) -> Vec<u8> {
    let pixel_count = usize::from(width) * usize::from(height);
    let pixels: Vec<u8> = (0..pixel_count * 3).map(|index| (index / 40) as u8).collect();
    let mut bytes = Vec::new();
    Encoder::new(&mut bytes, 70).encode(&pixels, width, height, ColorType::Rgb).unwrap();
    bytes
}
