use chrono::{Datelike, Days, NaiveDate};
use proptest::{prelude::*, sample::select, test_runner::RngSeed};
use rust_decimal::Decimal;

use super::*;
use crate::{MAX_PRICE, get_minor_unit_digits};

fn describe_price(text: &str, page_currency: &str) -> Option<String> {
    parse_price(text, page_currency).map(|price| format!("{} {}", price.amount, price.currency))
}

#[test]
fn parses_prices_in_every_notation() {
    for (text, expected) in [
        ("$8", "8.00 USD"),
        ("$1,480", "1480.00 USD"),
        ("2.315,00 €", "2315.00 EUR"),
        ("€2,315.40", "2315.40 EUR"),
        ("2\u{A0}315,00\u{A0}€", "2315.00 EUR"),
        ("2\u{202F}315,40€", "2315.40 EUR"),
        ("2.315 €", "2315.00 EUR"),
        ("£0.45", "0.45 GBP"),
        ("R$ 1.090,90", "1090.90 BRL"),
        ("₹1,24,900", "124900.00 INR"),
        ("￥12,800", "12800 JPY"),
        ("12,800円", "12800 JPY"),
        ("1 249,00 kr", "1249.00 SEK"),
        ("89,99zł", "89.99 PLN"),
        ("1.450,50 TL", "1450.50 TRY"),
        ("R 1 299,00", "1299.00 ZAR"),
        ("S$45.00", "45.00 SGD"),
        ("CHF 1’150.25", "1150.25 CHF"),
        ("KWD 12.345", "12.345 KWD"),
        ("\u{200F}1,450.00 جنيه", "1450.00 EGP"),
        ("١٬٤٥٠٫٥٠ ريال", "1450.50 SAR"),
    ] {
        assert_eq!(
            describe_price(text, "USD").as_deref(),
            Some(expected),
            "{text}"
        );
    }
}

#[test]
fn shared_symbol_resolves_to_the_page_currency_only_if_that_uses_it() {
    assert_eq!(describe_price("$5.00", "MXN").unwrap(), "5.00 MXN");
    assert_eq!(describe_price("US$5.00", "MXN").unwrap(), "5.00 USD");
    assert_eq!(describe_price("$5.00", "EUR").unwrap(), "5.00 USD");
}

#[test]
fn rejects_text_that_is_not_exactly_one_price() {
    for text in [
        "",
        "12.99",
        "$0.00",
        "-$5.00",
        "$-5.00",
        "$.99",
        "$5.00 - $9.00",
        "$5.00/month",
        "from $5.00",
        "$12.9",
        "$0.125",
        "$1,23,4.00",
        "$1.234.56",
        "$12 99",
        "¥12.50",
        "$10,000,000,000",
        "$99999999999999999999999999999999999",
    ] {
        assert_eq!(parse_price(text, "USD"), None, "{text}");
    }
}

#[test]
fn parses_date_lines_in_every_language() {
    for (line, expected) in [
        (
            "Reviewed in the United States 🇺🇸 on March 4, 2025",
            "2025-03-04",
        ),
        ("Reviewed in Ireland on 4 March 2025", "2025-03-04"),
        ("Rezension aus Österreich vom 4. März 2025", "2025-03-04"),
        ("Überprüft in Polen am 31. Mai 2022", "2022-05-31"),
        ("Avis laissé au Canada le 1er août 2024", "2024-08-01"),
        (
            "Commenté aux Pays-Bas le 12\u{A0}décembre\u{A0}2021",
            "2021-12-12",
        ),
        ("Comentado en Chile el 29 de febrero de 2020", "2020-02-29"),
        ("Recensito in Spagna il 8 gennaio 2019", "2019-01-08"),
        ("Avaliado no México em 1º de março de 2022", "2022-03-01"),
        ("Beoordeeld in Nederland op 17 mei 2023", "2023-05-17"),
        ("Recenserad i Sverige den 6 augusti 2024", "2024-08-06"),
        ("Anmeldt i Tyskland den 2. marts 2024", "2024-03-02"),
        ("Opinia z Polski z dnia 21 października 2023", "2023-10-21"),
        ("Recenzováno v Německu dne 5. července 2024", "2024-07-05"),
        (
            "Türkiye’de 14 Şubat 2025 tarihinde değerlendirildi",
            "2025-02-14",
        ),
        ("تمت المراجعة في مصر في 9 أكتوبر 2024", "2024-10-09"),
        ("تمت المراجعة في مصر في ٩ أبريل، ٢٠٢٤", "2024-04-09"),
        ("2025年11月30日にカナダでレビュー済み", "2025-11-30"),
    ] {
        assert_eq!(parse_date(line), Some(expected.parse().unwrap()), "{line}");
    }
}

#[test]
fn rejects_impossible_and_ambiguous_dates() {
    for line in [
        "",
        "30 February 2024",
        "131 May 2024",
        "4 May 20245",
        "4 May 1066",
        "04/05/2024",
        "May 2024",
    ] {
        assert_eq!(parse_date(line), None, "{line}");
    }
}

#[test]
fn parses_exact_counts_only() {
    for (text, expected) in [
        ("(7)", Some(7)),
        ("1,204,310 global ratings | 90 reviews", Some(1_204_310)),
        ("3.180 Kundenrezensionen", Some(3180)),
        ("3\u{202F}180 évaluations", Some(3180)),
        ("3,180個の評価", Some(3180)),
        ("(3.1K)", None),
        ("(3K)", None),
        ("3 mil", None),
        ("1000000000", None),
        ("none", None),
    ] {
        assert_eq!(parse_count(text), expected, "{text}");
    }
}

#[test]
fn parses_helpful_votes_written_as_words_or_digits() {
    for (statement, expected) in [
        ("Une personne a trouvé cela utile", 1),
        ("وجد شخصان هذا مفيدًا", 2),
        ("A 1.300 personas les resultó útil", 1300),
        ("6人が役に立ったと回答", 6),
        ("99999999999999999999999 people", 0),
    ] {
        assert_eq!(parse_helpful_votes(statement), expected, "{statement}");
    }
}

#[test]
fn parses_ratings_before_or_after_the_scale() {
    for (text, expected) in [
        ("3.9 out of 5 stars", Some("3.9")),
        ("5 out of 5", Some("5.0")),
        ("5 yıldız üzerinden 4,1", Some("4.1")),
        ("5つ星のうち2.8", Some("2.8")),
        ("0 out of 5", None),
        ("8 out of 10", None),
    ] {
        assert_eq!(
            parse_rating(text)
                .map(|rating| rating.to_string())
                .as_deref(),
            expected,
            "{text}"
        );
    }
}

fn group_digits(integer: i64, separator: &str) -> String {
    match integer {
        0..1000 => integer.to_string(),
        _ => format!(
            "{}{separator}{:03}",
            group_digits(integer / 1000, separator),
            integer % 1000
        ),
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn formatted_price_round_trips(
        cents in prop_oneof![1..200_000_i64, 1..999_999_999_900_i64],
        (group, decimal) in select(&[(",", "."), (".", ","), ("\u{A0}", ","), ("'", "."), ("", ".")]),
        template in select(&["€{}", "€ {}", "{}€", "{}\u{A0}EUR"]),
    ) {
        let number = format!("{}{decimal}{:02}", group_digits(cents / 100, group), cents % 100);
        let expected = Price { amount: Decimal::new(cents, 2), currency: "EUR".to_owned() };
        prop_assert_eq!(parse_price(&template.replace("{}", &number), "USD"), Some(expected));
    }

    #[test]
    fn accepted_price_is_bounded_and_scaled(text in "(€|¥|KWD)[0-9]{1,12}([., ][0-9]{1,4}){0,2}") {
        if let Some(Price { amount, currency }) = parse_price(&text, "USD") {
            prop_assert!(amount > Decimal::ZERO && amount <= MAX_PRICE);
            prop_assert_eq!(amount.scale(), get_minor_unit_digits(&currency));
        }
    }

    #[test]
    fn formatted_date_round_trips(
        day_offset in 0..20_000_u64,
        format in select(&["%B %-d, %Y", "%-d %B %Y", "%d. %B %Y", "%Y年%-m月%-d日"]),
        country in "[A-Za-z ]{0,20}",
    ) {
        let date = NaiveDate::from_ymd_opt(1995, 1, 1).unwrap() + Days::new(day_offset);
        let line = format!("Reviewed in {country} on {}", date.format(format));
        prop_assert_eq!(parse_date(&line), Some(date));
    }

    #[test]
    fn accepted_date_has_the_written_day_and_year(day in 0..200_u32, year in 1900..2200_i32) {
        if let Some(date) = parse_date(&format!("il {day} febbraio {year}")) {
            prop_assert_eq!((date.year(), date.month(), date.day()), (year, 2, day));
        }
    }
}
