use reqwest::Method;
use reqwest::multipart::Form;
use serde_json::json;
use sqlx::Executor;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use crate::support::*;

const MAX_PHOTO_BYTES: usize = 150 * 1024;
const SWEEP_EVERY_SECOND: (&str, &str) = ("SWEEP_SCHEDULE", "* * * * * *");

/// A valid image followed by padding, which decoders ignore.
fn encode_jpeg_of_size(byte_count: usize) -> Vec<u8> {
    let mut bytes = encode_jpeg(64, 64);
    bytes.resize(byte_count, 0);
    bytes
}

#[tokio::test]
async fn a_photo_is_stored_under_its_id_and_served_privately() {
    let (app, group) = TestApp::start_with_group().await;
    let jpeg = encode_jpeg(512, 512);

    let uploaded =
        group.ben.upload_photo(group.ben.participant_id, jpeg.clone()).await.expect_success();

    let photo_id = uploaded["photoId"].as_str().unwrap();
    assert_eq!(app.database.list_photo_files(), [format!("{photo_id}.jpg")]);
    let reply = group.cleo.get(&format!("/photos/{photo_id}")).await;
    assert_eq!(reply.bytes, jpeg);
    assert_eq!(reply.headers["content-type"], "image/jpeg");
    assert_eq!(reply.headers["cache-control"], "private");
}

#[tokio::test]
async fn the_organizer_edits_the_photo_of_an_unclaimed_participant() {
    let (_app, group) = TestApp::start_with_group().await;
    let guest_id = group.add_guests(1).await[0];

    let uploaded = group.organizer.upload_photo(guest_id, encode_jpeg(8, 8)).await.expect_success();

    assert_eq!(group.fetch().await["participants"][4]["photoId"], uploaded["photoId"]);
    group.ben.upload_photo(guest_id, encode_jpeg(8, 8)).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn anything_but_a_complete_jpeg_within_512_px_is_refused() {
    let (app, group) = TestApp::start_with_group().await;
    let jpeg = encode_jpeg(256, 256);
    let cases = [
        ("too wide", encode_jpeg(513, 8)),
        ("too high", encode_jpeg(8, 513)),
        ("truncated", jpeg[..jpeg.len() / 2].to_vec()),
        ("header only", jpeg[..200].to_vec()),
        ("PNG", b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR".to_vec()),
        ("empty", Vec::new()),
    ];

    for (description, bytes) in cases {
        let reply = group.ben.upload_photo(group.ben.participant_id, bytes).await;
        assert_eq!(reply.get_outcome(), "invalid_photo", "{description}");
    }

    assert!(app.database.list_photo_files().is_empty());
}

#[tokio::test]
async fn a_photo_holds_at_most_150_kb() {
    let (_app, group) = TestApp::start_with_group().await;
    let upload = |size| group.ben.upload_photo(group.ben.participant_id, encode_jpeg_of_size(size));

    upload(MAX_PHOTO_BYTES).await.expect_success();
    let error = upload(MAX_PHOTO_BYTES + 1).await.expect_error(413, "payload_too_large");

    assert!(error["message"].as_str().unwrap().contains("153600"));
}

#[tokio::test]
async fn an_oversized_upload_is_refused_before_its_body_ends() {
    let (app, group) = TestApp::start_with_group().await;
    let mut stream =
        TcpStream::connect(app.server.url.trim_start_matches("http://")).await.unwrap();
    let head = format!(
        "PUT {} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 100000000\r\n\r\n\
         --b\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\n",
        group.ben.build_own_path("photo"),
        group.ben.secret,
    );

    stream.write_all(&[head.into_bytes(), vec![0; MAX_PHOTO_BYTES + 1000]].concat()).await.unwrap();

    let mut status_line = [0; 12];
    tokio::time::timeout(WAIT_TIMEOUT, stream.read_exact(&mut status_line)).await.unwrap().unwrap();
    assert_eq!(&status_line, b"HTTP/1.1 413");
}

#[tokio::test]
async fn a_body_without_the_photo_field_is_refused() {
    let (_app, group) = TestApp::start_with_group().await;
    let build_request = || group.ben.build_request(Method::PUT, &group.ben.build_own_path("photo"));

    for request in [
        build_request().multipart(Form::new().text("image", "text")),
        build_request().json(&json!({ "photo": "text" })),
        build_request().header("content-type", "multipart/form-data; boundary=b").body("--b\r\n"),
    ] {
        assert_eq!(
            Reply::receive(request).await.expect_error(400, "invalid_request")["field"],
            "photo"
        );
    }
}

#[tokio::test]
async fn replacing_a_photo_deletes_the_previous_file() {
    let (app, group) = TestApp::start_with_group().await;
    let first_id = group.ben.upload_own_photo().await;

    let second_id = group.ben.upload_own_photo().await;

    assert_eq!(app.database.list_photo_files(), [format!("{second_id}.jpg")]);
    group.ben.get(&format!("/photos/{first_id}")).await.expect_error(404, "photo_not_found");
}

#[tokio::test]
async fn deleting_a_photo_a_participant_or_the_group_deletes_the_files() {
    let (app, group) = TestApp::start_with_group().await;
    for phone in [&group.ben, &group.cleo, &group.dev] {
        phone.upload_own_photo().await;
    }

    group.ben.delete(&group.ben.build_own_path("photo")).await.expect_success();
    assert_eq!(app.database.list_photo_files().len(), 2);
    group.delete_participant(group.cleo.participant_id).await.expect_success();
    assert_eq!(app.database.list_photo_files().len(), 1);
    group.organizer.delete(&group.path).await.expect_success();
    assert_eq!(app.database.list_photo_files().len(), 0);
}

/// Replaces Ben's photo, and kills the server when the upload reaches `trigger_event`. Then checks
/// that the next instance deletes the unreferenced file and keeps the referenced one.
async fn crash_during_replacement(trigger_event: &str) {
    let (TestApp { server, database }, group) = TestApp::start_with_group().await;
    group.ben.upload_own_photo().await;
    let mut lock_holder = database.connect().await;
    lock_holder.execute("SELECT pg_advisory_lock(1)").await.unwrap();
    database
        .execute(&format!(
            "CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
                 AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
             CREATE TRIGGER pause {trigger_event} EXECUTE FUNCTION wait_for_lock()"
        ))
        .await;
    let waiting_sessions =
        "pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'";

    tokio::select! {
        _ = group.ben.upload_own_photo() => panic!("the upload was not paused"),
        () = wait_until("the upload is paused", async || database.count_rows(waiting_sessions).await == 1) => {}
    }
    drop(server);
    drop(lock_holder);

    assert_eq!(database.list_photo_files().len(), 2);
    database.execute("UPDATE photo_deletions SET due_at = due_at - interval '10 minutes'").await;
    let server = TestServer::start(&database, &[SWEEP_EVERY_SECOND]).await;
    wait_until("the queue is empty", async || database.count_rows("photo_deletions").await == 0)
        .await;
    let stored = group.ben.with_server(&server.url).get(&group.path).await.expect_success();
    let photo_id = stored["participants"][1]["photoId"].as_str().unwrap();
    assert_eq!(database.list_photo_files(), [format!("{photo_id}.jpg")]);
}

#[tokio::test]
async fn a_crash_between_the_write_and_the_commit_leaves_no_file_behind() {
    crash_during_replacement("AFTER UPDATE ON participants").await;
}

#[tokio::test]
async fn a_crash_between_the_commit_and_the_deletion_leaves_no_file_behind() {
    crash_during_replacement(
        "AFTER DELETE ON photo_deletions FOR EACH ROW WHEN (OLD.due_at <= now())",
    )
    .await;
}
