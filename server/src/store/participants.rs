//! Names and wishes in the `participants` table.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use crate::domain::{NewParticipant, ParticipantName, ParticipantRecord};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub async fn list_participants(
    connection: &mut PgConnection,
    group_id: Uuid,
) -> ApiResult<Vec<ParticipantRecord>> {
    Ok(query_as!(
        ParticipantRecord,
        r#"SELECT id, name, name_key, claim_secret_hash IS NOT NULL AS "is_claimed!"
           FROM participants WHERE group_id = $1 ORDER BY insertion_order"#,
        group_id,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn get_participant(
    connection: &mut PgConnection,
    group_id: Uuid,
    participant_id: Uuid,
) -> ApiResult<ParticipantRecord> {
    query_as!(
        ParticipantRecord,
        r#"SELECT id, name, name_key, claim_secret_hash IS NOT NULL AS "is_claimed!"
           FROM participants WHERE group_id = $1 AND id = $2"#,
        group_id,
        participant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::participant_not_found)
}

pub async fn insert_participants(
    connection: &mut PgConnection,
    group_id: Uuid,
    batch: &[&NewParticipant],
) -> ApiResult<()> {
    let ids: Vec<Uuid> = batch.iter().map(|entry| entry.id).collect();
    let names: Vec<String> = batch.iter().map(|entry| entry.name.as_str().to_owned()).collect();
    let name_keys: Vec<String> = batch.iter().map(|entry| entry.name.to_key()).collect();
    let result = query!(
        "INSERT INTO participants (group_id, id, name, name_key)
         SELECT $1, * FROM unnest($2::uuid[], $3::text[], $4::text[])
         ON CONFLICT (id) DO NOTHING",
        group_id,
        &ids,
        &names,
        &name_keys,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() != batch.len() as u64 {
        let message = "a participant id belongs to another group";
        return Err(ApiError::new(ErrorCode::InvalidRequest, message).with_field("id"));
    }
    Ok(())
}

pub async fn rename_participant(
    connection: &mut PgConnection,
    participant_id: Uuid,
    name: &ParticipantName,
) -> ApiResult<()> {
    query!(
        "UPDATE participants SET name = $2, name_key = $3 WHERE id = $1",
        participant_id,
        name.as_str(),
        name.to_key(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_participant(
    connection: &mut PgConnection,
    group_id: Uuid,
    participant_id: Uuid,
) -> ApiResult<()> {
    query!("DELETE FROM participants WHERE group_id = $1 AND id = $2", group_id, participant_id)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn clear_personal_data(
    connection: &mut PgConnection,
    participant_id: Uuid,
) -> ApiResult<()> {
    query!(
        "UPDATE participants SET wish_items = '{}', photo_id = NULL, seen = false WHERE id = $1",
        participant_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn get_wish_items(
    connection: &mut PgConnection,
    participant_id: Uuid,
) -> ApiResult<Vec<String>> {
    Ok(query_scalar!("SELECT wish_items FROM participants WHERE id = $1", participant_id)
        .fetch_one(connection)
        .await?)
}

pub async fn set_wish_items(
    connection: &mut PgConnection,
    participant_id: Uuid,
    wish_items: &[String],
) -> ApiResult<()> {
    query!("UPDATE participants SET wish_items = $2 WHERE id = $1", participant_id, wish_items)
        .execute(connection)
        .await?;
    Ok(())
}
