//! The API's resources.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::domain::{BudgetAmount, Currency, ExchangeDate, Exclusion, GroupName};

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "reveal_style", rename_all = "snake_case")]
pub enum RevealStyle {
    Golden,
    Frost,
    NorthernLights,
    CandyCane,
    Fireside,
    StarryNight,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GroupStatus {
    Setup,
    Drawn,
}

impl GroupStatus {
    pub fn from_draw_id(draw_id: Option<Uuid>) -> Self {
        if draw_id.is_some() { Self::Drawn } else { Self::Setup }
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = UpdateGroupRequest)]
pub struct GroupDetails {
    pub name: GroupName,
    pub budget_amount: BudgetAmount,
    pub currency: Currency,
    pub exchange_date: ExchangeDate,
    pub reveal_style: RevealStyle,
}

/// A group as its organizer or a member sees it. It holds no assignment and no wish.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Group {
    pub id: Uuid,
    pub name: String,
    pub budget_amount: BudgetAmount,
    pub currency: String,
    pub exchange_date: NaiveDate,
    pub reveal_style: RevealStyle,
    pub status: GroupStatus,
    pub join_code: String,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    #[schema(required)]
    pub drawn_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub draw_id: Option<Uuid>,
    /// In insertion order.
    pub participants: Vec<Participant>,
    pub exclusions: Vec<Exclusion>,
    /// Empty unless the caller is the organizer.
    pub join_requests: Vec<PendingJoinRequest>,
    pub viewer: Viewer,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Participant {
    pub id: Uuid,
    pub name: String,
    pub is_claimed: bool,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    /// Whether the participant has revealed their match of the current draw.
    pub seen: bool,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct PendingJoinRequest {
    pub id: Uuid,
    pub name: String,
}

/// The caller's roles in the group.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Viewer {
    pub is_organizer: bool,
    #[schema(required)]
    pub participant_id: Option<Uuid>,
}

/// A group as anyone with its join code sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupSummary {
    pub id: Uuid,
    pub name: String,
    pub budget_amount: BudgetAmount,
    pub currency: String,
    pub exchange_date: NaiveDate,
    pub reveal_style: RevealStyle,
    pub status: GroupStatus,
    pub created_at: DateTime<Utc>,
    pub expires_at: DateTime<Utc>,
    pub participant_count: usize,
    pub unclaimed_participants: Vec<UnclaimedParticipant>,
}

#[derive(Serialize, ToSchema)]
pub struct UnclaimedParticipant {
    pub id: Uuid,
    pub name: String,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "join_request_status", rename_all = "snake_case")]
pub enum JoinRequestStatus {
    Pending,
    Approved,
    Declined,
}

#[derive(Serialize, ToSchema)]
pub struct JoinRequest {
    pub id: Uuid,
    pub name: String,
    pub status: JoinRequestStatus,
}

/// The caller's own match.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Assignment {
    pub draw_id: Uuid,
    pub receiver: Receiver,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Receiver {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    pub wish_items: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Wishlist {
    pub wish_items: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadedPhoto {
    pub photo_id: Uuid,
}

/// A text message from the server on `GET /groups/{id}/events`.
#[derive(Serialize, ToSchema)]
pub struct GroupEvent {
    pub r#type: GroupEventType,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum GroupEventType {
    Ready,
    Changed,
    Drawn,
    Heartbeat,
}
