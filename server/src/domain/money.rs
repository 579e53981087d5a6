//! A group's budget.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::InvalidValue;

/// 0 to 10000, with at most 2 decimals.
#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "f64", into = "f64")]
#[schema(value_type = f64)]
pub struct BudgetAmount(i32);

impl BudgetAmount {
    pub fn from_cents(cents: i32) -> Self {
        Self(cents)
    }

    pub fn to_cents(self) -> i32 {
        self.0
    }
}

impl TryFrom<f64> for BudgetAmount {
    type Error = InvalidValue;

    fn try_from(amount: f64) -> Result<Self, InvalidValue> {
        if !(0.0..=10_000.0).contains(&amount) {
            return Err(InvalidValue::new("must be between 0 and 10000"));
        }
        let cents = (amount * 100.0).round();
        if cents / 100.0 != amount {
            return Err(InvalidValue::new("must have at most 2 decimals"));
        }
        Ok(Self(cents as i32))
    }
}

impl From<BudgetAmount> for f64 {
    fn from(amount: BudgetAmount) -> Self {
        f64::from(amount.0) / 100.0
    }
}

/// An ISO 4217 code.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[A-Z]{3}$")]
pub struct Currency(String);

impl Currency {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Currency {
    type Error = InvalidValue;

    fn try_from(code: String) -> Result<Self, InvalidValue> {
        if code.len() != 3 || !code.bytes().all(|byte| byte.is_ascii_uppercase()) {
            return Err(InvalidValue::new("must be 3 uppercase ASCII letters"));
        }
        Ok(Self(code))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn every_amount_with_two_decimals_round_trips() {
        for cents in 0..=1_000_000 {
            let json = format!("{}.{:02}", cents / 100, cents % 100);
            let amount: BudgetAmount = serde_json::from_str(&json).unwrap();
            assert_eq!(amount.to_cents(), cents);
        }
    }

    #[test]
    fn amounts_out_of_range_or_with_three_decimals_are_refused() {
        for amount in [-0.01, 10_000.01, 12.345, f64::NAN] {
            assert!(BudgetAmount::try_from(amount).is_err(), "{amount}");
        }
    }
}
