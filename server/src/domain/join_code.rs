//! The code that invites a phone into a group.

use serde::Deserialize;
use utoipa::ToSchema;

use super::InvalidValue;

const ALPHABET: &str = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const LENGTH: usize = 6;

/// 6 uppercase letters and digits, without look-alike characters.
// Implements no `Debug`, so that it cannot reach a log.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[2-9A-HJKMNP-Z]{6}$")]
pub struct JoinCode(String);

impl JoinCode {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for JoinCode {
    type Error = InvalidValue;

    fn try_from(code: String) -> Result<Self, InvalidValue> {
        if code.len() != LENGTH || !code.chars().all(|character| ALPHABET.contains(character)) {
            return Err(InvalidValue::new(format!("must be {LENGTH} characters of {ALPHABET}")));
        }
        Ok(Self(code))
    }
}
