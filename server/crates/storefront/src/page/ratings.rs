//! The store's rating, rating count and star histogram.

use rust_decimal::Decimal;
use scraper::ElementRef;

use super::{
    StarHistogram,
    dom::{MAX_LABEL_LENGTH, find_first, find_line},
};
use crate::locale::{parse_count, parse_rating};

// The review section is read before the header, which can abbreviate the count. Some pages have
// only the header.

pub(super) fn extract_rating(root: ElementRef) -> Option<Decimal> {
    find_line(
        root,
        css!("[data-hook=rating-out-of-text]"),
        MAX_LABEL_LENGTH,
    )
    .and_then(|text| parse_rating(&text))
    .or_else(|| {
        let header = find_first(root, css!("#acrPopover"))?;
        parse_rating(
            header
                .attr("title")
                .or_else(|| find_first(header, css!(".a-icon-alt"))?.text().next())?,
        )
    })
}

pub(super) fn extract_rating_count(root: ElementRef) -> Option<u32> {
    [
        css!("[data-hook=total-review-count]"),
        css!("#acrCustomerReviewText"),
    ]
    .into_iter()
    .find_map(|selector| parse_count(&find_line(root, selector, MAX_LABEL_LENGTH)?))
}

pub(super) fn extract_histogram(root: ElementRef) -> Option<StarHistogram> {
    root.select(css!("#histogramTable")).find_map(|table| {
        let percentages: Vec<u8> = table
            .select(css!("[aria-valuenow]"))
            .map(parse_percentage)
            .collect::<Option<_>>()?;
        let mut percentages: [u8; 5] = percentages.try_into().ok()?;
        // The page lists five stars first.
        percentages.reverse();
        Some(StarHistogram(percentages))
    })
}

fn parse_percentage(meter: ElementRef) -> Option<u8> {
    let percentage = u8::try_from(parse_count(meter.attr("aria-valuenow")?)?).ok()?;
    (percentage <= 100).then_some(percentage)
}
