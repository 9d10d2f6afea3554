//! A review's text as a set of word bigrams, without product names.

use std::cmp::Ordering;

use rustc_hash::FxHashSet;

use crate::text::{combine_hashes, hash_word, is_unspaced_script, split_words};

const MIN_WORD_COUNT: usize = 8;
/// In scripts without spaces, this many characters count as one word.
const CHARACTERS_PER_WORD: usize = 3;
/// The Jaccard similarity of near-identical bigram sets.
const MIN_SIMILARITY: f64 = 0.5;
/// Texts rarely share this many bigrams by chance, so a lower similarity suffices. Two copies that
/// each changed a tenth of their source's words have a similarity just under 0.5.
const LONG_MATCH_BIGRAMS: usize = 8;
const MIN_LONG_MATCH_SIMILARITY: f64 = 0.4;
/// A run of this many name-like words is taken for a product name.
const MIN_NAME_WORDS: usize = 3;

/// Sorted, distinct bigram hashes.
pub struct BigramSet(Vec<u32>);

impl BigramSet {
    /// Concatenates two MinHash values, whose permutations depend on `band`.
    pub fn compute_band_key(&self, band: u64) -> u64 {
        let compute_min_hash = |seed: u64| {
            let multiplier = (combine_hashes(seed, seed + 1) >> 32) as u32 | 1;
            let permuted = self.0.iter().map(|hash| hash.wrapping_mul(multiplier));
            u64::from(permuted.fold(u32::MAX, u32::min))
        };
        compute_min_hash(2 * band) << 32 | compute_min_hash(2 * band + 1)
    }

    pub fn is_near_identical(&self, other: &Self) -> bool {
        let shared_count = self.count_shared(other);
        let union_count = self.0.len() + other.0.len() - shared_count;
        let min_similarity = if shared_count >= LONG_MATCH_BIGRAMS {
            MIN_LONG_MATCH_SIMILARITY
        } else {
            MIN_SIMILARITY
        };
        shared_count as f64 / union_count as f64 >= min_similarity
    }

    fn count_shared(&self, other: &Self) -> usize {
        let (mut left, mut right, mut shared_count) = (0, 0, 0);
        while left < self.0.len() && right < other.0.len() {
            let ordering = self.0[left].cmp(&other.0[right]);
            shared_count += usize::from(ordering == Ordering::Equal);
            left += usize::from(ordering != Ordering::Greater);
            right += usize::from(ordering != Ordering::Less);
        }
        shared_count
    }
}

pub struct BigramExtractor {
    title_words: FxHashSet<u64>,
}

struct Word {
    hash: u64,
    is_name_like: bool,
    is_unspaced: bool,
}

impl BigramExtractor {
    pub fn new(product_title: &str) -> Self {
        Self {
            title_words: split_words(product_title).map(hash_word).collect(),
        }
    }

    /// Returns `None` when `text` has under [`MIN_WORD_COUNT`] words besides product names.
    pub fn extract_bigrams(&self, text: &str) -> Option<BigramSet> {
        // In a text where every word is capitalized, capitals do not indicate a name.
        let has_lowercase_word = split_words(text).any(|word| word.starts_with(char::is_lowercase));
        let all_words: Vec<_> = split_words(text)
            .map(|word| self.classify_word(word, has_lowercase_word))
            .collect();
        let words: Vec<_> = all_words
            .chunk_by(|left, right| left.is_name_like && right.is_name_like)
            .filter(|run| run.len() < MIN_NAME_WORDS)
            .flatten()
            .collect();
        let unspaced_count = words.iter().filter(|word| word.is_unspaced).count();
        if words.len() - unspaced_count + unspaced_count / CHARACTERS_PER_WORD < MIN_WORD_COUNT {
            return None;
        }
        let mut bigrams: Vec<_> = words
            .windows(2)
            .map(|pair| (combine_hashes(pair[0].hash, pair[1].hash) >> 32) as u32)
            .collect();
        bigrams.sort_unstable();
        bigrams.dedup();
        Some(BigramSet(bigrams))
    }

    fn classify_word(&self, word: &str, has_lowercase_word: bool) -> Word {
        let hash = hash_word(word);
        let is_capitalized =
            word.starts_with(|first: char| first.is_uppercase() || first.is_numeric());
        Word {
            hash,
            is_name_like: self.title_words.contains(&hash)
                || (is_capitalized && has_lowercase_word),
            is_unspaced: word.ends_with(is_unspaced_script),
        }
    }
}
