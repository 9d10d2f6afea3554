//! Reads one page of a stored review list.

use std::fmt;
use std::str::FromStr;

use analysis::{Flag, TextRange, Topic};
use chrono::NaiveDate;
use serde::Serialize;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use storefront::ProductKey;
use utoipa::ToSchema;
use uuid::Uuid;

use super::lists::{Findings, PAGE_SIZE, ReviewFilter, ReviewSort, build_list_key};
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
    key: &ProductKey,
    filter: ReviewFilter,
    sort: ReviewSort,
    cursor: Option<ReviewCursor>,
) -> ApiResult<ReviewPage> {
    let page_index = cursor.map_or(0, |cursor| cursor.page_index);
    let mut connection = pool.acquire().await?;
    let page = sqlx::query!(
        r#"SELECT analysis.id, total_count AS "total_count?", review_ids AS "review_ids?",
               helpful_votes AS "helpful_votes?"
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
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::AnalysisNotFound)?;
    if cursor.is_some() && page.total_count.is_none() {
        return Err(create_cursor_error());
    }

    let total_count = page.total_count.unwrap_or_default();
    let has_next_page = (usize::from(page_index) + 1) * PAGE_SIZE < total_count as usize;
    let next_cursor = has_next_page.then(|| ReviewCursor {
        analysis_id: page.id,
        page_index: page_index + 1,
    });
    let review_ids = page.review_ids.unwrap_or_default();
    let helpful_votes = page.helpful_votes.unwrap_or_default();
    Ok(ReviewPage {
        analysis_id: page.id,
        total_count,
        reviews: load_reviews(
            &mut connection,
            page.id,
            &review_ids,
            &helpful_votes,
            filter,
        )
        .await?,
        next_cursor: next_cursor.map(|cursor| cursor.to_string()),
    })
}

async fn load_reviews(
    connection: &mut PgConnection,
    analysis_id: Uuid,
    review_ids: &[i64],
    helpful_votes: &[i32],
    filter: ReviewFilter,
) -> sqlx::Result<Vec<Review>> {
    sqlx::query!(
        r#"SELECT reviews.id, stars, date, title, text, entry.helpful_votes AS "helpful_votes!",
               verified_purchase,
               (SELECT findings FROM review_findings WHERE analysis_id = $1 AND review_id = entry.id)
                   AS "findings: Json<Findings>"
           FROM unnest($2::bigint[], $3::integer[]) WITH ORDINALITY
               AS entry (id, helpful_votes, position)
           JOIN reviews USING (id)
           ORDER BY position"#,
        analysis_id,
        review_ids,
        helpful_votes,
    )
    .map(|row| {
        let findings = row.findings.unwrap_or_default().0;
        let mut topics = findings.topics.iter();
        let matched_topic = match filter {
            ReviewFilter::Topic(topic) => topics.find(|found| found.topic == topic),
            _ => None,
        };
        Review {
            id: row.id.to_string(),
            stars: row.stars,
            date: row.date,
            title: row.title,
            text: row.text,
            helpful_votes: row.helpful_votes,
            verified_purchase: row.verified_purchase,
            matched_range: matched_topic.and_then(|found| found.matched_range),
            topics: findings.topics.iter().map(|found| found.topic).collect(),
            flags: findings.flags,
            flag_reason: findings.flag_reason,
        }
    })
    .fetch_all(connection)
    .await
}
