//! The Rust side of `npm run benchmark:pages`. Prints a JSON object that maps each product page's
//! path to the fastest of `ROUND_COUNT` calls of `parse_page`, in milliseconds.
//!
//! Usage: `time_pages ROUND_COUNT FILE...`

use std::{collections::BTreeMap, env, fs, hint::black_box, time::Instant};

use anyhow::{Context, Result};
use storefront::{Marketplace, Page, parse_page};

fn main() -> Result<()> {
    let mut arguments = env::args().skip(1);
    let round_count: u32 = arguments
        .next()
        .context("usage: time_pages ROUND_COUNT FILE...")?
        .parse()?;

    let mut milliseconds_by_path = BTreeMap::new();
    for path in arguments {
        let bytes = fs::read(&path).with_context(|| format!("cannot read {path}"))?;
        let html = String::from_utf8_lossy(&bytes);
        // The marketplace only resolves currency symbols and does not affect the time.
        if matches!(parse_page(&html, Marketplace::Us), Page::Product(_)) {
            let milliseconds = (0..round_count)
                .map(|_| time_parser(&html))
                .fold(f64::INFINITY, f64::min);
            milliseconds_by_path.insert(path, milliseconds);
        }
    }
    println!("{}", serde_json::to_string(&milliseconds_by_path)?);
    Ok(())
}

fn time_parser(html: &str) -> f64 {
    let start = Instant::now();
    black_box(parse_page(black_box(html), Marketplace::Us));
    start.elapsed().as_secs_f64() * 1000.0
}
