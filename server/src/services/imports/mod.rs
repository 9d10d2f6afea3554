//! Stores review and price history from files. An import changes no product and no alert.

mod prices;
mod reviews;

pub use prices::DailyLows;
pub use reviews::{read_review_batches, store_review_batch};
