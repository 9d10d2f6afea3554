//! Streaming readers for the files that operators import. No database and no clock.

mod error;
mod reviews;
mod text;
mod unix_time;

pub use error::{ReadError, RowError};
pub use reviews::{MAX_REVIEW_LINE_BYTES, ReviewReader, ReviewRow};
