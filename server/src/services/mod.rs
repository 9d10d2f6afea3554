//! Business rules and all SQL, one module per domain.

pub mod alerts;
pub mod analyses;
pub mod devices;
pub mod error;
pub mod events;
pub mod images;
pub mod imports;
pub mod incidents;
pub mod ingestion;
pub mod live_updates;
pub mod mail;
pub mod metrics;
pub mod money;
pub mod notifications;
pub mod price_schedule;
pub mod prices;
pub mod products;
pub mod rate_limits;
pub mod retention;
pub mod reviews;
pub mod storefront_access;
