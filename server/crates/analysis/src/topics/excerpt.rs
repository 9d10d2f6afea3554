//! The quoted sentence around a match.

use std::ops::Range;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::lexicon::WordId;
use super::tokenizer::Tokens;

/// A longer sentence is cut around the match.
const MAX_EXCERPT_BYTES: usize = 200;
/// The context kept on each side of a match that is too long for `MAX_EXCERPT_BYTES`.
const MIN_CONTEXT_BYTES: usize = 20;
const ELLIPSIS: &str = "…";

/// A half-open range of UTF-16 code units, as JavaScript indexes strings.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
pub struct TextRange {
    pub start: usize,
    pub end: usize,
}

impl TextRange {
    pub(super) fn from_byte_range(text: &str, byte_range: Range<usize>) -> Self {
        let start = text[..byte_range.start].encode_utf16().count();
        Self {
            start,
            end: start + text[byte_range].encode_utf16().count(),
        }
    }
}

/// Returns the sentence of `text` that contains the bytes `matched`, and the match's range in it.
pub fn build_excerpt(
    text: &str,
    tokens: &Tokens,
    sentence_end: WordId,
    matched: Range<usize>,
) -> (String, TextRange) {
    let sentence = find_sentence(text, tokens, sentence_end, &matched);
    let mut before = trim_leading_symbols(&text[sentence.start..matched.start]);
    let mut after = text[matched.end..sentence.end].trim_end();
    let (mut prefix, mut suffix) = ("", "");

    // Each side gets half of the budget, plus whatever the other side does not use.
    let budget = MAX_EXCERPT_BYTES
        .saturating_sub(matched.len())
        .max(2 * MIN_CONTEXT_BYTES);
    let before_budget = budget - after.len().min(budget / 2);
    if before.len() > before_budget {
        let tail = &before[before.ceil_char_boundary(before.len() - before_budget)..];
        before = tail
            .split_once(' ')
            .map_or(tail, |(_, words)| words.trim_start());
        prefix = ELLIPSIS;
    }
    let after_budget = budget - before.len();
    if after.len() > after_budget {
        let head = &after[..after.floor_char_boundary(after_budget)];
        after = head
            .rsplit_once(' ')
            .map_or(head, |(words, _)| words.trim_end());
        suffix = ELLIPSIS;
    }

    let start = prefix.len() + before.len();
    let excerpt = [prefix, before, &text[matched.clone()], after, suffix].concat();
    let range = TextRange::from_byte_range(&excerpt, start..start + matched.len());
    (excerpt, range)
}

/// Returns the byte range of the sentence around `matched`, with its final punctuation mark.
fn find_sentence(
    text: &str,
    tokens: &Tokens,
    sentence_end: WordId,
    matched: &Range<usize>,
) -> Range<usize> {
    let mut start = 0;
    for (&word, token) in tokens.words.iter().zip(&tokens.byte_ranges) {
        if word != sentence_end {
            continue;
        }
        if token.end <= matched.start {
            start = token.end;
        } else if token.start >= matched.end {
            let is_line_break_tag = text[token.clone()].starts_with('<');
            return start..if is_line_break_tag {
                token.start
            } else {
                token.end
            };
        }
    }
    start..text.len()
}

/// Drops a bullet or the previous sentence's closing quote, but not a symbol attached to a word.
fn trim_leading_symbols(text: &str) -> &str {
    let first_word_start = text.find(char::is_alphanumeric).unwrap_or(text.len());
    let symbols = text[..first_word_start].trim_end_matches(|symbol: char| !symbol.is_whitespace());
    &text[symbols.len()..]
}
