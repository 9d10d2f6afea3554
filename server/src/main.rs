use std::io::{IsTerminal, stderr};
use std::process::ExitCode;

use clap::Parser;
use fairstar::cli::Cli;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

const LIBRARY_LOG_DIRECTIVES: [&str; 4] = [
    // Logs frame contents, which include the device ID, at its verbose levels.
    "tungstenite=off",
    // These report routine events, such as each misplaced tag in a page.
    "html5ever=error",
    "sqlx::postgres::notice=warn",
    "tokio_cron_scheduler=warn",
];

#[tokio::main]
async fn main() -> ExitCode {
    let cli = Cli::parse();
    init_logging();
    match cli.run().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

fn init_logging() {
    let mut filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    for directive in LIBRARY_LOG_DIRECTIVES {
        filter = filter.add_directive(directive.parse().expect("the directive is valid"));
    }
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(stderr)
        .with_ansi(stderr().is_terminal())
        .init();
}
