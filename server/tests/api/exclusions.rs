use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

/// Returns the group after Ben and Cleo are excluded.
async fn exclude_ben_and_cleo(group: &TestGroup) -> Value {
    let pair = (group.ben.participant_id, group.cleo.participant_id);
    group.add_exclusions(&[pair]).await.expect_success()
}

async fn remove_exclusions(group: &TestGroup, exclusion_ids: Value) -> Reply {
    let body = json!({ "exclusionIds": exclusion_ids });
    group.organizer.post(&group.build_path("exclusions/remove"), &body).await
}

#[tokio::test]
async fn an_existing_pair_is_ignored_in_either_order() {
    let (_app, group) = TestApp::start_with_group().await;
    let (ben_id, cleo_id) = (group.ben.participant_id, group.cleo.participant_id);
    let first = exclude_ben_and_cleo(&group).await;

    let second =
        group.add_exclusions(&[(cleo_id, ben_id), (ben_id, cleo_id)]).await.expect_success();

    assert_eq!(pluck_field(&second["exclusions"], "aId"), json!([ben_id]));
    assert_eq!(second, first);
}

#[tokio::test]
async fn a_pair_of_one_participant_is_refused() {
    let (_app, group) = TestApp::start_with_group().await;
    let ben_id = group.ben.participant_id;

    group.add_exclusions(&[(ben_id, ben_id)]).await.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn an_unknown_participant_refuses_the_batch() {
    let (_app, group) = TestApp::start_with_group().await;
    let ben_id = group.ben.participant_id;
    let pairs = [(ben_id, group.cleo.participant_id), (ben_id, Uuid::new_v4())];

    let error = group.add_exclusions(&pairs).await.expect_error(404, "participant_not_found");

    assert_eq!(error["field"], "exclusions[1].bId");
    assert_eq!(group.fetch().await["exclusions"], json!([]));
}

#[tokio::test]
async fn an_id_of_another_pair_is_refused() {
    let (_app, group) = TestApp::start_with_group().await;
    let mut exclusions = exclude_ben_and_cleo(&group).await["exclusions"].take();
    exclusions[0]["bId"] = json!(group.dev.participant_id);

    let body = json!({ "exclusions": exclusions });
    let reply = group.organizer.post(&group.build_path("exclusions"), &body).await;

    assert_eq!(reply.expect_error(400, "invalid_request")["field"], "exclusions[0].id");
}

#[tokio::test]
async fn remove_deletes_known_ids_and_ignores_others() {
    let (_app, group) = TestApp::start_with_group().await;
    let stored = exclude_ben_and_cleo(&group).await;

    let reply =
        remove_exclusions(&group, json!([stored["exclusions"][0]["id"], Uuid::new_v4()])).await;

    assert_eq!(reply.expect_success()["exclusions"], json!([]));
}

#[tokio::test]
async fn deleting_a_participant_deletes_their_exclusions() {
    let (_app, group) = TestApp::start_with_group().await;
    exclude_ben_and_cleo(&group).await;

    let stored = group.delete_participant(group.cleo.participant_id).await.expect_success();

    assert_eq!(stored["exclusions"], json!([]));
}

#[tokio::test]
async fn exclusions_are_frozen_after_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    group.draw().await;

    let pair = (group.ben.participant_id, group.dev.participant_id);
    group.add_exclusions(&[pair]).await.expect_error(409, "group_frozen");
    remove_exclusions(&group, json!([])).await.expect_error(409, "group_frozen");
}

#[tokio::test]
async fn a_group_holds_at_most_10000_exclusions() {
    let (_app, group) = TestApp::start_with_group().await;
    let ids = group.add_guests(200).await;
    let (left, right) = ids.split_at(100);
    let pairs: Vec<_> =
        left.iter().flat_map(|&a_id| right.iter().map(move |&b_id| (a_id, b_id))).collect();

    let stored = group.add_exclusions(&pairs).await.expect_success();

    assert_eq!(stored["exclusions"].as_array().unwrap().len(), 10_000);
    group.add_exclusions(&[(left[0], left[1])]).await.expect_error(422, "limit_exceeded");
}
