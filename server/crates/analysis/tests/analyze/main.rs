//! Tests of `analyze_reviews` through the public interface.

mod burst;
mod duplicates;
mod fixtures;
mod red_flags;
mod reviewer_set;
mod scores;
mod serialization;
mod similar_text;
