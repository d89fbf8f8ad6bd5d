use tokio::{
    io::copy_bidirectional,
    net::{TcpListener, TcpStream},
    sync::watch,
};
use url::Url;

/// A loopback proxy in front of the test database, whose connections a test can cut.
pub struct TcpProxy {
    pub url: Url,
    is_cut: watch::Sender<bool>,
}

impl TcpProxy {
    pub async fn start(target_url: &Url) -> Self {
        let target = format!(
            "{}:{}",
            target_url.host_str().unwrap(),
            target_url.port().unwrap_or(3306)
        );
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = target_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();
        let (is_cut, receiver) = watch::channel(false);
        tokio::spawn(async move {
            while let Ok((mut client, _)) = listener.accept().await {
                let mut upstream = TcpStream::connect(&target).await.unwrap();
                let mut receiver = receiver.clone();
                tokio::spawn(async move {
                    tokio::select! {
                        biased;
                        _ = receiver.wait_for(|is_cut| *is_cut) => {}
                        _ = copy_bidirectional(&mut client, &mut upstream) => {}
                    }
                });
            }
        });
        Self { url, is_cut }
    }

    /// While cut, open and new connections are closed.
    pub fn set_cut(&self, is_cut: bool) {
        self.is_cut.send_replace(is_cut);
    }
}
