//! Start-up, wiring and graceful shutdown of one instance.

use std::net::SocketAddr;
use std::sync::Arc;
use std::time::Duration;

use actix_web::dev::Server;
use actix_web::middleware::from_fn;
use actix_web::web::{self, Data};
use actix_web::{App, HttpServer};
use anyhow::Context;
use sqlx::Connection;
use tokio::task::JoinHandle;
use tokio_cron_scheduler::JobScheduler;
use tokio_util::sync::CancellationToken;
use utoipa_actix_web::AppExt;

use crate::database::{self, Database, MIGRATOR, REQUEST_TIMEOUT};
use crate::http::{self, RateLimits};
use crate::live::{self, EventHub, SocketContext};
use crate::photo_storage::PhotoStorage;
use crate::push::{LivePushGateway, PushGateway};
use crate::routes;
use crate::settings::Settings;
use crate::sweeper::Sweeper;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;

/// A migrated, bound instance. It serves requests from [`Application::run`] on.
pub struct Application {
    address: SocketAddr,
    server: Server,
    scheduler: JobScheduler,
    relay_task: JoinHandle<()>,
}

impl Application {
    /// Cancelling `shutdown` closes the WebSockets, finishes running requests and ends `run`.
    pub async fn build(settings: Settings, shutdown: CancellationToken) -> anyhow::Result<Self> {
        let database = Database::new(settings.database_url.clone(), 1, REQUEST_TIMEOUT);
        Self::build_with_push_gateway(settings, Arc::new(LivePushGateway::new(database)), shutdown)
            .await
    }

    pub async fn build_with_push_gateway(
        settings: Settings,
        push_gateway: Arc<dyn PushGateway>,
        shutdown: CancellationToken,
    ) -> anyhow::Result<Self> {
        let options = settings.database_url.clone();
        let mut connection = database::connect(&options).await?;
        MIGRATOR.run(&mut connection).await.context("cannot apply the migrations")?;
        connection.close().await?;

        let photo_storage =
            PhotoStorage::open(&settings.photo_directory).await.with_context(|| {
                format!("PHOTO_DIRECTORY {} is not writable", settings.photo_directory.display())
            })?;
        let listener = live::connect_listener(&options).await?;
        let hub = Arc::new(EventHub::default());
        let (server, address) =
            bind_server(&settings, photo_storage.clone(), hub.clone(), push_gateway, shutdown)?;
        let scheduler = Sweeper::new(options.clone(), photo_storage)
            .start_schedule(&settings.sweep_schedule)
            .await?;
        let relay_task = tokio::spawn(live::relay_changes(listener, options, hub));
        Ok(Self { address, server, scheduler, relay_task })
    }

    pub fn get_address(&self) -> SocketAddr {
        self.address
    }

    pub async fn run(mut self) -> anyhow::Result<()> {
        let result = self.server.await;
        self.relay_task.abort();
        self.scheduler.shutdown().await?;
        Ok(result?)
    }
}

fn bind_server(
    settings: &Settings,
    photo_storage: PhotoStorage,
    hub: Arc<EventHub>,
    push_gateway: Arc<dyn PushGateway>,
    shutdown: CancellationToken,
) -> anyhow::Result<(Server, SocketAddr)> {
    let worker_count = match settings.worker_count {
        Some(count) => count,
        None => std::thread::available_parallelism()?.get().try_into()?,
    };
    let connections_per_worker = (settings.database_pool_size.get() / worker_count).max(1);
    let rate_limits = Data::new(RateLimits::new(settings));
    let shutdown_signal = shutdown.clone().cancelled_owned();
    let worker_settings = settings.clone();

    let create_app = move || {
        let settings = &worker_settings;
        // A pool for each worker keeps a connection's I/O on the thread that uses it.
        let database =
            Database::new(settings.database_url.clone(), connections_per_worker, REQUEST_TIMEOUT);
        let socket_context = SocketContext {
            database: database.clone(),
            hub: hub.clone(),
            heartbeat_interval: Duration::from_secs(settings.heartbeat_interval_seconds),
            shutdown: shutdown.clone(),
        };
        App::new()
            .into_utoipa_app()
            .configure(routes::register_routes)
            .into_app()
            .default_service(web::to(routes::reject_unknown_route))
            .app_data(Data::new(database))
            .app_data(Data::new(socket_context))
            .app_data(Data::new(photo_storage.clone()))
            .app_data(Data::from(push_gateway.clone()))
            .app_data(rate_limits.clone())
            .app_data(http::create_path_config())
            .app_data(http::create_query_config())
            .wrap(http::create_default_headers())
            .wrap(http::create_cors(&settings.cors_allowed_origins.0))
            .wrap(from_fn(http::log_request))
    };
    let server = HttpServer::new(create_app)
        .workers(worker_count as usize)
        .tcp_nodelay(true)
        .shutdown_signal(shutdown_signal)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .bind((settings.host.as_str(), settings.port))
        .with_context(|| format!("cannot listen on {}:{}", settings.host, settings.port))?;
    let address = *server.addrs().first().context("HOST resolves to no address")?;
    Ok((server.run(), address))
}
