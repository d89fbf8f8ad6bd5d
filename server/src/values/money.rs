use std::{fmt, str::FromStr};

use bigdecimal::{BigDecimal, ToPrimitive};
use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    mysql::{Mysql, MysqlValue},
    serialize::{self, Output, ToSql},
    sql_types::Numeric,
};

use super::{build_string_schema, impl_schema, impl_string_serde};

/// A non-negative amount below 1,000,000,000 with two decimals, stored as `DECIMAL(11, 2)`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, AsExpression, FromSqlRow)]
#[diesel(sql_type = Numeric)]
pub struct Money {
    cents: u64,
}

fn has_digit_count(text: &str, max_count: usize) -> bool {
    (1..=max_count).contains(&text.len()) && text.bytes().all(|byte| byte.is_ascii_digit())
}

impl FromStr for Money {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        const MESSAGE: &str = "must be an amount from 0 to 999999999.99 with at most two decimals";
        let (units, decimals) = text.split_once('.').unwrap_or((text, "0"));
        if !has_digit_count(units, 9) || !has_digit_count(decimals, 2) {
            return Err(MESSAGE);
        }
        let cents = format!("{units}{decimals:0<2}")
            .parse()
            .map_err(|_| MESSAGE)?;
        Ok(Self { cents })
    }
}

impl fmt::Display for Money {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}.{:02}", self.cents / 100, self.cents % 100)
    }
}

impl ToSql<Numeric, Mysql> for Money {
    fn to_sql<'b>(&'b self, output: &mut Output<'b, '_, Mysql>) -> serialize::Result {
        let amount = BigDecimal::new(self.cents.into(), 2);
        ToSql::<Numeric, Mysql>::to_sql(&amount, &mut output.reborrow())
    }
}

impl FromSql<Numeric, Mysql> for Money {
    fn from_sql(value: MysqlValue<'_>) -> deserialize::Result<Self> {
        let amount = <BigDecimal as FromSql<Numeric, Mysql>>::from_sql(value)?;
        let (cents, _scale) = amount.with_scale(2).into_bigint_and_exponent();
        let cents = cents
            .to_u64()
            .ok_or("DECIMAL value is negative or exceeds u64")?;
        Ok(Self { cents })
    }
}

impl_string_serde!(Money);
impl_schema!(
    Money,
    build_string_schema().pattern(Some(r"^[0-9]{1,9}(\.[0-9]{1,2})?$"))
);

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn formats_with_two_decimals() {
        for (text, expected) in [
            ("0", "0.00"),
            ("80.5", "80.50"),
            ("999999999.99", "999999999.99"),
        ] {
            assert_eq!(text.parse::<Money>().unwrap().to_string(), expected);
        }
    }

    #[test]
    fn rejects_values_that_a_database_would_round_or_refuse() {
        for text in [
            "",
            "-1",
            "+1",
            "80.",
            ".5",
            "80.005",
            "1e10000000",
            "1000000000",
            "80,50",
        ] {
            assert!(text.parse::<Money>().is_err(), "{text}");
        }
    }
}
