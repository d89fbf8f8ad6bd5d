//! Macros, because Diesel's trait bounds for a function that is generic over tables are impractical.

/// Inserts `$rows` with multi-row statements. A row whose primary key exists is skipped.
macro_rules! insert_rows {
    ($connection:expr, $table:ident, $rows:expr) => {
        $rows
            .chunks($crate::db::ROWS_PER_STATEMENT)
            .try_for_each(|chunk| {
                diesel::insert_into($table::table)
                    .values(chunk)
                    .on_conflict_do_nothing()
                    .execute($connection)
                    .map(drop)
            })
    };
}
pub(crate) use insert_rows;

/// Inserts `$rows` with multi-row statements. For an existing primary key it updates the listed
/// columns, which is several times faster than one UPDATE per row.
macro_rules! upsert_rows {
    ($connection:expr, $table:ident, $rows:expr, [$($column:ident),+ $(,)?]) => {
        $rows.chunks($crate::db::ROWS_PER_STATEMENT).try_for_each(|chunk| {
            diesel::insert_into($table::table)
                .values(chunk)
                .on_conflict(diesel::dsl::DuplicatedKeys)
                .do_update()
                .set(($($table::$column.eq(diesel::upsert::excluded($table::$column)),)+))
                .execute($connection)
                .map(drop)
        })
    };
}
pub(crate) use upsert_rows;

/// Stores a Serde type as JSON in a text column; MariaDB has no JSON type of its own.
macro_rules! impl_json_sql {
    ($name:ident) => {
        impl diesel::serialize::ToSql<diesel::sql_types::Text, diesel::mysql::Mysql> for $name {
            fn to_sql<'b>(
                &'b self,
                output: &mut diesel::serialize::Output<'b, '_, diesel::mysql::Mysql>,
            ) -> diesel::serialize::Result {
                std::io::Write::write_all(output, &serde_json::to_vec(self)?)?;
                Ok(diesel::serialize::IsNull::No)
            }
        }

        impl diesel::deserialize::FromSql<diesel::sql_types::Text, diesel::mysql::Mysql> for $name {
            fn from_sql(value: diesel::mysql::MysqlValue<'_>) -> diesel::deserialize::Result<Self> {
                Ok(serde_json::from_slice(value.as_bytes())?)
            }
        }
    };
}
pub(crate) use impl_json_sql;
