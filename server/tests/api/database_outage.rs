use std::time::{Duration, Instant};

use crate::support::*;

/// A group whose phones use an instance that reaches PostgreSQL through a proxy.
struct Fixture {
    server: TestServer,
    proxy: DatabaseProxy,
    group: TestGroup,
    database: TestDatabase,
}

impl Fixture {
    async fn create() -> Self {
        let database = TestDatabase::create().await;
        let proxy = DatabaseProxy::start(&database.url).await;
        let server = TestServer::start(&database, &[("DATABASE_URL", proxy.url.as_str())]).await;
        let group = TestGroup::create(&server.url).await;
        Self { server, proxy, group, database }
    }
}

async fn assert_unavailable_then_recovered(outage: ProxyMode) {
    let fixture = Fixture::create().await;
    let group = &fixture.group;
    fixture.proxy.set_mode(outage).await;

    let started_at = Instant::now();
    let replies = tokio::join!(
        group.ben.get("/health"),
        group.cleo.get(&group.path),
        group.dev.set_wishes(&["Tea"]),
        group.organizer.delete(&group.path),
    );

    assert!(started_at.elapsed() < Duration::from_secs(3), "took {:?}", started_at.elapsed());
    for reply in <[Reply; 4]>::from(replies) {
        let error = reply.expect_error(503, "service_unavailable");
        assert_eq!(error["message"], "the database is unavailable");
    }
    fixture.proxy.set_mode(ProxyMode::Forward).await;
    wait_until("a read succeeds", async || group.ben.get(&group.path).await.status == 200).await;
}

#[tokio::test]
async fn a_stopped_database_gives_503_within_3_seconds_and_the_server_recovers() {
    assert_unavailable_then_recovered(ProxyMode::Disconnect).await;
}

#[tokio::test]
async fn a_silent_database_gives_503_within_3_seconds_and_the_server_recovers() {
    assert_unavailable_then_recovered(ProxyMode::Stall).await;
}

async fn assert_events_resume(outage: ProxyMode) {
    let Fixture { server, proxy, mut group, database } = Fixture::create().await;
    let healthy_server = TestServer::start(&database, &[]).await;
    group.organizer = group.organizer.with_server(&healthy_server.url);
    let mut member_socket = Socket::subscribe(&group.ben, group.id).await;
    let mut released_socket = Socket::subscribe(&group.cleo, group.id).await;

    proxy.set_mode(outage).await;
    group.organizer.release(&group.cleo, "newPhone").await.expect_success();
    proxy.set_mode(ProxyMode::Forward).await;

    // The release's own notification was lost, so these follow from the reconnect.
    assert_eq!(member_socket.receive_event().await, "changed");
    assert_eq!(released_socket.skip_changes().await, "close 4403 claim_revoked");
    assert!(server.read_log().contains("listener reconnected"));
    let mut draw = build_draw_body(&group.list_participant_ids());
    draw["allowUnclaimed"] = true.into();
    group.submit_draw(&draw).await.expect_success();
    assert_eq!(member_socket.skip_changes().await, "drawn");
}

#[tokio::test]
async fn events_resume_after_the_database_connection_closes() {
    assert_events_resume(ProxyMode::Disconnect).await;
}

#[tokio::test]
async fn events_resume_after_the_database_connection_goes_silent() {
    assert_events_resume(ProxyMode::Stall).await;
}
