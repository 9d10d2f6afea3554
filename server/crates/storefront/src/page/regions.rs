//! Reduces a page to the regions that the extractors read. They are about a tenth of a product
//! page, and a streaming scan is many times faster than building a tree.

use std::{
    borrow::Cow,
    cell::{Cell, RefCell},
    ops::Range,
    rc::Rc,
    sync::LazyLock,
};

use lol_html::{
    ElementContentHandlers, HandlerResult, HtmlRewriter, MemorySettings, Selector, Settings,
    end_tag, errors::RewritingError, html_content::Element,
};

/// An extractor sees only these elements and their descendants.
const REGION_SELECTORS: [&str; 6] = [
    // Product
    "#productTitle, #ebooksProductTitle, #landingImage, #imgBlkFront, #ebooksImgBlkFront",
    "#ASIN, #twister input[name=ASIN], input[name='ASIN.0'], #availability",
    // Offer
    "#desktop_buybox, #buybox, #apex_desktop, #corePriceDisplay_desktop_feature_div, \
     #corePrice_desktop, #price, #kindle-price, #tmm-grid-swatch-KINDLE",
    // Ratings and reviews
    "#acrPopover, #acrCustomerReviewText, #histogramTable, [data-hook=rating-out-of-text], \
     [data-hook=total-review-count], [data-hook=review], [data-csa-c-slot-id=cm-cr-dp-sign-in-prompt]",
    // "Customers say"
    "[data-testid=overall-summary], [data-testid=aspect-label], [data-testid=mentions-inline]",
    "#product-summary, [data-hook=cr-insights-widget-aspects]",
];

/// Bounds the open elements and one tag's attributes to a few thousand. Real pages nest about 40.
const MAX_SCANNER_MEMORY_BYTES: usize = 256 * 1024;

static REGION: LazyLock<Selector> = LazyLock::new(|| {
    REGION_SELECTORS
        .join(", ")
        .parse()
        .expect("constant selector is valid")
});

pub(super) struct Regions {
    /// The markup of the regions, concatenated in page order.
    pub html: String,
    /// The root element has its end tag. Pages embed other `<html>` documents, so a search for
    /// `</html>` would accept some truncated pages.
    pub is_page_complete: bool,
}

/// Fails if the page exceeds `MAX_SCANNER_MEMORY_BYTES`.
pub(super) fn extract_regions(html: &str) -> Result<Regions, RewritingError> {
    let ranges = Rc::new(RefCell::new(Vec::new()));
    let is_root_closed = Rc::new(Cell::new(false));
    let mut is_root = true;

    let region_handlers = ElementContentHandlers::default()
        .element(|element: &mut Element| record_range(element, &ranges));
    let root_handlers = lol_html::element!("html", |element| {
        if !std::mem::take(&mut is_root) {
            return Ok(());
        }
        let is_root_closed = Rc::clone(&is_root_closed);
        element.on_end_tag(end_tag!(move |end_tag| {
            // The handler also runs when an ancestor's end tag closes the element.
            is_root_closed.set(end_tag.name() == "html");
            Ok(())
        }))
    });
    let settings = Settings::new()
        .with_strict(false)
        .with_memory_settings(
            MemorySettings::new().with_max_allowed_memory_usage(MAX_SCANNER_MEMORY_BYTES),
        )
        .append_element_content_handler((Cow::Borrowed(&*REGION), region_handlers))
        .append_element_content_handler(root_handlers);
    let mut scanner = HtmlRewriter::new(settings, |_: &[u8]| {});
    scanner.write(html.as_bytes())?;
    scanner.end()?;

    Ok(Regions {
        html: concatenate_ranges(html, &ranges.borrow()),
        is_page_complete: is_root_closed.get(),
    })
}

/// Appends the byte range of the start tag, and extends it when the end tag is reached.
fn record_range(element: &mut Element, ranges: &Rc<RefCell<Vec<Range<usize>>>>) -> HandlerResult {
    let index = ranges.borrow().len();
    ranges.borrow_mut().push(element.source_location().bytes());
    if !element.can_have_content() {
        return Ok(());
    }
    let ranges = Rc::clone(ranges);
    element.on_end_tag(end_tag!(move |end_tag| {
        ranges.borrow_mut()[index].end = end_tag.source_location().bytes().end;
        Ok(())
    }))
}

/// `ranges` is ordered by start. A range inside an earlier one is skipped.
fn concatenate_ranges(html: &str, ranges: &[Range<usize>]) -> String {
    let mut output = String::new();
    let mut end = 0;
    for range in ranges {
        if range.start >= end {
            output.push_str(&html[range.clone()]);
            end = range.end;
        }
    }
    output
}
