//! Settings, start-up and shutdown of the binary.

use std::process::Command;

use reqwest::Method;
use sqlx::Executor;

use crate::support::*;

/// Returns the standard error of a server that exits with a failure.
async fn run_failing_server(database: &TestDatabase, settings: &[(&str, &str)]) -> String {
    let mut command = TestServer::create_command(database, settings);
    let output = tokio::task::spawn_blocking(move || command.output()).await.unwrap().unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

async fn get_allowed_origin(app: &TestApp, origin: &str) -> Option<String> {
    let request =
        app.create_phone().build_request(Method::GET, "/groups/42").header("origin", origin);
    let reply = Reply::receive(request).await;
    Some(reply.headers.get("access-control-allow-origin")?.to_str().unwrap().to_owned())
}

#[tokio::test]
async fn an_invalid_setting_stops_the_start_and_is_named() {
    let database = TestDatabase::create().await;
    let file = tempfile::NamedTempFile::new().unwrap();
    let cases = [
        ("PORT", "http"),
        ("CORS_ALLOWED_ORIGINS", "https://app.example/path"),
        ("TRUSTED_PROXIES", "proxy.example"),
        ("WRONG_JOIN_CODES_PER_MINUTE", "0"),
        ("HEARTBEAT_INTERVAL_SECONDS", "26"),
        ("SWEEP_SCHEDULE", "hourly"),
        ("PHOTO_DIRECTORY", file.path().to_str().unwrap()),
    ];

    for (name, value) in cases {
        let message = run_failing_server(&database, &[(name, value)]).await;
        assert!(message.contains(name), "{message}");
    }
}

#[tokio::test]
async fn an_invalid_database_url_is_reported_without_its_password() {
    let database = TestDatabase::create().await;

    let message = run_failing_server(&database, &[("DATABASE_URL", "user:hunter2@/name")]).await;

    assert!(message.contains("DATABASE_URL") && !message.contains("hunter2"), "{message}");
}

#[tokio::test]
async fn an_unreachable_database_stops_the_start_with_one_line() {
    let database = TestDatabase::create().await;
    let proxy = DatabaseProxy::start(&database.url).await;
    proxy.set_mode(ProxyMode::Disconnect).await;

    let message = run_failing_server(&database, &[("DATABASE_URL", proxy.url.as_str())]).await;

    assert_eq!(message.lines().count(), 1, "{message}");
    assert!(message.contains("start PostgreSQL or set DATABASE_URL"), "{message}");
}

#[tokio::test]
async fn two_instances_can_migrate_an_empty_database_at_once() {
    let database = TestDatabase::create().await;

    let (first, second) =
        tokio::join!(TestServer::start(&database, &[]), TestServer::start(&database, &[]));

    let group = TestGroup::create(&first.url).await;
    group.ben.with_server(&second.url).get(&group.path).await.expect_success();
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_closes_sockets_finishes_running_requests_and_exits_with_zero() {
    let (mut app, group) = TestApp::start_with_group().await;
    let mut socket = Socket::subscribe(&group.ben, group.id).await;
    let mut lock_holder = app.database.connect().await;
    lock_holder.execute("BEGIN; SELECT FROM groups FOR UPDATE").await.unwrap();
    let waiting_sessions =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

    let (reply, ()) = tokio::join!(group.ben.set_wishes(&["Tea"]), async {
        wait_until("the request is running", async || {
            app.database.count_rows(waiting_sessions).await == 1
        })
        .await;
        Command::new("kill").arg(app.server.process.id().to_string()).status().unwrap();
        assert_eq!(socket.skip_changes().await, "close 1001");
        lock_holder.execute("COMMIT").await.unwrap();
    });

    reply.expect_success();
    drop((socket, group));
    let process = &mut app.server.process;
    wait_until("the server exits", async || process.try_wait().unwrap().is_some()).await;
    assert!(process.wait().unwrap().success());
}

#[tokio::test]
async fn cors_is_off_by_default() {
    let app = TestApp::start().await;

    assert_eq!(get_allowed_origin(&app, "https://app.example").await, None);
}

#[tokio::test]
async fn cors_admits_only_the_configured_origins() {
    let origins = "https://app.example, https://preview.example:8443";
    let app = TestApp::start_with(&[("CORS_ALLOWED_ORIGINS", origins)]).await;

    for origin in origins.split(", ") {
        assert_eq!(get_allowed_origin(&app, origin).await.as_deref(), Some(origin));
    }
    assert_eq!(get_allowed_origin(&app, "https://other.example").await, None);
}
