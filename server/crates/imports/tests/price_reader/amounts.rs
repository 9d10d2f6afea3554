use imports::{DecimalSeparator, PriceFormat};
use storefront::Marketplace;

use crate::support::{
    build_options, read_file_error, read_rows, read_with_format, read_with_options,
};

fn build_file(prices: &[&str]) -> String {
    let rows = prices.iter().map(|price| format!("2026-03-04;{price}\n"));
    format!("date;price\n{}", rows.collect::<String>())
}

fn read_prices(marketplace: Marketplace, prices: &[&str]) -> Vec<String> {
    let options = build_options(marketplace, PriceFormat::default());
    let rows = read_with_options(build_file(prices), options).unwrap();
    rows.iter()
        .map(|row| row.replace("2026-03-04 ", ""))
        .collect()
}

fn build_format(separator: DecimalSeparator) -> PriceFormat {
    PriceFormat {
        decimal_separator: Some(separator),
        ..PriceFormat::default()
    }
}

#[test]
fn reads_every_spelling_of_a_number() {
    for text in [
        "1299.5",
        "1299,50",
        "1,299.50",
        "1.299,50",
        "1\u{a0}299,50",
        "1\u{202f}299,50",
        "1'299.50",
        "1299.500",
        "1299.4999999999998",
        "1.2995E+03",
        "１２９９．５",
    ] {
        assert_eq!(read_prices(Marketplace::Us, &[text]), ["1299.50"], "{text}");
    }
}

#[test]
fn reads_the_marketplace_currency_in_its_spellings() {
    for (marketplace, text, expected) in [
        (Marketplace::Us, "$19.99", "19.99"),
        (Marketplace::Us, "US $19.99", "19.99"),
        (Marketplace::Us, "USD $19.99", "19.99"),
        (Marketplace::Us, "$19.99 usd", "19.99"),
        (Marketplace::Ca, "19,99 $", "19.99"),
        (Marketplace::De, "1.226,00\u{a0}€", "1226.00"),
        (Marketplace::De, "€1,106.18", "1106.18"),
        (Marketplace::De, "EUR 19,-", "19.00"),
        (Marketplace::De, "19,99 Euro", "19.99"),
        (Marketplace::Fr, "19,99 euros", "19.99"),
        (Marketplace::Sa, "19.99 ريال", "19.99"),
        (Marketplace::Br, "R$ 19,90", "19.90"),
        (Marketplace::In, "Rs. 1,23,456", "123456.00"),
        (Marketplace::Jp, "￥2,480", "2480"),
        (Marketplace::Jp, "2480.0円", "2480"),
    ] {
        assert_eq!(read_prices(marketplace, &[text]), [expected], "{text}");
    }
}

#[test]
fn accepts_the_currency_code_of_every_marketplace() {
    for marketplace in Marketplace::ALL {
        let price =
            read_prices(marketplace, &[&format!("20 {}", marketplace.currency())]).remove(0);
        assert!(price.starts_with("20"), "{price}");
    }
}

#[test]
fn reads_an_empty_price_as_a_gap() {
    let rows = read_rows("date,price\n2026-03-04,\n2026-03-05, \n2026-03-06\n");

    assert_eq!(rows, ["2026-03-04 gap", "2026-03-05 gap", "2026-03-06 gap"]);
}

#[test]
fn infers_the_decimal_separator_from_any_row() {
    for prices in [["1,290", "999.99"], ["1.290", "999,99"]] {
        assert_eq!(read_prices(Marketplace::Us, &prices), ["1290.00", "999.99"]);
    }
}

#[test]
fn takes_no_evidence_from_a_row_in_another_currency() {
    assert_eq!(
        read_prices(Marketplace::Us, &["19.99", "18,50 €"]),
        [
            "19.99",
            r#"line 3: price "18,50 €" is in EUR; expected USD"#
        ]
    );
}

#[test]
fn refuses_an_ambiguous_decimal_separator() {
    assert_eq!(
        read_file_error(build_file(&["999", "1.290"])),
        r#"line 3: "1.290" is ambiguous, and no other row decides; pass --decimal-separator point or --decimal-separator comma"#
    );
}

#[test]
fn refuses_mixed_decimal_separators() {
    let message = read_file_error(build_file(&["1,299.00", "1,29"]));

    let expected = r#"line 3: "1,29" has another decimal separator than "1,299.00" on line 2"#;
    assert!(message.starts_with(expected), "{message}");
}

#[test]
fn applies_the_stated_decimal_separator() {
    for (separator, expected) in [
        (DecimalSeparator::Point, "2026-03-04 1.29"),
        (DecimalSeparator::Comma, "2026-03-04 1290.00"),
    ] {
        assert_eq!(
            read_with_format(&build_file(&["1.290"]), build_format(separator)),
            [expected]
        );
    }
}

#[test]
fn rejects_a_row_that_contradicts_the_stated_decimal_separator() {
    assert_eq!(
        read_with_format(
            &build_file(&["1,29"]),
            build_format(DecimalSeparator::Point)
        ),
        [r#"line 2: price "1,29" has another decimal separator than the file"#]
    );
}

#[test]
fn rejects_an_invalid_price_with_its_cause() {
    for (text, expected) in [
        ("0.00", "is not greater than 0"),
        ("-1", "is not greater than 0"),
        ("$-19.99", "is not greater than 0"),
        ("£19.99", "is in GBP; expected USD"),
        ("CA$19.99", "is in CAD; expected USD"),
        ("19.99 CHF", "is not a price in USD"),
        ("(19.99)", "is not a price"),
        ("about 19.99", "is not a price"),
        (".99", "is not a price"),
        ("19.99 - 24.99", "is not a price"),
        ("19 99", "is not a price"),
        ("1.2.3", "is not a price"),
        ("1_0", "is not a price"),
        ("#N/A", "is not a price"),
        ("9E+99", "is not a price"),
        ("19.9875", "has more than the 2 decimal places of USD"),
        ("0.0001", "has more than the 2 decimal places of USD"),
        ("10000000000", "is greater than 9999999999"),
    ] {
        let message = read_prices(Marketplace::Us, &[text]).remove(0);
        assert!(
            message.starts_with(&format!("line 2: price {text:?} {expected}")),
            "{message}"
        );
    }
}

#[test]
fn names_the_encoding_of_a_legacy_currency_symbol() {
    let message = read_rows(b"date;price\n2026-03-04;19,99 \x80\n").remove(0);

    assert!(
        message.ends_with(r#"save the file as "CSV UTF-8""#),
        "{message}"
    );
}
