use chrono::NaiveDate;
use clap::{Args, ValueEnum};
use storefront::ProductKey;

/// What the rows of a price file are validated against.
#[derive(Debug, Clone)]
pub struct PriceOptions {
    pub product: ProductKey,
    /// The latest accepted date.
    pub today: NaiveDate,
    pub format: PriceFormat,
}

/// States what the reader otherwise infers from the file.
#[derive(Debug, Clone, Default, Args)]
pub struct PriceFormat {
    /// Order of day, month and year in dates such as 01/02/2026 [default: inferred].
    #[arg(long)]
    pub date_order: Option<DateOrder>,
    /// Decimal separator in prices such as 1,299 [default: inferred].
    #[arg(long)]
    pub decimal_separator: Option<DecimalSeparator>,
    /// Header of the date column [default: a common name such as "date"].
    #[arg(long, value_name = "NAME")]
    pub date_column: Option<String>,
    /// Header of the price column [default: a common name such as "price"].
    #[arg(long, value_name = "NAME")]
    pub price_column: Option<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, ValueEnum)]
pub enum DateOrder {
    Dmy,
    Mdy,
    Ymd,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, ValueEnum)]
pub enum DecimalSeparator {
    Point,
    Comma,
}
