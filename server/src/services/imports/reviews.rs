use chrono::NaiveDate;
use imports::{ReadError, ReviewReader, ReviewRow, RowError, quote_value};
use sqlx::PgPool;
use storefront::{Marketplace, ProductKey, hash_reviewer_id};
use tokio::sync::mpsc;

use crate::services::reviews::{NewReview, store_reviews};

/// A batch is one transaction, during which other writers of reviews wait.
const MAX_BATCH_ROW_COUNT: usize = 2000;
/// Bounds memory when the reviews are long.
const MAX_BATCH_TEXT_BYTES: usize = 4 * 1024 * 1024;

pub type ReviewBatch = Vec<Result<NewReview, ReadError>>;

/// Reads on another thread, so that the next batch is parsed while the database stores this one.
pub fn read_review_batches(
    reader: ReviewReader,
    marketplace: Marketplace,
    today: NaiveDate,
) -> mpsc::Receiver<ReviewBatch> {
    let (sender, receiver) = mpsc::channel(1);
    std::thread::spawn(move || {
        let mut rows = reader.map(|row| Ok(convert_row(row?, marketplace, today)?));
        while let Some(batch) = collect_batch(&mut rows) {
            if sender.blocking_send(batch).is_err() {
                break;
            }
        }
    });
    receiver
}

/// Returns the number of reviews that were new.
pub async fn store_review_batch(pool: &PgPool, reviews: &[NewReview]) -> sqlx::Result<u64> {
    let mut transaction = pool.begin().await?;
    let new_count = store_reviews(&mut transaction, reviews).await?;
    transaction.commit().await?;
    Ok(new_count as u64)
}

fn collect_batch(rows: impl Iterator<Item = Result<NewReview, ReadError>>) -> Option<ReviewBatch> {
    let (mut batch, mut text_bytes) = (Vec::new(), 0);
    for row in rows.take(MAX_BATCH_ROW_COUNT) {
        if let Ok(review) = &row {
            text_bytes += review.title.len() + review.text.len();
        }
        batch.push(row);
        if text_bytes >= MAX_BATCH_TEXT_BYTES {
            break;
        }
    }
    (!batch.is_empty()).then_some(batch)
}

fn convert_row(
    row: ReviewRow,
    marketplace: Marketplace,
    today: NaiveDate,
) -> Result<NewReview, RowError> {
    let line_number = row.line_number;
    let build_error = |cause| RowError { line_number, cause };
    let asin = row
        .asin
        .ok_or_else(|| build_error("asin is missing".into()))?;
    let id = asin
        .parse()
        .map_err(|error| build_error(format!("asin is {}; {error}", quote_value(&asin))))?;
    if row.date > today {
        return Err(build_error(format!(
            "timestamp is in the future, on {}",
            row.date
        )));
    }
    Ok(NewReview {
        product: ProductKey { marketplace, id },
        storefront_id: None,
        reviewer_id: row.user_id.as_deref().map(hash_reviewer_id),
        stars: row.stars,
        date: row.date,
        title: row.title,
        text: row.text,
        helpful_votes: row.helpful_votes,
        verified_purchase: row.verified_purchase,
    })
}
