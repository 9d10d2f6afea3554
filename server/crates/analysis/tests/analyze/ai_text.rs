use analysis::{AnalysisResult, Flag};

use crate::fixtures::*;

const ASSISTANT_TEXT: &str = "This bread maker has truly exceeded my expectations. Its sleek design \
    and intuitive controls make baking effortless, and the results are consistently impressive. \
    Whether you are a beginner or a seasoned baker, it is a fantastic addition to any kitchen.";

fn analyze_text(text: &str) -> AnalysisResult {
    run_analysis(vec![create_review(5, 0, text)])
}

fn predict_probability(text: &str) -> Option<f64> {
    analyze_text(text).reviews[0].ai_probability
}

#[test]
fn flags_polished_assistant_prose_with_its_probability() {
    let result = analyze_text(ASSISTANT_TEXT);
    assert_eq!(result.reviews[0].flags, [Flag::AiText]);
    assert_eq!(
        get_reason(&result, 0),
        "Reads like AI-written text (a score of 99 out of 100)."
    );
}

#[test]
fn unpolished_text_is_tested_and_not_flagged() {
    let text = "2nd one of these we have had (first lasted 6 yrs). The paddle gets stuck in the \
        loaf alot but I just pull it out with a fork, no big deal... wife likes the raisin setting";
    let summary = analyze_text(text).summary;
    assert_eq!(
        (
            summary.evidence.tested_counts.ai_text,
            summary.flagged_count
        ),
        (1, 0)
    );
}

#[test]
fn abstains_under_15_words() {
    let words: Vec<_> = ASSISTANT_TEXT.split(' ').collect();
    let is_tested = |count: usize| predict_probability(&words[..count].join(" ")).is_some();
    assert_eq!([14, 15].map(is_tested), [false, true]);
}

#[test]
fn abstains_on_other_languages() {
    for text in [
        "Dieser Brotbackautomat hat meine Erwartungen übertroffen, und die Bedienung ist so \
         einfach, dass wir jeden Morgen frisches Brot essen.",
        "Esta panificadora ha superado mis expectativas y es tan fácil de usar que comemos pan \
         fresco todas las mañanas en casa.",
        "Ten wypiekacz do chleba przerósł moje oczekiwania i jest tak prosty w obsłudze, że \
         codziennie rano jemy świeży chleb.",
        "Эта хлебопечка превзошла все мои ожидания, и она настолько проста, что мы каждое утро \
         едим свежий хлеб.",
    ] {
        assert_eq!(predict_probability(text), None, "{text}");
    }
}

#[test]
fn case_whitespace_and_final_punctuation_do_not_change_the_probability() {
    let text = "The loaf comes out tall and even, and the timer means it's ready when we get up.";
    let reformatted = text
        .to_uppercase()
        .replace(' ', "  ")
        .replace('\'', "’")
        .replace('.', "!");
    assert_eq!(
        predict_probability(&reformatted).unwrap(),
        predict_probability(text).unwrap()
    );
}
