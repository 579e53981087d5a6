use futures_util::future::join_all;
use uuid::Uuid;

use crate::support::*;

const ROUND_COUNT: usize = 10;

async fn start_concurrent_app() -> TestApp {
    TestApp::start_with(&[("DATABASE_POOL_SIZE", "8"), ("GROUP_CREATIONS_PER_MINUTE", "100")]).await
}

fn count_outcomes(replies: &[Reply], outcome: &str) -> usize {
    replies.iter().filter(|reply| reply.get_outcome() == outcome).count()
}

#[tokio::test]
async fn exactly_one_of_50_simultaneous_claims_wins() {
    let app = start_concurrent_app().await;
    let group = TestGroup::create(&app.server.url).await;
    let guest_id = group.add_guests(1).await[0];
    let phones: Vec<Phone> = (0..50).map(|_| app.create_phone()).collect();

    let claims = join_all(phones.iter().map(|phone| group.claim(phone, guest_id))).await;

    assert_eq!(count_outcomes(&claims, "ok"), 1);
    assert_eq!(count_outcomes(&claims, "already_claimed"), 49);
    for (phone, claim) in phones.iter().zip(&claims) {
        assert_eq!(phone.get(&group.path).await.status == 200, claim.status == 200);
    }
}

#[tokio::test]
async fn one_phone_wins_one_of_its_simultaneous_claims() {
    let app = start_concurrent_app().await;
    let group = TestGroup::create(&app.server.url).await;
    let phone = app.create_phone();
    let guest_ids = group.add_guests(10).await;

    let claims = join_all(guest_ids.iter().map(|&id| group.claim(&phone, id))).await;

    assert_eq!(count_outcomes(&claims, "ok"), 1);
    assert_eq!(count_outcomes(&claims, "phone_already_has_claim"), 9);
}

#[tokio::test]
async fn simultaneous_repeats_of_a_claim_all_succeed() {
    let app = start_concurrent_app().await;
    let group = TestGroup::create(&app.server.url).await;
    let (phone, guest_id) = (app.create_phone(), group.add_guests(1).await[0]);

    let claims = join_all((0..10).map(|_| group.claim(&phone, guest_id))).await;

    assert_eq!(count_outcomes(&claims, "ok"), 10);
    assert_eq!(app.database.count_rows("devices").await, 5);
}

#[tokio::test]
async fn simultaneous_repeats_of_a_create_store_one_group() {
    let app = start_concurrent_app().await;
    let organizer = app.create_phone();
    let body = build_group_body(&organizer);

    let replies = join_all((0..10).map(|_| organizer.post("/groups", &body))).await;

    assert_eq!(count_outcomes(&replies, "ok"), 10);
    assert!(replies.iter().all(|reply| reply.body == replies[0].body));
    assert_eq!(app.database.count_rows("participants").await, 1);
}

#[tokio::test]
async fn exactly_one_of_several_different_draws_wins() {
    let app = start_concurrent_app().await;
    let group = TestGroup::create(&app.server.url).await;
    let bodies: Vec<_> = (0..10).map(|_| build_draw_body(&group.list_participant_ids())).collect();

    let draws = join_all(bodies.iter().map(|body| group.submit_draw(body))).await;

    assert_eq!(count_outcomes(&draws, "ok"), 1);
    assert_eq!(count_outcomes(&draws, "stale_draw"), 9);
}

/// Races a draw against `change`, which invalidates it, and asserts that only one is stored.
async fn race_draw_against(change: impl AsyncFn(&TestGroup) -> Reply) {
    let app = start_concurrent_app().await;
    let mut drawn_count = 0;
    for round in 0..ROUND_COUNT {
        let group = TestGroup::create(&app.server.url).await;
        let body = build_draw_body(&group.list_participant_ids());
        let (draw, change) = (group.submit_draw(&body), change(&group));

        // Alternates the request that is sent first.
        let (draw, change) = if round % 2 == 0 {
            tokio::join!(draw, change)
        } else {
            let (change, draw) = tokio::join!(change, draw);
            (draw, change)
        };

        match (draw.get_outcome(), change.get_outcome()) {
            ("ok", "group_frozen") => drawn_count += 1,
            ("group_changed", "ok") => {}
            outcomes => panic!("unexpected outcomes of the draw and the change: {outcomes:?}"),
        }
    }
    assert_eq!(app.database.count_rows("assignments").await, drawn_count * 4);
}

#[tokio::test]
async fn a_draw_racing_a_new_participant_stores_only_one_of_them() {
    race_draw_against(async |group| group.add_participant(Uuid::new_v4(), "Eva").await).await;
}

#[tokio::test]
async fn a_draw_racing_a_deleted_participant_stores_only_one_of_them() {
    race_draw_against(async |group| group.delete_participant(group.ben.participant_id).await).await;
}

#[tokio::test]
async fn a_draw_racing_a_new_exclusion_stores_only_one_of_them() {
    race_draw_against(async |group| {
        group.add_exclusions(&[(group.cleo.participant_id, group.ben.participant_id)]).await
    })
    .await;
}

#[tokio::test]
async fn simultaneous_uploads_leave_one_file() {
    let app = start_concurrent_app().await;
    let group = TestGroup::create(&app.server.url).await;

    join_all((0..10).map(|_| group.ben.upload_own_photo())).await;

    let photo_id = group.fetch().await["participants"][1]["photoId"].take();
    assert_eq!(app.database.list_photo_files(), [format!("{}.jpg", photo_id.as_str().unwrap())]);
}
