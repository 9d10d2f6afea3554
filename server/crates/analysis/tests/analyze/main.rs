//! Tests of `analyze_reviews` through the public interface.

mod ai_text;
mod burst;
mod duplicates;
mod fixtures;
mod properties;
mod red_flags;
mod reviewer_set;
mod scores;
mod sentiment;
mod serialization;
mod similar_text;
