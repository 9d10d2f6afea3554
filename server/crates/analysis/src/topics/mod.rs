//! Red flags: problems that reviewers report, found by the phrase rules in `rules/`.
//!
//! `docs/red-flags.md` describes the rule syntax.

mod context;
mod excerpt;
mod lexicon;
mod mentions;
mod pattern;
mod pattern_index;
mod pattern_parser;
mod red_flags;
mod rule_files;
mod rule_set;
#[cfg(test)]
mod rule_tests;
mod tokenizer;
mod topic;

pub use excerpt::TextRange;
pub use mentions::{TopicMention, find_topic_mentions};
pub use red_flags::{RedFlag, aggregate_red_flags};
pub(crate) use rule_set::load_rules;
pub use topic::{Severity, Topic};
