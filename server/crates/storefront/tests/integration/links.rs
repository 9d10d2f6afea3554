use std::{env, fs};

use proptest::{prelude::*, sample::select, test_runner::RngSeed};
use serde::Deserialize;
use serde_json::{Value, json};
use storefront::{
    Link, MAX_LINK_TEXT_LENGTH, Marketplace, ProductKey, UnsupportedLink, parse_link,
};

const SHARED_CASES_FILE: &str =
    concat!(env!("CARGO_MANIFEST_DIR"), "/../../../test/link-cases.json");

#[derive(Deserialize)]
struct Case {
    input: String,
    expected: Value,
}

fn read_cases(path: &str) -> Vec<Case> {
    serde_json::from_str(&fs::read_to_string(path).unwrap()).unwrap()
}

fn describe_link(text: &str) -> Value {
    match parse_link(text) {
        Ok(Link::Product(key)) => {
            json!({"kind": "product", "productId": key.id, "marketplace": key.marketplace})
        }
        Ok(Link::Short(link)) => json!({"kind": "shortLink", "url": link.to_url()}),
        Err(UnsupportedLink) => json!({"kind": "unsupported"}),
    }
}

/// `LINK_CASES_FILE` is the absolute path of another table in the same format.
#[test]
fn matches_the_table_of_cases() {
    let cases = read_cases(&env::var("LINK_CASES_FILE").unwrap_or(SHARED_CASES_FILE.to_owned()));
    for Case {
        input,
        mut expected,
    } in cases
    {
        // Short links are always requested over HTTPS.
        if let Some(Value::String(url)) = expected.get_mut("url") {
            *url = url.replace("http://", "https://");
        }
        assert_eq!(describe_link(&input), expected, "{input}");
    }
}

#[test]
fn shared_table_covers_every_marketplace() {
    let cases = read_cases(SHARED_CASES_FILE);
    for marketplace in Marketplace::ALL {
        assert!(
            cases
                .iter()
                .any(|case| case.expected["marketplace"] == marketplace.code()),
            "{marketplace}"
        );
    }
}

#[test]
fn length_limit_counts_utf16_code_units() {
    let url = " https://amazon.de/dp/B0TEST0001";
    let text = "😀".repeat((MAX_LINK_TEXT_LENGTH - url.len()) / 2) + url;

    assert_eq!(text.encode_utf16().count(), 4096);
    assert!(parse_link(&text).is_ok());
    assert_eq!(parse_link(&format!("{text} ")), Err(UnsupportedLink));
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn finds_a_product_url_in_any_share_text(
        marketplace in select(&Marketplace::ALL),
        id in "[A-Z0-9]{10}",
        title in r"[^/]{0,80}[ ,\n]",
        suffix in r"([ ?/#).,]\PC{0,40})?",
    ) {
        let key = ProductKey { marketplace, id: id.parse().unwrap() };
        let text = format!("{title}{}{suffix}", key.to_url());
        prop_assert_eq!(parse_link(&text), Ok(Link::Product(key)));
    }

    #[test]
    fn rejects_every_url_on_another_host(
        prefix in r"((www\.)?(amazon\.com|a\.co)[.@-])?[a-z]{1,8}",
        path in r"(/(www\.amazon\.com|@amazon\.de|https://a\.co|d|dp|B0TEST0001)){0,5}",
    ) {
        let url = format!("https://{prefix}.example{path}");
        prop_assert_eq!(parse_link(&url), Err(UnsupportedLink));
    }

    #[test]
    fn short_link_url_has_only_safe_path_characters(path in r"(d/)?[a-zA-Z0-9]{2}[ -~]{0,12}") {
        if let Ok(Link::Short(link)) = parse_link(&format!("https://a.co/{path}")) {
            let url = link.to_url();
            let code = url.strip_prefix("https://a.co/").unwrap().trim_start_matches("d/");
            prop_assert!(code.bytes().all(|byte| byte.is_ascii_alphanumeric() || b"_-".contains(&byte)));
        }
    }
}
