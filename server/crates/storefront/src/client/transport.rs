//! Single HTTP requests: gateway routing, headers and bounded bodies.

use std::time::Duration;

use reqwest::{
    RequestBuilder, Response, StatusCode,
    header::{ACCEPT, ACCEPT_LANGUAGE, COOKIE, LOCATION},
    redirect::Policy,
};
use url::Url;

use super::{FetchError, USER_AGENT};
use crate::{BlockReason, Marketplace, Page, page::classify_error_page};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// For robots.txt and the error pages of short links.
const MAX_OTHER_BODY_BYTES: usize = 512 * 1024;

#[derive(Clone, Debug)]
pub(super) struct Transport {
    http_client: reqwest::Client,
    gateway_url: Option<Url>,
}

impl Transport {
    pub fn new(gateway_url: Option<Url>) -> reqwest::Result<Self> {
        let mut builder = reqwest::Client::builder()
            .user_agent(USER_AGENT)
            .redirect(Policy::none())
            .connect_timeout(CONNECT_TIMEOUT);
        if gateway_url.is_some() {
            builder = builder.no_proxy();
        }
        Ok(Self {
            http_client: builder.build()?,
            gateway_url,
        })
    }

    /// `url` must be an HTTPS URL that this crate built or validated.
    pub fn build_request(&self, url: &str) -> RequestBuilder {
        match &self.gateway_url {
            Some(gateway_url) => self.http_client.get(format!(
                "{}/{}",
                gateway_url.as_str().trim_end_matches('/'),
                url.trim_start_matches("https://")
            )),
            None => self.http_client.get(url),
        }
    }

    /// Asks for the marketplace's currency and language, which otherwise follow our IP address.
    pub fn build_page_request(&self, url: &str, marketplace: Marketplace) -> RequestBuilder {
        let locale_cookie = match marketplace {
            Marketplace::Us => "lc-main".to_owned(),
            _ => format!("lc-acb{}", marketplace.code().to_ascii_lowercase()),
        };
        let (currency, locale) = (marketplace.currency(), marketplace.locale());
        self.build_request(url)
            .header(ACCEPT, "text/html")
            .header(ACCEPT_LANGUAGE, locale.replace('_', "-"))
            .header(
                COOKIE,
                format!("i18n-prefs={currency}; {locale_cookie}={locale}"),
            )
    }
}

/// Reads the decompressed body, and stops as soon as it exceeds `max_bytes`.
pub(super) async fn read_body(
    mut response: Response,
    max_bytes: usize,
) -> Result<Vec<u8>, FetchError> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        if body.len() + chunk.len() > max_bytes {
            return Err(FetchError::TooLarge { max_bytes });
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

/// Reads a body that is no product page, and fails if it is a block page, whatever its status.
pub(super) async fn read_unblocked_body(response: Response) -> Result<Vec<u8>, FetchError> {
    let body = read_body(response, MAX_OTHER_BODY_BYTES).await?;
    if body.trim_ascii_start().starts_with(b"<")
        && let Some(Page::Blocked(reason)) = classify_error_page(&String::from_utf8_lossy(&body))
    {
        return Err(FetchError::Blocked(reason));
    }
    Ok(body)
}

/// Resolves the `Location` header of a redirect against `request_url`, the URL without gateway.
pub(super) fn resolve_location(response: &Response, request_url: &str) -> Result<Url, FetchError> {
    let location = response
        .headers()
        .get(LOCATION)
        .ok_or(convert_status(response.status()))?;
    Url::parse(request_url)
        .and_then(|base| base.join(&String::from_utf8_lossy(location.as_bytes())))
        .map_err(|_| FetchError::UnsupportedTarget)
}

/// Returns the error for a response whose body gives no better explanation than its `status`.
pub(super) fn convert_status(status: StatusCode) -> FetchError {
    match status {
        StatusCode::NOT_FOUND | StatusCode::GONE => FetchError::NotFound,
        StatusCode::TOO_MANY_REQUESTS => FetchError::Blocked(BlockReason::Throttled),
        StatusCode::FORBIDDEN => FetchError::Blocked(BlockReason::AccessDenied),
        // AWS WAF answers with 202 and, for clients that do not accept HTML, an empty body.
        StatusCode::ACCEPTED => FetchError::Blocked(BlockReason::RobotCheck),
        _ => FetchError::UnexpectedStatus(status.as_u16()),
    }
}
