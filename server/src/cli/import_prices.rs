use std::path::PathBuf;

use anyhow::Context;
use chrono::Utc;
use clap::Args;
use imports::{PriceFormat, PriceOptions, PriceReader};
use storefront::{Marketplace, ProductId, ProductKey};

use super::input_file::InputFile;
use crate::config::DatabaseConfig;
use crate::database::connect_database;
use crate::services::imports::DailyLows;

#[derive(Args)]
pub struct Arguments {
    /// The product's marketplace, such as US or DE. The prices are in its currency.
    #[arg(long)]
    marketplace: Marketplace,
    /// The product's ASIN or ISBN-10.
    #[arg(long)]
    product_id: ProductId,
    #[command(flatten)]
    format: PriceFormat,
    /// A CSV file with a date column and a price column.
    file: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn run(arguments: Arguments) -> anyhow::Result<()> {
    let pool = connect_database(&arguments.database).await?;
    let key = ProductKey {
        marketplace: arguments.marketplace,
        id: arguments.product_id,
    };
    let options = PriceOptions {
        product: key.clone(),
        today: Utc::now().date_naive(),
        format: arguments.format,
    };
    let (mut input, source) = InputFile::open(&arguments.file)?;
    let reader = PriceReader::new(source, options).with_context(|| input.describe_failure())?;

    let (mut lows, mut gap_count) = (DailyLows::default(), 0);
    for row in reader.filter_map(|row| input.accept_row(row)) {
        match row.price {
            Some(price) => lows.add_price(row.date, price),
            None => gap_count += 1,
        }
    }
    let imported_count = lows
        .store_points(&pool, &key)
        .await
        .context("cannot store the prices")?;
    pool.close().await;
    input.finish_import(imported_count, gap_count)
}
