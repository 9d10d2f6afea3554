//! Amazon links, product page parser and HTTP client.
