//! Mail to the operator.

use std::time::Duration;

use anyhow::{Context, ensure};
use lettre::message::MessageBuilder;
use lettre::message::header::{ContentType, To};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;
use url::Url;

use crate::config::MailConfig;

/// Under the database's timeout for an idle transaction, since a mail is sent within one.
const SEND_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    template: MessageBuilder,
}

impl Mailer {
    /// The errors do not quote `smtp_url`, which can hold a password.
    pub fn new(config: MailConfig) -> anyhow::Result<Self> {
        const INVALID_URL: &str = "SMTP_URL is not an smtp:// or smtps:// URL";
        let url = Url::parse(&config.smtp_url).context(INVALID_URL)?;
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str());
        let transport = transport.context(INVALID_URL)?.build();
        let requires_tls = url.scheme() == "smtps"
            || (url.query_pairs()).any(|(name, value)| name == "tls" && value == "required");
        ensure!(
            requires_tls || url.password().is_none(),
            "SMTP_URL has a password, so it must start with smtps:// or end with ?tls=required"
        );
        let template = Message::builder()
            .from(config.mail_from)
            .mailbox(To::from(config.mail_to))
            .header(ContentType::TEXT_PLAIN);
        (template.clone().body(String::new())).context("MAIL_TO names no recipient")?;
        Ok(Self {
            transport,
            template,
        })
    }

    /// Succeeds once the SMTP server has accepted the mail.
    pub async fn send_mail(&self, subject: &str, body: String) -> anyhow::Result<()> {
        let builder = self.template.clone().message_id(None).subject(subject);
        timeout(SEND_TIMEOUT, self.transport.send(builder.body(body)?))
            .await
            .context("the server at SMTP_URL did not answer")?
            .context("cannot send mail through SMTP_URL")?;
        Ok(())
    }
}
