use giftwink_server::photo_storage::PhotoStorage;
use giftwink_server::sweeper::{GROUP_BATCH_SIZE, SweepReport, Sweeper};
use sqlx::{AssertSqlSafe, Executor};
use uuid::Uuid;

use crate::support::*;

async fn expire_group(app: &TestApp, group: &TestGroup) {
    let sql = format!("UPDATE groups SET expires_at = now() WHERE id = '{}'", group.id);
    app.database.execute(&sql).await;
}

async fn create_sweeper(database: &TestDatabase) -> Sweeper {
    let photo_storage = PhotoStorage::open(database.photo_directory.path()).await.unwrap();
    Sweeper::new(database.url.as_str().parse().unwrap(), photo_storage)
}

/// Inserts expired groups that have one participant and one photo file each.
async fn insert_expired_groups(database: &TestDatabase, count: usize) {
    let sql = format!(
        "WITH expired AS (
             INSERT INTO groups (id, join_code, name, budget_cents, currency, exchange_date,
                                 reveal_style, created_at, expires_at)
             SELECT gen_random_uuid(), number, 'Expired', 0, 'EUR', now(), 'golden', now(), now()
             FROM generate_series(1, {count}) number
             RETURNING id
         )
         INSERT INTO participants (id, group_id, name, name_key, photo_id)
         SELECT id, id, 'Ana', 'ana', id FROM expired
         RETURNING photo_id"
    );
    let query = sqlx::query_scalar::<_, Uuid>(AssertSqlSafe(sql));
    for photo_id in query.fetch_all(&mut database.connect().await).await.unwrap() {
        std::fs::write(database.photo_directory.path().join(format!("{photo_id}.jpg")), [])
            .unwrap();
    }
}

#[tokio::test]
async fn an_expired_group_is_not_found_before_the_sweeper_runs() {
    let (app, group) = TestApp::start_with_group().await;
    let photo_path = format!("/photos/{}", group.ben.upload_own_photo().await);
    group.draw().await;

    expire_group(&app, &group).await;

    for reply in [
        group.ben.get(&group.path).await,
        group.ben.get(&format!("/groups/by-code/{}", group.join_code)).await,
        group.get_assignment(&group.ben).await,
        group.ben.get_wishes().await,
        group.claim(&group.ben, group.ben.participant_id).await,
        group.organizer.patch(&group.path, &build_details_body()).await,
    ] {
        reply.expect_error(404, "group_not_found");
    }
    group.ben.get(&photo_path).await.expect_error(404, "photo_not_found");
}

#[tokio::test]
async fn the_scheduled_sweeper_deletes_only_expired_groups_and_their_photos() {
    let app = TestApp::start_with(&[("SWEEP_SCHEDULE", "* * * * * *")]).await;
    let expired = TestGroup::create(&app.server.url).await;
    let active = TestGroup::create(&app.server.url).await;
    expired.ben.upload_own_photo().await;
    let active_photo_id = active.ben.upload_own_photo().await;

    expire_group(&app, &expired).await;

    wait_until("a file is deleted", async || app.database.list_photo_files().len() < 2).await;
    assert_eq!(app.database.list_photo_files(), [format!("{active_photo_id}.jpg")]);
    assert_eq!(app.database.count_rows("groups").await, 1);
}

#[tokio::test]
async fn a_sweep_closes_the_sockets_of_an_expired_group() {
    let (app, group) = TestApp::start_with_group().await;
    let mut socket = Socket::subscribe(&group.ben, group.id).await;
    expire_group(&app, &group).await;

    create_sweeper(&app.database).await.sweep().await.unwrap();

    assert_eq!(socket.skip_changes().await, "close 4404 group_not_found");
}

#[tokio::test]
async fn two_sweepers_delete_each_group_and_file_once() {
    let app = TestApp::start().await;
    let group_count = GROUP_BATCH_SIZE * 7 + 1;
    insert_expired_groups(&app.database, group_count).await;
    let sweepers = (create_sweeper(&app.database).await, create_sweeper(&app.database).await);

    let (first, second) = tokio::try_join!(sweepers.0.sweep(), sweepers.1.sweep()).unwrap();

    assert_eq!(first.group_count + second.group_count, group_count);
    assert_eq!(first.photo_count + second.photo_count, group_count);
    assert!(app.database.list_photo_files().is_empty());
}

#[tokio::test]
async fn a_sweep_skips_a_group_that_another_transaction_has_locked() {
    let app = TestApp::start().await;
    insert_expired_groups(&app.database, 3).await;
    let mut lock_holder = app.database.connect().await;
    lock_holder.execute("BEGIN; SELECT FROM groups LIMIT 1 FOR UPDATE").await.unwrap();

    let report = create_sweeper(&app.database).await.sweep().await.unwrap();

    assert_eq!(report, SweepReport { group_count: 2, photo_count: 2 });
}

#[tokio::test]
async fn a_sweep_keeps_the_file_of_a_running_upload_until_its_reservation_ends() {
    let app = TestApp::start().await;
    let sweeper = create_sweeper(&app.database).await;
    let id = Uuid::new_v4();
    std::fs::write(app.database.photo_directory.path().join(format!("{id}.tmp")), []).unwrap();
    let reservation = format!("INSERT INTO photo_deletions VALUES ('{id}', '{id}', 'infinity')");
    app.database.execute(&reservation).await;

    sweeper.sweep().await.unwrap();
    assert_eq!(app.database.list_photo_files().len(), 1);

    app.database.execute("UPDATE photo_deletions SET due_at = now()").await;
    sweeper.sweep().await.unwrap();
    assert_eq!(app.database.list_photo_files().len(), 0);
}
