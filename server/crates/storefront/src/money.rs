use rust_decimal::{Decimal, RoundingStrategy};

/// The largest accepted price in any currency: 9,999,999,999. It fits `NUMERIC(12, 2)`.
pub const MAX_PRICE: Decimal = Decimal::from_parts(1_410_065_407, 2, 0, false, 0);

/// Each ISO 4217 code with its other spellings. A symbol that several currencies share belongs by
/// default to the first.
pub const CURRENCY_SYMBOLS: [(&str, &[&str]); 30] = [
    ("USD", &["$", "US$", "$US", "$ US"]),
    ("CAD", &["$", "CA$", "C$", "CDN$", "$CA", "$ CA"]),
    ("MXN", &["$", "MX$"]),
    ("AUD", &["$", "A$", "AU$"]),
    ("SGD", &["$", "S$"]),
    ("NZD", &["$", "NZ$"]),
    ("HKD", &["$", "HK$"]),
    ("TWD", &["$"]),
    ("ARS", &["$"]),
    ("CLP", &["$"]),
    ("COP", &["$"]),
    ("BRL", &["R$"]),
    ("EUR", &["€", "Euro", "Euros"]),
    ("GBP", &["£"]),
    ("JPY", &["¥", "￥", "円", "Yen"]),
    ("CNY", &["¥", "￥"]),
    ("INR", &["₹", "Rs", "Rs."]),
    ("SEK", &["kr", "kr."]),
    ("DKK", &["kr", "kr."]),
    ("NOK", &["kr", "kr."]),
    ("ISK", &["kr", "kr."]),
    ("PLN", &["zł"]),
    ("TRY", &["TL", "₺"]),
    ("ZAR", &["R"]),
    ("VND", &["₫"]),
    ("KRW", &["₩"]),
    ("ILS", &["₪"]),
    ("AED", &["درهم", "د.إ", "د.إ."]),
    ("SAR", &["ريال", "ر.س", "ر.س."]),
    ("EGP", &["جنيه", "ج.م", "ج.م.", "E£"]),
];

/// Returns the number of decimal digits of the minor unit of `currency`, an ISO 4217 code.
pub fn get_minor_unit_digits(currency: &str) -> u32 {
    match currency {
        "CLP" | "ISK" | "JPY" | "KRW" | "PYG" | "UGX" | "VND" | "XAF" | "XOF" => 0,
        "BHD" | "IQD" | "JOD" | "KWD" | "LYD" | "OMR" | "TND" => 3,
        _ => 2,
    }
}

/// Rounds `amount` half away from zero to the minor unit of `currency` and sets that scale, so
/// the result displays and serializes as `40.00` in USD and `40` in JPY.
pub fn round_to_minor_unit(amount: Decimal, currency: &str) -> Decimal {
    let digit_count = get_minor_unit_digits(currency);
    let mut rounded =
        amount.round_dp_with_strategy(digit_count, RoundingStrategy::MidpointAwayFromZero);
    rounded.rescale(digit_count);
    rounded
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rounds_and_pads_to_the_minor_unit() {
        for (amount, currency, expected) in [
            ("40", "USD", "40.00"),
            ("283.7800000000000000", "EUR", "283.78"),
            ("0.125", "USD", "0.13"),
            ("2480.50", "JPY", "2481"),
            ("7.5", "KWD", "7.500"),
        ] {
            let rounded = round_to_minor_unit(amount.parse().unwrap(), currency);
            assert_eq!(rounded.to_string(), expected);
        }
    }

    #[test]
    fn max_price_has_ten_integer_digits() {
        assert_eq!(MAX_PRICE.to_string(), "9999999999");
    }
}
