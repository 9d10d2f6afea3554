//! The deal label and the discount check. Pure.

use chrono::{Days, NaiveDate};
use rust_decimal::prelude::ToPrimitive;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::Serialize;
use utoipa::ToSchema;

use super::history::{PriceHistory, PricePoint};
use crate::services::money::Money;

const MIN_POINT_COUNT: usize = 30;
const AVERAGE_PERIOD: Days = Days::new(90);
/// A great deal costs at most this percentage of the 1-year low.
const GREAT_DEAL_PERCENT: u32 = 103;
/// A list price is real if the 1-year high reached this percentage of it.
const REAL_LIST_PRICE_PERCENT: u32 = 95;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PriceSummary {
    #[schema(required)]
    low1y: Option<Money>,
    #[schema(required)]
    high1y: Option<Money>,
    #[schema(required)]
    avg90d: Option<Money>,
    deal_label: DealLabel,
    /// Points in the past year.
    point_count: usize,
    /// The date of the first point ever.
    #[schema(required)]
    history_start_date: Option<NaiveDate>,
    /// The past year has two or more points, all equal.
    is_unchanged: bool,
    /// The share of the past year's points above the current price; null with `NotEnoughData`.
    #[schema(required)]
    cheaper_than_percent: Option<usize>,
    /// Null unless the store shows a list price above the price of a new offer.
    #[schema(required)]
    discount_check: Option<DiscountCheck>,
    /// The past year in at most 60 points, each the low of its bucket.
    sparkline: Vec<PricePoint>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
enum DealLabel {
    GreatDeal,
    FairPrice,
    AboveAverage,
    NotEnoughData,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DiscountCheck {
    list_price: Money,
    claimed_percent: u8,
    status: DiscountStatus,
}

/// `confirmed`: the 1-year high reached 95% of the list price. `inflated`: it did not.
/// `unverified`: the past year has fewer than 30 points.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum DiscountStatus {
    Confirmed,
    Inflated,
    Unverified,
}

/// `new_price` is the current price of a new offer.
pub fn summarize_prices(
    history: &PriceHistory,
    new_price: Option<Decimal>,
    list_price: Option<Decimal>,
    currency: &str,
) -> PriceSummary {
    let to_money = |amount| Money::new(amount, currency);
    let prices = history.past_year.iter().map(|point| point.price.amount());
    let point_count = prices.len();
    let has_enough_points = point_count >= MIN_POINT_COUNT;
    let low = prices.clone().min();
    // A point is its day's low, so the current price can be above every point.
    let high = prices.clone().chain(new_price).max();
    // Rounded before the comparison, so that the label agrees with the figure that is shown.
    let average = compute_recent_average(history).map(to_money);

    let deal_label = match (new_price, low) {
        (Some(price), Some(low)) if has_enough_points => label_deal(price, low, average),
        _ => DealLabel::NotEnoughData,
    };
    let cheaper_than_percent = new_price
        .filter(|_| deal_label != DealLabel::NotEnoughData)
        .map(|price| prices.filter(|other| *other > price).count() * 100 / point_count);
    let discount_check = new_price.zip(list_price).map(|(price, list_price)| {
        let trusted_high = high.filter(|_| has_enough_points);
        check_discount(price, to_money(list_price), trusted_high)
    });
    PriceSummary {
        low1y: low.map(to_money),
        high1y: high.map(to_money),
        avg90d: average,
        deal_label,
        point_count,
        history_start_date: history.start_date,
        is_unchanged: point_count >= 2 && low == high,
        cheaper_than_percent,
        discount_check,
        sparkline: history.build_sparkline(),
    }
}

fn compute_recent_average(history: &PriceHistory) -> Option<Decimal> {
    let points = &history.past_year;
    let start = points.partition_point(|point| point.date <= history.today - AVERAGE_PERIOD);
    let recent = &points[start..];
    let total: Decimal = recent.iter().map(|point| point.price.amount()).sum();
    total.checked_div(recent.len().into())
}

fn label_deal(price: Decimal, low: Decimal, average: Option<Money>) -> DealLabel {
    match average {
        _ if price <= compute_percentage(low, GREAT_DEAL_PERCENT) => DealLabel::GreatDeal,
        Some(average) if price <= average.amount() => DealLabel::FairPrice,
        Some(_) => DealLabel::AboveAverage,
        None => DealLabel::NotEnoughData,
    }
}

fn check_discount(price: Decimal, list_price: Money, high: Option<Decimal>) -> DiscountCheck {
    let list_amount = list_price.amount();
    let claimed_percent = ((list_amount - price) * Decimal::ONE_HUNDRED / list_amount)
        .round_dp_with_strategy(0, RoundingStrategy::MidpointAwayFromZero);
    let status = match high {
        None => DiscountStatus::Unverified,
        Some(high) if high >= compute_percentage(list_amount, REAL_LIST_PRICE_PERCENT) => {
            DiscountStatus::Confirmed
        }
        Some(_) => DiscountStatus::Inflated,
    };
    DiscountCheck {
        list_price,
        claimed_percent: claimed_percent.to_u8().unwrap_or_default(),
        status,
    }
}

fn compute_percentage(amount: Decimal, percent: u32) -> Decimal {
    amount * Decimal::new(percent.into(), 2)
}

#[cfg(test)]
mod tests;
