//! The text sentiment model. Retrain it after any change to its features.

use std::sync::LazyLock;

use super::features::{FeatureGroup, FeatureKind, Features, hash_ngrams, hash_sequence};
use super::linear_model::LinearModel;
use super::normalized_text::{NormalizedText, is_word};

/// Text overrules 4 or 5 stars only below this probability of being positive.
const CONFIDENT_NEGATIVE_PROBABILITY: f64 = 0.01;
/// Negative training reviews are scarce, so the fitted model leans positive on new text.
const BALANCING_OFFSET: f32 = -0.3;
const NEGATIONS: [&str; 14] = [
    "not", "no", "never", "nothing", "without", "hardly", "barely", "cannot", "cant", "dont",
    "doesnt", "didnt", "wont", "isnt",
];
/// A negation applies to this many following words of its clause.
const NEGATION_SCOPE_WORDS: usize = 4;
/// The store gives these titles to reviews whose author wrote none.
const GENERATED_TITLES: [&str; 5] = [
    "one star",
    "two stars",
    "three stars",
    "four stars",
    "five stars",
];

pub(super) static MODEL: LazyLock<LinearModel> = LazyLock::new(|| {
    LinearModel::from_bytes(include_bytes!("../../weights/sentiment.bin"))
        .expect("weights/sentiment.bin is a weight file")
});

/// The stars decide, except that text decides 3 stars and clearly negative text overrules more.
pub fn is_review_positive(stars: u8, title: &str, text: &str) -> bool {
    if stars <= 2 {
        return false;
    }
    let text = normalize_review(title, text);
    let probability = MODEL.predict_probability(&extract_sentiment_features(&text));
    // Language detection is costly, so it runs only when the text would change the result.
    if stars == 3 {
        probability >= 0.5 && text.is_english()
    } else {
        probability >= CONFIDENT_NEGATIVE_PROBABILITY || !text.is_english()
    }
}

/// Returns `None` when the review has no words or is not English.
pub fn predict_positive_probability(title: &str, text: &str) -> Option<f64> {
    let text = normalize_review(title, text);
    text.is_english()
        .then(|| MODEL.predict_probability(&extract_sentiment_features(&text)))
}

fn normalize_review(title: &str, text: &str) -> NormalizedText {
    let title = title.trim();
    let is_generated = GENERATED_TITLES
        .iter()
        .any(|generated| title.eq_ignore_ascii_case(generated));
    if title.is_empty() || is_generated {
        NormalizedText::new(text)
    } else {
        NormalizedText::new(&format!(
            "{}. {text}",
            title.trim_end_matches(['.', '!', '?'])
        ))
    }
}

pub fn extract_sentiment_features(text: &NormalizedText) -> Features {
    let words: Vec<_> = text
        .tokens()
        .map(|token| hash_sequence(token.as_bytes()))
        .collect();
    Features {
        groups: vec![
            FeatureGroup::new(FeatureKind::Word, 1.0, mark_negated_words(text, &words)),
            FeatureGroup::new(FeatureKind::WordPair, 1.0, hash_ngrams(&words, 2)),
        ],
        logit_offset: BALANCING_OFFSET,
    }
}

/// Gives a word in the scope of a negation a different hash, so "not good" does not count as "good".
fn mark_negated_words(text: &NormalizedText, word_hashes: &[u64]) -> Vec<u64> {
    let mut remaining_scope: usize = 0;
    let mark_word = |(token, &hash): (&str, &u64)| {
        let is_negated = remaining_scope > 0;
        remaining_scope = if token.ends_with("n't") || NEGATIONS.contains(&token) {
            NEGATION_SCOPE_WORDS
        } else if !is_word(token) || token == "but" {
            0
        } else {
            remaining_scope.saturating_sub(1)
        };
        hash_sequence(&[hash, is_negated.into()])
    };
    text.tokens().zip(word_hashes).map(mark_word).collect()
}
