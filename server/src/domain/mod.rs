//! Validated values and the rules of a group. Nothing here performs I/O.

mod access;
mod dates;
mod draw;
mod exclusion;
mod join_code;
mod jpeg;
pub mod limits;
mod money;
mod participant;
mod secret;
mod text;

pub use access::{Device, GroupAccess, Phone};
pub use dates::{ExchangeDate, is_past_in_every_time_zone};
pub use draw::{NewAssignment, validate_draw};
pub use exclusion::{Exclusion, select_new_exclusions};
pub use join_code::JoinCode;
pub use jpeg::Jpeg;
pub use money::{BudgetAmount, Currency};
pub use participant::{
    NewParticipant, ParticipantRecord, ensure_name_available, find_participant,
    select_new_participants,
};
pub use secret::{PushToken, SecretHash};
pub use text::{GroupName, ParticipantName, WishItem};

/// Why an input was refused. The extractor that reports it adds the field's path.
#[derive(Debug, PartialEq, thiserror::Error)]
#[error("{0}")]
pub struct InvalidValue(String);

impl InvalidValue {
    fn new(reason: impl Into<String>) -> Self {
        Self(reason.into())
    }
}
