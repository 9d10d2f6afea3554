use chrono::NaiveDate;
use rust_decimal::Decimal;
use storefront::ProductId;

use super::amount::{AmountCell, convert_to_price};
use super::currency::identify_currency;
use super::date::DateCell;
use super::layout::Layout;
use super::options::{DateOrder, DecimalSeparator, PriceOptions};
use super::records::Record;
use crate::error::quote_value;

/// One valid row of a price file.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct PriceRow {
    /// 1-based.
    pub line_number: u64,
    /// In UTC.
    pub date: NaiveDate,
    /// In the marketplace's currency, at the scale of its minor unit. `None` is a gap.
    pub price: Option<Decimal>,
}

/// A row before the file's date order and decimal separator are known.
pub struct UnresolvedRow<'a> {
    pub line_number: u64,
    pub date_text: &'a str,
    pub date: DateCell,
    pub price_text: &'a str,
    pub amount: Option<AmountCell>,
}

impl<'a> UnresolvedRow<'a> {
    /// The error is the cause of the row's rejection.
    pub fn parse(
        record: &'a Record,
        layout: &Layout,
        options: &PriceOptions,
    ) -> Result<Self, String> {
        validate_field_count(record, layout)?;
        validate_offer(record, layout, options)?;
        let date_text = record.get_field(layout.date_index);
        let price_text = record.get_field(layout.price_index);
        let date =
            DateCell::parse(date_text).map_err(|cause| describe_cell("date", date_text, cause))?;
        let amount = (!price_text.is_empty())
            .then(|| AmountCell::parse(price_text, options.product.marketplace.currency()))
            .transpose()
            .map_err(|cause| describe_cell("price", price_text, &cause))?;
        Ok(Self {
            line_number: record.line_number,
            date_text,
            date,
            price_text,
            amount,
        })
    }

    /// The error is the cause of the row's rejection.
    pub fn resolve(
        &self,
        date_order: DateOrder,
        decimal_separator: DecimalSeparator,
        options: &PriceOptions,
    ) -> Result<PriceRow, String> {
        let date = match self.date.resolve(date_order) {
            None => Err("is not a valid date in the file's date order"),
            Some(date) if date > options.today => Err("is in the future"),
            Some(date) => Ok(date),
        };
        let price = self.amount.as_ref().map(|cell| {
            let amount = cell.resolve(decimal_separator);
            let amount = amount.ok_or("has another decimal separator than the file")?;
            convert_to_price(amount, options.product.marketplace.currency())
        });
        Ok(PriceRow {
            line_number: self.line_number,
            date: date.map_err(|cause| describe_cell("date", self.date_text, cause))?,
            price: price
                .transpose()
                .map_err(|cause| describe_cell("price", self.price_text, &cause))?,
        })
    }
}

/// An unquoted `19,99` in a comma-separated file would otherwise be read as 19.
fn validate_field_count(record: &Record, layout: &Layout) -> Result<(), String> {
    let (field_count, column_count) = (record.fields.len(), layout.column_count);
    let has_surplus_value =
        (column_count..field_count).any(|index| !record.get_field(index).is_empty());
    let is_price_split = field_count > column_count
        && record
            .get_field(layout.price_index + 1)
            .starts_with(char::is_numeric);
    if has_surplus_value || is_price_split {
        return Err(format!(
            "the row has {field_count} fields; expected {column_count}, with quotes around a value that contains {:?}",
            char::from(layout.delimiter)
        ));
    }
    Ok(())
}

/// Rejects a row whose optional columns show another currency, product or condition.
fn validate_offer(record: &Record, layout: &Layout, options: &PriceOptions) -> Result<(), String> {
    let get_value =
        |index: Option<usize>| Some(record.get_field(index?)).filter(|value| !value.is_empty());
    let build_error = |name, value, expected| {
        Err(format!(
            "{name} is {}; expected {expected}",
            quote_value(value)
        ))
    };

    let currency = options.product.marketplace.currency();
    if let Some(value) = get_value(layout.currency_index)
        && identify_currency(value, currency) != Some(currency)
    {
        return build_error("currency", value, currency);
    }
    if let Some(value) = get_value(layout.product_id_index)
        && value
            .parse::<ProductId>()
            .is_ok_and(|id| id != options.product.id)
    {
        return build_error("product ID", value, options.product.id.as_str());
    }
    if let Some(value) = get_value(layout.condition_index)
        && !value.eq_ignore_ascii_case("new")
    {
        return build_error("condition", value, "new");
    }
    Ok(())
}

fn describe_cell(column_name: &str, value: &str, cause: &str) -> String {
    format!("{column_name} {} {cause}", quote_value(value))
}
