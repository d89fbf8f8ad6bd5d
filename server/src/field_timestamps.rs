//! Last write wins, per field.

use std::collections::BTreeMap;

use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};

use crate::{db::impl_json_sql, values::Instant};

/// When each field of a record was last written, in milliseconds since the Unix epoch.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
pub struct FieldTimestamps {
    /// The timestamp of every field that is absent from `fields`.
    created: i64,
    fields: BTreeMap<String, i64>,
}

impl_json_sql!(FieldTimestamps);

impl FieldTimestamps {
    pub fn new(created_at: Instant) -> Self {
        Self {
            created: created_at.to_milliseconds(),
            fields: BTreeMap::new(),
        }
    }

    /// Returns whether a write to `field` at `at` wins, and records it if so. A tie wins.
    pub fn record_write(&mut self, field: &str, at: Instant) -> bool {
        let is_latest = at.to_milliseconds() >= *self.fields.get(field).unwrap_or(&self.created);
        if is_latest {
            self.fields.insert(field.to_owned(), at.to_milliseconds());
        }
        is_latest
    }

    pub fn get_latest(&self) -> Instant {
        Instant::from_milliseconds(self.fields.values().copied().max().unwrap_or(self.created))
    }
}

/// Copies each listed field that `$patch` carries to `$row.record`, unless a later write set it.
macro_rules! apply_patch_fields {
    ($row:expr, $patch:expr, $at:expr, [$($field:ident),+ $(,)?]) => {
        $(
            if let Some(value) = &$patch.$field
                && $row.field_timestamps.record_write(stringify!($field), $at)
            {
                $row.record.$field.clone_from(value);
            }
        )+
    };
}
pub(crate) use apply_patch_fields;
