use std::any::Any;
use std::time::Duration;

use anyhow::anyhow;
use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::{IntoResponse, Response};
use tokio::time::timeout;
use tower_http::trace::{
    DefaultOnBodyChunk, DefaultOnEos, DefaultOnRequest, DefaultOnResponse, HttpMakeClassifier,
    TraceLayer,
};
use tracing::Span;

use crate::services::error::{ApiError, ApiResult};

pub const MAX_BODY_BYTES: usize = 16 * 1024;
const API_METHODS: [&str; 6] = ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"];
const MAX_URL_BYTES: usize = 2048;
/// Reading the body and store requests have shorter timeouts, so only a database that has stopped
/// answering reaches this one.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);

pub async fn enforce_limits(request: Request, next: Next) -> ApiResult<Response> {
    let target = request.uri().path_and_query();
    if target.is_some_and(|target| target.as_str().len() > MAX_URL_BYTES) {
        return Err(ApiError::UrlTooLong {
            limit: MAX_URL_BYTES,
        });
    }
    timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|elapsed| ApiError::DatabaseUnavailable(elapsed.into()))
}

pub fn convert_panic(_payload: Box<dyn Any + Send>) -> Response {
    ApiError::Internal(anyhow!("the handler panicked")).into_response()
}

type RequestTraceLayer = TraceLayer<
    HttpMakeClassifier,
    fn(&Request) -> Span,
    DefaultOnRequest,
    DefaultOnResponse,
    DefaultOnBodyChunk,
    DefaultOnEos,
    (),
>;

/// Failures are logged with their cause where they become a problem response.
pub fn create_trace_layer() -> RequestTraceLayer {
    TraceLayer::new_for_http()
        .make_span_with(create_request_span as fn(&Request) -> Span)
        .on_failure(())
}

fn create_request_span(request: &Request) -> Span {
    let (method, route) = describe_request(request);
    tracing::info_span!("request", %method, route)
}

/// Returns the method and the route's pattern. Both come from fixed sets, so logs and metric
/// labels hold nothing that a client sent.
pub fn describe_request(request: &Request) -> (&'static str, &str) {
    let method = (API_METHODS.into_iter()).find(|method| request.method() == *method);
    let route = request.extensions().get().map(MatchedPath::as_str);
    (method.unwrap_or("other"), route.unwrap_or("other"))
}
