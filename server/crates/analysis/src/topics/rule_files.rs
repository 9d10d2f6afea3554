//! The embedded rule files and their line format.

use super::topic::Topic::{self, *};

pub struct RuleFile {
    pub name: &'static str,
    pub source: &'static str,
    /// The topics that the file's phrases report and that its cues suppress.
    pub topics: &'static [Topic],
}

/// A `key: value` line with its continuation lines, which begin with `|`.
pub struct Entry {
    pub line_number: usize,
    pub key: &'static str,
    pub value: String,
}

macro_rules! embed_rule_file {
    ($name:literal, $topics:expr) => {
        RuleFile {
            name: $name,
            source: include_str!(concat!("rules/", $name)),
            topics: $topics,
        }
    };
}

/// Every topic except `ReviewIncentive`, whose offers are conditional by nature.
const EXPERIENCE_TOPICS: &[Topic] = &[
    Safety,
    Counterfeit,
    StoppedWorking,
    ArrivedDamaged,
    MissingParts,
    UsedItem,
    NotAsDescribed,
    PoorDurability,
    Battery,
    SupportWarranty,
];

/// In load order: a subpattern must be defined before its first use.
pub const RULE_FILES: &[RuleFile] = &[
    embed_rule_file!("vocabulary.rules", &[]),
    embed_rule_file!("safety_fire.rules", &[Safety]),
    embed_rule_file!("safety_health.rules", &[Safety]),
    embed_rule_file!("counterfeit.rules", &[Counterfeit]),
    embed_rule_file!("stopped_working.rules", &[StoppedWorking]),
    embed_rule_file!("arrived_damaged.rules", &[ArrivedDamaged]),
    embed_rule_file!("missing_parts.rules", &[MissingParts]),
    embed_rule_file!("used_item.rules", &[UsedItem]),
    embed_rule_file!("not_as_described.rules", &[NotAsDescribed]),
    embed_rule_file!("poor_durability.rules", &[PoorDurability]),
    embed_rule_file!("battery.rules", &[Battery]),
    embed_rule_file!("support_warranty.rules", &[SupportWarranty]),
    embed_rule_file!("review_incentive.rules", &[ReviewIncentive]),
    embed_rule_file!("context/negation.rules", &Topic::ALL),
    embed_rule_file!("context/hearsay.rules", &Topic::ALL),
    embed_rule_file!("context/hypothetical.rules", EXPERIENCE_TOPICS),
    embed_rule_file!("context/other_product.rules", EXPERIENCE_TOPICS),
    embed_rule_file!("context/fiction.rules", &[Safety, StoppedWorking, Battery]),
    embed_rule_file!(
        "context/wear.rules",
        &[StoppedWorking, PoorDurability, Battery]
    ),
];

impl RuleFile {
    pub fn parse_entries(&self) -> Vec<Entry> {
        let mut entries: Vec<Entry> = Vec::new();
        for (index, line) in self.source.lines().map(str::trim).enumerate() {
            if line.is_empty() || line.starts_with("//") {
                continue;
            }
            match entries.last_mut() {
                Some(entry) if line.starts_with('|') => entry.value.push_str(line),
                _ => {
                    let (key, value) = line.split_once(": ").unwrap_or((line, ""));
                    entries.push(Entry {
                        line_number: index + 1,
                        key,
                        value: value.to_owned(),
                    });
                }
            }
        }
        entries
    }
}
