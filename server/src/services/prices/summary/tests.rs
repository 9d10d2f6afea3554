use super::*;

/// Each run is a price and its number of consecutive days; the last run ends today.
fn build_history(runs: &[(&str, usize)]) -> PriceHistory {
    let today = NaiveDate::from_ymd_opt(2026, 6, 15).unwrap();
    let prices: Vec<Decimal> = runs
        .iter()
        .flat_map(|(price, day_count)| vec![price.parse().unwrap(); *day_count])
        .collect();
    let dates: Vec<_> = (0..prices.len() as u64)
        .rev()
        .map(|age| today - Days::new(age))
        .collect();
    PriceHistory {
        today,
        start_date: dates.first().copied(),
        past_year: std::iter::zip(dates, prices)
            .map(|(date, price)| PricePoint::new(date, price, "USD"))
            .collect(),
    }
}

fn summarize_price_runs(
    runs: &[(&str, usize)],
    price: &str,
    list_price: Option<&str>,
) -> PriceSummary {
    let list_price = list_price.map(|price| price.parse().unwrap());
    summarize_prices(&build_history(runs), price.parse().ok(), list_price, "USD")
}

fn format_money(money: Option<Money>) -> String {
    money.unwrap().amount().to_string()
}

#[test]
fn labels_each_side_of_each_boundary() {
    let runs = [("20.00", 10), ("30.00", 90)];
    for (price, expected) in [
        ("20.50", DealLabel::GreatDeal),
        ("20.60", DealLabel::GreatDeal),
        ("20.61", DealLabel::FairPrice),
        ("30.00", DealLabel::FairPrice),
        ("30.01", DealLabel::AboveAverage),
    ] {
        let label = summarize_price_runs(&runs, price, None).deal_label;
        assert_eq!(label, expected, "{price}");
    }
}

#[test]
fn needs_thirty_points_for_a_label() {
    let sparse = summarize_price_runs(&[("20.00", 29)], "20.00", None);
    let sufficient = summarize_price_runs(&[("20.00", 30)], "20.00", None);

    assert_eq!(sparse.deal_label, DealLabel::NotEnoughData);
    assert_eq!(sparse.cheaper_than_percent, None);
    assert_eq!(sufficient.deal_label, DealLabel::GreatDeal);
}

#[test]
fn has_no_label_without_a_new_price() {
    let summary = summarize_prices(&build_history(&[("20.00", 40)]), None, None, "USD");

    assert_eq!(summary.deal_label, DealLabel::NotEnoughData);
    assert_eq!(format_money(summary.low1y), "20.00");
}

#[test]
fn an_empty_history_has_no_figures() {
    let summary = summarize_prices(&build_history(&[]), None, None, "USD");

    let figures = (summary.low1y, summary.high1y, summary.avg90d);
    assert_eq!(figures, (None, None, None));
    assert_eq!(summary.sparkline, []);
}

#[test]
fn averages_the_last_ninety_days_in_the_minor_unit() {
    let runs = [("99.00", 1), ("10.00", 45), ("10.01", 45)];

    let summary = summarize_price_runs(&runs, "10.01", None);

    assert_eq!(format_money(summary.avg90d), "10.01");
}

#[test]
fn the_high_includes_a_price_that_rose_today() {
    let summary = summarize_price_runs(&[("20.00", 40)], "25.00", None);

    assert_eq!(format_money(summary.high1y), "25.00");
    assert!(!summary.is_unchanged);
}

#[test]
fn a_price_is_unchanged_from_the_second_point() {
    assert!(!summarize_price_runs(&[("20.00", 1)], "20.00", None).is_unchanged);
    assert!(summarize_price_runs(&[("20.00", 2)], "20.00", None).is_unchanged);
}

#[test]
fn counts_only_days_with_a_strictly_higher_price() {
    let summary = summarize_price_runs(&[("30.00", 30), ("20.00", 10)], "20.00", None);

    assert_eq!(summary.cheaper_than_percent, Some(75));
}

#[test]
fn compares_the_list_price_with_the_high() {
    for (runs, expected) in [
        ([("95.00", 29), ("52.00", 1)], DiscountStatus::Confirmed),
        ([("94.99", 29), ("52.00", 1)], DiscountStatus::Inflated),
        ([("60.00", 28), ("52.00", 1)], DiscountStatus::Unverified),
    ] {
        let summary = summarize_price_runs(&runs, "52.00", Some("100.00"));
        let check = summary.discount_check.unwrap();
        assert_eq!((check.status, check.claimed_percent), (expected, 48));
    }
}

#[test]
fn the_sparkline_keeps_a_one_day_low() {
    let runs = [("50.00", 200), ("9.99", 1), ("50.00", 164)];

    let sparkline = summarize_price_runs(&runs, "50.00", None).sparkline;

    let low = sparkline.iter().map(|point| point.price.amount()).min();
    assert!(sparkline.len() <= 60);
    assert_eq!(low.unwrap().to_string(), "9.99");
}
