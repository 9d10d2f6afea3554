//! The AI-like text classifier on generators that it was not trained on.

use std::path::Path;

use analysis::AI_TEXT_THRESHOLD;
use analysis::models::predict_ai_probability;
use anyhow::Result;

use super::{Row, create_row};
use crate::files::{Label, LabelledText, get_base_name, list_files, read_json_lines};
use crate::rate::Rate;

/// A machine text on which the classifier abstains counts as missed.
pub fn measure_ai_text(validation_directory: &Path) -> Result<Vec<Row>> {
    let mut rows = Vec::new();
    for path in list_files(validation_directory)? {
        let texts: Vec<LabelledText> = read_json_lines(&path)?;
        for (label, measure) in [
            (Label::Machine, "AI recall"),
            (Label::Human, "AI flags on human text"),
        ] {
            let rate: Rate = texts
                .iter()
                .filter(|row| row.label == label)
                .map(|row| predict_ai_probability(&row.text) >= Some(AI_TEXT_THRESHOLD))
                .collect();
            if rate.total > 0 {
                rows.push(create_row(
                    format!("{measure}, {}", get_base_name(&path)),
                    rate,
                ));
            }
        }
    }
    Ok(rows)
}
