//! Per-address limits on wrong join codes and on group creation.

use std::collections::HashMap;
use std::future::{Ready, ready};
use std::net::IpAddr;
use std::sync::{Mutex, PoisonError};
use std::time::{Duration, Instant};

use actix_web::dev::Payload;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use ipnet::IpNet;

use super::client_address::resolve_client_address;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::settings::Settings;

const WINDOW_DURATION: Duration = Duration::from_secs(60);

/// The counters of one instance.
pub struct RateLimits {
    wrong_join_codes: FixedWindowCounter,
    group_creations: FixedWindowCounter,
    trusted_proxies: Vec<IpNet>,
}

impl RateLimits {
    pub fn new(settings: &Settings) -> Self {
        Self {
            wrong_join_codes: FixedWindowCounter::new(
                "wrong join codes",
                settings.wrong_join_codes_per_minute.get(),
            ),
            group_creations: FixedWindowCounter::new(
                "group creations",
                settings.group_creations_per_minute.get(),
            ),
            trusted_proxies: settings.trusted_proxies.0.clone(),
        }
    }
}

/// The limits of the requesting address.
pub struct ClientLimits {
    limits: Data<RateLimits>,
    address: IpAddr,
}

impl ClientLimits {
    /// Runs `lookup`, which tests a join code, and counts it if the code is wrong.
    ///
    /// The limit is checked again afterwards: concurrent guesses all pass the first check, and
    /// those past the limit must not learn their result.
    pub async fn check_join_code<T>(
        &self,
        lookup: impl Future<Output = ApiResult<T>>,
    ) -> ApiResult<T> {
        self.ensure_join_codes_allowed()?;
        let result = lookup.await;
        match result.as_ref().map_err(|error| error.code) {
            Err(ErrorCode::GroupNotFound | ErrorCode::Forbidden) => {
                self.record_wrong_join_code()?
            }
            _ => self.ensure_join_codes_allowed()?,
        }
        result
    }

    pub fn ensure_join_codes_allowed(&self) -> ApiResult<()> {
        self.limits.wrong_join_codes.charge(self.address, 0, Instant::now())
    }

    pub fn record_wrong_join_code(&self) -> ApiResult<()> {
        self.limits.wrong_join_codes.charge(self.address, 1, Instant::now())
    }

    pub fn record_group_creation(&self) -> ApiResult<()> {
        self.limits.group_creations.charge(self.address, 1, Instant::now())
    }
}

impl FromRequest for ClientLimits {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let (Some(limits), Some(peer)) =
            (request.app_data::<Data<RateLimits>>(), request.peer_addr())
        else {
            return ready(Err(ApiError::internal("the request has no rate limits or no peer")));
        };
        let address = resolve_client_address(peer.ip(), request.headers(), &limits.trusted_proxies);
        ready(Ok(Self { limits: limits.clone(), address }))
    }
}

/// Counts events in a window that starts with an address's first event.
struct FixedWindowCounter {
    subject: &'static str,
    limit: u32,
    state: Mutex<CounterState>,
}

struct CounterState {
    windows: HashMap<IpAddr, Window>,
    next_eviction_at: Instant,
}

#[derive(Clone, Copy)]
struct Window {
    ends_at: Instant,
    count: u32,
}

impl FixedWindowCounter {
    fn new(subject: &'static str, limit: u32) -> Self {
        let state = CounterState { windows: HashMap::new(), next_eviction_at: Instant::now() };
        Self { subject, limit, state: Mutex::new(state) }
    }

    /// Fails if `address` has reached the limit, and otherwise adds `cost` to its count.
    fn charge(&self, address: IpAddr, cost: u32, now: Instant) -> ApiResult<()> {
        let mut state = self.state.lock().unwrap_or_else(PoisonError::into_inner);
        if now >= state.next_eviction_at {
            state.windows.retain(|_, window| window.ends_at > now);
            state.next_eviction_at = now + WINDOW_DURATION;
        }
        let current = state.windows.get(&address).copied().filter(|window| window.ends_at > now);
        let window = current.unwrap_or(Window { ends_at: now + WINDOW_DURATION, count: 0 });
        if window.count >= self.limit {
            let message = format!("reached the limit of {} {} a minute", self.limit, self.subject);
            return Err(ApiError::new(ErrorCode::RateLimited, message)
                .with_retry_after(window.ends_at - now));
        }
        if cost > 0 {
            state.windows.insert(address, Window { count: window.count + cost, ..window });
        }
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_address(host: u8) -> IpAddr {
        IpAddr::from([192, 0, 2, host])
    }

    #[test]
    fn the_limit_resets_when_the_window_ends() {
        let counter = FixedWindowCounter::new("events", 1);
        let start = Instant::now();
        counter.charge(create_address(1), 1, start).unwrap();

        assert!(counter.charge(create_address(1), 1, start + Duration::from_secs(59)).is_err());
        assert!(counter.charge(create_address(1), 1, start + WINDOW_DURATION).is_ok());
    }

    #[test]
    fn ended_windows_are_evicted() {
        let counter = FixedWindowCounter::new("events", 1);
        let start = Instant::now();
        counter.charge(create_address(1), 1, start).unwrap();

        counter.charge(create_address(2), 0, start + WINDOW_DURATION).unwrap();

        assert!(counter.state.lock().unwrap().windows.is_empty());
    }
}
