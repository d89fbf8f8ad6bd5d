use std::{
    fmt,
    ops::{Add, Sub},
    str::FromStr,
};

use chrono::{DateTime, NaiveDateTime, SecondsFormat, TimeDelta, Utc};
use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Datetime};

use super::{build_formatted_schema, impl_newtype_sql, impl_schema, impl_string_serde};

/// 9999-12-31T23:59:59.999Z, the last value of `DATETIME(3)`.
const MAX_MILLISECONDS: i64 = 253_402_300_799_999;

/// A UTC instant in whole milliseconds, from 1970 to 9999, never a leap second.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, AsExpression, FromSqlRow)]
#[diesel(sql_type = Datetime)]
pub struct Instant(NaiveDateTime);

impl Instant {
    pub fn now() -> Self {
        Self::from_milliseconds(Utc::now().timestamp_millis())
    }

    /// Saturates `milliseconds` since the Unix epoch to the storable range.
    pub fn from_milliseconds(milliseconds: i64) -> Self {
        let date_time = DateTime::from_timestamp_millis(milliseconds.clamp(0, MAX_MILLISECONDS));
        Self(date_time.unwrap_or_default().naive_utc())
    }

    pub fn to_milliseconds(self) -> i64 {
        self.0.and_utc().timestamp_millis()
    }
}

impl Add<TimeDelta> for Instant {
    type Output = Self;

    fn add(self, duration: TimeDelta) -> Self {
        Self::from_milliseconds(
            self.to_milliseconds()
                .saturating_add(duration.num_milliseconds()),
        )
    }
}

impl Sub<TimeDelta> for Instant {
    type Output = Self;

    fn sub(self, duration: TimeDelta) -> Self {
        self + -duration
    }
}

impl Sub for Instant {
    type Output = TimeDelta;

    fn sub(self, earlier: Self) -> TimeDelta {
        self.0 - earlier.0
    }
}

impl FromStr for Instant {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let date_time = DateTime::parse_from_rfc3339(text)
            .map_err(|_| "must be a date and time such as 2027-01-31T09:30:00.000Z")?;
        Ok(Self::from_milliseconds(date_time.timestamp_millis()))
    }
}

impl fmt::Display for Instant {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(
            &self
                .0
                .and_utc()
                .to_rfc3339_opts(SecondsFormat::Millis, true),
        )
    }
}

impl_string_serde!(Instant);
impl_newtype_sql!(Instant(NaiveDateTime), Datetime);
impl_schema!(Instant, build_formatted_schema("date-time"));

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize_instant(text: &str) -> String {
        text.parse::<Instant>().unwrap().to_string()
    }

    #[test]
    fn formats_in_utc_with_three_fractional_digits() {
        assert_eq!(
            normalize_instant("2027-01-10T12:00:00+02:00"),
            "2027-01-10T10:00:00.000Z"
        );
    }

    #[test]
    fn truncates_below_a_millisecond() {
        assert_eq!(
            normalize_instant("2027-01-10T12:00:00.9999Z"),
            "2027-01-10T12:00:00.999Z"
        );
    }

    #[test]
    fn maps_a_leap_second_to_the_next_second() {
        assert_eq!(
            normalize_instant("2016-12-31T23:59:60.500Z"),
            "2017-01-01T00:00:00.500Z"
        );
    }

    #[test]
    fn saturates_to_the_storable_range() {
        assert_eq!(
            normalize_instant("9999-12-31T23:59:59-12:00"),
            "9999-12-31T23:59:59.999Z"
        );
        assert_eq!(
            normalize_instant("0000-01-01T00:00:00Z"),
            "1970-01-01T00:00:00.000Z"
        );
    }
}
