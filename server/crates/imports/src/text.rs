use std::io::Read;

use encoding_rs_io::DecodeReaderBytesBuilder;

/// Strips a byte order mark and transcodes the UTF-16 that one announces.
pub fn decode_text<R: Read>(source: R) -> impl Read {
    DecodeReaderBytesBuilder::new()
        .utf8_passthru(true)
        .strip_bom(true)
        .build(source)
}
