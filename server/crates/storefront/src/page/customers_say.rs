//! The "Customers say" block, in its `data-testid` markup and its older `data-hook` markup.

use scraper::ElementRef;

use super::{
    Aspect, CustomersSay,
    dom::{MAX_LABEL_LENGTH, extract_line, find_first, find_line},
};
use crate::locale::parse_count;

const MAX_SUMMARY_LENGTH: usize = 2000;
const MAX_ASPECT_COUNT: usize = 20;
const MAX_ASPECT_NAME_LENGTH: usize = 100;

pub(super) fn extract_customers_say(root: ElementRef) -> Option<CustomersSay> {
    let summary = find_line(
        root,
        css!("[data-testid=overall-summary], #product-summary > p"),
        MAX_SUMMARY_LENGTH,
    );
    let labels: Vec<_> = root
        .select(css!(
            "[data-testid=aspect-label], a[id^=aspect-button-], button[id^=aspect-button-]"
        ))
        .collect();
    let mut statistics: Vec<_> = root
        .select(css!(
            "[data-testid=mentions-inline], [class*=stat-info-box]"
        ))
        .collect();
    // Labels and statistics are paired by index, which is only valid if none is missing.
    if statistics.len() != labels.len() {
        statistics.clear();
    }
    let aspects: Vec<_> = labels
        .into_iter()
        .enumerate()
        .filter_map(|(index, label)| extract_aspect(label, statistics.get(index).copied()))
        .take(MAX_ASPECT_COUNT)
        .collect();
    (summary.is_some() || !aspects.is_empty()).then_some(CustomersSay { summary, aspects })
}

fn extract_aspect(label: ElementRef, statistics: Option<ElementRef>) -> Option<Aspect> {
    let text = extract_line(label, MAX_ASPECT_NAME_LENGTH);
    // A label such as "Quality(1.8K)" ends with its mention count in a child element.
    let mention_count = find_first(label, css!("[data-testid=aspect-label] > span"))
        .map(|element| extract_line(element, MAX_LABEL_LENGTH))
        .unwrap_or_default();
    let name = text
        .strip_suffix(&mention_count)
        .unwrap_or(&text)
        .trim_end();
    let (positive_count, negative_count) = statistics.and_then(extract_counts).unzip();
    (!name.is_empty()).then(|| Aspect {
        name: name.to_owned(),
        positive_count,
        negative_count,
    })
}

/// The statistics end with three spans: all mentions, the positive count and the negative count.
fn extract_counts(statistics: ElementRef) -> Option<(u32, u32)> {
    let spans: Vec<_> = statistics.select(css!("span")).collect();
    let [.., _, positive, negative] = spans.as_slice() else {
        return None;
    };
    let parse_span = |span: &ElementRef| parse_count(&extract_line(*span, MAX_LABEL_LENGTH));
    Some((parse_span(positive)?, parse_span(negative)?))
}
