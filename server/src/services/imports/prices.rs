use std::collections::BTreeMap;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use sqlx::PgPool;
use storefront::ProductKey;

/// The lowest price of each date in a file. Its size depends on the dates, not on the row count.
#[derive(Default)]
pub struct DailyLows(BTreeMap<NaiveDate, Decimal>);

impl DailyLows {
    pub fn add_price(&mut self, date: NaiveDate, price: Decimal) {
        let low = self.0.entry(date).or_insert(price);
        *low = price.min(*low);
    }

    /// Adds the dates without a point and lowers imported points; an observed point never changes.
    /// Returns the number of points written.
    pub async fn store_points(self, pool: &PgPool, key: &ProductKey) -> sqlx::Result<u64> {
        let (dates, prices): (Vec<_>, Vec<_>) = self.0.into_iter().unzip();
        let result = sqlx::query!(
            "INSERT INTO price_points AS point (marketplace, product_id, date, price, is_imported)
             SELECT $1, $2, date, price, true
             FROM unnest($3::date[], $4::numeric[]) AS low (date, price)
             ON CONFLICT (marketplace, product_id, date) DO UPDATE SET price = excluded.price
             WHERE point.is_imported AND excluded.price < point.price",
            key.marketplace.code(),
            key.id.as_str(),
            &dates,
            &prices,
        )
        .execute(pool)
        .await?;
        Ok(result.rows_affected())
    }
}
