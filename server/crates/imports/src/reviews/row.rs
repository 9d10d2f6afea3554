use chrono::NaiveDate;
use serde::Deserialize;
use serde_json::Value;

use super::markup::convert_to_plain_text;
use crate::error::quote_value;
use crate::unix_time::convert_unix_time;

/// One valid line of a review file.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct ReviewRow {
    /// 1-based.
    pub line_number: u64,
    /// The reviewed variant (`asin`, never `parent_asin`). Not validated.
    pub asin: Option<String>,
    /// The reviewer's ID as the file has it, not hashed.
    pub user_id: Option<String>,
    /// 1 to 5.
    pub stars: u8,
    /// In UTC.
    pub date: NaiveDate,
    pub title: String,
    pub text: String,
    pub helpful_votes: u32,
    pub verified_purchase: bool,
}

/// The fields are untyped so that an error can name the field. A missing field is `Null`.
/// The aliases are the names that the data set's documentation uses.
#[derive(Default, Deserialize)]
#[serde(default)]
struct RawRow {
    asin: Value,
    user_id: Value,
    rating: Value,
    #[serde(alias = "sort_timestamp")]
    timestamp: Value,
    title: Value,
    text: Value,
    #[serde(alias = "helpful_votes")]
    helpful_vote: Value,
    verified_purchase: Value,
}

/// Parses one non-blank line, or returns the cause of its rejection.
pub fn parse_row(line: &[u8], line_number: u64) -> Result<ReviewRow, String> {
    let line = str::from_utf8(line).map_err(|_| "the line is not UTF-8; save the file as UTF-8")?;
    if !line.trim_start().starts_with('{') {
        return Err(format!(
            "expected one JSON object per line, found {}",
            quote_value(line.trim())
        ));
    }
    let raw_row: RawRow = serde_json::from_str(line).map_err(describe_json_error)?;
    Ok(ReviewRow {
        line_number,
        stars: parse_stars(&raw_row.rating)?,
        date: parse_date(&raw_row.timestamp)?,
        asin: parse_identifier("asin", raw_row.asin)?,
        user_id: parse_identifier("user_id", raw_row.user_id)?,
        title: convert_to_plain_text(&parse_string("title", raw_row.title)?),
        text: convert_to_plain_text(&parse_string("text", raw_row.text)?),
        helpful_votes: parse_helpful_votes(&raw_row.helpful_vote)?,
        verified_purchase: parse_verified_purchase(&raw_row.verified_purchase)?,
    })
}

fn parse_stars(value: &Value) -> Result<u8, String> {
    parse_integer(value)
        .and_then(|stars| u8::try_from(stars).ok())
        .filter(|stars| (1..=5).contains(stars))
        .ok_or_else(|| describe_invalid_field("rating", value, "an integer from 1 to 5"))
}

fn parse_date(value: &Value) -> Result<NaiveDate, String> {
    parse_number(value)
        .and_then(|unix_time| convert_unix_time(unix_time as i64))
        .ok_or_else(|| {
            describe_invalid_field("timestamp", value, "a Unix time in milliseconds or seconds")
        })
}

/// A negative count is 0: the vote count is no reason to lose the review.
fn parse_helpful_votes(value: &Value) -> Result<u32, String> {
    if value.is_null() {
        return Ok(0);
    }
    parse_integer(value)
        .and_then(|vote_count| i32::try_from(vote_count).ok())
        .map(|vote_count| vote_count.max(0).unsigned_abs())
        .ok_or_else(|| describe_invalid_field("helpful_vote", value, "a 32-bit integer"))
}

fn parse_verified_purchase(value: &Value) -> Result<bool, String> {
    match value {
        Value::Null => Ok(false),
        Value::Bool(is_verified) => Ok(*is_verified),
        _ => Err(describe_invalid_field(
            "verified_purchase",
            value,
            "true or false",
        )),
    }
}

fn parse_identifier(field_name: &str, value: Value) -> Result<Option<String>, String> {
    let identifier = parse_string(field_name, value)?.trim().to_owned();
    Ok((!identifier.is_empty()).then_some(identifier))
}

/// Data frame libraries write an all-digit ID or title as a number.
fn parse_string(field_name: &str, value: Value) -> Result<String, String> {
    match value {
        Value::Null => Ok(String::new()),
        Value::String(text) => Ok(text),
        Value::Number(number) => Ok(number.to_string()),
        _ => Err(describe_invalid_field(field_name, &value, "a string")),
    }
}

fn parse_number(value: &Value) -> Option<f64> {
    match value {
        Value::String(text) => text.trim().parse().ok(),
        _ => value.as_f64(),
    }
}

fn parse_integer(value: &Value) -> Option<i64> {
    parse_number(value)
        .filter(|number| number.fract() == 0.0)
        .map(|number| number as i64)
}

fn describe_invalid_field(field_name: &str, value: &Value, expected: &str) -> String {
    let actual = match value {
        Value::Null => "missing".to_owned(),
        Value::String(text) => quote_value(text),
        Value::Array(_) => "an array".to_owned(),
        Value::Object(_) => "an object".to_owned(),
        Value::Bool(_) | Value::Number(_) => value.to_string(),
    };
    format!("{field_name} is {actual}; expected {expected}")
}

/// serde_json sees one line at a time, so the line number in its message is always 1.
fn describe_json_error(error: serde_json::Error) -> String {
    format!("invalid JSON: {error}").replace(" at line 1 column ", " at column ")
}
