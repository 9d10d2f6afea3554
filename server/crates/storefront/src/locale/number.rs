use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;

use super::normalize_characters;

/// Larger counts are parse errors. The bound also keeps counts within PostgreSQL's `integer`.
const MAX_COUNT: u32 = 999_999_999;
const GROUP_SEPARATORS: [char; 5] = [',', '.', ' ', '\'', '’'];

/// Captures the first run of digits and separators, and the suffix of an abbreviation like `2K`.
static COUNT: LazyLock<Regex> =
    compile_regex!(r"([0-9]+(?:[.,'’][0-9]+| [0-9]{3}(?-u:\b))*)( ?(?:[KkM]|mil)\b|万)?");
static DECIMAL: LazyLock<Regex> = compile_regex!(r"[0-9]+(?:[.,][0-9]+)?");

/// Parses digits with optional group separators, in Western (`1,234,567`) or Indian (`12,34,567`)
/// grouping. Any other grouping is rejected.
pub(super) fn parse_grouped_integer(text: &str) -> Option<u64> {
    let Some(separator) = text
        .chars()
        .find(|character| GROUP_SEPARATORS.contains(character))
    else {
        return text.parse().ok();
    };
    let groups: Vec<&str> = text.split(separator).collect();
    let [first, middle @ .., last] = groups.as_slice() else {
        return None;
    };
    let has_middle_length = |length: usize| middle.iter().all(|group| group.len() == length);
    let is_valid = (1..=3).contains(&first.len())
        && !first.starts_with('0')
        && (has_middle_length(3) || has_middle_length(2))
        && last.len() == 3;
    is_valid.then(|| groups.concat().parse().ok())?
}

/// Parses the first integer in `text`, such as `(12.017)` or `1 204 évaluations`. An abbreviated
/// count is inexact and yields `None`.
pub(crate) fn parse_count(text: &str) -> Option<u32> {
    let text = normalize_characters(text);
    let captures = COUNT.captures(&text)?;
    if captures.get(2).is_some() {
        return None;
    }
    let count = u32::try_from(parse_grouped_integer(&captures[1])?).ok()?;
    (count <= MAX_COUNT).then_some(count)
}

/// Parses a statement like "12 people found this helpful". One vote is written as a word, and in
/// Arabic so are two.
pub(crate) fn parse_helpful_votes(statement: &str) -> u32 {
    if statement.chars().any(char::is_numeric) {
        parse_count(statement).unwrap_or(0)
    } else if statement.contains("شخصان") || statement.contains("شخصين") {
        2
    } else {
        u32::from(!statement.is_empty())
    }
}

/// Parses a rating from 1.0 to 5.0. Languages order the rating and the scale differently
/// (`4.3 out of 5`, `5つ星のうち4.3`), but the rating is never the larger number.
pub(crate) fn parse_rating(text: &str) -> Option<Decimal> {
    let mut rating = DECIMAL
        .find_iter(&normalize_characters(text))
        .filter_map(|number| number.as_str().replace(',', ".").parse::<Decimal>().ok())
        .min()
        .filter(|rating| (Decimal::ONE..=Decimal::from(5)).contains(rating))?;
    rating.rescale(1);
    Some(rating)
}
