//! Precision and recall on `sentences.tsv`, which holds paraphrases and near misses.

use analysis::{Topic, find_topic_mentions};

struct Outcome {
    text: &'static str,
    expected: Option<Topic>,
    reported: Vec<Topic>,
}

fn classify_sentences() -> Vec<Outcome> {
    let rows = include_str!("sentences.tsv")
        .lines()
        .filter(|line| !line.starts_with('#'));
    rows.map(|row| {
        let [stars, label, text] = row.split('\t').collect::<Vec<_>>().try_into().unwrap();
        let mentions = find_topic_mentions(stars.parse().unwrap(), "", text);
        Outcome {
            text,
            expected: (label != "none").then(|| serde_json::from_value(label.into()).unwrap()),
            reported: mentions.iter().map(|mention| mention.topic).collect(),
        }
    })
    .collect()
}

#[test]
fn sentences_without_a_problem_report_nothing() {
    let false_positives: Vec<&str> = classify_sentences()
        .iter()
        .filter(|outcome| outcome.expected.is_none() && !outcome.reported.is_empty())
        .map(|outcome| outcome.text)
        .collect();

    assert_eq!(false_positives, [""; 0]);
}

#[test]
fn precision_is_at_least_90_percent() {
    let outcomes = classify_sentences();
    let is_correct: Vec<bool> = outcomes
        .iter()
        .flat_map(|outcome| {
            outcome
                .reported
                .iter()
                .map(|&topic| outcome.expected == Some(topic))
        })
        .collect();

    let correct_count = is_correct.iter().filter(|&&is_correct| is_correct).count();
    let reported_count = is_correct.len();
    assert!(
        correct_count * 10 >= reported_count * 9,
        "{correct_count} of {reported_count}"
    );
}

#[test]
fn recall_is_at_least_80_percent_in_every_topic() {
    let outcomes = classify_sentences();
    for topic in Topic::ALL {
        let (found, missed): (Vec<&Outcome>, Vec<&Outcome>) = outcomes
            .iter()
            .filter(|outcome| outcome.expected == Some(topic))
            .partition(|outcome| outcome.reported.contains(&topic));

        let missed: Vec<&str> = missed.iter().map(|outcome| outcome.text).collect();
        assert!(
            found.len() >= 4 * missed.len().max(1),
            "{topic:?} misses {missed:?}"
        );
    }
}
