//! The exchange date and the expiry that follows from it.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;

use super::InvalidValue;
use crate::error::{ApiError, ApiResult, ErrorCode};

const RETENTION_AFTER_EXCHANGE: TimeDelta = TimeDelta::days(7);
const MAX_GROUP_LIFETIME: TimeDelta = TimeDelta::days(90);
/// UTC-12 is the last time zone in which a calendar day ends.
const WESTERNMOST_UTC_OFFSET: TimeDelta = TimeDelta::hours(-12);

/// A calendar date, `YYYY-MM-DD`.
#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct ExchangeDate(NaiveDate);

impl ExchangeDate {
    pub fn to_date(self) -> NaiveDate {
        self.0
    }

    pub fn ensure_not_past(self, now: DateTime<Utc>) -> ApiResult<()> {
        if is_past_in_every_time_zone(self.0, now) {
            let message = format!("exchangeDate {} is in the past in every time zone", self.0);
            return Err(
                ApiError::new(ErrorCode::InvalidRequest, message).with_field("exchangeDate")
            );
        }
        Ok(())
    }

    pub fn compute_expiry(self, created_at: DateTime<Utc>) -> DateTime<Utc> {
        let start_of_day = self.0.and_time(NaiveTime::MIN).and_utc();
        (start_of_day + RETENTION_AFTER_EXCHANGE).min(created_at + MAX_GROUP_LIFETIME)
    }
}

impl TryFrom<String> for ExchangeDate {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        // chrono also parses unpadded fields and signed years; the round trip excludes them.
        input
            .parse::<NaiveDate>()
            .ok()
            .filter(|date| input.len() == "YYYY-MM-DD".len() && date.to_string() == input)
            .map(Self)
            .ok_or_else(|| InvalidValue::new("must be a calendar date in the format YYYY-MM-DD"))
    }
}

pub fn is_past_in_every_time_zone(date: NaiveDate, now: DateTime<Utc>) -> bool {
    date < (now + WESTERNMOST_UTC_OFFSET).date_naive()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_date(input: &str) -> ExchangeDate {
        ExchangeDate::try_from(input.to_owned()).unwrap()
    }

    fn parse_instant(input: &str) -> DateTime<Utc> {
        input.parse().unwrap()
    }

    #[test]
    fn expiry_is_seven_days_after_the_start_of_the_exchange_date() {
        let expiry = parse_date("2030-12-24").compute_expiry(parse_instant("2030-12-01T15:00:00Z"));
        assert_eq!(expiry, parse_instant("2030-12-31T00:00:00Z"));
    }

    #[test]
    fn expiry_is_at_most_ninety_days_after_creation() {
        let expiry = parse_date("9999-12-31").compute_expiry(parse_instant("2030-01-01T15:00:00Z"));
        assert_eq!(expiry, parse_instant("2030-04-01T15:00:00Z"));
    }

    #[test]
    fn a_date_is_past_from_noon_utc_on_the_next_day() {
        let date = parse_date("2030-12-24").to_date();
        assert!(!is_past_in_every_time_zone(date, parse_instant("2030-12-25T11:59:59Z")));
        assert!(is_past_in_every_time_zone(date, parse_instant("2030-12-25T12:00:00Z")));
    }

    #[test]
    fn other_formats_and_nonexistent_dates_are_refused() {
        for input in ["2030-2-3", "+12030-01-01", "2030-02-30", "2030-12-24T00:00:00Z", ""] {
            assert!(ExchangeDate::try_from(input.to_owned()).is_err(), "{input}");
        }
    }
}
