//! The wording of the digest. It is plain text, and its subject holds no text that users typed.

use diesel::{mysql::Mysql, prelude::*};

use crate::{
    schema::{cartridges, printers},
    values::Id,
};

const MAX_LISTED_CARTRIDGE_COUNT: usize = 200;

#[derive(Clone, Queryable, Selectable)]
#[diesel(table_name = cartridges, check_for_backend(Mysql))]
pub struct LowCartridge {
    printer_id: Id,
    #[diesel(select_expression = printers::name)]
    printer_name: String,
    #[diesel(select_expression = printers::location)]
    printer_location: Option<String>,
    name: String,
    part_number: String,
    level_pct: i32,
    ordered: bool,
}

pub struct DigestText {
    pub subject: String,
    pub body: String,
}

pub fn build_digest_text(low_cartridges: &[LowCartridge]) -> DigestText {
    let subject = match low_cartridges.len() {
        1 => "1 cartridge is running low".to_owned(),
        count => format!("{count} cartridges are running low"),
    };
    let mut lines = vec![format!("{subject}.")];
    let mut previous_printer_id = None;
    for cartridge in low_cartridges.iter().take(MAX_LISTED_CARTRIDGE_COUNT) {
        if previous_printer_id.replace(cartridge.printer_id) != Some(cartridge.printer_id) {
            lines.extend([String::new(), format_printer(cartridge)]);
        }
        lines.push(format_cartridge(cartridge));
    }
    lines.push(String::new());
    if let omitted_count @ 1.. = low_cartridges
        .len()
        .saturating_sub(MAX_LISTED_CARTRIDGE_COUNT)
    {
        lines.push(format!("And {omitted_count} more."));
    }
    lines.push("The full list is on the Reorder tab in Tonerly.".to_owned());
    // A line break in a name would otherwise pass for a line of the digest.
    let body = lines
        .iter()
        .map(|line| line.replace(char::is_control, " ") + "\n")
        .collect();
    DigestText { subject, body }
}

fn format_printer(cartridge: &LowCartridge) -> String {
    match cartridge.printer_location.as_deref().map(str::trim) {
        None | Some("") => cartridge.printer_name.clone(),
        Some(location) => format!("{} ({location})", cartridge.printer_name),
    }
}

fn format_cartridge(cartridge: &LowCartridge) -> String {
    let level = match cartridge.level_pct {
        0 => "out".to_owned(),
        level_pct => format!("{level_pct}% left"),
    };
    let order_note = if cartridge.ordered {
        " (already ordered)"
    } else {
        ""
    };
    format!(
        "- {}, {level}: {}{order_note}",
        cartridge.name, cartridge.part_number
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_cartridge() -> LowCartridge {
        LowCartridge {
            printer_id: Id::generate(),
            printer_name: "Front desk".to_owned(),
            printer_location: Some("Lobby".to_owned()),
            name: "Black".to_owned(),
            part_number: "CF258A".to_owned(),
            level_pct: 10,
            ordered: false,
        }
    }

    #[test]
    fn cartridges_are_grouped_under_their_printer() {
        let black = build_cartridge();
        let cyan = LowCartridge {
            name: "Cyan".to_owned(),
            level_pct: 0,
            ordered: true,
            ..black.clone()
        };
        assert_eq!(
            build_digest_text(&[black, cyan]).body,
            "2 cartridges are running low.\n\n\
             Front desk (Lobby)\n\
             - Black, 10% left: CF258A\n\
             - Cyan, out: CF258A (already ordered)\n\n\
             The full list is on the Reorder tab in Tonerly.\n"
        );
    }

    #[test]
    fn line_break_in_a_name_starts_no_line() {
        let cartridge = LowCartridge {
            name: "Black\r\nBcc: x".to_owned(),
            ..build_cartridge()
        };
        assert!(
            build_digest_text(&[cartridge])
                .body
                .contains("\n- Black  Bcc: x, 10% left")
        );
    }

    #[test]
    fn long_list_is_truncated_with_a_count() {
        let body = build_digest_text(&vec![build_cartridge(); 203]).body;
        assert_eq!(body.matches("CF258A").count(), 200);
        assert!(body.contains("And 3 more."));
    }
}
