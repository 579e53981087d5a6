//! User-entered text, normalized exactly as the app normalizes it.

use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::InvalidValue;

/// 1 to 40 code points after normalization.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct GroupName(String);

/// 1 to 30 code points after normalization; unique in its group, ignoring case.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct ParticipantName(String);

/// 1 to 120 code points after normalization.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct WishItem(String);

impl TryFrom<String> for GroupName {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        parse_text(&input, 40).map(Self)
    }
}

impl TryFrom<String> for ParticipantName {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        parse_text(&input, 30).map(Self)
    }
}

impl TryFrom<String> for WishItem {
    type Error = InvalidValue;

    fn try_from(input: String) -> Result<Self, InvalidValue> {
        parse_text(&input, 120).map(Self)
    }
}

impl GroupName {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl ParticipantName {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Two names are duplicates when their keys are equal. Uppercasing first maps `ß` to `ss`.
    pub fn to_key(&self) -> String {
        self.0.to_uppercase().to_lowercase().nfc().collect()
    }
}

impl From<WishItem> for String {
    fn from(item: WishItem) -> Self {
        item.0
    }
}

/// Drops invisible characters, applies NFC and collapses whitespace, then validates the result.
fn parse_text(input: &str, max_length: usize) -> Result<String, InvalidValue> {
    let composed: String =
        input.chars().filter(|&character| !is_invisible(character)).nfc().collect();
    let text = composed.split_whitespace().collect::<Vec<_>>().join(" ");
    if text.chars().any(char::is_control) {
        return Err(InvalidValue::new("must not contain control characters"));
    }
    let length = text.chars().count();
    if !(1..=max_length).contains(&length) {
        return Err(InvalidValue::new(format!(
            "must have 1 to {max_length} code points, but has {length}"
        )));
    }
    Ok(text)
}

/// Zero-width spaces and direction marks, which would let two names look identical.
fn is_invisible(character: char) -> bool {
    matches!(
        character,
        '\u{200b}' | '\u{200e}' | '\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{2060}' | '\u{2066}'..='\u{2069}' | '\u{feff}'
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn compute_key(name: &str) -> String {
        ParticipantName::try_from(name.to_owned()).unwrap().to_key()
    }

    #[test]
    fn whitespace_is_collapsed_and_trimmed() {
        assert_eq!(parse_text("\u{a0} Ana\t\n\u{3000}María ", 30).unwrap(), "Ana María");
    }

    #[test]
    fn length_counts_code_points_after_composition() {
        assert_eq!(parse_text("e\u{301}🎁", 2).unwrap(), "é🎁");
        assert!(parse_text("e\u{301}🎁a", 2).is_err());
    }

    #[test]
    fn invisible_characters_are_dropped() {
        assert_eq!(parse_text("\u{feff}A\u{200b}na\u{202e}", 30).unwrap(), "Ana");
    }

    #[test]
    fn blank_text_is_refused() {
        assert!(parse_text(" \n ", 30).is_err());
    }

    #[test]
    fn control_characters_are_refused() {
        for input in ["a\0", "a\u{1b}", "a\u{7f}", "a\u{9f}"] {
            assert!(parse_text(input, 30).is_err(), "{input:?}");
        }
    }

    #[test]
    fn punctuation_markup_and_emoji_sequences_are_preserved() {
        for input in ["Jörg (Süd)", "O'Neil", "Team: Ana", "李明", "<b>", "👩\u{200d}👧"] {
            assert_eq!(parse_text(input, 30).unwrap(), input);
        }
    }

    #[test]
    fn key_ignores_case_and_normalization_form() {
        assert_eq!(compute_key("Jose\u{301} "), compute_key("JOSÉ"));
        assert_eq!(compute_key("Strauß"), compute_key("STRAUSS"));
        assert_eq!(compute_key("Νίκοσ"), compute_key("ΝΊΚΟΣ"));
    }

    #[test]
    fn key_distinguishes_accents() {
        assert_ne!(compute_key("Jose"), compute_key("José"));
    }
}
