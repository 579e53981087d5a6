use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::WAIT_TIMEOUT;

/// An API client with its own secret and device id.
#[derive(Clone)]
pub struct Phone {
    pub server_url: String,
    pub secret: String,
    pub device_id: Uuid,
    /// The participant that this phone claims, or would claim.
    pub participant_id: Uuid,
    client: Client,
}

impl Phone {
    pub fn new(server_url: &str) -> Self {
        Self {
            server_url: server_url.to_owned(),
            secret: format!("{}{}", Uuid::new_v4().simple(), Uuid::new_v4().simple()),
            device_id: Uuid::new_v4(),
            participant_id: Uuid::new_v4(),
            client: Client::builder().no_proxy().timeout(WAIT_TIMEOUT).build().unwrap(),
        }
    }

    /// The same phone, connected to another instance.
    pub fn with_server(&self, server_url: &str) -> Self {
        Self { server_url: server_url.to_owned(), ..self.clone() }
    }

    /// The same phone, after it generated another secret.
    pub fn with_new_secret(&self) -> Self {
        Self { device_id: self.device_id, ..Self::new(&self.server_url) }
    }

    /// An empty `secret` omits the Authorization header.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.client.request(method, format!("{}{path}", self.server_url));
        if self.secret.is_empty() { request } else { request.bearer_auth(&self.secret) }
    }

    pub async fn get(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> Reply {
        Reply::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> Reply {
        Reply::receive(self.build_request(Method::PATCH, path).json(body)).await
    }

    /// The path of a subresource of this phone's participant.
    pub fn build_own_path(&self, subresource: &str) -> String {
        format!("/participants/{}/{subresource}", self.participant_id)
    }

    pub async fn get_wishes(&self) -> Reply {
        self.get(&self.build_own_path("wishlist")).await
    }

    pub async fn set_wishes(&self, wish_items: &[&str]) -> Reply {
        self.put(&self.build_own_path("wishlist"), &json!({ "wishItems": wish_items })).await
    }

    pub async fn release(&self, owner: &Phone, reason: &str) -> Reply {
        self.delete(&owner.build_own_path(&format!("claim?reason={reason}"))).await
    }

    pub async fn upload_photo(&self, participant_id: Uuid, bytes: Vec<u8>) -> Reply {
        let form = Form::new().part("photo", Part::bytes(bytes).file_name("../client-name.jpg"));
        let request =
            self.build_request(Method::PUT, &format!("/participants/{participant_id}/photo"));
        Reply::receive(request.multipart(form)).await
    }

    /// Returns the `photoId`.
    pub async fn upload_own_photo(&self) -> String {
        let reply = self.upload_photo(self.participant_id, super::encode_jpeg(16, 16)).await;
        reply.expect_success()["photoId"].as_str().unwrap().to_owned()
    }
}

pub struct Reply {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// Null unless the body is JSON.
    pub body: Value,
}

impl Reply {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        Self { status, headers, body: serde_json::from_slice(&bytes).unwrap_or_default(), bytes }
    }

    /// Returns "ok" for a 2xx status, and the error code otherwise.
    pub fn get_outcome(&self) -> &str {
        match self.status {
            200..300 => "ok",
            _ => self.body["code"].as_str().expect("the error body has no code"),
        }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert_eq!(self.get_outcome(), "ok", "{}", self.body);
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> Value {
        assert_eq!((self.status, self.get_outcome()), (status, code), "{}", self.body);
        self.body
    }
}
