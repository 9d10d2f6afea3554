//! Date cells in the spellings of people, spreadsheets and trackers.

use std::sync::LazyLock;

use chrono::{Datelike, Days, NaiveDate, NaiveTime, TimeDelta, Weekday};
use regex::Regex;

use super::options::DateOrder;
use super::time_of_day::split_time_of_day;
use crate::text::{compile_regex, normalize_width};
use crate::unix_time::{VALID_YEARS, convert_unix_time};

const NOT_A_DATE: &str = "is not a date; expected a form such as 2026-01-31";
/// Day 0 of the serial numbers that spreadsheets store dates as.
const SPREADSHEET_EPOCH: NaiveDate = NaiveDate::from_ymd_opt(1899, 12, 30).unwrap();
const FILLER_WORDS: [&str; 13] = [
    "t", "at", "of", "de", "del", "st", "nd", "rd", "th", "er", "年", "月", "日",
];
/// How each month's names and abbreviations begin in English, German, French, Spanish, Italian,
/// Portuguese, Dutch and Swedish.
const MONTH_PREFIXES: [&str; 12] = [
    "jan jän ene gen",
    "feb fev fév",
    "mar mär mrz mrt maa",
    "apr avr abr",
    "may mai mag mei maj",
    "jun juin giu",
    "jul juil lug",
    "aug aoû aou ago",
    "sep set",
    "oct okt ott out",
    "nov",
    "dec déc dez dic",
];

static TOKEN: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"[0-9]+|[^0-9 ,./_'-]+"));

/// A date cell before the file's date order is known.
pub enum DateCell {
    Exact(NaiveDate),
    /// Three numbers, as in `01/02/2026`, and the time from 00:00 UTC on that date.
    Numeric([Number; 3], TimeDelta),
}

#[derive(Clone, Copy)]
pub struct Number {
    value: u32,
    digit_count: usize,
}

impl DateCell {
    /// The error continues a sentence whose subject is the cell.
    pub fn parse(text: &str) -> Result<Self, &'static str> {
        let text = normalize_width(text).to_lowercase();
        if let Some(date) = parse_single_number(&text) {
            return Ok(Self::Exact(date));
        }
        let (text, time) = split_time_of_day(&text)?;
        let (numbers, months) = tokenize_date(&text).ok_or(NOT_A_DATE)?;
        let date = match (&numbers[..], &months[..]) {
            (&[first, second, third], []) if first.digit_count <= 2 => {
                return Ok(Self::Numeric([first, second, third], time));
            }
            (&[year, month, day], []) => build_date(year, month.value, day, time),
            (&[year, day], &[month]) if year.digit_count == 4 => build_date(year, month, day, time),
            (&[day, year], &[month]) => build_date(year, month, day, time),
            _ => None,
        };
        date.map(Self::Exact).ok_or(NOT_A_DATE)
    }

    /// Returns the UTC date, if the cell is valid in `order`.
    pub fn resolve(&self, order: DateOrder) -> Option<NaiveDate> {
        match (self, order) {
            (&Self::Exact(date), _) => Some(date),
            (&Self::Numeric([day, month, year], time), DateOrder::Dmy)
            | (&Self::Numeric([month, day, year], time), DateOrder::Mdy)
            | (&Self::Numeric([year, month, day], time), DateOrder::Ymd) => {
                build_date(year, month.value, day, time)
            }
        }
    }
}

/// Parses a spreadsheet serial number, `YYYYMMDD` or a Unix time. Their lengths differ.
fn parse_single_number(text: &str) -> Option<NaiveDate> {
    let (integer, fraction) = text.split_once(['.', ',']).unwrap_or((text, ""));
    if !integer
        .bytes()
        .chain(fraction.bytes())
        .all(|byte| byte.is_ascii_digit())
    {
        return None;
    }
    let date = match integer.len() {
        5 => SPREADSHEET_EPOCH.checked_add_days(Days::new(integer.parse().ok()?)),
        8 => NaiveDate::parse_from_str(text, "%Y%m%d").ok(),
        _ => convert_unix_time(integer.parse().ok()?),
    };
    date.filter(|date| VALID_YEARS.contains(&date.year()))
}

/// Returns the numbers and the named months, or `None` if `text` has an unknown word.
fn tokenize_date(text: &str) -> Option<(Vec<Number>, Vec<u32>)> {
    let (mut numbers, mut months) = (Vec::new(), Vec::new());
    for token in TOKEN.find_iter(text).map(|token| token.as_str()) {
        if token.starts_with(|character: char| character.is_ascii_digit()) {
            numbers.push(Number {
                value: token.parse().ok()?,
                digit_count: token.len(),
            });
        } else if !FILLER_WORDS.contains(&token) && token.parse::<Weekday>().is_err() {
            months.push(parse_month_name(token)?);
        }
    }
    Some((numbers, months))
}

fn parse_month_name(word: &str) -> Option<u32> {
    MONTH_PREFIXES
        .iter()
        .zip(1..)
        .find_map(|(prefixes, month)| {
            let is_match = prefixes.split(' ').any(|prefix| word.starts_with(prefix));
            is_match.then_some(month)
        })
}

fn build_date(year: Number, month: u32, day: Number, time: TimeDelta) -> Option<NaiveDate> {
    let year_value = i32::try_from(year.value).ok()?;
    let full_year = match year.digit_count {
        2 => [1900 + year_value, 2000 + year_value]
            .into_iter()
            .find(|year| VALID_YEARS.contains(year))?,
        4 if VALID_YEARS.contains(&year_value) => year_value,
        _ => return None,
    };
    let date = NaiveDate::from_ymd_opt(full_year, month, day.value)?;
    Some((date.and_time(NaiveTime::MIN) + time).date())
}
