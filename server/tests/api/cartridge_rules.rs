//! The cases that the app's rules are tested against, too.

use serde::de::DeserializeOwned;
use serde_json::{Value, json};
use tonerly_server::{
    cartridges::{inputs::CartridgeInput, models::CartridgeRow, rules::get_status},
    values::Id,
};

use crate::support::inventory::{build_cartridge, generate_id, merge_fields};

fn load_cases() -> Value {
    serde_json::from_str(include_str!("../cartridge_rules.json")).unwrap()
}

fn parse_value<T: DeserializeOwned>(value: &Value) -> T {
    T::deserialize(value).unwrap()
}

fn build_row(fields: &Value) -> CartridgeRow {
    let input: CartridgeInput = parse_value(&merge_fields(
        build_cartridge(&generate_id()),
        fields.clone(),
    ));
    let mut record = input.build_cartridge(Id::generate(), input.printer_id, input.updated_at);
    record.level_updated_at = parse_value(&fields["level_updated_at"]);
    record.ordered = parse_value(&fields["ordered"]);
    record.alerted = parse_value(&fields["alerted"]);
    record.alert_count = parse_value(&fields["alert_count"]);
    record.replacement_suggested = parse_value(&fields["replacement_suggested"]);
    CartridgeRow::new(Id::generate(), 1, record)
}

#[test]
fn status_matches_the_shared_cases() {
    for case in load_cases()["status_cases"].as_array().unwrap() {
        let status = get_status(
            parse_value(&case["level_pct"]),
            parse_value(&case["threshold_pct"]),
        );
        assert_eq!(json!(status), case["expected"], "{case}");
    }
}

#[test]
fn writes_match_the_shared_cases() {
    let cases = load_cases();
    for case in cases["write_cases"].as_array().unwrap() {
        let mut row = build_row(&merge_fields(
            cases["default_cartridge"].clone(),
            case["before"].clone(),
        ));
        let write = &case["write"];
        let at = parse_value(&write["at"]);
        match write["type"].as_str().unwrap() {
            "level" => row.apply_level(
                parse_value(&write["level_pct"]),
                parse_value(&write["source"]),
                at,
            ),
            "threshold" => row.apply_threshold(parse_value(&write["threshold_pct"]), at),
            "replacement" => row.apply_replacement(parse_value(&write["resets_level"]), at),
            write_type => panic!("unknown write type {write_type}"),
        }
        let actual = json!(row.record);
        assert_eq!(
            actual,
            merge_fields(actual.clone(), case["expected"].clone()),
            "{}",
            case["name"]
        );
    }
}
