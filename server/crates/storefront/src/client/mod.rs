//! The HTTP client. Each call is one attempt: the caller owns the request rate, the retries and
//! the pause after a block.

mod error;
mod robots;
mod transport;

use std::{sync::Arc, time::Duration};

pub use error::FetchError;
use reqwest::{Response, StatusCode, header::CONTENT_TYPE};
use robots::RobotsCache;
use transport::{Transport, convert_status, read_body, read_unblocked_body, resolve_location};
use url::Url;

use crate::{
    BlockReason, Image, ImageFormat, Link, MAX_PAGE_BYTES, Marketplace, Page, ProductKey,
    ProductPage, ShortLink, UnreadableReason, image::validate_image_url, link::parse_url,
    parse_page,
};

/// Amazon's conditions of use ask automated agents to identify themselves as `Agent/<name>`.
const USER_AGENT: &str = concat!("Fairstar/", env!("CARGO_PKG_VERSION"), " Agent/Fairstar");
pub const MAX_IMAGE_BYTES: usize = 2 * 1024 * 1024;

const MAX_SHORT_LINK_HOPS: usize = 5;
const MAX_PRODUCT_REDIRECTS: usize = 2;

#[derive(Clone, Debug)]
pub struct ClientConfig {
    /// If set, every request goes to `{gateway_url}/{host}{path}` instead of the real host.
    pub gateway_url: Option<Url>,
    /// The time limit of one call, including robots.txt, redirects and the response body.
    pub timeout: Duration,
}

impl Default for ClientConfig {
    fn default() -> Self {
        Self {
            gateway_url: None,
            timeout: Duration::from_secs(10),
        }
    }
}

/// Clones share the connection pool and the robots.txt cache.
#[derive(Clone, Debug)]
pub struct Client {
    transport: Transport,
    robots_cache: Arc<RobotsCache>,
    timeout: Duration,
}

impl Client {
    /// Fails if TLS cannot be initialized, for example without system CA certificates.
    pub fn new(config: ClientConfig) -> reqwest::Result<Self> {
        Ok(Self {
            transport: Transport::new(config.gateway_url)?,
            robots_cache: Arc::new(RobotsCache::new()),
            timeout: config.timeout,
        })
    }

    /// Fetches and parses the page of `key`. The served `product.id` can differ from `key.id`.
    pub async fn fetch_product_page(&self, key: &ProductKey) -> Result<ProductPage, FetchError> {
        self.apply_timeout(async {
            let mut key = key.clone();
            for _ in 0..=MAX_PRODUCT_REDIRECTS {
                self.robots_cache
                    .check_access(&self.transport, &key)
                    .await?;
                let url = key.to_url();
                let response = self
                    .transport
                    .build_page_request(&url, key.marketplace)
                    .send()
                    .await?;
                if !response.status().is_redirection() {
                    return read_product_page(response, key.marketplace).await;
                }
                key = find_redirected_product(&resolve_location(&response, &url)?, &key)?;
            }
            Err(FetchError::TooManyRedirects)
        })
        .await
    }

    /// Follows `link` until a redirect names a product. Only short-link hosts are requested.
    pub async fn resolve_short_link(&self, link: &ShortLink) -> Result<ProductKey, FetchError> {
        self.apply_timeout(async {
            let mut url = link.to_url();
            for _ in 0..MAX_SHORT_LINK_HOPS {
                // `a.co` answers HEAD with 404, so the method is GET.
                let response = self.transport.build_request(&url).send().await?;
                let status = response.status();
                if !status.is_redirection() {
                    read_unblocked_body(response).await?;
                    return Err(convert_status(status));
                }
                match parse_url(resolve_location(&response, &url)?.as_str()) {
                    Some(Link::Product(key)) => return Ok(key),
                    Some(Link::Short(next_link)) => url = next_link.to_url(),
                    None => return Err(FetchError::UnsupportedTarget),
                }
            }
            Err(FetchError::TooManyRedirects)
        })
        .await
    }

    /// Fetches an image from one of Amazon's image hosts. Redirects are not followed.
    pub async fn fetch_image(&self, url: &str) -> Result<Image, FetchError> {
        let url = validate_image_url(url).ok_or(FetchError::UnsupportedTarget)?;
        self.apply_timeout(async {
            let response = self.transport.build_request(&url).send().await?;
            if response.status() != StatusCode::OK {
                return Err(convert_status(response.status()));
            }
            if !has_image_content_type(&response) {
                return Err(FetchError::UnsupportedImage);
            }
            let bytes = read_body(response, MAX_IMAGE_BYTES).await?;
            let format = ImageFormat::from_signature(&bytes).ok_or(FetchError::UnsupportedImage)?;
            Ok(Image { format, bytes })
        })
        .await
    }

    async fn apply_timeout<T>(
        &self,
        call: impl Future<Output = Result<T, FetchError>>,
    ) -> Result<T, FetchError> {
        tokio::time::timeout(self.timeout, call)
            .await
            .unwrap_or(Err(FetchError::Timeout))
    }
}

/// The body is classified before the status, because a robot check can have status 200.
async fn read_product_page(
    response: Response,
    marketplace: Marketplace,
) -> Result<ProductPage, FetchError> {
    let status = response.status();
    let body = read_body(response, MAX_PAGE_BYTES).await?;
    let page = tokio::task::spawn_blocking(move || {
        parse_page(&String::from_utf8_lossy(&body), marketplace)
    })
    .await
    // The task fails only on a parser panic or at runtime shutdown.
    .unwrap_or(Page::Unreadable(UnreadableReason::UnknownLayout));
    match (page, status) {
        (Page::Blocked(reason), _) => Err(FetchError::Blocked(reason)),
        (Page::Product(page), StatusCode::OK) => Ok(*page),
        (Page::NotFound, StatusCode::OK) => Err(FetchError::NotFound),
        (Page::Unreadable(reason), StatusCode::OK) => Err(FetchError::Unreadable(reason)),
        _ => Err(convert_status(status)),
    }
}

/// Takes only the product ID from `location`; the next request's URL is rebuilt from it.
fn find_redirected_product(
    location: &Url,
    requested: &ProductKey,
) -> Result<ProductKey, FetchError> {
    let path = location.path();
    if path.starts_with("/ap/signin") || path.starts_with("/ax/claim") {
        return Err(FetchError::Blocked(BlockReason::SignIn));
    }
    if path.ends_with("/validateCaptcha") {
        return Err(FetchError::Blocked(BlockReason::RobotCheck));
    }
    match parse_url(location.as_str()) {
        Some(Link::Product(key)) if key == *requested => Err(FetchError::TooManyRedirects),
        Some(Link::Product(key)) if key.marketplace == requested.marketplace => Ok(key),
        _ => Err(FetchError::UnsupportedTarget),
    }
}

fn has_image_content_type(response: &Response) -> bool {
    let header = response
        .headers()
        .get(CONTENT_TYPE)
        .and_then(|value| value.to_str().ok());
    let media_type = header
        .and_then(|value| value.split(';').next())
        .unwrap_or_default()
        .trim();
    ImageFormat::ALL
        .iter()
        .any(|format| format.content_type().eq_ignore_ascii_case(media_type))
}
