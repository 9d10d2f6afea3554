use std::io::{self, Read};

use encoding_rs_io::{DecodeReaderBytes, DecodeReaderBytesBuilder};
use regex::Regex;

/// The longest accepted row, which bounds the readers' memory.
pub const MAX_ROW_BYTES: usize = 256 * 1024;

/// Strips a byte order mark, transcodes the UTF-16 that one announces, and converts CRLF and CR to
/// LF, so that counting LF gives the line numbers that an editor shows.
pub struct TextReader<R> {
    source: DecodeReaderBytes<R, Vec<u8>>,
    is_after_carriage_return: bool,
    is_at_end: bool,
}

impl<R: Read> TextReader<R> {
    pub fn new(source: R) -> Self {
        let mut decoder = DecodeReaderBytesBuilder::new();
        Self {
            source: decoder.utf8_passthru(true).strip_bom(true).build(source),
            is_after_carriage_return: false,
            is_at_end: false,
        }
    }

    /// Whether a read has reached the end of the source.
    pub fn is_at_end(&self) -> bool {
        self.is_at_end
    }

    /// Converts in place and returns the new length.
    fn convert_line_ends(&mut self, bytes: &mut [u8]) -> usize {
        if !self.is_after_carriage_return && !bytes.contains(&b'\r') {
            return bytes.len();
        }
        let mut length = 0;
        for index in 0..bytes.len() {
            let byte = bytes[index];
            if byte != b'\n' || !self.is_after_carriage_return {
                bytes[length] = if byte == b'\r' { b'\n' } else { byte };
                length += 1;
            }
            self.is_after_carriage_return = byte == b'\r';
        }
        length
    }
}

impl<R: Read> Read for TextReader<R> {
    fn read(&mut self, buffer: &mut [u8]) -> io::Result<usize> {
        // A read of only the LF of a CRLF converts to 0 bytes, which would signal the end.
        loop {
            let source_length = self.source.read(buffer)?;
            self.is_at_end = source_length == 0;
            let length = self.convert_line_ends(&mut buffer[..source_length]);
            if length > 0 || self.is_at_end {
                return Ok(length);
            }
        }
    }
}

/// Converts full-width forms to ASCII and all whitespace to U+0020.
pub fn normalize_width(text: &str) -> String {
    text.chars()
        .map(|character| match character {
            '！'..='～' => char::from((u32::from(character) - 0xFEE0) as u8),
            _ if character.is_whitespace() => ' ',
            _ => character,
        })
        .collect()
}

pub fn compile_regex(pattern: &'static str) -> Regex {
    Regex::new(pattern).expect("the pattern is valid")
}
