//! Price cells with currency symbols, thousands separators and either decimal separator.

use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;
use storefront::{MAX_PRICE, get_minor_unit_digits, round_to_minor_unit};

use super::currency::identify_currency;
use super::options::DecimalSeparator;
use crate::text::{compile_regex, normalize_width};

const NOT_A_PRICE: &str = "is not a price; expected a form such as 1299.99";
/// Floating-point exports are off by less than this, as in `19.990000000000002`.
const ROUNDING_TOLERANCE: Decimal = Decimal::from_parts(5, 0, 0, false, 4);

static AMOUNT: LazyLock<Regex> = LazyLock::new(|| {
    let pattern = r"(?x)^
        (?<prefix>[^0-9]*)
        (?<number>[0-9] (?:[0-9.,'’\x20]*[0-9])?)
        (?: [eE](?<exponent>[+-]?[0-9]{1,2}) | [.,][-–]+ )?
        (?<suffix>[^0-9]*) $";
    compile_regex(pattern)
});

/// Ungrouped, or grouped as in 1,234,567 or 12,34,567.
static INTEGER: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(r"^(?:[0-9]+|[1-9][0-9]{0,2}(?:[^0-9][0-9]{2,3})*[^0-9][0-9]{3})$")
});

/// A price cell before the file's decimal separator is known.
pub struct AmountCell {
    value_with_point: Option<Decimal>,
    value_with_comma: Option<Decimal>,
}

impl AmountCell {
    /// The error continues a sentence whose subject is the cell.
    pub fn parse(text: &str, currency: &str) -> Result<Self, String> {
        if text.contains(char::REPLACEMENT_CHARACTER) {
            return Err("is not UTF-8; save the file as \"CSV UTF-8\"".into());
        }
        let text = normalize_width(text);
        let captures = AMOUNT.captures(&text).ok_or(NOT_A_PRICE)?;
        let number = &captures["number"];
        let is_zero = !number.contains(|character| matches!(character, '1'..='9'));
        if is_zero || captures["prefix"].contains(['-', '−']) {
            return Err(
                "is not greater than 0; leave the price empty for a day without one".into(),
            );
        }
        validate_currency_label(captures["prefix"].trim(), currency)?;
        validate_currency_label(captures["suffix"].trim(), currency)?;

        let exponent = captures.name("exponent").map(|exponent| exponent.as_str());
        let value_with_point = parse_number(number, '.', exponent);
        let mut value_with_comma = parse_number(number, ',', exponent);
        // A currency without a minor unit has no decimal comma: 2,480 yen is 2480.
        if get_minor_unit_digits(currency) == 0 && value_with_point.is_some() {
            value_with_comma = value_with_comma.filter(|_| !number.contains(','));
        }
        if value_with_point.is_none() && value_with_comma.is_none() {
            return Err(NOT_A_PRICE.into());
        }
        Ok(Self {
            value_with_point,
            value_with_comma,
        })
    }

    /// Returns the amount, if the cell is valid with `separator`.
    pub fn resolve(&self, separator: DecimalSeparator) -> Option<Decimal> {
        match separator {
            DecimalSeparator::Point => self.value_with_point,
            DecimalSeparator::Comma => self.value_with_comma,
        }
    }
}

/// Returns `amount` at the scale of the currency's minor unit. The error continues a sentence
/// whose subject is the cell.
pub fn convert_to_price(amount: Decimal, currency: &str) -> Result<Decimal, String> {
    if amount > MAX_PRICE {
        return Err(format!("is greater than {MAX_PRICE}"));
    }
    let price = round_to_minor_unit(amount, currency);
    if price.is_zero() || (price - amount).abs() >= ROUNDING_TOLERANCE {
        let digit_count = get_minor_unit_digits(currency);
        return Err(format!(
            "has more than the {digit_count} decimal places of {currency}"
        ));
    }
    Ok(price)
}

fn validate_currency_label(label: &str, currency: &str) -> Result<(), String> {
    if label.is_empty() {
        return Ok(());
    }
    match identify_currency(label, currency) {
        Some(actual) if actual == currency => Ok(()),
        Some(actual) => Err(format!("is in {actual}; expected {currency}")),
        None => Err(format!(
            "is not a price in {currency}; expected a form such as 1299.99"
        )),
    }
}

fn parse_number(number: &str, decimal_separator: char, exponent: Option<&str>) -> Option<Decimal> {
    let (integer, fraction) = number
        .split_once(decimal_separator)
        .unwrap_or((number, "0"));
    if let Some(exponent) = exponent {
        return Decimal::from_scientific(&format!("{integer}.{fraction}e{exponent}")).ok();
    }
    if !INTEGER.is_match(integer) {
        return None;
    }
    let digits: String = integer.chars().filter(char::is_ascii_digit).collect();
    format!("{digits}.{fraction}").parse().ok()
}
