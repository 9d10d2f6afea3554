use analysis::{AnalysisInput, AnalysisResult, Flag, Review, analyze_reviews};

use crate::fixtures::*;

fn create_reviews(texts: &[&str]) -> Vec<Review> {
    texts
        .iter()
        .zip(0..)
        .map(|(text, index)| create_review(5, index * 20, text))
        .collect()
}

fn analyze_texts(texts: &[&str]) -> AnalysisResult {
    run_analysis(create_reviews(texts))
}

#[test]
fn flags_copies_with_a_changed_word() {
    let result = analyze_texts(&[
        KETTLE_TEXT,
        "the cord is far too short for my counter so it went back",
        &KETTLE_TEXT.replace("fast", "quickly"),
        &KETTLE_TEXT.to_uppercase(),
    ]);
    assert_eq!(list_flagged_indexes(&result, Flag::Pattern), [0, 2, 3]);
    assert_eq!(
        get_reason(&result, 0),
        "Nearly the same words as 2 other reviews."
    );
}

#[test]
fn texts_under_8_words_are_not_tested() {
    let summary = analyze_texts(&["love it, works great, would buy again"; 3]).summary;
    assert_eq!(
        (
            summary.evidence.tested_counts.pattern,
            summary.flagged_count
        ),
        (0, 0)
    );
}

#[test]
fn first_copy_by_one_reviewer_stays_unflagged() {
    let first = create_review(5, 30, KETTLE_TEXT);
    let second = Review {
        date: get_date(2),
        ..first.clone()
    };
    assert_eq!(
        list_flagged_indexes(&run_analysis(vec![second, first]), Flag::Pattern),
        [0]
    );
}

#[test]
fn missing_reviewer_ids_are_not_the_same_reviewer() {
    let mut reviews = create_reviews(&[KETTLE_TEXT; 2]);
    reviews
        .iter_mut()
        .for_each(|review| review.reviewer_id = None);
    assert_eq!(
        list_flagged_indexes(&run_analysis(reviews), Flag::Pattern),
        [0, 1]
    );
}

#[test]
fn shared_capitalized_product_name_is_no_match() {
    let name = "Halden Pro 900 Gooseneck Electric Kettle Matte Black Steel";
    let result = analyze_texts(&[&format!("I love my {name}"), &format!("Returned my {name}")]);
    assert_eq!(result.summary.flagged_count, 0);
}

#[test]
fn shared_product_title_is_no_match_in_lowercase() {
    let name = "halden gooseneck electric kettle with timer for coffee and tea";
    let reviews = create_reviews(&[&format!("i love my {name}"), &format!("returned my {name}")]);
    let input = AnalysisInput {
        product_title: Some(name.to_uppercase()),
        ..AnalysisInput::new(reviews, TODAY)
    };
    assert_eq!(analyze_reviews(&input).summary.flagged_count, 0);
}

#[test]
fn flags_long_copies_in_a_script_without_spaces() {
    let long_text = "お湯がすぐに沸いて取っ手も熱くならないので毎朝のコーヒーに重宝しています";
    let short_text = "とても良い商品でした";
    let result = analyze_texts(&[long_text, long_text, short_text, short_text]);
    assert_eq!(list_flagged_indexes(&result, Flag::Pattern), [0, 1]);
}
