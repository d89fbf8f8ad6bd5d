use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use actix_web::{HttpRequest, http::header};
use ipnet::IpNet;

/// Returns the peer's address, or, behind trusted proxies, the address that they forwarded.
///
/// `X-Forwarded-For` is read from the right, and only as far as trusted proxies wrote it.
pub fn get_client_address(request: &HttpRequest, trusted_proxies: &[IpNet]) -> IpAddr {
    let peer_address = request
        .peer_addr()
        .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip());
    let mut client_address = peer_address.to_canonical();
    let mut entries: Vec<&str> = request
        .headers()
        .get_all(header::X_FORWARDED_FOR)
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .map(|entry| str::from_utf8(entry).unwrap_or_default().trim())
        .collect();
    while trusted_proxies
        .iter()
        .any(|network| network.contains(&client_address))
    {
        match entries.pop().and_then(parse_entry) {
            Some(forwarded_address) => client_address = forwarded_address.to_canonical(),
            None => break,
        }
    }
    client_address
}

fn parse_entry(entry: &str) -> Option<IpAddr> {
    entry
        .parse()
        .or_else(|_| entry.parse::<SocketAddr>().map(|address| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_address(forwarded_for: &str, trusted_proxies: &[&str]) -> String {
        let request = TestRequest::default()
            .peer_addr("127.0.0.1:5000".parse().unwrap())
            .insert_header((header::X_FORWARDED_FOR, forwarded_for))
            .to_http_request();
        let networks: Vec<IpNet> = trusted_proxies
            .iter()
            .map(|text| text.parse().unwrap())
            .collect();
        get_client_address(&request, &networks).to_string()
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(resolve_address("203.0.113.7", &[]), "127.0.0.1");
    }

    #[test]
    fn entries_written_by_the_client_are_ignored() {
        assert_eq!(
            resolve_address("198.51.100.1, 203.0.113.7", &["127.0.0.1/32"]),
            "203.0.113.7"
        );
    }

    #[test]
    fn chain_of_trusted_proxies_is_followed() {
        assert_eq!(
            resolve_address("203.0.113.7:4711, 127.0.0.2", &["127.0.0.0/8"]),
            "203.0.113.7"
        );
    }
}
