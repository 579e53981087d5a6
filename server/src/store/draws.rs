//! The current draw of a group and its assignments.

use sqlx::{PgConnection, query, query_file};
use uuid::Uuid;

use crate::domain::{Device, NewAssignment, SecretHash};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::model::{Assignment, Receiver};

pub async fn replace_draw(
    connection: &mut PgConnection,
    group_id: Uuid,
    draw_id: Uuid,
    assignments: &[NewAssignment],
) -> ApiResult<()> {
    let ids: Vec<Uuid> = assignments.iter().map(|entry| entry.id).collect();
    let giver_ids: Vec<Uuid> = assignments.iter().map(|entry| entry.giver_id).collect();
    let receiver_ids: Vec<Uuid> = assignments.iter().map(|entry| entry.receiver_id).collect();
    query!("DELETE FROM assignments WHERE giver_id = ANY($1)", &giver_ids)
        .execute(&mut *connection)
        .await?;
    query!(
        "INSERT INTO assignments (id, giver_id, receiver_id)
         SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::uuid[])",
        &ids,
        &giver_ids,
        &receiver_ids,
    )
    .execute(&mut *connection)
    .await?;
    query!("UPDATE participants SET seen = false WHERE group_id = $1 AND seen", group_id)
        .execute(&mut *connection)
        .await?;
    query!("UPDATE groups SET draw_id = $2, drawn_at = now() WHERE id = $1", group_id, draw_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Authorizes `secret` and reads its receiver in one query.
pub async fn get_assignment(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<Assignment> {
    let row = query_file!("queries/get_assignment.sql", group_id, secret.as_bytes())
        .fetch_optional(connection)
        .await?
        .ok_or_else(ApiError::group_not_found)?;
    Device::from_columns(row.is_organizer, row.participant_id, row.revoked_participant_id)?
        .require_claim()?;
    let (Some(draw_id), Some(id), Some(name), Some(wish_items)) =
        (row.draw_id, row.receiver_id, row.receiver_name, row.receiver_wish_items)
    else {
        return Err(ApiError::new(ErrorCode::NotDrawn, "the group has not been drawn"));
    };
    let receiver = Receiver { id, name, photo_id: row.receiver_photo_id, wish_items };
    Ok(Assignment { draw_id, receiver })
}

/// Returns whether the flag changed.
pub async fn mark_seen(connection: &mut PgConnection, participant_id: Uuid) -> ApiResult<bool> {
    let result =
        query!("UPDATE participants SET seen = true WHERE id = $1 AND NOT seen", participant_id)
            .execute(connection)
            .await?;
    Ok(result.rows_affected() == 1)
}
