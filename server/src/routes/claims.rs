use actix_web::web::{Data, Json, Path, Query};
use actix_web::{HttpResponse, delete, post, put};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::database::Database;
use crate::domain::{GroupAccess, JoinCode, PushToken, SecretHash};
use crate::error::ErrorCode::*;
use crate::error::{ApiError, ApiResult};
use crate::http::{ClientLimits, JsonBody};
use crate::live::{Change, publish_change};
use crate::model::Group;
use crate::photo_storage::PhotoStorage;
use crate::store::{access, claims, groups, join_requests, participants};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClaimParticipantRequest {
    join_code: JoinCode,
    participant_id: Uuid,
    device_id: Uuid,
}

/// Binds an unclaimed participant to the bearer secret. The first writer wins.
///
/// A wrong `joinCode` is `forbidden`, as is a claim from the organizer's phone after the draw.
/// Repeating a successful claim has no effect.
#[utoipa::path(
    operation_id = "claimParticipant",
    request_body = ClaimParticipantRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([
        Forbidden, GroupNotFound, ParticipantNotFound, AlreadyClaimed, PhoneAlreadyHasClaim,
        RateLimited
    ]))),
)]
#[post("/groups/{id}/claim")]
pub async fn claim_participant(
    secret: SecretHash,
    group_id: Path<Uuid>,
    limits: ClientLimits,
    JsonBody(request): JsonBody<ClaimParticipantRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let group_id = *group_id;
    let ClaimParticipantRequest { join_code, participant_id, device_id } = request;
    let lookup = database
        .run(async |connection| groups::verify_join_code(connection, group_id, &join_code).await);
    limits.check_join_code(lookup).await?;

    database
        .run_transaction(async |connection| {
            let access = access::lock_and_register(connection, group_id, secret, device_id).await?;
            if access.device.participant_id == Some(participant_id) {
                return groups::get_group(connection, group_id, secret).await;
            }
            let phone = claims::get_phone(connection, group_id, secret).await?;
            // A claim after the draw discloses a match, and the organizer can release any name.
            if phone.is_organizer && access.draw_id.is_some() {
                let message = "the organizer's phone cannot claim a participant after the draw";
                return Err(ApiError::new(Forbidden, message));
            }
            if participants::get_participant(connection, group_id, participant_id).await?.is_claimed
            {
                return Err(
                    ApiError::new(AlreadyClaimed, "Already claimed").with_field("participantId")
                );
            }
            phone.ensure_no_claim()?;
            claims::bind_claim(connection, group_id, participant_id, secret).await?;
            join_requests::delete_own_request(connection, group_id, secret).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}

/// `newPhone` keeps the wishes and the photo; `wrongPerson` and `leave` delete them.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReleaseReason {
    NewPhone,
    WrongPerson,
    Leave,
}

#[derive(Deserialize, IntoParams)]
struct ReleaseClaimQuery {
    reason: ReleaseReason,
}

/// Unbinds a participant from the phone that claimed it.
///
/// The owner sends `leave`, before the draw. The organizer sends `newPhone` or `wrongPerson` for
/// anyone else, at any time. Repeating a release has no effect.
#[utoipa::path(
    operation_id = "releaseClaim",
    params(ReleaseClaimQuery),
    responses((status = NO_CONTENT, description = "The claim is released")),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound, GroupFrozen
    ]))),
)]
#[delete("/participants/{id}/claim")]
pub async fn release_claim(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    query: Query<ReleaseClaimQuery>,
    database: Data<Database>,
    photo_storage: Data<PhotoStorage>,
) -> ApiResult<HttpResponse> {
    let participant_id = *participant_id;
    let group_id = database
        .run_transaction(async |connection| {
            let access = access::lock_by_participant(connection, participant_id, secret).await?;
            let group_id = access.group_id;
            let is_repeated_leave = query.reason == ReleaseReason::Leave
                && access.device.revoked_participant_id == Some(participant_id);
            if is_repeated_leave {
                return Ok(group_id);
            }
            authorize_release(&access, participant_id, query.reason)?;
            if participants::get_participant(connection, group_id, participant_id).await?.is_claimed
            {
                claims::revoke_claim(connection, group_id, participant_id).await?;
                if query.reason != ReleaseReason::NewPhone {
                    participants::clear_personal_data(connection, participant_id).await?;
                }
                publish_change(connection, group_id, Change::Access).await?;
            }
            Ok(group_id)
        })
        .await?;
    photo_storage.purge_group(&database, group_id).await;
    Ok(HttpResponse::NoContent().finish())
}

fn authorize_release(
    access: &GroupAccess,
    participant_id: Uuid,
    reason: ReleaseReason,
) -> ApiResult<()> {
    if reason == ReleaseReason::Leave {
        access.device.require_owner(participant_id)?;
        return access.ensure_not_drawn();
    }
    access.device.require_organizer()?;
    if access.device.participant_id == Some(participant_id) {
        let message = "the organizer's own claim can only be released with reason=leave";
        return Err(ApiError::new(Forbidden, message).with_field("reason"));
    }
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SetPushTokenRequest {
    #[schema(required)]
    push_token: Option<PushToken>,
}

/// Stores or clears the push token of the caller's own participant.
#[utoipa::path(
    operation_id = "setPushToken",
    request_body = SetPushTokenRequest,
    responses((status = NO_CONTENT, description = "The token is stored")),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound
    ]))),
)]
#[put("/participants/{id}/push-token")]
pub async fn set_push_token(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    JsonBody(request): JsonBody<SetPushTokenRequest>,
    database: Data<Database>,
) -> ApiResult<HttpResponse> {
    database
        .run_transaction(async |connection| {
            access::lock_as_owner(connection, *participant_id, secret).await?;
            claims::set_push_token(connection, *participant_id, request.push_token.as_ref()).await
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
