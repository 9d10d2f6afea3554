//! Checks each rule against the example below it.

use super::mentions::find_topic_mentions;
use super::pattern_index::PatternIndex;
use super::pattern_parser::PatternParser;
use super::rule_files::{RULE_FILES, RuleFile};
use super::rule_set::RULE_SET;
use super::tokenizer::{SENTENCE_END, tokenize_text};

struct RuleExample {
    file: &'static RuleFile,
    line_number: usize,
    key: &'static str,
    text: String,
    matches_own_pattern: bool,
}

fn load_examples() -> Vec<RuleExample> {
    let mut parser = PatternParser::default();
    let mut examples = Vec::new();
    for file in RULE_FILES {
        let mut entries = file.parse_entries().into_iter();
        while let Some(rule) = entries.next() {
            if rule.key.starts_with('<') {
                parser.define_subpattern(rule.key, &rule.value).unwrap();
                continue;
            }
            let Some(example) = entries.next().filter(|entry| entry.key == "example") else {
                panic!("{}:{} has no example", file.name, rule.line_number);
            };
            let pattern = parser.parse_pattern(&rule.value).unwrap();
            let index = PatternIndex::new(vec![(pattern, ())], parser.lexicon.get_id(SENTENCE_END));
            let words = tokenize_text(&example.value, &parser.lexicon).words;
            examples.push(RuleExample {
                file,
                line_number: rule.line_number,
                key: rule.key,
                text: example.value,
                matches_own_pattern: !index.find_matches(&words).is_empty(),
            });
        }
    }
    examples
}

impl RuleExample {
    fn is_reported(&self, stars: u8) -> bool {
        let mentions = find_topic_mentions(stars, "", &self.text);
        mentions
            .iter()
            .any(|mention| self.file.topics.contains(&mention.topic))
    }

    fn contains_phrase(&self) -> bool {
        let words = tokenize_text(&self.text, &RULE_SET.lexicon).words;
        let matches = RULE_SET.phrases.find_matches(&words);
        matches
            .iter()
            .any(|found| self.file.topics.contains(&found.value.topic))
    }
}

/// Asserts `predicate` for the example of each rule whose key starts with `key_prefix`.
fn assert_examples(key_prefix: &str, predicate: impl Fn(&RuleExample) -> bool) {
    let failures: Vec<String> = load_examples()
        .iter()
        .filter(|example| example.key.starts_with(key_prefix) && !predicate(example))
        .map(|example| {
            format!(
                "{}:{}: {}",
                example.file.name, example.line_number, example.text
            )
        })
        .collect();
    assert!(
        failures.is_empty(),
        "failing examples:\n{}",
        failures.join("\n")
    );
}

#[test]
fn every_rule_matches_its_example() {
    assert_examples("", |example| example.matches_own_pattern);
}

#[test]
fn clear_examples_are_reported_at_five_stars() {
    assert_examples("clear", |example| example.is_reported(5));
}

#[test]
fn weak_examples_are_reported_at_one_star() {
    assert_examples("weak", |example| {
        example.key != "weak" || example.is_reported(1)
    });
}

#[test]
fn ignore_cues_suppress_a_phrase_at_one_star() {
    assert_examples("ignore-", |example| {
        example.contains_phrase() && !example.is_reported(1)
    });
}

#[test]
fn weaken_cues_suppress_a_phrase_only_at_high_stars() {
    assert_examples("weaken-", |example| {
        example.is_reported(1) && !example.is_reported(5)
    });
}
