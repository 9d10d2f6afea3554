//! Stored reviews: adding them, loading them for an analysis, and paging through its lists.

mod analysis_input;
mod deduplication;
mod lists;
mod pages;
mod storage;

pub use analysis_input::{AnalysedReview, load_reviewer_histories, load_reviews};
pub use lists::{ReviewFilter, ReviewLists, ReviewSort, build_review_lists, store_review_lists};
pub use pages::{ReviewCursor, ReviewPage, read_review_page};
pub use storage::{NewReview, store_reviews};
