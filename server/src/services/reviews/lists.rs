//! Splits an analysis's reviews into the pages of every filter and sort, and stores them.

use std::cmp::Reverse;

use analysis::{Flag, ReviewAssessment, ReviewTopic, Topic};
use serde::{Deserialize, Serialize};
use sqlx::PgTransaction;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::analysis_input::AnalysedReview;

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
    Unflagged,
    /// The unflagged reviews that report the topic: those behind its red flag.
    Topic(Topic),
}

impl ReviewFilter {
    fn matches(self, assessment: &ReviewAssessment) -> bool {
        let is_unflagged = assessment.flags.is_empty();
        match self {
            Self::All => true,
            Self::Unflagged => is_unflagged,
            Self::Topic(topic) => {
                is_unflagged && assessment.topics.iter().any(|found| found.topic == topic)
            }
        }
    }
}

/// The key is stored, so it uses the names of the API, which do not change.
pub fn build_list_key(filter: ReviewFilter, sort: ReviewSort) -> String {
    let filter_name = match filter {
        ReviewFilter::All => "all",
        ReviewFilter::Unflagged => "unflagged",
        ReviewFilter::Topic(topic) => get_variant_name(&topic),
    };
    format!("{filter_name}/{}", get_variant_name(&sort))
}

fn get_variant_name(variant: &impl Serialize) -> &'static str {
    serde_variant::to_variant_name(variant).expect("the value is an enum variant")
}

/// The stored form of a review's flags and topics.
#[derive(Debug, Default, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Findings {
    pub flags: Vec<Flag>,
    pub flag_reason: Option<String>,
    pub topics: Vec<ReviewTopic>,
}

#[derive(Serialize)]
struct FindingsRow {
    review_id: i64,
    findings: Findings,
}

#[derive(Serialize)]
struct PageRow {
    list_key: String,
    page_index: usize,
    total_count: usize,
    review_ids: Vec<i64>,
    helpful_votes: Vec<i32>,
}

pub struct ReviewLists {
    findings: Vec<FindingsRow>,
    pages: Vec<PageRow>,
}

type Entry = (AnalysedReview, ReviewAssessment);

/// `assessments` is parallel to `reviews`. An empty list has no page.
pub fn build_review_lists(
    reviews: Vec<AnalysedReview>,
    assessments: Vec<ReviewAssessment>,
) -> ReviewLists {
    let mut entries: Vec<Entry> = std::iter::zip(reviews, assessments)
        .filter(|(_, assessment)| !assessment.is_duplicate)
        .collect();
    let mut filters = vec![ReviewFilter::All, ReviewFilter::Unflagged];
    filters.extend(Topic::ALL.map(ReviewFilter::Topic));

    let mut pages = Vec::new();
    for sort in [
        ReviewSort::MostHelpful,
        ReviewSort::Newest,
        ReviewSort::LowestStars,
    ] {
        sort_entries(&mut entries, sort);
        for filter in &filters {
            pages.extend(split_into_pages(&entries, *filter, sort));
        }
    }
    let findings = entries
        .into_iter()
        .filter(|(_, assessment)| !assessment.flags.is_empty() || !assessment.topics.is_empty())
        .map(|(review, assessment)| FindingsRow {
            review_id: review.id,
            findings: Findings {
                flags: assessment.flags,
                flag_reason: assessment.flag_reason,
                topics: assessment.topics,
            },
        })
        .collect();
    ReviewLists { findings, pages }
}

fn sort_entries(entries: &mut [Entry], sort: ReviewSort) {
    entries.sort_unstable_by_key(|(review, _)| {
        let primary_key = match sort {
            ReviewSort::MostHelpful => -review.helpful_votes,
            ReviewSort::Newest => 0,
            ReviewSort::LowestStars => review.stars.into(),
        };
        (primary_key, Reverse(review.date), review.id)
    });
}

fn split_into_pages(entries: &[Entry], filter: ReviewFilter, sort: ReviewSort) -> Vec<PageRow> {
    let reviews: Vec<_> = entries
        .iter()
        .filter_map(|(review, assessment)| filter.matches(assessment).then_some(review))
        .collect();
    let pages = reviews.chunks(PAGE_SIZE).enumerate();
    pages
        .map(|(page_index, page)| PageRow {
            list_key: build_list_key(filter, sort),
            page_index,
            total_count: reviews.len(),
            review_ids: page.iter().map(|review| review.id).collect(),
            helpful_votes: page.iter().map(|review| review.helpful_votes).collect(),
        })
        .collect()
}

pub async fn store_review_lists(
    transaction: &mut PgTransaction<'_>,
    analysis_id: Uuid,
    lists: &ReviewLists,
) -> sqlx::Result<()> {
    // The rows travel as JSON, because unnest cannot take arrays of arrays.
    sqlx::query!(
        "WITH stored_findings AS (
             INSERT INTO review_findings (analysis_id, review_id, findings)
             SELECT $1, * FROM jsonb_to_recordset($2) AS finding (review_id bigint, findings jsonb)
         )
         INSERT INTO review_pages (
             analysis_id, list_key, page_index, total_count, review_ids, helpful_votes)
         SELECT $1, * FROM jsonb_to_recordset($3) AS page (
             list_key text, page_index integer, total_count integer, review_ids bigint[],
             helpful_votes integer[])",
        analysis_id,
        Json(&lists.findings) as _,
        Json(&lists.pages) as _,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
