//! Tests of the HTTP API and the jobs. Each test has its own database, server and mock store.

mod alert_restoration;
mod alerts;
mod analysis_queue;
mod check_requests;
mod commands;
mod devices;
mod events;
mod faults;
mod images;
mod imports;
mod incidents;
mod limits;
mod metrics;
mod notifications;
mod openapi;
mod price_schedule;
mod prices;
mod problems;
mod reports;
mod request_rate;
mod retention;
mod review_pages;
mod review_storage;
mod store_failures;
mod support;
mod websocket;
