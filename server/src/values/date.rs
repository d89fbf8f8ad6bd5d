use std::{fmt, str::FromStr};

use chrono::{Datelike, NaiveDate};
use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types};

use super::{build_formatted_schema, impl_newtype_sql, impl_schema, impl_string_serde};

/// A calendar date in the years 1900 to 9999.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, AsExpression, FromSqlRow)]
#[diesel(sql_type = sql_types::Date)]
pub struct Date(NaiveDate);

impl FromStr for Date {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.parse::<NaiveDate>()
            .ok()
            // chrono also accepts unpadded numbers and surrounding whitespace.
            .filter(|date| (1900..=9999).contains(&date.year()) && date.to_string() == text)
            .map(Self)
            .ok_or("must be a date such as 2027-01-31")
    }
}

impl fmt::Display for Date {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl_string_serde!(Date);
impl_newtype_sql!(Date(NaiveDate), sql_types::Date);
impl_schema!(
    Date,
    build_formatted_schema("date").pattern(Some("^(19|[2-9][0-9])"))
);
