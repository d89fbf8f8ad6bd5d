//! Values that are parsed once, at the API boundary, and hold only what both databases can store.
//!
//! A parse error is a predicate that begins with "must"; `http::input` prefixes the field's label.

mod date;
mod email;
mod id;
mod instant;
mod integer;
mod list;
mod money;
mod text;

pub use date::Date;
pub use email::Email;
pub use id::Id;
pub use instant::Instant;
pub use integer::{MarkerIndex, OrderQuantity, PageSize, Percent, StockChange, StockCount};
pub use list::{BoundedList, LIST_LIMIT_MESSAGE};
pub use money::Money;
pub use text::{
    CartridgeName, Currency, IpAddress, Note, PartNumber, PrinterName, ShortText, SignInCode,
};

/// Implements `Serialize` and `Deserialize` through the type's `Display` and `FromStr`.
macro_rules! impl_string_serde {
    ($name:ident) => {
        impl serde::Serialize for $name {
            fn serialize<S: serde::Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
                serializer.collect_str(self)
            }
        }

        impl<'de> serde::Deserialize<'de> for $name {
            fn deserialize<D: serde::Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                String::deserialize(deserializer)?
                    .parse()
                    .map_err(serde::de::Error::custom)
            }
        }
    };
}
pub(crate) use impl_string_serde;

/// Implements `ToSql` and `FromSql` for a newtype by delegation to its inner type.
macro_rules! impl_newtype_sql {
    ($name:ident($inner:ty), $sql_type:ty) => {
        impl diesel::serialize::ToSql<$sql_type, diesel::mysql::Mysql> for $name {
            fn to_sql<'b>(
                &'b self,
                output: &mut diesel::serialize::Output<'b, '_, diesel::mysql::Mysql>,
            ) -> diesel::serialize::Result {
                diesel::serialize::ToSql::<$sql_type, diesel::mysql::Mysql>::to_sql(&self.0, output)
            }
        }

        impl diesel::deserialize::FromSql<$sql_type, diesel::mysql::Mysql> for $name {
            fn from_sql(value: diesel::mysql::MysqlValue<'_>) -> diesel::deserialize::Result<Self> {
                <$inner as diesel::deserialize::FromSql<$sql_type, diesel::mysql::Mysql>>::from_sql(
                    value,
                )
                .map(Self)
            }
        }
    };
}
pub(crate) use impl_newtype_sql;

/// Implements `ToSchema` from an expression that yields an `ObjectBuilder`.
macro_rules! impl_schema {
    ($name:ident, $builder:expr) => {
        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                $builder.into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}
pub(crate) use impl_schema;

fn build_string_schema() -> utoipa::openapi::ObjectBuilder {
    utoipa::openapi::ObjectBuilder::new().schema_type(utoipa::openapi::Type::String)
}

fn build_formatted_schema(format: &str) -> utoipa::openapi::ObjectBuilder {
    build_string_schema().format(Some(utoipa::openapi::SchemaFormat::Custom(
        format.to_owned(),
    )))
}
