//! Settings, read from the environment or the command line and validated at start.

use std::ffi::OsStr;
use std::net::IpAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use actix_web::http::Uri;
use clap::builder::TypedValueParser;
use clap::error::ErrorKind;
use clap::{Arg, Command, Parser, value_parser};
use ipnet::IpNet;
use sqlx::postgres::PgConnectOptions;
use tokio_cron_scheduler::Job;

#[derive(Clone, Parser)]
#[command(version, about)]
pub struct Settings {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true, value_parser = DatabaseUrlParser)]
    pub database_url: PgConnectOptions,

    /// Address or host name to listen on
    #[arg(long, env, default_value = "127.0.0.1")]
    pub host: String,

    /// TCP port; 0 selects a free one
    #[arg(long, env, default_value = "8787")]
    pub port: u16,

    /// Directory of the photo files, shared by all instances
    #[arg(long, env, default_value = "photos")]
    pub photo_directory: PathBuf,

    /// Comma-separated browser origins, or *; empty disables CORS
    #[arg(long, env, default_value = "", value_parser = |list: &str| parse_list(list, parse_origin))]
    pub cors_allowed_origins: List<String>,

    /// Comma-separated addresses or CIDR networks whose X-Forwarded-For header is believed
    #[arg(long, env, default_value = "", value_parser = |list: &str| parse_list(list, parse_network))]
    pub trusted_proxies: List<IpNet>,

    /// Wrong join codes that one address may send in a minute
    #[arg(long, env, default_value = "30")]
    pub wrong_join_codes_per_minute: NonZeroU32,

    /// Group creations that one address may attempt in a minute
    #[arg(long, env, default_value = "10")]
    pub group_creations_per_minute: NonZeroU32,

    /// HTTP worker threads [default: the number of cores]
    #[arg(long, env, value_parser = value_parser!(u32).range(1..=512))]
    pub worker_count: Option<u32>,

    /// Connections for requests, divided among the workers (at least 1 each)
    #[arg(long, env, default_value = "20")]
    pub database_pool_size: NonZeroU32,

    /// Seconds between WebSocket heartbeats
    #[arg(long, env, default_value = "20", value_parser = value_parser!(u64).range(1..=25))]
    pub heartbeat_interval_seconds: u64,

    /// Cron expression of the sweeper: six fields, seconds first
    #[arg(long, env, default_value = "0 * * * * *", value_parser = parse_schedule)]
    pub sweep_schedule: String,
}

/// A comma-separated value. Unlike clap's delimited `Vec`, it can be empty.
#[derive(Clone)]
pub struct List<T>(pub Vec<T>);

fn parse_list<T>(list: &str, parse_item: fn(&str) -> Result<T, String>) -> Result<List<T>, String> {
    let items = list.split(',').map(str::trim).filter(|item| !item.is_empty());
    items.map(parse_item).collect::<Result<_, _>>().map(List)
}

fn parse_origin(origin: &str) -> Result<String, String> {
    let is_origin = origin.parse::<Uri>().is_ok_and(|uri| match (uri.scheme(), uri.authority()) {
        (Some(scheme), Some(authority)) => origin == format!("{scheme}://{authority}"),
        _ => false,
    });
    if !is_origin && origin != "*" {
        return Err(format!("{origin} is not an origin of the form scheme://host[:port]"));
    }
    Ok(origin.to_owned())
}

fn parse_network(network: &str) -> Result<IpNet, String> {
    network
        .parse()
        .or_else(|_| network.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| format!("{network} is not an IP address or a CIDR network"))
}

fn parse_schedule(schedule: &str) -> Result<String, &'static str> {
    Job::new(schedule, |_, _| {}).map_err(|_| "not a cron expression with six fields")?;
    Ok(schedule.to_owned())
}

/// Replaces clap's default parser, whose error would print the URL with its password.
#[derive(Clone)]
struct DatabaseUrlParser;

impl TypedValueParser for DatabaseUrlParser {
    type Value = PgConnectOptions;

    fn parse_ref(
        &self,
        _: &Command,
        _: Option<&Arg>,
        url: &OsStr,
    ) -> Result<Self::Value, clap::Error> {
        crate::database::parse_url(&url.to_string_lossy())
            .map_err(|error| clap::Error::raw(ErrorKind::InvalidValue, format!("{error}\n")))
    }
}
