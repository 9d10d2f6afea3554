//! Splits review text into the normalized words that rules are written in.

use std::ops::Range;

use super::lexicon::{Lexicon, WordId};

/// The token for the end of a sentence or line.
pub const SENTENCE_END: &str = ".";
/// The token for punctuation inside a sentence.
const PAUSE: &str = ",";
/// The token for any number in digits.
const NUMBER: &str = "#";

const LINE_BREAK_TAGS: [&str; 3] = ["<br />", "<br/>", "<br>"];
const ABBREVIATIONS: [&str; 7] = ["approx", "appx", "dr", "mr", "mrs", "ms", "vs"];

/// The tokens of a text. The last one is always `SENTENCE_END`.
#[derive(Default)]
pub struct Tokens {
    pub words: Vec<WordId>,
    /// The byte range of each token. Both tokens of a contraction have the same range.
    pub byte_ranges: Vec<Range<usize>>,
}

pub fn tokenize_text(text: &str, lexicon: &Lexicon) -> Tokens {
    let mut tokens = Tokens::default();
    let mut push_token = |word: &str, byte_range: Range<usize>| {
        tokens.words.push(lexicon.get_id(word));
        tokens.byte_ranges.push(byte_range);
    };
    let mut word = String::new();
    let mut start = 0;
    while let Some(character) = text[start..].chars().next() {
        let rest = &text[start..];
        let mut end = start;
        if character.is_alphabetic() {
            end += read_word(rest, &mut word);
            if let Some(auxiliary) = get_negated_auxiliary(&word) {
                push_token(auxiliary, start..end);
                push_token("not", start..end);
            } else {
                push_token(&word, start..end);
            }
            if text[end..].starts_with('.') && ABBREVIATIONS.contains(&word.as_str()) {
                end += 1;
            }
        } else if character.is_ascii_digit() {
            end += measure_number(rest);
            push_token(NUMBER, start..end);
        } else if let Some(tag_length) = measure_line_break_tag(rest) {
            end += tag_length;
            push_token(SENTENCE_END, start..end);
        } else {
            end += character.len_utf8();
            if let Some(symbol) = normalize_symbol(character, &text[end..]) {
                push_token(symbol, start..end);
            }
        }
        start = end;
    }
    push_token(SENTENCE_END, text.len()..text.len());
    tokens
}

/// Writes the first word of `text` to `word`, in lowercase and without apostrophes, and returns
/// its length in bytes.
fn read_word(text: &str, word: &mut String) -> usize {
    word.clear();
    let mut length = 0;
    for (offset, character) in text.char_indices() {
        if character.is_alphanumeric() {
            word.push(character.to_ascii_lowercase());
            length = offset + character.len_utf8();
        } else if offset > length || !matches!(character, '\'' | '’' | '‘' | '`' | '´') {
            break;
        }
    }
    length
}

/// Returns the length in bytes of the number that starts `text`, such as `1,299.50`.
fn measure_number(text: &str) -> usize {
    let bytes = text.as_bytes();
    let is_digit = |index: usize| bytes.get(index).is_some_and(u8::is_ascii_digit);
    (0..bytes.len())
        .take_while(|&index| {
            is_digit(index) || (matches!(bytes[index], b'.' | b',') && is_digit(index + 1))
        })
        .count()
}

fn measure_line_break_tag(text: &str) -> Option<usize> {
    LINE_BREAK_TAGS.iter().find_map(|tag| {
        let prefix = text.get(..tag.len())?;
        prefix.eq_ignore_ascii_case(tag).then_some(tag.len())
    })
}

/// Returns the token for a character outside words and numbers, or `None` if rules ignore it.
fn normalize_symbol(symbol: char, following_text: &str) -> Option<&'static str> {
    match symbol {
        '.' | '!' | '?' | '…' | '\n' | '\r' | '。' => Some(SENTENCE_END),
        ',' | ';' | ':' | '(' | ')' | '–' | '—' => Some(PAUSE),
        // A hyphen inside a compound ("knock-off") only separates its words.
        '-' if following_text.starts_with([' ', '-']) => Some(PAUSE),
        '$' | '£' | '€' | '₹' => Some("dollars"),
        '%' => Some("percent"),
        '&' => Some("and"),
        _ => None,
    }
}

/// Returns the auxiliary verb of a negative contraction written without its apostrophe.
fn get_negated_auxiliary(word: &str) -> Option<&str> {
    match word {
        "wont" => Some("will"),
        "cant" | "cannot" => Some("can"),
        "aint" => Some("is"),
        "dosent" | "dosnt" | "doesent" => Some("does"),
        "dont" | "doesnt" | "didnt" | "isnt" | "arent" | "wasnt" | "werent" | "hasnt"
        | "havent" | "hadnt" | "wouldnt" | "couldnt" | "shouldnt" => word.strip_suffix("nt"),
        _ => None,
    }
}
