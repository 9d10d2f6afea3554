use clap::Parser;
use fairstar::config::ServerConfig;
use fairstar::routes::serve_api;
use fairstar::state::{AppState, SharedState};
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};
use tokio::net::TcpListener;

use super::ApiClient;

#[derive(Parser)]
struct TestConfig {
    #[command(flatten)]
    server: ServerConfig,
}

/// The API on a free loopback port.
pub struct TestApp {
    pub state: SharedState,
    base_url: String,
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_flags(pool, &[]).await
    }

    pub async fn start_with_flags(pool: PgPool, flags: &[&str]) -> Self {
        let config = TestConfig::parse_from(["fairstar"].iter().chain(flags));
        let state = AppState::new(config.server, pool);
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        tokio::spawn(serve_api(listener, state.clone()));
        Self { state, base_url }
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

    pub async fn execute_sql(&self, sql: &'static str) {
        sqlx::raw_sql(sql).execute(&self.state.pool).await.unwrap();
    }

    pub async fn count_rows(&self, table: &'static str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
