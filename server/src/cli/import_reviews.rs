use std::path::PathBuf;

use anyhow::Context;
use chrono::Utc;
use clap::Args;
use imports::ReviewReader;
use storefront::Marketplace;

use super::input_file::InputFile;
use crate::config::DatabaseConfig;
use crate::database::connect_database;
use crate::services::imports::{read_review_batches, store_review_batch};

#[derive(Args)]
pub struct Arguments {
    /// The marketplace of the reviewed products, such as US or DE.
    #[arg(long)]
    marketplace: Marketplace,
    /// Amazon Reviews 2023 JSON Lines, plain or gzip.
    file: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn run(arguments: Arguments) -> anyhow::Result<()> {
    let pool = connect_database(&arguments.database).await?;
    let (mut input, source) = InputFile::open(&arguments.file)?;
    let reader = ReviewReader::new(source).with_context(|| input.describe_failure())?;

    let mut batches = read_review_batches(reader, arguments.marketplace, Utc::now().date_naive());
    let mut imported_count = 0;
    while let Some(batch) = batches.recv().await {
        let reviews = Vec::from_iter(batch.into_iter().filter_map(|row| input.accept_row(row)));
        imported_count += store_review_batch(&pool, &reviews).await.with_context(|| {
            format!(
                "the import stopped after {imported_count} new reviews; run it again to continue"
            )
        })?;
    }
    pool.close().await;
    input.finish_import(imported_count, 0)
}
