//! Amounts of money in responses and requests.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use storefront::{MAX_PRICE, get_minor_unit_digits, round_to_minor_unit};
use utoipa::ToSchema;

/// A decimal string with the digits of the currency's minor unit.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[schema(value_type = String, pattern = r"^\d+(\.\d+)?$", example = "39.99")]
pub struct Money(Decimal);

impl Money {
    pub fn new(amount: Decimal, currency: &str) -> Self {
        Self(round_to_minor_unit(amount, currency))
    }

    pub fn amount(self) -> Decimal {
        self.0
    }
}

/// A decimal string or a number, with no more precision than the currency has.
#[derive(Deserialize, ToSchema)]
#[serde(untagged, expecting = "expected a decimal string or a number")]
pub enum MoneyInput {
    Text(String),
    Number(f64),
}

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum InvalidMoney {
    #[error("must be a decimal number of at most {MAX_PRICE}, such as 39.99")]
    Malformed,
    #[error("must have at most {digit_count} decimal digits in this currency")]
    TooPrecise { digit_count: u32 },
}

impl MoneyInput {
    pub fn parse_amount(&self, currency: &str) -> Result<Decimal, InvalidMoney> {
        let text = match self {
            Self::Text(text) => text,
            // The shortest digits that identify the float are the digits that the client wrote.
            Self::Number(number) => &number.to_string(),
        };
        // `Decimal` alone would accept "1_0".
        let amount = Decimal::from_str_exact(text)
            .ok()
            .filter(|amount| !text.contains('_') && amount.abs() <= MAX_PRICE)
            .ok_or(InvalidMoney::Malformed)?;
        let digit_count = get_minor_unit_digits(currency);
        if amount.normalize().scale() > digit_count {
            return Err(InvalidMoney::TooPrecise { digit_count });
        }
        Ok(round_to_minor_unit(amount, currency))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_json(json: &str, currency: &str) -> Result<String, InvalidMoney> {
        let input: MoneyInput = serde_json::from_str(json).unwrap();
        input
            .parse_amount(currency)
            .map(|amount| amount.to_string())
    }

    #[test]
    fn reads_strings_and_numbers_exactly() {
        for (json, currency, expected) in [
            (r#""39.99""#, "USD", "39.99"),
            ("39.99", "USD", "39.99"),
            ("40", "USD", "40.00"),
            (r#""40.000""#, "USD", "40.00"),
            ("9999999998.99", "USD", "9999999998.99"),
            ("2480.0", "JPY", "2480"),
        ] {
            assert_eq!(parse_json(json, currency).unwrap(), expected);
        }
    }

    #[test]
    fn rejects_malformed_and_unbounded_amounts() {
        for json in [
            r#""""#,
            r#""1_0""#,
            r#""3,50""#,
            r#""$40""#,
            r#""1e2""#,
            r#""NaN""#,
            r#""10000000000""#,
            "1e300",
            "1e-300",
        ] {
            let result = parse_json(json, "USD");
            assert_eq!(result, Err(InvalidMoney::Malformed), "{json}");
        }
    }

    #[test]
    fn rejects_more_precision_than_the_currency_has() {
        for (json, currency, digit_count) in [("39.999", "USD", 2), ("2480.5", "JPY", 0)] {
            let expected = InvalidMoney::TooPrecise { digit_count };
            assert_eq!(parse_json(json, currency), Err(expected));
        }
    }
}
