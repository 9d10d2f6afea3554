//! Finds the topics that one review reports.

use std::ops::Range;

use super::excerpt::{TextRange, build_excerpt};
use super::pattern_index::PatternMatch;
use super::rule_set::{Phrase, RULE_SET};
use super::tokenizer::{Tokens, tokenize_text};
use super::topic::Topic;

/// The highest rating at which weak phrases count.
pub(super) const MAX_LOW_STARS: u8 = 3;
/// A longer match spans filler, such as a run of symbols, rather than a phrase.
const MAX_MATCH_BYTES: usize = 200;
/// In tokens: a highlight that names the problem without covering the whole sentence.
const PREFERRED_MATCH_LENGTH: usize = 4;

/// One review's report of one topic.
#[derive(Clone, Debug, PartialEq, Eq)]
pub struct TopicMention {
    pub topic: Topic,
    /// The sentence with the match. A long sentence is cut, with an ellipsis at each cut.
    pub excerpt: String,
    /// The match in `excerpt`.
    pub matched_range: TextRange,
    /// The match in the review's text; null if only the title reports the topic.
    pub text_range: Option<TextRange>,
    /// Whether the phrase would count at any rating.
    pub is_clear: bool,
    /// The review's rating.
    pub stars: u8,
}

/// Returns at most one mention per topic, in topic order. A match in `text` takes precedence over
/// one in `title`.
pub fn find_topic_mentions(stars: u8, title: &str, text: &str) -> Vec<TopicMention> {
    let rules = &*RULE_SET;
    let has_low_stars = stars <= MAX_LOW_STARS;
    // One search covers both fields, as a cue in one can apply to the other.
    let review = format!("{text}\n{title}");
    let tokens = tokenize_text(&review, &rules.lexicon);
    let is_in_text =
        |found: &PatternMatch<Phrase>| tokens.byte_ranges[found.start].start < text.len();

    let mut matches = rules.phrases.find_matches(&tokens.words);
    matches.retain(|found| {
        (found.value.is_clear || has_low_stars)
            && get_byte_range(&tokens, found).len() <= MAX_MATCH_BYTES
    });
    if matches.is_empty() {
        return Vec::new();
    }
    let suppressions = rules
        .context
        .find_suppressions(&tokens.words, has_low_stars);
    matches.retain(|found| !suppressions.contains(found.value.topic, found.start..found.end));

    matches.sort_by_key(|found| {
        let length_error = (found.end - found.start).abs_diff(PREFERRED_MATCH_LENGTH);
        let Phrase { topic, is_clear } = *found.value;
        (
            topic,
            !is_in_text(found),
            !is_clear,
            length_error,
            found.start,
            found.end,
        )
    });
    matches.dedup_by_key(|found| found.value.topic);

    let build_mention = |found: &PatternMatch<Phrase>| {
        let byte_range = get_byte_range(&tokens, found);
        let (excerpt, matched_range) = build_excerpt(
            &review,
            &tokens,
            rules.context.sentence_end,
            byte_range.clone(),
        );
        TopicMention {
            topic: found.value.topic,
            excerpt,
            matched_range,
            text_range: is_in_text(found).then(|| TextRange::from_byte_range(text, byte_range)),
            is_clear: found.value.is_clear,
            stars,
        }
    };
    matches.iter().map(build_mention).collect()
}

fn get_byte_range(tokens: &Tokens, found: &PatternMatch<Phrase>) -> Range<usize> {
    tokens.byte_ranges[found.start].start..tokens.byte_ranges[found.end - 1].end
}
