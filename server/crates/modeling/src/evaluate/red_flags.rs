//! The red-flag phrases on labelled sentences.

use std::path::Path;

use analysis::{Topic, find_topic_mentions};
use anyhow::Result;
use serde::Deserialize;

use super::{Row, create_row};
use crate::files::read_json_lines;
use crate::rate::Rate;

/// The rating of a sentence whose source gives none.
const DEFAULT_STARS: u8 = 3;

#[derive(Deserialize)]
struct LabelledSentence {
    text: String,
    stars: Option<u8>,
    topics: Vec<Topic>,
    ambiguous: bool,
}

/// Counts pairs of an unambiguous sentence and a topic.
pub fn measure_red_flags(sentences_path: &Path) -> Result<Vec<Row>> {
    let sentences: Vec<LabelledSentence> = read_json_lines(sentences_path)?;
    let (mut correct, mut found) = (Vec::new(), Vec::new());
    for sentence in sentences.iter().filter(|sentence| !sentence.ambiguous) {
        let mentions =
            find_topic_mentions(sentence.stars.unwrap_or(DEFAULT_STARS), "", &sentence.text);
        let reported: Vec<_> = mentions.iter().map(|mention| mention.topic).collect();
        correct.extend(reported.iter().map(|topic| sentence.topics.contains(topic)));
        found.extend(sentence.topics.iter().map(|topic| reported.contains(topic)));
    }
    Ok(vec![
        create_row(
            "Red-flag precision, unambiguous sentences",
            Rate::from_iter(correct),
        ),
        create_row(
            "Red-flag recall, unambiguous sentences",
            Rate::from_iter(found),
        ),
    ])
}
