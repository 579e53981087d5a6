//! Registered devices and their claims.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use crate::domain::{Phone, PushToken, SecretHash};
use crate::error::ApiResult;

/// A secret that is registered already keeps its role and its first `device_id`.
pub async fn register_device(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
    device_id: Uuid,
    is_organizer: bool,
) -> ApiResult<()> {
    query!(
        "INSERT INTO devices (group_id, secret_hash, device_id, is_organizer)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING",
        group_id,
        secret.as_bytes(),
        device_id,
        is_organizer,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// `secret` must be registered in the group.
pub async fn get_phone(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<Phone> {
    Ok(query_as!(
        Phone,
        r#"SELECT bool_or(d.is_organizer) AS "is_organizer!", count(p.id) > 0 AS "has_claim!"
           FROM devices caller
           JOIN devices d USING (group_id, device_id)
           LEFT JOIN participants p
               ON p.group_id = d.group_id AND p.claim_secret_hash = d.secret_hash
           WHERE caller.group_id = $1 AND caller.secret_hash = $2"#,
        group_id,
        secret.as_bytes(),
    )
    .fetch_one(connection)
    .await?)
}

pub async fn bind_claim(
    connection: &mut PgConnection,
    group_id: Uuid,
    participant_id: Uuid,
    secret: SecretHash,
) -> ApiResult<()> {
    query!(
        "WITH device AS (
             UPDATE devices SET revoked_participant_id = NULL
             WHERE group_id = $1 AND secret_hash = $3
         )
         UPDATE participants SET claim_secret_hash = $3 WHERE group_id = $1 AND id = $2",
        group_id,
        participant_id,
        secret.as_bytes(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Unbinds the participant and records the revocation on the device that held the claim, if any.
pub async fn revoke_claim(
    connection: &mut PgConnection,
    group_id: Uuid,
    participant_id: Uuid,
) -> ApiResult<()> {
    query!(
        "WITH device AS (
             UPDATE devices SET revoked_participant_id = $2
             WHERE group_id = $1
               AND secret_hash = (
                   SELECT claim_secret_hash FROM participants WHERE group_id = $1 AND id = $2
               )
         )
         UPDATE participants SET claim_secret_hash = NULL, push_token = NULL
         WHERE group_id = $1 AND id = $2",
        group_id,
        participant_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_push_token(
    connection: &mut PgConnection,
    participant_id: Uuid,
    push_token: Option<&PushToken>,
) -> ApiResult<()> {
    query!(
        "UPDATE participants SET push_token = $2 WHERE id = $1",
        participant_id,
        push_token.map(PushToken::as_str),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_push_tokens(
    connection: &mut PgConnection,
    group_id: Uuid,
) -> ApiResult<Vec<String>> {
    Ok(query_scalar!(
        r#"SELECT push_token AS "push_token!" FROM participants
           WHERE group_id = $1 AND push_token IS NOT NULL ORDER BY insertion_order"#,
        group_id,
    )
    .fetch_all(connection)
    .await?)
}
