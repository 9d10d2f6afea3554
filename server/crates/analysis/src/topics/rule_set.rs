//! Compiles the rule files, once per process.

use std::sync::LazyLock;

use super::context::{ContextRules, Cue};
use super::lexicon::Lexicon;
use super::pattern::Pattern;
use super::pattern_index::PatternIndex;
use super::pattern_parser::{CLAUSE_BOUNDARY, PatternParser};
use super::rule_files::{Entry, RULE_FILES};
use super::tokenizer::SENTENCE_END;
use super::topic::Topic;

pub static RULE_SET: LazyLock<RuleSet> = LazyLock::new(|| {
    compile_rule_set().unwrap_or_else(|error| panic!("invalid red-flag rule: {error}"))
});

pub fn load_rules() {
    LazyLock::force(&RULE_SET);
}

pub struct RuleSet {
    pub lexicon: Lexicon,
    pub phrases: PatternIndex<Phrase>,
    pub context: ContextRules,
}

/// A way of reporting a topic.
#[derive(Clone, Copy)]
pub struct Phrase {
    pub topic: Topic,
    /// Whether the phrase counts at any rating. Otherwise it is weak and needs low stars.
    pub is_clear: bool,
}

#[derive(Default)]
struct RuleCompiler {
    parser: PatternParser,
    phrases: Vec<(Pattern, Phrase)>,
    cues: Vec<(Pattern, Cue)>,
}

impl RuleCompiler {
    fn add_entry(&mut self, entry: &Entry, topics: &[Topic]) -> Result<(), String> {
        match entry.key {
            "example" => {}
            name if name.starts_with('<') => self.parser.define_subpattern(name, &entry.value)?,
            strength @ ("clear" | "weak") => {
                let &[topic] = topics else {
                    return Err("a phrase requires a file with exactly one topic".to_owned());
                };
                let phrase = Phrase {
                    topic,
                    is_clear: strength == "clear",
                };
                self.phrases
                    .push((self.parser.parse_pattern(&entry.value)?, phrase));
            }
            key => {
                let cue = Cue::parse(key, topics)?;
                self.cues
                    .push((self.parser.parse_pattern(&entry.value)?, cue));
            }
        }
        Ok(())
    }
}

fn compile_rule_set() -> Result<RuleSet, String> {
    let mut compiler = RuleCompiler::default();
    for file in RULE_FILES {
        for entry in file.parse_entries() {
            compiler
                .add_entry(&entry, file.topics)
                .map_err(|error| format!("{}:{}: {error}", file.name, entry.line_number))?;
        }
    }
    let RuleCompiler {
        mut parser,
        phrases,
        cues,
    } = compiler;
    let sentence_end = parser.lexicon.get_id(SENTENCE_END);
    let context = ContextRules {
        cues: PatternIndex::new(cues, sentence_end),
        clause_boundary: parser.get_word_set(CLAUSE_BOUNDARY)?,
        subject_change: parser.parse_pattern("<subject-change>")?,
        sentence_end,
    };
    Ok(RuleSet {
        lexicon: parser.lexicon,
        phrases: PatternIndex::new(phrases, sentence_end),
        context,
    })
}
