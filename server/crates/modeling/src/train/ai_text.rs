//! Trains the AI-like text classifier. The positive class is machine text.

use std::collections::BTreeSet;

use analysis::AI_TEXT_THRESHOLD;
use analysis::models::{LinearModel, MIN_AI_TEXT_WORDS, NormalizedText, extract_ai_text_features};
use anyhow::{Context, Result};

use super::corpus::{Document, FOLD_COUNT};
use super::fit::{Example, Hyperparameters, fit_model};
use crate::files::Label;
use crate::rate::Rate;

const PARAMETERS: Hyperparameters = Hyperparameters {
    loss_weight: 1.0,
    min_document_count: 5,
};
/// The bias is set so that this share of held-out human training reviews is flagged.
const FALSE_FLAG_RATE: f64 = 0.0025;
const MAX_EXCERPTS_PER_DOCUMENT: usize = 4;

pub fn train_model(corpus: &[Document]) -> Result<LinearModel> {
    let examples = build_examples(corpus);
    let mut human_logits = Vec::new();
    for fold in 0..FOLD_COUNT {
        let (held_out, training): (Vec<_>, Vec<_>) =
            examples.iter().partition(|example| example.fold == fold);
        human_logits.extend(compute_logits(
            &fit_model(&training, &PARAMETERS),
            &held_out,
            Label::Human,
        ));
    }

    // Shift the bias, so that the held-out threshold falls on the probability that flags a review.
    let mut model = fit_model(&Vec::from_iter(&examples), &PARAMETERS);
    let flag_logit = (AI_TEXT_THRESHOLD / (1.0 - AI_TEXT_THRESHOLD)).ln() as f32;
    model.weights[model.vocabulary.get_bias_dimension()] +=
        flag_logit - find_threshold(human_logits)?;
    Ok(model)
}

/// For each machine source, trains without it and without one fold, and prints its recall in that
/// fold at the threshold that the fold's human reviews give.
pub fn print_cross_validation(corpus: &[Document]) -> Result<()> {
    let examples = build_examples(corpus);
    let machine_examples = examples.iter().filter(|example| example.is_positive_class);
    for source in machine_examples
        .map(|example| example.source)
        .collect::<BTreeSet<_>>()
    {
        let (mut held_out, mut training): (Vec<_>, Vec<_>) =
            examples.iter().partition(|example| example.fold == 0);
        // The same file's human reviews go too, or the model would learn that their subject is human.
        let human_source = source
            .split_once('/')
            .map(|(file_name, _)| format!("{file_name}/human"));
        training.retain(|example| {
            example.source != source && Some(example.source) != human_source.as_deref()
        });
        held_out.retain(|example| example.source == source || !example.is_positive_class);
        let model = fit_model(&training, &PARAMETERS);
        let threshold = find_threshold(compute_logits(&model, &held_out, Label::Human))?;
        let machine_logits = compute_logits(&model, &held_out, Label::Machine);
        let recall: Rate = machine_logits
            .iter()
            .map(|&logit| logit >= threshold)
            .collect();
        println!("AI recall on {source}, left out of training: {recall}");
    }
    Ok(())
}

/// Scores the whole documents that have `label`.
fn compute_logits(model: &LinearModel, examples: &[&Example], label: Label) -> Vec<f32> {
    examples
        .iter()
        .filter(|example| {
            !example.is_excerpt && example.is_positive_class == (label == Label::Machine)
        })
        .map(|example| model.compute_logit(&example.features))
        .collect()
}

fn find_threshold(mut human_logits: Vec<f32>) -> Result<f32> {
    human_logits.sort_by(|left, right| right.total_cmp(left));
    let rank = (human_logits.len() as f64 * FALSE_FLAG_RATE) as usize;
    human_logits
        .get(rank)
        .copied()
        .context("ai-text/train has no human reviews to hold out")
}

/// Adds excerpts of the long documents, since short texts are the hardest to classify.
fn build_examples(corpus: &[Document]) -> Vec<Example<'_>> {
    let mut examples = Vec::new();
    for document in corpus {
        let excerpts = split_excerpts(&document.text)
            .into_iter()
            .map(|excerpt| (excerpt, true));
        for (text, is_excerpt) in excerpts.chain([(document.text.as_str(), false)]) {
            let text = NormalizedText::new(text);
            if text.count_words() >= MIN_AI_TEXT_WORDS {
                examples.push(Example {
                    features: extract_ai_text_features(&text),
                    is_positive_class: document.label == Label::Machine,
                    source: &document.source,
                    fold: document.fold,
                    is_excerpt,
                });
            }
        }
    }
    examples
}

/// Splits `text` into the shortest runs of sentences that the classifier would accept, and keeps
/// the first few and the last. A text with only one such run has no excerpts.
fn split_excerpts(text: &str) -> Vec<&str> {
    let mut excerpts = Vec::new();
    let (mut start, mut end) = (0, 0);
    for word in text.split_inclusive(char::is_whitespace) {
        end += word.len();
        let excerpt = &text[start..end];
        if word.trim_end().ends_with(['.', '!', '?'])
            && excerpt.split_whitespace().count() >= MIN_AI_TEXT_WORDS
        {
            excerpts.push(excerpt);
            start = end;
        }
    }
    match excerpts.len() {
        1 => excerpts.clear(),
        count if count > MAX_EXCERPTS_PER_DOCUMENT => {
            drop(excerpts.drain(MAX_EXCERPTS_PER_DOCUMENT - 1..count - 1))
        }
        _ => {}
    }
    excerpts
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn excerpts_are_the_first_three_runs_of_sentences_and_the_last() {
        let runs =
            ["a", "b", "c", "d", "e"].map(|word| format!("{word} {word} {word}. ").repeat(5));
        assert_eq!(
            split_excerpts(&runs.concat()),
            [&runs[0], &runs[1], &runs[2], &runs[4]]
        );
    }

    #[test]
    fn threshold_is_exceeded_by_the_false_flag_rate() {
        let logits = (1..=10_000).map(|logit| logit as f32).collect();
        let exceeding_count = 10_000.0 - find_threshold(logits).unwrap();
        assert_eq!(
            f64::from(exceeding_count),
            (10_000.0 * FALSE_FLAG_RATE).floor()
        );
    }
}
