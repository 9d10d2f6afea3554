use clap::Args;

use crate::config::{DatabaseConfig, StorefrontConfig};
use crate::database::connect_database;
use crate::jobs::price_checks::{CheckCounts, check_watched_products};
use crate::services::storefront_access::Storefront;

#[derive(Args)]
pub struct Arguments {
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    storefront: StorefrontConfig,
}

pub async fn run(arguments: Arguments) -> anyhow::Result<()> {
    let pool = connect_database(&arguments.database).await?;
    let storefront = Storefront::new(&arguments.storefront, pool.clone())?;
    let CheckCounts {
        checked_count,
        failed_count,
    } = check_watched_products(&pool, &storefront).await?;
    pool.close().await;
    println!("checked {checked_count}, failed {failed_count}");
    Ok(())
}
