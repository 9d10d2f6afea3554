//! Cues such as negation or hearsay, which suppress the phrases within their scope.

use std::ops::Range;
use std::slice;

use super::lexicon::{WordId, WordSet};
use super::pattern::Pattern;
use super::pattern_index::PatternIndex;
use super::topic::{Topic, TopicSet};

/// The farthest that a scope extends from its cue, in tokens. Keeps unpunctuated text linear.
const MAX_SCOPE_LENGTH: usize = 40;

/// The phrases that a cue suppresses.
#[derive(Clone, Copy)]
enum Scope {
    /// Those that share a token with the cue.
    Overlap,
    /// Those that begin directly after the cue.
    Next,
    /// Those that begin between the cue and the next clause boundary.
    Clause,
    /// Those that begin in or after the cue, up to the end of the sentence or a change of subject.
    Following,
    /// Those that begin earlier in the sentence.
    Preceding,
    Sentence,
    Review,
}

#[derive(Clone, Copy)]
pub struct Cue {
    scope: Scope,
    topics: TopicSet,
    /// A `weaken-` cue makes phrases weak, so it has no effect on a review with low stars.
    is_weakening: bool,
}

impl Cue {
    /// Parses a key of the form `EFFECT-SCOPE`, such as `ignore-clause`.
    pub fn parse(key: &str, topics: &[Topic]) -> Result<Self, String> {
        let (is_weakening, scope_name) = match key.split_once('-') {
            Some(("ignore", scope_name)) => (false, scope_name),
            Some(("weaken", scope_name)) => (true, scope_name),
            _ => return Err(format!("unknown key `{key}`")),
        };
        let scope = match scope_name {
            "overlap" => Scope::Overlap,
            "next" => Scope::Next,
            "clause" => Scope::Clause,
            "following" => Scope::Following,
            "preceding" => Scope::Preceding,
            "sentence" => Scope::Sentence,
            "review" => Scope::Review,
            _ => return Err(format!("unknown scope `{scope_name}`")),
        };
        Ok(Self {
            scope,
            topics: TopicSet::new(topics),
            is_weakening,
        })
    }
}

pub struct ContextRules {
    pub cues: PatternIndex<Cue>,
    pub clause_boundary: WordSet,
    pub subject_change: Pattern,
    pub sentence_end: WordId,
}

/// The topics that cues suppress in one review.
pub struct Suppressions {
    in_review: TopicSet,
    by_first_token: Vec<TopicSet>,
    by_any_token: Vec<TopicSet>,
}

impl Suppressions {
    /// Returns whether a phrase of `topic` that spans `tokens` is suppressed.
    pub fn contains(&self, topic: Topic, tokens: Range<usize>) -> bool {
        self.in_review.contains(topic)
            || self.by_first_token[tokens.start].contains(topic)
            || self.by_any_token[tokens]
                .iter()
                .any(|set| set.contains(topic))
    }
}

impl ContextRules {
    pub fn find_suppressions(&self, words: &[WordId], has_low_stars: bool) -> Suppressions {
        let mut suppressions = Suppressions {
            in_review: TopicSet::default(),
            by_first_token: vec![TopicSet::default(); words.len()],
            by_any_token: vec![TopicSet::default(); words.len()],
        };
        for found in self.cues.find_matches(words) {
            let cue = found.value;
            if cue.is_weakening && has_low_stars {
                continue;
            }
            let sets = match self.resolve_scope(cue.scope, words, found.start..found.end) {
                Some(range) if matches!(cue.scope, Scope::Overlap) => {
                    &mut suppressions.by_any_token[range]
                }
                Some(range) => &mut suppressions.by_first_token[range],
                None => slice::from_mut(&mut suppressions.in_review),
            };
            sets.iter_mut().for_each(|set| set.extend(cue.topics));
        }
        suppressions
    }

    /// Returns the tokens in the scope of the cue at `cue`, or `None` for the whole review.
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
            Scope::Overlap => cue,
            Scope::Next => cue.end..upper_limit.min(cue.end + 1),
            Scope::Clause => {
                cue.end..find_end(&|index| self.clause_boundary.contains(words[index]))
            }
            Scope::Following => {
                cue.start..find_end(&|index| is_sentence_end(index) || is_subject_change(index))
            }
            Scope::Preceding => find_sentence_start()..cue.start,
            Scope::Sentence => find_sentence_start()..find_end(&is_sentence_end),
            Scope::Review => return None,
        })
    }
}
