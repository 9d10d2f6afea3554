//! The `fairstar` command line: one module per subcommand.

mod analyze_reviews;
mod check_prices;
mod import_prices;
mod import_reviews;
mod input_file;
mod parse_page;
mod print_openapi;
mod serve;

use std::io::Write;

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
    Serve(Box<serve::Arguments>),
    /// Print the OpenAPI document.
    PrintOpenapi,
    /// Print what the parser reads from a saved product page.
    ParsePage(parse_page::Arguments),
    /// Print the analysis of a review file as one product, without a database.
    AnalyzeReviews(analyze_reviews::Arguments),
    /// Add the reviews in a file to the database.
    ImportReviews(import_reviews::Arguments),
    /// Add the prices in a CSV file to a product's history.
    ImportPrices(import_prices::Arguments),
    /// Check the price of every watched product now, then exit.
    CheckPrices(check_prices::Arguments),
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        match self.command {
            Command::Serve(arguments) => serve::run(*arguments).await,
            Command::PrintOpenapi => print_openapi::run(),
            Command::ParsePage(arguments) => parse_page::run(arguments),
            Command::AnalyzeReviews(arguments) => analyze_reviews::run(arguments),
            Command::ImportReviews(arguments) => import_reviews::run(arguments).await,
            Command::ImportPrices(arguments) => import_prices::run(arguments).await,
            Command::CheckPrices(arguments) => check_prices::run(arguments).await,
        }
    }
}

/// Writes `value` to standard output as indented JSON.
fn print_json(value: &impl serde::Serialize) -> anyhow::Result<()> {
    let json = serde_json::to_string_pretty(value)?;
    Ok(writeln!(std::io::stdout(), "{json}")?)
}
