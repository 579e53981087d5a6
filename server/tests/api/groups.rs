use serde_json::json;
use uuid::Uuid;

use crate::support::*;

#[tokio::test]
async fn create_returns_the_group_with_the_organizer_claimed() {
    let app = TestApp::start().await;
    let organizer = app.create_phone();
    let body = build_group_body(&organizer);

    let group = organizer.post("/groups", &body).await.expect_success();

    let expected = json!({
        "id": body["id"], "name": "Office party", "budgetAmount": 12.5, "currency": "EUR",
        "exchangeDate": format_date(30), "revealStyle": "northernLights", "status": "setup",
        "joinCode": body["joinCode"], "createdAt": group["createdAt"],
        "expiresAt": format!("{}T00:00:00Z", format_date(37)), "drawnAt": null, "drawId": null,
        "participants": [{
            "id": organizer.participant_id, "name": "Ana", "isClaimed": true, "photoId": null,
            "seen": false,
        }],
        "exclusions": [], "joinRequests": [],
        "viewer": { "isOrganizer": true, "participantId": organizer.participant_id },
    });
    assert_eq!(group, expected);
}

#[tokio::test]
async fn create_accepts_an_organizer_who_does_not_take_part() {
    let app = TestApp::start().await;
    let organizer = app.create_phone();
    let mut body = build_group_body(&organizer);
    body["organizerParticipant"] = json!(null);

    let group = organizer.post("/groups", &body).await.expect_success();

    assert_eq!(group["participants"], json!([]));
    assert_eq!(group["viewer"], json!({ "isOrganizer": true, "participantId": null }));
}

#[tokio::test]
async fn create_refuses_a_taken_join_code_and_accepts_the_retry_with_another() {
    let (app, existing) = TestApp::start_with_group().await;
    let organizer = app.create_phone();
    let mut body = build_group_body(&organizer);

    body["joinCode"] = json!(existing.join_code);
    organizer.post("/groups", &body).await.expect_error(409, "join_code_taken");

    body["joinCode"] = json!(generate_join_code());
    organizer.post("/groups", &body).await.expect_success();
}

#[tokio::test]
async fn the_join_code_returns_the_summary_with_only_unclaimed_names() {
    let (app, group) = TestApp::start_with_group().await;
    let eva_id = Uuid::new_v4();
    group.add_participant(eva_id, "Eva").await.expect_success();

    let path = format!("/groups/by-code/{}", group.join_code);
    let summary = app.create_phone().get(&path).await.expect_success();

    assert_eq!(summary["id"], json!(group.id));
    assert_eq!(summary["participantCount"], 5);
    assert_eq!(summary["unclaimedParticipants"], json!([{ "id": eva_id, "name": "Eva" }]));
}

#[tokio::test]
async fn update_changes_the_details_and_the_expiry_after_the_draw() {
    let (_app, group) = TestApp::start_with_group().await;
    group.draw().await;
    let body = json!({
        "name": "Family", "budgetAmount": 0.07, "currency": "JPY",
        "exchangeDate": format_date(3), "revealStyle": "candyCane",
    });

    group.organizer.patch(&group.path, &body).await.expect_success();

    let stored = group.ben.get(&group.path).await.expect_success();
    for (field, expected) in body.as_object().unwrap() {
        assert_eq!(&stored[field], expected, "{field}");
    }
    assert_eq!(stored["expiresAt"], format!("{}T00:00:00Z", format_date(10)));
}

#[tokio::test]
async fn update_accepts_a_past_date_only_if_it_is_unchanged() {
    let (app, group) = TestApp::start_with_group().await;
    app.database.execute(&format!("UPDATE groups SET exchange_date = '{}'", format_date(-3))).await;
    let mut body = build_details_body();

    body["exchangeDate"] = json!(format_date(-3));
    group.organizer.patch(&group.path, &body).await.expect_success();

    body["exchangeDate"] = json!(format_date(-2));
    group.organizer.patch(&group.path, &body).await.expect_error(400, "invalid_request");
}

#[tokio::test]
async fn delete_removes_every_row_of_the_group() {
    let (app, group) = TestApp::start_with_group().await;
    let pair = (group.ben.participant_id, group.dev.participant_id);
    group.add_exclusions(&[pair]).await.expect_success();
    group.ask_to_join(&app.create_phone(), Uuid::new_v4(), "Eva").await.expect_success();
    group.draw().await;

    group.organizer.delete(&group.path).await.expect_success();

    group.ben.get(&group.path).await.expect_error(404, "group_not_found");
    for table in ["groups", "devices", "participants", "exclusions", "assignments", "join_requests"]
    {
        assert_eq!(app.database.count_rows(table).await, 0, "{table}");
    }
}
