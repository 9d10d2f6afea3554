use imports::{DateOrder, PriceFormat};

use crate::support::{read_file_error, read_rows, read_with_format};

fn build_file(dates: &[&str]) -> String {
    let rows = dates.iter().map(|date| format!("{date};5\n"));
    format!("date;price\n{}", rows.collect::<String>())
}

fn read_dates(dates: &[&str]) -> Vec<String> {
    let rows = read_rows(build_file(dates)).into_iter();
    rows.map(|row| row.replace(" 5.00", "")).collect()
}

fn build_format(date_order: DateOrder) -> PriceFormat {
    PriceFormat {
        date_order: Some(date_order),
        ..PriceFormat::default()
    }
}

#[test]
fn reads_spellings_that_need_no_date_order() {
    for text in [
        "2026-03-04",
        "2026/3/4",
        "2026.03.04",
        "20260304",
        "2026年3月4日",
        "２０２６－０３－０４",
        "4 Mar 2026",
        "04-MAR-26",
        "2026-Mar-04",
        "March 4th, 2026",
        "Wednesday, March 4, 2026 at 8:15 PM",
        "Wed Mar  4 20:15:00 2026",
        "4. März 2026, 20:15 Uhr",
        "4 de marzo de 2026",
        "2026-03-04 23:59:59.999999",
        "2026-03-04T00:00:00Z",
        "1772625600",
        "1772625600.5",
        "1772625600000",
        "46085",
        "46085,75",
    ] {
        assert_eq!(read_dates(&[text]), ["2026-03-04"], "{text}");
    }
}

#[test]
fn converts_a_time_with_a_zone_to_its_utc_date() {
    for text in [
        "2026-03-03T19:00:00-05:00",
        "2026-03-05T05:29+0530",
        "2026-03-05 00:30:00+01",
        "Tue, 03 Mar 2026 16:00:00 PST",
        "Tue Mar  3 23:00:00 EST 2026",
        "Mar 3, 2026 7:00 p.m. EST",
        "Mar 5, 2026 12:30 AM UTC+1",
        "Thu Mar 05 2026 00:30:00 GMT+0100 (Central European Standard Time)",
    ] {
        assert_eq!(read_dates(&[text]), ["2026-03-04"], "{text}");
    }
}

#[test]
fn infers_the_date_order_from_any_row() {
    for dates in [
        ["04/03/2026", "31/03/2026"],
        ["3/4/2026 8:15 PM", "3/31/2026 8:15 PM"],
        ["04.03.26", "31.03.26"],
        ["3/4/26", "3/31/26"],
    ] {
        assert_eq!(
            read_dates(&dates),
            ["2026-03-04", "2026-03-31"],
            "{dates:?}"
        );
    }
}

#[test]
fn infers_a_leading_two_digit_year() {
    assert_eq!(
        read_dates(&["26/03/04", "26/03/31"]),
        ["2026-03-04", "2026-03-31"]
    );
}

#[test]
fn needs_no_date_order_when_day_and_month_are_equal() {
    assert_eq!(read_dates(&["03/03/2026"]), ["2026-03-03"]);
}

#[test]
fn refuses_an_ambiguous_date_order() {
    assert_eq!(
        read_file_error(build_file(&["03/03/2026", "04/03/2026", "05/03/2026"])),
        r#"line 3: "04/03/2026" is ambiguous, and no other row decides; pass --date-order dmy or --date-order mdy"#
    );
}

#[test]
fn does_not_infer_the_date_order_from_a_future_month() {
    let message = read_file_error(build_file(&["01/02/2026", "01/12/2026"]));

    assert!(message.contains("is ambiguous"), "{message}");
}

#[test]
fn refuses_mixed_date_orders() {
    assert_eq!(
        read_file_error(build_file(&["04/03/2026", "31/03/2026", "04/30/2026"])),
        r#"line 4: "04/30/2026" has another date order than "31/03/2026" on line 3; correct the file, or pass --date-order to reject the rows that differ"#
    );
}

#[test]
fn applies_the_stated_date_order() {
    for (date_order, expected) in [
        (DateOrder::Dmy, "2005-03-04 5.00"),
        (DateOrder::Mdy, "2005-04-03 5.00"),
        (DateOrder::Ymd, "2004-03-05 5.00"),
    ] {
        let rows = read_with_format(&build_file(&["04/03/05"]), build_format(date_order));
        assert_eq!(rows, [expected]);
    }
}

#[test]
fn rejects_a_row_that_contradicts_the_stated_date_order() {
    assert_eq!(
        read_with_format(&build_file(&["04/30/2026"]), build_format(DateOrder::Dmy)),
        [r#"line 2: date "04/30/2026" is not a valid date in the file's date order"#]
    );
}

#[test]
fn accepts_today_and_rejects_tomorrow() {
    assert_eq!(
        read_dates(&["2026-06-15", "2026-06-16"]),
        [
            "2026-06-15",
            r#"line 3: date "2026-06-16" is in the future"#
        ]
    );
}

#[test]
fn rejects_an_invalid_date_with_its_cause() {
    for (text, expected) in [
        ("", "is not a date"),
        ("Total", "is not a date"),
        ("2026-02-30", "is not a date"),
        ("March 2026", "is not a date"),
        ("2026-03", "is not a date"),
        ("2026", "is not a date"),
        ("1970-01-01", "is not a date"),
        ("31/31/2026", "is not a valid date"),
        ("2026-03-04 25:00", "has an invalid hour"),
        ("2026-03-04 08:00 IST", "has an unknown time zone"),
    ] {
        let message = read_dates(&[text]).remove(0);
        assert!(
            message.starts_with(&format!("line 2: date {text:?} {expected}")),
            "{message}"
        );
    }
}
