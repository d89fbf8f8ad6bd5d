use std::{fmt, marker::PhantomData, ops::Deref};

use serde::{
    Deserialize, Deserializer,
    de::{self, SeqAccess, Visitor},
};

/// The parse error of a list that is too long; `http::input` reports it as `limit_exceeded`.
pub const LIST_LIMIT_MESSAGE: &str = "must have at most 2,000 items";

/// An array in a request. Parsing stops at the first item past the limit.
#[derive(Debug, Clone)]
pub struct BoundedList<T>(Vec<T>);

impl BoundedList<()> {
    pub const MAX_ITEM_COUNT: usize = 2000;
}

impl<T> Deref for BoundedList<T> {
    type Target = [T];

    fn deref(&self) -> &[T] {
        &self.0
    }
}

struct ListVisitor<T>(PhantomData<T>);

impl<'de, T: Deserialize<'de>> Visitor<'de> for ListVisitor<T> {
    type Value = BoundedList<T>;

    fn expecting(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str("an array")
    }

    fn visit_seq<A: SeqAccess<'de>>(self, mut sequence: A) -> Result<Self::Value, A::Error> {
        let mut items = Vec::new();
        while let Some(item) = sequence.next_element()? {
            if items.len() == BoundedList::MAX_ITEM_COUNT {
                return Err(de::Error::custom(LIST_LIMIT_MESSAGE));
            }
            items.push(item);
        }
        Ok(BoundedList(items))
    }
}

impl<'de, T: Deserialize<'de>> Deserialize<'de> for BoundedList<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        deserializer.deserialize_seq(ListVisitor(PhantomData))
    }
}
