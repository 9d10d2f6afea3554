use anyhow::Context;
use clap::Args;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::config::{DatabaseConfig, ServerConfig, StorefrontConfig};
use crate::database::connect_database;
use crate::jobs::run_jobs;
use crate::routes::serve_api;
use crate::state::AppState;

#[derive(Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    server: ServerConfig,
    #[command(flatten)]
    storefront: StorefrontConfig,
}

pub async fn run(arguments: Arguments) -> anyhow::Result<()> {
    let pool = connect_database(&arguments.database).await?;
    let address = arguments.server.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on LISTEN_ADDRESS {address}"))?;
    let state = AppState::new(arguments.server, &arguments.storefront, pool)?;
    cancel_on_signal(state.shutdown.clone())?;

    tracing::info!(address = %listener.local_addr()?, "listening");
    tokio::try_join!(serve_api(listener, state.clone()), run_jobs(state))?;
    Ok(())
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
