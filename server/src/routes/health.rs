use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;

use crate::database::Database;
use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
struct Health {
    status: HealthStatus,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
enum HealthStatus {
    Ok,
}

/// Reports whether this instance can reach the database.
#[utoipa::path(
    operation_id = "getHealth",
    security(()),
    responses((status = OK, description = "The database is reachable", body = Health)),
)]
#[get("/health")]
pub async fn get_health(database: Data<Database>) -> ApiResult<Json<Health>> {
    database.run(async |connection| Ok(connection.ping().await?)).await?;
    Ok(Json(Health { status: HealthStatus::Ok }))
}
