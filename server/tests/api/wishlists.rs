use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn wishes_are_normalized_and_replace_the_previous_list() {
    let (_app, group) = TestApp::start_with_group().await;
    group.ben.set_wishes(&["Socks"]).await.expect_success();

    let stored = group.ben.set_wishes(&[" Green \n tea ", "{\"a\",NULL}"]).await.expect_success();

    assert_eq!(stored, json!({ "wishItems": ["Green tea", "{\"a\",NULL}"] }));
    assert_eq!(group.ben.get_wishes().await.expect_success(), stored);
}

#[tokio::test]
async fn a_list_holds_at_most_20_wishes() {
    let (_app, group) = TestApp::start_with_group().await;

    group.ben.set_wishes(&["Tea"; 20]).await.expect_success();
    group.ben.set_wishes(&["Tea"; 21]).await.expect_error(422, "limit_exceeded");
}

#[tokio::test]
async fn a_wish_holds_at_most_120_code_points() {
    let (_app, group) = TestApp::start_with_group().await;

    let reply = group.ben.set_wishes(&[&"🎁".repeat(120), &"🎁".repeat(121)]).await;

    assert_eq!(reply.expect_error(400, "invalid_request")["field"], "wishItems[1]");
}

#[tokio::test]
async fn wishes_are_read_only_after_the_exchange_date() {
    let (app, group) = TestApp::start_with_group().await;
    let set_exchange_date = async |days_from_today| {
        let date = format_date(days_from_today);
        app.database.execute(&format!("UPDATE groups SET exchange_date = '{date}'")).await;
    };
    set_exchange_date(0).await;
    group.ben.set_wishes(&["Tea"]).await.expect_success();

    set_exchange_date(-2).await;

    group.ben.set_wishes(&["Socks"]).await.expect_error(409, "wishlist_closed");
    assert_eq!(group.ben.get_wishes().await.expect_success()["wishItems"], json!(["Tea"]));
}
