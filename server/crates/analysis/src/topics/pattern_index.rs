//! Searches a text for hundreds of patterns at once.
//!
//! A pattern is tried at a token only if it can begin with that word and the rest of the sentence
//! contains the words that it requires. Both tests run on 64 patterns at a time, as bit masks.

use super::lexicon::WordId;
use super::pattern::{Pattern, iterate_bits};

/// How many of a pattern's required word sets are tested before the pattern is tried.
const REQUIREMENT_COUNT: usize = 3;

pub struct PatternIndex<T> {
    blocks: Vec<Block<T>>,
    sentence_end: WordId,
}

/// A match of the tokens `start..end`.
pub struct PatternMatch<'a, T> {
    pub value: &'a T,
    pub start: usize,
    pub end: usize,
}

/// Up to 64 patterns with their values.
struct Block<T> {
    entries: Vec<(Pattern, T)>,
    masks_by_word: Vec<WordMasks>,
}

/// The roles of one word in a block: bit `n` stands for entry `n`.
#[derive(Clone, Copy, Default)]
struct WordMasks {
    begins: u64,
    satisfies: [u64; REQUIREMENT_COUNT],
}

impl<T: Copy> PatternIndex<T> {
    /// A pattern may contain `sentence_end` only as its last word.
    pub fn new(entries: Vec<(Pattern, T)>, sentence_end: WordId) -> Self {
        // Alternatives are indexed one by one, as each has requirements of its own.
        let mut alternatives = entries.into_iter().flat_map(|(pattern, value)| {
            pattern
                .into_alternatives()
                .into_iter()
                .map(move |pattern| (pattern, value))
        });
        let mut blocks = Vec::new();
        loop {
            let entries: Vec<_> = alternatives.by_ref().take(u64::BITS as usize).collect();
            if entries.is_empty() {
                return Self {
                    blocks,
                    sentence_end,
                };
            }
            blocks.push(Block::new(entries));
        }
    }

    /// Returns every match of every pattern, including overlapping ones, in no particular order.
    pub fn find_matches(&self, words: &[WordId]) -> Vec<PatternMatch<'_, T>> {
        let mut matches = Vec::new();
        for block in &self.blocks {
            // The scan runs backward, so that `satisfied` covers the rest of the sentence.
            let mut satisfied = [0; REQUIREMENT_COUNT];
            for (start, &word) in words.iter().enumerate().rev() {
                if word == self.sentence_end {
                    satisfied = [0; REQUIREMENT_COUNT];
                }
                let Some(masks) = block.masks_by_word.get(word) else {
                    continue;
                };
                let mut candidates = masks.begins;
                for (satisfied, satisfies) in satisfied.iter_mut().zip(masks.satisfies) {
                    *satisfied |= satisfies;
                    candidates &= *satisfied;
                }
                for entry_index in iterate_bits(candidates) {
                    let (pattern, value) = &block.entries[entry_index];
                    let ends = pattern.find_ends(words, start);
                    matches.extend(ends.map(|end| PatternMatch { value, start, end }));
                }
            }
        }
        matches
    }
}

impl<T> Block<T> {
    fn new(entries: Vec<(Pattern, T)>) -> Self {
        let mut masks_by_word = Vec::new();
        for (entry_index, (pattern, _)) in entries.iter().enumerate() {
            let mut first_words = Vec::new();
            pattern.collect_first_words(&mut first_words);
            for word in first_words {
                get_or_insert_masks(&mut masks_by_word, word).begins |= 1 << entry_index;
            }
            // The last sets say the most that `first_words` does not. A short list repeats.
            let required_sets = pattern.list_required_sets();
            for (slot, set) in (0..REQUIREMENT_COUNT).zip(required_sets.iter().rev().cycle()) {
                for &word in set {
                    get_or_insert_masks(&mut masks_by_word, word).satisfies[slot] |=
                        1 << entry_index;
                }
            }
        }
        Self {
            entries,
            masks_by_word,
        }
    }
}

fn get_or_insert_masks(masks_by_word: &mut Vec<WordMasks>, word: WordId) -> &mut WordMasks {
    if masks_by_word.len() <= word {
        masks_by_word.resize(word + 1, WordMasks::default());
    }
    &mut masks_by_word[word]
}
