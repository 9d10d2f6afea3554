use std::{ops::RangeInclusive, sync::LazyLock};

use chrono::NaiveDate;
use regex::Regex;

use super::normalize_characters;

/// Amazon published its first reviews in 1995.
const YEAR_RANGE: RangeInclusive<i32> = 1995..=2099;

/// Month names as they appear in a date, in lower case, one language per line.
const MONTH_NAMES: [&str; 13] = [
    "january february march april may june july august september october november december",
    "januar februar märz april mai juni juli august september oktober november dezember",
    "janvier février mars avril mai juin juillet août septembre octobre novembre décembre",
    "enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre",
    "gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre",
    "janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro",
    "januari februari maart april mei juni juli augustus september oktober november december",
    "januari februari mars april maj juni juli augusti september oktober november december",
    "januar februar marts april maj juni juli august september oktober november december",
    "stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia",
    "ledna února března dubna května června července srpna září října listopadu prosince",
    "ocak şubat mart nisan mayıs haziran temmuz ağustos eylül ekim kasım aralık",
    "يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر",
];

static DATE_FORMATS: [LazyLock<Regex>; 3] = [
    // 25. Dezember 2016, 1er mars 2024, 7 de febrero de 2024
    compile_regex!(
        r"(?:^|[^0-9])(?<day>[0-9]{1,2})(?:\.|º|°|er)? +(?:de +)?(?<month>\p{L}+),? +(?:del? +)?(?<year>[0-9]+)"
    ),
    // August 7, 2026
    compile_regex!(r"(?<month>\p{L}+) +(?<day>[0-9]{1,2}),? +(?<year>[0-9]+)"),
    // 2026年4月2日, in Japanese and Chinese
    compile_regex!(r"(?<year>[0-9]+) *年 *(?<month>[0-9]{1,2}) *月 *(?<day>[0-9]{1,2}) *日"),
];

/// Parses the date in a review's date line, such as "Reviewed in Canada on March 6, 2024".
pub(crate) fn parse_date(line: &str) -> Option<NaiveDate> {
    let line = normalize_characters(line).to_lowercase();
    DATE_FORMATS.iter().find_map(|format| {
        let captures = format.captures(&line)?;
        let year = captures["year"]
            .parse()
            .ok()
            .filter(|year| YEAR_RANGE.contains(year))?;
        NaiveDate::from_ymd_opt(
            year,
            parse_month(&captures["month"])?,
            captures["day"].parse().ok()?,
        )
    })
}

fn parse_month(text: &str) -> Option<u32> {
    text.parse().ok().or_else(|| {
        MONTH_NAMES
            .iter()
            .flat_map(|names| names.split(' ').zip(1..))
            .find_map(|(name, month)| (name == text).then_some(month))
    })
}
