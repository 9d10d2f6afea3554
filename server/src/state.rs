use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::Notify;
use tokio_util::sync::CancellationToken;

use crate::config::{ServerConfig, StorefrontConfig};
use crate::services::images::ImageCache;
use crate::services::live_updates::LiveUpdates;
use crate::services::storefront_access::Storefront;

/// What the routes and jobs of one instance share.
pub struct AppState {
    pub config: ServerConfig,
    pub pool: PgPool,
    pub storefront: Storefront,
    pub image_cache: ImageCache,
    pub live_updates: LiveUpdates,
    /// Wakes the analysis worker.
    pub analysis_enqueued: Notify,
    pub shutdown: CancellationToken,
}

pub type SharedState = Arc<AppState>;

impl AppState {
    pub fn new(
        config: ServerConfig,
        storefront_config: &StorefrontConfig,
        pool: PgPool,
    ) -> anyhow::Result<SharedState> {
        Ok(Arc::new(Self {
            storefront: Storefront::new(storefront_config, pool.clone())?,
            image_cache: ImageCache::new(&config),
            live_updates: LiveUpdates::new(&config),
            analysis_enqueued: Notify::new(),
            shutdown: CancellationToken::new(),
            config,
            pool,
        }))
    }
}
