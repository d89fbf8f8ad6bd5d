use diesel::{prelude::*, sql_types::Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    schema::workspaces,
    values::{Currency, Id, Instant},
};

#[derive(
    Debug,
    Clone,
    Copy,
    PartialEq,
    Eq,
    Serialize,
    Deserialize,
    ToSchema,
    clap::ValueEnum,
    diesel::types::Enum,
)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum Plan {
    Free,
    Pro,
}

#[derive(Debug, Clone, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = workspaces)]
pub struct Workspace {
    pub id: Id,
    pub owner_user_id: Id,
    pub plan: Plan,
    #[schema(required)]
    pub pro_expires_at: Option<Instant>,
    pub currency: Currency,
    pub created_at: Instant,
    #[serde(skip)]
    pub revision: i64,
}

impl Workspace {
    pub fn is_pro(&self, now: Instant) -> bool {
        self.plan == Plan::Pro
            && self
                .pro_expires_at
                .is_none_or(|expires_at| expires_at > now)
    }
}
