//! Request extractors whose failures are `ApiError`s that name the field.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::web::{self, PathConfig, QueryConfig};
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use crate::domain::SecretHash;
use crate::error::ErrorCode::{InvalidRequest, PayloadTooLarge, Unauthorized};
use crate::error::{ApiError, ApiResult};

/// Holds the largest valid request, a batch of 10,000 exclusions (1.4 MB).
const MAX_JSON_BODY_BYTES: usize = 2 * 1024 * 1024;

impl FromRequest for SecretHash {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let secret = request
            .headers()
            .get(header::AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
            .and_then(|(_, secret)| Self::from_secret(secret).ok());
        ready(secret.ok_or_else(|| {
            let message = "Authorization must be Bearer and 64 lowercase hex characters";
            ApiError::new(Unauthorized, message)
        }))
    }
}

/// A JSON request body. Unlike `web::Json`, it reports the path of an invalid field.
pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, actix_web::Result<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload);
        Box::pin(async move {
            let bytes = payload
                .await?
                .to_bytes_limited(MAX_JSON_BODY_BYTES)
                .await
                .map_err(|_| {
                    let message = format!("body exceeds the limit of {MAX_JSON_BODY_BYTES} bytes");
                    ApiError::new(PayloadTooLarge, message)
                })?
                .map_err(|error| ApiError::new(InvalidRequest, error.to_string()))?;
            Ok(Self(parse_json(&bytes)?))
        })
    }
}

fn parse_json<T: DeserializeOwned>(bytes: &[u8]) -> ApiResult<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(bytes);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(convert_json_error)?;
    deserializer.end().map_err(|error| ApiError::new(InvalidRequest, format!("body: {error}")))?;
    Ok(value)
}

fn convert_json_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let reason = error.inner().to_string();
    let path = error.path().iter().next().map(|_| error.path().to_string());
    // serde reports a missing field at its parent's path and names it only in the message.
    let missing_field =
        reason.strip_prefix("missing field `").and_then(|rest| rest.split('`').next());
    let field = match (path, missing_field) {
        (Some(path), Some(name)) => format!("{path}.{name}"),
        (None, Some(name)) => name.to_owned(),
        (Some(path), None) if path != "?" => path,
        _ => return ApiError::new(InvalidRequest, format!("body: {reason}")),
    };
    ApiError::new(InvalidRequest, format!("{field}: {reason}")).with_field(field)
}

pub fn create_path_config() -> PathConfig {
    PathConfig::default().error_handler(|error, request| {
        // Every path parameter is a UUID, except for a join code, which is its route's only one.
        let field = request
            .match_info()
            .iter()
            .find(|(_, value)| Uuid::parse_str(value).is_err())
            .map_or("path", |(name, _)| name);
        ApiError::new(InvalidRequest, format!("{field}: {error}")).with_field(field).into()
    })
}

pub fn create_query_config() -> QueryConfig {
    // `reason` is the API's only query parameter.
    QueryConfig::default().error_handler(|error, _| {
        ApiError::new(InvalidRequest, format!("reason: {error}")).with_field("reason").into()
    })
}
