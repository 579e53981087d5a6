//! The scheduled deletion of expired groups and unreferenced photo files.

use std::time::Duration;

use sqlx::postgres::PgConnectOptions;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::database::Database;
use crate::error::ApiResult;
use crate::live::{Change, publish_change};
use crate::photo_storage::{PURGE_BATCH_SIZE, PhotoStorage};
use crate::store::groups;

pub const GROUP_BATCH_SIZE: usize = 100;
const BATCH_TIMEOUT: Duration = Duration::from_secs(60);

/// Safe to run on any number of instances at once: each batch skips rows that another has locked.
#[derive(Clone)]
pub struct Sweeper {
    database: Database,
    photo_storage: PhotoStorage,
}

#[derive(Debug, Default, PartialEq)]
pub struct SweepReport {
    pub group_count: usize,
    pub photo_count: usize,
}

impl Sweeper {
    pub fn new(options: PgConnectOptions, photo_storage: PhotoStorage) -> Self {
        Self { database: Database::new(options, 1, BATCH_TIMEOUT), photo_storage }
    }

    /// `schedule` is a cron expression with six fields, seconds first.
    pub async fn start_schedule(self, schedule: &str) -> Result<JobScheduler, JobSchedulerError> {
        let job = Job::new_async(schedule, move |_, _| {
            let sweeper = self.clone();
            Box::pin(async move {
                match sweeper.sweep().await {
                    Ok(report) if report == SweepReport::default() => {}
                    Ok(report) => tracing::info!(?report, "sweep finished"),
                    Err(error) => tracing::warn!(%error, "sweep failed"),
                }
            })
        })?;
        let scheduler = JobScheduler::new().await?;
        scheduler.add(job).await?;
        scheduler.start().await?;
        Ok(scheduler)
    }

    /// Deletes everything that is due, one transaction a batch.
    pub async fn sweep(&self) -> ApiResult<SweepReport> {
        let mut report = SweepReport::default();
        loop {
            let group_count = self.delete_group_batch().await?;
            let photo_count = self.delete_photo_batch().await?;
            report.group_count += group_count;
            report.photo_count += photo_count;
            if group_count < GROUP_BATCH_SIZE && photo_count < PURGE_BATCH_SIZE {
                return Ok(report);
            }
        }
    }

    async fn delete_group_batch(&self) -> ApiResult<usize> {
        self.database
            .run_transaction(async |connection| {
                let group_ids = groups::delete_expired_groups(connection, GROUP_BATCH_SIZE).await?;
                for &group_id in &group_ids {
                    publish_change(connection, group_id, Change::Access).await?;
                }
                Ok(group_ids.len())
            })
            .await
    }

    async fn delete_photo_batch(&self) -> ApiResult<usize> {
        let photo_storage = self.photo_storage.clone();
        self.database
            .run_transaction(async move |connection| {
                photo_storage.purge_batch(connection, None).await
            })
            .await
    }
}
