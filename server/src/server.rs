//! Start-up and graceful shutdown.

use std::{io, net::TcpListener, process::ExitCode, time::Duration};

use actix_web::{
    App, HttpServer,
    middleware::{DefaultHeaders, ErrorHandlers, from_fn},
    web::{self, Data},
};
use utoipa_actix_web::AppExt;

use crate::{
    db::prepare_database,
    error::StartupError,
    http::{fallback, request_log::log_request},
    jobs::run_jobs,
    pages::register_pages,
    routes::register_routes,
    state::AppState,
};

/// Longer than the idle timeout of common proxies and clients, so that they close a connection first.
const KEEP_ALIVE_TIMEOUT: Duration = Duration::from_secs(75);
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;
const BLOCKING_THREADS_PER_WORKER: usize = 16;

/// Prepares the database, then serves until SIGINT or SIGTERM and finishes the requests in progress.
pub async fn serve(state: AppState) -> Result<(), StartupError> {
    let state = Data::new(state);
    let config = &state.config;
    prepare_database(&config.database)?;
    let listener = TcpListener::bind((config.host.as_str(), config.port)).map_err(|source| {
        StartupError::Listen {
            address: format!("{}:{}", config.host, config.port),
            source,
        }
    })?;
    let url = format!("http://{}", listener.local_addr()?);
    let worker_count = std::thread::available_parallelism()?.get();
    let server = start_server(state.clone(), listener, worker_count)?;
    tracing::info!(url, "listening");

    tokio::spawn(async move {
        match wait_for_signal().await {
            Ok(()) => tracing::info!("shutting down"),
            Err(error) => tracing::error!(%error, "installing the signal handlers failed"),
        }
        state.begin_shutdown();
    });
    Ok(server.await?)
}

/// Returns a future that runs the HTTP server and the jobs. Both end after `AppState::begin_shutdown`.
pub fn start_server(
    state: Data<AppState>,
    listener: TcpListener,
    worker_count: usize,
) -> io::Result<impl Future<Output = io::Result<()>>> {
    let limiter_state = state.clone();
    tokio::spawn(async move {
        tokio::select! {
            () = limiter_state.sign_in_limiter.prune_periodically() => {}
            () = limiter_state.wait_for_shutdown() => {}
        }
    });

    let shutdown_state = state.clone();
    let job_state = state.clone();
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .app_data(state.clone())
            .configure(register_routes)
            .into_app()
            .configure(|config| register_pages(config, &state.config.static_directory))
            .default_service(web::to(fallback::reject_unmatched_request))
            .wrap(ErrorHandlers::new().default_handler(fallback::convert_to_json))
            // A phone's HTTP cache would store responses outside the app's encrypted storage.
            .wrap(
                DefaultHeaders::new()
                    .add(("Cache-Control", "no-store"))
                    .add(("X-Content-Type-Options", "nosniff")),
            )
            .wrap(from_fn(log_request))
    })
    .workers(worker_count)
    .worker_max_blocking_threads(BLOCKING_THREADS_PER_WORKER)
    .keep_alive(KEEP_ALIVE_TIMEOUT)
    .tcp_nodelay(true)
    .shutdown_signal(async move { shutdown_state.wait_for_shutdown().await })
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
    .listen(listener)?
    .run();
    Ok(async move {
        let jobs = async {
            run_jobs(&job_state).await;
            Ok(())
        };
        tokio::try_join!(server, jobs).map(|_| ())
    })
}

#[cfg(unix)]
async fn wait_for_signal() -> io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};
    let mut termination = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = termination.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_signal() -> io::Result<()> {
    tokio::signal::ctrl_c().await
}

/// Prints the error of `result` to standard error, and returns the process's exit code.
pub fn report_exit(result: Result<(), impl std::fmt::Display>) -> ExitCode {
    match result {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error}");
            ExitCode::FAILURE
        }
    }
}
