use std::io::Cursor;

use chrono::NaiveDate;
use imports::{PriceFormat, PriceOptions, PriceReader, PriceRow, ReadError};
use storefront::{Marketplace, ProductKey};

pub fn build_options(marketplace: Marketplace, format: PriceFormat) -> PriceOptions {
    PriceOptions {
        product: ProductKey {
            marketplace,
            id: "B0KETTLE01".parse().unwrap(),
        },
        today: NaiveDate::from_ymd_opt(2026, 6, 15).unwrap(),
        format,
    }
}

/// Returns "date price" or the error message for each row, or the file's error message.
pub fn read_with_options(
    file: impl AsRef<[u8]>,
    options: PriceOptions,
) -> Result<Vec<String>, String> {
    let reader = PriceReader::new(Cursor::new(file), options).map_err(|error| error.to_string())?;
    Ok(reader.map(format_row).collect())
}

pub fn read_with_format(file: &str, format: PriceFormat) -> Vec<String> {
    read_with_options(file, build_options(Marketplace::Us, format)).unwrap()
}

pub fn read_rows(file: impl AsRef<[u8]>) -> Vec<String> {
    read_with_options(file, build_options(Marketplace::Us, PriceFormat::default())).unwrap()
}

pub fn read_file_error(file: impl AsRef<[u8]>) -> String {
    read_with_options(file, build_options(Marketplace::Us, PriceFormat::default())).unwrap_err()
}

fn format_row(row: Result<PriceRow, ReadError>) -> String {
    match row {
        Ok(PriceRow {
            date,
            price: Some(price),
            ..
        }) => format!("{date} {price}"),
        Ok(PriceRow {
            date, price: None, ..
        }) => format!("{date} gap"),
        Err(error) => error.to_string(),
    }
}
