//! CSV records with exact line numbers and a bounded length.

use std::io::{Read, Take};

use csv::{ByteRecord, ReaderBuilder, StringRecord};

use crate::error::ReadError;
use crate::text::{MAX_ROW_BYTES, TextReader};

/// A CSV row that has at least one non-blank field.
pub struct Record {
    pub line_number: u64,
    pub fields: StringRecord,
}

impl Record {
    /// Returns the trimmed field, which is empty if the row is shorter.
    pub fn get_field(&self, index: usize) -> &str {
        self.fields.get(index).unwrap_or_default().trim()
    }
}

pub struct Records<R> {
    reader: csv::Reader<Take<TextReader<R>>>,
    has_failed: bool,
}

impl<R: Read> Records<R> {
    pub fn new(source: R, delimiter: u8) -> Self {
        let reader = ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(TextReader::new(source).take(0));
        Self {
            reader,
            has_failed: false,
        }
    }

    fn read_record(&mut self) -> Result<Option<Record>, ReadError> {
        let mut fields = ByteRecord::new();
        loop {
            let line_count = self.reader.position().line() - 1;
            self.reader.get_mut().set_limit(MAX_ROW_BYTES as u64);
            let has_record =
                self.reader
                    .read_byte_record(&mut fields)
                    .map_err(|error| ReadError::Io {
                        line_count,
                        source: error.into(),
                    })?;
            if self.reader.get_ref().limit() == 0 {
                return Err(ReadError::RecordTooLong { line_count });
            }
            if !has_record {
                return Ok(None);
            }
            if !fields.as_slice().trim_ascii().is_empty() {
                return Ok(Some(Record {
                    line_number: self.compute_line_number(&fields),
                    fields: StringRecord::from_byte_record_lossy(fields),
                }));
            }
        }
    }

    /// Counts back from the record's end, because csv's start position precedes skipped lines.
    fn compute_line_number(&self, fields: &ByteRecord) -> u64 {
        let is_terminated = !self.reader.get_ref().get_ref().is_at_end();
        let line_feeds = fields.as_slice().iter().filter(|byte| **byte == b'\n');
        self.reader.position().line() - line_feeds.count() as u64 - u64::from(is_terminated)
    }
}

impl<R: Read> Iterator for Records<R> {
    type Item = Result<Record, ReadError>;

    fn next(&mut self) -> Option<Self::Item> {
        if self.has_failed {
            return None;
        }
        let record = self.read_record();
        self.has_failed = record.is_err();
        record.transpose()
    }
}
