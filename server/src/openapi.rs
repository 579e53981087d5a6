//! The OpenAPI document, generated from the registered handlers.

use std::collections::{BTreeMap, BTreeSet};

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{HttpAuthScheme, HttpBuilder, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::{ApiError, ErrorCode};
use crate::routes::{ReleaseReason, register_routes};

const ERROR_CODES_EXTENSION: &str = "x-error-codes";

#[derive(OpenApi)]
#[openapi(
    info(title = "Giftwink API"),
    components(schemas(ApiError, ReleaseReason)),
    security(("secret" = [])),
)]
struct BaseDocument;

/// Returns the content of `openapi.json`.
pub fn render_document() -> serde_json::Result<String> {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(register_routes)
        .split_for_parts();
    document.info.license = None;

    let bearer_scheme = HttpBuilder::new()
        .scheme(HttpAuthScheme::Bearer)
        .description(Some("64 lowercase hex characters that the phone generates for one group."));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("secret", SecurityScheme::Http(bearer_scheme.build()));

    for item in document.paths.paths.values_mut() {
        let operations =
            [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            add_error_responses(operation)?;
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}

/// Completes the operation's `x-error-codes` and adds one response for each of their statuses.
fn add_error_responses(operation: &mut Operation) -> serde_json::Result<()> {
    let mut codes = list_common_error_codes(operation);
    let extensions = operation.extensions.get_or_insert_default();
    if let Some(specific_codes) = extensions.remove(ERROR_CODES_EXTENSION) {
        codes.extend(serde_json::from_value::<Vec<ErrorCode>>(specific_codes)?);
    }
    extensions.insert(ERROR_CODES_EXTENSION.to_owned(), serde_json::to_value(&codes)?);

    let mut codes_by_status = BTreeMap::<u16, Vec<String>>::new();
    for code in codes {
        let status = code.to_status_code().as_u16();
        codes_by_status.entry(status).or_default().push(format!("`{code}`"));
    }
    for (status, codes) in codes_by_status {
        let response = ResponseBuilder::new()
            .description(codes.join(", "))
            .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))));
        operation.responses.responses.insert(status.to_string(), response.into());
    }
    Ok(())
}

fn list_common_error_codes(operation: &Operation) -> BTreeSet<ErrorCode> {
    let mut codes = BTreeSet::from([ErrorCode::ServiceUnavailable, ErrorCode::InternalError]);
    if operation.parameters.is_some() {
        codes.insert(ErrorCode::InvalidRequest);
    }
    if operation.request_body.is_some() {
        codes.extend([ErrorCode::InvalidRequest, ErrorCode::PayloadTooLarge]);
    }
    // An operation without its own `security` inherits the document's bearer requirement.
    if operation.security.is_none() {
        codes.insert(ErrorCode::Unauthorized);
    }
    codes
}
