//! Recognizes what a column holds from its header.

use std::sync::LazyLock;

use regex::Regex;

use super::currency::identify_currency;
use crate::text::compile_regex;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Role {
    Date,
    Price,
    Currency,
    ProductId,
    Condition,
}

/// A header's role, and its rank among headers of that role: the lowest rank is used.
#[derive(Debug, Clone, Copy)]
pub struct ColumnMatch {
    pub role: Role,
    pub rank: usize,
}

/// In rank order. The first entry with a word in the header decides, so "price date" is a date.
const ROLE_WORDS: [(Role, &str); 7] = [
    (
        Role::Date,
        "date dates datetime timestamp datum fecha data tarih zeitstempel 日付 日時",
    ),
    (
        Role::Currency,
        "currency währung devise moneda valuta moeda waluta 通貨",
    ),
    (
        Role::Price,
        "price prices preis prix precio prezzo preço prijs pris cena fiyat 価格 値段",
    ),
    (Role::ProductId, "asin"),
    (Role::Condition, "condition"),
    (
        Role::Date,
        "time day zeit zeitpunkt tag checked recorded observed scraped created updated",
    ),
    (
        Role::Price,
        "amount cost value betrag montant importe amazon",
    ),
];

/// Words that do not change what a column holds. Any other word does, as in "list price".
const NEUTRAL_WORDS: &str = "amazon current new sale buy box buybox lowest low min daily \
    product item offer code in at on of and check last utc gmt iso unix epoch ms dd mm yy yyyy";

/// Splits at spaces, punctuation and camel case, and keeps `R$` whole.
static WORD: LazyLock<Regex> =
    LazyLock::new(|| compile_regex(r"[A-Z]{0,3}\$|\p{Lu}?\p{Ll}+|\p{Lu}+|[^\s\p{P}]+"));

pub fn classify_column(name: &str, currency: &str) -> Option<ColumnMatch> {
    let words: Vec<String> = split_words(name)
        .filter(|word| identify_currency(word, currency).is_none())
        .map(str::to_lowercase)
        .collect();
    let is_known = |word: &String| {
        contains_word(NEUTRAL_WORDS, word)
            || ROLE_WORDS.iter().any(|(_, list)| contains_word(list, word))
    };
    if !words.iter().all(is_known) {
        return None;
    }
    ROLE_WORDS
        .iter()
        .zip(0..)
        .find_map(|(&(role, list), rank)| {
            let is_match = words.iter().any(|word| contains_word(list, word));
            is_match.then_some(ColumnMatch { role, rank })
        })
}

/// Returns a currency other than `currency` that a header such as "Price (EUR)" states.
pub fn find_other_currency(name: &str, currency: &str) -> Option<&'static str> {
    split_words(name)
        .filter_map(|word| identify_currency(word, currency))
        .find(|stated_currency| *stated_currency != currency)
}

fn split_words(name: &str) -> impl Iterator<Item = &str> {
    WORD.find_iter(name).map(|word| word.as_str())
}

fn contains_word(list: &str, word: &str) -> bool {
    list.split(' ').any(|candidate| candidate == word)
}
