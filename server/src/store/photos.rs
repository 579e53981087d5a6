//! References to photo files, and the queue of files to delete.
//!
//! Triggers on `participants` enqueue a photo whenever its reference is replaced or deleted.

use sqlx::{PgConnection, query, query_scalar};
use uuid::Uuid;

use crate::domain::{Device, SecretHash};
use crate::error::{ApiError, ApiResult};

/// Enqueues a file before it is written, so that an upload that never completes is cleaned up.
pub async fn reserve_photo(
    connection: &mut PgConnection,
    group_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<()> {
    query!(
        "INSERT INTO photo_deletions (photo_id, group_id, due_at)
         VALUES ($1, $2, now() + interval '10 minutes')",
        photo_id,
        group_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Turns the reservation of `photo_id` into the participant's photo.
pub async fn attach_photo(
    connection: &mut PgConnection,
    participant_id: Uuid,
    photo_id: Uuid,
) -> ApiResult<()> {
    let result = query!(
        "WITH reservation AS (DELETE FROM photo_deletions WHERE photo_id = $2 RETURNING photo_id)
         UPDATE participants SET photo_id = reservation.photo_id FROM reservation WHERE id = $1",
        participant_id,
        photo_id,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::internal("the photo's reservation expired during the upload"));
    }
    Ok(())
}

pub async fn detach_photo(connection: &mut PgConnection, participant_id: Uuid) -> ApiResult<()> {
    query!("UPDATE participants SET photo_id = NULL WHERE id = $1", participant_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the caller's device in the photo's group, or `None` if no unexpired group has the photo.
pub async fn find_viewer(
    connection: &mut PgConnection,
    photo_id: Uuid,
    secret: SecretHash,
) -> ApiResult<Option<Device>> {
    query!(
        r#"SELECT d.is_organizer AS "is_organizer?", claimed.id AS "participant_id?",
                  d.revoked_participant_id AS "revoked_participant_id?"
           FROM participants owner
           JOIN groups g ON g.id = owner.group_id AND g.expires_at > now()
           LEFT JOIN devices d ON d.group_id = g.id AND d.secret_hash = $2
           LEFT JOIN participants claimed
               ON claimed.group_id = g.id AND claimed.claim_secret_hash = $2
           WHERE owner.photo_id = $1"#,
        photo_id,
        secret.as_bytes(),
    )
    .fetch_optional(connection)
    .await?
    .map(|row| {
        Device::from_columns(row.is_organizer, row.participant_id, row.revoked_participant_id)
    })
    .transpose()
}

/// Removes due entries of one group, or of all groups. The caller deletes the files, then commits.
pub async fn dequeue_deletions(
    connection: &mut PgConnection,
    group_id: Option<Uuid>,
    batch_size: usize,
) -> ApiResult<Vec<Uuid>> {
    Ok(query_scalar!(
        "DELETE FROM photo_deletions
         WHERE photo_id = ANY(ARRAY(
             SELECT photo_id FROM photo_deletions
             WHERE due_at <= now() AND ($1::uuid IS NULL OR group_id = $1)
             LIMIT $2 FOR UPDATE SKIP LOCKED
         ))
         RETURNING photo_id",
        group_id,
        batch_size as i64,
    )
    .fetch_all(connection)
    .await?)
}
