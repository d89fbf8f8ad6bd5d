use crate::support::server::TestServer;

#[actix_web::test]
async fn legal_pages_and_their_assets_need_no_session() {
    let server = TestServer::start().await;
    for (file_name, content_type) in [
        ("privacy.html", "text/html; charset=utf-8"),
        ("terms.html", "text/html; charset=utf-8"),
        ("delete-account.html", "text/html; charset=utf-8"),
        ("style.css", "text/css; charset=utf-8"),
        ("logo.svg", "image/svg+xml"),
    ] {
        let response = server.anonymous.get(&format!("/legal/{file_name}")).await;
        assert_eq!(response.status, 200, "{file_name}");
        assert_eq!(response.headers["content-type"], content_type);
    }
}

#[actix_web::test]
async fn nothing_else_is_served() {
    let server = TestServer::start().await;
    for path in ["/legal/", "/legal/unknown.html", "/legal/..%2FCargo.toml"] {
        let response = server.anonymous.get(path).await;
        assert!(
            [400, 404].contains(&response.status),
            "{path}: {response:?}"
        );
    }
}
