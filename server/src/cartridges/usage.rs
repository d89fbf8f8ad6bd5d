//! The usage rate of a cartridge, updated in constant time per level. `docs/forecast.md` explains the method.

use chrono::TimeDelta;
use diesel::{deserialize::FromSqlRow, expression::AsExpression, sql_types::Text};
use serde::{Deserialize, Serialize};

use crate::{
    db::impl_json_sql,
    values::{Instant, Percent},
};

/// An interval's weight halves with every this many points used after it.
const HALF_LIFE_PCT: f64 = 100.0;
/// A rate needs more than one 10% step, over at least `MIN_DAY_COUNT` days.
const MIN_USED_PCT: f64 = 15.0;
const MIN_DAY_COUNT: f64 = 3.0;
/// Many printers report in steps of this size, so a change up to it can be invisible or be noise.
const STEP_PCT: f64 = 10.0;
/// A level that is changed again within this time was a mistake.
const CORRECTION_WINDOW: TimeDelta = TimeDelta::hours(1);
/// A drop that is undone within this time was a mistake, too.
const UNDO_WINDOW: TimeDelta = TimeDelta::days(7);
/// A rise to this level is a refill, even when the level before the last drop was as high.
const NEW_CARTRIDGE_PCT: i32 = 95;
/// A drop of more than `JUMP_PCT` within `JUMP_DAY_COUNT` days corrects a wrong level; it is not usage.
const JUMP_PCT: f64 = 30.0;
const JUMP_DAY_COUNT: f64 = 2.0;
/// When the usage expected during a gap exceeds the observed drop by this much, the gap may hide a refill.
const HIDDEN_REFILL_PCT: f64 = 50.0;

fn count_days(from_milliseconds: i64, to_milliseconds: i64) -> f64 {
    TimeDelta::milliseconds(to_milliseconds - from_milliseconds).as_seconds_f64() / 86_400.0
}

/// A run of readings with the same level. Times are milliseconds since the Unix epoch.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
struct Reading {
    level: i32,
    first_at: i64,
    last_at: i64,
}

impl Reading {
    fn new(level_pct: Percent, at: Instant) -> Self {
        Self {
            level: level_pct.get(),
            first_at: at.to_milliseconds(),
            last_at: at.to_milliseconds(),
        }
    }
}

/// Weighted sums over the intervals between level changes.
#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize)]
struct Totals {
    used_pct: f64,
    day_count: f64,
}

impl Totals {
    fn get_rate(self) -> Option<f64> {
        (self.used_pct >= MIN_USED_PCT && self.day_count >= MIN_DAY_COUNT)
            .then(|| self.used_pct / self.day_count)
    }

    fn scale_by(self, weight: f64) -> Self {
        Self {
            used_pct: self.used_pct * weight,
            day_count: self.day_count * weight,
        }
    }

    fn add_interval(self, start: Reading, end: Reading) -> Self {
        let used_pct = f64::from(start.level - end.level);
        let day_count = count_days(start.first_at, end.first_at);
        let is_refill = used_pct < -STEP_PCT || start.level == 0;
        let is_jump = used_pct > JUMP_PCT && day_count < JUMP_DAY_COUNT;
        if is_refill || is_jump {
            return self;
        }
        let expected_gap_pct =
            self.get_rate().unwrap_or(0.0) * count_days(start.last_at, end.first_at);
        if expected_gap_pct > used_pct + HIDDEN_REFILL_PCT {
            // The gap may instead mean that usage fell. Repeated, the halving discards the old rate.
            return self.scale_by(0.5);
        }
        let earlier = self.scale_by((-used_pct.max(0.0) / HALF_LIFE_PCT).exp2());
        Self {
            used_pct: earlier.used_pct + used_pct,
            day_count: earlier.day_count + day_count,
        }
    }
}

/// The running state. The interval from `previous` to `current` is kept out of `totals`, so that a
/// correction can still replace `current`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
pub struct UsageState {
    totals: Totals,
    /// `None` at the start of a cycle.
    previous: Option<Reading>,
    current: Reading,
}

impl_json_sql!(UsageState);

impl UsageState {
    pub fn new(level_pct: Percent, at: Instant) -> Self {
        Self {
            totals: Totals::default(),
            previous: None,
            current: Reading::new(level_pct, at),
        }
    }

    /// `at` is not earlier than any recorded level.
    pub fn record_level(&mut self, level_pct: Percent, at: Instant) {
        let reading = Reading::new(level_pct, at);
        if reading.level == self.current.level {
            self.current.last_at = reading.last_at;
            return;
        }
        if !self.is_corrected_by(reading) {
            self.totals = self.sum_intervals();
            self.previous = Some(self.current);
        }
        self.current = reading;
    }

    pub fn record_replacement(&mut self, at: Instant) {
        *self = Self {
            totals: self.sum_intervals(),
            ..Self::new(Percent::FULL, at)
        };
    }

    /// Returns percentage points a day, to three decimals, or `None` when the history is too short.
    pub fn estimate_rate(&self) -> Option<f64> {
        let totals = self.sum_intervals();
        let mut rate = totals.get_rate()?;
        if self.current.level > 0 {
            // A level that is confirmed unchanged has lost at most one step, which caps the rate.
            let unchanged_day_count = count_days(self.current.first_at, self.current.last_at);
            rate =
                rate.min((totals.used_pct + STEP_PCT) / (totals.day_count + unchanged_day_count));
        }
        Some((rate * 1000.0).round() / 1000.0).filter(|rounded_rate| *rounded_rate > 0.0)
    }

    fn sum_intervals(&self) -> Totals {
        self.previous.map_or(self.totals, |previous| {
            self.totals.add_interval(previous, self.current)
        })
    }

    fn is_corrected_by(&self, reading: Reading) -> bool {
        let elapsed = TimeDelta::milliseconds(reading.first_at - self.current.first_at);
        let undoes_last_drop = self.previous.is_some_and(|previous| {
            (self.current.level..=previous.level).contains(&reading.level)
                && reading.level < NEW_CARTRIDGE_PCT
        });
        elapsed < CORRECTION_WINDOW || (undoes_last_drop && elapsed < UNDO_WINDOW)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const MINUTE: f64 = 1.0 / 1440.0;

    fn convert_day(day: f64) -> Instant {
        let elapsed =
            TimeDelta::from_std(std::time::Duration::from_secs_f64(day * 86_400.0)).unwrap();
        Instant::from_milliseconds(0) + elapsed
    }

    /// `readings` are pairs of day and level, after a level of 100 on day 0.
    fn build_state(readings: &[(f64, i32)]) -> UsageState {
        let mut state = UsageState::new(Percent::FULL, convert_day(0.0));
        record_readings(&mut state, readings);
        state
    }

    fn record_readings(state: &mut UsageState, readings: &[(f64, i32)]) {
        for &(day, level) in readings {
            state.record_level(Percent::clamp_from(level), convert_day(day));
        }
    }

    fn estimate_rate(readings: &[(f64, i32)]) -> Option<f64> {
        build_state(readings).estimate_rate()
    }

    #[test]
    fn steady_usage_gives_its_rate() {
        assert_eq!(estimate_rate(&[(5.0, 90), (20.0, 60)]), Some(2.0));
    }

    #[test]
    fn single_step_gives_no_rate() {
        assert_eq!(estimate_rate(&[(30.0, 90)]), None);
    }

    #[test]
    fn two_days_of_history_give_no_rate() {
        assert_eq!(estimate_rate(&[(1.0, 90), (2.0, 80)]), None);
    }

    #[test]
    fn daily_readings_in_steps_give_the_same_rate_throughout_a_step() {
        let readings: Vec<_> = (1..40)
            .map(|day| (f64::from(day), 100 - day / 10 * 10))
            .collect();
        for reading_count in 30..40 {
            assert_eq!(estimate_rate(&readings[..reading_count]), Some(1.0));
        }
    }

    #[test]
    fn level_that_stays_unchanged_lowers_the_rate() {
        assert_eq!(estimate_rate(&[(10.0, 80), (60.0, 80)]), Some(0.5));
    }

    #[test]
    fn time_spent_empty_is_not_usage_time() {
        assert_eq!(estimate_rate(&[(50.0, 0), (200.0, 0)]), Some(2.0));
    }

    #[test]
    fn mistaken_drop_that_is_corrected_leaves_no_trace() {
        assert_eq!(
            estimate_rate(&[(10.0, 80), (20.0 - MINUTE, 6), (20.0, 60)]),
            Some(2.0)
        );
    }

    #[test]
    fn mistaken_rise_that_is_corrected_is_not_a_refill() {
        assert_eq!(
            estimate_rate(&[(10.0, 80), (20.0 - MINUTE, 100), (20.0, 60)]),
            Some(2.0)
        );
    }

    #[test]
    fn mistaken_drop_is_also_corrected_days_later() {
        assert_eq!(
            estimate_rate(&[(10.0, 80), (17.0, 6), (20.0, 60)]),
            Some(2.0)
        );
    }

    #[test]
    fn first_real_level_after_a_default_of_100_is_not_usage() {
        assert_eq!(estimate_rate(&[(1.0, 50), (11.0, 30)]), Some(2.0));
    }

    #[test]
    fn unlogged_refill_is_omitted() {
        assert_eq!(
            estimate_rate(&[(45.0, 10), (70.0, 100), (80.0, 80)]),
            Some(2.0)
        );
    }

    #[test]
    fn refill_that_is_read_weeks_later_is_not_a_correction() {
        assert_eq!(
            estimate_rate(&[(5.0, 90), (45.0, 10), (65.0, 80)]),
            Some(2.0)
        );
    }

    #[test]
    fn gap_that_may_hide_a_refill_is_omitted() {
        assert_eq!(estimate_rate(&[(20.0, 60), (75.0, 50)]), Some(2.0));
    }

    #[test]
    fn repeated_gaps_replace_an_outdated_rate() {
        assert_eq!(
            estimate_rate(&[(10.0, 80), (110.0, 70), (210.0, 60)]),
            Some(0.185)
        );
    }

    #[test]
    fn new_cycle_starts_with_the_earlier_rate_and_moves_towards_its_own() {
        let mut state = build_state(&[(40.0, 20)]);
        state.record_replacement(convert_day(50.0));
        assert_eq!(state.estimate_rate(), Some(2.0));
        record_readings(&mut state, &[(70.0, 20)]);
        assert!(
            state
                .estimate_rate()
                .is_some_and(|rate| rate > 2.9 && rate < 4.0)
        );
    }
}
