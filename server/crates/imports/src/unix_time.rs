use std::ops::Range;

use chrono::{DateTime, Datelike, NaiveDate};

/// Years in which a review or a price can exist; the store opened in 1995.
pub const VALID_YEARS: Range<i32> = 1995..2100;

/// Returns the UTC date of a Unix time in milliseconds or seconds.
///
/// No value falls into `VALID_YEARS` under both units, so the unit is never ambiguous.
pub fn convert_unix_time(unix_time: i64) -> Option<NaiveDate> {
    [
        DateTime::from_timestamp_millis(unix_time),
        DateTime::from_timestamp(unix_time, 0),
    ]
    .into_iter()
    .flatten()
    .map(|time| time.date_naive())
    .find(|date| VALID_YEARS.contains(&date.year()))
}
