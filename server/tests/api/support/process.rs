use std::fs;
use std::process::ExitStatus;

use tempfile::TempDir;
use tokio::process::{Child, Command};

use super::{ApiClient, wait_until};

pub const QUERY_LOG_SETTING: (&str, &str) = ("RUST_LOG", "info,sqlx::query=debug");

/// Builds a `fairstar` command that inherits no setting, so it reaches no real store or SMTP server.
pub fn build_connected_command(name: &str, database_url: &str, store_url: &str) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_fairstar"));
    command
        .arg(name)
        .kill_on_drop(true)
        .env_clear()
        .env("DATABASE_URL", database_url)
        .env("STOREFRONT_GATEWAY_URL", store_url)
        .env("STOREFRONT_REQUESTS_PER_SECOND", "100000")
        .env("LISTEN_ADDRESS", "127.0.0.1:0")
        .env("METRICS_ADDRESS", "127.0.0.1:0");
    command
}

/// A running `fairstar serve`, which is killed when the value is dropped.
pub struct ServerProcess {
    child: Child,
    directory: TempDir,
}

impl ServerProcess {
    /// Returns once the server listens. The log filter must let its address through.
    pub async fn start(command: &mut Command) -> Self {
        let directory = TempDir::new().unwrap();
        let log_file = fs::File::create(directory.path().join("log")).unwrap();
        let child = command.current_dir(&directory).stderr(log_file).spawn();
        let mut process = Self {
            child: child.unwrap(),
            directory,
        };
        wait_until(async || {
            let exit_status = process.child.try_wait().unwrap();
            assert_eq!(exit_status, None, "{}", process.read_log());
            process.find_url("listening").is_some()
        })
        .await;
        process
    }

    pub fn get_process_id(&self) -> String {
        self.child.id().unwrap().to_string()
    }

    pub fn get_url(&self) -> String {
        self.find_url("listening").unwrap()
    }

    /// Returns a client that sends the requests of `device` to this instance.
    pub fn connect_device(&self, device: &ApiClient) -> ApiClient {
        let mut client = device.clone();
        client.base_url = self.get_url();
        client
    }

    pub async fn read_metrics(&self) -> String {
        let client = ApiClient::new(self.find_url("serving metrics").unwrap());
        let request = client.build_anonymous_request(reqwest::Method::GET, "/metrics");
        request.send().await.unwrap().text().await.unwrap()
    }

    pub fn read_log(&self) -> String {
        String::from_utf8_lossy(&fs::read(self.directory.path().join("log")).unwrap()).into_owned()
    }

    /// Counts the queries of `/alerts` requests so far. Needs `QUERY_LOG_SETTING`.
    pub fn count_alert_queries(&self) -> usize {
        let log = self.read_log();
        let prefix = r#""/alerts"}: sqlx::query: summary="SELECT"#;
        // SQLx looks up the custom types once per connection.
        let is_query = |line: &&str| line.contains(prefix) && !line.contains("pg_type");
        log.lines().filter(is_query).count()
    }

    /// Sends the signal, such as `KILL`, and waits for the exit.
    pub async fn stop(&mut self, signal_name: &str) -> ExitStatus {
        let script = format!("kill -{signal_name} {}", self.get_process_id());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
        self.child.wait().await.unwrap()
    }

    fn find_url(&self, log_message: &str) -> Option<String> {
        let log = self.read_log();
        let (_, rest) = log.split_once(&format!("{log_message} address="))?;
        Some(format!("http://{}", rest.split_once('\n')?.0))
    }
}
