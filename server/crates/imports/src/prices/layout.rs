//! Finds the delimiter, the header row and the columns.

use std::io::{Read, Seek};

use super::amount::AmountCell;
use super::column_name::{Role, classify_column, find_other_currency};
use super::date::DateCell;
use super::error::PriceFileError;
use super::options::PriceOptions;
use super::records::{Record, Records};
use super::rewind_source;
use crate::error::quote_value;

/// Title and metadata rows can precede the header.
pub const MAX_HEADER_ROW_COUNT: usize = 50;

const DELIMITERS: [u8; 4] = *b",;\t|";

pub struct Layout {
    pub delimiter: u8,
    /// The non-blank rows before the first data row.
    pub header_row_count: usize,
    pub column_count: usize,
    pub date_index: usize,
    pub price_index: usize,
    pub currency_index: Option<usize>,
    pub product_id_index: Option<usize>,
    pub condition_index: Option<usize>,
}

pub fn detect_layout(
    source: &mut (impl Read + Seek),
    options: &PriceOptions,
) -> Result<Layout, PriceFileError> {
    for delimiter in DELIMITERS {
        rewind_source(source)?;
        // A read error can be due to the wrong delimiter; any other recurs below.
        let records = Records::new(&mut *source, delimiter).map_while(Result::ok);
        for (record, row_count) in records.zip(1..=MAX_HEADER_ROW_COUNT) {
            if let Some(layout) = parse_header(&record, delimiter, row_count, options)? {
                return Ok(layout);
            }
        }
    }
    for delimiter in DELIMITERS {
        let record = read_first_record(source, delimiter)?;
        if let Some(layout) = infer_headerless_layout(&record, delimiter, options) {
            return Ok(layout);
        }
    }
    let record = read_first_record(source, b',')?;
    let first_row = record.fields.iter().collect::<Vec<_>>().join(",");
    if first_row.contains([char::REPLACEMENT_CHARACTER, '\0', '\u{3}']) {
        return Err(PriceFileError::NotUtf8);
    }
    Err(PriceFileError::MissingHeader { first_row })
}

fn read_first_record(
    source: &mut (impl Read + Seek),
    delimiter: u8,
) -> Result<Record, PriceFileError> {
    rewind_source(source)?;
    let record = Records::new(source, delimiter).next();
    Ok(record.ok_or(PriceFileError::Empty)??)
}

fn parse_header(
    header: &Record,
    delimiter: u8,
    header_row_count: usize,
    options: &PriceOptions,
) -> Result<Option<Layout>, PriceFileError> {
    let currency = options.product.marketplace.currency();
    let format = &options.format;
    let select_columns = |role, name: &Option<String>| match name {
        Some(name) => find_columns_by_name(header, name),
        None => find_columns_by_role(header, role, currency),
    };
    let date_indexes = select_columns(Role::Date, &format.date_column);
    let price_indexes = select_columns(Role::Price, &format.price_column);
    if date_indexes.is_empty() || price_indexes.is_empty() {
        return Ok(None);
    }
    let date_index = require_single_column(header, &date_indexes, "date-column")?;
    let price_index = require_single_column(header, &price_indexes, "price-column")?;
    if let Some(actual) = find_other_currency(header.get_field(price_index), currency) {
        return Err(PriceFileError::OtherCurrency {
            line_number: header.line_number,
            actual,
            expected: currency,
        });
    }
    let find_column = |role| select_columns(role, &None).first().copied();
    Ok(Some(Layout {
        delimiter,
        header_row_count,
        column_count: header.fields.len(),
        date_index,
        price_index,
        currency_index: find_column(Role::Currency),
        product_id_index: find_column(Role::ProductId),
        condition_index: find_column(Role::Condition),
    }))
}

fn find_columns_by_name(header: &Record, name: &str) -> Vec<usize> {
    let name = name.trim().to_lowercase();
    (0..header.fields.len())
        .filter(|index| header.get_field(*index).to_lowercase() == name)
        .collect()
}

/// Returns the indexes of the columns that share the best rank for `role`.
fn find_columns_by_role(header: &Record, role: Role, currency: &str) -> Vec<usize> {
    let ranks: Vec<Option<usize>> = header
        .fields
        .iter()
        .map(|name| classify_column(name, currency).filter(|column| column.role == role))
        .map(|column| column.map(|column| column.rank))
        .collect();
    let Some(&best_rank) = ranks.iter().flatten().min() else {
        return Vec::new();
    };
    (0..ranks.len())
        .filter(|index| ranks[*index] == Some(best_rank))
        .collect()
}

fn require_single_column(
    header: &Record,
    indexes: &[usize],
    option: &'static str,
) -> Result<usize, PriceFileError> {
    if let [index] = indexes {
        return Ok(*index);
    }
    let names = indexes.iter().map(|index| header.get_field(*index));
    Err(PriceFileError::AmbiguousColumns {
        line_number: header.line_number,
        names: names.map(quote_value).collect::<Vec<_>>().join(" and "),
        option,
    })
}

/// A file needs no header if its first row is exactly a date and a price.
fn infer_headerless_layout(
    record: &Record,
    delimiter: u8,
    options: &PriceOptions,
) -> Option<Layout> {
    let currency = options.product.marketplace.currency();
    let is_data_row = record.fields.len() == 2
        && DateCell::parse(record.get_field(0)).is_ok()
        && AmountCell::parse(record.get_field(1), currency).is_ok();
    is_data_row.then_some(Layout {
        delimiter,
        header_row_count: 0,
        column_count: 2,
        date_index: 0,
        price_index: 1,
        currency_index: None,
        product_id_index: None,
        condition_index: None,
    })
}
