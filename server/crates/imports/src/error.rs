use std::io;

use thiserror::Error;

use crate::text::MAX_ROW_BYTES;

const MAX_QUOTED_CHARACTERS: usize = 40;

/// An invalid row. The rows after it are still readable.
#[derive(Debug, Clone, PartialEq, Eq, Error)]
#[error("line {line_number}: {cause}")]
pub struct RowError {
    /// 1-based.
    pub line_number: u64,
    pub cause: String,
}

/// An error from a row iterator. Every variant except `Row` ends the iteration.
#[derive(Debug, Error)]
pub enum ReadError {
    #[error(transparent)]
    Row(#[from] RowError),
    #[error("the gzip file is truncated after line {line_count}; download or compress it again")]
    TruncatedGzip { line_count: u64 },
    #[error(
        "the row after line {line_count} is longer than {MAX_ROW_BYTES} bytes; check for an unclosed quote"
    )]
    RecordTooLong { line_count: u64 },
    #[error("the file is unreadable after line {line_count}")]
    Io { line_count: u64, source: io::Error },
}

/// Quotes a value from a file for an error message: shortened, with control characters escaped.
pub fn quote_value(value: &str) -> String {
    match value.char_indices().nth(MAX_QUOTED_CHARACTERS) {
        Some((end, _)) => format!("{:?}...", &value[..end]),
        None => format!("{value:?}"),
    }
}
