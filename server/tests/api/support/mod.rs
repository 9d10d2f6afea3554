mod app;
mod client;

pub use app::TestApp;
pub use client::{ApiClient, ApiResponse};
