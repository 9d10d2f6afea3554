use std::io::Read;

use encoding_rs_io::{DecodeReaderBytes, DecodeReaderBytesBuilder};
use regex::Regex;

/// The longest accepted row, which bounds the readers' memory.
pub const MAX_ROW_BYTES: usize = 256 * 1024;

/// Strips a byte order mark and transcodes the UTF-16 that one announces.
pub fn decode_text<R: Read>(source: R) -> DecodeReaderBytes<R, Vec<u8>> {
    DecodeReaderBytesBuilder::new()
        .utf8_passthru(true)
        .strip_bom(true)
        .build(source)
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
