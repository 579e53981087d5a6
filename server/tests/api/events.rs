use serde_json::json;
use uuid::Uuid;

use crate::support::*;

/// Returns the server that `group` was not created on, and Ben's socket on it. That instance
/// started after the group's creation, so no earlier event can still arrive.
async fn subscribe_on_second_instance(app: &TestApp, group: &TestGroup) -> (TestServer, Socket) {
    let server = TestServer::start(&app.database, &[]).await;
    let socket = Socket::subscribe(&group.ben.with_server(&server.url), group.id).await;
    (server, socket)
}

#[tokio::test]
async fn every_visible_change_reaches_another_instance() {
    let (app, group) = TestApp::start_with_group().await;
    let (_server, mut socket) = subscribe_on_second_instance(&app, &group).await;
    let mut expect_change = async |reply: Reply| {
        reply.expect_success();
        assert_eq!(socket.receive_event().await, "changed");
    };
    let (organizer, eva, finn) = (&group.organizer, app.create_phone(), app.create_phone());
    let eva_path = group.build_path(&format!("participants/{}", eva.participant_id));
    let request_id = Uuid::new_v4();
    let request_path = group.build_path(&format!("join-requests/{request_id}"));
    let removal = json!({ "exclusionIds": [Uuid::new_v4()] });

    expect_change(organizer.patch(&group.path, &build_details_body()).await).await;
    expect_change(group.add_participant(eva.participant_id, "Eva").await).await;
    expect_change(organizer.patch(&eva_path, &json!({ "name": "Eve" })).await).await;
    expect_change(group.claim(&eva, eva.participant_id).await).await;
    expect_change(eva.upload_photo(eva.participant_id, encode_jpeg(8, 8)).await).await;
    expect_change(eva.delete(&eva.build_own_path("photo")).await).await;
    expect_change(group.add_exclusions(&[(eva.participant_id, group.ben.participant_id)]).await)
        .await;
    expect_change(organizer.post(&group.build_path("exclusions/remove"), &removal).await).await;
    expect_change(eva.release(&eva, "leave").await).await;
    expect_change(organizer.delete(&eva_path).await).await;
    expect_change(group.ask_to_join(&finn, request_id, "Finn").await).await;
    expect_change(organizer.put(&request_path, &json!({ "decision": "declined" })).await).await;
    expect_change(finn.delete(&request_path).await).await;
}

#[tokio::test]
async fn a_draw_sends_changed_and_then_drawn_to_another_instance() {
    let (app, group) = TestApp::start_with_group().await;
    let (_server, mut socket) = subscribe_on_second_instance(&app, &group).await;

    group.draw().await;

    assert_eq!(socket.receive_event().await, "changed");
    assert_eq!(socket.receive_event().await, "drawn");
}

#[tokio::test]
async fn wish_edits_refused_writes_and_other_groups_send_no_event() {
    let (app, group) = TestApp::start_with_group().await;
    let (_server, mut socket) = subscribe_on_second_instance(&app, &group).await;

    group.cleo.set_wishes(&["Tea"]).await.expect_success();
    group.add_participant(Uuid::new_v4(), "Ben").await.expect_error(409, "duplicate_name");
    TestGroup::create(&app.server.url).await.draw().await;

    // Events arrive in order, so anything sent above would precede the two events of this draw.
    group.draw().await;
    assert_eq!([socket.receive_event().await, socket.receive_event().await], ["changed", "drawn"]);
}

#[tokio::test]
async fn a_released_phone_gets_changed_and_is_disconnected() {
    let (app, group) = TestApp::start_with_group().await;
    let (_server, mut socket) = subscribe_on_second_instance(&app, &group).await;

    group.organizer.release(&group.ben, "newPhone").await.expect_success();

    assert_eq!(socket.receive_event().await, "changed");
    assert_eq!(socket.receive_event().await, "close 4403 claim_revoked");
}

#[tokio::test]
async fn the_phone_of_a_deleted_participant_is_disconnected() {
    let (_app, group) = TestApp::start_with_group().await;
    let mut socket = Socket::subscribe(&group.ben, group.id).await;

    group.delete_participant(group.ben.participant_id).await.expect_success();

    assert_eq!(socket.skip_changes().await, "close 4403 claim_revoked");
}

#[tokio::test]
async fn a_deleted_group_sends_changed_and_disconnects() {
    let (app, group) = TestApp::start_with_group().await;
    let (_server, mut socket) = subscribe_on_second_instance(&app, &group).await;

    group.organizer.delete(&group.path).await.expect_success();

    assert_eq!(socket.receive_event().await, "changed");
    assert_eq!(socket.receive_event().await, "close 4404 group_not_found");
}

#[tokio::test]
async fn an_idle_socket_that_answers_pings_keeps_getting_heartbeats() {
    let (app, group) = TestApp::start_with_group().await;
    let server = TestServer::start(&app.database, &[("HEARTBEAT_INTERVAL_SECONDS", "1")]).await;
    let mut socket = Socket::subscribe(&group.ben.with_server(&server.url), group.id).await;

    for _ in 0..5 {
        assert_eq!(socket.receive_message().await, "heartbeat");
    }
}

#[tokio::test]
async fn a_socket_that_answers_no_ping_is_disconnected() {
    let app = TestApp::start_with(&[("HEARTBEAT_INTERVAL_SECONDS", "1")]).await;
    let group = TestGroup::create(&app.server.url).await;
    let mut socket = Socket::subscribe(&group.ben, group.id).await;

    // Reads below the WebSocket layer, which would answer the pings.
    let mut sink = tokio::io::sink();
    let read_to_end = tokio::io::copy(socket.0.get_mut(), &mut sink);

    assert!(tokio::time::timeout(WAIT_TIMEOUT, read_to_end).await.is_ok());
}
