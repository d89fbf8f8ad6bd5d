use std::{
    io,
    sync::{
        Arc, Mutex,
        atomic::{AtomicBool, Ordering},
    },
};

use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

#[derive(Debug, Clone, Default)]
pub struct ReceivedMail {
    pub recipient: String,
    /// The headers and the body, still transfer-encoded.
    pub content: String,
}

impl ReceivedMail {
    pub fn decode_body(&self) -> String {
        let (headers, body) = self.content.split_once("\n\n").unwrap();
        if !headers.contains("quoted-printable") {
            return body.to_owned();
        }
        let bytes = quoted_printable::decode(body, quoted_printable::ParseMode::Robust).unwrap();
        String::from_utf8(bytes).unwrap().replace('\r', "")
    }
}

#[derive(Default)]
struct SinkState {
    mails: Mutex<Vec<ReceivedMail>>,
    is_down: AtomicBool,
    rejection: Mutex<Option<&'static str>>,
}

/// An SMTP server on loopback that keeps what it receives.
pub struct SmtpSink {
    pub url: String,
    state: Arc<SinkState>,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            state: Arc::default(),
        };
        let state = sink.state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, state.clone()));
            }
        });
        sink
    }

    /// While down, the sink closes each connection at its next command.
    pub fn set_down(&self, is_down: bool) {
        self.state.is_down.store(is_down, Ordering::SeqCst);
    }

    /// Sets the reply to the next `RCPT` command.
    pub fn reject_next_mail(&self, reply: &'static str) {
        *self.state.rejection.lock().unwrap() = Some(reply);
    }

    /// Returns the mails to `recipient`, oldest first.
    pub fn get_mails(&self, recipient: &str) -> Vec<ReceivedMail> {
        let mails = self.state.mails.lock().unwrap();
        mails
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .cloned()
            .collect()
    }

    pub fn get_latest_code(&self, recipient: &str) -> String {
        let mails = self.get_mails(recipient);
        let text_after_label = mails
            .iter()
            .rev()
            .find_map(|mail| mail.content.split_once("sign-in code is "));
        text_after_label.expect("no sign-in code was sent").1[..6].to_owned()
    }
}

async fn serve_connection(stream: TcpStream, state: Arc<SinkState>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut mail = ReceivedMail::default();
    writer.write_all(b"220 sink\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if state.is_down.load(Ordering::SeqCst) {
            break;
        }
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            let rejection = state.rejection.lock().unwrap().take();
            if let Some(reply) = rejection {
                writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
                continue;
            }
            recipient
                .trim_matches(['<', '>'])
                .clone_into(&mut mail.recipient);
        } else if command == "DATA" {
            writer.write_all(b"354 send content\r\n").await?;
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                mail.content.extend([line.as_str(), "\n"]);
            }
            state.mails.lock().unwrap().push(std::mem::take(&mut mail));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
