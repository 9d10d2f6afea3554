//! Finds a product link in pasted or shared text. The app's `src/lib/link.ts` implements the same
//! rules, and both test suites read `test/link-cases.json`.

use std::sync::LazyLock;

use percent_encoding::percent_decode_str;
use regex::Regex;

use crate::{Marketplace, ProductId, ProductKey};

/// The longest accepted text, in UTF-16 code units, which is how the app measures it.
pub const MAX_LINK_TEXT_LENGTH: usize = 4096;

const SHORT_LINK_HOSTS: [&str; 6] = [
    "a.co",
    "amzn.to",
    "amzn.eu",
    "amzn.in",
    "amzn.asia",
    "link.amazon",
];
const SUBDOMAINS: [&str; 3] = ["www.", "smile.", "m."];
/// An alias of the US marketplace that also accepts a bare ID as the path.
const US_ALIAS_DOMAIN: &str = "amzn.com";

/// Whitespace, invisible formatting characters, and punctuation that surrounds a URL in prose.
/// JavaScript's `\s` includes U+FEFF and excludes U+0085.
static TOKEN_SEPARATOR: LazyLock<Regex> =
    compile_regex!(r#"[[\s--\x85]\uFEFF\u200B-\u200F\u202A-\u202E\u2060-\u206F<>"\[\],]"#);
/// Captures host, path and query. User information and other ports do not match.
static URL: LazyLock<Regex> = compile_regex!(
    r"^[^A-Za-z0-9]*(?i-u:(?:https?://)?([a-z0-9][a-z0-9.-]*\.[a-z]+)(?::443|:80)?)(/[^?#]*)(\?[^#]*)?"
);
static SCHEME_SUFFIX: LazyLock<Regex> = compile_regex!(r"(?i-u)https?$");
static SHORT_LINK_PATH: LazyLock<Regex> =
    compile_regex!(r"^(/(?:d/)?[A-Za-z0-9][A-Za-z0-9_-]{1,31})/?(?:$|[^A-Za-z0-9_/-])");
static PRODUCT_PATH: LazyLock<Regex> = compile_regex!(concat!(
    r"(?i-u:/(?:dp|dp/product|gp/product|gp/product/glance|gp/aw/(?:d|cr|ol|reviews)",
    r"|gp/offer-listing|product-reviews|portal/customer-reviews",
    r"|(?:exec/obidos|o)/(?:asin|tg/detail/-))/([a-z0-9]{10}))(?:$|[^A-Za-z0-9-])",
));
// A ten-letter word can stand at the ID's position in these two paths, so a digit is required.
static CATEGORY_PATH: LazyLock<Regex> =
    compile_regex!(r"^/d(?:/[^/]+){0,2}/([Bb0-9][0-9][A-Za-z0-9]{8})(?:$|[^A-Za-z0-9-])");
static BARE_ID_PATH: LazyLock<Regex> =
    compile_regex!(r"^/([Bb0-9][0-9][A-Za-z0-9]{8})(?:$|[^A-Za-z0-9-])");
static REVIEW_PATH: LazyLock<Regex> =
    compile_regex!(r"^(?:/-/[A-Za-z_]+)?/(?:gp/customer-reviews|review)/");
static ID_PARAMETER: LazyLock<Regex> =
    compile_regex!(r"(?i-u:[?&]asin=([a-z0-9]{10}))(?:$|[^A-Za-z0-9-])");
/// Sponsored results and links in Amazon's emails carry their target in a query parameter.
static REDIRECT_PATH: LazyLock<Regex> = compile_regex!(
    r"^(?:/-/[A-Za-z_]+)?/(?:sspa/click|gp/slredirect/|gp/r\.html|gp/redirect\.html)"
);
static TARGET_PARAMETER: LazyLock<Regex> = compile_regex!(r"[?&](?:url|U|location)=([^&]*)");

#[derive(Clone, Debug, PartialEq, Eq)]
pub enum Link {
    Product(ProductKey),
    Short(ShortLink),
}

/// A link on one of Amazon's URL shorteners. `Client::resolve_short_link` finds its product.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct ShortLink {
    host: &'static str,
    path: String,
}

impl ShortLink {
    /// The URL to request: always HTTPS, without query or fragment.
    pub fn to_url(&self) -> String {
        format!("https://{}{}", self.host, self.path)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error(
    "text must contain an Amazon product or short link and be at most {MAX_LINK_TEXT_LENGTH} characters long"
)]
pub struct UnsupportedLink;

/// Returns the first product link or short link in `text`.
pub fn parse_link(text: &str) -> Result<Link, UnsupportedLink> {
    if text.encode_utf16().nth(MAX_LINK_TEXT_LENGTH).is_some() {
        return Err(UnsupportedLink);
    }
    TOKEN_SEPARATOR
        .split(text)
        .find_map(|token| parse_url(strip_leading_text(token)))
        .ok_or(UnsupportedLink)
}

/// Removes text that precedes `http://` or `https://` with no separator, as in Japanese shares.
fn strip_leading_text(token: &str) -> &str {
    match token.split_once("://") {
        Some((prefix, rest)) if !URL.is_match(token) && SCHEME_SUFFIX.is_match(prefix) => rest,
        _ => token,
    }
}

/// Parses one URL. Unlike `parse_link`, it does not search the text for another.
pub(crate) fn parse_url(url: &str) -> Option<Link> {
    let parts = split_url(url)?;
    if let Some(host) = SHORT_LINK_HOSTS
        .into_iter()
        .find(|host| *host == parts.host)
    {
        let path = find_capture(&SHORT_LINK_PATH, parts.path)?.to_owned();
        return Some(Link::Short(ShortLink { host, path }));
    }
    let key = if REDIRECT_PATH.is_match(parts.path) {
        find_redirect_target(&parts)
    } else {
        find_product(&parts)
    };
    key.map(Link::Product)
}

struct UrlParts<'a> {
    host: String,
    path: &'a str,
    query: &'a str,
}

fn split_url(url: &str) -> Option<UrlParts<'_>> {
    let captures = URL.captures(url)?;
    Some(UrlParts {
        host: captures[1].to_ascii_lowercase(),
        path: captures.get(2)?.as_str(),
        query: captures.get(3).map_or("", |query| query.as_str()),
    })
}

fn find_redirect_target(parts: &UrlParts) -> Option<ProductKey> {
    find_marketplace(&parts.host)?;
    let target =
        percent_decode_str(find_capture(&TARGET_PARAMETER, parts.query)?).decode_utf8_lossy();
    let is_relative = target.starts_with('/') && !target.starts_with("//");
    let base = if is_relative { parts.host.as_str() } else { "" };
    find_product(&split_url(&format!("{base}{target}"))?)
}

fn find_product(parts: &UrlParts) -> Option<ProductKey> {
    Some(ProductKey {
        marketplace: find_marketplace(&parts.host)?,
        id: find_product_id(parts)?,
    })
}

fn find_product_id(parts: &UrlParts) -> Option<ProductId> {
    let mut id = find_capture(&PRODUCT_PATH, parts.path)
        .or_else(|| find_capture(&CATEGORY_PATH, parts.path));
    if id.is_none() && REVIEW_PATH.is_match(parts.path) {
        id = find_capture(&ID_PARAMETER, parts.query);
    }
    if id.is_none() && strip_subdomain(&parts.host) == US_ALIAS_DOMAIN {
        id = find_capture(&BARE_ID_PATH, parts.path);
    }
    id?.parse().ok()
}

fn find_marketplace(host: &str) -> Option<Marketplace> {
    let domain = strip_subdomain(host);
    if domain == US_ALIAS_DOMAIN {
        return Some(Marketplace::Us);
    }
    Marketplace::ALL
        .into_iter()
        .find(|marketplace| strip_subdomain(marketplace.host()) == domain)
}

fn strip_subdomain(host: &str) -> &str {
    SUBDOMAINS
        .iter()
        .find_map(|subdomain| host.strip_prefix(subdomain))
        .unwrap_or(host)
}

fn find_capture<'a>(pattern: &Regex, text: &'a str) -> Option<&'a str> {
    Some(pattern.captures(text)?.get(1)?.as_str())
}
