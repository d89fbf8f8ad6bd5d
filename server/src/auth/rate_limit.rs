use std::{net::IpAddr, num::NonZeroU32, time::Duration};

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::Ipv6Net;

use crate::error::{ApiError, ApiResult, ErrorCode};

const PRUNE_INTERVAL: Duration = Duration::from_mins(1);
/// An IPv6 subscriber controls at least a /64, so that prefix counts as one client.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

/// A request limit per client address, counted in this instance's memory.
pub struct ClientRateLimiter(DefaultKeyedRateLimiter<IpAddr>);

impl ClientRateLimiter {
    pub fn new(requests_per_hour: NonZeroU32) -> Self {
        Self(RateLimiter::keyed(Quota::per_hour(requests_per_hour)))
    }

    pub fn check_client(&self, address: IpAddr) -> ApiResult<()> {
        let key = match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH)
                .network()
                .into(),
        };
        self.0.check_key(&key).map_err(|_| {
            ApiError::new(
                ErrorCode::RateLimited,
                "Too many sign-in attempts from this network. Try again in a few minutes.",
            )
        })
    }

    /// Removes the clients whose quota is full again. Never completes.
    pub async fn prune_periodically(&self) {
        loop {
            tokio::time::sleep(PRUNE_INTERVAL).await;
            self.0.retain_recent();
            self.0.shrink_to_fit();
        }
    }
}
