//! The training reviews.

use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use xxhash_rust::xxh3::xxh3_64;

use crate::files::{Label, LabelledText, get_base_name, list_files, read_json_lines};

pub const FOLD_COUNT: u64 = 3;
const MODEL_LABELLED_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/model-labelled");
const MODEL_LABELLED_SOURCE: &str = "model-labelled";

pub struct Document {
    pub text: String,
    pub label: Label,
    pub stars: Option<u8>,
    /// The data set and the generator.
    pub source: String,
    /// Below [`FOLD_COUNT`], and equal for all documents of a group.
    pub fold: u64,
}

pub fn read_corpus(data_directory: &Path) -> Result<Vec<Document>> {
    let mut corpus = Vec::new();
    for path in list_files(&data_directory.join("ai-text/train"))? {
        let rows: Vec<LabelledText> = read_json_lines(&path)?;
        corpus.extend(rows.into_iter().map(|row| Document {
            source: format!("{}/{}", get_base_name(&path), row.generator),
            fold: assign_fold(&row.group_id),
            text: row.text,
            label: row.label,
            stars: row.stars,
        }));
    }
    corpus.extend(read_model_labelled_reviews()?);
    Ok(corpus)
}

fn assign_fold(group_id: &str) -> u64 {
    xxh3_64(group_id.as_bytes()) % FOLD_COUNT
}

/// Reads the machine reviews that were written for this project, one file per style.
fn read_model_labelled_reviews() -> Result<Vec<Document>> {
    let mut documents = Vec::new();
    for path in list_files(Path::new(MODEL_LABELLED_DIRECTORY))? {
        let content =
            fs::read_to_string(&path).with_context(|| format!("cannot read {}", path.display()))?;
        for (line, line_number) in content.lines().zip(1..) {
            documents.push(parse_model_labelled_line(line).with_context(|| {
                format!(
                    "{}:{line_number}: expected stars from 1 to 5, a space and the text",
                    path.display()
                )
            })?);
        }
    }
    Ok(documents)
}

fn parse_model_labelled_line(line: &str) -> Option<Document> {
    let (stars, text) = line.split_once(' ')?;
    let stars = stars.parse().ok().filter(|stars| (1..=5).contains(stars))?;
    Some(Document {
        text: text.to_owned(),
        label: Label::Machine,
        stars: Some(stars),
        source: MODEL_LABELLED_SOURCE.to_owned(),
        fold: assign_fold(text),
    })
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use super::*;

    #[test]
    fn model_labelled_reviews_parse_and_are_distinct() {
        let documents = read_model_labelled_reviews().unwrap();
        let texts: HashSet<_> = documents.iter().map(|document| &document.text).collect();
        assert_eq!(texts.len(), documents.len());
    }

    #[test]
    fn line_without_valid_stars_is_rejected() {
        assert!(parse_model_labelled_line("10 out of 10").is_none());
    }
}
