//! Business rules and all SQL, one module per domain.

pub mod devices;
pub mod error;
pub mod events;
pub mod rate_limits;
