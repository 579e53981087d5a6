//! Request handlers, one module a resource.
//!
//! A handler lists its specific error codes in `x-error-codes`; `openapi` adds the common ones.

mod claims;
mod draws;
mod events;
mod exclusions;
mod groups;
mod health;
mod join_requests;
mod participants;
mod photos;
mod wishlists;

use utoipa_actix_web::service_config::ServiceConfig;

pub(crate) use claims::ReleaseReason;

use crate::error::{ApiError, ApiResult, ErrorCode};

/// Registers every handler with both the router and the OpenAPI document.
pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(groups::get_group_by_code)
        .service(groups::get_group)
        .service(draws::get_assignment)
        .service(groups::create_group)
        .service(groups::update_group)
        .service(groups::delete_group)
        .service(participants::add_participants)
        .service(participants::rename_participant)
        .service(participants::delete_participant)
        .service(exclusions::add_exclusions)
        .service(exclusions::remove_exclusions)
        .service(claims::claim_participant)
        .service(claims::release_claim)
        .service(claims::set_push_token)
        .service(join_requests::create_join_request)
        .service(join_requests::get_join_request)
        .service(join_requests::decide_join_request)
        .service(join_requests::withdraw_join_request)
        .service(draws::submit_draw)
        .service(draws::mark_seen)
        .service(wishlists::get_wishlist)
        .service(wishlists::set_wishlist)
        .service(photos::upload_photo)
        .service(photos::delete_photo)
        .service(photos::get_photo)
        .service(events::stream_group_events)
        .service(health::get_health);
}

pub async fn reject_unknown_route() -> ApiResult<&'static str> {
    Err(ApiError::new(ErrorCode::RouteNotFound, "no route matches the method and path"))
}
