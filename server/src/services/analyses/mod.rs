//! Shoppers' checks: requesting one, the queue that the worker drains, and the resulting report.

mod model;
mod queue;
mod reports;
mod requests;

pub use model::{AnalysisError, AnalysisStage, AnalysisStatus, StoredResult};
pub use queue::{
    ANALYSES_CHANNEL, Claim, LEASE_DURATION, claim_analysis, fail_abandoned_analyses,
    read_queue_status,
};
pub use reports::{Analysis, read_analysis, read_latest_analysis};
pub use requests::{AnalysisReference, AnalysisRequest, request_analysis};
