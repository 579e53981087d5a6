use serde_json::json;
use uuid::Uuid;

use crate::support::*;

async fn rename_ben(group: &TestGroup, name: &str) -> Reply {
    let path = group.build_path(&format!("participants/{}", group.ben.participant_id));
    group.organizer.patch(&path, &json!({ "name": name })).await
}

#[tokio::test]
async fn participants_are_normalized_and_keep_their_insertion_order() {
    let (_app, group) = TestApp::start_with_group().await;
    let names = ["  Zoe\u{308}  M. ", "李明", "<b>"];
    let batch = names.iter().map(|name| json!({ "id": Uuid::new_v4(), "name": name })).collect();

    let stored = group.add_participants(batch).await.expect_success();

    let expected = json!(["Ana", "Ben", "Cleo", "Dev", "Zoë M.", "李明", "<b>"]);
    assert_eq!(pluck_field(&stored["participants"], "name"), expected);
}

#[tokio::test]
async fn a_duplicate_name_refuses_the_batch_and_names_the_existing_participant() {
    let (_app, group) = TestApp::start_with_group().await;
    let before = group.add_participant(Uuid::new_v4(), "José").await.expect_success();
    let batch = json!([
        { "id": Uuid::new_v4(), "name": "Eva" },
        { "id": Uuid::new_v4(), "name": "JOSE\u{301} " },
    ]);

    let error = group.add_participants(batch).await.expect_error(409, "duplicate_name");

    assert_eq!(error["field"], "participants[1].name");
    assert!(error["message"].as_str().unwrap().contains("José"));
    assert_eq!(group.fetch().await, before);
}

#[tokio::test]
async fn duplicates_within_one_batch_are_refused() {
    let (_app, group) = TestApp::start_with_group().await;
    let id = Uuid::new_v4();

    let same_name = json!([{ "id": id, "name": "Eva" }, { "id": Uuid::new_v4(), "name": "eva" }]);
    group.add_participants(same_name).await.expect_error(409, "duplicate_name");
    let same_id = json!([{ "id": id, "name": "Eva" }, { "id": id, "name": "Finn" }]);
    group.add_participants(same_id).await.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn a_repeated_batch_has_no_second_effect() {
    let (_app, group) = TestApp::start_with_group().await;
    let id = Uuid::new_v4();

    let first = group.add_participant(id, "Eva").await.expect_success();

    assert_eq!(group.add_participant(id, "Eva").await.expect_success(), first);
}

#[tokio::test]
async fn a_group_holds_at_most_300_participants() {
    let (_app, group) = TestApp::start_with_group().await;
    group.add_guests(296).await;

    let error =
        group.add_participant(Uuid::new_v4(), "Eva").await.expect_error(422, "limit_exceeded");

    assert!(error["message"].as_str().unwrap().contains("300"));
}

#[tokio::test]
async fn rename_accepts_another_spelling_of_the_same_name() {
    let (_app, group) = TestApp::start_with_group().await;

    let stored = rename_ben(&group, "BEN").await.expect_success();

    assert_eq!(stored["participants"][1]["name"], "BEN");
}

#[tokio::test]
async fn rename_refuses_the_name_of_another_participant() {
    let (_app, group) = TestApp::start_with_group().await;

    rename_ben(&group, "cleo").await.expect_error(409, "duplicate_name");
}

#[tokio::test]
async fn deleting_a_participant_revokes_the_claim() {
    let (_app, group) = TestApp::start_with_group().await;

    group.delete_participant(group.ben.participant_id).await.expect_success();

    group.ben.get(&group.path).await.expect_error(403, "claim_revoked");
    group.ben.set_wishes(&["Tea"]).await.expect_error(403, "claim_revoked");
}

#[tokio::test]
async fn an_organizer_stays_organizer_after_deleting_their_own_participant() {
    let (_app, group) = TestApp::start_with_group().await;

    let stored = group.delete_participant(group.organizer.participant_id).await.expect_success();

    assert_eq!(stored["viewer"], json!({ "isOrganizer": true, "participantId": null }));
}

#[tokio::test]
async fn names_are_frozen_after_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    group.draw().await;

    group.add_participant(Uuid::new_v4(), "Eva").await.expect_error(409, "group_frozen");
    rename_ben(&group, "Benjamin").await.expect_error(409, "group_frozen");
    group.delete_participant(group.ben.participant_id).await.expect_error(409, "group_frozen");
}

#[tokio::test]
async fn an_organizer_cannot_reach_a_participant_of_another_group() {
    let (app, group) = TestApp::start_with_group().await;
    let other = TestGroup::create(&app.server.url).await;
    let before = other.fetch().await;
    let foreign_id = other.ben.participant_id;

    group.add_participant(foreign_id, "Eva").await.expect_error(400, "invalid_request");
    let path = group.build_path(&format!("participants/{foreign_id}"));
    let renamed = group.organizer.patch(&path, &json!({ "name": "Eva" })).await;
    renamed.expect_error(404, "participant_not_found");
    group.claim(&app.create_phone(), foreign_id).await.expect_error(404, "participant_not_found");
    group.organizer.release(&other.ben, "wrongPerson").await.expect_error(401, "unauthorized");
    group.delete_participant(foreign_id).await.expect_success();

    assert_eq!(other.fetch().await, before);
}
