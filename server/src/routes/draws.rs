use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post, put, rt};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::{NewAssignment, SecretHash, validate_draw};
use crate::error::ErrorCode::*;
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::live::{Change, publish_change};
use crate::model::{Assignment, Group};
use crate::push::{DrawNotification, PushGateway};
use crate::store::{access, claims, draws, exclusions, groups, join_requests, participants};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SubmitDrawRequest {
    draw_id: Uuid,
    /// The draw that this one replaces; null for the first draw.
    #[schema(required)]
    previous_draw_id: Option<Uuid>,
    /// Accepts the draw although participants are unclaimed ("draw anyway").
    allow_unclaimed: bool,
    assignments: Vec<NewAssignment>,
}

/// Stores a draw or a redraw as one batch. Organizer only.
///
/// Repeating the current `drawId` has no effect. A batch that is not a permutation of at least 3
/// ids without a self-match is `invalid_draw`; one that does not fit the current participants or
/// exclusions is `group_changed`. Pending join requests are declined and `seen` is reset.
#[utoipa::path(
    operation_id = "submitDraw",
    request_body = SubmitDrawRequest,
    responses((status = OK, description = "The group", body = Group)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, StaleDraw, InvalidDraw, GroupChanged,
        UnclaimedParticipants
    ]))),
)]
#[post("/groups/{id}/draw")]
pub async fn submit_draw(
    secret: SecretHash,
    group_id: Path<Uuid>,
    JsonBody(request): JsonBody<SubmitDrawRequest>,
    database: Data<Database>,
    push_gateway: Data<dyn PushGateway>,
) -> ApiResult<Json<Group>> {
    let group_id = *group_id;
    // A separate task, so that a client disconnect cannot cancel between the commit and the push.
    let task = rt::spawn(async move {
        let (notification, group) = database
            .run_transaction(async |connection| {
                let notification = apply_draw(connection, group_id, secret, &request).await?;
                Ok((notification, groups::get_group(connection, group_id, secret).await?))
            })
            .await?;
        if let Some(notification) = notification
            && let Err(error) = push_gateway.notify_drawn(notification).await
        {
            tracing::warn!(%group_id, %error, "push gateway failed");
        }
        Ok(Json(group))
    });
    task.await.map_err(ApiError::internal)?
}

/// Returns the notification to send after the commit, or `None` if the draw was stored before.
async fn apply_draw(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
    request: &SubmitDrawRequest,
) -> ApiResult<Option<DrawNotification>> {
    let access = access::lock_as_organizer(connection, group_id, secret).await?;
    if access.draw_id == Some(request.draw_id) {
        return Ok(None);
    }
    if access.draw_id != request.previous_draw_id {
        return Err(ApiError::new(StaleDraw, "previousDrawId is not the group's current drawId")
            .with_field("previousDrawId"));
    }
    let participants = participants::list_participants(connection, group_id).await?;
    let exclusions = exclusions::list_exclusions(connection, group_id).await?;
    validate_draw(&request.assignments, &participants, &exclusions)?;
    let unclaimed_count = participants.iter().filter(|record| !record.is_claimed).count();
    if unclaimed_count > 0 && !request.allow_unclaimed {
        let message =
            format!("allowUnclaimed is false and {unclaimed_count} participants are unclaimed");
        return Err(ApiError::new(UnclaimedParticipants, message).with_field("allowUnclaimed"));
    }

    draws::replace_draw(connection, group_id, request.draw_id, &request.assignments).await?;
    join_requests::decline_pending_requests(connection, group_id).await?;
    publish_change(connection, group_id, Change::Content).await?;
    let push_tokens = claims::list_push_tokens(connection, group_id).await?;
    Ok(Some(DrawNotification { group_id, push_tokens }))
}

/// Returns the caller's own receiver, with their photo and wishes.
#[utoipa::path(
    operation_id = "getAssignment",
    responses((status = OK, description = "The caller's match", body = Assignment)),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, GroupNotFound, NotDrawn]))),
)]
#[get("/groups/{id}/assignment")]
pub async fn get_assignment(
    secret: SecretHash,
    group_id: Path<Uuid>,
    database: Data<Database>,
) -> ApiResult<Json<Assignment>> {
    database
        .run(async |connection| draws::get_assignment(connection, *group_id, secret).await)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MarkSeenRequest {
    draw_id: Uuid,
}

/// Records that the caller has revealed their match. A stale `drawId` is ignored.
#[utoipa::path(
    operation_id = "markSeen",
    request_body = MarkSeenRequest,
    responses((status = NO_CONTENT, description = "The reveal is recorded or ignored")),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound
    ]))),
)]
#[put("/participants/{id}/seen")]
pub async fn mark_seen(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    JsonBody(request): JsonBody<MarkSeenRequest>,
    database: Data<Database>,
) -> ApiResult<HttpResponse> {
    database
        .run_transaction(async |connection| {
            let access = access::lock_as_owner(connection, *participant_id, secret).await?;
            if access.draw_id == Some(request.draw_id)
                && draws::mark_seen(connection, *participant_id).await?
            {
                publish_change(connection, access.group_id, Change::Content).await?;
            }
            Ok(())
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
