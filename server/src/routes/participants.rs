use actix_web::web::{Data, Json, Path};
use actix_web::{delete, patch, post};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::{
    NewParticipant, ParticipantName, SecretHash, ensure_name_available, find_participant,
    select_new_participants,
};
use crate::error::ApiResult;
use crate::error::ErrorCode::*;
use crate::http::JsonBody;
use crate::live::{Change, publish_change};
use crate::model::Group;
use crate::photo_storage::PhotoStorage;
use crate::store::{access, claims, groups, participants};

#[derive(Deserialize, ToSchema)]
struct AddParticipantsRequest {
    participants: Vec<NewParticipant>,
}

/// Adds all participants of a batch or none. Organizer only, before the draw.
///
/// An entry whose `id` is in the group already is ignored.
#[utoipa::path(
    operation_id = "addParticipants",
    request_body = AddParticipantsRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, GroupFrozen, DuplicateName, LimitExceeded
    ]))),
)]
#[post("/groups/{id}/participants")]
pub async fn add_participants(
    secret: SecretHash,
    group_id: Path<Uuid>,
    JsonBody(request): JsonBody<AddParticipantsRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let group_id = *group_id;
    database
        .run_transaction(async |connection| {
            access::lock_as_organizer(connection, group_id, secret).await?.ensure_not_drawn()?;
            let stored = participants::list_participants(connection, group_id).await?;
            let batch = select_new_participants(&request.participants, &stored)?;
            participants::insert_participants(connection, group_id, &batch).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
struct RenameParticipantRequest {
    name: ParticipantName,
}

/// Renames a participant. Organizer only, before the draw.
#[utoipa::path(
    operation_id = "renameParticipant",
    request_body = RenameParticipantRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound, GroupFrozen, DuplicateName
    ]))),
)]
#[patch("/groups/{id}/participants/{participantId}")]
pub async fn rename_participant(
    secret: SecretHash,
    path: Path<(Uuid, Uuid)>,
    JsonBody(request): JsonBody<RenameParticipantRequest>,
    database: Data<Database>,
) -> ApiResult<Json<Group>> {
    let (group_id, participant_id) = *path;
    database
        .run_transaction(async |connection| {
            access::lock_as_organizer(connection, group_id, secret).await?.ensure_not_drawn()?;
            let stored = participants::list_participants(connection, group_id).await?;
            find_participant(&stored, participant_id)?;
            let others = stored.iter().filter(|other| other.id != participant_id);
            ensure_name_available(&request.name, others)?;
            participants::rename_participant(connection, participant_id, &request.name).await?;
            publish_change(connection, group_id, Change::Content).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await
        .map(Json)
}

/// Deletes a participant with their claim, exclusions and photo. Organizer only, before the draw.
///
/// Deleting a participant that is not in the group has no effect.
#[utoipa::path(
    operation_id = "deleteParticipant",
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, GroupNotFound, GroupFrozen]))),
)]
#[delete("/groups/{id}/participants/{participantId}")]
pub async fn delete_participant(
    secret: SecretHash,
    path: Path<(Uuid, Uuid)>,
    database: Data<Database>,
    photo_storage: Data<PhotoStorage>,
) -> ApiResult<Json<Group>> {
    let (group_id, participant_id) = *path;
    let group = database
        .run_transaction(async |connection| {
            access::lock_as_organizer(connection, group_id, secret).await?.ensure_not_drawn()?;
            claims::revoke_claim(connection, group_id, participant_id).await?;
            participants::delete_participant(connection, group_id, participant_id).await?;
            publish_change(connection, group_id, Change::Access).await?;
            groups::get_group(connection, group_id, secret).await
        })
        .await?;
    photo_storage.purge_group(&database, group_id).await;
    Ok(Json(group))
}
