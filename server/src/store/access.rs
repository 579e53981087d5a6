//! Authentication of a secret in a group, and the group's row lock.

use sqlx::{PgConnection, query, query_scalar};
use uuid::Uuid;

use super::claims;
use crate::domain::{Device, GroupAccess, SecretHash};
use crate::error::{ApiError, ApiResult};

pub async fn get_access(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<GroupAccess> {
    let row = query!(
        r#"SELECT g.draw_id, g.exchange_date, g.created_at, d.is_organizer AS "is_organizer?",
                  d.revoked_participant_id AS "revoked_participant_id?", p.id AS "participant_id?"
           FROM groups g
           LEFT JOIN devices d ON d.group_id = g.id AND d.secret_hash = $2
           LEFT JOIN participants p ON p.group_id = g.id AND p.claim_secret_hash = $2
           WHERE g.id = $1 AND g.expires_at > now()"#,
        group_id,
        secret.as_bytes(),
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::group_not_found)?;
    Ok(GroupAccess {
        group_id,
        draw_id: row.draw_id,
        exchange_date: row.exchange_date,
        created_at: row.created_at,
        device: Device::from_columns(
            row.is_organizer,
            row.participant_id,
            row.revoked_participant_id,
        )?,
    })
}

/// Locks the group for a secret that is registered in it.
pub async fn lock_group(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<GroupAccess> {
    lock_group_row(connection, group_id).await?;
    get_access(connection, group_id, secret).await
}

/// Locks the group and registers `secret` in it. The caller has verified the join code.
pub async fn lock_and_register(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
    device_id: Uuid,
) -> ApiResult<GroupAccess> {
    lock_group_row(connection, group_id).await?;
    claims::register_device(connection, group_id, secret, device_id, false).await?;
    get_access(connection, group_id, secret).await
}

pub async fn lock_as_organizer(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<GroupAccess> {
    let access = lock_group(connection, group_id, secret).await?;
    access.device.require_organizer()?;
    Ok(access)
}

pub async fn lock_as_owner(
    connection: &mut PgConnection,
    participant_id: Uuid,
    secret: SecretHash,
) -> ApiResult<GroupAccess> {
    let access = lock_by_participant(connection, participant_id, secret).await?;
    access.device.require_owner(participant_id)?;
    Ok(access)
}

/// Locks the participant's group. For a deleted participant it locks the secret's group, so that
/// the former owner gets `claim_revoked`.
pub async fn lock_by_participant(
    connection: &mut PgConnection,
    participant_id: Uuid,
    secret: SecretHash,
) -> ApiResult<GroupAccess> {
    let group_id = query_scalar!(
        "SELECT coalesce(
             (SELECT group_id FROM participants WHERE id = $1),
             (SELECT group_id FROM devices WHERE secret_hash = $2 LIMIT 1)
         )",
        participant_id,
        secret.as_bytes(),
    )
    .fetch_one(&mut *connection)
    .await?
    .ok_or_else(ApiError::participant_not_found)?;
    lock_group(connection, group_id, secret).await
}

/// A statement of its own: one that waited for the lock would read joined tables from the snapshot
/// taken before the wait.
async fn lock_group_row(connection: &mut PgConnection, group_id: Uuid) -> ApiResult<()> {
    query!("SELECT id FROM groups WHERE id = $1 AND expires_at > now() FOR UPDATE", group_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(ApiError::group_not_found)?;
    Ok(())
}
