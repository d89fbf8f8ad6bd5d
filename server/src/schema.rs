//! The tables that the migrations create, in the format of `diesel print-schema` on MySQL.

diesel::table! {
    cartridges (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        printer_id -> Binary,
        #[max_length = 40]
        name -> Varchar,
        #[max_length = 60]
        part_number -> Varchar,
        #[max_length = 16]
        color -> Nullable<Varchar>,
        #[max_length = 16]
        supply_type -> Nullable<Varchar>,
        threshold_pct -> Integer,
        unit_cost -> Nullable<Decimal>,
        marker_index -> Nullable<Integer>,
        level_pct -> Integer,
        #[max_length = 16]
        level_source -> Varchar,
        level_updated_at -> Datetime,
        level_unreported -> Bool,
        ordered -> Bool,
        ordered_at -> Nullable<Datetime>,
        #[max_length = 16]
        ordered_by -> Nullable<Binary>,
        alerted -> Bool,
        alert_count -> Integer,
        replacement_suggested -> Bool,
        usage_pct_per_day -> Nullable<Double>,
        created_at -> Datetime,
        updated_at -> Datetime,
        #[max_length = 512]
        field_timestamps -> Varchar,
        #[max_length = 1024]
        usage_state -> Varchar,
        revision -> Bigint,
    }
}

diesel::table! {
    entitlements (id) {
        #[max_length = 32]
        id -> Binary,
        #[max_length = 16]
        workspace_id -> Binary,
        expires_at -> Nullable<Datetime>,
    }
}

diesel::table! {
    idempotency_keys (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        created_at -> Datetime,
    }
}

diesel::table! {
    level_events (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        cartridge_id -> Binary,
        level_pct -> Integer,
        #[max_length = 16]
        source -> Varchar,
        #[max_length = 16]
        user_id -> Binary,
        at -> Datetime,
    }
}

diesel::table! {
    members (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        user_id -> Nullable<Binary>,
        #[max_length = 254]
        email -> Varchar,
        #[max_length = 16]
        role -> Varchar,
        #[max_length = 16]
        status -> Varchar,
        email_alerts -> Bool,
        created_at -> Datetime,
        revision -> Bigint,
    }
}

diesel::table! {
    order_lines (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 60]
        part_number -> Varchar,
        quantity -> Integer,
        #[max_length = 16]
        user_id -> Binary,
        at -> Datetime,
        revision -> Bigint,
    }
}

diesel::table! {
    part_minimums (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 60]
        part_number -> Varchar,
        minimum -> Integer,
        updated_at -> Datetime,
        revision -> Bigint,
    }
}

diesel::table! {
    pending_alerts (workspace_id, cartridge_id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        cartridge_id -> Binary,
        created_at -> Datetime,
    }
}

diesel::table! {
    printers (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 60]
        name -> Varchar,
        #[max_length = 120]
        location -> Nullable<Varchar>,
        #[max_length = 120]
        brand -> Nullable<Varchar>,
        #[max_length = 120]
        model -> Nullable<Varchar>,
        auto_read -> Bool,
        #[max_length = 15]
        ip_address -> Nullable<Varchar>,
        #[max_length = 120]
        snmp_community -> Nullable<Varchar>,
        #[max_length = 120]
        device_id -> Nullable<Varchar>,
        #[max_length = 16]
        read_protocol -> Nullable<Varchar>,
        last_read_at -> Nullable<Datetime>,
        #[max_length = 16]
        last_read_error -> Nullable<Varchar>,
        created_at -> Datetime,
        updated_at -> Datetime,
        #[max_length = 512]
        field_timestamps -> Varchar,
        revision -> Bigint,
    }
}

diesel::table! {
    queued_mails (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        member_id -> Binary,
        subject -> Text,
        body -> Mediumtext,
        unsubscribe_url -> Nullable<Text>,
        attempt_count -> Integer,
        next_attempt_at -> Datetime,
        created_at -> Datetime,
    }
}

diesel::table! {
    rate_limits (id) {
        #[max_length = 32]
        id -> Binary,
        window_ends_at -> Datetime,
        request_count -> Integer,
    }
}

diesel::table! {
    replacements (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        cartridge_id -> Binary,
        #[max_length = 60]
        part_number -> Varchar,
        replaced_on -> Date,
        cost -> Nullable<Decimal>,
        #[max_length = 500]
        note -> Nullable<Varchar>,
        resets_level -> Bool,
        #[max_length = 16]
        user_id -> Binary,
        created_at -> Datetime,
        updated_at -> Datetime,
        #[max_length = 512]
        field_timestamps -> Varchar,
        revision -> Bigint,
    }
}

diesel::table! {
    sessions (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        member_id -> Binary,
        created_at -> Datetime,
        last_used_at -> Datetime,
    }
}

diesel::table! {
    sign_in_codes (email) {
        #[max_length = 254]
        email -> Varchar,
        #[max_length = 32]
        code_hmac -> Nullable<Binary>,
        expires_at -> Datetime,
        attempt_count -> Integer,
        window_started_at -> Datetime,
        request_count -> Integer,
    }
}

diesel::table! {
    stock_movements (workspace_id, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        id -> Binary,
        #[max_length = 60]
        part_number -> Varchar,
        #[max_length = 16]
        reason -> Varchar,
        quantity -> Integer,
        #[max_length = 16]
        order_line_id -> Nullable<Binary>,
        closed_quantity -> Integer,
        #[max_length = 16]
        user_id -> Binary,
        at -> Datetime,
        revision -> Bigint,
    }
}

diesel::table! {
    tombstones (workspace_id, kind, id) {
        #[max_length = 16]
        workspace_id -> Binary,
        #[max_length = 16]
        kind -> Varchar,
        #[max_length = 16]
        id -> Binary,
        revision -> Bigint,
    }
}

diesel::table! {
    users (id) {
        #[max_length = 16]
        id -> Binary,
        #[max_length = 254]
        email -> Varchar,
        created_at -> Datetime,
    }
}

diesel::table! {
    workspaces (id) {
        #[max_length = 16]
        id -> Binary,
        #[max_length = 16]
        owner_user_id -> Binary,
        #[max_length = 16]
        plan -> Varchar,
        pro_expires_at -> Nullable<Datetime>,
        #[max_length = 3]
        currency -> Varchar,
        created_at -> Datetime,
        revision -> Bigint,
    }
}

diesel::allow_tables_to_appear_in_same_query!(
    cartridges,
    members,
    pending_alerts,
    printers,
    sessions,
    users,
    workspaces
);
