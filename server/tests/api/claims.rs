use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn a_claim_makes_the_phone_a_member() {
    let (app, group) = TestApp::start_with_group().await;
    let guest_id = group.add_guests(1).await[0];

    let stored = group.claim(&app.create_phone(), guest_id).await.expect_success();

    assert_eq!(stored["viewer"], json!({ "isOrganizer": false, "participantId": guest_id }));
    assert_eq!(stored["participants"][4]["isClaimed"], true);
}

#[tokio::test]
async fn a_claim_with_a_wrong_join_code_is_forbidden() {
    let (app, mut group) = TestApp::start_with_group().await;
    let guest_id = group.add_guests(1).await[0];
    group.join_code = generate_join_code();

    let error = group.claim(&app.create_phone(), guest_id).await.expect_error(403, "forbidden");

    assert_eq!(error["field"], "joinCode");
}

#[tokio::test]
async fn a_phone_claims_one_name_even_with_a_second_secret() {
    let (_app, group) = TestApp::start_with_group().await;
    let guest_id = group.add_guests(1).await[0];

    for phone in [group.ben.clone(), group.ben.with_new_secret()] {
        group.claim(&phone, guest_id).await.expect_error(409, "phone_already_has_claim");
    }
}

#[tokio::test]
async fn a_device_id_does_not_take_over_its_claim() {
    let (_app, group) = TestApp::start_with_group().await;

    let reply = group.claim(&group.ben.with_new_secret(), group.ben.participant_id).await;

    reply.expect_error(409, "already_claimed");
}

#[tokio::test]
async fn the_organizer_can_claim_before_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    let guest_id = group.add_guests(1).await[0];
    group.organizer.release(&group.organizer, "leave").await.expect_success();

    let stored = group.claim(&group.organizer, guest_id).await.expect_success();

    assert_eq!(stored["viewer"], json!({ "isOrganizer": true, "participantId": guest_id }));
}

#[tokio::test]
async fn the_organizers_phone_cannot_claim_after_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    group.organizer.release(&group.organizer, "leave").await.expect_success();
    let mut draw = build_draw_body(&group.list_participant_ids());
    draw["allowUnclaimed"] = json!(true);
    group.submit_draw(&draw).await.expect_success();
    let mut with_new_device_id = group.organizer.clone();
    with_new_device_id.device_id = uuid::Uuid::new_v4();

    for phone in [group.organizer.clone(), group.organizer.with_new_secret(), with_new_device_id] {
        group.claim(&phone, group.organizer.participant_id).await.expect_error(403, "forbidden");
    }
}

#[tokio::test]
async fn a_new_phone_gets_the_wishes_the_photo_and_the_match() {
    let (app, group) = TestApp::start_with_group().await;
    group.ben.set_wishes(&["Tea"]).await.expect_success();
    let photo_id = group.ben.upload_own_photo().await;
    group.draw().await;
    let mut new_phone = app.create_phone();
    new_phone.participant_id = group.ben.participant_id;

    group.organizer.release(&group.ben, "newPhone").await.expect_success();
    let stored = group.claim(&new_phone, new_phone.participant_id).await.expect_success();

    assert_eq!(stored["participants"][1]["photoId"], photo_id);
    assert_eq!(new_phone.get_wishes().await.expect_success()["wishItems"], json!(["Tea"]));
    assert_eq!(group.get_assignment(&new_phone).await.expect_success()["receiver"]["name"], "Cleo");
    group.get_assignment(&group.ben).await.expect_error(403, "claim_revoked");
}

#[tokio::test]
async fn wrong_person_and_leave_clear_the_wishes_and_the_photo() {
    let (app, group) = TestApp::start_with_group().await;
    for (caller, reason) in [(&group.organizer, "wrongPerson"), (&group.ben, "leave")] {
        group.ben.set_wishes(&["Tea"]).await.expect_success();
        group.ben.upload_own_photo().await;

        caller.release(&group.ben, reason).await.expect_success();

        let stored = group.claim(&group.ben, group.ben.participant_id).await.expect_success();
        assert_eq!(stored["participants"][1]["photoId"], json!(null), "{reason}");
        assert_eq!(group.ben.get_wishes().await.expect_success()["wishItems"], json!([]));
        assert!(app.database.list_photo_files().is_empty(), "{reason}");
    }
}

#[tokio::test]
async fn a_repeated_leave_does_not_release_the_next_owner() {
    let (app, group) = TestApp::start_with_group().await;
    let next_owner = app.create_phone();
    group.ben.release(&group.ben, "leave").await.expect_success();
    group.claim(&next_owner, group.ben.participant_id).await.expect_success();

    group.ben.release(&group.ben, "leave").await.expect_success();

    next_owner.get(&group.path).await.expect_success();
}

#[tokio::test]
async fn leave_is_refused_after_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    group.draw().await;

    group.ben.release(&group.ben, "leave").await.expect_error(409, "group_frozen");
}

#[tokio::test]
async fn the_organizer_cannot_release_their_own_name_as_someone_elses() {
    let (_app, group) = TestApp::start_with_group().await;

    group.organizer.release(&group.organizer, "newPhone").await.expect_error(403, "forbidden");
}
