//! The two linear text models. The `modeling` crate trains them through this module, so training
//! and serving extract the same features.

mod ai_text;
mod features;
mod linear_model;
mod normalized_text;
mod sentiment;
mod vocabulary;

use std::sync::LazyLock;

pub use ai_text::{MIN_AI_TEXT_WORDS, extract_ai_text_features, predict_ai_probability};
pub use features::Features;
pub use linear_model::{LinearModel, compute_dot_product, compute_sigmoid};
pub use normalized_text::NormalizedText;
pub use sentiment::{extract_sentiment_features, is_review_positive, predict_positive_probability};
pub use vocabulary::{SparseVector, Vocabulary};

pub(crate) fn load_weights() {
    LazyLock::force(&ai_text::MODEL);
    LazyLock::force(&sentiment::MODEL);
}
