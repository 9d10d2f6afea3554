//! Fairstar's API server. `routes`, `jobs` and `cli` call `services`, which holds the business
//! rules and all SQL.

pub mod cli;
pub mod config;
pub mod database;
pub mod jobs;
pub mod routes;
pub mod services;
pub mod state;
