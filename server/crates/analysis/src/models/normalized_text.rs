//! The models' view of a text.

use whichlang::{Lang, detect_language};

use crate::text::{is_apostrophe, truncate_text};

/// The models read this many tokens, which bounds their cost.
const MAX_TOKEN_COUNT: usize = 300;
/// The language is detected from this much text, about 30 words.
const LANGUAGE_SAMPLE_BYTES: usize = 160;
const NUMBER_TOKEN: &str = "0";
/// Stands for any run of sentence-ending marks, such as "..." or "!!".
const REPEATED_MARK_TOKEN: &str = "..";
const SENTENCE_MARKS: [char; 4] = ['.', '!', '?', '…'];
const OTHER_MARKS: [char; 10] = [',', '(', ':', ';', '&', '/', '$', '%', '+', '*'];

/// Lowercase words and punctuation marks, separated by single spaces.
///
/// Case, whitespace, quotes, dashes and final punctuation are dropped: in the training data they
/// show how a text was collected rather than who wrote it.
#[derive(Debug, PartialEq, Eq)]
pub struct NormalizedText(String);

impl NormalizedText {
    pub fn new(text: &str) -> Self {
        let lowercase = truncate_text(text).to_lowercase();
        let mut tokens = split_tokens(&lowercase);
        while tokens.pop_if(|token| is_sentence_end(token)).is_some() {}
        Self(tokens.join(" ").replace(is_apostrophe, "'"))
    }

    pub fn count_words(&self) -> usize {
        self.tokens().filter(|token| is_word(token)).count()
    }

    pub(super) fn is_english(&self) -> bool {
        let start = &self.0[..self.0.floor_char_boundary(LANGUAGE_SAMPLE_BYTES)];
        start.contains(char::is_alphabetic) && detect_language(start) == Lang::Eng
    }

    pub(super) fn tokens(&self) -> impl Iterator<Item = &str> {
        self.0.split_ascii_whitespace()
    }

    pub(super) fn as_bytes(&self) -> &[u8] {
        self.0.as_bytes()
    }
}

pub fn is_word(token: &str) -> bool {
    token.starts_with(char::is_alphanumeric)
}

pub fn is_sentence_end(token: &str) -> bool {
    token.starts_with(SENTENCE_MARKS)
}

fn split_tokens(text: &str) -> Vec<&str> {
    let mut tokens = Vec::new();
    let mut rest = text;
    let mut follows_word = false;
    while let Some(first) = rest.chars().next()
        && tokens.len() < MAX_TOKEN_COUNT
    {
        let remainder = if first.is_alphanumeric() {
            rest.trim_start_matches(|next: char| next.is_alphanumeric() || is_apostrophe(next))
        } else if SENTENCE_MARKS.contains(&first) {
            rest.trim_start_matches(SENTENCE_MARKS)
        } else {
            &rest[first.len_utf8()..]
        };
        let raw_token = &rest[..rest.len() - remainder.len()];
        tokens.extend(match first {
            '0'..='9' => Some(NUMBER_TOKEN),
            _ if first.is_alphanumeric() => Some(raw_token.trim_end_matches(is_apostrophe)),
            '.' | '!' | '?' | '…' if raw_token.len() > 1 => Some(REPEATED_MARK_TOKEN),
            '.' | '!' | '?' => Some(raw_token),
            // A hyphen inside a compound is spelling, not a dash.
            '-' | '‐' | '‑' if follows_word && is_word(remainder) => Some("-"),
            _ => OTHER_MARKS.contains(&first).then_some(raw_token),
        });
        follows_word = first.is_alphanumeric();
        rest = remainder;
    }
    tokens
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_case_whitespace_quotes_dashes_and_final_punctuation() {
        assert_eq!(
            NormalizedText::new("It’s “Fine”—really.\n\nGood  lid!"),
            NormalizedText::new("it's 'fine' - really. good lid")
        );
    }

    #[test]
    fn keeps_inner_punctuation_and_replaces_numbers() {
        let text = NormalizedText::new("Well-made, 25% off!!! Why? Hm… ok");
        assert_eq!(text.0, "well - made , 0 % off .. why ? hm .. ok");
        assert_eq!(text.count_words(), 7);
    }

    #[test]
    fn long_text_is_cut_at_the_token_limit() {
        let text = NormalizedText::new(&"word ".repeat(1_000));
        assert_eq!(text.count_words(), MAX_TOKEN_COUNT);
    }
}
