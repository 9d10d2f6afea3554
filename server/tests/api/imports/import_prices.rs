use serde_json::{Value, json};
use sqlx::PgPool;

use super::*;
use crate::support::*;

async fn import_prices(pool: &PgPool, options: &[&str], content: &str) -> CommandOutput {
    let arguments = ["import-prices", "--product-id", KETTLE];
    run_on_file(Some(pool), &[&arguments, options].concat(), content).await
}

async fn import_us_prices(pool: &PgPool, rows: &str) -> CommandOutput {
    import_prices(
        pool,
        &["--marketplace", "US"],
        &format!("date,price\n{rows}"),
    )
    .await
}

async fn list_prices(device: &ApiClient) -> Value {
    device
        .get_product_resource(KETTLE, "prices?range=All")
        .await
}

#[sqlx::test]
async fn stores_each_days_lowest_price_for_a_product_that_was_never_fetched(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool.clone()).await;
    let rows = "2024-03-03,21\n2024-03-02,\n2024-03-01 18:00,25\n2024-03-01 12:00,19.5\n\
        2024-03-01 08:00,22\n2024-02-29,0\n";

    let output = import_us_prices(&pool, rows).await;

    assert_eq!(
        output.expect_success(),
        "imported 2, duplicate 2, rejected 1, without a price 1"
    );
    assert!(
        output
            .stderr
            .starts_with("line 7: price \"0\" is not greater than 0"),
        "{output:?}"
    );
    let expected = json!([
        {"date": "2024-03-01", "price": "19.50"},
        {"date": "2024-03-03", "price": "21.00"},
    ]);
    assert_eq!(list_prices(&device).await, expected);
}

#[sqlx::test]
async fn a_later_import_only_lowers_imported_prices(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool.clone()).await;
    import_us_prices(&pool, "2024-03-01,20\n2024-03-02,20\n2024-03-03,20\n")
        .await
        .expect_success();

    let output = import_us_prices(&pool, "2024-03-01,20\n2024-03-02,25\n2024-03-03,15\n").await;

    assert_eq!(
        output.expect_success(),
        "imported 1, duplicate 2, rejected 0"
    );
    assert_eq!(
        pluck(&list_prices(&device).await, "price"),
        ["20.00", "20.00", "15.00"]
    );
}

#[sqlx::test]
async fn never_overwrites_an_observed_price(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;
    let observed_points = list_prices(&device).await;
    let date = observed_points[0]["date"].as_str().unwrap();

    let output = import_us_prices(&pool, &format!("{date},30\n")).await;

    assert_eq!(
        output.expect_success(),
        "imported 0, duplicate 1, rejected 0"
    );
    assert_eq!(list_prices(&device).await, observed_points);
}

#[sqlx::test]
async fn changes_neither_the_current_price_nor_an_alert(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.watch_product(&device, KETTLE).await;
    app.execute_sql("UPDATE price_points SET date = date - 1")
        .await;

    let output = import_us_prices(&pool, &format!("{},30\n", get_past_date(0))).await;

    assert_eq!(
        output.expect_success(),
        "imported 1, duplicate 0, rejected 0"
    );
    let alert = &device.list_alerts().await[0];
    assert_eq!(alert["status"], "watching");
    assert_eq!(alert["product"]["currentPrice"], "50.00");
    assert_eq!(device.list_notifications().await, json!([]));
}

#[sqlx::test]
async fn an_ambiguous_file_stores_nothing(pool: PgPool) {
    let app = TestApp::start(pool.clone()).await;

    let output = import_us_prices(&pool, "2024-01-31,20\n01/02/2024,20\n").await;

    output.assert_failure("line 3: \"01/02/2024\" is ambiguous");
    assert_eq!(app.count_rows("price_points").await, 0);
}

#[sqlx::test]
async fn applies_the_marketplace_and_the_format_options(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool.clone()).await;
    let options = [
        "--marketplace=DE",
        "--date-order=dmy",
        "--decimal-separator=comma",
        "--date-column=Wann",
        "--price-column=Neu",
    ];

    import_prices(&pool, &options, "Wann;Neu\n01.02.2024;1.290 €\n")
        .await
        .expect_success();

    let points = device
        .get_product_resource(KETTLE, "prices?range=All&marketplace=DE")
        .await;
    assert_eq!(points, json!([{"date": "2024-02-01", "price": "1290.00"}]));
}
