use std::{
    io::{BufRead, BufReader},
    process::{Child, Command, Stdio},
};

use serde_json::Value;

use super::{client::TestClient, database::TestDatabase, server::list_default_variables};

/// Returns a command for `tonerly-server` with the test configuration.
pub fn build_release_command(database: &TestDatabase) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_tonerly-server"));
    command.envs(list_default_variables(database)).envs([
        ("HOST", "127.0.0.1"),
        ("PORT", "0"),
        ("RUST_LOG", "tonerly_server::server=info"),
    ]);
    command
}

/// A `tonerly-server` process. It is killed with this value.
pub struct ReleaseServer {
    pub anonymous: TestClient,
    process: Child,
}

impl ReleaseServer {
    pub fn start(database: &TestDatabase) -> Self {
        let mut process = build_release_command(database)
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut line = String::new();
        BufReader::new(process.stdout.as_mut().unwrap())
            .read_line(&mut line)
            .unwrap();
        let event: Value = serde_json::from_str(&line).unwrap();
        let anonymous = TestClient::new(event["url"].as_str().unwrap().to_owned());
        Self { anonymous, process }
    }
}

impl Drop for ReleaseServer {
    fn drop(&mut self) {
        self.process.kill().unwrap();
        self.process.wait().unwrap();
    }
}
