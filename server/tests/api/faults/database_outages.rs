use fairstar::database::create_pool;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{AssertSqlSafe, Connection, PgConnection};

use crate::support::*;

/// Refusing connections also drops the open ones. Only the test's own database is affected.
async fn set_database_availability(options: &PgConnectOptions, is_available: bool) {
    let name = options.get_database().unwrap();
    let admin_options = options.clone().database("postgres");
    let mut connection = PgConnection::connect_with(&admin_options).await.unwrap();
    for sql in [
        format!(r#"ALTER DATABASE "{name}" ALLOW_CONNECTIONS {is_available}"#),
        format!(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
             WHERE datname = '{name}' AND NOT {is_available}"
        ),
    ] {
        let query = sqlx::raw_sql(AssertSqlSafe(sql));
        query.execute(&mut connection).await.unwrap();
    }
}

#[sqlx::test]
async fn requests_get_503_during_an_outage_and_then_recover(
    _: PgPoolOptions,
    options: PgConnectOptions,
) {
    let pool = create_pool(options.clone(), 2);
    let (_app, device) = TestApp::start_with_device(pool.clone()).await;

    set_database_availability(&options, false).await;
    for path in ["/health", "/alerts", "/notifications"] {
        device
            .get(path)
            .await
            .assert_problem(503, "databaseUnavailable");
    }
    set_database_availability(&options, true).await;

    device.get("/alerts").await.expect_status(200);
    pool.close().await;
}

#[sqlx::test]
async fn an_open_socket_catches_up_after_an_outage(
    pool_options: PgPoolOptions,
    options: PgConnectOptions,
) {
    let other_pool = pool_options.connect_lazy_with(options.clone());
    let pool = create_pool(options.clone(), 3);
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.watch_product(&device, KETTLE).await;
    app.start_listener().await;
    let mut socket = TestSocket::connect(&device).await;

    set_database_availability(&options, false).await;
    set_database_availability(&options, true).await;
    let other_instance = TestApp::start(other_pool).await;
    other_instance.observe_price(KETTLE, "39.99").await;

    assert_eq!(socket.receive_notification().await["price"], "39.99");
    pool.close().await;
}
