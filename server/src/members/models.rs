use diesel::{prelude::*, sql_types::Text};
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    schema::members,
    values::{Email, Id, Instant},
};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum Role {
    Owner,
    Member,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, diesel::types::Enum)]
#[serde(rename_all = "snake_case")]
#[diesel(sql_type = Text, rename_all = "snake_case")]
pub enum MemberStatus {
    Invited,
    Active,
}

#[derive(Debug, Clone, Serialize, ToSchema, Queryable, Selectable, Insertable)]
#[diesel(table_name = members)]
pub struct Member {
    #[serde(skip)]
    pub workspace_id: Id,
    pub id: Id,
    /// Null until the invitation is accepted.
    #[schema(required)]
    pub user_id: Option<Id>,
    pub email: Email,
    pub role: Role,
    pub status: MemberStatus,
    pub email_alerts: bool,
    #[serde(skip)]
    pub created_at: Instant,
    #[serde(skip)]
    pub revision: i64,
}
