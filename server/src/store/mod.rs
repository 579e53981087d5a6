//! All SQL, one module a table or concern.
//!
//! Every write to a group first takes that group's row lock through [`access`], so checks that
//! follow the lock hold until the commit.

pub mod access;
pub mod claims;
pub mod draws;
pub mod exclusions;
pub mod groups;
pub mod join_requests;
pub mod participants;
pub mod photos;
