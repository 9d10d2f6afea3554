use analysis::{Severity, Topic, TopicMention, aggregate_red_flags, find_topic_mentions};

use crate::slice_utf16;

fn collect_mentions(reviews: &[(u8, &str)]) -> Vec<TopicMention> {
    reviews
        .iter()
        .flat_map(|&(stars, text)| find_topic_mentions(stars, "", text))
        .collect()
}

fn repeat_mentions(counts: &[(&str, usize)]) -> Vec<TopicMention> {
    counts
        .iter()
        .flat_map(|&(text, count)| collect_mentions(&vec![(1, text); count]))
        .collect()
}

#[test]
fn two_mentions_make_no_red_flag() {
    assert_eq!(
        aggregate_red_flags(&repeat_mentions(&[("It stopped working.", 2)])),
        []
    );
}

#[test]
fn three_mentions_make_a_red_flag() {
    let flags = aggregate_red_flags(&repeat_mentions(&[("Awful. It caught fire. Avoid.", 3)]));

    let [flag] = flags.as_slice() else {
        panic!("expected 1 red flag, got {flags:?}")
    };
    assert_eq!((flag.topic, flag.severity), (Topic::Safety, Severity::High));
    assert_eq!(
        (flag.title.as_str(), flag.mention_count),
        ("Safety concerns", 3)
    );
    assert_eq!(flag.excerpt, "It caught fire.");
    assert_eq!(
        slice_utf16(&flag.excerpt, flag.matched_range),
        "caught fire"
    );
}

#[test]
fn keeps_five_red_flags_by_severity_then_count() {
    let mentions = repeat_mentions(&[
        ("It stopped working.", 4),
        ("It arrived broken.", 5),
        ("Two screws were missing.", 6),
        ("It fell apart.", 7),
        ("It caught fire.", 3),
        ("This is a counterfeit.", 4),
    ]);

    let topics: Vec<Topic> = aggregate_red_flags(&mentions)
        .iter()
        .map(|flag| flag.topic)
        .collect();

    let expected = [
        Topic::Counterfeit,
        Topic::Safety,
        Topic::PoorDurability,
        Topic::MissingParts,
        Topic::ArrivedDamaged,
    ];
    assert_eq!(topics, expected);
}

#[test]
fn quotes_a_short_sentence_with_detail_from_a_low_rating() {
    let expected = "The left speaker stopped working in the second week.";
    let long_sentence = format!("It stopped working{}.", " and I was sad".repeat(10));
    let mentions = collect_mentions(&[
        (1, "Stopped working"),
        (
            5,
            "The right speaker stopped working in the second week or so.",
        ),
        (1, &long_sentence),
        (2, expected),
    ]);

    assert_eq!(aggregate_red_flags(&mentions)[0].excerpt, expected);
}

#[test]
fn excerpt_is_independent_of_review_order() {
    let mut mentions = collect_mentions(&[
        (1, "The fan stopped working."),
        (1, "The pen stopped working."),
        (1, "The toy stopped working."),
    ]);
    let expected = aggregate_red_flags(&mentions);

    mentions.reverse();

    assert_eq!(aggregate_red_flags(&mentions), expected);
}
