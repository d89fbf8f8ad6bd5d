use bigdecimal::ToPrimitive;
use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Integer};
use serde::{Deserialize, Deserializer, Serialize, de};
use utoipa::openapi::{ObjectBuilder, Type};

use super::{impl_newtype_sql, impl_schema};

/// Defines an `i32` newtype with an inclusive range.
macro_rules! define_integer {
    ($name:ident, $min:literal, $max:literal) => {
        #[derive(
            Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, AsExpression, FromSqlRow,
        )]
        #[diesel(sql_type = Integer)]
        pub struct $name(i32);

        impl $name {
            /// Saturates `value` to the type's range.
            pub fn clamp_from(value: i32) -> Self {
                Self(value.clamp($min, $max))
            }

            pub fn get(self) -> i32 {
                self.0
            }
        }

        impl<'de> Deserialize<'de> for $name {
            fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                // JSON Schema counts `20.0` as an integer.
                let number = f64::deserialize(deserializer).ok();
                let whole_number = number.filter(|number| number.fract() == 0.0);
                match whole_number.and_then(|number| number.to_i32()) {
                    Some(value @ $min..=$max) => Ok(Self(value)),
                    _ => Err(de::Error::custom(concat!(
                        "must be a whole number from ",
                        $min,
                        " to ",
                        $max
                    ))),
                }
            }
        }

        impl_newtype_sql!($name(i32), Integer);
        impl_schema!(
            $name,
            ObjectBuilder::new()
                .schema_type(Type::Integer)
                .minimum(Some($min))
                .maximum(Some($max))
        );
    };
}

define_integer!(Percent, 0, 100);
define_integer!(MarkerIndex, 0, 255);
define_integer!(PageSize, 1, 200);
define_integer!(OrderQuantity, 1, 9999);
define_integer!(StockCount, 0, 9999);
define_integer!(StockChange, -9999, 9999);

impl Percent {
    pub const FULL: Self = Self(100);
}
