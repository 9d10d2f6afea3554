//! Trains the review analysis's text models and evaluates its detectors.
//!
//! `docs/scoring.md` describes the layout of the data directory.

mod evaluate;
mod files;
mod rate;
mod train;

use std::path::PathBuf;

use clap::Parser;

/// Seeds every random choice, so that each command is reproducible.
const SEED: u64 = 2027;

#[derive(Parser)]
#[command(about)]
enum Command {
    /// Trains both text models and overwrites the analysis crate's weight files.
    Train { data_directory: PathBuf },
    /// Prints how the text models do on training sources that they were not trained on.
    CrossValidate { data_directory: PathBuf },
    /// Prints the error rates of the detectors, with the committed weights.
    Evaluate { data_directory: PathBuf },
}

fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Train { data_directory } => train::train_models(&data_directory),
        Command::CrossValidate { data_directory } => train::print_cross_validation(&data_directory),
        Command::Evaluate { data_directory } => evaluate::print_evaluation(&data_directory),
    }
}
