use std::net::SocketAddr;

use anyhow::Context;
use clap::Args;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::config::{DatabaseConfig, MailConfig, ServerConfig, StorefrontConfig};
use crate::database::connect_database;
use crate::jobs::run_jobs;
use crate::routes::{serve_api, serve_metrics};
use crate::services::mail::Mailer;
use crate::services::metrics::install_recorder;
use crate::state::AppState;

#[derive(Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    server: ServerConfig,
    #[command(flatten)]
    storefront: StorefrontConfig,
    #[command(flatten)]
    mail: Option<MailConfig>,
}

pub async fn run(arguments: Arguments) -> anyhow::Result<()> {
    let mailer = arguments.mail.map(Mailer::new).transpose()?;
    analysis::load_detectors();
    let pool = connect_database(&arguments.database).await?;
    let state = AppState::new(arguments.server, &arguments.storefront, pool)?;
    cancel_on_signal(state.shutdown.clone())?;

    if let Some(address) = state.config.metrics_address {
        let listener = bind_listener("METRICS_ADDRESS", address).await?;
        tracing::info!(address = %listener.local_addr()?, "serving metrics");
        tokio::spawn(serve_metrics(listener, state.clone(), install_recorder()?));
    }
    let listener = bind_listener("LISTEN_ADDRESS", state.config.listen_address).await?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    tokio::try_join!(serve_api(listener, state.clone()), run_jobs(state, mailer))?;
    Ok(())
}

async fn bind_listener(setting_name: &str, address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {setting_name} {address}"))
}

fn cancel_on_signal(shutdown: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
        shutdown.cancel();
    });
    Ok(())
}
