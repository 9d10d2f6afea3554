//! Recognizes the pages that the store serves instead of a product.

use std::sync::LazyLock;

use regex::Regex;

use super::{BlockReason, Page};

/// A CAPTCHA or "Continue shopping" form, an Akamai challenge, or an AWS WAF challenge.
static ROBOT_CHECK: LazyLock<Regex> =
    compile_regex!(r"/errors\w*/validateCaptcha|bm-verify|gokuProps");
/// Every page links to the sign-in path, so only the form counts.
static SIGN_IN_FORM: LazyLock<Regex> = compile_regex!(
    r#"<form\s[^>]*(?:name=["']?signIn\b|action=["']?[^\s>]*/(?:ap/signin|ax/claim))"#
);
// The error pages' links carry the HTTP status in every language; the titles cover the rest.
static THROTTLED: LazyLock<Regex> = compile_regex!(
    r"ref=cs_503_|(?i:<title[^>]*>\s*(?:503\b|sorry! something went wrong|service unavailable|tut uns leid))"
);
static NOT_FOUND: LazyLock<Regex> = compile_regex!(concat!(
    r"ref=cs_404_|/dogsofamazon|(?i:<title[^>]*>[^<]{0,40}(?:\b404\b|not found|nicht gefunden",
    r"|introuvable|no encontrad|non trovata|não encontrada|não foi possível encontrar",
    r"|niet gevonden|hittades inte|nie znaleziono|bulunamadı|غير موجودة|見つかりません))",
));

/// Classifies a response body that has no product title. `None` means that no marker was found.
pub(crate) fn classify_error_page(html: &str) -> Option<Page> {
    if ROBOT_CHECK.is_match(html) {
        Some(Page::Blocked(BlockReason::RobotCheck))
    } else if SIGN_IN_FORM.is_match(html) {
        Some(Page::Blocked(BlockReason::SignIn))
    } else if THROTTLED.is_match(html) {
        Some(Page::Blocked(BlockReason::Throttled))
    } else {
        NOT_FOUND.is_match(html).then_some(Page::NotFound)
    }
}
