use serde_json::json;
use sqlx::PgPool;

use super::*;
use crate::support::*;

async fn import_reviews(pool: &PgPool, content: impl AsRef<[u8]>) -> CommandOutput {
    run_on_file(
        Some(pool),
        &["import-reviews", "--marketplace", "US"],
        content,
    )
    .await
}

#[sqlx::test(migrations = false)]
async fn applies_the_migrations_to_an_empty_database(pool: PgPool) {
    let output = import_reviews(&pool, build_review_file(KETTLE, &build_reviews(0..2))).await;

    assert_eq!(
        output.expect_success(),
        "imported 2, duplicate 0, rejected 0"
    );
    assert_eq!(output.stderr, "");
}

#[sqlx::test]
async fn the_first_check_of_a_product_includes_its_imported_reviews(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let mut reviews = build_reviews(0..1);
    reviews[0].text = "A 2\u{0} litre jug.<br />It&#39;s fine'); --".to_owned();
    reviews[0].helpful_votes = 7;
    let file = build_review_file(KETTLE, &reviews) + &build_review_file(LAMP, &build_reviews(1..3));

    import_reviews(&pool, compress_text(&file))
        .await
        .expect_success();
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    let page = device.get_product_resource(KETTLE, "reviews").await;
    assert_eq!(page["totalCount"], 1);
    let review = &page["reviews"][0];
    assert_eq!(review["text"], "A 2 litre jug.\nIt's fine'); --");
    assert_eq!(review["date"], reviews[0].date.to_string());
    assert_eq!(review["helpfulVotes"], 7);
    assert_eq!(review["verifiedPurchase"], true);
}

#[sqlx::test]
async fn a_review_on_the_page_and_in_a_file_is_one_review(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let build_page = |indexes| TestPage::new(KETTLE, "50.00").with_reviews(build_reviews(indexes));
    app.check_page(&device, &build_page(0..2)).await;

    let output = import_reviews(&pool, build_review_file(KETTLE, &build_reviews(0..5))).await;
    let analysis = app.check_page(&device, &build_page(4..6)).await;

    assert_eq!(
        output.expect_success(),
        "imported 3, duplicate 2, rejected 0"
    );
    assert_eq!(analysis["reviewsAnalysed"], 6);
    assert_eq!(app.count_rows("reviews").await, 6);
}

#[sqlx::test]
async fn counts_duplicates_across_batches_and_runs(pool: PgPool) {
    let file = build_review_file(KETTLE, &build_reviews(0..1500)).repeat(2);

    let first_output = import_reviews(&pool, &file).await;
    let second_output = import_reviews(&pool, &file).await;

    assert_eq!(
        first_output.expect_success(),
        "imported 1500, duplicate 1500, rejected 0"
    );
    assert_eq!(
        second_output.expect_success(),
        "imported 0, duplicate 3000, rejected 0"
    );
}

#[sqlx::test]
async fn concurrent_imports_store_each_review_once(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;
    let file = build_review_file(KETTLE, &build_reviews(0..3000));

    let (first, second) = tokio::join!(import_reviews(&pool, &file), import_reviews(&pool, &file));

    first.expect_success();
    second.expect_success();
    assert_eq!(app.count_rows("reviews").await, 3000);
}

#[sqlx::test]
async fn names_each_rejected_row_and_imports_the_rest(pool: PgPool) {
    let valid_row = build_review_row(KETTLE, &build_reviews(0..1)[0]);
    let mut file = String::new();
    for (field, value) in [
        ("asin", json!(null)),
        ("asin", json!("kettle")),
        ("rating", json!(6)),
        ("timestamp", json!(4_070_908_800_000_i64)),
    ] {
        let mut row = valid_row.clone();
        row[field] = value;
        file += &format!("{row}\n");
    }

    let output = import_reviews(&pool, format!("{file}{valid_row}")).await;

    assert_eq!(
        output.expect_success(),
        "imported 1, duplicate 0, rejected 4"
    );
    let expected = [
        "line 1: asin is missing",
        "line 2: asin is \"kettle\"; product ID must be exactly 10 ASCII letters or digits",
        "line 3: rating is 6; expected an integer from 1 to 5",
        "line 4: timestamp is in the future, on 2099-01-01",
    ];
    assert_eq!(Vec::from_iter(output.stderr.lines()), expected);
}

#[sqlx::test]
async fn a_truncated_gzip_file_fails_after_storing_its_complete_rows(pool: PgPool) {
    let file = build_review_file(KETTLE, &build_reviews(0..3));

    let output = import_reviews(&pool, build_truncated_gzip(&file)).await;

    output.assert_failure("the gzip file is truncated after line 3");
    assert_eq!(output.stdout, "imported 3, duplicate 0, rejected 0\n");
}

#[sqlx::test]
async fn a_file_without_a_valid_row_fails(pool: PgPool) {
    import_reviews(&pool, "")
        .await
        .assert_failure("has no rows");
    import_reviews(&pool, "date,price\n")
        .await
        .assert_failure("has no valid row");
}
