//! Size limits of a group.

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MIN_DRAW_PARTICIPANTS: usize = 3;
pub const MAX_PARTICIPANTS: usize = 300;
pub const MAX_EXCLUSIONS: usize = 10_000;
pub const MAX_PENDING_JOIN_REQUESTS: usize = 300;
pub const MAX_WISH_ITEMS: usize = 20;
pub const MAX_PHOTO_BYTES: usize = 150 * 1024;
pub const MAX_PHOTO_SIDE_PIXELS: usize = 512;

pub fn ensure_within_limit(field: &str, count: usize, limit: usize) -> ApiResult<()> {
    if count > limit {
        let message = format!("{field} would have {count} entries; the limit is {limit}");
        return Err(ApiError::new(ErrorCode::LimitExceeded, message).with_field(field));
    }
    Ok(())
}
