use std::io::IsTerminal;
use std::process::ExitCode;

use clap::Parser;
use giftwink_server::application::Application;
use giftwink_server::settings::Settings;
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

#[actix_web::main]
async fn main() -> ExitCode {
    let settings = Settings::parse();
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,giftwink_server=info".into());
    tracing_subscriber::fmt()
        .with_env_filter(log_filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    match serve(settings).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn serve(settings: Settings) -> anyhow::Result<()> {
    let shutdown = CancellationToken::new();
    let application = Application::build(settings, shutdown.clone()).await?;
    // Handles SIGINT, SIGTERM and SIGHUP, and Ctrl-C on Windows.
    ctrlc::set_handler(move || shutdown.cancel())?;
    tracing::info!("listening on http://{}", application.get_address());
    application.run().await
}
