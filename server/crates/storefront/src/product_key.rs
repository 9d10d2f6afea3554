use std::{fmt, str::FromStr};

use serde::{Deserialize, Serialize};

use crate::Marketplace;

const PRODUCT_ID_LENGTH: usize = 10;

/// An ASIN or ISBN-10: ten ASCII letters or digits, in upper case.
#[derive(Clone, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(try_from = "String")]
pub struct ProductId(String);

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("product ID must be exactly {PRODUCT_ID_LENGTH} ASCII letters or digits")]
pub struct InvalidProductId;

impl ProductId {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl FromStr for ProductId {
    type Err = InvalidProductId;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        if text.len() != PRODUCT_ID_LENGTH || !text.bytes().all(|byte| byte.is_ascii_alphanumeric())
        {
            return Err(InvalidProductId);
        }
        Ok(Self(text.to_ascii_uppercase()))
    }
}

impl TryFrom<String> for ProductId {
    type Error = InvalidProductId;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

impl fmt::Display for ProductId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

/// Identifies a product. One ID has different offers and reviews in each marketplace.
#[derive(Clone, Debug, PartialEq, Eq, Hash)]
pub struct ProductKey {
    pub marketplace: Marketplace,
    pub id: ProductId,
}

impl ProductKey {
    /// The canonical URL of the product page.
    pub fn to_url(&self) -> String {
        format!("https://{}/dp/{}", self.marketplace.host(), self.id)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn url_has_the_marketplace_host_and_the_upper_case_id() {
        let key = ProductKey {
            marketplace: Marketplace::Uk,
            id: "b0test0001".parse().unwrap(),
        };
        assert_eq!(key.to_url(), "https://www.amazon.co.uk/dp/B0TEST0001");
    }

    #[test]
    fn rejects_ids_of_another_length_or_alphabet() {
        for text in [
            "",
            "B0TEST001",
            "B0TEST00011",
            "B0TEST/../",
            "B0TEST00é",
            "B0TEST 001",
        ] {
            assert_eq!(text.parse::<ProductId>(), Err(InvalidProductId), "{text}");
        }
    }

    #[test]
    fn deserialization_validates_the_id() {
        assert!(serde_json::from_str::<ProductId>(r#""../../etc/""#).is_err());
    }
}
