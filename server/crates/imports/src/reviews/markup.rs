use std::sync::LazyLock;

use regex::Regex;

use crate::text::compile_regex;

static LINE_BREAK: LazyLock<Regex> = LazyLock::new(|| compile_regex(r"<(?i-u:br) ?/?>|\r\n"));

/// `[[ASIN:<id> <link text>]]` is a product link and `[[VIDEOID:<hash>]]` an embedded video.
static EMBED: LazyLock<Regex> = LazyLock::new(|| {
    compile_regex(r"\[\[(?:ASIN:[0-9A-Za-z]{10} ?(.*?\]*)|VIDEOID:[0-9A-Za-z]*)\]\]")
});

/// Converts the data set's markup to the text that the product page shows.
///
/// Any other angle brackets are the reviewer's own text. U+0000 is removed because PostgreSQL
/// cannot store it.
pub fn convert_to_plain_text(markup: &str) -> String {
    let text = LINE_BREAK.replace_all(markup, "\n");
    let text = EMBED.replace_all(&text, "$1");
    let text = html_escape::decode_html_entities(&text);
    text.replace('\0', "").trim().to_owned()
}
