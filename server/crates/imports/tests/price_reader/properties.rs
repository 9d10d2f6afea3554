use chrono::{Days, NaiveDate};
use imports::PriceFormat;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;
use storefront::Marketplace;

use crate::support::{build_options, read_with_options};

const DATE_FORMATS: [&str; 10] = [
    "%F",
    "%Y/%m/%d",
    "%d/%m/%Y",
    "%-m/%-d/%Y",
    "%d.%m.%y",
    "%m/%d/%y",
    "%y-%m-%d",
    "%d-%b-%y",
    "%A, %B %-d, %Y",
    "%FT23:59:59Z",
];
/// The thousands separator and the decimal separator.
const NUMBER_FORMATS: [(&str, &str); 5] =
    [("", "."), ("", ","), (",", "."), (".", ","), (" ", ",")];

/// Formats like a spreadsheet that omits a zero fraction, which makes some files ambiguous.
fn format_price(cents: u32, (thousands_separator, decimal_separator): (&str, &str)) -> String {
    let integer = match (cents / 100_000, cents / 100 % 1000) {
        (0, units) => units.to_string(),
        (thousands, units) => format!("{thousands}{thousands_separator}{units:03}"),
    };
    match cents % 100 {
        0 => integer,
        fraction => format!("{integer}{decimal_separator}{fraction:02}"),
    }
}

fn generate_point() -> impl Strategy<Value = (NaiveDate, u32)> {
    let first_date = NaiveDate::from_ymd_opt(1996, 1, 1).unwrap();
    let date = (0..11_000_u64).prop_map(move |day_count| first_date + Days::new(day_count));
    (
        date,
        prop_oneof![
            1..9_000_000_u32,
            (1..90_000_u32).prop_map(|units| units * 100)
        ],
    )
}

fn read_file(file: &str) -> Result<Vec<String>, String> {
    read_with_options(file, build_options(Marketplace::Us, PriceFormat::default()))
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 500,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn reads_a_formatted_history_exactly_or_reports_ambiguity(
        points in prop::collection::vec(generate_point(), 1..6),
        date_format in select(&DATE_FORMATS[..]),
        number_format in select(&NUMBER_FORMATS[..]),
        delimiter in select(&[',', ';', '\t'][..]),
        symbol in select(&["", "$", "USD "][..]),
    ) {
        let mut file = format!("Date{delimiter}Price\r\n");
        let mut expected = Vec::new();
        for (date, cents) in points {
            let (date_text, price_text) = (date.format(date_format), format_price(cents, number_format));
            file += &format!("\"{date_text}\"{delimiter}\"{symbol}{price_text}\"\r\n");
            expected.push(format!("{date} {}.{:02}", cents / 100, cents % 100));
        }

        match read_file(&file) {
            Ok(rows) => prop_assert_eq!(rows, expected),
            Err(message) => prop_assert!(message.contains("is ambiguous"), "{}", message),
        }
    }

    #[test]
    fn gives_one_result_for_an_arbitrary_row(
        date in prop_oneof![Just("2026-03-04".to_owned()), "[0-9/.:+ TZap年-]{1,30}"],
        price in "[0-9]{1,32}[.,' ]?[0-9.,$€ -]{0,32}([eE][+-]?[0-9]{1,3})?",
    ) {
        match read_file(&format!("date;price\n{date};{price}\n")) {
            Ok(rows) => prop_assert_eq!(rows.len(), 1),
            Err(message) => prop_assert!(message.contains("is ambiguous"), "{}", message),
        }
    }
}
