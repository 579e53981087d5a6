use serde_json::json;
use uuid::Uuid;

use crate::support::*;

/// A group with a pending request for the name Eva.
struct Fixture {
    app: TestApp,
    group: TestGroup,
    eva: Phone,
    request_id: Uuid,
    request_path: String,
}

impl Fixture {
    async fn create() -> Self {
        let (app, group) = TestApp::start_with_group().await;
        let (eva, request_id) = (app.create_phone(), Uuid::new_v4());
        group.ask_to_join(&eva, request_id, "Eva").await.expect_success();
        let request_path = group.build_path(&format!("join-requests/{request_id}"));
        Self { app, group, eva, request_id, request_path }
    }

    async fn decide(&self, decision: &str) -> Reply {
        self.group.organizer.put(&self.request_path, &json!({ "decision": decision })).await
    }

    async fn get_status(&self) -> serde_json::Value {
        self.eva.get(&self.request_path).await.expect_success()["status"].take()
    }
}

#[tokio::test]
async fn only_the_organizer_sees_a_pending_request() {
    let fixture = Fixture::create().await;
    let group = &fixture.group;

    let expected = json!([{ "id": fixture.request_id, "name": "Eva" }]);
    assert_eq!(group.fetch().await["joinRequests"], expected);
    assert_eq!(group.ben.get(&group.path).await.expect_success()["joinRequests"], json!([]));
}

#[tokio::test]
async fn approval_adds_the_name_claimed_by_the_phone_that_asked() {
    let fixture = Fixture::create().await;

    let stored = fixture.decide("approved").await.expect_success();

    assert_eq!(fixture.get_status().await, "approved");
    assert_eq!(stored["participants"][4]["name"], "Eva");
    let own_view = fixture.eva.get(&fixture.group.path).await.expect_success();
    assert_eq!(own_view["viewer"]["participantId"], stored["participants"][4]["id"]);
}

#[tokio::test]
async fn a_repeated_approval_or_request_has_no_second_effect() {
    let fixture = Fixture::create().await;
    let first = fixture.decide("approved").await.expect_success();

    let repeated = fixture.group.ask_to_join(&fixture.eva, fixture.request_id, "Eva").await;

    assert_eq!(repeated.expect_success()["status"], "approved");
    assert_eq!(fixture.decide("approved").await.expect_success(), first);
}

#[tokio::test]
async fn a_declined_phone_has_no_access() {
    let fixture = Fixture::create().await;

    fixture.decide("declined").await.expect_success();

    assert_eq!(fixture.get_status().await, "declined");
    fixture.eva.get(&fixture.group.path).await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn a_decision_cannot_be_reversed() {
    let fixture = Fixture::create().await;
    fixture.decide("declined").await.expect_success();

    fixture.decide("approved").await.expect_error(409, "group_changed");
}

#[tokio::test]
async fn a_new_request_replaces_the_phones_earlier_one() {
    let fixture = Fixture::create().await;

    fixture.group.ask_to_join(&fixture.eva, Uuid::new_v4(), "Eva M.").await.expect_success();

    let stored = fixture.group.fetch().await;
    assert_eq!(pluck_field(&stored["joinRequests"], "name"), json!(["Eva M."]));
}

#[tokio::test]
async fn a_withdrawn_request_cannot_be_approved() {
    let fixture = Fixture::create().await;

    fixture.eva.delete(&fixture.request_path).await.expect_success();

    fixture.decide("approved").await.expect_error(404, "join_request_not_found");
}

#[tokio::test]
async fn a_withdrawal_after_the_approval_reports_the_claim() {
    let fixture = Fixture::create().await;
    fixture.decide("approved").await.expect_success();

    fixture.eva.delete(&fixture.request_path).await.expect_error(409, "phone_already_has_claim");
}

#[tokio::test]
async fn a_claim_withdraws_the_phones_request() {
    let fixture = Fixture::create().await;
    let guest_id = fixture.group.add_guests(1).await[0];

    fixture.group.claim(&fixture.eva, guest_id).await.expect_success();

    assert_eq!(fixture.group.fetch().await["joinRequests"], json!([]));
}

#[tokio::test]
async fn an_existing_name_is_refused_at_the_request_and_at_the_approval() {
    let fixture = Fixture::create().await;
    fixture.group.add_participant(Uuid::new_v4(), "EVA").await.expect_success();

    let request =
        fixture.group.ask_to_join(&fixture.app.create_phone(), Uuid::new_v4(), "eva").await;

    request.expect_error(409, "duplicate_name");
    fixture.decide("approved").await.expect_error(409, "duplicate_name");
}

#[tokio::test]
async fn approval_is_refused_in_a_full_group() {
    let fixture = Fixture::create().await;
    fixture.group.add_guests(296).await;

    fixture.decide("approved").await.expect_error(422, "limit_exceeded");
}

#[tokio::test]
async fn the_draw_declines_pending_requests_and_refuses_new_ones() {
    let fixture = Fixture::create().await;

    fixture.group.draw().await;

    assert_eq!(fixture.get_status().await, "declined");
    let request = fixture.group.ask_to_join(&fixture.eva, Uuid::new_v4(), "Eva").await;
    request.expect_error(409, "group_frozen");
}
