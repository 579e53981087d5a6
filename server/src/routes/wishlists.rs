use actix_web::web::{Data, Json, Path};
use actix_web::{get, put};
use chrono::Utc;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::limits::{MAX_WISH_ITEMS, ensure_within_limit};
use crate::domain::{SecretHash, WishItem, is_past_in_every_time_zone};
use crate::error::ErrorCode::*;
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::model::Wishlist;
use crate::store::{access, participants};

/// Returns the caller's own wish list. The giver reads it through the assignment.
#[utoipa::path(
    operation_id = "getWishlist",
    responses((status = OK, description = "The wish list", body = Wishlist)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound
    ]))),
)]
#[get("/participants/{id}/wishlist")]
pub async fn get_wishlist(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    database: Data<Database>,
) -> ApiResult<Json<Wishlist>> {
    let wish_items = database
        .run_transaction(async |connection| {
            access::lock_as_owner(connection, *participant_id, secret).await?;
            participants::get_wish_items(connection, *participant_id).await
        })
        .await?;
    Ok(Json(Wishlist { wish_items }))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetWishlistRequest {
    #[schema(max_items = 20)]
    wish_items: Vec<WishItem>,
}

/// Replaces the caller's own wish list, until the exchange date has ended in every time zone.
#[utoipa::path(
    operation_id = "setWishlist",
    request_body = SetWishlistRequest,
    responses((status = OK, description = "The normalized wish list", body = Wishlist)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound, WishlistClosed, LimitExceeded
    ]))),
)]
#[put("/participants/{id}/wishlist")]
pub async fn set_wishlist(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    JsonBody(request): JsonBody<SetWishlistRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Wishlist>> {
    ensure_within_limit("wishItems", request.wish_items.len(), MAX_WISH_ITEMS)?;
    let wish_items: Vec<String> = request.wish_items.into_iter().map(String::from).collect();
    database
        .run_transaction(async |connection| {
            let access = access::lock_as_owner(connection, *participant_id, secret).await?;
            if is_past_in_every_time_zone(access.exchange_date, Utc::now()) {
                let message = format!("exchangeDate {} has passed", access.exchange_date);
                return Err(ApiError::new(WishlistClosed, message));
            }
            // No event: one that concerned only the giver's phone would disclose the match.
            participants::set_wish_items(connection, *participant_id, &wish_items).await
        })
        .await?;
    Ok(Json(Wishlist { wish_items }))
}
