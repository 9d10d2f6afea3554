//! Maps hashed features to a TF-IDF vector.

use rustc_hash::FxHashMap;

use super::features::{FeatureGroup, Features};

/// A typical share of known features, subtracted to center the coverage dimensions.
const TYPICAL_COVERAGE: f32 = 0.8;

/// Pairs of dimension index and value.
pub type SparseVector = Vec<(u32, f32)>;

/// The features that a model knows.
///
/// A vector has one dimension per known feature, then a constant dimension for the bias, then one
/// per feature group for its coverage: the share of its features that are known. Coverage stands
/// in for perplexity, since misspellings and unusual phrases are unknown.
pub struct Vocabulary {
    entries: FxHashMap<u32, Entry>,
}

#[derive(Clone, Copy)]
struct Entry {
    dimension: u32,
    inverse_frequency: u8,
}

impl Vocabulary {
    /// Takes distinct keys, each with its inverse document frequency in any fixed unit.
    pub fn new(features: &[(u32, u8)]) -> Self {
        let entries = features
            .iter()
            .zip(0..)
            .map(|(&(key, inverse_frequency), dimension)| {
                (
                    key,
                    Entry {
                        dimension,
                        inverse_frequency,
                    },
                )
            })
            .collect();
        Self { entries }
    }

    /// Returns the argument of [`Self::new`].
    pub(super) fn list_features(&self) -> Vec<(u32, u8)> {
        let mut features = vec![(0, 0); self.entries.len()];
        for (&key, entry) in &self.entries {
            features[entry.dimension as usize] = (key, entry.inverse_frequency);
        }
        features
    }

    pub fn get_bias_dimension(&self) -> usize {
        self.entries.len()
    }

    pub fn vectorize(&self, features: &Features) -> SparseVector {
        let bias_dimension = self.get_bias_dimension() as u32;
        let key_count: usize = features.groups.iter().map(|group| group.counts.len()).sum();
        let mut vector = Vec::with_capacity(key_count + features.groups.len() + 1);
        vector.push((bias_dimension, 1.0));
        for (group, coverage_dimension) in features.groups.iter().zip(bias_dimension + 1..) {
            let coverage = self.append_group(group, &mut vector);
            vector.push((coverage_dimension, coverage - TYPICAL_COVERAGE));
        }
        vector
    }

    /// Appends the known features of `group` to `vector` and returns the group's coverage.
    fn append_group(&self, group: &FeatureGroup, vector: &mut SparseVector) -> f32 {
        let start = vector.len();
        let mut known_count = 0;
        for &(key, count) in &group.counts {
            if let Some(entry) = self.entries.get(&key) {
                let value = (count as f32).sqrt() * f32::from(entry.inverse_frequency);
                vector.push((entry.dimension, value));
                known_count += count;
            }
        }
        let appended = &mut vector[start..];
        let length = appended
            .iter()
            .map(|(_, value)| value * value)
            .sum::<f32>()
            .sqrt();
        for (_, value) in appended {
            *value *= group.scale / length;
        }
        known_count as f32 / group.occurrence_count.max(1) as f32
    }
}
