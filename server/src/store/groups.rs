//! The `groups` table and the views of a group that the API returns.

use chrono::Utc;
use sqlx::types::Json;
use sqlx::{PgConnection, query, query_file, query_scalar};
use uuid::Uuid;

use super::participants;
use crate::domain::{BudgetAmount, Device, Exclusion, GroupAccess, JoinCode, SecretHash};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::model::{
    Group, GroupDetails, GroupStatus, GroupSummary, Participant, PendingJoinRequest, RevealStyle,
    UnclaimedParticipant, Viewer,
};

/// Returns false, and inserts nothing, if `group_id` or `join_code` exists.
pub async fn insert_group(
    connection: &mut PgConnection,
    group_id: Uuid,
    join_code: &JoinCode,
    details: &GroupDetails,
) -> ApiResult<bool> {
    let created_at = Utc::now();
    let result = query!(
        "INSERT INTO groups (id, join_code, name, budget_cents, currency, exchange_date,
                             reveal_style, created_at, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT DO NOTHING",
        group_id,
        join_code.as_str(),
        details.name.as_str(),
        details.budget_amount.to_cents(),
        details.currency.as_str(),
        details.exchange_date.to_date(),
        details.reveal_style as RevealStyle,
        created_at,
        details.exchange_date.compute_expiry(created_at),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn has_group(connection: &mut PgConnection, group_id: Uuid) -> ApiResult<bool> {
    let row =
        query!("SELECT id FROM groups WHERE id = $1", group_id).fetch_optional(connection).await?;
    Ok(row.is_some())
}

/// Authorizes `secret` and reads the group in one query.
pub async fn get_group(
    connection: &mut PgConnection,
    group_id: Uuid,
    secret: SecretHash,
) -> ApiResult<Group> {
    let row = query_file!("queries/get_group.sql", group_id, secret.as_bytes())
        .fetch_optional(connection)
        .await?
        .ok_or_else(ApiError::group_not_found)?;
    let device =
        Device::from_columns(row.is_organizer, row.participant_id, row.revoked_participant_id)?;
    device.require_member_or_organizer()?;
    Ok(Group {
        id: group_id,
        name: row.name,
        budget_amount: BudgetAmount::from_cents(row.budget_cents),
        currency: row.currency,
        exchange_date: row.exchange_date,
        reveal_style: row.reveal_style,
        status: GroupStatus::from_draw_id(row.draw_id),
        join_code: row.join_code,
        created_at: row.created_at,
        expires_at: row.expires_at,
        drawn_at: row.drawn_at,
        draw_id: row.draw_id,
        participants: row.participants.0,
        exclusions: row.exclusions.0,
        join_requests: row.join_requests.0,
        viewer: Viewer { is_organizer: device.is_organizer, participant_id: device.participant_id },
    })
}

pub async fn get_summary(
    connection: &mut PgConnection,
    join_code: &JoinCode,
) -> ApiResult<GroupSummary> {
    let row = query!(
        r#"SELECT id, name, budget_cents, currency, exchange_date, created_at, expires_at, draw_id,
                  reveal_style AS "reveal_style: RevealStyle"
           FROM groups WHERE join_code = $1 AND expires_at > now()"#,
        join_code.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(ApiError::group_not_found)?;
    let participants = participants::list_participants(connection, row.id).await?;
    Ok(GroupSummary {
        id: row.id,
        name: row.name,
        budget_amount: BudgetAmount::from_cents(row.budget_cents),
        currency: row.currency,
        exchange_date: row.exchange_date,
        reveal_style: row.reveal_style,
        status: GroupStatus::from_draw_id(row.draw_id),
        created_at: row.created_at,
        expires_at: row.expires_at,
        participant_count: participants.len(),
        unclaimed_participants: participants
            .into_iter()
            .filter(|record| !record.is_claimed)
            .map(|record| UnclaimedParticipant { id: record.id, name: record.name })
            .collect(),
    })
}

/// A wrong code is `forbidden`: `group_not_found` would make the phone delete its copy.
pub async fn verify_join_code(
    connection: &mut PgConnection,
    group_id: Uuid,
    join_code: &JoinCode,
) -> ApiResult<()> {
    let stored_code = query_scalar!(
        "SELECT join_code FROM groups WHERE id = $1 AND expires_at > now()",
        group_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::group_not_found)?;
    if stored_code != join_code.as_str() {
        return Err(ApiError::new(ErrorCode::Forbidden, "joinCode is not this group's code")
            .with_field("joinCode"));
    }
    Ok(())
}

pub async fn update_group(
    connection: &mut PgConnection,
    access: &GroupAccess,
    details: &GroupDetails,
) -> ApiResult<()> {
    query!(
        "UPDATE groups
         SET name = $2, budget_cents = $3, currency = $4, exchange_date = $5, reveal_style = $6,
             expires_at = $7
         WHERE id = $1",
        access.group_id,
        details.name.as_str(),
        details.budget_amount.to_cents(),
        details.currency.as_str(),
        details.exchange_date.to_date(),
        details.reveal_style as RevealStyle,
        details.exchange_date.compute_expiry(access.created_at),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_group(connection: &mut PgConnection, group_id: Uuid) -> ApiResult<()> {
    query!("DELETE FROM groups WHERE id = $1", group_id).execute(connection).await?;
    Ok(())
}

/// Skips locked rows, so that concurrent sweepers take disjoint batches. Returns the deleted ids.
pub async fn delete_expired_groups(
    connection: &mut PgConnection,
    batch_size: usize,
) -> ApiResult<Vec<Uuid>> {
    Ok(query_scalar!(
        "DELETE FROM groups
         WHERE id = ANY(ARRAY(
             SELECT id FROM groups WHERE expires_at <= now()
             ORDER BY expires_at LIMIT $1 FOR UPDATE SKIP LOCKED
         ))
         RETURNING id",
        batch_size as i64,
    )
    .fetch_all(connection)
    .await?)
}
