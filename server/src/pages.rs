//! The pages that a browser opens. They are not part of the OpenAPI document.

use std::path::Path;

use actix_files::Files;
use actix_web::web::{self, ServiceConfig};

use crate::alerts::unsubscribe::{show_confirmation, unsubscribe_member};

pub fn register_pages(config: &mut ServiceConfig, static_directory: &Path) {
    config
        .service(Files::new("/legal", static_directory))
        .service(
            web::resource("/unsubscribe/{token}")
                .get(show_confirmation)
                .post(unsubscribe_member),
        );
}
