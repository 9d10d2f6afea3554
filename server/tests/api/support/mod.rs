mod app;
mod client;
mod page;
mod process;
mod proxy;
mod smtp;
mod socket;
mod store;

pub use app::{TestApp, WAIT_TIMEOUT, wait_until};
pub use client::{ApiClient, ApiResponse};
pub use page::{TestPage, TestReview, build_reviews, get_past_date};
pub use process::{QUERY_LOG_SETTING, ServerProcess, build_connected_command};
pub use proxy::DatabaseProxy;
pub use smtp::MockSmtpServer;
pub use socket::TestSocket;
pub use store::{MockStore, ROBOT_CHECK_HTML, build_html_response};

pub const KETTLE: &str = "B0KETTLE01";
pub const LAMP: &str = "B0LAMP0001";

pub fn build_url(product_id: &str) -> String {
    format!("https://www.amazon.com/dp/{product_id}")
}

pub fn build_key(product_id: &str) -> storefront::ProductKey {
    storefront::ProductKey {
        marketplace: storefront::Marketplace::Us,
        id: product_id.parse().unwrap(),
    }
}

/// Returns the field `name` of every item of a JSON array.
pub fn pluck(items: &serde_json::Value, name: &str) -> Vec<serde_json::Value> {
    let items = items.as_array().unwrap();
    items.iter().map(|item| item[name].clone()).collect()
}
