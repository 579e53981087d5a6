//! Photo files in the directory that all instances share.

use std::io;
use std::path::{Path, PathBuf};

use sqlx::PgConnection;
use tokio::fs;
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use crate::database::Database;
use crate::domain::Jpeg;
use crate::error::{ApiError, ApiResult};
use crate::store::photos;

/// Exceeds the participant limit, so that one batch covers a whole group.
pub const PURGE_BATCH_SIZE: usize = 500;

const FINAL_EXTENSION: &str = "jpg";
const TEMPORARY_EXTENSION: &str = "tmp";

#[derive(Clone)]
pub struct PhotoStorage {
    directory: PathBuf,
}

impl PhotoStorage {
    /// Creates `directory` if it is missing and checks that it is writable.
    pub async fn open(directory: &Path) -> io::Result<Self> {
        fs::create_dir_all(directory).await?;
        let storage = Self { directory: directory.to_owned() };
        let probe_path = storage.build_path(Uuid::new_v4(), TEMPORARY_EXTENSION);
        fs::write(&probe_path, []).await?;
        fs::remove_file(&probe_path).await?;
        Ok(storage)
    }

    /// Writes a temporary file and renames it, so that a reader never sees a partial photo.
    pub async fn write_photo(&self, photo_id: Uuid, jpeg: &Jpeg) -> io::Result<()> {
        let temporary_path = self.build_path(photo_id, TEMPORARY_EXTENSION);
        let mut file = fs::File::create_new(&temporary_path).await?;
        file.write_all(jpeg.as_bytes()).await?;
        // `sync_all` alone would discard the error of a write that is still in progress.
        file.flush().await?;
        file.sync_all().await?;
        fs::rename(&temporary_path, self.build_path(photo_id, FINAL_EXTENSION)).await
    }

    pub async fn read_photo(&self, photo_id: Uuid) -> io::Result<Option<Vec<u8>>> {
        ignore_not_found(fs::read(self.build_path(photo_id, FINAL_EXTENSION)).await)
    }

    /// Deletes the files that a committed change to the group left unreferenced. A failure does
    /// not fail the request: the entries stay queued for the sweeper.
    pub async fn purge_group(&self, database: &Database, group_id: Uuid) {
        let result = database
            .run_transaction(async |connection| self.purge_batch(connection, Some(group_id)).await)
            .await;
        if let Err(error) = result {
            tracing::warn!(%group_id, %error, "photo deletion deferred to the sweeper");
        }
    }

    /// Deletes one batch of queued files and returns its size. `connection` must be in a
    /// transaction, so that the entries survive a failure.
    pub async fn purge_batch(
        &self,
        connection: &mut PgConnection,
        group_id: Option<Uuid>,
    ) -> ApiResult<usize> {
        let photo_ids = photos::dequeue_deletions(connection, group_id, PURGE_BATCH_SIZE).await?;
        for &photo_id in &photo_ids {
            for extension in [TEMPORARY_EXTENSION, FINAL_EXTENSION] {
                let path = self.build_path(photo_id, extension);
                ignore_not_found(fs::remove_file(path).await).map_err(ApiError::internal)?;
            }
        }
        Ok(photo_ids.len())
    }

    fn build_path(&self, photo_id: Uuid, extension: &str) -> PathBuf {
        self.directory.join(format!("{photo_id}.{extension}"))
    }
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        other => other.map(Some),
    }
}
