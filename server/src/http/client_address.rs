//! The address that a request's rate limits are charged to.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use actix_web::http::header::{HeaderMap, X_FORWARDED_FOR};
use ipnet::IpNet;

/// One subscriber usually controls a whole IPv6 /64.
const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

/// Follows `X-Forwarded-For` from the right for as long as the sender of an entry is trusted.
pub fn resolve_client_address(
    peer: IpAddr,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> IpAddr {
    let mut entries = headers
        .get_all(X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev();
    let mut client = peer.to_canonical();
    while trusted_proxies.iter().any(|network| network.contains(&client))
        && let Some(forwarded) = entries.next().and_then(parse_entry)
    {
        client = forwarded.to_canonical();
    }
    match client {
        IpAddr::V4(_) => client,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_PREFIX_MASK).into(),
    }
}

/// Some proxies append the client's port.
fn parse_entry(entry: &[u8]) -> Option<IpAddr> {
    let entry = str::from_utf8(entry).ok()?.trim();
    entry.parse().ok().or_else(|| entry.parse().ok().as_ref().map(SocketAddr::ip))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(peer: &str, header_values: &[&str]) -> String {
        let mut headers = HeaderMap::new();
        for value in header_values {
            headers.append(X_FORWARDED_FOR, value.parse().unwrap());
        }
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        resolve_client_address(peer.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn the_header_of_an_untrusted_peer_is_ignored() {
        assert_eq!(resolve_address("192.0.2.1", &["192.0.2.2"]), "192.0.2.1");
    }

    #[test]
    fn entries_left_of_the_first_untrusted_address_are_ignored() {
        let header_values = ["192.0.2.9", "192.0.2.8, 192.0.2.2:4711, 10.0.0.2"];
        assert_eq!(resolve_address("10.0.0.1", &header_values), "192.0.2.2");
    }

    #[test]
    fn a_malformed_entry_is_charged_to_the_proxy() {
        assert_eq!(resolve_address("10.0.0.1", &["192.0.2.9, unknown"]), "10.0.0.1");
    }

    #[test]
    fn an_ipv4_mapped_peer_matches_an_ipv4_network() {
        assert_eq!(resolve_address("::ffff:10.0.0.1", &["192.0.2.2"]), "192.0.2.2");
    }

    #[test]
    fn ipv6_addresses_are_grouped_by_prefix() {
        assert_eq!(resolve_address("2001:db8:0:1:a:b:c:d", &[]), "2001:db8:0:1::");
    }
}
