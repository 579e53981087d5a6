use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Phone, Reply};

/// A group of four claimed participants. The organizer takes part as Ana.
pub struct TestGroup {
    pub id: Uuid,
    /// `/groups/{id}`
    pub path: String,
    pub join_code: String,
    pub organizer: Phone,
    pub ben: Phone,
    pub cleo: Phone,
    pub dev: Phone,
}

impl TestGroup {
    pub async fn create(server_url: &str) -> Self {
        let [organizer, ben, cleo, dev] = std::array::from_fn(|_| Phone::new(server_url));
        let created =
            organizer.post("/groups", &build_group_body(&organizer)).await.expect_success();
        let id: Uuid = created["id"].as_str().unwrap().parse().unwrap();
        let join_code = created["joinCode"].as_str().unwrap().to_owned();
        let group =
            Self { id, path: format!("/groups/{id}"), join_code, organizer, ben, cleo, dev };
        for (phone, name) in [(&group.ben, "Ben"), (&group.cleo, "Cleo"), (&group.dev, "Dev")] {
            group.add_participant(phone.participant_id, name).await.expect_success();
            group.claim(phone, phone.participant_id).await.expect_success();
        }
        group
    }

    pub fn build_path(&self, subresource: &str) -> String {
        format!("{}/{subresource}", self.path)
    }

    /// The organizer's view.
    pub async fn fetch(&self) -> Value {
        self.organizer.get(&self.path).await.expect_success()
    }

    pub async fn add_participants(&self, participants: Value) -> Reply {
        let body = json!({ "participants": participants });
        self.organizer.post(&self.build_path("participants"), &body).await
    }

    pub async fn add_participant(&self, id: Uuid, name: &str) -> Reply {
        self.add_participants(json!([{ "id": id, "name": name }])).await
    }

    /// Adds unclaimed participants and returns their ids.
    pub async fn add_guests(&self, count: usize) -> Vec<Uuid> {
        let ids: Vec<Uuid> = (0..count).map(|_| Uuid::new_v4()).collect();
        let guests = ids.iter().map(|id| json!({ "id": id, "name": id.to_string()[..23] }));
        self.add_participants(guests.collect()).await.expect_success();
        ids
    }

    pub async fn delete_participant(&self, id: Uuid) -> Reply {
        self.organizer.delete(&self.build_path(&format!("participants/{id}"))).await
    }

    pub async fn add_exclusions(&self, pairs: &[(Uuid, Uuid)]) -> Reply {
        let exclusions: Value = pairs
            .iter()
            .map(|(a_id, b_id)| json!({ "id": Uuid::new_v4(), "aId": a_id, "bId": b_id }))
            .collect();
        let body = json!({ "exclusions": exclusions });
        self.organizer.post(&self.build_path("exclusions"), &body).await
    }

    pub async fn claim(&self, phone: &Phone, participant_id: Uuid) -> Reply {
        let body = json!({
            "joinCode": self.join_code, "participantId": participant_id, "deviceId": phone.device_id,
        });
        phone.post(&self.build_path("claim"), &body).await
    }

    pub async fn ask_to_join(&self, phone: &Phone, request_id: Uuid, name: &str) -> Reply {
        let body = json!({
            "id": request_id, "joinCode": self.join_code, "deviceId": phone.device_id, "name": name,
        });
        phone.post(&self.build_path("join-requests"), &body).await
    }

    /// Ana, Ben, Cleo, Dev.
    pub fn list_participant_ids(&self) -> Vec<Uuid> {
        [&self.organizer, &self.ben, &self.cleo, &self.dev].map(|phone| phone.participant_id).into()
    }

    pub async fn submit_draw(&self, body: &Value) -> Reply {
        self.organizer.post(&self.build_path("draw"), body).await
    }

    /// Draws Ana → Ben → Cleo → Dev → Ana and returns the `drawId`.
    pub async fn draw(&self) -> Value {
        let body = build_draw_body(&self.list_participant_ids());
        self.submit_draw(&body).await.expect_success()["drawId"].take()
    }

    /// Replaces the draw with Dev → Cleo → Ben → Ana → Dev and returns the new `drawId`.
    pub async fn redraw(&self, previous_draw_id: &Value) -> Value {
        let reversed: Vec<Uuid> = self.list_participant_ids().into_iter().rev().collect();
        let mut body = build_draw_body(&reversed);
        body["previousDrawId"] = previous_draw_id.clone();
        self.submit_draw(&body).await.expect_success()["drawId"].take()
    }

    pub async fn get_assignment(&self, phone: &Phone) -> Reply {
        phone.get(&self.build_path("assignment")).await
    }
}

pub fn generate_join_code() -> String {
    const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
    let random_bytes = Uuid::new_v4().into_bytes();
    random_bytes[..6]
        .iter()
        .map(|&byte| char::from(ALPHABET[usize::from(byte) % ALPHABET.len()]))
        .collect()
}

pub fn format_date(days_from_today: i64) -> String {
    (Utc::now() + TimeDelta::days(days_from_today)).date_naive().to_string()
}

/// A valid body for `PATCH /groups/{id}`.
pub fn build_details_body() -> Value {
    json!({
        "name": "Office party",
        "budgetAmount": 12.5,
        "currency": "EUR",
        "exchangeDate": format_date(30),
        "revealStyle": "northernLights",
    })
}

/// A valid body for `POST /groups`.
pub fn build_group_body(organizer: &Phone) -> Value {
    let mut body = build_details_body();
    body["id"] = json!(Uuid::new_v4());
    body["joinCode"] = json!(generate_join_code());
    body["deviceId"] = json!(organizer.device_id);
    body["organizerParticipant"] = json!({ "id": organizer.participant_id, "name": "Ana" });
    body
}

/// A first draw in which each id of `cycle` gives to the next one.
pub fn build_draw_body(cycle: &[Uuid]) -> Value {
    let assignments: Value = cycle
        .iter()
        .zip(cycle.iter().cycle().skip(1))
        .map(|(giver, receiver)| json!({ "id": Uuid::new_v4(), "giverId": giver, "receiverId": receiver }))
        .collect();
    json!({
        "drawId": Uuid::new_v4(),
        "previousDrawId": null,
        "allowUnclaimed": false,
        "assignments": assignments,
    })
}

/// Returns the value of `key` in each object of `array`.
pub fn pluck_field(array: &Value, key: &str) -> Value {
    array.as_array().unwrap().iter().map(|entry| entry[key].clone()).collect()
}
