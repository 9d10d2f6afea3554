use std::time::Duration;

use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool};
use tokio::time::timeout;

use crate::support::*;

/// The server waits 2 seconds for a connection, and 15 for a whole request.
const REFUSAL_TIMEOUT: Duration = Duration::from_secs(10);

/// Refusing connections also drops the open ones. Only the test's own database is affected.
async fn set_database_availability(pool: &PgPool, is_available: bool) {
    let options = pool.connect_options();
    let name = options.get_database().unwrap();
    let admin_options = (*options).clone().database("postgres");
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
async fn requests_get_a_quick_503_during_an_outage_and_then_recover(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    let instances = app.start_two_instances(&[]).await;

    set_database_availability(&pool, false).await;
    for instance in &instances {
        let device = instance.connect_device(&device);
        for path in ["/health", "/alerts"] {
            let response = timeout(REFUSAL_TIMEOUT, device.get(path)).await.unwrap();
            response.assert_problem(503, "databaseUnavailable");
        }
        let metrics = instance.read_metrics().await;
        assert!(metrics.contains("\nfairstar_database_up 0\n"));
    }
    set_database_availability(&pool, true).await;

    for instance in &instances {
        let device = instance.connect_device(&device);
        wait_until(async || device.get("/alerts").await.status == 200).await;
    }
}

#[sqlx::test]
async fn jobs_and_open_sockets_recover_from_an_outage(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool.clone()).await;
    app.watch_product(&device, KETTLE).await;
    app.store.serve_prices(KETTLE, &["39.99"]);
    let mut sockets = Vec::new();
    let instances = app.start_two_instances(&[]).await;
    let listeners = "pg_stat_activity WHERE datname = current_database() AND query ^@ 'LISTEN'";
    app.wait_for_row_count(listeners, 2).await;
    for instance in &instances {
        sockets.push(TestSocket::connect(&instance.connect_device(&device)).await);
    }

    set_database_availability(&pool, false).await;
    for instance in &instances {
        wait_until(async || instance.read_log().contains("listener stopped")).await;
    }
    set_database_availability(&pool, true).await;

    // A check that meets a dropped connection fails, so this also skips the retry delay.
    wait_until(async || {
        app.execute_sql("UPDATE products SET next_check_at = now()")
            .await;
        app.count_rows("notifications").await == 1
    })
    .await;
    for mut socket in sockets {
        assert_eq!(socket.receive_notification().await["price"], "39.99");
    }
}

#[sqlx::test]
async fn the_worker_recovers_from_silently_dropped_connections(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;
    app.store.serve_prices(KETTLE, &["50.00"]);
    let proxy = DatabaseProxy::start(&app.get_database_url()).await;
    let settings = [
        ("DATABASE_URL", proxy.database_url.as_str()),
        ("DATABASE_MAX_CONNECTIONS", "16"),
    ];
    let instance = app.start_instance(&settings).await;
    wait_until(async || instance.read_log().contains("deleted expired data")).await;

    proxy.stall_connections();

    // An attempt that meets a dropped connection can fail; a shopper then tries again.
    wait_until(async || device.request_check(KETTLE).await.body["status"] == "ready").await;
}
