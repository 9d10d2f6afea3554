use fairstar::config::MailConfig;
use fairstar::services::incidents::report_incident;
use fairstar::services::mail::Mailer;
use futures_util::future::try_join_all;
use sqlx::PgPool;

use crate::support::*;

const INCIDENT_SUBJECT: &str = "Fairstar: store checks need attention";
const RECOVERY_SUBJECT: &str = "Fairstar: store checks have recovered";
const UNREADABLE_HTML: &str = "<html></html>";

struct Monitor {
    app: TestApp,
    device: ApiClient,
    smtp: MockSmtpServer,
    mailer: Mailer,
}

impl Monitor {
    /// One product is watched, and blocks start no pause.
    async fn start(pool: PgPool) -> Self {
        let app = TestApp::start_with_flags(pool, &["--storefront-block-pause-seconds=0"]).await;
        let device = app.register_device().await;
        app.watch_product(&device, KETTLE).await;
        let smtp = MockSmtpServer::start().await;
        let mailer = Mailer::new(MailConfig {
            smtp_url: smtp.url.clone(),
            mail_from: "server@fairstar.example".parse().unwrap(),
            mail_to: "operator@fairstar.example".parse().unwrap(),
        });
        Self {
            app,
            device,
            smtp,
            mailer: mailer.unwrap(),
        }
    }

    async fn fetch_pages(&self, html: &str, request_count: usize) {
        (self.app.store).serve_product(KETTLE, [build_html_response(html)]);
        for _ in 0..request_count {
            self.app.check_watched_products().await;
        }
    }

    async fn fetch_product_page(&self) {
        self.app.observe_price(KETTLE, "50.00").await;
    }

    /// Runs one tick of three instances at once, and returns the subjects of all mails so far.
    async fn run_tick(&self) -> Vec<String> {
        let reports = (0..3).map(|_| report_incident(&self.app.state.pool, &self.mailer));
        try_join_all(reports).await.unwrap();
        self.smtp.list_subjects()
    }

    async fn advance_time(&self, interval: &str) {
        let sql = format!(
            "UPDATE open_incident SET last_seen_at = last_seen_at - interval '{interval}';
             UPDATE products SET unchecked_since = unchecked_since - interval '{interval}';
             UPDATE storefront_throttles
             SET next_request_at = next_request_at - interval '{interval}',
                 paused_until = paused_until - interval '{interval}'"
        );
        self.app.execute_sql(&sql).await;
    }

    #[track_caller]
    fn assert_first_mail_has(&self, expected_text: &str) {
        let mail = &self.smtp.list_mails()[0];
        assert!(mail.contains(expected_text), "{mail}");
    }
}

#[sqlx::test]
async fn five_blocks_in_a_row_open_an_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;
    monitor.fetch_pages(ROBOT_CHECK_HTML, 4).await;
    assert!(monitor.run_tick().await.is_empty());

    monitor.fetch_pages(ROBOT_CHECK_HTML, 1).await;

    assert_eq!(monitor.run_tick().await, [INCIDENT_SUBJECT]);
    monitor.assert_first_mail_has("US: 5 of the latest 6 store requests were blocked.");
}

#[sqlx::test]
async fn ten_unreadable_pages_in_twenty_open_an_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;

    for _ in 0..10 {
        assert!(monitor.run_tick().await.is_empty());
        monitor.fetch_pages(UNREADABLE_HTML, 1).await;
        monitor.fetch_product_page().await;
    }

    assert_eq!(monitor.run_tick().await, [INCIDENT_SUBJECT]);
    monitor
        .assert_first_mail_has("US: 10 of the latest 20 store requests gave an unreadable page.");
}

#[sqlx::test]
async fn six_hours_without_a_check_open_an_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;
    monitor.advance_time("5 hours 55 minutes").await;
    assert!(monitor.run_tick().await.is_empty());

    monitor.advance_time("5 minutes").await;

    assert_eq!(monitor.run_tick().await, [INCIDENT_SUBJECT]);
    monitor.assert_first_mail_has("US: 1 of 1 watched products were not checked for 6 hours.");
}

#[sqlx::test]
async fn one_overdue_product_among_many_is_no_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;
    monitor.advance_time("6 hours").await;

    for product_id in monitor.app.create_products(20).await {
        monitor.device.save_alert(&product_id, "40").await;
    }

    assert!(monitor.run_tick().await.is_empty());
}

#[sqlx::test]
async fn a_new_alert_on_a_long_unchecked_product_is_no_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;
    let product_ids = monitor.app.create_products(1).await;
    monitor.advance_time("100 days").await;
    monitor.fetch_product_page().await;

    monitor.device.save_alert(&product_ids[0], "40").await;

    assert!(monitor.run_tick().await.is_empty());
}

#[sqlx::test]
async fn old_blocks_of_an_unwatched_marketplace_are_no_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;
    monitor.fetch_pages(ROBOT_CHECK_HTML, 5).await;

    monitor.device.delete(&format!("/alerts/{KETTLE}")).await;
    monitor.advance_time("7 hours").await;

    assert!(monitor.run_tick().await.is_empty());
}

#[sqlx::test]
async fn a_problem_that_returns_within_30_minutes_continues_its_incident(pool: PgPool) {
    let monitor = Monitor::start(pool).await;

    for _ in 0..2 {
        monitor.advance_time("6 hours").await;
        monitor.run_tick().await;
        monitor.fetch_product_page().await;
        monitor.advance_time("25 minutes").await;
        assert_eq!(monitor.run_tick().await, [INCIDENT_SUBJECT]);
    }

    monitor.advance_time("5 minutes").await;
    let expected = [INCIDENT_SUBJECT, RECOVERY_SUBJECT];
    assert_eq!(monitor.run_tick().await, expected);
}

#[sqlx::test]
async fn both_mails_arrive_once_after_smtp_was_unavailable_for_a_whole_incident(pool: PgPool) {
    let monitor = Monitor::start(pool.clone()).await;
    monitor.smtp.set_unavailable(true);
    monitor.advance_time("6 hours").await;
    assert!(report_incident(&pool, &monitor.mailer).await.is_err());
    monitor.fetch_product_page().await;
    monitor.advance_time("30 minutes").await;

    monitor.smtp.set_unavailable(false);

    wait_until(async || monitor.run_tick().await.len() >= 2).await;
    let expected = [INCIDENT_SUBJECT, RECOVERY_SUBJECT];
    assert_eq!(monitor.run_tick().await, expected);
}

#[sqlx::test]
async fn two_processes_send_one_incident_mail_and_one_recovery_mail(pool: PgPool) {
    let monitor = Monitor::start(pool).await;
    let (app, smtp) = (&monitor.app, &monitor.smtp);
    monitor.advance_time("6 hours").await;
    smtp.set_unavailable(true);
    let settings = [
        ("SMTP_URL", smtp.url.as_str()),
        ("MAIL_FROM", "Fairstar <server@fairstar.example>"),
        ("MAIL_TO", "one@fairstar.example, two@fairstar.example"),
    ];
    let instances = app.start_two_instances(&settings).await;
    let has_failed = |instance: &ServerProcess| instance.read_log().contains("cannot send mail");
    wait_until(async || instances.iter().any(has_failed)).await;

    smtp.set_unavailable(false);
    app.wait_for_row_count("open_incident WHERE is_reported", 1)
        .await;
    monitor.fetch_product_page().await;
    // A tick that began before the check can still renew the incident.
    wait_until(async || {
        app.execute_sql("UPDATE open_incident SET last_seen_at = now() - interval '30 minutes'")
            .await;
        app.count_rows("open_incident").await == 0
    })
    .await;

    assert_eq!(smtp.list_subjects(), [INCIDENT_SUBJECT, RECOVERY_SUBJECT]);
    monitor.assert_first_mail_has("To: one@fairstar.example, two@fairstar.example");
}
