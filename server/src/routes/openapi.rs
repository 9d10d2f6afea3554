//! The parts of the OpenAPI document that all routes share.

use utoipa::openapi::header::HeaderBuilder;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{ApiKey, ApiKeyValue, SecurityScheme};
use utoipa::openapi::{Content, Object, Ref, RefOr, Response, Type};
use utoipa::{Modify, OpenApi, ToSchema};

use super::extractors::DEVICE_ID_HEADER;
use super::problem::{PROBLEM_CONTENT_TYPE, Problem};
use super::websocket::{ClientFrame, ServerFrame};
use crate::services::prices::PriceRange;
use crate::services::reviews::ReviewSort;

#[derive(OpenApi)]
#[openapi(
    info(title = "Fairstar API", description = "Review trust reports, price history and alerts."),
    components(schemas(Problem, ClientFrame, ServerFrame, PriceRange, ReviewSort)),
    security(("deviceId" = [])),
    modifiers(&BaseDocument),
)]
pub struct BaseDocument;

impl Modify for BaseDocument {
    fn modify(&self, document: &mut utoipa::openapi::OpenApi) {
        // utoipa derives a license with an empty name from a manifest that has none.
        document.info.license = None;
        let scheme = SecurityScheme::ApiKey(ApiKey::Header(ApiKeyValue::new(DEVICE_ID_HEADER)));
        let components = document.components.get_or_insert_default();
        components.add_security_scheme("deviceId", scheme);
    }
}

/// Adds the errors that extractors and middleware can return, and gives every error response the
/// `Problem` body, so that a handler declares only the statuses that are its own.
pub fn add_problem_responses(document: &mut utoipa::openapi::OpenApi) {
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            add_shared_statuses(operation);
            for (status, response) in &mut operation.responses.responses {
                if let RefOr::T(response) = response
                    && status.starts_with(['4', '5'])
                {
                    describe_problem(status, response);
                }
            }
        }
    }
}

fn add_shared_statuses(operation: &mut Operation) {
    let has_body = operation.request_body.is_some();
    let has_input = has_body || operation.parameters.is_some();
    // A public operation overrides the document's security requirement.
    let needs_device = operation.security.is_none();
    let statuses = [
        ("400", "invalidRequest", has_input),
        ("401", "unknownDevice", needs_device),
        ("413", "requestTooLarge", has_body),
        ("414", "requestTooLarge", true),
        ("500", "internal", true),
        ("503", "databaseUnavailable", true),
    ];
    for (status, code, is_possible) in statuses {
        if is_possible {
            let entry = operation.responses.responses.entry(status.to_owned());
            entry.or_insert_with(|| Response::new(code).into());
        }
    }
}

fn describe_problem(status: &str, response: &mut Response) {
    let content = Content::new(Some(Ref::from_schema_name(Problem::name())));
    response
        .content
        .insert(PROBLEM_CONTENT_TYPE.to_owned(), content.into());
    if status == "429" {
        let header = HeaderBuilder::new()
            .schema(Some(Object::with_type(Type::Integer)))
            .description(Some("Seconds until a retry can succeed."));
        response
            .headers
            .insert("Retry-After".to_owned(), header.build().into());
    }
}
