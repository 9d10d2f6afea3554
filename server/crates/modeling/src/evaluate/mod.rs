//! Measures the detectors and prints a Markdown table.

mod ai_text;
mod injection;
mod real_reviews;
mod red_flags;

use std::path::Path;

use anyhow::Result;

/// A measure's name and its formatted result.
type Row = (String, String);

fn create_row(measure: impl Into<String>, result: impl ToString) -> Row {
    (measure.into(), result.to_string())
}

pub fn print_evaluation(data_directory: &Path) -> Result<()> {
    let products = real_reviews::read_products(&data_directory.join("reviews"))?;
    let rows = [
        ai_text::measure_ai_text(&data_directory.join("ai-text/validation"))?,
        real_reviews::measure_flags(&products),
        injection::measure_campaigns(&products),
        injection::measure_copies(&products),
        real_reviews::measure_sentiment(&products),
        red_flags::measure_red_flags(&data_directory.join("red-flag-sentences.jsonl"))?,
    ]
    .concat();

    let width = rows
        .iter()
        .map(|(measure, _)| measure.chars().count())
        .max()
        .unwrap_or(0);
    println!(
        "| {:width$} | Result |\n| {:-<width$} | --- |",
        "Measure", ""
    );
    for (measure, result) in rows {
        println!("| {measure:width$} | {result} |");
    }
    Ok(())
}
