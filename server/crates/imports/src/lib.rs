//! Readers for review and price history files.
