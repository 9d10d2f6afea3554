use crate::{BlockReason, UnreadableReason};

/// The messages contain no URL, so they are safe to log.
#[derive(Debug, thiserror::Error)]
pub enum FetchError {
    /// The product, short link or image does not exist.
    #[error("the store has no such resource")]
    NotFound,
    /// The caller should pause requests to this marketplace.
    #[error(transparent)]
    Blocked(BlockReason),
    #[error(transparent)]
    Unreadable(UnreadableReason),
    #[error("robots.txt disallows the product page")]
    DisallowedByRobots,
    /// A redirect leads to something other than a product, or an image URL is not allowlisted.
    /// The target was not requested.
    #[error("the target is not an allowed Amazon URL")]
    UnsupportedTarget,
    #[error("the redirects loop or exceed the limit")]
    TooManyRedirects,
    #[error("the response body exceeds {max_bytes} bytes")]
    TooLarge { max_bytes: usize },
    #[error("the response is not a JPEG, PNG, WebP or GIF image")]
    UnsupportedImage,
    #[error("the store answered with HTTP status {0}")]
    UnexpectedStatus(u16),
    #[error("the request timed out")]
    Timeout,
    #[error("the connection to the store failed")]
    Connection(#[source] reqwest::Error),
}

impl FetchError {
    /// Whether the store has no product at the requested URL.
    pub fn is_product_missing(&self) -> bool {
        matches!(self, Self::NotFound | Self::UnsupportedTarget)
    }

    /// Whether the same call can succeed a moment later. A block needs a pause, not a retry.
    pub fn is_retryable(&self) -> bool {
        matches!(
            self,
            Self::Timeout
                | Self::Connection(_)
                | Self::Unreadable(UnreadableReason::Truncated)
                | Self::UnexpectedStatus(408 | 500..=599)
        )
    }
}

impl From<reqwest::Error> for FetchError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            Self::Timeout
        } else {
            Self::Connection(error.without_url())
        }
    }
}
