//! Training and cross-validation. Both read only `ai-text/train` and the model-labelled reviews.

mod ai_text;
mod corpus;
mod fit;
mod sentiment;

use std::fs;
use std::path::Path;

use analysis::models::LinearModel;
use anyhow::{Context, Result};

const WEIGHTS_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../analysis/weights");

pub fn train_models(data_directory: &Path) -> Result<()> {
    let corpus = corpus::read_corpus(data_directory)?;
    write_model("ai_text.bin", &ai_text::train_model(&corpus)?)?;
    write_model("sentiment.bin", &sentiment::train_model(&corpus))
}

pub fn print_cross_validation(data_directory: &Path) -> Result<()> {
    let corpus = corpus::read_corpus(data_directory)?;
    ai_text::print_cross_validation(&corpus)?;
    sentiment::print_cross_validation(&corpus);
    Ok(())
}

fn write_model(file_name: &str, model: &LinearModel) -> Result<()> {
    let path = Path::new(WEIGHTS_DIRECTORY).join(file_name);
    let bytes = model.to_bytes()?;
    fs::write(&path, &bytes).with_context(|| format!("cannot write {}", path.display()))?;
    println!(
        "{file_name}: {} weights, {} bytes",
        model.weights.len(),
        bytes.len()
    );
    Ok(())
}
