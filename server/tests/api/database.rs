use std::{
    sync::{Arc, Barrier},
    thread,
};

use diesel::{dsl::sql, prelude::*, sql_types::Text};
use serde_json::json;
use tonerly_server::db::{prepare_database, run_transaction};

use crate::support::{
    database::TestDatabase,
    inventory::{Fixture, build_printer, generate_id},
    server::{TestServer, build_config},
    tcp_proxy::TcpProxy,
};

fn create_migrated_database() -> TestDatabase {
    let database = TestDatabase::create();
    prepare_database(&build_config(&database, &[]).database).unwrap();
    database
}

fn is_mariadb(database: &TestDatabase) -> bool {
    let version: String = diesel::select(sql::<Text>("VERSION()"))
        .get_result(&mut database.connect())
        .unwrap();
    version.contains("MariaDB")
}

#[derive(QueryableByName)]
struct ColumnRow {
    #[diesel(sql_type = Text)]
    owner_table: String,
    #[diesel(sql_type = Text)]
    name: String,
    #[diesel(sql_type = Text)]
    sql_type: String,
    #[diesel(sql_type = Text)]
    nullability: String,
}

/// Renders a column as `diesel print-schema` does, without whitespace and attributes.
fn render_column(column: &ColumnRow) -> String {
    let diesel_type = match column.sql_type.as_str() {
        "tinyint" => "Bool".to_owned(),
        "int" => "Integer".to_owned(),
        name => name[..1].to_uppercase() + &name[1..],
    };
    match column.nullability.as_str() {
        "YES" => format!("{}->Nullable<{diesel_type}>,", column.name),
        _ => format!("{}->{diesel_type},", column.name),
    }
}

#[test]
fn schema_module_has_the_migrated_columns() {
    let database = create_migrated_database();
    let columns: Vec<ColumnRow> = diesel::sql_query(
        "SELECT table_name AS owner_table, column_name AS name, data_type AS sql_type, is_nullable AS nullability \
         FROM information_schema.columns WHERE table_schema = DATABASE() AND table_name <> '__diesel_schema_migrations' \
         ORDER BY table_name, ordinal_position",
    )
    .load(&mut database.connect())
    .unwrap();
    let source_lines = include_str!("../../src/schema.rs").lines().map(str::trim);
    let source = source_lines
        .filter(|line| !line.starts_with(['#', '/']))
        .collect::<String>()
        .replace(' ', "");

    let tables: Vec<&[ColumnRow]> = columns
        .chunk_by(|left, right| left.owner_table == right.owner_table)
        .collect();
    assert_eq!(source.matches("diesel::table!").count(), tables.len());
    for table_columns in tables {
        let table = &table_columns[0].owner_table;
        let after_name = source
            .split_once(&format!("table!{{{table}("))
            .expect(table)
            .1;
        let declared_columns = after_name.split(['{', '}']).nth(1).unwrap();
        assert_eq!(
            declared_columns,
            table_columns.iter().map(render_column).collect::<String>(),
            "{table}"
        );
    }
}

#[test]
fn instances_that_start_together_all_migrate() {
    let database = TestDatabase::create();
    let config = build_config(&database, &[]).database;
    thread::scope(|scope| {
        for _ in 0..3 {
            scope.spawn(|| prepare_database(&config).unwrap());
        }
    });
    assert_eq!(database.count_rows("workspaces"), 0);
}

#[test]
fn unencrypted_database_is_refused_before_any_migration() {
    let database = TestDatabase::create();
    if !is_mariadb(&database) {
        database.execute_sql("ALTER DATABASE DEFAULT ENCRYPTION = 'N'");
    }
    let config = build_config(&database, &[("DATABASE_VOLUME_ENCRYPTED", "false")]).database;
    assert!(
        prepare_database(&config)
            .unwrap_err()
            .to_string()
            .contains("DATABASE_VOLUME_ENCRYPTED")
    );
    assert_eq!(
        database.count_rows("information_schema.tables WHERE table_schema = DATABASE()"),
        0
    );
}

#[test]
fn deadlocked_transaction_is_retried() {
    let database = TestDatabase::create();
    database.execute_sql("CREATE TABLE counters (id INT PRIMARY KEY, value INT); INSERT INTO counters VALUES (1, 0), (2, 0)");
    let both_hold_a_lock = Barrier::new(2);
    let increment_both = |first_id: i32, second_id: i32| {
        let mut barrier = Some(&both_hold_a_lock);
        run_transaction(&mut database.connect(), |connection| {
            for id in [first_id, second_id] {
                diesel::sql_query(format!(
                    "UPDATE counters SET value = value + 1 WHERE id = {id}"
                ))
                .execute(connection)?;
                barrier.take().map(Barrier::wait);
            }
            Ok(())
        })
        .unwrap();
    };
    thread::scope(|scope| {
        scope.spawn(|| increment_both(1, 2));
        scope.spawn(|| increment_both(2, 1));
    });
    assert_eq!(database.count_rows("counters WHERE value = 2"), 2);
}

#[actix_web::test]
async fn cut_connection_gives_503_and_the_server_recovers() {
    let database = Arc::new(TestDatabase::create());
    let proxy = TcpProxy::start(&database.url).await;
    let server = TestServer::start_on(database, &[("DATABASE_URL", proxy.url.as_str())]).await;
    let owner = server.sign_in("owner@example.com").await;
    let path = format!("/printers/{}", generate_id());

    proxy.set_cut(true);
    owner
        .put(&path, build_printer())
        .await
        .assert_error(503, "unavailable");
    owner.get("/health").await.assert_error(503, "unavailable");

    proxy.set_cut(false);
    assert_eq!(owner.put(&path, build_printer()).await.status, 200);
}

#[actix_web::test]
async fn database_closes_an_abandoned_connection_after_a_minute() {
    let server = TestServer::start().await;
    let query = diesel::select(sql::<Text>("CAST(@@wait_timeout AS CHAR)"));
    let timeout_seconds: String = server
        .state
        .database
        .run(|connection| Ok(query.get_result(connection)?))
        .await
        .unwrap();
    assert_eq!(timeout_seconds, "60");
}

#[actix_web::test]
async fn second_instance_accepts_the_session_and_has_the_data() {
    let fixture = Fixture::create().await;
    let second_server = TestServer::start_on(fixture.server.database.clone(), &[]).await;
    let client = second_server
        .anonymous
        .with_session(fixture.owner.session.clone());
    assert_eq!(
        client.pull_snapshot().await,
        fixture.owner.pull_snapshot().await
    );
}

#[actix_web::test]
async fn failed_query_gives_a_500_without_its_cause() {
    let fixture = Fixture::create().await;
    fixture
        .server
        .database
        .execute_sql("DROP TABLE part_minimums");
    let expected = json!({"code": "internal", "message": "Something went wrong on our side. Try again in a moment."});
    assert_eq!(fixture.owner.get("/sync").await.body, expected);
}
