//! Aggregates the mentions in a product's reviews into red flags.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::excerpt::TextRange;
use super::mentions::{MAX_LOW_STARS, TopicMention};
use super::topic::{Severity, Topic};

const MIN_MENTION_COUNT: usize = 3;
const MAX_RED_FLAG_COUNT: usize = 5;
/// In characters: long enough to give a detail, short enough for two lines on a phone.
const PREFERRED_EXCERPT_LENGTH: usize = 60;

/// A problem that several reviews report.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RedFlag {
    pub topic: Topic,
    pub title: String,
    pub severity: Severity,
    /// The number of unflagged reviews that report the topic.
    pub mention_count: usize,
    /// A sentence from one of those reviews.
    pub excerpt: String,
    /// The matched phrase in `excerpt`.
    pub matched_range: TextRange,
}

/// Returns at most 5 red flags, for the topics with 3 or more `mentions`: high severity first,
/// then by count. The caller passes the mentions of unflagged reviews only, in any order.
pub fn aggregate_red_flags<'a>(
    mentions: impl IntoIterator<Item = &'a TopicMention>,
) -> Vec<RedFlag> {
    let mut mentions_by_topic: BTreeMap<Topic, Vec<&TopicMention>> = BTreeMap::new();
    for mention in mentions {
        mentions_by_topic
            .entry(mention.topic)
            .or_default()
            .push(mention);
    }
    let mut red_flags: Vec<RedFlag> = mentions_by_topic
        .values()
        .filter(|mentions| mentions.len() >= MIN_MENTION_COUNT)
        .filter_map(|mentions| build_red_flag(mentions))
        .collect();
    red_flags.sort_by_key(|flag| (flag.severity, Reverse(flag.mention_count), flag.topic));
    red_flags.truncate(MAX_RED_FLAG_COUNT);
    red_flags
}

fn build_red_flag(mentions: &[&TopicMention]) -> Option<RedFlag> {
    let quoted = mentions
        .iter()
        .min_by_key(|mention| rank_excerpt(mention))?;
    Some(RedFlag {
        topic: quoted.topic,
        title: quoted.topic.title().to_owned(),
        severity: quoted.topic.severity(),
        mention_count: mentions.len(),
        excerpt: quoted.excerpt.clone(),
        matched_range: quoted.matched_range,
    })
}

/// The lowest rank is quoted. The last two keys make the choice independent of review order.
fn rank_excerpt(mention: &TopicMention) -> impl Ord {
    (
        !mention.is_clear,
        mention.stars > MAX_LOW_STARS,
        mention
            .excerpt
            .chars()
            .count()
            .abs_diff(PREFERRED_EXCERPT_LENGTH),
        &mention.excerpt,
        mention.matched_range,
    )
}
