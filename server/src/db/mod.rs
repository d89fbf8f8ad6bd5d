//! Database access: the pool, transactions and start-up checks.

mod macros;
mod pool;
mod setup;

use diesel::{
    prelude::*,
    result::{DatabaseErrorKind, Error as DieselError},
};
pub(crate) use macros::{impl_json_sql, insert_rows, upsert_rows};
pub use pool::Database;
pub use setup::{connect_to_database, prepare_database};

use crate::{
    error::{ApiError, ApiResult},
    values::Id,
};

const MAX_TRANSACTION_ATTEMPT_COUNT: u32 = 5;

/// Rows per multi-row statement, so that the widest table stays below MySQL's 65,535 placeholders.
pub const ROWS_PER_STATEMENT: usize = 2000;

/// Runs `operation` in a READ COMMITTED transaction, and runs it again after a deadlock.
pub fn run_transaction<T>(
    connection: &mut MysqlConnection,
    mut operation: impl FnMut(&mut MysqlConnection) -> ApiResult<T>,
) -> ApiResult<T> {
    let mut attempt_count = 1;
    loop {
        match connection.transaction(&mut operation) {
            Err(ApiError::Query(DieselError::DatabaseError(
                DatabaseErrorKind::SerializationFailure,
                _,
            ))) if attempt_count < MAX_TRANSACTION_ATTEMPT_COUNT => {
                attempt_count += 1;
            }
            result => return result,
        }
    }
}

/// Runs `operation` in a read-only transaction whose queries all see the same snapshot.
pub fn run_snapshot_read<T>(
    connection: &mut MysqlConnection,
    operation: impl FnOnce(&mut MysqlConnection) -> ApiResult<T>,
) -> ApiResult<T> {
    diesel::sql_query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        .execute(connection)?;
    connection.transaction(operation)
}

/// Concatenates the rows that `load_chunk` returns for each statement-sized chunk of `ids`.
pub fn load_in_chunks<T>(
    ids: &[Id],
    mut load_chunk: impl FnMut(&[Id]) -> QueryResult<Vec<T>>,
) -> QueryResult<Vec<T>> {
    let mut rows = Vec::new();
    for chunk in ids.chunks(ROWS_PER_STATEMENT) {
        rows.append(&mut load_chunk(chunk)?);
    }
    Ok(rows)
}
