//! The development entry point: the same server, with a default for every variable and a fake store.

mod fake_receipts;

use std::process::ExitCode;

use diesel::{connection::SimpleConnection, prelude::*};
use fake_receipts::FakeReceiptVerifier;
use secrecy::ExposeSecret;
use tonerly_server::{
    config::{Config, DatabaseConfig, read_environment_variable},
    error::StartupError,
    http::request_log::init_logging,
    server::{report_exit, serve},
    state::AppState,
};
use url::Url;

fn get_default_value(variable: &str) -> Option<&'static str> {
    Some(match variable {
        "DATABASE_URL" => "mysql://root@127.0.0.1:3306/tonerly_dev",
        "DATABASE_VOLUME_ENCRYPTED" => "true",
        "SMTP_URL" => "smtp://127.0.0.1:2525",
        "MAIL_FROM" => "Tonerly <no-reply@tonerly.example>",
        "PUBLIC_URL" => "http://127.0.0.1:8080",
        "JWT_SECRET" => "development-only-secret-that-protects-nothing",
        "DIGEST_DELAY_SECONDS" => "2",
        // All development and test traffic comes from one client.
        "CODES_PER_ADDRESS_PER_HOUR"
        | "INVITATIONS_PER_ADDRESS_PER_HOUR"
        | "INVITATIONS_PER_OWNER_PER_HOUR" => "10000",
        "SIGN_IN_REQUESTS_PER_CLIENT_PER_HOUR" => "1000000",
        _ => return None,
    })
}

fn create_missing_database(config: &DatabaseConfig) -> Result<(), StartupError> {
    if MysqlConnection::establish(config.url.expose_secret()).is_ok() {
        return Ok(());
    }
    let mut url = Url::parse(config.url.expose_secret()).map_err(|error| {
        StartupError::for_variable("DATABASE_URL", format!("is invalid: {error}"))
    })?;
    let quoted_name = url.path().trim_start_matches('/').replace('`', "``");
    url.set_path("");
    let statement = format!("CREATE DATABASE IF NOT EXISTS `{quoted_name}` CHARACTER SET utf8mb4");
    Ok(MysqlConnection::establish(url.as_str())?.batch_execute(&statement)?)
}

async fn run_dev_server() -> Result<(), StartupError> {
    init_logging("warn,tonerly_server::server=info");
    let config = Config::load(&|variable| {
        read_environment_variable(variable)
            .or_else(|| get_default_value(variable).map(str::to_owned))
    })?;
    create_missing_database(&config.database)?;
    serve(AppState::new(config, FakeReceiptVerifier)?).await
}

#[actix_web::main]
async fn main() -> ExitCode {
    report_exit(run_dev_server().await)
}
