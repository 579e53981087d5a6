use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use chrono::Utc;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::{
    BudgetAmount, Currency, ExchangeDate, GroupName, JoinCode, NewParticipant, SecretHash,
};
use crate::error::ErrorCode::*;
use crate::error::{ApiError, ApiResult};
use crate::http::{ClientLimits, JsonBody};
use crate::live::{Change, publish_change};
use crate::model::{Group, GroupDetails, GroupSummary, RevealStyle};
use crate::photo_storage::PhotoStorage;
use crate::store::{access, claims, groups, participants};

// Repeats the fields of `GroupDetails`, because `serde(flatten)` loses the path of an error.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreateGroupRequest {
    id: Uuid,
    join_code: JoinCode,
    device_id: Uuid,
    name: GroupName,
    budget_amount: BudgetAmount,
    currency: Currency,
    exchange_date: ExchangeDate,
    reveal_style: RevealStyle,
    /// The organizer's own name, claimed at once; null if the organizer does not take part.
    #[schema(required)]
    organizer_participant: Option<NewParticipant>,
}

/// Creates a group and registers the bearer secret as its organizer.
///
/// Repeating the request with the same `id` and secret returns the stored group unchanged.
#[utoipa::path(
    operation_id = "createGroup",
    request_body = CreateGroupRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([Forbidden, GroupNotFound, JoinCodeTaken, RateLimited]))),
)]
#[post("/groups")]
pub async fn create_group(
    secret: SecretHash,
    limits: ClientLimits,
    JsonBody(request): JsonBody<CreateGroupRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    limits.record_group_creation()?;
    limits.ensure_join_codes_allowed()?;
    let group_id = request.id;
    let details = GroupDetails {
        name: request.name,
        budget_amount: request.budget_amount,
        currency: request.currency,
        exchange_date: request.exchange_date,
        reveal_style: request.reveal_style,
    };
    let result = database
        .run_transaction(async |connection| {
            if groups::insert_group(connection, group_id, &request.join_code, &details).await? {
                details.exchange_date.ensure_not_past(Utc::now())?;
                claims::register_device(connection, group_id, secret, request.device_id, true)
                    .await?;
                if let Some(participant) = &request.organizer_participant {
                    participants::insert_participants(connection, group_id, &[participant]).await?;
                    claims::bind_claim(connection, group_id, participant.id, secret).await?;
                }
            } else if groups::has_group(connection, group_id).await? {
                if !access::get_access(connection, group_id, secret).await?.device.is_organizer {
                    return Err(ApiError::new(
                        Forbidden,
                        "id belongs to another organizer's group",
                    )
                    .with_field("id"));
                }
            } else {
                return Err(ApiError::new(JoinCodeTaken, "joinCode belongs to another group")
                    .with_field("joinCode"));
            }
            groups::get_group(connection, group_id, secret).await
        })
        .await;
    // A collision discloses that the code exists, so it counts as a guess.
    if result.as_ref().is_err_and(|error| error.code == JoinCodeTaken) {
        limits.record_wrong_join_code()?;
    }
    result.map(Json)
}

/// Returns the summary and the unclaimed names of the group with a join code.
#[utoipa::path(
    operation_id = "getGroupByCode",
    security(()),
    params(("code" = JoinCode, Path)),
    responses((status = OK, description = "The group's summary", body = GroupSummary)),
    extensions(("x-error-codes" = json!([GroupNotFound, RateLimited]))),
)]
#[get("/groups/by-code/{code}")]
pub async fn get_group_by_code(
    code: Path<JoinCode>,
    limits: ClientLimits,
    database: Data<Database>,
) -> ApiResult<Json<GroupSummary>> {
    let lookup = database.run(async |connection| groups::get_summary(connection, &code).await);
    limits.check_join_code(lookup).await.map(Json)
}

/// Returns the group to its organizer or a member.
#[utoipa::path(
    operation_id = "getGroup",
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, GroupNotFound]))),
)]
#[get("/groups/{id}")]
pub async fn get_group(
    secret: SecretHash,
    group_id: Path<Uuid>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    database
        .run(async |connection| groups::get_group(connection, *group_id, secret).await)
        .await
        .map(Json)
}

/// Replaces the group's details, before or after the draw. Organizer only.
///
/// `exchangeDate` may be in the past if it is unchanged. `expiresAt` follows it.
#[utoipa::path(
    operation_id = "updateGroup",
    request_body = GroupDetails,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, GroupNotFound]))),
)]
#[patch("/groups/{id}")]
pub async fn update_group(
    secret: SecretHash,
    group_id: Path<Uuid>,
    JsonBody(details): JsonBody<GroupDetails>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let group_id = *group_id;
    database
        .run_transaction(async |connection| {
            let access = access::lock_as_organizer(connection, group_id, secret).await?;
            if details.exchange_date.to_date() != access.exchange_date {
                details.exchange_date.ensure_not_past(Utc::now())?;
            }
            groups::update_group(connection, &access, &details).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}

/// Deletes the group with its participants, wishes, assignments and photos. Organizer only.
#[utoipa::path(
    operation_id = "deleteGroup",
    responses((status = NO_CONTENT, description = "The group is deleted")),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, GroupNotFound]))),
)]
#[delete("/groups/{id}")]
pub async fn delete_group(
    secret: SecretHash,
    group_id: Path<Uuid>,
    database: Data<Database>,
    photo_storage: Data<PhotoStorage>,
) -> ApiResult<HttpResponse> {
    let group_id = *group_id;
    database
        .run_transaction(async |connection| {
            access::lock_as_organizer(connection, group_id, secret).await?;
            groups::delete_group(connection, group_id).await?;
            publish_change(connection, group_id, Change::Access).await
        })
        .await?;
    photo_storage.purge_group(&database, group_id).await;
    Ok(HttpResponse::NoContent().finish())
}
