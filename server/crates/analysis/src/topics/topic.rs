//! The problems that a red flag can name.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A kind of problem that reviewers report.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
pub enum Topic {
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
    ReviewIncentive,
}

/// How serious a topic is. `High` sorts first and adds a warning to the verdict.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "camelCase")]
pub enum Severity {
    High,
    Medium,
}

impl Topic {
    /// Every topic, in declaration order.
    pub const ALL: [Self; 11] = [
        Self::Safety,
        Self::Counterfeit,
        Self::StoppedWorking,
        Self::ArrivedDamaged,
        Self::MissingParts,
        Self::UsedItem,
        Self::NotAsDescribed,
        Self::PoorDurability,
        Self::Battery,
        Self::SupportWarranty,
        Self::ReviewIncentive,
    ];

    /// The heading that shoppers see.
    pub fn title(self) -> &'static str {
        match self {
            Self::Safety => "Safety concerns",
            Self::Counterfeit => "Possibly counterfeit",
            Self::StoppedWorking => "Stopped working",
            Self::ArrivedDamaged => "Arrived damaged",
            Self::MissingParts => "Missing parts",
            Self::UsedItem => "Arrived used or opened",
            Self::NotAsDescribed => "Not as described",
            Self::PoorDurability => "Breaks or wears out",
            Self::Battery => "Battery problems",
            Self::SupportWarranty => "Poor support or warranty",
            Self::ReviewIncentive => "Rewards for reviews",
        }
    }

    pub fn severity(self) -> Severity {
        match self {
            Self::Safety | Self::Counterfeit => Severity::High,
            _ => Severity::Medium,
        }
    }
}

/// A set of topics, one bit each.
#[derive(Clone, Copy, Default)]
pub(super) struct TopicSet(u16);

impl TopicSet {
    pub fn new(topics: &[Topic]) -> Self {
        Self(
            topics
                .iter()
                .fold(0, |bits, &topic| bits | 1 << topic as u16),
        )
    }

    pub fn extend(&mut self, other: Self) {
        self.0 |= other.0;
    }

    pub fn contains(self, topic: Topic) -> bool {
        self.0 & 1 << topic as u16 != 0
    }
}
