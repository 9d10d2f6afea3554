//! Streaming readers for the files that operators import. No database and no clock.

mod error;
mod prices;
mod reviews;
mod text;
mod unix_time;

pub use error::{ReadError, RowError, quote_value};
pub use prices::{
    DateOrder, DecimalSeparator, PriceFileError, PriceFormat, PriceOptions, PriceReader, PriceRow,
};
pub use reviews::{ReviewReader, ReviewRow};
pub use text::MAX_ROW_BYTES;
