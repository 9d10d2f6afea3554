use std::time::Duration;

use clap::Parser;
use fairstar::config::{ServerConfig, StorefrontConfig};
use fairstar::jobs::analysis_worker::process_claim;
use fairstar::jobs::listener::run_listener;
use fairstar::jobs::price_checks::{CheckCounts, check_due_products, check_watched_products};
use fairstar::routes::serve_api;
use fairstar::services::analyses::claim_analysis;
use fairstar::services::reviews::{NewReview, store_reviews};
use fairstar::state::{AppState, SharedState};
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, ConnectOptions, PgPool};
use storefront::Marketplace;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio::process::Command;
use tokio::time::{sleep, timeout};

use super::{ApiClient, MockStore, ServerProcess, TestPage, TestReview, build_connected_command};

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// Polls `is_done`, for the tests that run a job's loop rather than its steps.
pub async fn wait_until(mut is_done: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !is_done().await {
            sleep(Duration::from_millis(10)).await;
        }
    };
    let result = timeout(WAIT_TIMEOUT, poll).await;
    result.expect("the condition was not met");
}

#[derive(Parser)]
#[command(args_override_self = true)]
struct TestConfig {
    #[command(flatten)]
    server: ServerConfig,
    #[command(flatten)]
    storefront: StorefrontConfig,
}

/// The API on a free loopback port, with a mock store. No job runs unless a test runs it.
pub struct TestApp {
    pub state: SharedState,
    pub store: MockStore,
    pub image_directory: TempDir,
    base_url: String,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_flags(pool, &[]).await
    }

    pub async fn start_with_flags(pool: PgPool, flags: &[&str]) -> Self {
        let store = MockStore::start().await;
        let image_directory = TempDir::new().unwrap();
        let base_flags = [
            "fairstar",
            "--storefront-requests-per-second=100000",
            "--storefront-gateway-url",
            &store.get_url(),
            "--image-cache-directory",
            image_directory.path().to_str().unwrap(),
        ];
        let config = TestConfig::parse_from(base_flags.iter().chain(flags));
        let state = AppState::new(config.server, &config.storefront, pool).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(serve_api(listener, state.clone()));
        Self {
            state,
            store,
            image_directory,
            base_url,
        }
    }

    /// Starts the API and registers one device.
    pub async fn start_with_device(pool: PgPool) -> (Self, ApiClient) {
        let app = Self::start(pool).await;
        let device = app.register_device().await;
        (app, device)
    }

    pub fn get_database_url(&self) -> String {
        self.state.pool.connect_options().to_url_lossy().into()
    }

    /// A `fairstar` command that uses this app's database and mock store.
    pub fn build_command(&self, name: &str) -> Command {
        let (database_url, store_url) = (self.get_database_url(), self.store.get_url());
        let mut command = build_connected_command(name, &database_url, &store_url);
        // Parallel tests share PostgreSQL's connection limit.
        command.env("DATABASE_MAX_CONNECTIONS", "6");
        command
    }

    /// Starts a server process that runs all jobs, with a tick every second.
    pub async fn start_instance(&self, settings: &[(&str, &str)]) -> ServerProcess {
        let mut command = self.build_command("serve");
        command.env("JOB_SCHEDULE", "* * * * * *");
        ServerProcess::start(command.envs(settings.iter().copied())).await
    }

    pub async fn start_two_instances(&self, settings: &[(&str, &str)]) -> [ServerProcess; 2] {
        tokio::join!(self.start_instance(settings), self.start_instance(settings)).into()
    }

    pub fn create_unregistered_client(&self) -> ApiClient {
        ApiClient::new(self.base_url.clone())
    }

    /// Registers a device that has a push token.
    pub async fn register_device(&self) -> ApiClient {
        let client = self.create_unregistered_client();
        let body = json!({"id": client.device_id, "platform": "ios", "pushToken": "token"});
        client.post("/devices", body).await.expect_status(200);
        client
    }

    /// Returns once the listener has subscribed, which is when it first wakes the worker.
    pub async fn start_listener(&self) {
        tokio::spawn(run_listener(self.state.clone()));
        self.state.analysis_enqueued.notified().await;
    }

    pub async fn run_pending_analyses(&self) {
        while let Some(claim) = claim_analysis(&self.state.pool).await.unwrap() {
            process_claim(&self.state, &claim).await;
        }
    }

    /// Requests a new analysis of whatever the store serves, runs it and returns it.
    pub async fn check_product(&self, device: &ApiClient, product_id: &str) -> Value {
        self.age_analyses("25 hours").await;
        let reference = device.request_check(product_id).await.expect_status(202);
        self.run_pending_analyses().await;
        device.get_analysis(&reference).await
    }

    pub async fn check_page(&self, device: &ApiClient, page: &TestPage) -> Value {
        self.store.serve_page(page);
        self.check_product(device, &page.id).await
    }

    /// Checks the product at 50.00 and saves an alert with a target of 40.00.
    pub async fn watch_product(&self, device: &ApiClient, product_id: &str) {
        let page = TestPage::new(product_id, "50.00");
        self.check_page(device, &page).await;
        device.save_alert(product_id, "40").await.expect_status(200);
    }

    /// Changes the store's price and checks all watched products.
    pub async fn observe_price(&self, product_id: &str, price: &str) -> CheckCounts {
        self.store.serve_prices(product_id, &[price]);
        self.check_watched_products().await
    }

    pub async fn check_watched_products(&self) -> CheckCounts {
        let counts = check_watched_products(&self.state.pool, &self.state.storefront);
        counts.await.unwrap()
    }

    pub async fn check_due_products(&self) -> CheckCounts {
        check_due_products(&self.state.pool, &self.state.storefront, Marketplace::Us).await
    }

    /// Stores `count` products at 50.00 and returns their IDs.
    pub async fn create_products(&self, count: u32) -> Vec<String> {
        self.execute_sql(&format!(
            "INSERT INTO products (marketplace, product_id, title, offer_status, current_price,
             rating_count, reviews_require_sign_in, updated_at)
         SELECT 'US', 'B0MUG' || 10000 + index, 'Mug', 'new', 50, 0, false, now()
         FROM generate_series(1, {count}) AS index"
        ))
        .await;
        (1..=count)
            .map(|index| format!("B0MUG{}", 10_000 + index))
            .collect()
    }

    /// Returns the number of new reviews.
    pub async fn import_reviews(&self, reviews: &[NewReview]) -> usize {
        let mut transaction = self.state.pool.begin().await.unwrap();
        let new_count = store_reviews(&mut transaction, reviews).await.unwrap();
        transaction.commit().await.unwrap();
        new_count
    }

    pub async fn import_test_reviews(&self, product_id: &str, reviews: &[TestReview]) -> usize {
        let imported = reviews.iter().map(|review| review.to_imported(product_id));
        self.import_reviews(&Vec::from_iter(imported)).await
    }

    /// Imports `price` for each date from `first_age` to `last_age` days ago.
    pub async fn import_prices(
        &self,
        product_id: &str,
        price: &str,
        first_age: u32,
        last_age: u32,
    ) {
        self.execute_sql(&format!(
            "INSERT INTO price_points (marketplace, product_id, date, price, is_imported)
             SELECT 'US', '{product_id}', current_date - age, {price}, true
             FROM generate_series({last_age}, {first_age}) AS age"
        ))
        .await;
    }

    pub async fn age_analyses(&self, interval: &str) {
        let sql =
            format!("UPDATE analyses SET completed_at = completed_at - interval '{interval}'");
        self.execute_sql(&sql).await;
    }

    pub async fn execute_sql(&self, sql: &str) {
        let query = sqlx::raw_sql(AssertSqlSafe(sql));
        query.execute(&self.state.pool).await.unwrap();
    }

    /// `source` is what follows `FROM`.
    pub async fn count_rows(&self, source: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    pub async fn wait_for_row_count(&self, source: &str, expected_count: i64) {
        wait_until(async || self.count_rows(source).await == expected_count).await;
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
