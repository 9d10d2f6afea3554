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
    r"ref=cs_503_|(?i:<title[^>]*>\s*(?:503 - |sorry! something went wrong|service unavailable|tut uns leid))"
);
// The whole title must match, since a product can be named "404 Page Not Found Mug".
static NOT_FOUND: LazyLock<Regex> = compile_regex!(concat!(
    r"ref=cs_404_|(?i:<title[^>]*>\s*(?:amazon[a-z.]*[\s:|-]+)?(?:404[\s:-]+)?",
    r"(?:(?:page |document )?not found|(?:seite|dokument) (?:wurde )?nicht gefunden",
    r"|page introuvable|p[áa]gina (?:no encontrada|non trovata|não encontrada|niet gevonden)",
    r"|documento no encontrado|impossibile trovare la pagina|não foi possível encontrar esta página",
    r"|sidan hittades inte|nie znaleziono strony|sayfa bulunamadı|الصفحة غير موجودة",
    r"|ページが見つかりません)\s*</title>)",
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
