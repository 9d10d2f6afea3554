//! Settings, read from environment variables or flags and validated at start.

use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;

use clap::{Args, value_parser};
use ipnet::IpNet;
use lettre::message::{Mailbox, Mailboxes};
use tokio_cron_scheduler::Job;
use url::Url;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of this process's connection pool.
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u32).range(2..))]
    pub database_max_connections: u32,
}

#[derive(Args, Clone)]
pub struct StorefrontConfig {
    /// If set, every store request goes to {gateway}/{host}{path} instead of the real store.
    #[arg(long, env, value_parser = parse_http_url)]
    pub storefront_gateway_url: Option<Url>,

    /// Page requests per second and marketplace, across all instances.
    #[arg(long, env, default_value_t = 1.0, value_parser = parse_request_rate)]
    pub storefront_requests_per_second: f64,

    /// First pause of a marketplace after repeated blocks. 0 disables pausing.
    #[arg(long, env, default_value_t = 60)]
    pub storefront_block_pause_seconds: u16,
}

#[derive(Args, Clone)]
pub struct ServerConfig {
    /// Address and port of the HTTP API.
    #[arg(long, env, default_value = "127.0.0.1:4000")]
    pub listen_address: SocketAddr,

    /// Address and port of the Prometheus metrics. Unset means that none are collected.
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,

    /// When to look for due price checks and incidents: a cron expression, seconds first.
    #[arg(long, env, default_value = "0 * * * * *", value_parser = parse_schedule)]
    pub job_schedule: String,

    /// Comma-separated addresses or networks of the proxies whose X-Forwarded-For is trusted.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// New devices per client address and hour.
    #[arg(long, env, default_value_t = 60, value_parser = value_parser!(i32).range(1..))]
    pub max_registrations_per_hour: i32,

    /// Checks that need a store request, per device and hour.
    #[arg(long, env, default_value_t = 60, value_parser = value_parser!(i32).range(1..))]
    pub max_checks_per_hour: i32,

    /// The same checks, per client address and hour.
    #[arg(long, env, default_value_t = 600, value_parser = value_parser!(i32).range(1..))]
    pub max_address_checks_per_hour: i32,

    /// Open WebSockets per instance.
    #[arg(long, env, default_value_t = 10_000, value_parser = value_parser!(u32).range(1..))]
    pub max_sockets: u32,

    /// Open WebSockets per device and instance.
    #[arg(long, env, default_value_t = 8, value_parser = value_parser!(u32).range(1..))]
    pub max_sockets_per_device: u32,

    /// Directory of the cached product images.
    #[arg(long, env, default_value = "image-cache")]
    pub image_cache_directory: PathBuf,

    /// Size limit of the image cache.
    #[arg(long, env, default_value_t = 512, value_parser = value_parser!(u32).range(1..))]
    pub image_cache_megabytes: u32,
}

/// Either all three settings or none.
#[derive(Args, Clone)]
#[group(requires_all = ["smtp_url", "mail_from", "mail_to"])]
pub struct MailConfig {
    /// The server for mail to the operator, such as smtps://user:password@smtp.example.com.
    #[arg(long, env, hide_env_values = true, required = false)]
    pub smtp_url: String,

    /// The sender of that mail.
    #[arg(long, env, required = false)]
    pub mail_from: Mailbox,

    /// Its comma-separated recipients.
    #[arg(long, env, required = false)]
    pub mail_to: Mailboxes,
}

fn parse_schedule(text: &str) -> Result<String, &'static str> {
    Job::new(text, |_, _| {})
        .map(|_| text.to_owned())
        .map_err(|_| "expected a cron expression with six fields, such as \"0 * * * * *\"")
}

fn parse_http_url(text: &str) -> Result<Url, &'static str> {
    Url::parse(text)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or("expected an http or https URL")
}

fn parse_request_rate(text: &str) -> Result<f64, &'static str> {
    text.parse()
        .ok()
        .filter(|rate| (0.1..=100_000.0).contains(rate))
        .ok_or("expected a number from 0.1 to 100000")
}

fn parse_network(text: &str) -> Result<IpNet, &'static str> {
    let text = text.trim();
    text.parse()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| "expected an IP address or a network such as 10.0.0.0/8")
}
