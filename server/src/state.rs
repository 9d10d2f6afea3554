use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::config::ServerConfig;

/// What the routes and jobs of one instance share.
pub struct AppState {
    pub config: ServerConfig,
    pub pool: PgPool,
    pub shutdown: CancellationToken,
}

pub type SharedState = Arc<AppState>;

impl AppState {
    pub fn new(config: ServerConfig, pool: PgPool) -> SharedState {
        Arc::new(Self {
            config,
            pool,
            shutdown: CancellationToken::new(),
        })
    }
}
