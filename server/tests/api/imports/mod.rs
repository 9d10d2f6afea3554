//! The file commands, run through the real binary.

mod analyze_reviews;
mod import_prices;
mod import_reviews;

use std::io::Write;

use chrono::NaiveTime;
use flate2::{Compression, write::GzEncoder};
use serde_json::{Value, json};
use sqlx::{ConnectOptions, PgPool};
use tempfile::NamedTempFile;
use tokio::process::Command;

use crate::support::TestReview;

#[derive(Debug)]
struct CommandOutput {
    is_success: bool,
    stdout: String,
    stderr: String,
}

impl CommandOutput {
    /// Asserts a zero exit status and returns stdout.
    #[track_caller]
    fn expect_success(&self) -> &str {
        assert!(self.is_success, "{self:?}");
        self.stdout.trim_end()
    }

    #[track_caller]
    fn assert_failure(&self, expected_message: &str) {
        assert!(
            !self.is_success && self.stderr.contains(expected_message),
            "{self:?}"
        );
    }
}

/// Runs `fairstar` with `arguments` and the path of a file that holds `content`.
async fn run_on_file(
    pool: Option<&PgPool>,
    arguments: &[&str],
    content: impl AsRef<[u8]>,
) -> CommandOutput {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    let database_url = pool.map(|pool| pool.connect_options().to_url_lossy().to_string());
    let output = Command::new(env!("CARGO_BIN_EXE_fairstar"))
        .args(arguments)
        .arg(file.path())
        .env_remove("DATABASE_URL")
        .envs(database_url.map(|url| ("DATABASE_URL", url)))
        .output()
        .await
        .unwrap();
    CommandOutput {
        is_success: output.status.success(),
        stdout: String::from_utf8(output.stdout).unwrap(),
        stderr: String::from_utf8(output.stderr).unwrap(),
    }
}

fn build_review_row(product_id: &str, review: &TestReview) -> Value {
    let user_id = (review.reviewer.as_ref()).map(|id| id.trim_start_matches("amzn1.account."));
    json!({
        "asin": product_id, "parent_asin": "B0PARENT01", "user_id": user_id,
        "rating": review.stars, "title": "A review", "text": review.text,
        "timestamp": review.date.and_time(NaiveTime::MIN).and_utc().timestamp_millis(),
        "helpful_vote": review.helpful_votes, "verified_purchase": true,
    })
}

fn build_review_file(product_id: &str, reviews: &[TestReview]) -> String {
    let rows = reviews
        .iter()
        .map(|review| build_review_row(product_id, review));
    rows.map(|row| format!("{row}\n")).collect()
}

fn compress_text(text: &str) -> Vec<u8> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::default());
    encoder.write_all(text.as_bytes()).unwrap();
    encoder.finish().unwrap()
}

/// A gzip file without its trailer: every line is readable, and then the file fails.
fn build_truncated_gzip(text: &str) -> Vec<u8> {
    let mut file = compress_text(text);
    file.truncate(file.len() - 8);
    file
}
