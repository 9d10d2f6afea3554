//! Tests of the HTTP API and the jobs. Each test has its own database, server and mock store.

mod devices;
mod events;
mod openapi;
mod problems;
mod reports;
mod support;
