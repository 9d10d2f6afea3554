//! Logistic regression over a vocabulary, and its weight file.

use serde::{Deserialize, Serialize};

use super::features::Features;
use super::vocabulary::{SparseVector, Vocabulary};

/// A weight file stores each weight as an integer multiple of this step.
const WEIGHT_STEP: f32 = 1.0 / 512.0;

pub struct LinearModel {
    pub vocabulary: Vocabulary,
    /// One item per dimension of the vocabulary's vectors.
    pub weights: Vec<f32>,
}

#[derive(Serialize, Deserialize)]
struct WeightFile {
    features: Vec<(u32, u8)>,
    weights: Vec<i32>,
}

impl LinearModel {
    pub fn from_bytes(bytes: &[u8]) -> postcard::Result<Self> {
        let file: WeightFile = postcard::from_bytes(bytes)?;
        Ok(Self {
            vocabulary: Vocabulary::new(&file.features),
            weights: file
                .weights
                .iter()
                .map(|&steps| steps as f32 * WEIGHT_STEP)
                .collect(),
        })
    }

    pub fn to_bytes(&self) -> postcard::Result<Vec<u8>> {
        postcard::to_stdvec(&WeightFile {
            features: self.vocabulary.list_features(),
            weights: self
                .weights
                .iter()
                .map(|weight| (weight / WEIGHT_STEP).round() as i32)
                .collect(),
        })
    }

    pub fn compute_logit(&self, features: &Features) -> f32 {
        compute_dot_product(&self.vocabulary.vectorize(features), &self.weights)
            + features.logit_offset
    }

    /// Rounds to 4 decimals, which hides the platform's floating-point error.
    pub(super) fn predict_probability(&self, features: &Features) -> f64 {
        (compute_sigmoid(self.compute_logit(features).into()) * 1e4).round() / 1e4
    }
}

pub fn compute_dot_product(vector: &SparseVector, weights: &[f32]) -> f32 {
    vector
        .iter()
        .map(|&(dimension, value)| weights[dimension as usize] * value)
        .sum()
}

pub fn compute_sigmoid(logit: f64) -> f64 {
    1.0 / (1.0 + (-logit).exp())
}
