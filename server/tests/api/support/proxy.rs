use std::sync::Arc;

use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::Notify;
use url::Url;

/// A TCP proxy on loopback in front of the test's database.
pub struct DatabaseProxy {
    pub database_url: String,
    stall_signal: Arc<Notify>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &str) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = Url::parse(database_url).unwrap();
        let upstream_addresses = url.socket_addrs(|| Some(5432)).unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let stall_signal = Arc::new(Notify::new());
        let signal = stall_signal.clone();
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let upstream = TcpStream::connect(&*upstream_addresses).await.unwrap();
                tokio::spawn(forward_bytes(client, upstream, signal.clone()));
            }
        });
        Self {
            database_url: url.into(),
            stall_signal,
        }
    }

    /// Drops the open connections without telling their clients, as a failover can. New
    /// connections work.
    pub fn stall_connections(&self) {
        self.stall_signal.notify_waiters();
    }
}

async fn forward_bytes(mut client: TcpStream, mut upstream: TcpStream, stall_signal: Arc<Notify>) {
    tokio::select! {
        _ = copy_bidirectional(&mut client, &mut upstream) => return,
        () = stall_signal.notified() => drop(upstream),
    }
    std::future::pending().await
}
