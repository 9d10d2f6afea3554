//! Review analysis: reviews in, scores and evidence out.

mod topics;

pub use topics::{
    RedFlag, Severity, TextRange, Topic, TopicMention, aggregate_red_flags, find_topic_mentions,
};
