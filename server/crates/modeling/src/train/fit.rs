//! Fits an L2-regularized logistic regression by stochastic dual coordinate ascent.

use std::collections::BTreeMap;

use analysis::models::{
    Features, LinearModel, SparseVector, Vocabulary, compute_dot_product, compute_sigmoid,
};
use rand::SeedableRng;
use rand::seq::SliceRandom;
use rand_pcg::Pcg64;
use rustc_hash::FxHashMap;

use crate::SEED;

const EPOCH_COUNT: usize = 12;
const BISECTION_STEPS: usize = 20;
/// An inverse document frequency is stored in a byte, in steps of 1/16.
const INVERSE_FREQUENCY_SCALE: f64 = 16.0;

pub struct Example<'a> {
    pub features: Features,
    pub is_positive_class: bool,
    pub source: &'a str,
    pub fold: u64,
    /// An excerpt of another example. It adds nothing to document frequencies.
    pub is_excerpt: bool,
}

pub struct Hyperparameters {
    /// The weight of the mean example's loss against the L2 penalty.
    pub loss_weight: f64,
    /// Rarer features are left out of the vocabulary.
    pub min_document_count: u32,
}

pub fn fit_model(examples: &[&Example], parameters: &Hyperparameters) -> LinearModel {
    let vocabulary = build_vocabulary(examples, parameters.min_document_count);
    let vectors: Vec<_> = examples
        .iter()
        .map(|example| vocabulary.vectorize(&example.features))
        .collect();
    let example_weights = compute_example_weights(examples);
    let dimensions = vectors
        .iter()
        .flatten()
        .map(|&(dimension, _)| dimension as usize);
    let mut weights = vec![0.0; dimensions.max().map_or(0, |dimension| dimension + 1)];

    // At the optimum, an example's residual is its label minus its predicted probability.
    let mut residuals = vec![0.0; examples.len()];
    let mut order = Vec::from_iter(0..examples.len());
    let mut random = Pcg64::seed_from_u64(SEED);
    for _ in 0..EPOCH_COUNT {
        order.shuffle(&mut random);
        for &index in &order {
            update_coordinate(
                &mut weights,
                &mut residuals[index],
                &vectors[index],
                examples[index].is_positive_class.into(),
                parameters.loss_weight * example_weights[index],
            );
        }
    }
    LinearModel {
        vocabulary,
        weights,
    }
}

/// Maximizes the dual objective over one example's residual, keeping
/// `weights = Σ cost × residual × vector`.
fn update_coordinate(
    weights: &mut [f32],
    residual: &mut f64,
    vector: &SparseVector,
    label: f64,
    cost: f64,
) {
    let logit = f64::from(compute_dot_product(vector, weights));
    let squared_length: f32 = vector.iter().map(|(_, value)| value * value).sum();
    let (mut low, mut high) = (label - 1.0, label);
    for _ in 0..BISECTION_STEPS {
        let middle = low.midpoint(high);
        let new_logit = logit + cost * (middle - *residual) * f64::from(squared_length);
        if middle < label - compute_sigmoid(new_logit) {
            low = middle;
        } else {
            high = middle;
        }
    }
    let step = (cost * (low - *residual)) as f32;
    for &(dimension, value) in vector {
        weights[dimension as usize] += step * value;
    }
    *residual = low;
}

fn build_vocabulary(examples: &[&Example], min_document_count: u32) -> Vocabulary {
    let documents: Vec<_> = examples
        .iter()
        .filter(|example| !example.is_excerpt)
        .collect();
    let mut document_counts: FxHashMap<u32, u32> = FxHashMap::default();
    for key in documents
        .iter()
        .flat_map(|example| example.features.iterate_keys())
    {
        *document_counts.entry(key).or_default() += 1;
    }
    let mut features: Vec<_> = document_counts
        .into_iter()
        .filter(|&(_, count)| count >= min_document_count)
        .map(|(key, count)| {
            let inverse_frequency = 1.0 + (documents.len() as f64 / f64::from(count)).ln();
            (
                key,
                (inverse_frequency * INVERSE_FREQUENCY_SCALE).round() as u8,
            )
        })
        .collect();
    features.sort_unstable();
    Vocabulary::new(&features)
}

/// Returns weights with mean 1 that give both classes the same total, and within a class each
/// source the same total.
fn compute_example_weights(examples: &[&Example]) -> Vec<f64> {
    let mut source_sizes: BTreeMap<(bool, &str), f64> = BTreeMap::new();
    for example in examples {
        *source_sizes
            .entry((example.is_positive_class, example.source))
            .or_default() += 1.0;
    }
    let mut source_counts = [0.0; 2];
    for &(class, _) in source_sizes.keys() {
        source_counts[usize::from(class)] += 1.0;
    }
    examples
        .iter()
        .map(|example| {
            let size = source_sizes[&(example.is_positive_class, example.source)];
            let source_share = 1.0 / source_counts[usize::from(example.is_positive_class)];
            examples.len() as f64 / 2.0 * source_share / size
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use analysis::models::{NormalizedText, extract_sentiment_features};

    use super::*;

    const PARAMETERS: Hyperparameters = Hyperparameters {
        loss_weight: 5.0,
        min_document_count: 1,
    };

    fn create_example(
        text: &str,
        is_positive_class: bool,
        source: &'static str,
    ) -> Example<'static> {
        let features = extract_sentiment_features(&NormalizedText::new(text));
        Example {
            features,
            is_positive_class,
            source,
            fold: 0,
            is_excerpt: false,
        }
    }

    fn create_examples() -> [Example<'static>; 4] {
        [
            create_example("lovely kettle", true, "large"),
            create_example("lovely lamp", true, "large"),
            create_example("lovely mat", true, "small"),
            create_example("awful kettle", false, "large"),
        ]
    }

    #[test]
    fn reloaded_model_classifies_unseen_texts() {
        let bytes = fit_model(&create_examples().each_ref(), &PARAMETERS)
            .to_bytes()
            .unwrap();
        let model = LinearModel::from_bytes(&bytes).unwrap();
        for (text, expected) in [("lovely chair", true), ("awful chair", false)] {
            let logit = model.compute_logit(&create_example(text, expected, "").features);
            assert_eq!(logit > 0.0, expected, "{text}");
        }
    }

    #[test]
    fn training_is_reproducible() {
        let train_model = || {
            fit_model(&create_examples().each_ref(), &PARAMETERS)
                .to_bytes()
                .unwrap()
        };
        assert_eq!(train_model(), train_model());
    }

    #[test]
    fn example_weights_balance_classes_and_sources() {
        let weights = compute_example_weights(&create_examples().each_ref());
        assert_eq!(weights, [0.5, 0.5, 1.0, 2.0]);
    }
}
