use actix_web::web::{Data, Path, Payload};
use actix_web::{HttpRequest, HttpResponse, get, rt};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::live::{EventSocket, SocketContext};
use crate::model::GroupEvent;

/// Opens a WebSocket that reports changes to the organizer or a member.
///
/// The client's first text message is the bare secret, within 5 s. The server answers `ready`,
/// then sends `changed`, `drawn` and `heartbeat`. For a released claim or a deleted group it sends
/// `changed` and closes. A refusal closes with code 4000 + the HTTP status, and the `ErrorCode` as
/// the reason.
#[utoipa::path(
    operation_id = "streamGroupEvents",
    security(()),
    responses((status = SWITCHING_PROTOCOLS, description = "A stream of events", body = GroupEvent)),
)]
#[get("/groups/{id}/events")]
pub async fn stream_group_events(
    group_id: Path<Uuid>,
    request: HttpRequest,
    payload: Payload,
    context: Data<SocketContext>,
) -> ApiResult<HttpResponse> {
    let (response, session, messages) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
    rt::spawn(EventSocket::new(*group_id, session, messages).run(context.into_inner()));
    Ok(response)
}
