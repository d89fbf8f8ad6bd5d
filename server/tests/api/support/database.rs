use diesel::{connection::SimpleConnection, dsl::sql, prelude::*, sql_types::BigInt};
use url::Url;
use uuid::Uuid;

/// A randomly named schema that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

fn get_server_url() -> Url {
    let url =
        std::env::var("TEST_DATABASE_URL").unwrap_or("mysql://root@127.0.0.1:3306".to_owned());
    let mut url: Url = url.parse().expect("TEST_DATABASE_URL is not a URL");
    url.set_path("");
    url
}

fn connect_to_server() -> MysqlConnection {
    MysqlConnection::establish(get_server_url().as_str())
        .expect("cannot connect to TEST_DATABASE_URL (default mysql://root@127.0.0.1:3306)")
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = format!("tonerly_test_{}", Uuid::new_v4().simple());
        connect_to_server()
            .batch_execute(&format!("CREATE DATABASE {name}"))
            .unwrap();
        let mut url = get_server_url();
        url.set_path(&name);
        Self { url, name }
    }

    pub fn connect(&self) -> MysqlConnection {
        MysqlConnection::establish(self.url.as_str()).unwrap()
    }

    pub fn execute_sql(&self, statements: &str) {
        self.connect().batch_execute(statements).unwrap();
    }

    /// `source` is a table name, optionally followed by a WHERE clause.
    pub fn count_rows(&self, source: &str) -> i64 {
        let count = sql::<BigInt>(&format!("(SELECT COUNT(*) FROM {source})"));
        diesel::select(count)
            .get_result(&mut self.connect())
            .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        connect_to_server()
            .batch_execute(&format!("DROP DATABASE {}", self.name))
            .unwrap();
    }
}
