use actix_web::post;
use actix_web::web::{Data, Json, Path};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::{Exclusion, SecretHash, select_new_exclusions};
use crate::error::ApiResult;
use crate::error::ErrorCode::*;
use crate::http::JsonBody;
use crate::live::{Change, publish_change};
use crate::model::Group;
use crate::store::{access, exclusions, groups, participants};

#[derive(Deserialize, ToSchema)]
struct AddExclusionsRequest {
    exclusions: Vec<Exclusion>,
}

/// Adds all exclusions of a batch or none. Organizer only, before the draw.
///
/// A pair that exists already, in either order, is ignored.
#[utoipa::path(
    operation_id = "addExclusions",
    request_body = AddExclusionsRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound, GroupFrozen, LimitExceeded
    ]))),
)]
#[post("/groups/{id}/exclusions")]
pub async fn add_exclusions(
    secret: SecretHash,
    group_id: Path<Uuid>,
    JsonBody(request): JsonBody<AddExclusionsRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let group_id = *group_id;
    database
        .run_transaction(async |connection| {
            access::lock_as_organizer(connection, group_id, secret).await?.ensure_not_drawn()?;
            let participants = participants::list_participants(connection, group_id).await?;
            let stored = exclusions::list_exclusions(connection, group_id).await?;
            let batch = select_new_exclusions(&request.exclusions, &stored, &participants)?;
            exclusions::insert_exclusions(connection, group_id, &batch).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RemoveExclusionsRequest {
    exclusion_ids: Vec<Uuid>,
}

/// Removes exclusions. Organizer only, before the draw. Unknown ids are ignored.
#[utoipa::path(
    operation_id = "removeExclusions",
    request_body = RemoveExclusionsRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, GroupNotFound, GroupFrozen]))),
)]
#[post("/groups/{id}/exclusions/remove")]
pub async fn remove_exclusions(
    secret: SecretHash,
    group_id: Path<Uuid>,
    JsonBody(request): JsonBody<RemoveExclusionsRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let group_id = *group_id;
    database
        .run_transaction(async |connection| {
            access::lock_as_organizer(connection, group_id, secret).await?.ensure_not_drawn()?;
            exclusions::delete_exclusions(connection, group_id, &request.exclusion_ids).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}
