//! Integer IDs for the words that occur in rules, so that matching compares no strings.

use std::collections::HashMap;

pub type WordId = usize;

/// The ID of every word that occurs in no rule.
const UNKNOWN_WORD: WordId = 0;

#[derive(Default)]
pub struct Lexicon {
    ids: HashMap<String, WordId>,
}

impl Lexicon {
    pub fn intern_word(&mut self, word: String) -> WordId {
        let next_id = self.ids.len() + 1;
        *self.ids.entry(word).or_insert(next_id)
    }

    pub fn get_id(&self, word: &str) -> WordId {
        self.ids.get(word).copied().unwrap_or(UNKNOWN_WORD)
    }
}

/// A set of word IDs.
#[derive(Clone, Default)]
pub struct WordSet {
    sorted_ids: Vec<WordId>,
}

impl WordSet {
    pub fn contains(&self, word: WordId) -> bool {
        self.sorted_ids.binary_search(&word).is_ok()
    }

    pub fn iter(&self) -> impl Iterator<Item = WordId> {
        self.sorted_ids.iter().copied()
    }
}

impl FromIterator<WordId> for WordSet {
    fn from_iter<I: IntoIterator<Item = WordId>>(words: I) -> Self {
        let mut sorted_ids = Vec::from_iter(words);
        sorted_ids.sort_unstable();
        sorted_ids.dedup();
        Self { sorted_ids }
    }
}
