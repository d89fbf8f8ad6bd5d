use std::process::ExitCode;

use clap::{Parser, Subcommand};
use tonerly_server::{
    config::{Config, DatabaseConfig, read_environment_variable},
    db::connect_to_database,
    error::StartupError,
    http::{openapi::render_document, request_log::init_logging},
    plan::{
        operator::{PlanChange, set_plan},
        receipts::UnboundReceiptVerifier,
    },
    server::{report_exit, serve},
    state::AppState,
    sync::reset_cursors,
};

/// The API server of Tonerly. It is configured through environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database and serve the API (the default)
    Serve,
    /// Set the plan of a workspace, without a purchase
    SetPlan(PlanChange),
    /// Print the OpenAPI document
    Openapi,
    /// Make every phone download its workspace again; run it after restoring a backup
    ResetCursors,
}

async fn run_command(command: Command) -> Result<(), StartupError> {
    match command {
        Command::Serve => {
            init_logging("info,actix_server=warn");
            let config = Config::load(&read_environment_variable)?;
            serve(AppState::new(config, UnboundReceiptVerifier)?).await
        }
        Command::SetPlan(change) => {
            let config = DatabaseConfig::load(&read_environment_variable)?;
            println!("{}", set_plan(&config, change).await?);
            Ok(())
        }
        Command::ResetCursors => {
            let config = DatabaseConfig::load(&read_environment_variable)?;
            let workspace_count = reset_cursors(&mut connect_to_database(&config)?)?;
            println!("Reset the sync cursors of {workspace_count} workspaces.");
            Ok(())
        }
        Command::Openapi => {
            print!("{}", render_document());
            Ok(())
        }
    }
}

#[actix_web::main]
async fn main() -> ExitCode {
    report_exit(run_command(Arguments::parse().command.unwrap_or(Command::Serve)).await)
}
