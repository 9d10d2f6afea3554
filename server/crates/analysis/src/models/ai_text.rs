//! The AI-like text classifier. Retrain it after any change to its features.

use std::sync::LazyLock;

use rustc_hash::{FxBuildHasher, FxHashSet};

use super::features::{FeatureGroup, FeatureKind, Features, hash_ngrams, hash_sequence};
use super::linear_model::LinearModel;
use super::normalized_text::{NormalizedText, is_sentence_end, is_word};

/// The classifier abstains on shorter texts.
pub const MIN_AI_TEXT_WORDS: usize = 15;
/// The logit gains this much per natural logarithm of the word count. Short human texts score more
/// erratically, and without this term they would take nearly all false flags.
const LENGTH_COEFFICIENT: f32 = 1.0;
const MAX_LENGTH_TERM_WORDS: usize = 120;
/// Words up to this length keep their identity in a shape: they are mostly function words.
const MAX_FUNCTION_WORD_BYTES: usize = 3;

pub(super) static MODEL: LazyLock<LinearModel> = LazyLock::new(|| {
    LinearModel::from_bytes(include_bytes!("../../weights/ai_text.bin"))
        .expect("weights/ai_text.bin is a weight file")
});

/// Returns `None` when `text` has under [`MIN_AI_TEXT_WORDS`] words or is not English.
pub fn predict_ai_probability(text: &str) -> Option<f64> {
    let text = NormalizedText::new(text);
    (text.count_words() >= MIN_AI_TEXT_WORDS && text.is_english())
        .then(|| MODEL.predict_probability(&extract_ai_text_features(&text)))
}

pub fn extract_ai_text_features(text: &NormalizedText) -> Features {
    let tokens: Vec<_> = text.tokens().collect();
    let words: Vec<_> = tokens
        .iter()
        .map(|token| hash_sequence(token.as_bytes()))
        .collect();
    let shapes: Vec<_> = tokens.iter().map(|token| hash_shape(token)).collect();
    let shape_ngrams = [2, 3]
        .into_iter()
        .flat_map(|length| hash_ngrams(&shapes, length));
    let word_count = text.count_words().clamp(1, MAX_LENGTH_TERM_WORDS);
    Features {
        groups: vec![
            FeatureGroup::new(FeatureKind::WordPair, 0.9, hash_ngrams(&words, 2)),
            FeatureGroup::new(FeatureKind::Word, 0.5, words),
            FeatureGroup::new(FeatureKind::Characters, 1.0, hash_character_ngrams(text)),
            FeatureGroup::new(FeatureKind::Shape, 0.8, shape_ngrams),
            FeatureGroup::new(FeatureKind::Style, 1.5, hash_style_measures(&tokens)),
        ],
        logit_offset: LENGTH_COEFFICIENT * (word_count as f32).ln(),
    }
}

/// Character 4-grams generalize over inflections and misspellings.
fn hash_character_ngrams(text: &NormalizedText) -> impl Iterator<Item = u64> {
    text.as_bytes()
        .array_windows()
        .map(|&window| u32::from_le_bytes(window).into())
}

/// Reduces a content word to its length class and suffix, so that shape n-grams describe syntax
/// whatever the product.
fn hash_shape(token: &str) -> u64 {
    if token.len() <= MAX_FUNCTION_WORD_BYTES {
        return hash_sequence(token.as_bytes());
    }
    let suffix_class = ["ly", "ed", "ng", "s"]
        .iter()
        .take_while(|suffix| !token.ends_with(*suffix))
        .count();
    hash_sequence(&[(token.len() / 3).min(3) as u64, suffix_class as u64])
}

#[derive(Clone, Copy)]
enum StyleMeasure {
    SentenceLength,
    SentenceLengthPair,
    CommaCount,
    TokenLength,
    Punctuation,
    RepeatedWordLength,
}

/// Lists bucketed measures of rhythm and vocabulary, one item per occurrence.
fn hash_style_measures(tokens: &[&str]) -> Vec<u64> {
    let mut hashes = Vec::with_capacity(2 * tokens.len());
    let mut add_measure = |measure: StyleMeasure, bucket: usize| {
        hashes.push(hash_sequence(&[measure as u64, bucket as u64]));
    };

    let mut previous_length = 0;
    for sentence in tokens.split(|token| is_sentence_end(token)) {
        // Two buckets per doubling of the length.
        let length = (sentence.len() + 1).pow(2).ilog2() as usize;
        let comma_count = sentence.iter().filter(|token| **token == ",").count();
        add_measure(StyleMeasure::SentenceLength, length);
        add_measure(
            StyleMeasure::SentenceLengthPair,
            previous_length << 8 | length,
        );
        add_measure(StyleMeasure::CommaCount, comma_count.min(4));
        previous_length = length;
    }

    let mut seen_words = FxHashSet::with_capacity_and_hasher(tokens.len(), FxBuildHasher);
    for token in tokens {
        add_measure(StyleMeasure::TokenLength, token.len().min(13));
        if !is_word(token) {
            add_measure(
                StyleMeasure::Punctuation,
                token.bytes().map(usize::from).sum(),
            );
        } else if !seen_words.insert(token) {
            add_measure(StyleMeasure::RepeatedWordLength, token.len().min(6));
        }
    }
    hashes
}
