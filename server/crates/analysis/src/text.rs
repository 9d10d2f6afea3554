//! Text handling that all detectors share.

use xxhash_rust::xxh3::xxh3_64;

/// Bounds the cost of one title or text. Only this prefix is analysed.
const MAX_TEXT_BYTES: usize = 20_000;

pub fn truncate_text(text: &str) -> &str {
    &text[..text.floor_char_boundary(MAX_TEXT_BYTES)]
}

/// Hashes the lowercased letters and digits of `text`, so that one review has the same fingerprint
/// in every source. Fingerprints are stored: the value must not change between releases.
pub fn compute_text_fingerprint(text: &str) -> i64 {
    let mut normalized = truncate_text(text).to_lowercase();
    normalized.retain(char::is_alphanumeric);
    xxh3_64(normalized.as_bytes()).cast_signed()
}

/// Splits `text` into runs of letters and digits, keeping contractions whole. In scripts that are
/// written without spaces, each character is an item.
pub fn split_words(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| !character.is_alphanumeric() && !is_apostrophe(character))
        .flat_map(|run| run.split_inclusive(is_unspaced_script))
        .map(|word| word.trim_matches(is_apostrophe))
        .filter(|word| !word.is_empty())
}

/// Hashes `word`, ignoring case and apostrophes.
pub fn hash_word(word: &str) -> u64 {
    word.chars()
        .filter(|character| !is_apostrophe(*character))
        .flat_map(char::to_lowercase)
        .fold(0, |hash, character| combine_hashes(hash, character.into()))
}

/// Hashes an ordered pair.
pub fn combine_hashes(first: u64, second: u64) -> u64 {
    const GOLDEN_RATIO: u64 = 0x9E37_79B9_7F4A_7C15;
    (first.rotate_left(26) ^ second).wrapping_mul(GOLDEN_RATIO)
}

pub fn is_apostrophe(character: char) -> bool {
    matches!(character, '\'' | '’' | '‘' | '`' | '´')
}

/// True for Thai, Lao, kana and Han characters.
pub fn is_unspaced_script(character: char) -> bool {
    matches!(character, '\u{0E00}'..='\u{0EFF}' | '\u{3040}'..='\u{9FFF}')
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn fingerprint_ignores_case_punctuation_and_whitespace() {
        assert_eq!(
            compute_text_fingerprint("It’s  GREAT,\nreally!"),
            compute_text_fingerprint("it's great really")
        );
    }

    #[test]
    fn fingerprint_distinguishes_non_latin_texts() {
        assert_ne!(
            compute_text_fingerprint("とても良い"),
            compute_text_fingerprint("とても悪い")
        );
    }

    #[test]
    fn fingerprint_value_is_stable() {
        assert_eq!(
            compute_text_fingerprint("A sturdy kettle."),
            -4_592_366_450_742_824_807
        );
    }

    #[test]
    fn words_keep_contractions_and_split_unspaced_scripts() {
        let words: Vec<_> = split_words("'It won’t fit.Sad' 良い").collect();
        assert_eq!(words, ["It", "won’t", "fit", "Sad", "良", "い"]);
    }

    #[test]
    fn truncation_ends_on_a_character_boundary() {
        assert_eq!(truncate_text(&"良".repeat(10_000)).len(), 19_998);
    }
}
