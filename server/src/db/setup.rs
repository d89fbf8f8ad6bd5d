use diesel::{
    dsl::sql,
    prelude::*,
    sql_types::{Bool, Nullable, Text},
};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};
use secrecy::ExposeSecret;

use crate::{config::DatabaseConfig, error::StartupError};

/// Each is one idempotent statement: MySQL commits DDL at once, so a crash can leave it unrecorded.
const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

/// Lock names are server-wide and at most 64 characters long, hence the digest of the database name.
const ACQUIRE_MIGRATION_LOCK: &str =
    "GET_LOCK(CONCAT('tonerly:', LEFT(SHA2(DATABASE(), 256), 32)), 600)";

/// True when new tables get InnoDB encryption and every existing table has it.
const IS_MYSQL_ENCRYPTED: &str = "\
    (SELECT default_encryption = 'YES' FROM information_schema.schemata WHERE schema_name = DATABASE()) \
    AND NOT EXISTS (SELECT 1 FROM information_schema.tables WHERE table_schema = DATABASE() \
        AND table_type = 'BASE TABLE' AND create_options NOT LIKE '%ENCRYPTION=_Y_%')";
const IS_MARIADB_ENCRYPTED: &str = "@@innodb_encrypt_tables IN ('ON', 'FORCE')";

/// Opens a connection outside the pool, for start-up and operator commands.
pub fn connect_to_database(config: &DatabaseConfig) -> ConnectionResult<MysqlConnection> {
    MysqlConnection::establish(config.url.expose_secret())
}

/// Refuses an unencrypted database, then applies the pending migrations.
pub fn prepare_database(config: &DatabaseConfig) -> Result<(), StartupError> {
    let mut connection = connect_to_database(config)?;
    if !config.is_volume_encrypted && !is_encrypted(&mut connection)? {
        return Err(StartupError::for_variable(
            "DATABASE_URL",
            "names a database without InnoDB table encryption. Enable it for the database and its tables, \
             or set DATABASE_VOLUME_ENCRYPTED=true if the volume is encrypted",
        ));
    }
    // The lock serializes instances that start together; closing the connection releases it.
    if !evaluate_condition(&mut connection, ACQUIRE_MIGRATION_LOCK)? {
        return Err(StartupError::Migration(
            "timeout while waiting for the migration lock".to_owned(),
        ));
    }
    let versions = connection
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| StartupError::Migration(error.to_string()))?;
    tracing::info!(
        applied_migration_count = versions.len(),
        "database is ready"
    );
    Ok(())
}

fn is_encrypted(connection: &mut MysqlConnection) -> QueryResult<bool> {
    let version: String = diesel::select(sql::<Text>("VERSION()")).get_result(connection)?;
    let condition = if version.contains("MariaDB") {
        IS_MARIADB_ENCRYPTED
    } else {
        IS_MYSQL_ENCRYPTED
    };
    evaluate_condition(connection, condition)
}

fn evaluate_condition(connection: &mut MysqlConnection, condition: &str) -> QueryResult<bool> {
    let value: Option<bool> =
        diesel::select(sql::<Nullable<Bool>>(condition)).get_result(connection)?;
    Ok(value == Some(true))
}
