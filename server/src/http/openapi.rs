//! The OpenAPI document: the handlers' annotations, completed with what all routes share.
//!
//! A handler declares its success response and the error statuses particular to it, without a body.
//! A route that needs no session declares `security(())`.

use actix_web::{App, http::StatusCode};
use serde_json::{Map, Value, json};
use utoipa::OpenApi;
use utoipa_actix_web::AppExt;

use crate::{
    error::ErrorBody,
    routes::register_routes,
    values::{BoundedList, Id},
};

#[derive(OpenApi)]
#[openapi(info(title = "Tonerly API"), components(schemas(ErrorBody, Id)))]
struct BaseDocument;

/// Returns the content of `openapi.json`.
pub fn render_document() -> String {
    format!("{:#}\n", build_document())
}

pub fn build_document() -> Value {
    let mut base_document = BaseDocument::openapi();
    base_document.info.license = None;
    let (_app, document) = App::new()
        .into_utoipa_app()
        .openapi(base_document)
        .configure(register_routes)
        .split_for_parts();
    let mut document = json!(document);

    if let Some(Value::Object(components)) = document.get_mut("components") {
        let scheme = json!({"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}});
        components.insert("securitySchemes".to_owned(), scheme);
    }
    let paths = document.get_mut("paths").and_then(Value::as_object_mut);
    for (path, path_item) in paths.into_iter().flatten() {
        let operations = path_item
            .as_object_mut()
            .into_iter()
            .flat_map(Map::values_mut);
        for operation in operations.filter_map(Value::as_object_mut) {
            complete_operation(path, operation);
        }
    }
    document
}

fn refer_to_schema(name: &str) -> Value {
    json!({"$ref": format!("#/components/schemas/{name}")})
}

fn complete_operation(path: &str, operation: &mut Map<String, Value>) {
    operation.remove("tags");
    let mut error_statuses = vec![500, 503];

    let is_public = operation.contains_key("security");
    operation.insert(
        "security".to_owned(),
        if is_public {
            json!([])
        } else {
            json!([{"bearer": []}])
        },
    );
    if !is_public {
        error_statuses.push(401);
    }

    add_shared_parameters(path, operation);
    if operation.contains_key("parameters") {
        error_statuses.push(422);
    }
    if let Some(request_body) = operation.get_mut("requestBody") {
        error_statuses.extend([413, 415, 422]);
        if let Some(Value::Object(schema)) =
            request_body.pointer_mut("/content/application~1json/schema")
            && schema.contains_key("items")
        {
            schema.insert("maxItems".to_owned(), json!(BoundedList::MAX_ITEM_COUNT));
        }
    }

    if let Some(Value::Object(responses)) = operation.get_mut("responses") {
        for status in error_statuses {
            responses
                .entry(status.to_string())
                .or_insert_with(|| json!({}));
        }
        for (status, response) in responses {
            if let (Ok(status), Some(response)) = (status.parse(), response.as_object_mut()) {
                complete_response(status, response);
            }
        }
    }
}

/// Adds the `{id}` segment, and `Idempotency-Key` for an operation that answers `WriteResult`.
fn add_shared_parameters(path: &str, operation: &mut Map<String, Value>) {
    let mut parameters = match operation.remove("parameters") {
        Some(Value::Array(parameters)) => parameters,
        _ => Vec::new(),
    };
    if path.contains("{id}") {
        parameters.retain(|parameter| parameter.get("in") != Some(&json!("path")));
        parameters.push(
            json!({"name": "id", "in": "path", "required": true, "schema": refer_to_schema("Id")}),
        );
    }
    let success_schema = operation
        .get("responses")
        .and_then(|responses| responses.pointer("/200/content/application~1json/schema"));
    if success_schema == Some(&refer_to_schema("WriteResult")) {
        parameters.push(json!({
            "name": "Idempotency-Key",
            "in": "header",
            "required": false,
            "description": "The id of the mutation. A repeated request succeeds and changes nothing.",
            "schema": refer_to_schema("Id"),
        }));
    }
    if !parameters.is_empty() {
        operation.insert("parameters".to_owned(), parameters.into());
    }
}

fn complete_response(status: StatusCode, response: &mut Map<String, Value>) {
    if response
        .get("description")
        .and_then(Value::as_str)
        .is_none_or(str::is_empty)
    {
        response.insert("description".to_owned(), json!(status.canonical_reason()));
    }
    if status.is_client_error() || status.is_server_error() {
        response.insert(
            "content".to_owned(),
            json!({"application/json": {"schema": refer_to_schema("ErrorBody")}}),
        );
    }
}
