//! Prints the median error of "days left" on seeded simulated histories, beside that of a line
//! through the last two readings. `docs/forecast.md` describes the histories and holds the figures.

use chrono::TimeDelta;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use tonerly_server::{
    cartridges::usage::UsageState,
    values::{Instant, Percent},
};

const SEED: u64 = 1;
const CARTRIDGE_COUNT: usize = 1000;
const CYCLE_COUNT: usize = 3;
const THRESHOLD_PCT: f64 = 20.0;
const REPLACEMENT_LEVEL_PCT: f64 = 5.0;

struct Scenario {
    name: &'static str,
    /// The probability that a day has any printing. The mean usage is the same for every value.
    printing_probability: f64,
    reading_probability: f64,
    step_pct: i32,
    /// The probability that a reading is first entered wrongly, and corrected two minutes later.
    mistake_probability: f64,
    are_replacements_logged: bool,
}

const STEADY: Scenario = Scenario {
    name: "Steady",
    printing_probability: 1.0,
    reading_probability: 1.0 / 7.0,
    step_pct: 1,
    mistake_probability: 0.0,
    are_replacements_logged: true,
};

const SCENARIOS: [Scenario; 5] = [
    STEADY,
    Scenario {
        name: "Bursty",
        printing_probability: 0.2,
        ..STEADY
    },
    Scenario {
        name: "10% steps, read daily",
        step_pct: 10,
        reading_probability: 1.0,
        ..STEADY
    },
    Scenario {
        name: "10% steps, read weekly",
        step_pct: 10,
        ..STEADY
    },
    Scenario {
        name: "Mistakes, unlogged refills",
        mistake_probability: 0.1,
        are_replacements_logged: false,
        ..STEADY
    },
];

/// Both estimators, fed with the same readings.
struct Estimators {
    usage_state: UsageState,
    /// As in the stored history of automatic reads, an unchanged level adds no entry.
    history: Vec<(Instant, i32)>,
}

impl Estimators {
    fn record_level(&mut self, level: i32, at: Instant) {
        self.usage_state
            .record_level(Percent::clamp_from(level), at);
        if self
            .history
            .last()
            .is_none_or(|(_, last_level)| *last_level != level)
        {
            self.history.push((at, level));
        }
    }

    fn estimate_line_rate(&self) -> Option<f64> {
        let [(start_at, start_level), (end_at, end_level)] = *self.history.last_chunk()?;
        let day_count = (end_at - start_at).as_seconds_f64() / 86_400.0;
        Some(f64::from(start_level - end_level) / day_count).filter(|rate| *rate > 0.0)
    }
}

/// The absolute errors in days after one reading; `None` where the estimator gave no rate.
struct Sample {
    error_days: Option<f64>,
    line_error_days: Option<f64>,
}

/// Returns the true level on each day of one cycle, from 100 down to the replacement.
fn simulate_levels(scenario: &Scenario, mean_rate: f64, random: &mut StdRng) -> Vec<f64> {
    let mut level = 100.0;
    let mut levels = Vec::new();
    while level > REPLACEMENT_LEVEL_PCT {
        levels.push(level);
        if random.random_bool(scenario.printing_probability) {
            level -= mean_rate / scenario.printing_probability * random.random_range(0.5..1.5);
        }
    }
    levels
}

fn round_up_to_step(level: f64, step_pct: i32) -> i32 {
    (0..=100)
        .find(|reported| reported % step_pct == 0 && f64::from(*reported) >= level)
        .unwrap_or(100)
}

fn simulate_cartridge(scenario: &Scenario, random: &mut StdRng, samples: &mut Vec<Sample>) {
    let base_rate = 100.0 / random.random_range(30.0..180.0);
    let mut now = Instant::from_milliseconds(0);
    let mut estimators = Estimators {
        usage_state: UsageState::new(Percent::FULL, now),
        history: vec![(now, 100)],
    };
    for _ in 0..CYCLE_COUNT {
        let levels = simulate_levels(scenario, base_rate * random.random_range(0.8..1.2), random);
        let mut true_days_left: f64 = levels
            .iter()
            .filter(|level| **level > THRESHOLD_PCT)
            .map(|_| 1.0)
            .sum();
        for &level in levels.iter().skip(1) {
            now = now + TimeDelta::days(1);
            true_days_left -= 1.0;
            if !random.random_bool(scenario.reading_probability) {
                continue;
            }
            if random.random_bool(scenario.mistake_probability) {
                estimators.record_level(random.random_range(0..=100), now - TimeDelta::minutes(2));
            }
            let reported_level = round_up_to_step(level, scenario.step_pct);
            estimators.record_level(reported_level, now);
            if level > THRESHOLD_PCT {
                let compute_error = |rate: f64| {
                    ((f64::from(reported_level) - THRESHOLD_PCT) / rate - true_days_left).abs()
                };
                samples.push(Sample {
                    error_days: estimators.usage_state.estimate_rate().map(compute_error),
                    line_error_days: estimators.estimate_line_rate().map(compute_error),
                });
            }
        }
        now = now + TimeDelta::days(1);
        if scenario.are_replacements_logged {
            estimators.usage_state.record_replacement(now);
            estimators.history.push((now, 100));
        }
    }
}

/// Formats the median and the 90th percentile of `errors`, and the share of samples with an estimate.
fn format_cells(mut errors: Vec<f64>, estimate_count: usize, sample_count: usize) -> String {
    errors.sort_by(f64::total_cmp);
    let get_percentile = |percentile: usize| {
        errors
            .get(errors.len() * percentile / 100)
            .copied()
            .unwrap_or(f64::NAN)
    };
    format!(
        "{:.1} | {:.1} | {}%",
        get_percentile(50),
        get_percentile(90),
        estimate_count * 100 / sample_count
    )
}

fn main() {
    println!(
        "| History | Median | p90 | Has an estimate | Line: median | Line: p90 | Line: has an estimate |"
    );
    println!("|---|---|---|---|---|---|---|");
    for scenario in &SCENARIOS {
        let mut random = StdRng::seed_from_u64(SEED);
        let mut samples = Vec::new();
        for _ in 0..CARTRIDGE_COUNT {
            simulate_cartridge(scenario, &mut random, &mut samples);
        }
        // Errors are compared only on the readings where both estimators give a rate.
        let (errors, line_errors) = samples
            .iter()
            .filter_map(|sample| sample.error_days.zip(sample.line_error_days))
            .unzip();
        let estimate_count = samples
            .iter()
            .filter_map(|sample| sample.error_days)
            .count();
        let line_estimate_count = samples
            .iter()
            .filter_map(|sample| sample.line_error_days)
            .count();
        println!(
            "| {} | {} | {} |",
            scenario.name,
            format_cells(errors, estimate_count, samples.len()),
            format_cells(line_errors, line_estimate_count, samples.len())
        );
    }
}
