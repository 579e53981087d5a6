//! Giftwink's API for multi-phone groups.
//!
//! A handler in `routes` parses its input into `domain` values, applies the domain's rules and
//! calls `store` inside one `database` transaction.

pub mod application;
pub mod database;
mod domain;
mod error;
mod http;
mod live;
mod model;
pub mod openapi;
pub mod photo_storage;
pub mod push;
mod routes;
pub mod settings;
mod store;
pub mod sweeper;
