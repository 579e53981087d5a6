//! Rules for a group's list of participants.

use std::collections::{HashMap, HashSet};

use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ParticipantName;
use super::limits::{MAX_PARTICIPANTS, ensure_within_limit};
use crate::error::ErrorCode::{DuplicateName, InvalidRequest};
use crate::error::{ApiError, ApiResult};

#[derive(Debug, Deserialize, ToSchema)]
pub struct NewParticipant {
    pub id: Uuid,
    pub name: ParticipantName,
}

/// A stored participant, without its private columns.
#[derive(Debug)]
pub struct ParticipantRecord {
    pub id: Uuid,
    pub name: String,
    pub name_key: String,
    pub is_claimed: bool,
}

pub fn find_participant(
    participants: &[ParticipantRecord],
    participant_id: Uuid,
) -> ApiResult<&ParticipantRecord> {
    participants
        .iter()
        .find(|participant| participant.id == participant_id)
        .ok_or_else(ApiError::participant_not_found)
}

pub fn ensure_name_available<'a>(
    name: &ParticipantName,
    others: impl IntoIterator<Item = &'a ParticipantRecord>,
) -> ApiResult<()> {
    let key = name.to_key();
    match others.into_iter().find(|other| other.name_key == key) {
        Some(other) => Err(create_duplicate_name_error(&other.name).with_field("name")),
        None => Ok(()),
    }
}

/// Returns the entries of `batch` to insert. An id that is stored already is a retry and is skipped.
pub fn select_new_participants<'a>(
    batch: &'a [NewParticipant],
    stored: &[ParticipantRecord],
) -> ApiResult<Vec<&'a NewParticipant>> {
    let stored_ids: HashSet<Uuid> = stored.iter().map(|record| record.id).collect();
    let new_count = batch.iter().filter(|entry| !stored_ids.contains(&entry.id)).count();
    ensure_within_limit("participants", stored.len() + new_count, MAX_PARTICIPANTS)?;

    let mut names_by_key: HashMap<String, &str> =
        stored.iter().map(|record| (record.name_key.clone(), record.name.as_str())).collect();
    let mut batch_ids = HashSet::new();
    let mut selected = Vec::new();
    for (index, entry) in batch.iter().enumerate() {
        if !batch_ids.insert(entry.id) {
            return Err(ApiError::new(InvalidRequest, "id occurs twice in participants")
                .with_field(format!("participants[{index}].id")));
        }
        if stored_ids.contains(&entry.id) {
            continue;
        }
        if let Some(existing_name) = names_by_key.insert(entry.name.to_key(), entry.name.as_str()) {
            return Err(create_duplicate_name_error(existing_name)
                .with_field(format!("participants[{index}].name")));
        }
        selected.push(entry);
    }
    Ok(selected)
}

fn create_duplicate_name_error(existing_name: &str) -> ApiError {
    ApiError::new(DuplicateName, format!("name duplicates the participant \"{existing_name}\""))
}
