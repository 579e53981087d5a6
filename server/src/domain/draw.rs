//! Validation of the batch of assignments that the organizer's phone computed.

use std::collections::{HashMap, HashSet};

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::limits::MIN_DRAW_PARTICIPANTS;
use super::{Exclusion, ParticipantRecord};
use crate::error::ErrorCode::{GroupChanged, InvalidDraw};
use crate::error::{ApiError, ApiResult};

// Implements no `Debug`, so that a match cannot reach a log.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAssignment {
    pub id: Uuid,
    pub giver_id: Uuid,
    pub receiver_id: Uuid,
}

/// Fails with `invalid_draw` for a batch that no group could accept, and with `group_changed` for
/// a well-formed batch that does not fit `participants` and `exclusions`.
pub fn validate_draw(
    assignments: &[NewAssignment],
    participants: &[ParticipantRecord],
    exclusions: &[Exclusion],
) -> ApiResult<()> {
    let create_error = |code, message: &str| ApiError::new(code, message).with_field("assignments");
    let receiver_by_giver =
        parse_derangement(assignments).map_err(|reason| create_error(InvalidDraw, &reason))?;

    let has_every_participant =
        participants.iter().all(|participant| receiver_by_giver.contains_key(&participant.id));
    if !has_every_participant || participants.len() != assignments.len() {
        return Err(create_error(GroupChanged, "the givers differ from the group's participants"));
    }

    let is_assigned =
        |giver_id, receiver_id| receiver_by_giver.get(&giver_id) == Some(&receiver_id);
    if exclusions
        .iter()
        .any(|pair| is_assigned(pair.a_id, pair.b_id) || is_assigned(pair.b_id, pair.a_id))
    {
        return Err(create_error(GroupChanged, "an assignment violates an exclusion"));
    }
    Ok(())
}

/// Returns the receiver of each giver if `assignments` is a permutation without a fixed point.
fn parse_derangement(assignments: &[NewAssignment]) -> Result<HashMap<Uuid, Uuid>, String> {
    let count = assignments.len();
    if count < MIN_DRAW_PARTICIPANTS {
        return Err(format!("a draw needs {MIN_DRAW_PARTICIPANTS} assignments, but has {count}"));
    }
    if assignments.iter().map(|entry| entry.id).collect::<HashSet<_>>().len() != count {
        return Err("an id occurs twice in assignments".into());
    }
    if assignments.iter().any(|entry| entry.giver_id == entry.receiver_id) {
        return Err("an assignment has the same giverId and receiverId".into());
    }
    let receiver_by_giver: HashMap<Uuid, Uuid> =
        assignments.iter().map(|entry| (entry.giver_id, entry.receiver_id)).collect();
    let receiver_ids: HashSet<&Uuid> = receiver_by_giver.values().collect();
    if receiver_ids.len() != count
        || !receiver_ids.iter().all(|id| receiver_by_giver.contains_key(id))
    {
        return Err("every id must occur once as giverId and once as receiverId".into());
    }
    Ok(receiver_by_giver)
}
