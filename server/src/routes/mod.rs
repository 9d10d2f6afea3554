//! The HTTP API: thin handlers over `services`, one module per resource.

mod alerts;
mod analyses;
mod client_address;
mod devices;
mod events;
mod extractors;
mod health;
mod images;
mod metrics;
mod middleware;
mod notifications;
mod openapi;
mod problem;
mod products;
mod websocket;

use std::net::SocketAddr;

use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::middleware::from_fn;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tower_http::catch_panic::CatchPanicLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::services::error::ApiError;
use crate::state::SharedState;
pub use metrics::serve_metrics;

fn build_documented_router() -> OpenApiRouter<SharedState> {
    OpenApiRouter::with_openapi(openapi::BaseDocument::openapi())
        .routes(routes!(health::get_health))
        .routes(routes!(devices::register_device))
        .routes(routes!(devices::update_device, devices::delete_device))
        .routes(routes!(events::record_event))
        .routes(routes!(analyses::request_analysis))
        .routes(routes!(analyses::get_analysis))
        .routes(routes!(products::get_latest_analysis))
        .routes(routes!(products::list_reviews))
        .routes(routes!(products::list_prices))
        .routes(routes!(alerts::list_alerts))
        .routes(routes!(alerts::save_alert, alerts::delete_alert))
        .routes(routes!(alerts::restore_alert))
        .routes(routes!(notifications::list_notifications))
        .routes(routes!(notifications::acknowledge_notification))
        .routes(routes!(websocket::open_socket))
        .routes(routes!(images::get_image))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_documented_router().into_openapi();
    openapi::add_problem_responses(&mut document);
    document
}

/// Serves requests until `state.shutdown` is cancelled and the open requests have ended.
pub async fn serve_api(listener: TcpListener, state: SharedState) -> anyhow::Result<()> {
    let shutdown = state.shutdown.clone();
    let service = Router::from(build_documented_router())
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .layer(DefaultBodyLimit::max(middleware::MAX_BODY_BYTES))
        .layer(from_fn(middleware::enforce_limits))
        .layer(CatchPanicLayer::custom(middleware::convert_panic))
        .layer(from_fn(metrics::record_request))
        .layer(middleware::create_trace_layer())
        .with_state(state)
        .into_make_service_with_connect_info::<SocketAddr>();
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown.cancelled_owned())
        .await?;
    Ok(())
}
