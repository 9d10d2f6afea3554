use std::io;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// An SMTP server on loopback that keeps the mails that it accepts.
pub struct MockSmtpServer {
    pub url: String,
    state: Arc<SmtpState>,
}

#[derive(Default)]
struct SmtpState {
    is_unavailable: AtomicBool,
    mails: Mutex<Vec<String>>,
}

impl MockSmtpServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let state = Arc::new(SmtpState::default());
        let server_state = state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                if !server_state.is_unavailable.load(Ordering::SeqCst) {
                    tokio::spawn(run_session(stream, server_state.clone()));
                }
            }
        });
        Self { url, state }
    }

    /// While `is_unavailable` is true, the server closes each connection without a greeting.
    pub fn set_unavailable(&self, is_unavailable: bool) {
        self.state
            .is_unavailable
            .store(is_unavailable, Ordering::SeqCst);
    }

    /// Returns each mail's headers and body, oldest first.
    pub fn list_mails(&self) -> Vec<String> {
        self.state.mails.lock().unwrap().clone()
    }

    pub fn list_subjects(&self) -> Vec<String> {
        let text = self.list_mails().concat();
        let subjects = text
            .lines()
            .filter_map(|line| line.strip_prefix("Subject: "));
        subjects.map(String::from).collect()
    }
}

async fn run_session(mut stream: TcpStream, state: Arc<SmtpState>) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 Ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut mail = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail += &format!("{line}\n");
            }
            state.mails.lock().unwrap().push(mail);
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
