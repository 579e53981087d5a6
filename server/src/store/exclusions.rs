//! The `exclusions` table.

use sqlx::{PgConnection, query, query_as};
use uuid::Uuid;

use crate::domain::Exclusion;
use crate::error::ApiResult;

pub async fn list_exclusions(
    connection: &mut PgConnection,
    group_id: Uuid,
) -> ApiResult<Vec<Exclusion>> {
    Ok(query_as!(Exclusion, "SELECT id, a_id, b_id FROM exclusions WHERE group_id = $1", group_id)
        .fetch_all(connection)
        .await?)
}

pub async fn insert_exclusions(
    connection: &mut PgConnection,
    group_id: Uuid,
    batch: &[&Exclusion],
) -> ApiResult<()> {
    let ids: Vec<Uuid> = batch.iter().map(|entry| entry.id).collect();
    let a_ids: Vec<Uuid> = batch.iter().map(|entry| entry.a_id).collect();
    let b_ids: Vec<Uuid> = batch.iter().map(|entry| entry.b_id).collect();
    query!(
        "INSERT INTO exclusions (group_id, id, a_id, b_id)
         SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::uuid[])",
        group_id,
        &ids,
        &a_ids,
        &b_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_exclusions(
    connection: &mut PgConnection,
    group_id: Uuid,
    exclusion_ids: &[Uuid],
) -> ApiResult<()> {
    query!("DELETE FROM exclusions WHERE group_id = $1 AND id = ANY($2)", group_id, exclusion_ids)
        .execute(connection)
        .await?;
    Ok(())
}
