use std::sync::{Arc, Mutex};

use clap::Parser;
use futures_util::future::{LocalBoxFuture, join_all};
use giftwink_server::application::Application;
use giftwink_server::push::{DrawNotification, PushGateway};
use giftwink_server::settings::Settings;
use serde_json::{Value, json};
use tokio_util::sync::{CancellationToken, DropGuard};

use crate::support::*;

/// Records each call with the number of assignments that another connection can see at that time.
/// It then fails, which must not affect the draw.
struct RecordingGateway {
    database: TestDatabase,
    calls: Mutex<Vec<Value>>,
}

impl PushGateway for RecordingGateway {
    fn notify_drawn(
        &self,
        notification: DrawNotification,
    ) -> LocalBoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            let call = json!({
                "groupId": notification.group_id,
                "pushTokens": notification.push_tokens,
                "committedAssignmentCount": self.database.count_rows("assignments").await,
            });
            self.calls.lock().unwrap().push(call);
            anyhow::bail!("delivery failed")
        })
    }
}

/// Runs in this process, because the binary has no way to replace its gateway.
struct Fixture {
    group: TestGroup,
    gateway: Arc<RecordingGateway>,
    shutdown: DropGuard,
    server_task: tokio::task::JoinHandle<anyhow::Result<()>>,
}

impl Fixture {
    async fn create() -> Self {
        let database = TestDatabase::create().await;
        let settings = Settings::parse_from([
            "giftwink-server",
            &format!("--database-url={}", database.url),
            &format!("--photo-directory={}", database.photo_directory.path().display()),
            "--host=127.0.0.1",
            "--port=0",
            "--worker-count=2",
            "--database-pool-size=4",
        ]);
        let gateway = Arc::new(RecordingGateway { database, calls: Mutex::default() });
        let shutdown = CancellationToken::new();
        let application =
            Application::build_with_push_gateway(settings, gateway.clone(), shutdown.clone())
                .await
                .unwrap();
        let url = format!("http://{}", application.get_address());
        let server_task = tokio::spawn(application.run());
        let group = TestGroup::create(&url).await;
        Self { group, gateway, shutdown: shutdown.drop_guard(), server_task }
    }

    async fn stop_and_list_calls(self) -> Value {
        drop((self.group, self.shutdown));
        self.server_task.await.unwrap().unwrap();
        wait_until("the workers have exited", async || Arc::strong_count(&self.gateway) == 1).await;
        json!(*self.gateway.calls.lock().unwrap())
    }
}

async fn set_push_token(phone: &Phone, push_token: Option<&str>) {
    let body = json!({ "pushToken": push_token });
    phone.put(&phone.build_own_path("push-token"), &body).await.expect_success();
}

#[tokio::test]
async fn the_gateway_is_called_once_after_the_commit_however_often_the_draw_is_repeated() {
    let fixture = Fixture::create().await;
    let group = &fixture.group;
    set_push_token(&group.ben, Some("token-ben")).await;
    let body = build_draw_body(&group.list_participant_ids());

    for reply in join_all((0..5).map(|_| group.submit_draw(&body))).await {
        reply.expect_success();
    }

    let expected = json!([{ "groupId": group.id, "pushTokens": ["token-ben"], "committedAssignmentCount": 4 }]);
    assert_eq!(fixture.stop_and_list_calls().await, expected);
}

#[tokio::test]
async fn the_gateway_is_not_called_for_a_refused_draw() {
    let fixture = Fixture::create().await;

    fixture.group.submit_draw(&build_draw_body(&[])).await.expect_error(422, "invalid_draw");

    assert_eq!(fixture.stop_and_list_calls().await, json!([]));
}

#[tokio::test]
async fn a_redraw_notifies_again_without_cleared_or_released_tokens() {
    let fixture = Fixture::create().await;
    let group = &fixture.group;
    for (phone, token) in [(&group.ben, "ben"), (&group.cleo, "cleo"), (&group.dev, "dev")] {
        set_push_token(phone, Some(token)).await;
    }
    let draw_id = group.draw().await;
    set_push_token(&group.cleo, None).await;
    group.organizer.release(&group.dev, "newPhone").await.expect_success();
    group.claim(&group.dev.with_new_secret(), group.dev.participant_id).await.expect_success();

    group.redraw(&draw_id).await;

    let calls = fixture.stop_and_list_calls().await;
    assert_eq!(pluck_field(&calls, "pushTokens"), json!([["ben", "cleo", "dev"], ["ben"]]));
}
