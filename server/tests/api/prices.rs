use chrono::Months;
use fairstar::services::prices::store_observed_price;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn list_prices(device: &ApiClient) -> Vec<Value> {
    let points = device.get_product_resource(KETTLE, "prices").await;
    pluck(&points, "price")
}

#[sqlx::test]
async fn a_days_point_is_its_lowest_observed_price(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;

    app.observe_price(KETTLE, "45.00").await;
    app.observe_price(KETTLE, "48.00").await;

    let points = device.get_product_resource(KETTLE, "prices").await;
    assert_eq!(
        points,
        json!([{"date": get_past_date(0), "price": "45.00"}])
    );
}

#[sqlx::test]
async fn an_observed_price_replaces_a_lower_imported_one(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.import_prices(KETTLE, "30", 1, 0).await;

    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    assert_eq!(list_prices(&device).await, ["30.00", "50.00"]);
    assert_eq!(app.count_rows("price_points WHERE is_imported").await, 1);
}

#[sqlx::test]
async fn lists_each_range_of_a_product_that_was_only_imported(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    for age in [20, 40, 100, 400] {
        app.import_prices(KETTLE, &age.to_string(), age, age).await;
    }

    for (query, expected) in [
        ("range=1M", &["20.00"][..]),
        ("range=3M", &["40.00", "20.00"]),
        ("range=1Y", &["100.00", "40.00", "20.00"]),
        ("", &["100.00", "40.00", "20.00"]),
        ("range=All", &["400.00", "100.00", "40.00", "20.00"]),
    ] {
        let resource = format!("prices?{query}");
        let points = device.get_product_resource(KETTLE, &resource).await;
        assert_eq!(pluck(&points, "price"), expected, "{query}");
    }
}

#[sqlx::test]
async fn a_range_without_points_is_empty(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;

    app.import_prices(KETTLE, "30", 400, 400).await;

    assert!(list_prices(&device).await.is_empty());
}

#[sqlx::test]
async fn the_past_year_starts_the_day_after_its_anniversary(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.import_prices(KETTLE, "30", 400, 0).await;

    let points = device.get_product_resource(KETTLE, "prices").await;

    let today = get_past_date(0);
    let dates = (today - Months::new(12)).iter_days().skip(1);
    let expected = dates
        .take_while(|date| *date <= today)
        .map(|date| json!(date));
    assert_eq!(pluck(&points, "date"), Vec::from_iter(expected));
}

#[sqlx::test]
async fn points_that_the_operator_deletes_leave_the_report(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.import_prices(KETTLE, "5", 500, 1).await;
    app.check_page(&device, &TestPage::new(KETTLE, "50.00"))
        .await;

    app.execute_sql("DELETE FROM price_points WHERE is_imported")
        .await;

    let summary = &device.get_product_resource(KETTLE, "analysis").await["priceSummary"];
    assert_eq!(summary["low1y"], "50.00");
    assert_eq!(summary["historyStartDate"], json!(get_past_date(0)));
}

#[sqlx::test]
async fn simultaneous_writers_lose_no_point(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.import_prices(KETTLE, "30", 3, 3).await;
    let mut transaction = pool.begin().await.unwrap();
    let (key, date) = (build_key(KETTLE), get_past_date(2));
    let first_write = store_observed_price(&mut *transaction, &key, date, 20.into());
    first_write.await.unwrap();

    tokio::join!(app.import_prices(KETTLE, "10", 1, 1), async {
        let waiting = "pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'";
        app.wait_for_row_count(waiting, 1).await;
        transaction.commit().await.unwrap();
    });

    assert_eq!(list_prices(&device).await, ["30.00", "20.00", "10.00"]);
}

#[sqlx::test]
async fn summarizes_the_past_year(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.import_prices(KETTLE, "5", 400, 400).await;
    app.import_prices(KETTLE, "20", 200, 200).await;
    app.import_prices(KETTLE, "30", 38, 1).await;
    let mut page = TestPage::new(KETTLE, "20.50");
    page.list_price = Some("$41.00");

    let mut summary = app.check_page(&device, &page).await["priceSummary"].take();

    assert_eq!(pluck(&summary["sparkline"].take(), "date").len(), 40);
    let expected = json!({
        "low1y": "20.00", "high1y": "30.00", "avg90d": "29.76", "dealLabel": "GreatDeal",
        "pointCount": 40, "historyStartDate": get_past_date(400), "isUnchanged": false,
        "cheaperThanPercent": 95, "sparkline": null,
        "discountCheck": {"listPrice": "41.00", "claimedPercent": 50, "status": "inflated"},
    });
    assert_eq!(summary, expected);
}

/// Checks a product at 50.00 while the store serves `prices`. Returns the day's point, the number
/// of requests and the number of notifications.
async fn observe_drop(pool: PgPool, prices: &[&str]) -> (Value, usize, i64) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.store.serve_prices(KETTLE, prices);
    app.check_watched_products().await;
    (
        list_prices(&device).await.remove(0),
        app.store.count_page_requests().await - 1,
        app.count_rows("notifications").await,
    )
}

#[sqlx::test]
async fn a_drop_of_70_percent_needs_no_second_fetch(pool: PgPool) {
    assert_eq!(observe_drop(pool, &["15.00"]).await, (json!("15.00"), 1, 1));
}

#[sqlx::test]
async fn a_steeper_drop_is_stored_once_a_second_fetch_agrees(pool: PgPool) {
    assert_eq!(observe_drop(pool, &["14.99"]).await, (json!("14.99"), 2, 1));
}

#[sqlx::test]
async fn an_ordinary_second_price_replaces_a_steep_drop(pool: PgPool) {
    let outcome = observe_drop(pool, &["4.90", "49.00"]).await;

    assert_eq!(outcome, (json!("49.00"), 2, 0));
}

#[sqlx::test]
async fn two_different_steep_drops_are_both_discarded(pool: PgPool) {
    let outcome = observe_drop(pool, &["4.90", "3.00"]).await;

    assert_eq!(outcome, (json!("50.00"), 2, 0));
}

#[sqlx::test]
async fn an_older_page_does_not_replace_a_newer_one(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.watch_product(&device, KETTLE).await;
    app.execute_sql("UPDATE products SET updated_at = now() + interval '1 minute'")
        .await;

    app.observe_price(KETTLE, "39.00").await;

    let alert = &device.list_alerts().await[0];
    assert_eq!(alert["product"]["currentPrice"], "50.00");
    assert_eq!(alert["status"], "watching");
}
