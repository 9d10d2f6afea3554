//! The ways in which a file can name a marketplace's currency.

use storefront::CURRENCY_SYMBOLS;

/// Returns the ISO 4217 code that `label` names, such as `€`, `eur` or `USD $`. A symbol that
/// several currencies share is `preferred_currency` if that is one of them.
pub fn identify_currency(label: &str, preferred_currency: &str) -> Option<&'static str> {
    let label = label.replace(' ', "").to_lowercase();
    let matches = CURRENCY_SYMBOLS.iter().filter(|(code, symbols)| {
        let is_symbol = |text: &str| {
            symbols
                .iter()
                .any(|symbol| symbol.eq_ignore_ascii_case(text))
        };
        let text_after_code = (label.split_at_checked(code.len()))
            .filter(|(prefix, _)| prefix.eq_ignore_ascii_case(code))
            .map(|(_, rest)| rest);
        label.is_empty()
            || is_symbol(&label)
            || text_after_code.is_some_and(|rest| rest.is_empty() || is_symbol(rest))
    });
    matches
        .map(|(code, _)| *code)
        .min_by_key(|code| *code != preferred_currency)
}
