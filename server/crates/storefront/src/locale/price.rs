use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;

use super::{normalize_characters, number::parse_grouped_integer};
use crate::{CURRENCY_SYMBOLS, MAX_PRICE, get_minor_unit_digits, round_to_minor_unit};

/// Captures the text before, within and after the only number.
static PRICE: LazyLock<Regex> = compile_regex!(r"^([^0-9]*)([0-9](?:[0-9.,'’ ]*[0-9])?)([^0-9]*)$");
/// Whitespace around a separator, which indented markup adds between the parts of a price.
static PADDED_SEPARATOR: LazyLock<Regex> = compile_regex!(r" *([.,]) *");

#[derive(Clone, Debug, PartialEq, Eq)]
pub(crate) struct Price {
    pub amount: Decimal,
    pub currency: String,
}

/// Parses `text` if it is exactly one positive amount with a currency symbol or code. A symbol
/// that several currencies share resolves to `page_currency` if that is one of them.
pub(crate) fn parse_price(text: &str, page_currency: &str) -> Option<Price> {
    let text = normalize_characters(text);
    let captures = PRICE.captures(&text)?;
    let currency = match (captures[1].trim(), captures[3].trim()) {
        (symbol, "") | ("", symbol) => resolve_currency(symbol, page_currency)?,
        _ => return None,
    };
    let number = PADDED_SEPARATOR.replace_all(&captures[2], "$1");
    let amount = parse_amount(&number, get_minor_unit_digits(currency))?;
    let rounded = round_to_minor_unit(amount, currency);
    (rounded == amount && !amount.is_zero() && amount <= MAX_PRICE).then(|| Price {
        amount: rounded,
        currency: currency.to_owned(),
    })
}

/// The last `.` or `,` is the decimal separator if two digits, or `minor_unit_digits` digits,
/// follow it. This reads `1.226,00 €` and `€1,106.18` alike, whatever the marketplace.
fn parse_amount(number: &str, minor_unit_digits: u32) -> Option<Decimal> {
    let fraction_length = minor_unit_digits.max(2) as usize;
    let (integer, fraction) = match number.rsplit_once(['.', ',']) {
        Some((integer, fraction)) if fraction.len() == fraction_length => {
            let decimal_separator = number[integer.len()..].chars().next()?;
            if integer.contains(decimal_separator) {
                return None;
            }
            (integer, fraction)
        }
        _ => (number, "0"),
    };
    format!("{}.{fraction}", parse_grouped_integer(integer)?)
        .parse()
        .ok()
}

fn resolve_currency<'a>(symbol: &'a str, page_currency: &str) -> Option<&'a str> {
    (CURRENCY_SYMBOLS.iter())
        .filter(|(_, symbols)| symbols.contains(&symbol))
        .map(|(code, _)| *code)
        .min_by_key(|code| *code != page_currency)
        .or(is_currency_code(symbol).then_some(symbol))
}

fn is_currency_code(text: &str) -> bool {
    text.len() == 3 && text.bytes().all(|byte| byte.is_ascii_uppercase())
}
