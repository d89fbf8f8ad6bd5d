//! The effect of each write on a cartridge, without I/O. The app applies the same rules; both are
//! tested against `tests/cartridge_rules.json`.

use serde::Serialize;

use super::{
    inputs::CartridgePatch,
    models::{Cartridge, CartridgeRow, LevelSource},
};
use crate::{
    field_timestamps::apply_patch_fields,
    values::{Id, Instant, Percent},
};

/// `alerted` clears when the level is more than this far above the threshold.
const ALERT_RESET_MARGIN_PCT: i32 = 10;
/// A rise of this size from low or out to OK suggests a replacement that nobody logged.
const REFILL_RISE_PCT: i32 = 30;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize)]
#[serde(rename_all = "snake_case")]
pub enum CartridgeStatus {
    Ok,
    Low,
    Out,
}

pub fn get_status(level_pct: Percent, threshold_pct: Percent) -> CartridgeStatus {
    match level_pct.get() {
        0 => CartridgeStatus::Out,
        _ if level_pct <= threshold_pct => CartridgeStatus::Low,
        _ => CartridgeStatus::Ok,
    }
}

impl Cartridge {
    pub fn is_ok(&self) -> bool {
        get_status(self.level_pct, self.threshold_pct) == CartridgeStatus::Ok
    }

    fn raise_alert_on_drop(&mut self, was_ok: bool) {
        if was_ok && !self.is_ok() && !self.alerted {
            self.alerted = true;
            self.alert_count = self.alert_count.saturating_add(1);
        }
    }

    /// Returns false, and changes nothing, when the stored level is later than `at`.
    fn set_level_if_latest(
        &mut self,
        level_pct: Percent,
        source: LevelSource,
        at: Instant,
    ) -> bool {
        let is_latest = at >= self.level_updated_at;
        if is_latest {
            (self.level_pct, self.level_source, self.level_updated_at) = (level_pct, source, at);
        }
        is_latest
    }
}

impl CartridgeRow {
    pub fn apply_level(&mut self, level_pct: Percent, source: LevelSource, at: Instant) {
        let cartridge = &mut self.record;
        let was_ok = cartridge.is_ok();
        let rise_pct = level_pct.get() - cartridge.level_pct.get();
        if !cartridge.set_level_if_latest(level_pct, source, at) {
            return;
        }
        cartridge.raise_alert_on_drop(was_ok);
        if level_pct.get() > cartridge.threshold_pct.get() + ALERT_RESET_MARGIN_PCT {
            cartridge.alerted = false;
        }
        if !cartridge.is_ok() {
            cartridge.replacement_suggested = false;
        } else if !was_ok && rise_pct >= REFILL_RISE_PCT {
            cartridge.replacement_suggested = true;
            // The dismissal of an earlier suggestion, sent late, must not dismiss this one.
            self.field_timestamps
                .record_write("replacement_suggested", at);
        }
        self.usage_state.record_level(level_pct, at);
    }

    pub fn apply_level_unreported(&mut self, is_unreported: bool, at: Instant) {
        if self.field_timestamps.record_write("level_unreported", at) {
            self.record.level_unreported = is_unreported;
        }
    }

    pub fn apply_replacement(&mut self, resets_level: bool, at: Instant) {
        self.record.replacement_suggested = false;
        if !resets_level {
            return;
        }
        self.apply_order(None, at);
        if self
            .record
            .set_level_if_latest(Percent::FULL, LevelSource::Manual, at)
        {
            self.record.alerted = false;
            self.usage_state.record_replacement(at);
        }
    }

    pub fn apply_patch(&mut self, patch: &CartridgePatch, user_id: Id, at: Instant) {
        apply_patch_fields!(
            self,
            patch,
            at,
            [
                name,
                part_number,
                color,
                supply_type,
                unit_cost,
                marker_index,
                replacement_suggested,
            ]
        );
        if let Some(threshold_pct) = patch.threshold_pct {
            self.apply_threshold(threshold_pct, at);
        }
        if let Some(ordered) = patch.ordered {
            self.apply_order(ordered.then_some(user_id), at);
        }
    }

    pub fn apply_threshold(&mut self, threshold_pct: Percent, at: Instant) {
        if !self.field_timestamps.record_write("threshold_pct", at) {
            return;
        }
        let cartridge = &mut self.record;
        let was_ok = cartridge.is_ok();
        cartridge.threshold_pct = threshold_pct;
        cartridge.raise_alert_on_drop(was_ok);
        if !was_ok && cartridge.is_ok() {
            cartridge.alerted = false;
        }
    }

    /// `ordered_by` is `None` to clear the mark. Marking a marked cartridge keeps the first order.
    fn apply_order(&mut self, ordered_by: Option<Id>, at: Instant) {
        let is_ordered = ordered_by.is_some();
        if self.field_timestamps.record_write("ordered", at) && self.record.ordered != is_ordered {
            self.record.ordered = is_ordered;
            self.record.ordered_at = is_ordered.then_some(at);
            self.record.ordered_by = ordered_by;
        }
    }
}
