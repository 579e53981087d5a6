//! Every route against every kind of caller.

use std::collections::BTreeSet;

use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::*;

const OK: &str = "ok";
const UNKNOWN: &str = "unauthorized";
const DENIED: &str = "forbidden";
const REVOKED: &str = "claim_revoked";
const CLAIMED: &str = "already_claimed";
const FROZEN: &str = "group_frozen";

const CALLERS: [&str; 8] = [
    "organizer",
    "owner",
    "giver",
    "other member",
    "requester",
    "released phone",
    "member of another group",
    "no token",
];

type Outcomes = [&'static str; CALLERS.len()];

const ANYONE: Outcomes = [OK; CALLERS.len()];
const ORGANIZER: Outcomes = [OK, DENIED, DENIED, DENIED, DENIED, REVOKED, UNKNOWN, UNKNOWN];
const ORGANIZER_FROZEN: Outcomes =
    [FROZEN, DENIED, DENIED, DENIED, DENIED, REVOKED, UNKNOWN, UNKNOWN];
const MEMBERS: Outcomes = [OK, OK, OK, OK, DENIED, REVOKED, UNKNOWN, UNKNOWN];
const OWNER: Outcomes = [DENIED, OK, DENIED, DENIED, DENIED, REVOKED, UNKNOWN, UNKNOWN];
const REQUESTER: Outcomes = [DENIED, DENIED, DENIED, DENIED, OK, DENIED, UNKNOWN, UNKNOWN];

/// The expected outcome for each of `CALLERS` in a drawn group. The target is always the owner's.
#[rustfmt::skip]
const ACCESS_TABLE: [(&str, Outcomes); 27] = [
    ("getHealth", ANYONE),
    ("getGroupByCode", ANYONE),
    ("createGroup", [OK, DENIED, DENIED, DENIED, DENIED, DENIED, UNKNOWN, UNKNOWN]),
    ("getGroup", MEMBERS),
    ("updateGroup", ORGANIZER),
    ("deleteGroup", ORGANIZER),
    ("addParticipants", ORGANIZER_FROZEN),
    ("renameParticipant", ORGANIZER_FROZEN),
    ("deleteParticipant", ORGANIZER_FROZEN),
    ("addExclusions", ORGANIZER_FROZEN),
    ("removeExclusions", ORGANIZER_FROZEN),
    ("claimParticipant", [DENIED, OK, CLAIMED, CLAIMED, CLAIMED, CLAIMED, CLAIMED, UNKNOWN]),
    ("releaseClaim", ORGANIZER),
    ("createJoinRequest", [DENIED, DENIED, DENIED, DENIED, OK, DENIED, DENIED, UNKNOWN]),
    ("getJoinRequest", REQUESTER),
    ("decideJoinRequest", ORGANIZER),
    ("withdrawJoinRequest", REQUESTER),
    ("submitDraw", ORGANIZER),
    ("getAssignment", MEMBERS),
    ("markSeen", OWNER),
    ("getWishlist", OWNER),
    ("setWishlist", OWNER),
    ("setPushToken", OWNER),
    ("uploadPhoto", OWNER),
    ("deletePhoto", OWNER),
    ("getPhoto", MEMBERS),
    ("streamGroupEvents", MEMBERS),
];

const OWNER_WISH: &str = "A wish of the owner";
const OWNER_PUSH_TOKEN: &str = "push-token-of-the-owner";

struct Operation {
    method: Method,
    path_template: String,
    error_codes: Value,
}

fn list_operations() -> Vec<(String, Operation)> {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for (method, definition) in methods.as_object().unwrap() {
            let operation = Operation {
                method: method.to_uppercase().parse().unwrap(),
                path_template: path.clone(),
                error_codes: definition["x-error-codes"].clone(),
            };
            operations.push((definition["operationId"].as_str().unwrap().to_owned(), operation));
        }
    }
    operations
}

/// A drawn group in which Ben gives to Cleo, the owner. The released phone held Cleo's name before.
struct Scenario {
    group: TestGroup,
    callers: [Phone; CALLERS.len()],
    draw_id: Value,
    photo_id: String,
    request_id: Uuid,
}

impl Scenario {
    async fn create(app: &TestApp, outsider: &Phone) -> Self {
        let mut group = TestGroup::create(&app.server.url).await;
        let released = std::mem::replace(&mut group.cleo, app.create_phone());
        group.cleo.participant_id = released.participant_id;
        group.organizer.release(&released, "wrongPerson").await.expect_success();
        let owner = &group.cleo;
        group.claim(owner, owner.participant_id).await.expect_success();
        owner.set_wishes(&[OWNER_WISH]).await.expect_success();
        let token_body = json!({ "pushToken": OWNER_PUSH_TOKEN });
        owner.put(&owner.build_own_path("push-token"), &token_body).await.expect_success();
        let photo_id = owner.upload_own_photo().await;
        let (requester, request_id) = (app.create_phone(), Uuid::new_v4());
        group.ask_to_join(&requester, request_id, "Eva").await.expect_success();
        let draw_id = group.draw().await;
        let mut anonymous = app.create_phone();
        anonymous.secret.clear();

        let callers = [
            &group.organizer,
            owner,
            &group.ben,
            &group.dev,
            &requester,
            &released,
            outsider,
            &anonymous,
        ]
        .map(Phone::clone);
        Self { group, callers, draw_id, photo_id, request_id }
    }

    fn build_path(&self, template: &str) -> String {
        let owner_id = self.group.cleo.participant_id;
        template
            .replace("/groups/{id}", &self.group.path)
            .replace("/participants/{id}/claim", "/participants/{id}/claim?reason=newPhone")
            .replace("/participants/{id}", &format!("/participants/{owner_id}"))
            .replace("/photos/{id}", &format!("/photos/{}", self.photo_id))
            .replace("{participantId}", &owner_id.to_string())
            .replace("{requestId}", &self.request_id.to_string())
            .replace("{code}", &self.group.join_code)
    }

    /// One body that is valid for every JSON route, since unknown fields are ignored.
    fn build_body(&self, caller: &Phone, operation_id: &str) -> Value {
        let group = &self.group;
        let id = if operation_id == "createGroup" { group.id } else { self.request_id };
        let mut body = json!({
            "id": id, "joinCode": group.join_code, "deviceId": caller.device_id,
            "organizerParticipant": null, "participantId": group.cleo.participant_id,
            "participants": [], "exclusions": [], "exclusionIds": [], "decision": "declined",
            "drawId": self.draw_id, "previousDrawId": null, "allowUnclaimed": false,
            "assignments": [], "wishItems": ["Coal"], "pushToken": null,
        });
        body.as_object_mut().unwrap().append(build_details_body().as_object_mut().unwrap());
        body
    }

    /// Returns the outcome and the response's text.
    async fn call(
        &self,
        caller: &Phone,
        operation_id: &str,
        operation: &Operation,
    ) -> (String, String) {
        let reply = match operation_id {
            "streamGroupEvents" => return self.open_socket(caller).await,
            "uploadPhoto" => {
                caller.upload_photo(self.group.cleo.participant_id, encode_jpeg(8, 8)).await
            }
            _ => {
                let path = self.build_path(&operation.path_template);
                let mut request = caller.build_request(operation.method.clone(), &path);
                if ![Method::GET, Method::DELETE].contains(&operation.method) {
                    request = request.json(&self.build_body(caller, operation_id));
                }
                Reply::receive(request).await
            }
        };
        let outcome = reply.get_outcome();
        let is_documented = operation.error_codes.as_array().unwrap().contains(&json!(outcome));
        assert!(outcome == OK || is_documented, "{operation_id} does not document {outcome}");
        (outcome.to_owned(), reply.body.to_string())
    }

    async fn open_socket(&self, caller: &Phone) -> (String, String) {
        let event = Socket::connect(caller, self.group.id).await.skip_changes().await;
        let outcome = if event == "ready" { OK } else { event.rsplit(' ').next().unwrap() };
        (outcome.to_owned(), event)
    }

    fn list_credentials(&self) -> Vec<String> {
        let phones = self.callers.iter().filter(|phone| !phone.secret.is_empty());
        let credentials =
            phones.flat_map(|phone| [phone.secret.clone(), phone.device_id.to_string()]);
        credentials.chain([OWNER_PUSH_TOKEN.to_owned()]).collect()
    }
}

#[test]
fn the_access_table_covers_every_route() {
    let documented: BTreeSet<String> = list_operations().into_iter().map(|(id, _)| id).collect();

    assert_eq!(
        ACCESS_TABLE.iter().map(|(id, _)| id.to_string()).collect::<BTreeSet<_>>(),
        documented
    );
}

#[tokio::test]
async fn every_route_admits_only_its_callers_and_discloses_no_secret() {
    let settings = [("GROUP_CREATIONS_PER_MINUTE", "100"), ("RUST_LOG", "debug,sqlx=warn")];
    let app = TestApp::start_with(&settings).await;
    let outsider = TestGroup::create(&app.server.url).await.ben;
    let mut wish_readers = BTreeSet::new();
    let mut unloggable_values = vec![OWNER_WISH.to_owned()];

    for (operation_id, operation) in list_operations() {
        let (_, outcomes) = ACCESS_TABLE.iter().find(|(id, _)| *id == operation_id).unwrap();
        let scenario = Scenario::create(&app, &outsider).await;
        let credentials = scenario.list_credentials();
        let initial_state = scenario.group.fetch().await;
        // Refused callers go first, because a permitted call may change the group.
        let mut caller_indexes: Vec<usize> = (0..CALLERS.len()).collect();
        caller_indexes.sort_by_key(|&index| outcomes[index] == OK);

        for index in caller_indexes {
            let label = format!("{operation_id} as {}", CALLERS[index]);
            let (outcome, text) =
                scenario.call(&scenario.callers[index], &operation_id, &operation).await;

            assert_eq!(outcome, outcomes[index], "{label}");
            assert!(!credentials.iter().any(|value| text.contains(value)), "{label}: {text}");
            if outcome != OK {
                assert_eq!(scenario.group.fetch().await, initial_state, "{label}");
            }
            if text.contains(OWNER_WISH) {
                wish_readers.insert(label);
            }
        }
        unloggable_values.extend(credentials);
        unloggable_values.push(format!("/{}", scenario.group.join_code));
    }

    assert_eq!(Vec::from_iter(wish_readers), ["getAssignment as giver", "getWishlist as owner"]);
    let log = app.server.read_log();
    assert!(log.contains("/groups/by-code/{code}"), "requests are not logged");
    assert_eq!(unloggable_values.iter().find(|value| log.contains(*value)), None);
}

#[tokio::test]
async fn each_member_gets_only_their_own_assignment() {
    let (_app, group) = TestApp::start_with_group().await;
    group.draw().await;
    let expected = [
        (&group.organizer, "Ben"),
        (&group.ben, "Cleo"),
        (&group.cleo, "Dev"),
        (&group.dev, "Ana"),
    ];

    for (giver, receiver_name) in expected {
        let assignment = group.get_assignment(giver).await.expect_success();
        assert_eq!(assignment["receiver"]["name"], receiver_name);
    }
}

#[tokio::test]
async fn a_redraw_moves_the_wish_list_to_the_new_giver() {
    let (_app, group) = TestApp::start_with_group().await;
    group.cleo.set_wishes(&[OWNER_WISH]).await.expect_success();
    let can_read_wish = async |phone| {
        group.get_assignment(phone).await.expect_success().to_string().contains(OWNER_WISH)
    };
    let draw_id = group.draw().await;
    assert_eq!((can_read_wish(&group.ben).await, can_read_wish(&group.dev).await), (true, false));

    group.redraw(&draw_id).await;

    assert_eq!((can_read_wish(&group.ben).await, can_read_wish(&group.dev).await), (false, true));
}

#[tokio::test]
async fn releasing_a_name_does_not_give_the_organizer_its_wishes() {
    let (_app, group) = TestApp::start_with_group().await;
    group.organizer.release(&group.ben, "newPhone").await.expect_success();

    let reply = group.organizer.get(&group.ben.build_own_path("wishlist")).await;

    reply.expect_error(403, "forbidden");
}
