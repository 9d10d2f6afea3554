use std::net::{IpAddr, SocketAddr};

use axum::http::HeaderMap;
use ipnet::IpNet;

/// Follows `X-Forwarded-For` from the right for as long as the hop that wrote the entry is a
/// trusted proxy. Entries further left come from the client and can be forged.
pub fn find_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut entries = headers
        .get_all("X-Forwarded-For")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev();
    let mut address = peer.to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&address))
        && let Some(forwarded_address) = entries.next().and_then(parse_entry)
    {
        address = forwarded_address.to_canonical();
    }
    address
}

/// Some proxies append the client's port.
fn parse_entry(entry: &[u8]) -> Option<IpAddr> {
    let entry = str::from_utf8(entry).ok()?.trim();
    entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_address(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("X-Forwarded-For", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        find_client_address(peer.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(find_address("192.0.2.1", "198.51.100.1"), "192.0.2.1");
    }

    #[test]
    fn ignores_entries_that_the_client_wrote() {
        let forwarded_for = "198.51.100.1, 192.0.2.1, 10.0.0.2";
        assert_eq!(find_address("10.0.0.1", forwarded_for), "192.0.2.1");
    }

    #[test]
    fn reads_ports_and_ipv4_mapped_addresses() {
        assert_eq!(find_address("::ffff:10.0.0.1", "192.0.2.1:80"), "192.0.2.1");
    }

    #[test]
    fn stops_at_a_malformed_entry() {
        assert_eq!(find_address("10.0.0.1", "192.0.2.1, unknown"), "10.0.0.1");
    }
}
