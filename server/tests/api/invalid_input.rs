use reqwest::Method;
use serde_json::json;

use crate::support::*;

async fn post_raw_group(app: &TestApp, body: impl Into<Vec<u8>>) -> Reply {
    Reply::receive(app.create_phone().build_request(Method::POST, "/groups").body(body.into()))
        .await
}

#[tokio::test]
async fn an_invalid_value_is_refused_with_its_field() {
    let app = TestApp::start_with(&[("GROUP_CREATIONS_PER_MINUTE", "100")]).await;
    let phone = app.create_phone();
    let cases = [
        ("id", json!("not-a-uuid")),
        ("deviceId", json!(7)),
        ("joinCode", json!("ABCDE0")),
        ("joinCode", json!("abcdef")),
        ("joinCode", json!("ABCDE\0")),
        ("name", json!(" ")),
        ("name", json!("x".repeat(41))),
        ("name", json!("Office\0party")),
        ("name", json!(null)),
        ("budgetAmount", json!(10_000.01)),
        ("budgetAmount", json!(1.005)),
        ("budgetAmount", json!("12")),
        ("currency", json!("eur")),
        ("currency", json!("EU\0")),
        ("exchangeDate", json!("2030-02-30")),
        ("exchangeDate", json!("0000-01-01")),
        ("exchangeDate", json!(format_date(-2))),
        ("revealStyle", json!("neon")),
        ("organizerParticipant.name", json!("x".repeat(31))),
        ("organizerParticipant.name", json!("\0")),
    ];

    for (field, value) in cases {
        let mut body = build_group_body(&phone);
        *body.pointer_mut(&format!("/{}", field.replace('.', "/"))).unwrap() = value;
        let error = phone.post("/groups", &body).await.expect_error(400, "invalid_request");
        assert_eq!(error["field"], field, "{error}");
    }

    assert_eq!(app.database.count_rows("groups").await, 0);
}

#[tokio::test]
async fn a_missing_field_is_named_with_its_path() {
    let (_app, group) = TestApp::start_with_group().await;

    let top_level = group.organizer.post(&group.build_path("participants"), &json!({})).await;
    let nested = group.add_participants(json!([{ "name": "Eva" }])).await;

    assert_eq!(top_level.expect_error(400, "invalid_request")["field"], "participants");
    assert_eq!(nested.expect_error(400, "invalid_request")["field"], "participants[0].id");
}

#[tokio::test]
async fn a_nul_character_in_a_wish_or_a_push_token_is_refused() {
    let (_app, group) = TestApp::start_with_group().await;

    let wish = group.ben.set_wishes(&["Tea\0"]).await;
    let token_body = json!({ "pushToken": "token\0" });
    let token = group.ben.put(&group.ben.build_own_path("push-token"), &token_body).await;

    assert_eq!(wish.expect_error(400, "invalid_request")["field"], "wishItems[0]");
    assert_eq!(token.expect_error(400, "invalid_request")["field"], "pushToken");
}

#[tokio::test]
async fn malformed_json_is_refused() {
    let app = TestApp::start().await;
    let trailing_text = format!("{} x", build_group_body(&app.create_phone()));
    let deep_nesting = format!("{{\"unknown\":{}", "[".repeat(100_000));
    let bodies: [&[u8]; 8] = [
        b"",
        b"{",
        b"null",
        b"{\"name\":\"\xff\"}",
        br#"{"name":"\ud800"}"#,
        br#"{"budgetAmount":1e999}"#,
        trailing_text.as_bytes(),
        deep_nesting.as_bytes(),
    ];

    for body in bodies {
        post_raw_group(&app, body).await.expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn an_oversized_body_is_refused_with_the_limit() {
    let app = TestApp::start().await;

    let reply = post_raw_group(&app, vec![b' '; 2 * 1024 * 1024 + 1]).await;

    let error = reply.expect_error(413, "payload_too_large");
    assert!(error["message"].as_str().unwrap().contains("2097152"));
}

#[tokio::test]
async fn an_invalid_path_or_query_parameter_is_named() {
    let (_app, group) = TestApp::start_with_group().await;
    let phone = &group.organizer;
    let cases = [
        ("id", phone.get("/groups/42").await),
        ("code", phone.get("/groups/by-code/ABCDE%00").await),
        ("participantId", phone.delete(&group.build_path("participants/42")).await),
        ("reason", phone.release(&group.ben, "other").await),
        ("reason", phone.delete(&group.ben.build_own_path("claim")).await),
    ];

    for (field, reply) in cases {
        assert_eq!(reply.expect_error(400, "invalid_request")["field"], field);
    }
}

#[tokio::test]
async fn a_malformed_secret_is_unauthorized() {
    let app = TestApp::start().await;
    let mut phone = app.create_phone();

    for secret in ["a".repeat(63), "A".repeat(64), "g".repeat(64)] {
        phone.secret = secret;
        phone.post("/groups", &build_group_body(&phone)).await.expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn an_unknown_path_or_method_is_not_reported_as_a_missing_group() {
    let (_app, group) = TestApp::start_with_group().await;

    let error =
        group.ben.get(&group.build_path("unknown")).await.expect_error(404, "route_not_found");

    assert_eq!(error.get("field"), Some(&json!(null)));
    group.ben.put(&group.path, &json!({})).await.expect_error(404, "route_not_found");
}

#[tokio::test]
async fn the_events_route_refuses_a_request_without_an_upgrade() {
    let (_app, group) = TestApp::start_with_group().await;

    group.ben.get(&group.build_path("events")).await.expect_error(400, "invalid_request");
}
