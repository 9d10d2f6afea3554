//! Reader for the Amazon Reviews 2023 format: JSON Lines, plain or gzip.

mod markup;
mod row;

use std::io::{self, BufRead, BufReader, ErrorKind, Read};

use flate2::bufread::MultiGzDecoder;

use crate::error::{ReadError, RowError};
use crate::text::{MAX_ROW_BYTES, TextReader};
pub use row::ReviewRow;

const BUFFER_BYTES: usize = 64 * 1024;
const GZIP_MAGIC_NUMBER: [u8; 2] = [0x1f, 0x8b];

/// Iterates over a review file in constant memory. Blank lines are skipped.
pub struct ReviewReader {
    source: BufReader<Box<dyn Read + Send>>,
    line: Vec<u8>,
    line_count: u64,
    has_failed: bool,
}

impl ReviewReader {
    /// Recognizes gzip by the first bytes of `source`, whatever the file is named.
    pub fn new(source: impl Read + Send + 'static) -> io::Result<Self> {
        let mut source = BufReader::with_capacity(BUFFER_BYTES, source);
        let text: Box<dyn Read + Send> = if source.fill_buf()?.starts_with(&GZIP_MAGIC_NUMBER) {
            Box::new(TextReader::new(MultiGzDecoder::new(source)))
        } else {
            Box::new(TextReader::new(source))
        };
        Ok(Self {
            source: BufReader::with_capacity(BUFFER_BYTES, text),
            line: Vec::new(),
            line_count: 0,
            has_failed: false,
        })
    }

    /// Reads the next line into `self.line`, keeping at most one byte more than the limit.
    /// Returns false at the end of the file.
    fn read_line(&mut self) -> io::Result<bool> {
        self.line.clear();
        let mut bounded_source = (&mut self.source).take(MAX_ROW_BYTES as u64 + 1);
        if bounded_source.read_until(b'\n', &mut self.line)? == 0 {
            return Ok(false);
        }
        if self.line.pop_if(|byte| *byte == b'\n').is_none() {
            self.source.skip_until(b'\n')?;
        }
        self.line_count += 1;
        Ok(true)
    }

    fn read_row(&mut self) -> Result<Option<ReviewRow>, ReadError> {
        while self
            .read_line()
            .map_err(|error| self.record_failure(error))?
        {
            let line_number = self.line_count;
            let row = if self.line.len() > MAX_ROW_BYTES {
                Err(format!(
                    "the line is longer than {MAX_ROW_BYTES} bytes; expected one review per line"
                ))
            } else if self.line.trim_ascii().is_empty() {
                continue;
            } else {
                row::parse_row(&self.line, line_number)
            };
            return Ok(Some(row.map_err(|cause| RowError { line_number, cause })?));
        }
        Ok(None)
    }

    fn record_failure(&mut self, source: io::Error) -> ReadError {
        self.has_failed = true;
        let line_count = self.line_count;
        match source.kind() {
            ErrorKind::UnexpectedEof => ReadError::TruncatedGzip { line_count },
            _ => ReadError::Io { line_count, source },
        }
    }
}

impl Iterator for ReviewReader {
    type Item = Result<ReviewRow, ReadError>;

    fn next(&mut self) -> Option<Self::Item> {
        if self.has_failed {
            return None;
        }
        self.read_row().transpose()
    }
}
