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
    /// Consumes nothing; requires that the pattern matches here.
    Before(Box<Pattern>),
    /// Consumes nothing; requires that the pattern does not match here.
    NotBefore(Box<Pattern>),
}

impl Pattern {
    /// Returns the exclusive end index of each match that begins at `start`, in ascending order.
    pub fn find_ends(&self, words: &[WordId], start: usize) -> impl Iterator<Item = usize> {
        iterate_bits(self.advance_offsets(words, start, 1)).map(move |offset| start + offset)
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
            Self::Gap { .. } | Self::After(_) | Self::Before(_) | Self::NotBefore(_) => true,
        }
    }

    /// Returns sets of words such that every match contains a word of each set, in pattern order.
    pub fn list_required_sets(&self) -> Vec<Vec<WordId>> {
        match self {
            Self::Word(set) => vec![set.iter().collect()],
            Self::Sequence(items) => items.iter().flat_map(Self::list_required_sets).collect(),
            Self::Choice(options) => {
                let last_sets: Option<Vec<_>> = options
                    .iter()
                    .map(|option| option.list_required_sets().pop())
                    .collect();
                last_sets.map(|sets| sets.concat()).into_iter().collect()
            }
            _ => Vec::new(),
        }
    }

    pub fn into_alternatives(self) -> Vec<Self> {
        match self {
            Self::Choice(options) => options
                .into_iter()
                .flat_map(Self::into_alternatives)
                .collect(),
            pattern => vec![pattern],
        }
    }

    /// Returns the offsets at which the pattern can end when it begins at any of `offsets`.
    fn advance_offsets(&self, words: &[WordId], start: usize, offsets: OffsetBits) -> OffsetBits {
        match self {
            Self::Word(set) => {
                filter_offsets(offsets, |offset| {
                    words
                        .get(start + offset)
                        .is_some_and(|&word| set.contains(word))
                }) << 1
            }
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
            Self::Before(item) => filter_offsets(offsets, |offset| {
                item.advance_offsets(words, start, 1 << offset) != 0
            }),
            Self::NotBefore(item) => filter_offsets(offsets, |offset| {
                item.advance_offsets(words, start, 1 << offset) == 0
            }),
        }
    }
}

/// Yields the indexes of the set bits, in ascending order.
pub fn iterate_bits(mut bits: u64) -> impl Iterator<Item = usize> {
    iter::from_fn(move || {
        (bits != 0).then(|| {
            let index = bits.trailing_zeros() as usize;
            bits &= bits - 1;
            index
        })
    })
}

fn filter_offsets(offsets: OffsetBits, predicate: impl Fn(usize) -> bool) -> OffsetBits {
    iterate_bits(offsets)
        .filter(|&offset| predicate(offset))
        .fold(0, |selected, offset| selected | 1 << offset)
}
