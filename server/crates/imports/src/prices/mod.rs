//! Reader for CSV files with a date column and a price column.

mod amount;
mod column_name;
mod currency;
mod date;
mod error;
mod inference;
mod layout;
mod options;
mod records;
mod row;
mod time_of_day;

use std::io::{Read, Seek};
use std::iter::Skip;

use chrono::Datelike;

use crate::error::{ReadError, RowError};
use date::DateCell;
pub use error::PriceFileError;
use inference::Inference;
use layout::{Layout, detect_layout};
pub use options::{DateOrder, DecimalSeparator, PriceFormat, PriceOptions};
use records::{Record, Records};
pub use row::PriceRow;
use row::UnresolvedRow;

/// Iterates over a price file in constant memory. Blank rows are skipped.
pub struct PriceReader<R> {
    records: Skip<Records<R>>,
    layout: Layout,
    date_order: DateOrder,
    decimal_separator: DecimalSeparator,
    options: PriceOptions,
}

impl<R: Read + Seek> PriceReader<R> {
    /// Reads all of `source` once, because its last row can decide how the first is read.
    pub fn new(mut source: R, options: PriceOptions) -> Result<Self, PriceFileError> {
        let layout = detect_layout(&mut source, &options)?;
        let records = read_data_records(&mut source, &layout)?;
        let (date_order, decimal_separator) = infer_conventions(records, &layout, &options)?;
        Ok(Self {
            records: read_data_records(source, &layout)?,
            layout,
            date_order,
            decimal_separator,
            options,
        })
    }
}

impl<R: Read> Iterator for PriceReader<R> {
    type Item = Result<PriceRow, ReadError>;

    fn next(&mut self) -> Option<Self::Item> {
        Some(self.records.next()?.and_then(|record| {
            let line_number = record.line_number;
            UnresolvedRow::parse(&record, &self.layout, &self.options)
                .and_then(|row| row.resolve(self.date_order, self.decimal_separator, &self.options))
                .map_err(|cause| RowError { line_number, cause }.into())
        }))
    }
}

fn read_data_records<R: Read + Seek>(
    mut source: R,
    layout: &Layout,
) -> Result<Skip<Records<R>>, PriceFileError> {
    rewind_source(&mut source)?;
    Ok(Records::new(source, layout.delimiter).skip(layout.header_row_count))
}

fn rewind_source(source: &mut impl Seek) -> Result<(), PriceFileError> {
    source.rewind().map_err(PriceFileError::NotSeekable)
}

fn infer_conventions(
    records: impl Iterator<Item = Result<Record, ReadError>>,
    layout: &Layout,
    options: &PriceOptions,
) -> Result<(DateOrder, DecimalSeparator), PriceFileError> {
    let mut date_orders = Inference::new("date-order");
    let mut separators = Inference::new("decimal-separator");
    for record in records {
        let record = record?;
        let line_number = record.line_number;
        if contains_quoted_rows(&record, layout) {
            return Err(PriceFileError::UnclosedQuote { line_number });
        }
        let Ok(row) = UnresolvedRow::parse(&record, layout, options) else {
            continue;
        };
        // A future year shows that 31.01.26 is not year-first. A future day or month is no
        // evidence, since one mistyped row would then swap them in the whole file.
        date_orders.add_cell(line_number, row.date_text, |order| {
            let date = row.date.resolve(order)?;
            (date.year() <= options.today.year()).then_some(date)
        });
        if let Some(amount) = &row.amount {
            separators.add_cell(line_number, row.price_text, |separator| {
                amount.resolve(separator)
            });
        }
    }
    let format = &options.format;
    Ok((
        format
            .date_order
            .map_or_else(|| date_orders.select_convention(), Ok)?,
        format
            .decimal_separator
            .map_or_else(|| separators.select_convention(), Ok)?,
    ))
}

/// A quoted field can span lines, so a stray quote would silently hide the rows after it.
fn contains_quoted_rows(record: &Record, layout: &Layout) -> bool {
    let mut continuation_lines = record.fields.iter().flat_map(|field| field.lines().skip(1));
    continuation_lines.any(|line| {
        let fields: Vec<&str> = line.split(char::from(layout.delimiter)).collect();
        fields.len() > layout.date_index.max(layout.price_index)
            && DateCell::parse(fields[layout.date_index].trim()).is_ok()
    })
}
