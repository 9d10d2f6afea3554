/// Initializes a `LazyLock<Regex>` from a constant pattern.
macro_rules! compile_regex {
    ($pattern:expr) => {
        std::sync::LazyLock::new(|| regex::Regex::new($pattern).expect("constant regex is valid"))
    };
}

/// Returns a `&'static Selector` for a constant CSS selector, which is parsed on first use.
macro_rules! css {
    ($selector:expr) => {{
        static SELECTOR: std::sync::LazyLock<scraper::Selector> = std::sync::LazyLock::new(|| {
            scraper::Selector::parse($selector).expect("constant selector is valid")
        });
        &*SELECTOR
    }};
}
