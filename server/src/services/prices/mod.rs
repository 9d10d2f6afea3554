//! Price history and what it says about the current price.

mod history;
mod summary;

pub use history::{
    DailyPrices, PriceHistory, PricePoint, PriceRange, convert_daily_prices, find_last_price,
    list_prices, store_observed_price,
};
pub use summary::{PriceSummary, summarize_prices};
