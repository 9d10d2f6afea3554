use analysis::AnalysisSummary;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "analysis_status", rename_all = "camelCase")]
pub enum AnalysisStatus {
    Pending,
    Ready,
    Failed,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "analysis_stage", rename_all = "camelCase")]
pub enum AnalysisStage {
    FetchingProduct,
    ReadingReviews,
    Scoring,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "analysis_error", rename_all = "camelCase")]
pub enum AnalysisError {
    ProductUnavailable,
    StorefrontBlocked,
    StorefrontUnavailable,
    Internal,
}

/// The `result` column. A change to this JSON form needs a migration of the stored rows.
#[derive(Debug, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StoredResult {
    pub summary: AnalysisSummary,
    pub red_flags: Vec<analysis::RedFlag>,
}
