use std::{fmt, str::FromStr};

use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};

use super::{build_formatted_schema, impl_newtype_sql, impl_schema, impl_string_serde};

const MAX_LENGTH: usize = 254;

/// A trimmed, lower-cased e-mail address. Its `Debug` output is redacted, because logs hold no address.
#[derive(Clone, PartialEq, Eq, Hash, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
pub struct Email(String);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for Email {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let address = text.trim().to_lowercase();
        let is_valid = address.len() <= MAX_LENGTH
            && address
                .parse::<lettre::Address>()
                .is_ok_and(|parsed| parsed.domain().contains('.'));
        is_valid
            .then_some(Self(address))
            .ok_or("must be an address such as name@example.com")
    }
}

impl fmt::Display for Email {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

impl fmt::Debug for Email {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str("Email([REDACTED])")
    }
}

impl_string_serde!(Email);
impl_newtype_sql!(Email(String), Text);
impl_schema!(
    Email,
    build_formatted_schema("email").max_length(Some(MAX_LENGTH))
);
