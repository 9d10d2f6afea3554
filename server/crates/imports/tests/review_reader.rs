use std::io::{Cursor, Read, Write};

use chrono::NaiveDate;
use flate2::{Compression, write::GzEncoder};
use imports::{MAX_ROW_BYTES, ReadError, ReviewReader, ReviewRow};
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::{Value, json};

/// A line with the required fields, plus or overridden by `fields`.
fn build_line(fields: Value) -> String {
    let mut row = json!({"rating": 4.0, "timestamp": 1_700_000_000_000_i64});
    let overrides = fields.as_object().unwrap().clone();
    row.as_object_mut().unwrap().extend(overrides);
    format!("{row}\n")
}

fn read_rows(file: impl Into<Vec<u8>>) -> Vec<Result<ReviewRow, ReadError>> {
    ReviewReader::new(Cursor::new(file.into()))
        .unwrap()
        .collect()
}

fn read_row(fields: Value) -> ReviewRow {
    read_rows(build_line(fields)).remove(0).unwrap()
}

fn read_error(file: impl Into<Vec<u8>>) -> String {
    read_rows(file).remove(0).unwrap_err().to_string()
}

fn read_line_numbers(file: impl Into<Vec<u8>>) -> Vec<u64> {
    let rows = read_rows(file).into_iter();
    rows.map(|row| row.unwrap().line_number).collect()
}

fn compress_text(text: &str) -> Vec<u8> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(text.as_bytes()).unwrap();
    encoder.finish().unwrap()
}

#[test]
fn reads_every_field() {
    let row = read_row(json!({
        "title": "Boils fast", "text": "The lid rattles.", "images": [{"url": "x"}],
        "asin": "B0KETTLE01", "parent_asin": "B0KETTLE00", "user_id": "USER1",
        "helpful_vote": 3, "verified_purchase": true,
    }));

    let expected = ReviewRow {
        line_number: 1,
        asin: Some("B0KETTLE01".into()),
        user_id: Some("USER1".into()),
        stars: 4,
        date: NaiveDate::from_ymd_opt(2023, 11, 14).unwrap(),
        title: "Boils fast".into(),
        text: "The lid rattles.".into(),
        helpful_votes: 3,
        verified_purchase: true,
    };
    assert_eq!(row, expected);
}

#[test]
fn defaults_missing_null_and_blank_optional_fields() {
    let row = read_row(json!({"parent_asin": "B0KETTLE00", "title": null, "user_id": " "}));

    assert_eq!((row.asin, row.user_id), (None, None));
    assert_eq!((row.title.as_str(), row.text.as_str()), ("", ""));
    assert_eq!((row.helpful_votes, row.verified_purchase), (0, false));
}

#[test]
fn reads_equivalent_spellings_as_the_same_row() {
    let expected = read_row(json!({"helpful_vote": 2, "asin": "1234567890"}));

    for line in [
        r#"{"rating":4,"timestamp":1700000000,"helpful_vote":2,"asin":"1234567890"}"#,
        r#"{"rating":4,"sort_timestamp":1700000000000,"helpful_votes":2,"asin":"1234567890"}"#,
        r#"{"rating":"4.0","timestamp":"1700000000000","helpful_vote":"2","asin":"1234567890"}"#,
        r#"{"rating":4,"timestamp":1700000000.25,"helpful_vote":2.0,"asin":1234567890}"#,
    ] {
        assert_eq!(read_rows(line).remove(0).unwrap(), expected, "{line}");
    }
}

#[test]
fn reads_a_negative_vote_count_as_zero() {
    assert_eq!(read_row(json!({"helpful_vote": -1})).helpful_votes, 0);
}

#[test]
fn converts_markup_to_plain_text() {
    for (markup, expected) in [
        ("One.<br /><br>Two.<BR/>", "One.\n\nTwo."),
        ("A 12&#34; pan &amp; lid", "A 12\" pan & lid"),
        (
            "Fits [[ASIN:B0KETTLE01 Kettle [2 l]]].",
            "Fits Kettle [2 l].",
        ),
        ("[[VIDEOID:0a1b2c]] Loud.", "Loud."),
        ("Nul\0 byte", "Nul byte"),
        ("<sigh> 2 < 3, R&D; &lt;br&gt;", "<sigh> 2 < 3, R&D; <br>"),
    ] {
        let row = read_row(json!({"title": markup, "text": markup}));
        assert_eq!(
            (row.title.as_str(), row.text.as_str()),
            (expected, expected)
        );
    }
}

#[test]
fn counts_blank_lines_after_a_bom_with_every_line_end() {
    let line = build_line(json!({}));
    let file = format!("\u{feff}{line}\n  \n{}", line.trim_end());

    for line_end in ["\n", "\r\n", "\r"] {
        assert_eq!(
            read_line_numbers(file.replace('\n', line_end)),
            [1, 4],
            "{line_end:?}"
        );
    }
}

#[test]
fn reads_a_crlf_that_spans_two_reads_as_one_line_end() {
    let line = build_line(json!({}));
    let first_part = Cursor::new(line.replace('\n', "\r"));
    let source = first_part.chain(Cursor::new("\n")).chain(Cursor::new(line));

    let rows = ReviewReader::new(source).unwrap();

    assert_eq!(
        Vec::from_iter(rows.map(|row| row.unwrap().line_number)),
        [1, 2]
    );
}

#[test]
fn reads_utf16_with_a_bom() {
    let text = format!("\u{feff}{}", build_line(json!({"text": "Très bien"})));
    let file: Vec<u8> = text.encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(read_rows(file).remove(0).unwrap().text, "Très bien");
}

#[test]
fn names_the_invalid_field_and_its_value() {
    for (fields, expected) in [
        (json!({"rating": null}), "rating is missing"),
        (json!({"rating": 0.0}), "rating is 0.0"),
        (json!({"rating": 4.5}), "rating is 4.5"),
        (json!({"rating": "NaN"}), "rating is \"NaN\""),
        (json!({"timestamp": null}), "timestamp is missing"),
        (json!({"timestamp": 20231114}), "timestamp is 20231114"),
        (json!({"text": ["a"]}), "text is an array"),
        (
            json!({"helpful_vote": 3_000_000_000_u32}),
            "helpful_vote is 3000000000",
        ),
        (
            json!({"verified_purchase": "no"}),
            "verified_purchase is \"no\"",
        ),
    ] {
        let message = read_error(build_line(fields));
        let expected_prefix = format!("line 1: {expected}; expected ");
        assert!(message.starts_with(&expected_prefix), "{message}");
    }
}

#[test]
fn names_the_cause_of_a_malformed_line() {
    assert_eq!(
        read_error("\n{\"rating\": 5,"),
        "line 2: invalid JSON: EOF while parsing a value at column 13"
    );
    assert_eq!(
        read_error("[5]"),
        "line 1: expected one JSON object per line, found \"[5]\""
    );
    assert_eq!(
        read_error(b"{\"text\": \"caf\xe9\"}"),
        "line 1: the line is not UTF-8; save the file as UTF-8"
    );
}

#[test]
fn rejects_only_the_line_that_exceeds_the_limit() {
    let line = build_line(json!({}));
    let padding = " ".repeat(MAX_ROW_BYTES - line.trim_end().len());

    let rows = read_rows(format!(
        "{padding}{line} {padding}{line}{padding}{padding}{line}{line}"
    ));

    let results: Vec<bool> = rows.iter().map(Result::is_ok).collect();
    assert_eq!(results, [true, false, false, true]);
    let message = rows[1].as_ref().unwrap_err().to_string();
    assert!(
        message.starts_with("line 2: the line is longer than"),
        "{message}"
    );
}

#[test]
fn reads_every_member_of_a_gzip_file() {
    let member = compress_text(&build_line(json!({})));

    assert_eq!(read_line_numbers(member.repeat(2)), [1, 2]);
}

#[test]
fn ends_with_one_error_wherever_a_gzip_file_is_truncated() {
    let file = compress_text(&build_line(json!({"text": "Steady."})).repeat(3));

    for length in 2..file.len() {
        let mut rows = read_rows(&file[..length]);
        let last_row = rows.pop().unwrap();
        assert!(
            matches!(last_row, Err(ReadError::TruncatedGzip { .. })),
            "length {length}: {last_row:?}"
        );
        assert!(rows.iter().all(Result::is_ok), "length {length}");
    }
}

#[test]
fn reports_a_gzip_checksum_mismatch() {
    let mut file = compress_text(&build_line(json!({})));
    let checksum_index = file.len() - 8;
    file[checksum_index] ^= 1;

    assert!(matches!(
        read_rows(file).pop(),
        Some(Err(ReadError::Io { .. }))
    ));
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn preserves_text_without_markup(text in r"[^<&\[\r\x00]{0,200}") {
        prop_assert_eq!(read_row(json!({"text": text})).text, text.trim());
    }

    #[test]
    fn reads_the_row_after_an_arbitrary_line(mut bytes in any::<Vec<u8>>()) {
        bytes.retain(|byte| *byte != b'\r');
        let line = build_line(json!({"text": "Last."}));
        let file = [line.as_bytes(), &bytes, b"\n", line.as_bytes()].concat();
        let line_count = file.iter().filter(|byte| **byte == b'\n').count();

        let last_row = read_rows(file).pop().unwrap().unwrap();

        prop_assert_eq!(last_row.line_number, line_count as u64);
    }
}
