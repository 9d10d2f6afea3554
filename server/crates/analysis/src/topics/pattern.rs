//! Patterns over word sequences, matched without backtracking.
//!
//! The syntax has no unbounded repetition, so a search is linear in the length of the text.

use std::iter;

use super::lexicon::{WordId, WordSet};

/// A set of token offsets from the start of a match: bit `n` stands for offset `n`.
type OffsetBits = u64;

#[derive(Clone)]
pub enum Pattern {
    /// One word of the set.
    Word(WordSet),
    Sequence(Vec<Pattern>),
    Choice(Vec<Pattern>),
    Optional(Box<Pattern>),
    /// Up to `max_length` words, none of them in `stop_words`.
    Gap {
        max_length: u8,
        stop_words: WordSet,
    },
    /// Consumes nothing; requires the start of the text or a previous word of the set.
    After(WordSet),
    /// Consumes nothing; requires a next word of the set.
    Before(WordSet),
    /// Consumes nothing; requires that the pattern does not match here.
    Not(Box<Pattern>),
}

impl Pattern {
    /// Returns the exclusive end index of each match that begins at `start`, in ascending order.
    pub fn find_ends(&self, words: &[WordId], start: usize) -> impl Iterator<Item = usize> {
        iterate_offsets(self.advance_offsets(words, start, 1)).map(move |offset| start + offset)
    }

    /// Appends the words that can begin a match, and returns whether the pattern can match
    /// without consuming one of them.
    pub fn collect_first_words(&self, first_words: &mut Vec<WordId>) -> bool {
        match self {
            Self::Word(set) => {
                first_words.extend(set.iter());
                false
            }
            Self::Sequence(items) => items
                .iter()
                .all(|item| item.collect_first_words(first_words)),
            Self::Choice(options) => {
                let mut is_nullable = false;
                for option in options {
                    is_nullable |= option.collect_first_words(first_words);
                }
                is_nullable
            }
            Self::Optional(item) => {
                item.collect_first_words(first_words);
                true
            }
            Self::Gap { .. } | Self::After(_) | Self::Before(_) | Self::Not(_) => true,
        }
    }

    /// Returns the offsets at which the pattern can end when it begins at any of `offsets`.
    fn advance_offsets(&self, words: &[WordId], start: usize, offsets: OffsetBits) -> OffsetBits {
        let select_by_next_word = |offsets, set: &WordSet| {
            filter_offsets(offsets, |offset| {
                words
                    .get(start + offset)
                    .is_some_and(|&word| set.contains(word))
            })
        };
        match self {
            Self::Word(set) => select_by_next_word(offsets, set) << 1,
            Self::Sequence(items) => items
                .iter()
                .try_fold(offsets, |offsets, item| {
                    Some(item.advance_offsets(words, start, offsets)).filter(|&ends| ends != 0)
                })
                .unwrap_or(0),
            Self::Choice(options) => options.iter().fold(0, |ends, option| {
                ends | option.advance_offsets(words, start, offsets)
            }),
            Self::Optional(item) => offsets | item.advance_offsets(words, start, offsets),
            Self::Gap {
                max_length,
                stop_words,
            } => {
                let mut frontier = offsets;
                let mut ends = offsets;
                for _ in 0..*max_length {
                    frontier = filter_offsets(frontier, |offset| {
                        words
                            .get(start + offset)
                            .is_some_and(|&word| !stop_words.contains(word))
                    }) << 1;
                    ends |= frontier;
                }
                ends
            }
            Self::After(set) => filter_offsets(offsets, |offset| {
                words[..start + offset]
                    .last()
                    .is_none_or(|&word| set.contains(word))
            }),
            Self::Before(set) => select_by_next_word(offsets, set),
            Self::Not(item) => filter_offsets(offsets, |offset| {
                item.advance_offsets(words, start, 1 << offset) == 0
            }),
        }
    }
}

fn iterate_offsets(mut offsets: OffsetBits) -> impl Iterator<Item = usize> {
    iter::from_fn(move || {
        (offsets != 0).then(|| {
            let offset = offsets.trailing_zeros() as usize;
            offsets &= offsets - 1;
            offset
        })
    })
}

fn filter_offsets(offsets: OffsetBits, predicate: impl Fn(usize) -> bool) -> OffsetBits {
    iterate_offsets(offsets)
        .filter(|&offset| predicate(offset))
        .fold(0, |selected, offset| selected | 1 << offset)
}

/// Patterns with a value each, indexed by the words that can begin them.
pub struct PatternIndex<T> {
    entries: Vec<(Pattern, T)>,
    entry_indexes_by_first_word: Vec<Vec<usize>>,
}

/// A match of the tokens `start..end`.
pub struct PatternMatch<'a, T> {
    pub value: &'a T,
    pub start: usize,
    pub end: usize,
}

impl<T> PatternIndex<T> {
    pub fn new(entries: Vec<(Pattern, T)>) -> Self {
        let mut entry_indexes_by_first_word: Vec<Vec<usize>> = Vec::new();
        for (entry_index, (pattern, _)) in entries.iter().enumerate() {
            let mut first_words = Vec::new();
            pattern.collect_first_words(&mut first_words);
            for word in WordSet::from_iter(first_words).iter() {
                if entry_indexes_by_first_word.len() <= word {
                    entry_indexes_by_first_word.resize_with(word + 1, Vec::new);
                }
                entry_indexes_by_first_word[word].push(entry_index);
            }
        }
        Self {
            entries,
            entry_indexes_by_first_word,
        }
    }

    /// Returns every match of every pattern, including overlapping ones, ordered by start.
    pub fn find_matches(&self, words: &[WordId]) -> Vec<PatternMatch<'_, T>> {
        let mut matches = Vec::new();
        for (start, &word) in words.iter().enumerate() {
            for &entry_index in self
                .entry_indexes_by_first_word
                .get(word)
                .into_iter()
                .flatten()
            {
                let (pattern, value) = &self.entries[entry_index];
                for end in pattern.find_ends(words, start) {
                    matches.push(PatternMatch { value, start, end });
                }
            }
        }
        matches
    }
}
