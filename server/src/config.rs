//! Configuration from environment variables. A missing or unsafe value is an error that names its variable.

use std::{
    fmt::Display,
    net::IpAddr,
    num::{NonZeroU16, NonZeroU32},
    path::PathBuf,
    str::FromStr,
    time::Duration,
};

use chrono::TimeDelta;
use ipnet::IpNet;
use lettre::message::Mailbox;
use secrecy::SecretString;
use url::Url;

use crate::error::StartupError;

const SOURCE_STATIC_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/static");
const MIN_SECRET_LENGTH: usize = 32;
const MIN_SECRET_DISTINCT_BYTE_COUNT: usize = 8;
const DATABASE_URL_PARAMETERS: [&str; 5] =
    ["ssl_mode", "ssl_ca", "ssl_cert", "ssl_key", "unix_socket"];

/// Returns the value of the variable with the given name.
pub type VariableSource<'a> = &'a dyn Fn(&str) -> Option<String>;

pub fn read_environment_variable(name: &str) -> Option<String> {
    std::env::var(name).ok().filter(|value| !value.is_empty())
}

#[derive(Debug, Clone)]
pub struct DatabaseConfig {
    pub url: SecretString,
    pub pool_size: NonZeroU32,
    /// The operator states that the volume is encrypted, so InnoDB encryption is not required.
    pub is_volume_encrypted: bool,
}

#[derive(Debug, Clone)]
pub struct Config {
    pub host: String,
    pub port: u16,
    pub public_url: Url,
    pub database: DatabaseConfig,
    pub smtp_url: SecretString,
    pub mail_from: Mailbox,
    pub jwt_secret: SecretString,
    pub trusted_proxies: Vec<IpNet>,
    pub codes_per_address_per_hour: NonZeroU16,
    pub sign_in_requests_per_client_per_hour: NonZeroU32,
    pub invitations_per_address_per_hour: NonZeroU16,
    pub invitations_per_owner_per_hour: NonZeroU16,
    pub heartbeat_interval: Duration,
    pub digest_delay: TimeDelta,
    pub static_directory: PathBuf,
}

impl DatabaseConfig {
    pub fn load(source: VariableSource) -> Result<Self, StartupError> {
        Ok(Self {
            url: read_variable(source, "DATABASE_URL", None, parse_database_url)?,
            pool_size: read_variable(source, "DATABASE_POOL_SIZE", Some("16"), parse_value)?,
            is_volume_encrypted: read_variable(
                source,
                "DATABASE_VOLUME_ENCRYPTED",
                Some("false"),
                parse_value,
            )?,
        })
    }
}

impl Config {
    pub fn load(source: VariableSource) -> Result<Self, StartupError> {
        Ok(Self {
            host: read_variable(source, "HOST", Some("127.0.0.1"), parse_value)?,
            port: read_variable(source, "PORT", Some("8080"), parse_value)?,
            database: DatabaseConfig::load(source)?,
            jwt_secret: read_variable(source, "JWT_SECRET", None, parse_secret)?,
            smtp_url: read_variable(source, "SMTP_URL", None, parse_smtp_url)?,
            mail_from: read_variable(source, "MAIL_FROM", None, parse_value)?,
            public_url: read_variable(source, "PUBLIC_URL", None, parse_public_url)?,
            trusted_proxies: read_variable(source, "TRUSTED_PROXIES", Some(""), parse_networks)?,
            codes_per_address_per_hour: read_variable(
                source,
                "CODES_PER_ADDRESS_PER_HOUR",
                Some("5"),
                parse_value,
            )?,
            sign_in_requests_per_client_per_hour: read_variable(
                source,
                "SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR",
                Some("120"),
                parse_value,
            )?,
            invitations_per_address_per_hour: read_variable(
                source,
                "INVITATIONS_PER_ADDRESS_PER_HOUR",
                Some("3"),
                parse_value,
            )?,
            invitations_per_owner_per_hour: read_variable(
                source,
                "INVITATIONS_PER_OWNER_PER_HOUR",
                Some("50"),
                parse_value,
            )?,
            heartbeat_interval: read_variable(
                source,
                "HEARTBEAT_SECONDS",
                Some("20"),
                parse_heartbeat_interval,
            )?,
            digest_delay: read_variable(
                source,
                "DIGEST_DELAY_SECONDS",
                Some("300"),
                parse_seconds,
            )?,
            static_directory: read_variable(
                source,
                "STATIC_DIRECTORY",
                Some(SOURCE_STATIC_DIRECTORY),
                parse_static_directory,
            )?,
        })
    }
}

fn read_variable<T>(
    source: VariableSource,
    variable: &'static str,
    default: Option<&str>,
    parse: fn(&str) -> Result<T, String>,
) -> Result<T, StartupError> {
    let value = source(variable);
    let text = value.as_deref().or(default);
    text.map_or_else(|| Err("is not set".to_owned()), parse)
        .map_err(|problem| StartupError::for_variable(variable, problem))
}

fn parse_value<T: FromStr<Err: Display>>(text: &str) -> Result<T, String> {
    text.parse().map_err(|error| format!("is invalid: {error}"))
}

/// The app reconnects when heartbeats are much rarer than the default, so only shorter intervals are valid.
fn parse_heartbeat_interval(text: &str) -> Result<Duration, String> {
    match parse_value(text)? {
        second_count @ 1..=20 => Ok(Duration::from_secs(second_count)),
        _ => Err("must be between 1 and 20".to_owned()),
    }
}

fn parse_seconds(text: &str) -> Result<TimeDelta, String> {
    parse_value::<u32>(text).map(|second_count| TimeDelta::seconds(second_count.into()))
}

fn parse_static_directory(text: &str) -> Result<PathBuf, String> {
    let directory = PathBuf::from(text);
    if !directory.join("privacy.html").is_file() {
        return Err(format!(
            "must name a copy of server/static, but {text} has no privacy.html"
        ));
    }
    Ok(directory)
}

fn parse_secret(text: &str) -> Result<SecretString, String> {
    let distinct_bytes: std::collections::HashSet<u8> = text.bytes().collect();
    if text.len() < MIN_SECRET_LENGTH || distinct_bytes.len() < MIN_SECRET_DISTINCT_BYTE_COUNT {
        return Err(format!(
            "must have at least {MIN_SECRET_LENGTH} random characters; `openssl rand -hex 32` prints a suitable value"
        ));
    }
    Ok(text.into())
}

fn has_loopback_host(url: &Url) -> bool {
    url.host_str().is_some_and(|host| {
        let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
        host == "localhost" || address.is_ok_and(|address| address.is_loopback())
    })
}

/// Adds `ssl_mode=verify_identity` for a non-loopback host, unless the URL states an `ssl_mode`.
fn parse_database_url(text: &str) -> Result<SecretString, String> {
    let mut url: Url = parse_value(text)?;
    if url.scheme() != "mysql" || url.path().len() <= 1 {
        return Err("must have the form mysql://user:password@host:port/database".to_owned());
    }
    // Diesel ignores unknown parameters, so `ssl-mode=REQUIRED` would silently select plaintext.
    let parameters: Vec<String> = url
        .query_pairs()
        .map(|(name, _)| name.into_owned())
        .collect();
    if let Some(name) = parameters
        .iter()
        .find(|name| !DATABASE_URL_PARAMETERS.contains(&name.as_str()))
    {
        return Err(format!(
            "has the unknown parameter `{name}`; the supported ones are {}",
            DATABASE_URL_PARAMETERS.join(", ")
        ));
    }
    if !has_loopback_host(&url) && !parameters.iter().any(|name| name == "ssl_mode") {
        url.query_pairs_mut()
            .append_pair("ssl_mode", "verify_identity");
    }
    Ok(url.as_str().into())
}

fn parse_smtp_url(text: &str) -> Result<SecretString, String> {
    let url: Url = parse_value(text)?;
    let requires_tls = url.scheme() == "smtps"
        || url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
    if !requires_tls && !has_loopback_host(&url) {
        return Err(
            "must require TLS for a non-loopback host: use smtps:// or add ?tls=required"
                .to_owned(),
        );
    }
    Ok(text.into())
}

fn parse_public_url(text: &str) -> Result<Url, String> {
    let url: Url = parse_value(text)?;
    match url.scheme() {
        "https" => Ok(url),
        "http" if has_loopback_host(&url) => Ok(url),
        _ => Err("must begin with https:// for a non-loopback host".to_owned()),
    }
}

fn parse_networks(text: &str) -> Result<Vec<IpNet>, String> {
    text.split(',')
        .map(str::trim)
        .filter(|item| !item.is_empty())
        .map(|item| {
            item.parse()
                .or_else(|_| item.parse::<IpAddr>().map(IpNet::from))
                .map_err(|_| {
                    format!("holds `{item}`, which is neither an IP address nor a CIDR range")
                })
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use secrecy::ExposeSecret;

    use super::*;

    const VALID_VARIABLES: [(&str, &str); 5] = [
        ("DATABASE_URL", "mysql://root@127.0.0.1/tonerly"),
        ("JWT_SECRET", "0123456789abcdef0123456789abcdef"),
        ("SMTP_URL", "smtp://127.0.0.1:2525"),
        ("MAIL_FROM", "Tonerly <mail@example.com>"),
        ("PUBLIC_URL", "https://example.com"),
    ];

    fn load_with(variable: &str, value: Option<&str>) -> Result<Config, StartupError> {
        Config::load(&|name| {
            let valid_value = VALID_VARIABLES
                .iter()
                .find(|(key, _)| *key == name)
                .map(|pair| pair.1);
            if name == variable { value } else { valid_value }.map(str::to_owned)
        })
    }

    #[test]
    fn missing_variable_is_named() {
        for (variable, _) in VALID_VARIABLES {
            let message = load_with(variable, None).unwrap_err().to_string();
            assert_eq!(message, format!("{variable} is not set"));
        }
    }

    #[test]
    fn unsafe_value_is_refused_with_its_variable_name() {
        for (variable, value) in [
            ("JWT_SECRET", "short"),
            ("JWT_SECRET", "aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa"),
            ("SMTP_URL", "smtp://mail.example.com"),
            ("SMTP_URL", "smtp://mail.example.com?tls=opportunistic"),
            (
                "DATABASE_URL",
                "mysql://root@db.example.com/tonerly?ssl-mode=REQUIRED",
            ),
            ("DATABASE_URL", "mysql://root@127.0.0.1"),
            ("PUBLIC_URL", "http://example.com"),
            ("TRUSTED_PROXIES", "proxy.example.com"),
            ("DATABASE_VOLUME_ENCRYPTED", "maybe"),
            ("HEARTBEAT_SECONDS", "0"),
            ("DIGEST_DELAY_SECONDS", "-1"),
            ("STATIC_DIRECTORY", "src"),
        ] {
            let message = load_with(variable, Some(value)).unwrap_err().to_string();
            assert!(message.starts_with(variable), "{message}");
        }
    }

    #[test]
    fn remote_smtp_with_tls_is_accepted() {
        for url in [
            "smtps://mail.example.com",
            "smtp://mail.example.com?tls=required",
        ] {
            assert!(load_with("SMTP_URL", Some(url)).is_ok(), "{url}");
        }
    }

    #[test]
    fn remote_database_requires_verified_tls_by_default() {
        let config = load_with("DATABASE_URL", Some("mysql://app@db.example.com/tonerly")).unwrap();
        assert!(
            config
                .database
                .url
                .expose_secret()
                .ends_with("?ssl_mode=verify_identity")
        );
    }

    #[test]
    fn stated_ssl_mode_is_kept() {
        let url = "mysql://app@db.example.com/tonerly?ssl_mode=disabled";
        let config = load_with("DATABASE_URL", Some(url)).unwrap();
        assert_eq!(config.database.url.expose_secret(), url);
    }
}
