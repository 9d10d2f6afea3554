//! The ways in which a file can name a marketplace's currency.

/// Each code with its other spellings, in lower case and without spaces.
const SPELLINGS: [(&str, &str); 17] = [
    ("USD", "$ us$ $us"),
    ("EUR", "€ euro euros"),
    ("GBP", "£"),
    ("JPY", "¥ ￥ 円 yen"),
    ("CAD", "$ c$ ca$ cdn$ $ca"),
    ("AUD", "$ a$ au$"),
    ("MXN", "$ mx$"),
    ("SGD", "$ s$"),
    ("BRL", "r$"),
    ("INR", "₹ rs rs."),
    ("SEK", "kr kr."),
    ("PLN", "zł"),
    ("TRY", "₺ tl"),
    ("ZAR", "r"),
    ("AED", "د.إ د.إ."),
    ("SAR", "ر.س ر.س."),
    ("EGP", "e£ ج.م ج.م."),
];

/// Returns the ISO 4217 code that `label` names, such as `€`, `eur` or `USD $`. A symbol that
/// several currencies share is `preferred_currency` if that is one of them.
pub fn identify_currency(label: &str, preferred_currency: &str) -> Option<&'static str> {
    let label = label.replace(' ', "").to_lowercase();
    let matches = SPELLINGS.iter().filter(|(code, spellings)| {
        let symbol = match label.split_at_checked(code.len()) {
            Some((prefix, symbol)) if prefix.eq_ignore_ascii_case(code) => symbol,
            _ => &label,
        };
        symbol.is_empty() || spellings.split(' ').any(|spelling| spelling == symbol)
    });
    matches
        .map(|(code, _)| *code)
        .min_by_key(|code| *code != preferred_currency)
}
