use actix_multipart::{Multipart, MultipartError};
use actix_web::http::header::{self, ContentType};
use actix_web::web::{self, Data, Json, Path};
use actix_web::{HttpResponse, delete, get, put};
use futures_util::TryStreamExt;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::limits::MAX_PHOTO_BYTES;
use crate::domain::{Jpeg, SecretHash};
use crate::error::ErrorCode::{self, *};
use crate::error::{ApiError, ApiResult};
use crate::live::{Change, publish_change};
use crate::model::UploadedPhoto;
use crate::photo_storage::PhotoStorage;
use crate::store::{access, participants, photos};

const PHOTO_FIELD: &str = "photo";

/// A JPEG image of at most 512 px a side and 153,600 bytes.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
#[expect(dead_code, reason = "describes a streamed body in the OpenAPI document")]
struct JpegFile(Vec<u8>);

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes a streamed body in the OpenAPI document")]
struct UploadPhotoRequest {
    photo: JpegFile,
}

/// Replaces a participant's photo. The owner, or the organizer while the participant is unclaimed.
///
/// Each upload gets a new `photoId`.
#[utoipa::path(
    operation_id = "uploadPhoto",
    request_body(content = UploadPhotoRequest, content_type = "multipart/form-data"),
    responses((status = OK, description = "The id of the stored photo", body = UploadedPhoto)),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound, InvalidPhoto
    ]))),
)]
#[put("/participants/{id}/photo")]
pub async fn upload_photo(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    multipart: Multipart,
    database: Data<Database>,
    photo_storage: Data<PhotoStorage>,
) -> ApiResult<Json<UploadedPhoto>> {
    let participant_id = *participant_id;
    let bytes = read_photo_field(multipart).await?;
    // Authorizes before decoding, so that an unknown caller costs no CPU time and no disk space.
    let group_id = database
        .run_transaction(async |connection| {
            lock_as_photo_editor(connection, participant_id, secret).await
        })
        .await?;
    let jpeg = web::block(|| Jpeg::parse(bytes))
        .await
        .map_err(ApiError::internal)?
        .map_err(|reason| create_photo_error(InvalidPhoto, reason))?;

    let photo_id = Uuid::new_v4();
    database
        .run(async |connection| photos::reserve_photo(connection, group_id, photo_id).await)
        .await?;
    photo_storage.write_photo(photo_id, &jpeg).await.map_err(ApiError::internal)?;
    database
        .run_transaction(async |connection| {
            lock_as_photo_editor(connection, participant_id, secret).await?;
            photos::attach_photo(connection, participant_id, photo_id).await?;
            publish_change(connection, group_id, Change::Content).await
        })
        .await?;
    photo_storage.purge_group(&database, group_id).await;
    Ok(Json(UploadedPhoto { photo_id }))
}

/// Deletes a participant's photo. The owner, or the organizer while the participant is unclaimed.
#[utoipa::path(
    operation_id = "deletePhoto",
    responses((status = NO_CONTENT, description = "The participant has no photo")),
    extensions(("x-error-codes" = json!([
        Forbidden, ClaimRevoked, GroupNotFound, ParticipantNotFound
    ]))),
)]
#[delete("/participants/{id}/photo")]
pub async fn delete_photo(
    secret: SecretHash,
    participant_id: Path<Uuid>,
    database: Data<Database>,
    photo_storage: Data<PhotoStorage>,
) -> ApiResult<HttpResponse> {
    let group_id = database
        .run_transaction(async |connection| {
            let group_id = lock_as_photo_editor(connection, *participant_id, secret).await?;
            photos::detach_photo(connection, *participant_id).await?;
            publish_change(connection, group_id, Change::Content).await?;
            Ok(group_id)
        })
        .await?;
    photo_storage.purge_group(&database, group_id).await;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns a photo to the organizer or a member of its group.
#[utoipa::path(
    operation_id = "getPhoto",
    responses((status = OK, description = "The photo", body = JpegFile, content_type = "image/jpeg")),
    extensions(("x-error-codes" = json!([Forbidden, ClaimRevoked, PhotoNotFound]))),
)]
#[get("/photos/{id}")]
pub async fn get_photo(
    secret: SecretHash,
    photo_id: Path<Uuid>,
    database: Data<Database>,
    photo_storage: Data<PhotoStorage>,
) -> ApiResult<HttpResponse> {
    let create_not_found_error = || ApiError::new(PhotoNotFound, "the photo does not exist");
    let device = database
        .run(async |connection| photos::find_viewer(connection, *photo_id, secret).await)
        .await?;
    device.ok_or_else(create_not_found_error)?.require_member_or_organizer()?;
    let bytes = photo_storage.read_photo(*photo_id).await.map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok()
        .content_type(ContentType::jpeg())
        .insert_header((header::CACHE_CONTROL, "private"))
        .insert_header((header::VARY, "Authorization"))
        .body(bytes.ok_or_else(create_not_found_error)?))
}

/// Returns the id of the locked group.
async fn lock_as_photo_editor(
    connection: &mut PgConnection,
    participant_id: Uuid,
    secret: SecretHash,
) -> ApiResult<Uuid> {
    let access = access::lock_by_participant(connection, participant_id, secret).await?;
    access.device.require_member_or_organizer()?;
    let participant =
        participants::get_participant(connection, access.group_id, participant_id).await?;
    access.device.require_photo_editor(&participant)?;
    Ok(access.group_id)
}

/// Stops at the first chunk past the limit, where `Field::bytes` would drain the rest.
async fn read_photo_field(mut multipart: Multipart) -> ApiResult<Vec<u8>> {
    let convert_error = |error: MultipartError| create_photo_error(InvalidRequest, error);
    let mut field = multipart
        .try_next()
        .await
        .map_err(convert_error)?
        .filter(|field| field.name() == Some(PHOTO_FIELD))
        .ok_or_else(|| create_photo_error(InvalidRequest, "the first part must be named photo"))?;
    let mut bytes = Vec::new();
    while let Some(chunk) = field.try_next().await.map_err(convert_error)? {
        if bytes.len() + chunk.len() > MAX_PHOTO_BYTES {
            let message = format!("photo exceeds the limit of {MAX_PHOTO_BYTES} bytes");
            return Err(create_photo_error(PayloadTooLarge, message));
        }
        bytes.extend_from_slice(&chunk);
    }
    Ok(bytes)
}

fn create_photo_error(code: ErrorCode, reason: impl ToString) -> ApiError {
    ApiError::new(code, reason.to_string()).with_field(PHOTO_FIELD)
}
