use std::io;

use thiserror::Error;

use super::layout::MAX_HEADER_ROW_COUNT;
use crate::error::{ReadError, quote_value};

/// A fault that makes the whole price file unusable. It is found before any row is returned.
#[derive(Debug, Error)]
pub enum PriceFileError {
    #[error(transparent)]
    Read(#[from] ReadError),
    #[error("a price file is read twice, so it must be a regular file, not a pipe")]
    NotSeekable(#[source] io::Error),
    #[error("the file is empty")]
    Empty,
    #[error("the file is not UTF-8 text; save it as \"CSV UTF-8\"")]
    NotUtf8,
    #[error(
        "no header with a date column and a price column in the first {MAX_HEADER_ROW_COUNT} rows, \
         which start with {}; add the header date,price or pass --date-column and --price-column",
        quote_value(.first_row)
    )]
    MissingHeader { first_row: String },
    #[error(
        "line {line_number}: the columns {names} are ambiguous; pass --{option} with one of them"
    )]
    AmbiguousColumns {
        line_number: u64,
        names: String,
        option: &'static str,
    },
    #[error("line {line_number}: the price column is in {actual}; expected {expected}")]
    OtherCurrency {
        line_number: u64,
        actual: &'static str,
        expected: &'static str,
    },
    #[error("line {line_number}: a quoted field contains the following rows; close its quote")]
    UnclosedQuote { line_number: u64 },
    #[error(
        "line {}: {} is ambiguous, and no other row decides; pass {choices}",
        .cell.line_number, quote_value(&.cell.value)
    )]
    AmbiguousConvention { cell: Cell, choices: String },
    #[error(
        "line {}: {} has another {name} than {} on line {}; correct the file, or pass --{option} \
         to reject the rows that differ",
        .later.line_number, quote_value(&.later.value), quote_value(&.earlier.value), .earlier.line_number,
        name = .option.replace('-', " ")
    )]
    MixedConventions {
        earlier: Cell,
        later: Cell,
        option: &'static str,
    },
}

/// A value that an error message cites.
#[derive(Debug, Clone)]
pub struct Cell {
    pub line_number: u64,
    pub value: String,
}
