use diesel::{prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    cartridges::inputs::ImportedCartridge,
    field_timestamps::{FieldTimestamps, apply_patch_fields},
    http::input::deserialize_present,
    schema::printers,
    values::{BoundedList, Id, Instant, IpAddress, PrinterName, ShortText},
};

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum ReadProtocol {
    Ipp,
    Snmp,
}

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum ReadErrorCode {
    Timeout,
    Refused,
    Malformed,
    Oversized,
    NoLevels,
    DeviceMismatch,
}

#[derive(Debug, Clone, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = printers, treat_none_as_default_value = false)]
pub struct Printer {
    pub id: Id,
    pub name: PrinterName,
    #[schema(required)]
    pub location: Option<ShortText>,
    #[schema(required)]
    pub brand: Option<ShortText>,
    #[schema(required)]
    pub model: Option<ShortText>,
    pub auto_read: bool,
    #[schema(required)]
    pub ip_address: Option<IpAddress>,
    #[schema(required)]
    pub snmp_community: Option<ShortText>,
    #[schema(required)]
    pub device_id: Option<ShortText>,
    #[schema(required)]
    pub read_protocol: Option<ReadProtocol>,
    /// The last successful read.
    #[schema(required)]
    pub last_read_at: Option<Instant>,
    #[schema(required)]
    pub last_read_error: Option<ReadErrorCode>,
    pub created_at: Instant,
    pub updated_at: Instant,
}

/// A printer with the columns that stay on the server.
#[derive(Debug, Clone, Queryable, Selectable, Insertable)]
#[diesel(table_name = printers)]
pub struct PrinterRow {
    pub workspace_id: Id,
    #[diesel(embed)]
    pub record: Printer,
    pub field_timestamps: FieldTimestamps,
    pub revision: i64,
}

/// Defines an input with a new printer's fields and the given ones. `#[serde(flatten)]` would
/// lose the path of an invalid field.
macro_rules! define_printer_input {
    ($name:ident { $($extra_fields:tt)* }) => {
        #[derive(Debug, Deserialize, ToSchema)]
        pub struct $name {
            name: PrinterName,
            location: Option<ShortText>,
            brand: Option<ShortText>,
            model: Option<ShortText>,
            #[serde(default)]
            auto_read: bool,
            ip_address: Option<IpAddress>,
            snmp_community: Option<ShortText>,
            device_id: Option<ShortText>,
            read_protocol: Option<ReadProtocol>,
            $($extra_fields)*
        }

        impl $name {
            pub fn build_printer(&self, id: Id, created_at: Instant) -> Printer {
                Printer {
                    id,
                    name: self.name.clone(),
                    location: self.location.clone(),
                    brand: self.brand.clone(),
                    model: self.model.clone(),
                    auto_read: self.auto_read,
                    ip_address: self.ip_address.clone(),
                    snmp_community: self.snmp_community.clone(),
                    device_id: self.device_id.clone(),
                    read_protocol: self.read_protocol,
                    last_read_at: None,
                    last_read_error: None,
                    created_at,
                    updated_at: created_at,
                }
            }
        }
    };
}

define_printer_input!(PrinterInput { pub updated_at: Instant });
define_printer_input!(ImportedPrinter {
    pub id: Id,
    #[schema(value_type = Vec<ImportedCartridge>, max_items = 2000)]
    pub cartridges: BoundedList<ImportedCartridge>,
});

/// An omitted field is unchanged.
#[derive(Debug, Deserialize, ToSchema)]
#[expect(clippy::option_option, reason = "separates an omitted field from null")]
pub struct PrinterPatch {
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    name: Option<PrinterName>,
    #[serde(default, deserialize_with = "deserialize_present")]
    location: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    brand: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    model: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    auto_read: Option<bool>,
    #[serde(default, deserialize_with = "deserialize_present")]
    ip_address: Option<Option<IpAddress>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    snmp_community: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    device_id: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    read_protocol: Option<Option<ReadProtocol>>,
    pub updated_at: Instant,
}

impl PrinterRow {
    pub fn apply_patch(&mut self, patch: &PrinterPatch, at: Instant) {
        apply_patch_fields!(
            self,
            patch,
            at,
            [
                name,
                location,
                brand,
                model,
                auto_read,
                ip_address,
                snmp_community,
                device_id,
                read_protocol,
            ]
        );
    }
}
