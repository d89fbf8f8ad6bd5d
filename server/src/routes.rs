//! The route table. The OpenAPI document is generated from it.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::{auth, health};

pub fn register_routes(config: &mut ServiceConfig) {
    register_account_routes(config);
    register_inventory_routes(config);
}

fn register_account_routes(config: &mut ServiceConfig) {
    config
        .service(auth::routes::request_code)
        .service(auth::routes::verify_code)
        .service(auth::routes::sign_out);
}

fn register_inventory_routes(config: &mut ServiceConfig) {
    config.service(health::check_health);
}
