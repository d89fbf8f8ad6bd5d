use tonerly_server::jobs::cleanup::delete_expired_rows;

use crate::support::{
    populated_workspace::PopulatedWorkspace, server::TestServer, team::OWNER, waiting::wait_until,
};

const TABLES: [&str; 4] = [
    "sign_in_codes",
    "sessions",
    "rate_limits",
    "idempotency_keys",
];

/// Returns a server with rows in each of `TABLES`, aged by two SQL intervals.
async fn start_with_aged_rows(limit_age: &str, session_age: &str) -> TestServer {
    let server = TestServer::start().await;
    PopulatedWorkspace::create(&server, "example.com").await;
    server.database.execute_sql(&format!(
        "UPDATE sign_in_codes SET expires_at = expires_at - INTERVAL {limit_age}, \
             window_started_at = window_started_at - INTERVAL {limit_age}; \
         UPDATE rate_limits SET window_ends_at = window_ends_at - INTERVAL {limit_age}; \
         UPDATE sessions SET last_used_at = last_used_at - INTERVAL {session_age}; \
         UPDATE idempotency_keys SET created_at = created_at - INTERVAL {session_age}"
    ));
    server
}

fn count_rows(server: &TestServer) -> [i64; 4] {
    TABLES.map(|table| server.database.count_rows(table))
}

#[actix_web::test]
async fn job_removes_expired_rows() {
    let server = start_with_aged_rows("1 HOUR", "90 DAY").await;
    assert!(!count_rows(&server).contains(&0));
    let _second_server = server.start_second_instance().await;
    wait_until(|| count_rows(&server) == [0; 4]).await;
}

#[actix_web::test]
async fn rows_that_still_apply_are_kept() {
    let server = start_with_aged_rows("50 MINUTE", "89 DAY").await;
    let expected_counts = count_rows(&server);
    delete_expired_rows(&mut server.database.connect()).unwrap();
    assert_eq!(count_rows(&server), expected_counts);
}

#[actix_web::test]
async fn monthly_user_stays_signed_in() {
    let server = TestServer::start().await;
    let owner = server.sign_in(OWNER).await;
    for _ in 0..6 {
        server
            .database
            .execute_sql("UPDATE sessions SET last_used_at = last_used_at - INTERVAL 31 DAY");
        delete_expired_rows(&mut server.database.connect()).unwrap();
        assert_eq!(owner.get("/members").await.status, 200);
    }
}
