use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

async fn mark_seen(phone: &Phone, draw_id: &Value) {
    phone.put(&phone.build_own_path("seen"), &json!({ "drawId": draw_id })).await.expect_success();
}

async fn assert_not_drawn(app: &TestApp, group: &TestGroup) {
    assert_eq!(group.fetch().await["status"], "setup");
    assert_eq!(app.database.count_rows("assignments").await, 0);
}

#[tokio::test]
async fn a_giver_gets_the_receiver_with_photo_and_wishes() {
    let (_app, group) = TestApp::start_with_group().await;
    let draw_id = group.draw().await;
    let photo_id = group.cleo.upload_own_photo().await;
    group.cleo.set_wishes(&["Tea"]).await.expect_success();

    let reply = group.get_assignment(&group.ben).await;

    assert_eq!(reply.headers["cache-control"], "no-store");
    let receiver = json!({
        "id": group.cleo.participant_id, "name": "Cleo", "photoId": photo_id, "wishItems": ["Tea"],
    });
    assert_eq!(reply.expect_success(), json!({ "drawId": draw_id, "receiver": receiver }));
}

#[tokio::test]
async fn the_draw_response_differs_only_in_status_id_and_time() {
    let (_app, group) = TestApp::start_with_group().await;
    let mut expected = group.fetch().await;
    let body = build_draw_body(&group.list_participant_ids());

    let drawn = group.submit_draw(&body).await.expect_success();

    expected["status"] = json!("drawn");
    expected["drawId"] = body["drawId"].clone();
    expected["drawnAt"] = json!(drawn["drawnAt"].as_str().unwrap());
    assert_eq!(drawn, expected);
}

#[tokio::test]
async fn there_is_no_assignment_before_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;

    group.get_assignment(&group.ben).await.expect_error(409, "not_drawn");
}

#[tokio::test]
async fn a_batch_that_is_not_a_derangement_is_refused_whole() {
    let (app, group) = TestApp::start_with_group().await;
    let mut ids = group.list_participant_ids();
    ids.push(Uuid::new_v4());
    let cases: [(&str, &[(usize, usize)]); 6] = [
        ("self-match", &[(0, 1), (1, 2), (2, 0), (3, 3)]),
        ("repeated receiver", &[(0, 1), (1, 2), (2, 1), (3, 0)]),
        ("repeated giver", &[(0, 1), (0, 2), (2, 3), (3, 0)]),
        ("receiver who does not give", &[(0, 1), (1, 2), (2, 3), (3, 4)]),
        ("two assignments", &[(0, 1), (1, 0)]),
        ("no assignments", &[]),
    ];

    for (description, pairs) in cases {
        let mut body = build_draw_body(&[]);
        body["assignments"] = pairs
            .iter()
            .map(|&(giver, receiver)| json!({ "id": Uuid::new_v4(), "giverId": ids[giver], "receiverId": ids[receiver] }))
            .collect();
        assert_eq!(group.submit_draw(&body).await.get_outcome(), "invalid_draw", "{description}");
    }

    assert_not_drawn(&app, &group).await;
}

#[tokio::test]
async fn a_batch_for_other_participants_is_refused_whole() {
    let (app, group) = TestApp::start_with_group().await;
    let ids = group.list_participant_ids();
    let unknown = [Uuid::new_v4()];

    for cycle in [ids[..3].to_vec(), [&ids[..3], &unknown].concat(), [&ids[..], &unknown].concat()]
    {
        group.submit_draw(&build_draw_body(&cycle)).await.expect_error(409, "group_changed");
    }

    assert_not_drawn(&app, &group).await;
}

#[tokio::test]
async fn a_batch_that_violates_an_exclusion_in_either_direction_is_refused_whole() {
    let (app, group) = TestApp::start_with_group().await;
    let mut cycle = group.list_participant_ids();
    group.add_exclusions(&[(cycle[1], cycle[2])]).await.expect_success();

    group.submit_draw(&build_draw_body(&cycle)).await.expect_error(409, "group_changed");
    cycle.reverse();
    group.submit_draw(&build_draw_body(&cycle)).await.expect_error(409, "group_changed");

    assert_not_drawn(&app, &group).await;
}

#[tokio::test]
async fn unclaimed_participants_need_the_explicit_flag() {
    let (_app, group) = TestApp::start_with_group().await;
    let cycle = [group.list_participant_ids(), group.add_guests(296).await].concat();
    let mut body = build_draw_body(&cycle);

    group.submit_draw(&body).await.expect_error(409, "unclaimed_participants");

    body["allowUnclaimed"] = json!(true);
    assert_eq!(group.submit_draw(&body).await.expect_success()["status"], "drawn");
}

#[tokio::test]
async fn a_late_retry_does_not_undo_a_redraw() {
    let (_app, group) = TestApp::start_with_group().await;
    let first = build_draw_body(&group.list_participant_ids());
    group.submit_draw(&first).await.expect_success();
    let redraw_id = group.redraw(&first["drawId"]).await;

    group.submit_draw(&first).await.expect_error(409, "stale_draw");

    assert_eq!(group.fetch().await["drawId"], redraw_id);
}

#[tokio::test]
async fn a_repeated_draw_id_keeps_the_stored_assignments() {
    let (_app, group) = TestApp::start_with_group().await;
    let mut cycle = group.list_participant_ids();
    cycle.reverse();
    let mut body = build_draw_body(&cycle);
    body["drawId"] = group.draw().await;

    group.submit_draw(&body).await.expect_success();

    assert_eq!(group.get_assignment(&group.ben).await.expect_success()["receiver"]["name"], "Cleo");
}

#[tokio::test]
async fn seen_belongs_to_one_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    let list_seen_flags = async || pluck_field(&group.fetch().await["participants"], "seen");
    let first_draw_id = group.draw().await;
    mark_seen(&group.ben, &first_draw_id).await;
    assert_eq!(list_seen_flags().await, json!([false, true, false, false]));

    group.redraw(&first_draw_id).await;
    mark_seen(&group.cleo, &first_draw_id).await;

    assert_eq!(list_seen_flags().await, json!([false, false, false, false]));
}
