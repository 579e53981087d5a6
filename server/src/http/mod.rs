//! Extractors and middleware that all routes share.

mod client_address;
mod extractors;
mod middleware;
mod rate_limit;

pub use extractors::{JsonBody, create_path_config, create_query_config};
pub use middleware::{create_cors, create_default_headers, log_request};
pub use rate_limit::{ClientLimits, RateLimits};
