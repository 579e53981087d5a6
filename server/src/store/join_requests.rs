//! The `join_requests` table. A secret has at most one request in a group.

use sqlx::{PgConnection, query, query_as, query_scalar};
use uuid::Uuid;

use crate::domain::{ParticipantName, SecretHash};
use crate::error::ErrorCode::{Forbidden, JoinRequestNotFound};
use crate::error::{ApiError, ApiResult};
use crate::model::{JoinRequest, JoinRequestStatus};

pub struct JoinRequestRecord {
    pub id: Uuid,
    pub name: String,
    pub status: JoinRequestStatus,
    pub secret_hash: SecretHash,
}

impl JoinRequestRecord {
    /// Fails unless `secret` sent the request.
    pub fn into_own_request(self, secret: SecretHash) -> ApiResult<JoinRequest> {
        if self.secret_hash != secret {
            return Err(ApiError::new(Forbidden, "the join request belongs to another phone"));
        }
        Ok(JoinRequest { id: self.id, name: self.name, status: self.status })
    }
}

pub async fn find_request(
    connection: &mut PgConnection,
    group_id: Uuid,
    request_id: Uuid,
) -> ApiResult<Option<JoinRequestRecord>> {
    Ok(query_as!(
        JoinRequestRecord,
        r#"SELECT id, name, status AS "status: _", secret_hash AS "secret_hash: _"
           FROM join_requests WHERE group_id = $1 AND id = $2"#,
        group_id,
        request_id,
    )
    .fetch_optional(connection)
    .await?)
}

pub async fn get_request(
    connection: &mut PgConnection,
    group_id: Uuid,
    request_id: Uuid,
) -> ApiResult<JoinRequestRecord> {
    find_request(connection, group_id, request_id)
        .await?
        .ok_or_else(|| ApiError::new(JoinRequestNotFound, "the join request does not exist"))
}

pub async fn count_pending_requests(
    connection: &mut PgConnection,
    group_id: Uuid,
) -> ApiResult<usize> {
    let count = query_scalar!(
        r#"SELECT count(*) AS "count!" FROM join_requests
           WHERE group_id = $1 AND status = 'pending'"#,
        group_id,
    )
    .fetch_one(connection)
    .await?;
    Ok(count as usize)
}

pub async fn insert_request(
    connection: &mut PgConnection,
    group_id: Uuid,
    request_id: Uuid,
    name: &ParticipantName,
    secret: SecretHash,
) -> ApiResult<JoinRequest> {
    Ok(query_as!(
        JoinRequest,
        r#"INSERT INTO join_requests (group_id, id, name, secret_hash) VALUES ($1, $2, $3, $4)
           RETURNING id, name, status AS "status: _""#,
        group_id,
        request_id,
        name.as_str(),
        secret.as_bytes(),
    )
    .fetch_one(connection)
    .await?)
}

pub async fn set_status(
    connection: &mut PgConnection,
    group_id: Uuid,
    request_id: Uuid,
    status: JoinRequestStatus,
) -> ApiResult<()> {
    query!(
        "UPDATE join_requests SET status = $3 WHERE group_id = $1 AND id = $2",
        group_id,
        request_id,
        status as JoinRequestStatus,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn decline_pending_requests(
    connection: &mut PgConnection,
    group_id: Uuid,
) -> ApiResult<()> {
    query!(
        "UPDATE join_requests SET status = 'declined' WHERE group_id = $1 AND status = 'pending'",
        group_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_own_request(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<()> {
    query!(
        "DELETE FROM join_requests WHERE group_id = $1 AND secret_hash = $2",
        group_id,
        secret.as_bytes()
    )
    .execute(connection)
    .await?;
    Ok(())
}
