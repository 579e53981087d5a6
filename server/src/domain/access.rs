//! Authorization: what a registered device may do in its group.

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::ParticipantRecord;
use crate::error::ErrorCode::{
    ClaimRevoked, Forbidden, GroupFrozen, PhoneAlreadyHasClaim, Unauthorized,
};
use crate::error::{ApiError, ApiResult};

/// The roles of a secret that is registered in a group.
#[derive(Debug, Clone, Copy)]
pub struct Device {
    pub is_organizer: bool,
    pub participant_id: Option<Uuid>,
    pub revoked_participant_id: Option<Uuid>,
}

impl Device {
    /// Builds a device from outer-joined columns; a null `is_organizer` means that no row matched.
    pub fn from_columns(
        is_organizer: Option<bool>,
        participant_id: Option<Uuid>,
        revoked_participant_id: Option<Uuid>,
    ) -> ApiResult<Self> {
        let is_organizer = is_organizer.ok_or_else(|| {
            ApiError::new(Unauthorized, "the secret is not registered in this group")
        })?;
        Ok(Self { is_organizer, participant_id, revoked_participant_id })
    }

    pub fn require_member_or_organizer(self) -> ApiResult<()> {
        if self.is_organizer { Ok(()) } else { self.require_claim().map(drop) }
    }

    pub fn require_organizer(self) -> ApiResult<()> {
        self.require_member_or_organizer()?;
        if !self.is_organizer {
            return Err(ApiError::new(Forbidden, "the caller is not the group's organizer"));
        }
        Ok(())
    }

    /// Returns the id of the claimed participant.
    pub fn require_claim(self) -> ApiResult<Uuid> {
        self.participant_id.ok_or_else(|| match self.revoked_participant_id {
            Some(_) => ApiError::new(ClaimRevoked, "the caller's claim was released"),
            None => ApiError::new(Forbidden, "the caller has not claimed a participant"),
        })
    }

    pub fn require_owner(self, participant_id: Uuid) -> ApiResult<()> {
        if self.require_claim()? != participant_id {
            return Err(ApiError::new(Forbidden, "the caller has claimed another participant"));
        }
        Ok(())
    }

    /// A photo is editable by its owner, and by the organizer while the participant is unclaimed.
    pub fn require_photo_editor(self, participant: &ParticipantRecord) -> ApiResult<()> {
        if self.is_organizer && !participant.is_claimed {
            return Ok(());
        }
        self.require_owner(participant.id)
    }
}

/// The combined roles of all secrets that share one `deviceId` in a group.
#[derive(Debug)]
pub struct Phone {
    pub is_organizer: bool,
    pub has_claim: bool,
}

impl Phone {
    pub fn ensure_no_claim(&self) -> ApiResult<()> {
        if self.has_claim {
            let message = "the phone has claimed a participant in this group already";
            return Err(ApiError::new(PhoneAlreadyHasClaim, message));
        }
        Ok(())
    }
}

/// The state of an unexpired group that its rules depend on, and the calling device.
#[derive(Debug)]
pub struct GroupAccess {
    pub group_id: Uuid,
    pub draw_id: Option<Uuid>,
    pub exchange_date: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub device: Device,
}

impl GroupAccess {
    pub fn ensure_not_drawn(&self) -> ApiResult<()> {
        if self.draw_id.is_some() {
            return Err(ApiError::new(GroupFrozen, "the operation is not allowed after the draw"));
        }
        Ok(())
    }
}
