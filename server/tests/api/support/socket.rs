use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::Value;
use tokio::net::TcpStream;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async, tungstenite::Message};

use super::client::TestClient;

const RECEIVE_TIMEOUT: Duration = Duration::from_secs(15);

/// A client of `GET /ws`. It answers pings only while it receives.
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    /// Connects to the instance of `client` and sends nothing.
    pub async fn connect(client: &TestClient) -> Self {
        let url = format!("{}/ws", client.base_url.replacen("http", "ws", 1));
        Self(connect_async(url).await.unwrap().0)
    }

    /// Connects, sends the token of `client` and consumes the initial revision.
    pub async fn subscribe(client: &TestClient) -> Self {
        let mut socket = Self::connect(client).await;
        socket
            .send_text(client.session["token"].as_str().unwrap())
            .await;
        socket.receive_revision().await;
        socket
    }

    pub async fn send_text(&mut self, text: &str) {
        self.0.send(Message::text(text)).await.unwrap();
    }

    async fn receive_message(&mut self) -> Message {
        loop {
            let message = tokio::time::timeout(RECEIVE_TIMEOUT, self.0.next()).await;
            match message
                .expect("no message within RECEIVE_TIMEOUT")
                .unwrap()
                .unwrap()
            {
                Message::Ping(_) => {}
                message => return message,
            }
        }
    }

    pub async fn receive_revision(&mut self) -> Value {
        let text = self.receive_message().await.into_text().unwrap();
        serde_json::from_str::<Value>(&text).unwrap()["revision"].clone()
    }

    /// Skips revisions until the server closes the socket.
    pub async fn receive_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.unwrap().code.into();
            }
        }
    }
}
