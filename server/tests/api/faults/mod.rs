//! Faults against `fairstar serve` processes that share one database. The `TestApp` beside them
//! runs no job: it provides the mock store and prepares the data.

mod crashes;
mod database_outages;
mod shared_state;
