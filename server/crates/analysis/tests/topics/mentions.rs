use analysis::{Topic, TopicMention, find_topic_mentions};

use crate::slice_utf16;

fn find_topics(stars: u8, title: &str, text: &str) -> Vec<Topic> {
    find_topic_mentions(stars, title, text)
        .iter()
        .map(|mention| mention.topic)
        .collect()
}

fn find_single_mention(title: &str, text: &str) -> TopicMention {
    let [mention] = find_topic_mentions(1, title, text).try_into().unwrap();
    mention
}

#[test]
fn finds_ordinary_paraphrases() {
    for (text, expected) in [
        ("it won't power up any more", Topic::StoppedWorking),
        ("the seal was already open", Topic::UsedItem),
        (
            "the card in the box offers $10 for five stars",
            Topic::ReviewIncentive,
        ),
    ] {
        assert_eq!(find_topics(5, "", text), [expected], "{text}");
    }
}

#[test]
fn weak_phrase_needs_three_stars_or_fewer() {
    assert_eq!(find_topics(3, "", "Defective."), [Topic::StoppedWorking]);
    assert_eq!(find_topics(4, "", "Defective."), []);
}

#[test]
fn accepts_any_spelling_of_a_contraction() {
    for phrase in [
        "won't turn on",
        "won’t turn on",
        "wont turn on",
        "WON'T TURN ON",
    ] {
        let mention = find_single_mention("", &format!("It {phrase}."));

        assert_eq!(slice_utf16(&mention.excerpt, mention.matched_range), phrase);
    }
}

#[test]
fn excerpt_is_the_sentence_whatever_separates_it() {
    for (text, expected) in [
        ("Nice color. It caught fire! Avoid.", "It caught fire!"),
        ("It says \"safe.\" It caught fire.", "It caught fire."),
        (
            "Cons:\n- \"Safe\" model caught fire",
            "\"Safe\" model caught fire",
        ),
        ("Nice color.It caught fire.Avoid.", "It caught fire."),
        (
            "Nice color<br /><br />It caught fire<BR>Avoid",
            "It caught fire",
        ),
        ("Nice color\r\nIt caught fire\nAvoid", "It caught fire"),
        (
            "Mr. Li's 1.5 kW model caught fire.",
            "Mr. Li's 1.5 kW model caught fire.",
        ),
    ] {
        assert_eq!(find_single_mention("", text).excerpt, expected);
    }
}

#[test]
fn negation_ends_with_its_sentence() {
    assert_eq!(find_topics(1, "", "Just no.Caught fire."), [Topic::Safety]);
}

#[test]
fn report_after_a_worry_or_another_product_counts() {
    for text in [
        "I was afraid of this, and it stopped working.",
        "My old one was fine but this one stopped working.",
        "As other reviewers said, it stopped working.",
    ] {
        assert_eq!(find_topics(1, "", text), [Topic::StoppedWorking], "{text}");
    }
}

#[test]
fn ranges_count_utf16_code_units() {
    let text = "Très déçu 😡. It 🔥🔥 caught fire.";

    let mention = find_single_mention("", text);

    assert_eq!(
        slice_utf16(text, mention.text_range.unwrap()),
        "caught fire"
    );
    assert_eq!(
        slice_utf16(&mention.excerpt, mention.matched_range),
        "caught fire"
    );
}

#[test]
fn long_sentence_is_cut_at_words_around_the_match() {
    let filler = "walking along ".repeat(50);

    let mention = find_single_mention("", &format!("{filler}it caught fire {filler}"));

    assert!(mention.excerpt.len() < 210, "{}", mention.excerpt);
    assert_eq!(
        slice_utf16(&mention.excerpt, mention.matched_range),
        "caught fire"
    );
    let inner = mention
        .excerpt
        .strip_prefix('…')
        .unwrap()
        .strip_suffix('…')
        .unwrap();
    let whole_words = ["walking", "along", "it", "caught", "fire"];
    assert!(
        inner.split(' ').all(|word| whole_words.contains(&word)),
        "{inner}"
    );
}

#[test]
fn title_match_has_no_text_range() {
    let mention = find_single_mention("Caught fire", "Never again");

    assert_eq!(
        (mention.excerpt.as_str(), mention.text_range),
        ("Caught fire", None)
    );
}

#[test]
fn topic_is_mentioned_once_and_from_the_text() {
    let mention = find_single_mention("Caught fire", "So dangerous. Truly dangerous.");

    assert_eq!(mention.excerpt, "So dangerous.");
}

#[test]
fn cue_in_the_text_applies_to_the_title() {
    assert_eq!(
        find_topics(2, "Dangerous", "A dull novel with a thin plot."),
        []
    );
}

#[test]
fn finds_a_match_at_the_end_of_huge_unpunctuated_text() {
    let text = "the box was not so very big and ".repeat(30_000) + "it caught fire";

    assert_eq!(find_topics(1, "", &text), [Topic::Safety]);
}
