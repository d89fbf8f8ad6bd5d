//! The route table. The OpenAPI document is generated from it.

use actix_web::web;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    account, auth, cartridges, health, invitations, level_events, live, members, plan, printers,
    replacements, stock, sync, workspace,
};

pub fn register_routes(config: &mut ServiceConfig) {
    register_account_routes(config);
    register_inventory_routes(config);
}

fn register_account_routes(config: &mut ServiceConfig) {
    config
        .service(auth::routes::request_code)
        .service(auth::routes::verify_code)
        .service(auth::routes::sign_out)
        .service(account::patch_account)
        .service(account::delete_account)
        .service(members::routes::list_members)
        .service(members::routes::invite_member)
        .service(members::routes::delete_member)
        .service(invitations::routes::list_invitations)
        .service(invitations::routes::accept_invitation)
        .service(invitations::routes::decline_invitation)
        .service(workspace::routes::patch_workspace)
        .service(workspace::routes::delete_workspace)
        .service(plan::routes::put_entitlement)
        // OpenAPI cannot describe a WebSocket, and `route` keeps it out of the document.
        .route("/ws", web::get().to(live::open_socket));
}

fn register_inventory_routes(config: &mut ServiceConfig) {
    config
        .service(sync::pull_changes)
        .service(level_events::routes::append_level_events)
        .service(level_events::routes::list_level_events)
        .service(printers::routes::list_printers)
        .service(printers::routes::create_printer)
        .service(printers::routes::update_printer)
        .service(printers::routes::delete_printer)
        .service(printers::imports::import_printers)
        .service(printers::reads::record_printer_reads)
        .service(cartridges::routes::create_cartridge)
        .service(cartridges::routes::update_cartridge)
        .service(cartridges::routes::delete_cartridge)
        .service(replacements::routes::create_replacement)
        .service(replacements::routes::update_replacement)
        .service(replacements::routes::delete_replacement)
        .service(stock::routes::append_stock_movements)
        .service(stock::routes::create_order_lines)
        .service(stock::routes::cancel_order_line)
        .service(stock::routes::set_part_minimum)
        .service(health::check_health);
}
