//! The `fairstar` command line: one module per subcommand.

mod print_openapi;
mod serve;

use clap::{Parser, Subcommand};

#[derive(Parser)]
#[command(version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Run the API and the jobs.
    Serve(serve::Arguments),
    /// Print the OpenAPI document.
    PrintOpenapi,
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve(arguments) => serve::run(arguments).await,
            Command::PrintOpenapi => print_openapi::run(),
        }
    }
}

/// Writes `value` to standard output as indented JSON.
fn print_json(value: &impl serde::Serialize) -> anyhow::Result<()> {
    use std::io::Write;

    let json = serde_json::to_string_pretty(value)?;
    Ok(writeln!(std::io::stdout(), "{json}")?)
}
