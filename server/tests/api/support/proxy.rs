use reqwest::Url;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forward,
    /// Closes every connection, like a PostgreSQL server that stopped.
    Disconnect,
    /// Leaves every connection open and silent permanently, like a network that drops packets.
    Stall,
}

/// A TCP proxy on loopback that simulates outages between one server and PostgreSQL.
pub struct DatabaseProxy {
    pub url: Url,
    mode: watch::Sender<ProxyMode>,
}

impl DatabaseProxy {
    pub async fn start(database_url: &Url) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let host = database_url.host_str().expect("DATABASE_URL has no TCP host");
        let target = format!("{host}:{}", database_url.port().unwrap_or(5432));
        let mut url = database_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port())).unwrap();

        let (mode, mode_receiver) = watch::channel(ProxyMode::Forward);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), mode_receiver.clone()));
            }
        });
        Self { url, mode }
    }

    pub async fn set_mode(&self, mode: ProxyMode) {
        self.mode.send_replace(mode);
        // Lets the connection tasks observe the mode before the test continues.
        tokio::task::yield_now().await;
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: String,
    mut mode: watch::Receiver<ProxyMode>,
) {
    let mut upstream = TcpStream::connect(target).await.unwrap();
    client.set_nodelay(true).unwrap();
    upstream.set_nodelay(true).unwrap();
    let is_stalled = tokio::select! {
        biased;
        mode = mode.wait_for(|&mode| mode != ProxyMode::Forward) => {
            mode.is_ok_and(|mode| *mode == ProxyMode::Stall)
        }
        _ = copy_bidirectional(&mut client, &mut upstream) => false,
    };
    drop(upstream);
    if is_stalled {
        std::future::pending::<()>().await;
    }
}
