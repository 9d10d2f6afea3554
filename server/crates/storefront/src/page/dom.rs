//! Tree building, element lookup and text extraction.

use html5ever::{ParseOpts, tendril::TendrilSink};
use scraper::{ElementRef, Html, HtmlTreeSink, Selector};

/// The length limit, in characters, of text that is only parsed further, such as a price or date.
pub(super) const MAX_LABEL_LENGTH: usize = 200;
const MAX_NODE_COUNT: usize = 50_000;
const MAX_DEPTH: usize = 100;

/// Returns `None` as soon as the tree exceeds `MAX_NODE_COUNT` or `MAX_DEPTH`. The input size is
/// no bound on the work, because HTML error recovery can create a quadratic number of elements.
pub(super) fn build_tree(html: &str) -> Option<Html> {
    let sink = HtmlTreeSink::new(Html::new_document());
    let mut parser = html5ever::parse_document(sink, ParseOpts::default());
    for chunk in html.split_inclusive('>') {
        parser.process(chunk.into());
        let document = parser.tokenizer.sink.sink.0.borrow();
        let mut nodes = document.tree.nodes();
        if nodes.len() > MAX_NODE_COUNT || nodes.next_back()?.ancestors().count() > MAX_DEPTH {
            return None;
        }
    }
    Some(parser.finish())
}

pub(super) fn find_first<'a>(scope: ElementRef<'a>, selector: &Selector) -> Option<ElementRef<'a>> {
    scope.select(selector).next()
}

pub(super) fn has_descendant(scope: ElementRef, selector: &Selector) -> bool {
    find_first(scope, selector).is_some()
}

/// Returns `element` or its nearest ancestor that matches `selector`.
pub(super) fn find_closest<'a>(
    element: ElementRef<'a>,
    selector: &Selector,
) -> Option<ElementRef<'a>> {
    std::iter::once(element)
        .chain(element.ancestors().filter_map(ElementRef::wrap))
        .find(|candidate| selector.matches(candidate))
}

/// Returns the first non-empty text among the matches of `selector`, as one line.
pub(super) fn find_line(
    scope: ElementRef,
    selector: &Selector,
    max_length: usize,
) -> Option<String> {
    scope
        .select(selector)
        .map(|element| extract_line(element, max_length))
        .find(|line| !line.is_empty())
}

/// Returns the text of `element` as one line of at most `max_length` characters.
pub(super) fn extract_line(element: ElementRef, max_length: usize) -> String {
    truncate_text(&collapse_whitespace(&collect_text(element)), max_length)
}

/// Returns the text of `element` with its line breaks and at most one empty line in a row.
pub(super) fn extract_paragraphs(element: ElementRef, max_length: usize) -> String {
    let mut lines: Vec<String> = collect_text(element)
        .lines()
        .map(collapse_whitespace)
        .collect();
    lines.dedup_by(|line, previous| line.is_empty() && previous.is_empty());
    truncate_text(lines.join("\n").trim_start(), max_length)
}

/// Concatenates the content of `element` without interface text and control characters. Only
/// `<br>` and `<p>` produce line breaks.
fn collect_text(element: ElementRef) -> String {
    let interface_selector = css!(
        "script, style, noscript, .aok-hidden, .a-hidden, .a-popover-preload, .a-expander-header, \
         .a-icon-alt, .video-block, .cr-video-desktop, .cr-translated-review-content, .availabilityHelpLink"
    );
    let mut text = String::new();
    let mut stack: Vec<_> = element.children().rev().collect();
    while let Some(node) = stack.pop() {
        if let Some(content) = node.value().as_text() {
            text.extend(content.chars().filter_map(sanitize_character));
        } else if let Some(child) =
            ElementRef::wrap(node).filter(|child| !interface_selector.matches(child))
        {
            match child.value().name() {
                "br" => text.push('\n'),
                "p" => text.push_str("\n\n"),
                _ => {}
            }
            stack.extend(node.children().rev());
        }
    }
    text
}

fn sanitize_character(character: char) -> Option<char> {
    if character.is_whitespace() {
        Some(' ')
    } else {
        (!character.is_control()).then_some(character)
    }
}

fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

fn truncate_text(text: &str, max_length: usize) -> String {
    let end = text
        .char_indices()
        .nth(max_length)
        .map_or(text.len(), |(index, _)| index);
    text[..end].trim_end().to_owned()
}
