//! Trains the text sentiment model on 4- and 5-star against 1- and 2-star reviews.

use analysis::models::{LinearModel, NormalizedText, extract_sentiment_features};

use super::corpus::{Document, FOLD_COUNT};
use super::fit::{Example, Hyperparameters, fit_model};
use crate::files::Label;
use crate::rate::compute_balanced_accuracy;

const PARAMETERS: Hyperparameters = Hyperparameters {
    loss_weight: 0.3,
    min_document_count: 5,
};
const HUMAN_SOURCE: &str = "human";
/// All machine text is one source, so that it weighs as much as the human text and no more.
const MACHINE_SOURCE: &str = "machine";

pub fn train_model(corpus: &[Document]) -> LinearModel {
    fit_model(&Vec::from_iter(&build_examples(corpus)), &PARAMETERS)
}

pub fn print_cross_validation(corpus: &[Document]) {
    let examples = build_examples(corpus);
    let mut outcomes = Vec::new();
    for fold in 0..FOLD_COUNT {
        let (held_out, training): (Vec<_>, Vec<_>) =
            examples.iter().partition(|example| example.fold == fold);
        let model = fit_model(&training, &PARAMETERS);
        let human_examples = held_out
            .iter()
            .filter(|example| example.source == HUMAN_SOURCE);
        outcomes.extend(human_examples.map(|example| {
            (
                example.is_positive_class,
                model.compute_logit(&example.features) >= 0.0,
            )
        }));
    }
    let accuracy = compute_balanced_accuracy(&outcomes);
    println!("Sentiment on held-out human reviews, balanced accuracy: {accuracy:.3}");
}

fn build_examples(corpus: &[Document]) -> Vec<Example<'static>> {
    let build_example = |document: &Document| {
        let stars = document.stars.filter(|&stars| stars != 3)?;
        Some(Example {
            features: extract_sentiment_features(&NormalizedText::new(&document.text)),
            is_positive_class: stars > 3,
            source: match document.label {
                Label::Human => HUMAN_SOURCE,
                Label::Machine => MACHINE_SOURCE,
            },
            fold: document.fold,
            is_excerpt: false,
        })
    };
    corpus.iter().filter_map(build_example).collect()
}
