//! Splits an analysis's reviews into the pages of every filter and sort, and stores them.

use std::cmp::Reverse;

use analysis::{Flag, ReviewAssessment, TextRange, Topic};
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use utoipa::ToSchema;
use uuid::Uuid;

use super::analysis_input::AnalysedReview;
use crate::database::collect_column;

pub const PAGE_SIZE: usize = 50;

#[derive(Clone, Copy, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReviewSort {
    #[default]
    MostHelpful,
    Newest,
    LowestStars,
}

#[derive(Clone, Copy)]
pub enum ReviewFilter {
    All,
    Flagged,
    Unflagged,
    /// The unflagged reviews that report the topic: those behind its red flag.
    Topic(Topic),
}

/// The key is stored, so it uses the names of the API, which do not change.
pub fn build_list_key(filter: ReviewFilter, sort: ReviewSort) -> String {
    let filter_name = match filter {
        ReviewFilter::All => "all",
        ReviewFilter::Flagged => "flagged",
        ReviewFilter::Unflagged => "unflagged",
        ReviewFilter::Topic(topic) => get_variant_name(&topic),
    };
    format!("{filter_name}/{}", get_variant_name(&sort))
}

fn get_variant_name(variant: &impl Serialize) -> &'static str {
    serde_variant::to_variant_name(variant).expect("the value is an enum variant")
}

/// An item of the `entries` column: a review's values at the time of the analysis.
#[derive(Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PageEntry {
    pub helpful_votes: i32,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub flags: Vec<Flag>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub flag_reason: Option<String>,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub topics: Vec<Topic>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub matched_range: Option<TextRange>,
}

struct PageRow {
    list_key: String,
    page_index: i32,
    total_count: i32,
    review_ids_literal: String,
    entries_json: String,
}

pub struct ReviewLists(Vec<PageRow>);

type AssessedReview = (AnalysedReview, ReviewAssessment);

/// `assessments` is parallel to `reviews`. An empty list has no page.
pub fn build_review_lists(
    reviews: Vec<AnalysedReview>,
    assessments: Vec<ReviewAssessment>,
) -> ReviewLists {
    let mut reviews: Vec<AssessedReview> = std::iter::zip(reviews, assessments)
        .filter(|(_, assessment)| !assessment.is_duplicate)
        .collect();
    let mut filters = vec![
        ReviewFilter::All,
        ReviewFilter::Flagged,
        ReviewFilter::Unflagged,
    ];
    filters.extend(Topic::ALL.map(ReviewFilter::Topic));

    let mut pages = Vec::new();
    for sort in [
        ReviewSort::MostHelpful,
        ReviewSort::Newest,
        ReviewSort::LowestStars,
    ] {
        sort_reviews(&mut reviews, sort);
        for filter in &filters {
            pages.extend(split_into_pages(&reviews, *filter, sort));
        }
    }
    ReviewLists(pages)
}

fn sort_reviews(reviews: &mut [AssessedReview], sort: ReviewSort) {
    reviews.sort_unstable_by_key(|(review, _)| {
        let primary_key = match sort {
            ReviewSort::MostHelpful => -review.helpful_votes,
            ReviewSort::Newest => 0,
            ReviewSort::LowestStars => review.stars.into(),
        };
        (primary_key, Reverse(review.date), review.id)
    });
}

fn split_into_pages(
    reviews: &[AssessedReview],
    filter: ReviewFilter,
    sort: ReviewSort,
) -> Vec<PageRow> {
    let (review_ids, entries): (Vec<_>, Vec<_>) = reviews
        .iter()
        .filter_map(|review| Some((review.0.id, build_entry(review, filter)?)))
        .unzip();
    let pages = std::iter::zip(review_ids.chunks(PAGE_SIZE), entries.chunks(PAGE_SIZE));
    std::iter::zip(0.., pages)
        .map(|(page_index, (page_ids, page_entries))| PageRow {
            list_key: build_list_key(filter, sort),
            page_index,
            total_count: entries.len() as i32,
            review_ids_literal: format_array_literal(page_ids),
            entries_json: serde_json::to_string(page_entries).expect("an entry is valid JSON"),
        })
        .collect()
}

/// PostgreSQL has no array of arrays of different lengths, so each is passed as text.
fn format_array_literal(ids: &[i64]) -> String {
    format!("{{{}}}", collect_column(ids, i64::to_string).join(","))
}

/// Returns `None` if `filter` excludes the review.
fn build_entry((review, assessment): &AssessedReview, filter: ReviewFilter) -> Option<PageEntry> {
    let topics = &assessment.topics;
    let is_flagged = !assessment.flags.is_empty();
    let matched_range = match filter {
        ReviewFilter::All => None,
        ReviewFilter::Flagged if is_flagged => None,
        ReviewFilter::Unflagged if !is_flagged => None,
        ReviewFilter::Topic(topic) if !is_flagged => {
            let mention = topics.iter().find(|mention| mention.topic == topic)?;
            mention.matched_range
        }
        _ => return None,
    };
    Some(PageEntry {
        helpful_votes: review.helpful_votes,
        flags: assessment.flags.clone(),
        flag_reason: assessment.flag_reason.clone(),
        topics: topics.iter().map(|mention| mention.topic).collect(),
        matched_range,
    })
}

pub async fn store_review_lists(
    transaction: &mut PgTransaction<'_>,
    analysis_id: Uuid,
    ReviewLists(pages): &ReviewLists,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO review_pages (
             analysis_id, list_key, page_index, total_count, review_ids, entries, review_rows)
         SELECT $1, list_key, page_index, total_count, review_ids::bigint[], entries::json,
             CASE WHEN list_key = $7 AND page_index = 0
                  THEN read_review_rows(review_ids::bigint[]) END
         FROM unnest($2::text[], $3::integer[], $4::integer[], $5::text[], $6::text[])
             AS page (list_key, page_index, total_count, review_ids, entries)",
        analysis_id,
        &collect_column(pages, |page| page.list_key.as_str()) as &[&str],
        &collect_column(pages, |page| page.page_index),
        &collect_column(pages, |page| page.total_count),
        &collect_column(pages, |page| page.review_ids_literal.as_str()) as &[&str],
        &collect_column(pages, |page| page.entries_json.as_str()) as &[&str],
        build_list_key(ReviewFilter::Unflagged, ReviewSort::default()),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
