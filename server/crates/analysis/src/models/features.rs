//! Hashed features.

use crate::text::combine_hashes;

/// Marks the start and the end of a text in n-grams.
const BOUNDARY_HASH: u64 = 1;

/// The features of one text.
pub struct Features {
    /// A model's extractor returns the same groups in the same order for every text.
    pub(super) groups: Vec<FeatureGroup>,
    /// A fixed term of the logit, which training does not fit.
    pub(super) logit_offset: f32,
}

impl Features {
    /// Lists each distinct feature key once.
    pub fn iterate_keys(&self) -> impl Iterator<Item = u32> {
        self.groups
            .iter()
            .flat_map(|group| &group.counts)
            .map(|&(key, _)| key)
    }
}

/// The first member of every feature hash, so that kinds share no keys.
#[derive(Clone, Copy)]
pub enum FeatureKind {
    Word = 1,
    WordPair,
    Characters,
    Shape,
    Style,
}

/// Features of one kind. Their values are normalized together, to the Euclidean length `scale`.
pub struct FeatureGroup {
    /// Each distinct key with its number of occurrences.
    pub counts: Vec<(u32, u32)>,
    pub occurrence_count: usize,
    pub scale: f32,
}

impl FeatureGroup {
    pub fn new(kind: FeatureKind, scale: f32, hashes: impl IntoIterator<Item = u64>) -> Self {
        let seed = combine_hashes(0, kind as u64);
        let mut keys: Vec<_> = hashes
            .into_iter()
            .map(|hash| (combine_hashes(seed, hash) >> 32) as u32)
            .collect();
        keys.sort_unstable();
        let mut counts = Vec::with_capacity(keys.len());
        counts.extend(keys.chunk_by(u32::eq).map(|run| (run[0], run.len() as u32)));
        Self {
            counts,
            occurrence_count: keys.len(),
            scale,
        }
    }
}

pub fn hash_sequence<T: Copy + Into<u64>>(items: &[T]) -> u64 {
    items.iter().fold(BOUNDARY_HASH, |hash, &item| {
        combine_hashes(hash, item.into())
    })
}

/// Hashes each run of `length` items, including the runs that overlap the text's boundaries.
pub fn hash_ngrams(items: &[u64], length: usize) -> Vec<u64> {
    let padded = [&[BOUNDARY_HASH], items, &[BOUNDARY_HASH]].concat();
    padded.windows(length).map(hash_sequence).collect()
}
