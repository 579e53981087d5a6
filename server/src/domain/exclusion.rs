//! Rules for a group's exclusions.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ParticipantRecord;
use super::limits::{MAX_EXCLUSIONS, ensure_within_limit};
use crate::error::ErrorCode::InvalidRequest;
use crate::error::{ApiError, ApiResult};

/// Two participants who must not draw each other, in either direction.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Exclusion {
    pub id: Uuid,
    pub a_id: Uuid,
    pub b_id: Uuid,
}

impl Exclusion {
    fn to_sorted_pair(&self) -> (Uuid, Uuid) {
        (self.a_id.min(self.b_id), self.a_id.max(self.b_id))
    }
}

/// Returns the entries of `batch` to insert. A pair that exists in either order is skipped.
pub fn select_new_exclusions<'a>(
    batch: &'a [Exclusion],
    stored: &[Exclusion],
    participants: &[ParticipantRecord],
) -> ApiResult<Vec<&'a Exclusion>> {
    let participant_ids: HashSet<Uuid> = participants.iter().map(|record| record.id).collect();
    let mut pairs: HashSet<_> = stored.iter().map(Exclusion::to_sorted_pair).collect();
    let mut exclusion_ids: HashSet<Uuid> = stored.iter().map(|exclusion| exclusion.id).collect();
    let mut selected = Vec::new();
    for (index, entry) in batch.iter().enumerate() {
        let format_field = |name: &str| format!("exclusions[{index}].{name}");
        if entry.a_id == entry.b_id {
            return Err(ApiError::new(InvalidRequest, "aId and bId must differ")
                .with_field(format_field("bId")));
        }
        for (name, participant_id) in [("aId", entry.a_id), ("bId", entry.b_id)] {
            if !participant_ids.contains(&participant_id) {
                return Err(ApiError::participant_not_found().with_field(format_field(name)));
            }
        }
        if !pairs.insert(entry.to_sorted_pair()) {
            continue;
        }
        if !exclusion_ids.insert(entry.id) {
            return Err(ApiError::new(InvalidRequest, "id belongs to another pair")
                .with_field(format_field("id")));
        }
        selected.push(entry);
    }
    ensure_within_limit("exclusions", pairs.len(), MAX_EXCLUSIONS)?;
    Ok(selected)
}
