use std::{fmt, net::Ipv4Addr, str::FromStr};

use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Deserializer, Serialize, de};
use utoipa::openapi::ObjectBuilder;

use super::{build_formatted_schema, build_string_schema, impl_newtype_sql, impl_schema};

/// What a text type accepts. Lengths count code points, as MySQL and JSON Schema do.
#[derive(Clone, Copy)]
enum TextRule {
    /// Not blank, and at most this long.
    Required(usize),
    /// At most this long.
    Optional(usize),
    Ipv4Address,
    CurrencyCode,
    SixDigits,
}

impl TextRule {
    fn check_text(self, text: &str) -> Result<(), String> {
        let is_made_of = |length: usize, is_allowed: fn(&u8) -> bool| {
            text.len() == length && text.as_bytes().iter().all(is_allowed)
        };
        match self {
            Self::Required(_) if text.chars().all(|character| character <= ' ') => {
                Err("must not be empty".to_owned())
            }
            Self::Required(max_length) | Self::Optional(max_length)
                if text.chars().count() > max_length =>
            {
                Err(format!("must have at most {max_length} characters"))
            }
            Self::Ipv4Address if text.parse::<Ipv4Addr>().is_err() => {
                Err("must be four numbers such as 192.168.1.20".to_owned())
            }
            Self::CurrencyCode if !is_made_of(3, u8::is_ascii_uppercase) => {
                Err("must be a three-letter code such as USD".to_owned())
            }
            Self::SixDigits if !is_made_of(6, u8::is_ascii_digit) => {
                Err("must have six digits".to_owned())
            }
            _ => Ok(()),
        }
    }

    fn build_schema(self) -> ObjectBuilder {
        match self {
            Self::Required(max_length) => build_string_schema()
                .min_length(Some(1))
                .max_length(Some(max_length))
                .pattern(Some(r"[^\x00-\x20]")),
            Self::Optional(max_length) => build_string_schema().max_length(Some(max_length)),
            Self::Ipv4Address => build_formatted_schema("ipv4"),
            Self::CurrencyCode => build_string_schema().pattern(Some("^[A-Z]{3}$")),
            Self::SixDigits => build_string_schema().pattern(Some("^[0-9]{6}$")),
        }
    }
}

/// Defines a string newtype that is stored exactly as sent.
macro_rules! define_text {
    ($name:ident, $rule:expr) => {
        #[derive(Debug, Clone, PartialEq, Eq, Serialize, AsExpression, FromSqlRow)]
        #[diesel(sql_type = Text)]
        pub struct $name(String);

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }
        }

        impl FromStr for $name {
            type Err = String;

            fn from_str(text: &str) -> Result<Self, String> {
                $rule.check_text(text).map(|()| Self(text.to_owned()))
            }
        }

        impl fmt::Display for $name {
            fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
                formatter.write_str(&self.0)
            }
        }

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                String::deserialize(deserializer)?
                    .parse()
                    .map_err(de::Error::custom)
            }
        }

        impl_newtype_sql!($name(String), Text);
        impl_schema!($name, $rule.build_schema());
    };
}

define_text!(PrinterName, TextRule::Required(60));
define_text!(CartridgeName, TextRule::Required(40));
define_text!(PartNumber, TextRule::Required(60));
define_text!(ShortText, TextRule::Optional(120));
define_text!(Note, TextRule::Optional(500));
define_text!(IpAddress, TextRule::Ipv4Address);
define_text!(Currency, TextRule::CurrencyCode);
define_text!(SignInCode, TextRule::SixDigits);

impl Default for Currency {
    fn default() -> Self {
        Self("USD".to_owned())
    }
}

impl SignInCode {
    /// Draws a code from the thread's cryptographically secure generator.
    pub fn generate() -> Self {
        Self(format!("{:06}", rand::random_range(0..1_000_000)))
    }
}
