use std::path::PathBuf;

use analysis::{
    AnalysisInput, AnalysisSummary, Flag, RedFlag, Review, ReviewAssessment, Topic, analyze_reviews,
};
use anyhow::{Context, ensure};
use chrono::{NaiveDate, Utc};
use clap::Args;
use imports::{ReviewReader, ReviewRow};
use serde::Serialize;

use super::input_file::InputFile;
use crate::services::analyses::AnalysisStatus;

/// The analysis holds every review in memory.
const MAX_REVIEW_COUNT: usize = 1_000_000;

#[derive(Args)]
pub struct Arguments {
    /// The last day of the trend's recent period [default: today in UTC].
    #[arg(long, value_name = "YYYY-MM-DD")]
    date: Option<NaiveDate>,
    /// Amazon Reviews 2023 JSON Lines, plain or gzip.
    file: PathBuf,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct FileAnalysis {
    status: AnalysisStatus,
    #[serde(flatten)]
    summary: AnalysisSummary,
    red_flags: Vec<RedFlag>,
    reviews: Vec<LineAssessment>,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct LineAssessment {
    line_number: u64,
    flags: Vec<Flag>,
    flag_reason: Option<String>,
    ai_probability: Option<f64>,
    topics: Vec<Topic>,
    is_duplicate: bool,
}

pub fn run(arguments: Arguments) -> anyhow::Result<()> {
    let (mut input, source) = InputFile::open(&arguments.file)?;
    let reader = ReviewReader::new(source).with_context(|| input.describe_failure())?;
    let (line_numbers, reviews): (Vec<_>, Vec<_>) = reader
        .filter_map(|row| input.accept_row(row))
        .take(MAX_REVIEW_COUNT + 1)
        .map(|row| (row.line_number, convert_row(row)))
        .unzip();
    input.finish()?;
    ensure!(
        reviews.len() <= MAX_REVIEW_COUNT,
        "{} has more than {MAX_REVIEW_COUNT} reviews; expected the reviews of one product",
        arguments.file.display()
    );

    let today = arguments.date.unwrap_or_else(|| Utc::now().date_naive());
    let result = analyze_reviews(&AnalysisInput::new(reviews, today));
    super::print_json(&FileAnalysis {
        status: AnalysisStatus::Ready,
        summary: result.summary,
        red_flags: result.red_flags,
        reviews: std::iter::zip(line_numbers, result.reviews)
            .map(convert_assessment)
            .collect(),
    })
}

fn convert_row(row: ReviewRow) -> Review {
    Review {
        stars: row.stars,
        date: row.date,
        title: row.title,
        text: row.text,
        reviewer_id: row.user_id,
    }
}

fn convert_assessment((line_number, assessment): (u64, ReviewAssessment)) -> LineAssessment {
    LineAssessment {
        line_number,
        flags: assessment.flags,
        flag_reason: assessment.flag_reason,
        ai_probability: assessment.ai_probability,
        topics: assessment.topics.iter().map(|found| found.topic).collect(),
        is_duplicate: assessment.is_duplicate,
    }
}
