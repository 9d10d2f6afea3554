//! Parsers for localized dates, numbers and prices. The page language, not the marketplace,
//! decides the format, so each parser accepts every supported language.

mod date;
mod number;
mod price;
#[cfg(test)]
mod tests;

pub(crate) use date::parse_date;
pub(crate) use number::{parse_count, parse_helpful_votes, parse_rating};
pub(crate) use price::{Price, parse_price};

/// Converts Arabic-Indic digits and separators to ASCII, converts all whitespace to U+0020 and
/// removes bidirectional formatting characters.
fn normalize_characters(text: &str) -> String {
    text.chars()
        .filter_map(|character| match character {
            '\u{660}'..='\u{669}' => char::from_digit(u32::from(character) - 0x660, 10),
            '\u{66B}' => Some('.'),
            '\u{66C}' | '\u{60C}' => Some(','),
            '\u{61C}'
            | '\u{200E}'
            | '\u{200F}'
            | '\u{202A}'..='\u{202E}'
            | '\u{2066}'..='\u{2069}' => None,
            _ if character.is_whitespace() => Some(' '),
            _ => Some(character),
        })
        .collect()
}
