//! Tests through HTTP. Each starts the server binary on a fresh PostgreSQL database.

mod claims;
mod database_outage;
mod draws;
mod events;
mod exclusions;
mod expiry;
mod groups;
mod invalid_input;
mod join_requests;
mod openapi;
mod participants;
mod photos;
mod process;
mod push;
mod races;
mod rate_limits;
mod secrecy;
mod support;
mod wishlists;
