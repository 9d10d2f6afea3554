use analysis::find_topic_mentions;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use crate::slice_utf16;

const FRAGMENTS: &[&str] = &[
    " caught fire ",
    " won’t turn on ",
    " arrived ",
    " broken ",
    " battery died ",
    " not ",
    " $10 ",
    " for five stars ",
    ".",
    ",",
    "'",
    "\n",
    "<br />",
    "<br",
    "Mr.",
    "1.5",
    "İ",
    "😡",
    "e\u{301}",
];

/// Phrases and separators between arbitrary characters and long runs of multi-byte text.
fn generate_text() -> impl Strategy<Value = String> {
    let fragment = prop_oneof![
        6 => prop::sample::select(FRAGMENTS).prop_map(str::to_owned),
        2 => any::<String>(),
        1 => "[火😡é ]{0,120}",
    ];
    prop::collection::vec(fragment, 0..20).prop_map(|fragments| fragments.concat())
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        cases: 400,
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn ranges_select_the_same_phrase_in_excerpt_and_review(
        stars in 1..=5u8,
        title in generate_text(),
        text in generate_text(),
    ) {
        for mention in find_topic_mentions(stars, &title, &text) {
            let phrase = slice_utf16(&mention.excerpt, mention.matched_range);
            prop_assert!(!phrase.is_empty());
            match mention.text_range {
                Some(range) => prop_assert_eq!(slice_utf16(&text, range), phrase),
                None => prop_assert!(title.contains(&phrase)),
            }
        }
    }

    #[test]
    fn mentions_are_unique_per_topic_and_short(title in generate_text(), text in generate_text()) {
        let mentions = find_topic_mentions(1, &title, &text);

        prop_assert!(mentions.is_sorted_by(|left, right| left.topic < right.topic));
        prop_assert!(mentions.iter().all(|mention| mention.excerpt.len() <= 250));
    }
}
