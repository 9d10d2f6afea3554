//! `GET /metrics`, on an address of its own so that the public proxy cannot expose it.

use std::io;
use std::time::Instant;

use axum::Router;
use axum::extract::Request;
use axum::http::header::CONTENT_TYPE;
use axum::middleware::Next;
use axum::response::Response;
use axum::routing::get;
use metrics::histogram;
use metrics_exporter_prometheus::PrometheusHandle;
use tokio::net::TcpListener;

use super::middleware::describe_request;
use crate::services::metrics::{REQUEST_DURATION, update_gauges};
use crate::state::SharedState;

const PROMETHEUS_CONTENT_TYPE: &str = "text/plain; version=0.0.4; charset=utf-8";

/// Serves scrapes until the process exits.
pub async fn serve_metrics(
    listener: TcpListener,
    state: SharedState,
    recorder: PrometheusHandle,
) -> io::Result<()> {
    let render_metrics = async move || {
        update_gauges(&state.pool, &state.live_updates).await;
        ([(CONTENT_TYPE, PROMETHEUS_CONTENT_TYPE)], recorder.render())
    };
    axum::serve(
        listener,
        Router::new().route("/metrics", get(render_metrics)),
    )
    .await
}

pub async fn record_request(request: Request, next: Next) -> Response {
    let (method, route) = describe_request(&request);
    let (route, started_at) = (route.to_owned(), Instant::now());
    let response = next.run(request).await;
    let status = response.status().as_str().to_owned();
    histogram!(REQUEST_DURATION, "method" => method, "route" => route, "status" => status)
        .record(started_at.elapsed());
    response
}
