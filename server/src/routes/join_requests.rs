use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::limits::{MAX_PARTICIPANTS, MAX_PENDING_JOIN_REQUESTS, ensure_within_limit};
use crate::domain::{JoinCode, NewParticipant, ParticipantName, SecretHash, ensure_name_available};
use crate::error::ErrorCode::*;
use crate::error::{ApiError, ApiResult};
use crate::http::{ClientLimits, JsonBody};
use crate::live::{Change, publish_change};
use crate::model::{Group, JoinRequest, JoinRequestStatus};
use crate::store::{access, claims, groups, join_requests, participants};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateJoinRequestRequest {
    id: Uuid,
    join_code: JoinCode,
    device_id: Uuid,
    name: ParticipantName,
}

/// Asks the organizer to add a name, and registers the bearer secret. Before the draw only.
///
/// A new `id` replaces the secret's earlier request; the same `id` returns its current status.
/// A wrong `joinCode` is `forbidden`.
#[utoipa::path(
    operation_id = "createJoinRequest",
    request_body = CreateJoinRequestRequest,
    responses((status = OK, description = "The join request", body = JoinRequest)),
    extensions(("x-error-codes" = json!([
        Forbidden, GroupNotFound, GroupFrozen, PhoneAlreadyHasClaim, DuplicateName, LimitExceeded,
        RateLimited
    ]))),
)]
#[post("/groups/{id}/join-requests")]
pub async fn create_join_request(
    secret: SecretHash,
    group_id: Path<Uuid>,
    limits: ClientLimits,
    JsonBody(request): JsonBody<CreateJoinRequestRequest>,
    database: Data<Database>,
) -> ApiResult<Json<JoinRequest>> {
    let group_id = *group_id;
    let CreateJoinRequestRequest { id, join_code, device_id, name } = request;
    let lookup = database
        .run(async |connection| groups::verify_join_code(connection, group_id, &join_code).await);
    limits.check_join_code(lookup).await?;

    database
        .run_transaction(async |connection| {
            let access = access::lock_and_register(connection, group_id, secret, device_id).await?;
            if let Some(stored) = join_requests::find_request(connection, group_id, id).await? {
                return stored.into_own_request(secret);
            }
            access.ensure_not_drawn()?;
            ensure_name_can_join(connection, group_id, &name, secret).await?;
            join_requests::delete_own_request(connection, group_id, secret).await?;
            let pending_count = join_requests::count_pending_requests(connection, group_id).await?;
            ensure_within_limit("joinRequests", pending_count + 1, MAX_PENDING_JOIN_REQUESTS)?;
            let stored =
                join_requests::insert_request(connection, group_id, id, &name, secret).await?;
            publish_change(connection, group_id, Change::Content).await?;
            Ok(stored)
        })
        .await
        .map(Json)
}

/// Returns a join request to the phone that sent it.
#[utoipa::path(
    operation_id = "getJoinRequest",
    responses((status = OK, description = "The join request", body = JoinRequest)),
    extensions(("x-error-codes" = json!([Forbidden, GroupNotFound, JoinRequestNotFound]))),
)]
#[get("/groups/{id}/join-requests/{requestId}")]
pub async fn get_join_request(
    secret: SecretHash,
    path: Path<(Uuid, Uuid)>,
    database: Data<Database>,
) -> ApiResult<Json<JoinRequest>> {
    let (group_id, request_id) = *path;
    database
        .run(async |connection| {
            access::get_access(connection, group_id, secret).await?;
            join_requests::get_request(connection, group_id, request_id)
                .await?
                .into_own_request(secret)
        })
        .await
        .map(Json)
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum JoinRequestDecision {
    Approved,
    Declined,
}

#[derive(Deserialize, ToSchema)]
struct DecideJoinRequestRequest {
    decision: JoinRequestDecision,
}

/// Approves or declines a pending join request. Organizer only.
///
/// Approval adds a participant with a new id, claimed by the phone that asked. Repeating a
/// decision has no effect; reversing one is `group_changed`.
#[utoipa::path(
    operation_id = "decideJoinRequest",
    request_body = DecideJoinRequestRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, JoinRequestNotFound, GroupFrozen, GroupChanged,
        PhoneAlreadyHasClaim, DuplicateName, LimitExceeded
    ]))),
)]
#[put("/groups/{id}/join-requests/{requestId}")]
pub async fn decide_join_request(
    secret: SecretHash,
    path: Path<(Uuid, Uuid)>,
    JsonBody(request): JsonBody<DecideJoinRequestRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let (group_id, request_id) = *path;
    let status = match request.decision {
        JoinRequestDecision::Approved => JoinRequestStatus::Approved,
        JoinRequestDecision::Declined => JoinRequestStatus::Declined,
    };
    database
        .run_transaction(async |connection| {
            let access = access::lock_as_organizer(connection, group_id, secret).await?;
            let stored = join_requests::get_request(connection, group_id, request_id).await?;
            if stored.status == status {
                return groups::get_group(connection, group_id, secret).await;
            }
            access.ensure_not_drawn()?;
            if stored.status != JoinRequestStatus::Pending {
                return Err(ApiError::new(GroupChanged, "the join request is no longer pending"));
            }
            if status == JoinRequestStatus::Approved {
                let name = ParticipantName::try_from(stored.name).map_err(ApiError::internal)?;
                ensure_name_can_join(connection, group_id, &name, stored.secret_hash).await?;
                let participant = NewParticipant { id: Uuid::new_v4(), name };
                participants::insert_participants(connection, group_id, &[&participant]).await?;
                claims::bind_claim(connection, group_id, participant.id, stored.secret_hash)
                    .await?;
            }
            join_requests::set_status(connection, group_id, request_id, status).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}

/// Withdraws the caller's own join request. Repeating the call has no effect.
///
/// If the approval came first, the phone is a member and gets `phone_already_has_claim`.
#[utoipa::path(
    operation_id = "withdrawJoinRequest",
    responses((status = NO_CONTENT, description = "The join request is withdrawn")),
    extensions(("x-error-codes" = json!([Forbidden, GroupNotFound, PhoneAlreadyHasClaim]))),
)]
#[delete("/groups/{id}/join-requests/{requestId}")]
pub async fn withdraw_join_request(
    secret: SecretHash,
    path: Path<(Uuid, Uuid)>,
    database: Data<Database>,
) -> ApiResult<HttpResponse> {
    let (group_id, request_id) = *path;
    database
        .run_transaction(async |connection| {
            let access = access::lock_group(connection, group_id, secret).await?;
            if let Some(stored) =
                join_requests::find_request(connection, group_id, request_id).await?
            {
                stored.into_own_request(secret)?;
                if access.device.participant_id.is_some() {
                    return Err(ApiError::new(
                        PhoneAlreadyHasClaim,
                        "the join request is approved",
                    ));
                }
                join_requests::delete_own_request(connection, group_id, secret).await?;
                publish_change(connection, group_id, Change::Content).await?;
            }
            Ok(())
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Runs at the request and again at the approval, because the group can change in between.
async fn ensure_name_can_join(
    connection: &mut PgConnection,
    group_id: Uuid,
    name: &ParticipantName,
    requester: SecretHash,
) -> ApiResult<()> {
    claims::get_phone(connection, group_id, requester).await?.ensure_no_claim()?;
    let stored = participants::list_participants(connection, group_id).await?;
    ensure_name_available(name, &stored)?;
    ensure_within_limit("participants", stored.len() + 1, MAX_PARTICIPANTS)
}
