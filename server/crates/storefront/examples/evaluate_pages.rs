//! Compares the parser's output with a directory's `expected.json` and prints the matches per field.
//!
//! Usage: `cargo run -p storefront --example evaluate_pages -- PAGES_DIRECTORY`

use std::{collections::BTreeMap, env, fs, path::PathBuf};

use anyhow::{Context, Result, ensure};
use serde::Deserialize;
use serde_json::Value;
use storefront::{Marketplace, parse_page};

#[derive(Deserialize)]
struct Case {
    file: String,
    marketplace: Marketplace,
    expected: BTreeMap<String, Value>,
}

#[derive(Default)]
struct FieldScore {
    match_count: usize,
    case_count: usize,
}

fn main() -> Result<()> {
    let directory = PathBuf::from(
        env::args_os()
            .nth(1)
            .context("usage: evaluate_pages PAGES_DIRECTORY")?,
    );
    let read_file = |name: &str| {
        let path = directory.join(name);
        fs::read(&path).with_context(|| format!("cannot read {}", path.display()))
    };
    let cases: Vec<Case> = serde_json::from_slice(&read_file("expected.json")?)?;

    let mut scores = BTreeMap::<String, FieldScore>::new();
    let mut matching_page_count = 0;
    for case in &cases {
        let page = parse_page(
            &String::from_utf8_lossy(&read_file(&case.file)?),
            case.marketplace,
        );
        let mut actual = serde_json::to_value(page)?;
        actual["firstReview"] = actual["reviews"][0].clone();

        let mut is_page_match = true;
        for (field, expected_value) in flatten_fields(&case.expected) {
            let actual_value = field.split('.').fold(&actual, |value, key| &value[key]);
            let is_match = are_equal(actual_value, expected_value);
            if !is_match {
                println!(
                    "{}: {field} is {actual_value}, expected {expected_value}",
                    case.file
                );
            }
            is_page_match &= is_match;
            let score = scores.entry(field).or_default();
            score.match_count += usize::from(is_match);
            score.case_count += 1;
        }
        matching_page_count += usize::from(is_page_match);
    }

    for (field, score) in &scores {
        println!(
            "{field:<30}{:>4} of {}",
            score.match_count, score.case_count
        );
    }
    println!(
        "{:<30}{matching_page_count:>4} of {}",
        "whole pages",
        cases.len()
    );
    ensure!(
        matching_page_count == cases.len(),
        "some pages differ from expected.json"
    );
    Ok(())
}

/// Expands objects by one level, into names such as `product.price`.
fn flatten_fields(expected: &BTreeMap<String, Value>) -> Vec<(String, &Value)> {
    expected
        .iter()
        .flat_map(|(name, value)| match value {
            Value::Object(fields) => fields
                .iter()
                .map(|(key, value)| (format!("{name}.{key}"), value))
                .collect(),
            _ => vec![(name.clone(), value)],
        })
        .collect()
}

/// Treats `4` and `4.0` as the same number.
fn are_equal(actual: &Value, expected: &Value) -> bool {
    actual == expected || (actual.is_number() && actual.as_f64() == expected.as_f64())
}
