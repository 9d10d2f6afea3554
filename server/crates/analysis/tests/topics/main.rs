//! Red-flag detection through the crate's public interface.

mod mentions;
mod properties;
mod red_flags;
mod sentences;

use analysis::TextRange;

fn slice_utf16(text: &str, range: TextRange) -> String {
    let code_units: Vec<u16> = text.encode_utf16().collect();
    String::from_utf16(&code_units[range.start..range.end]).unwrap()
}
