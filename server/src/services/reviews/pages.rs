//! Reads one page of a stored review list.

use std::collections::HashMap;
use std::fmt;
use std::str::FromStr;

use analysis::{Flag, TextRange, Topic};
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::PgPool;
use sqlx::types::Json;
use storefront::ProductKey;
use utoipa::ToSchema;
use uuid::Uuid;

use super::lists::{PAGE_SIZE, PageEntry, ReviewFilter, ReviewSort, build_list_key};
use crate::services::devices::UnverifiedDeviceId;
use crate::services::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Review {
    id: String,
    stars: i16,
    date: NaiveDate,
    title: String,
    text: String,
    helpful_votes: i32,
    verified_purchase: bool,
    flags: Vec<Flag>,
    /// One sentence per flag, written for shoppers.
    #[schema(required)]
    flag_reason: Option<String>,
    topics: Vec<Topic>,
    /// With `topic`: the match in `text`, or null if it is in the title.
    #[schema(required)]
    matched_range: Option<TextRange>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewPage {
    analysis_id: Uuid,
    /// The reviews on all pages of this list.
    total_count: i32,
    reviews: Vec<Review>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// The fields are decoded by position.
#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "review_row")]
struct ReviewRow {
    id: i64,
    stars: i16,
    date: NaiveDate,
    title: String,
    text: String,
    verified_purchase: bool,
}

/// The key of a page. It names the analysis, so paging is not disturbed by a newer one.
#[derive(Clone, Copy)]
pub struct ReviewCursor {
    analysis_id: Uuid,
    page_index: u16,
}

impl fmt::Display for ReviewCursor {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{}", self.analysis_id, self.page_index)
    }
}

impl FromStr for ReviewCursor {
    type Err = ApiError;

    fn from_str(text: &str) -> ApiResult<Self> {
        let cursor = text.split_once('.').and_then(|(analysis_id, page_index)| {
            Some(Self {
                analysis_id: analysis_id.parse().ok()?,
                page_index: page_index.parse().ok()?,
            })
        });
        cursor.ok_or_else(create_cursor_error)
    }
}

fn create_cursor_error() -> ApiError {
    ApiError::InvalidRequest("cursor must be a nextCursor of the same list".into())
}

/// Without a cursor, reads the first page of the product's latest ready analysis.
pub async fn read_review_page(
    pool: &PgPool,
    device_id: UnverifiedDeviceId,
    key: &ProductKey,
    filter: ReviewFilter,
    sort: ReviewSort,
    cursor: Option<ReviewCursor>,
) -> ApiResult<ReviewPage> {
    let page_index = cursor.map_or(0, |cursor| cursor.page_index);
    let page = sqlx::query!(
        r#"SELECT analysis.id, total_count AS "total_count?",
               entries AS "entries?: Json<Vec<PageEntry>>", review_ids AS "review_ids?",
               coalesce(review_rows, read_review_rows(review_ids)) AS "rows!: Vec<ReviewRow>",
               (SELECT last_seen_date = current_date FROM devices WHERE id = $6) AS was_seen_today
           FROM (SELECT id FROM analyses
                 WHERE marketplace = $1 AND product_id = $2 AND status = 'ready'
                     AND id = coalesce($3, id)
                 ORDER BY completed_at DESC LIMIT 1) AS analysis
           LEFT JOIN review_pages ON (analysis_id, list_key, page_index) = (analysis.id, $4, $5)"#,
        key.marketplace.code(),
        key.id.as_str(),
        cursor.map(|cursor| cursor.analysis_id),
        build_list_key(filter, sort),
        i32::from(page_index),
        device_id.0,
    )
    .fetch_optional(pool)
    .await?;
    let was_seen_today = page.as_ref().and_then(|page| page.was_seen_today);
    device_id.authenticate(pool, was_seen_today).await?;
    let page = page.ok_or(ApiError::AnalysisNotFound)?;
    if cursor.is_some() && page.total_count.is_none() {
        return Err(create_cursor_error());
    }

    let total_count = page.total_count.unwrap_or_default();
    let has_next_page = (usize::from(page_index) + 1) * PAGE_SIZE < total_count as usize;
    let next_cursor = has_next_page.then(|| ReviewCursor {
        analysis_id: page.id,
        page_index: page_index + 1,
    });
    let entries = page.entries.unwrap_or_default().0;
    Ok(ReviewPage {
        analysis_id: page.id,
        total_count,
        reviews: build_reviews(page.review_ids.unwrap_or_default(), entries, page.rows),
        next_cursor: next_cursor.map(|cursor| cursor.to_string()),
    })
}

/// `entries` is parallel to `review_ids`, and `rows` is in any order.
fn build_reviews(
    review_ids: Vec<i64>,
    entries: Vec<PageEntry>,
    rows: Vec<ReviewRow>,
) -> Vec<Review> {
    let mut rows_by_id: HashMap<_, _> = rows.into_iter().map(|row| (row.id, row)).collect();
    let reviews = std::iter::zip(review_ids, entries).filter_map(|(id, entry)| {
        let row = rows_by_id.remove(&id)?;
        Some(Review {
            id: id.to_string(),
            stars: row.stars,
            date: row.date,
            title: row.title,
            text: row.text,
            helpful_votes: entry.helpful_votes,
            verified_purchase: row.verified_purchase,
            flags: entry.flags,
            flag_reason: entry.flag_reason,
            topics: entry.topics,
            matched_range: entry.matched_range,
        })
    });
    reviews.collect()
}
