//! Creates the database that DATABASE_URL names, unless it exists.

use std::process::ExitCode;

use anyhow::Context;
use giftwink_server::database::{connect, parse_url};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

#[tokio::main]
async fn main() -> ExitCode {
    match create_database().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}

async fn create_database() -> anyhow::Result<()> {
    let url = std::env::var("DATABASE_URL").context("DATABASE_URL is not set")?;
    let options = parse_url(&url)?;
    if connect(&options).await.is_ok() {
        return Ok(());
    }
    // Distinguishes a missing database from an unreachable server.
    connect(&options.database("postgres")).await?;
    if !Postgres::database_exists(&url).await? {
        Postgres::create_database(&url).await?;
        println!("created the database that DATABASE_URL names");
    }
    Ok(())
}
