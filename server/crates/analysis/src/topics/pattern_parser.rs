//! Parses the pattern syntax of the rule files.

use std::collections::HashMap;

use super::lexicon::{Lexicon, WordSet};
use super::pattern::Pattern;

const OPERATORS: [char; 6] = ['(', ')', '|', '?', '!', '&'];

/// The subpattern with the words that `^` and `$` test for.
pub const CLAUSE_BOUNDARY: &str = "<clause-boundary>";
/// The subpattern with the words that a `~` gap does not skip.
const CLAUSE_GAP_STOP: &str = "<clause-gap-stop>";
/// The subpattern with the words that a `*` or `@` gap does not skip.
const SENTENCE_GAP_STOP: &str = "<sentence-gap-stop>";

#[derive(Default)]
pub struct PatternParser {
    pub lexicon: Lexicon,
    vocabulary: HashMap<String, Pattern>,
}

impl PatternParser {
    /// Makes `name`, such as `<duration>`, stand for the pattern `source` in later patterns.
    pub fn define_subpattern(&mut self, name: &str, source: &str) -> Result<(), String> {
        let pattern = self.parse_source(source)?;
        match self.vocabulary.insert(name.to_owned(), pattern) {
            Some(_) => Err(format!("{name} is already defined")),
            None => Ok(()),
        }
    }

    /// Parses the pattern of a rule, which must consume at least one word.
    pub fn parse_pattern(&mut self, source: &str) -> Result<Pattern, String> {
        let pattern = self.parse_source(source)?;
        if pattern.collect_first_words(&mut Vec::new()) {
            return Err(format!("`{source}` can match zero words"));
        }
        Ok(pattern)
    }

    /// Returns the words of a subpattern that consists of single words.
    pub fn get_word_set(&self, name: &str) -> Result<WordSet, String> {
        match self.vocabulary.get(name) {
            Some(Pattern::Word(set)) => Ok(set.clone()),
            _ => Err(format!(
                "{name} must be defined as a choice of single words"
            )),
        }
    }

    fn parse_source(&mut self, mut source: &str) -> Result<Pattern, String> {
        let pattern = self.parse_choice(&mut source)?;
        if !source.is_empty() {
            return Err(format!("unexpected `{source}`"));
        }
        Ok(pattern)
    }

    fn parse_choice(&mut self, rest: &mut &str) -> Result<Pattern, String> {
        // Single-word options merge into one set, which takes one lookup to match.
        let mut single_words = Vec::new();
        let mut options = Vec::new();
        loop {
            match self.parse_sequence(rest)? {
                Pattern::Word(set) => single_words.extend(set.iter()),
                option => options.push(option),
            }
            if !consume_operator(rest, '|') {
                break;
            }
        }
        if !single_words.is_empty() {
            options.push(Pattern::Word(WordSet::from_iter(single_words)));
        }
        Ok(combine_patterns(options, Pattern::Choice))
    }

    fn parse_sequence(&mut self, rest: &mut &str) -> Result<Pattern, String> {
        let mut items = vec![self.parse_item(rest)?];
        while !rest.is_empty() && !rest.starts_with(['|', ')']) {
            let is_unordered_gap = rest.starts_with('@');
            let item = self.parse_item(rest)?;
            if is_unordered_gap {
                let (left, right) = (items.remove(items.len() - 1), self.parse_item(rest)?);
                let forward = vec![left, item, right];
                let backward = forward.iter().rev().cloned().collect();
                items.push(Pattern::Choice(
                    [forward, backward].map(Pattern::Sequence).into(),
                ));
            } else {
                items.push(item);
            }
        }
        Ok(combine_patterns(items, Pattern::Sequence))
    }

    fn parse_item(&mut self, rest: &mut &str) -> Result<Pattern, String> {
        if consume_operator(rest, '!') {
            return Ok(Pattern::NotBefore(Box::new(self.parse_item(rest)?)));
        }
        if consume_operator(rest, '&') {
            return Ok(Pattern::Before(Box::new(self.parse_item(rest)?)));
        }
        let item = if consume_operator(rest, '(') {
            let group = self.parse_choice(rest)?;
            if !consume_operator(rest, ')') {
                return Err("missing `)`".to_owned());
            }
            group
        } else {
            let length = rest
                .find(|character| character == ' ' || OPERATORS.contains(&character))
                .unwrap_or(rest.len());
            let (term, remainder) = rest.split_at(length);
            *rest = remainder;
            self.parse_term(term)?
        };
        if consume_operator(rest, '?') {
            return Ok(Pattern::Optional(Box::new(item)));
        }
        Ok(item)
    }

    fn parse_term(&mut self, term: &str) -> Result<Pattern, String> {
        match term.chars().next() {
            None => Err("expected a word".to_owned()),
            Some('^') => Ok(Pattern::After(self.get_word_set(CLAUSE_BOUNDARY)?)),
            Some('$') => Ok(Pattern::Before(Box::new(self.parse_term(CLAUSE_BOUNDARY)?))),
            Some('~') => parse_gap(term, self.get_word_set(CLAUSE_GAP_STOP)?),
            Some('*' | '@') => parse_gap(term, self.get_word_set(SENTENCE_GAP_STOP)?),
            Some('<') => {
                let subpattern = self.vocabulary.get(term).cloned();
                subpattern.ok_or_else(|| format!("{term} is not defined"))
            }
            Some(_) => {
                let forms = term
                    .strip_suffix('+')
                    .map_or(vec![term.to_owned()], inflect_word);
                let ids = forms.into_iter().map(|form| self.lexicon.intern_word(form));
                Ok(Pattern::Word(ids.collect()))
            }
        }
    }
}

/// Skips leading spaces in `rest`, then `operator` if it is next, and returns whether it was.
fn consume_operator(rest: &mut &str, operator: char) -> bool {
    *rest = rest.trim_start();
    let remainder = rest.strip_prefix(operator);
    *rest = remainder.unwrap_or(rest).trim_start();
    remainder.is_some()
}

fn combine_patterns(mut patterns: Vec<Pattern>, combine: fn(Vec<Pattern>) -> Pattern) -> Pattern {
    if patterns.len() == 1 {
        patterns.remove(0)
    } else {
        combine(patterns)
    }
}

fn parse_gap(term: &str, stop_words: WordSet) -> Result<Pattern, String> {
    let max_length = term[1..]
        .parse()
        .map_err(|_| format!("gap `{term}` needs a length"))?;
    Ok(Pattern::Gap {
        max_length,
        stop_words,
    })
}

/// Returns `stem` and its regular -s, -ed and -ing forms.
fn inflect_word(stem: &str) -> Vec<String> {
    let is_vowel = |letter: &u8| b"aeiou".contains(letter);
    let without_last = &stem[..stem.len() - 1];
    let (base, suffixes): (&str, &[&str]) = match stem.as_bytes() {
        [.., b'e'] => (without_last, &["e", "es", "ed", "ing"]),
        [.., previous, b'y'] if !is_vowel(previous) => (without_last, &["y", "ies", "ied", "ying"]),
        [.., b's' | b'x' | b'z'] | [.., b'c' | b's', b'h'] => (stem, &["", "es", "ed", "ing"]),
        [.., first, vowel, b'p'] if !is_vowel(first) && is_vowel(vowel) => {
            (stem, &["", "s", "ped", "ping"])
        }
        _ => (stem, &["", "s", "ed", "ing"]),
    };
    suffixes
        .iter()
        .map(|suffix| format!("{base}{suffix}"))
        .collect()
}
