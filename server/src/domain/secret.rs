//! Credentials. They implement neither `Debug` nor `Serialize`, so they cannot be logged or returned.

use serde::Deserialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

use super::InvalidValue;

/// SHA-256 of the bearer secret that a phone generated for one group.
#[derive(Clone, Copy, PartialEq, sqlx::Type)]
#[sqlx(transparent, no_pg_array)]
pub struct SecretHash([u8; 32]);

impl SecretHash {
    pub fn from_secret(secret: &str) -> Result<Self, InvalidValue> {
        let is_lowercase_hex = secret.bytes().all(|byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f'));
        if secret.len() != 64 || !is_lowercase_hex {
            return Err(InvalidValue::new("the secret must be 64 lowercase hex characters"));
        }
        Ok(Self(Sha256::digest(secret).into()))
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.0
    }
}

/// An opaque token of 1 to 4096 printable ASCII characters.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct PushToken(String);

impl PushToken {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for PushToken {
    type Error = InvalidValue;

    fn try_from(token: String) -> Result<Self, InvalidValue> {
        let is_printable = token.bytes().all(|byte| matches!(byte, b' '..=b'~'));
        if !(1..=4096).contains(&token.len()) || !is_printable {
            return Err(InvalidValue::new("must be 1 to 4096 printable ASCII characters"));
        }
        Ok(Self(token))
    }
}
