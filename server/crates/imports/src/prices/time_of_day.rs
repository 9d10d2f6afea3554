//! The time and the time zone in a date cell, which can move its UTC date by a day.

use std::sync::LazyLock;

use chrono::TimeDelta;
use regex::{Captures, Regex};

use crate::text::compile_regex;

static TIME: LazyLock<Regex> = LazyLock::new(|| {
    let pattern = r"(?x)
        (?<hour>[0-9]{1,2}) : (?<minute>[0-5][0-9]) (?: :[0-6][0-9] (?:[.,][0-9]+)? )?
        (?: \x20? (?<half>[ap]) \.? m \.? )?
        (?: \x20? (?:utc|gmt)? (?<sign>[+-]) (?<offset_hour>[01]?[0-9]) (?: :?(?<offset_minute>[0-5][0-9]) )?
            (?: \x20\(.*\) )? $
          | \x20? (?<zone>[a-z]+) (?<year>\x20[0-9]{4})? $
        )?";
    compile_regex(pattern)
});

/// Splits lower-case `text` into its date part and the time from 00:00 UTC on that date. A time
/// without a zone is UTC.
pub fn split_time_of_day(text: &str) -> Result<(String, TimeDelta), &'static str> {
    let Some(captures) = TIME.captures(text) else {
        return Ok((text.to_owned(), TimeDelta::zero()));
    };
    let minutes = parse_local_minutes(&captures)? - parse_offset_minutes(&captures)?;
    let time = captures.get_match();
    let time_end = captures
        .name("year")
        .map_or(time.end(), |year| year.start());
    let date_text = format!("{} {}", &text[..time.start()], &text[time_end..]);
    Ok((date_text, TimeDelta::minutes(minutes)))
}

fn parse_local_minutes(captures: &Captures) -> Result<i64, &'static str> {
    let half = captures.name("half").map(|half| half.as_str());
    let hour = match (parse_group(captures, "hour"), half) {
        (hour @ 0..24, None) => hour,
        (hour @ 1..=12, Some("a")) => hour % 12,
        (hour @ 1..=12, Some("p")) => hour % 12 + 12,
        _ => return Err("has an invalid hour"),
    };
    Ok(hour * 60 + parse_group(captures, "minute"))
}

fn parse_offset_minutes(captures: &Captures) -> Result<i64, &'static str> {
    if let Some(sign) = captures.name("sign") {
        let minutes =
            parse_group(captures, "offset_hour") * 60 + parse_group(captures, "offset_minute");
        return Ok(if sign.as_str() == "-" {
            -minutes
        } else {
            minutes
        });
    }
    // Abbreviations with several meanings, such as CST and IST, are left out.
    let hours = match captures.name("zone").map_or("z", |zone| zone.as_str()) {
        "z" | "utc" | "gmt" | "uhr" => 0,
        "cet" => 1,
        "cest" => 2,
        "jst" => 9,
        "edt" => -4,
        "est" => -5,
        "mdt" => -6,
        "mst" | "pdt" => -7,
        "pst" => -8,
        _ => return Err("has an unknown time zone; expected an offset such as +05:30"),
    };
    Ok(hours * 60)
}

/// A group that did not participate in the match is 0.
fn parse_group(captures: &Captures, name: &str) -> i64 {
    let digits = captures.name(name).map(|group| group.as_str());
    digits.and_then(|digits| digits.parse().ok()).unwrap_or(0)
}
