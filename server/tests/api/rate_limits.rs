use futures_util::future::join_all;
use futures_util::{StreamExt, stream};
use reqwest::Method;
use uuid::Uuid;

use crate::support::*;

async fn look_up_code(phone: &Phone, join_code: &str, forwarded_for: &str) -> Reply {
    let request = phone.build_request(Method::GET, &format!("/groups/by-code/{join_code}"));
    Reply::receive(request.header("x-forwarded-for", forwarded_for)).await
}

/// Sends `group.join_code` to each route that tests a code.
async fn send_code_to_every_route(app: &TestApp, group: &TestGroup) -> [Reply; 3] {
    let phone = app.create_phone();
    [
        phone.get(&format!("/groups/by-code/{}", group.join_code)).await,
        group.claim(&phone, group.ben.participant_id).await,
        group.ask_to_join(&phone, Uuid::new_v4(), "Eva").await,
    ]
}

#[tokio::test]
async fn after_30_wrong_codes_every_route_refuses_the_right_code_too() {
    let (app, mut group) = TestApp::start_with_group().await;
    let right_code = std::mem::replace(&mut group.join_code, generate_join_code());
    for _ in 0..10 {
        let replies = send_code_to_every_route(&app, &group).await;
        assert_eq!(replies.map(|reply| reply.status), [404, 403, 403]);
    }

    group.join_code = right_code;

    for reply in send_code_to_every_route(&app, &group).await {
        let retry_after: u32 = reply.headers["retry-after"].to_str().unwrap().parse().unwrap();
        assert!((1..=60).contains(&retry_after));
        reply.expect_error(429, "rate_limited");
    }
    group.ben.get(&group.path).await.expect_success();
}

#[tokio::test]
async fn simultaneous_guesses_get_at_most_30_answers() {
    let app = TestApp::start().await;
    let phone = app.create_phone();

    let replies = join_all((0..100).map(|_| phone.get("/groups/by-code/ABCDEF"))).await;

    let count_status = |status| replies.iter().filter(|reply| reply.status == status).count();
    assert_eq!((count_status(404), count_status(429)), (30, 70));
}

#[tokio::test]
async fn a_taken_code_at_creation_counts_as_a_guess() {
    let app = TestApp::start_with(&[("WRONG_JOIN_CODES_PER_MINUTE", "1")]).await;
    let group = TestGroup::create(&app.server.url).await;
    let phone = app.create_phone();
    let mut body = build_group_body(&phone);
    body["joinCode"] = group.join_code.into();

    phone.post("/groups", &body).await.expect_error(409, "join_code_taken");
    phone.post("/groups", &body).await.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn one_address_creates_at_most_10_groups_a_minute() {
    let app = TestApp::start().await;
    let create_group = async || {
        let phone = app.create_phone();
        phone.post("/groups", &build_group_body(&phone)).await
    };
    for _ in 0..10 {
        create_group().await.expect_success();
    }

    create_group().await.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_group_of_300_can_join_from_one_address() {
    let (app, group) = TestApp::start_with_group().await;
    let code_path = format!("/groups/by-code/{}", group.join_code);

    stream::iter(group.add_guests(296).await)
        .for_each_concurrent(4, async |guest_id| {
            let phone = app.create_phone();
            phone.get(&code_path).await.expect_success();
            group.claim(&phone, guest_id).await.expect_success();
        })
        .await;

    assert_eq!(
        app.database.count_rows("participants WHERE claim_secret_hash IS NOT NULL").await,
        300
    );
}

#[tokio::test]
async fn a_forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start_with(&[("WRONG_JOIN_CODES_PER_MINUTE", "1")]).await;
    let phone = app.create_phone();

    assert_eq!(look_up_code(&phone, "ABCDEF", "192.0.2.1").await.status, 404);
    assert_eq!(look_up_code(&phone, "ABCDEF", "192.0.2.2").await.status, 429);
}

#[tokio::test]
async fn each_address_behind_a_trusted_proxy_has_its_own_limit() {
    let settings = [("WRONG_JOIN_CODES_PER_MINUTE", "1"), ("TRUSTED_PROXIES", "127.0.0.1")];
    let app = TestApp::start_with(&settings).await;
    let phone = app.create_phone();

    assert_eq!(look_up_code(&phone, "ABCDEF", "192.0.2.1").await.status, 404);
    assert_eq!(look_up_code(&phone, "ABCDEF", "192.0.2.2").await.status, 404);
    assert_eq!(look_up_code(&phone, "ABCDEF", "192.0.2.3, 192.0.2.1").await.status, 429);
}
