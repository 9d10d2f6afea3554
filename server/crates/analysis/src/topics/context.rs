//! Cues such as negation or hearsay, which suppress the phrases within their scope.

use std::ops::Range;
use std::str::FromStr;

use super::lexicon::{WordId, WordSet};
use super::pattern::{Pattern, PatternIndex};
use super::topic::{Topic, TopicSet};

/// The farthest that a scope extends from its cue, in tokens. Keeps unpunctuated text linear.
const MAX_SCOPE_LENGTH: usize = 40;

/// The tokens at which a cue prevents a phrase from beginning.
#[derive(Clone, Copy)]
pub enum Scope {
    /// The cue's own tokens.
    Phrase,
    /// The token directly after the cue.
    Next,
    /// From the cue's end to the next clause boundary.
    Clause,
    /// From the cue's start to the end of the sentence or a change of subject.
    Following,
    /// From the start of the sentence to the cue.
    Preceding,
    Sentence,
    /// The whole title or text.
    Text,
}

impl FromStr for Scope {
    type Err = String;

    fn from_str(key: &str) -> Result<Self, String> {
        match key {
            "ignore-phrase" => Ok(Self::Phrase),
            "ignore-next" => Ok(Self::Next),
            "ignore-clause" => Ok(Self::Clause),
            "ignore-following" => Ok(Self::Following),
            "ignore-preceding" => Ok(Self::Preceding),
            "ignore-sentence" => Ok(Self::Sentence),
            "ignore-text" => Ok(Self::Text),
            _ => Err(format!("unknown key `{key}`")),
        }
    }
}

pub struct Cue {
    pub scope: Scope,
    pub topics: TopicSet,
}

pub struct ContextRules {
    pub cues: PatternIndex<Cue>,
    pub clause_boundary: WordSet,
    pub subject_change: Pattern,
    pub sentence_end: WordId,
}

/// The topics that cues suppress in one text.
pub struct Suppressions {
    in_text: TopicSet,
    by_token: Vec<TopicSet>,
}

impl Suppressions {
    pub fn contains(&self, topic: Topic, token_index: usize) -> bool {
        self.in_text.contains(topic) || self.by_token[token_index].contains(topic)
    }
}

impl ContextRules {
    pub fn find_suppressions(&self, words: &[WordId]) -> Suppressions {
        let mut in_text = TopicSet::default();
        let mut by_token = vec![TopicSet::default(); words.len()];
        for found in self.cues.find_matches(words) {
            let Cue { scope, topics } = *found.value;
            match self.resolve_scope(scope, words, found.start..found.end) {
                Some(range) => by_token[range]
                    .iter_mut()
                    .for_each(|set| set.extend(topics)),
                None => in_text.extend(topics),
            }
        }
        Suppressions { in_text, by_token }
    }

    /// Returns the tokens in the scope of the cue at `cue`, or `None` for the whole text.
    fn resolve_scope(
        &self,
        scope: Scope,
        words: &[WordId],
        cue: Range<usize>,
    ) -> Option<Range<usize>> {
        let lower_limit = cue.start.saturating_sub(MAX_SCOPE_LENGTH);
        let upper_limit = words.len().min(cue.end + MAX_SCOPE_LENGTH);
        let is_sentence_end = |index: usize| words[index] == self.sentence_end;
        let find_sentence_start = || {
            let previous_end = (lower_limit..cue.start).rfind(|&index| is_sentence_end(index));
            previous_end.map_or(lower_limit, |index| index + 1)
        };
        let find_end = |is_end: &dyn Fn(usize) -> bool| {
            (cue.end..upper_limit)
                .find(|&index| is_end(index))
                .unwrap_or(upper_limit)
        };
        let is_subject_change =
            |index: usize| self.subject_change.find_ends(words, index).next().is_some();
        Some(match scope {
            Scope::Phrase => cue,
            Scope::Next => cue.end..upper_limit.min(cue.end + 1),
            Scope::Clause => {
                cue.end..find_end(&|index| self.clause_boundary.contains(words[index]))
            }
            Scope::Following => {
                cue.start..find_end(&|index| is_sentence_end(index) || is_subject_change(index))
            }
            Scope::Preceding => find_sentence_start()..cue.start,
            Scope::Sentence => find_sentence_start()..find_end(&is_sentence_end),
            Scope::Text => return None,
        })
    }
}
