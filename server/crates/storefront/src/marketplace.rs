use std::{fmt, str::FromStr};

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A national Amazon store.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "UPPERCASE")]
pub enum Marketplace {
    Us,
    Ca,
    Mx,
    Br,
    Uk,
    Ie,
    De,
    Fr,
    It,
    Es,
    Nl,
    Be,
    Se,
    Pl,
    Tr,
    Ae,
    Sa,
    Eg,
    Za,
    In,
    Jp,
    Sg,
    Au,
}

struct Properties {
    code: &'static str,
    host: &'static str,
    currency: &'static str,
    locale: &'static str,
}

impl Marketplace {
    pub const ALL: [Self; 23] = [
        Self::Us,
        Self::Ca,
        Self::Mx,
        Self::Br,
        Self::Uk,
        Self::Ie,
        Self::De,
        Self::Fr,
        Self::It,
        Self::Es,
        Self::Nl,
        Self::Be,
        Self::Se,
        Self::Pl,
        Self::Tr,
        Self::Ae,
        Self::Sa,
        Self::Eg,
        Self::Za,
        Self::In,
        Self::Jp,
        Self::Sg,
        Self::Au,
    ];

    /// The code used in the API and the database, such as `UK`.
    pub const fn code(self) -> &'static str {
        self.properties().code
    }

    /// The host that serves product pages, such as `www.amazon.co.uk`.
    pub const fn host(self) -> &'static str {
        self.properties().host
    }

    /// The ISO 4217 code of the marketplace's own currency.
    pub const fn currency(self) -> &'static str {
        self.properties().currency
    }

    /// The page locale that the client requests, such as `en_GB`.
    pub(crate) const fn locale(self) -> &'static str {
        self.properties().locale
    }

    const fn properties(self) -> Properties {
        let (code, host, currency, locale) = match self {
            Self::Us => ("US", "www.amazon.com", "USD", "en_US"),
            Self::Ca => ("CA", "www.amazon.ca", "CAD", "en_CA"),
            Self::Mx => ("MX", "www.amazon.com.mx", "MXN", "es_MX"),
            Self::Br => ("BR", "www.amazon.com.br", "BRL", "pt_BR"),
            Self::Uk => ("UK", "www.amazon.co.uk", "GBP", "en_GB"),
            Self::Ie => ("IE", "www.amazon.ie", "EUR", "en_IE"),
            Self::De => ("DE", "www.amazon.de", "EUR", "de_DE"),
            Self::Fr => ("FR", "www.amazon.fr", "EUR", "fr_FR"),
            Self::It => ("IT", "www.amazon.it", "EUR", "it_IT"),
            Self::Es => ("ES", "www.amazon.es", "EUR", "es_ES"),
            Self::Nl => ("NL", "www.amazon.nl", "EUR", "nl_NL"),
            Self::Be => ("BE", "www.amazon.com.be", "EUR", "fr_BE"),
            Self::Se => ("SE", "www.amazon.se", "SEK", "sv_SE"),
            Self::Pl => ("PL", "www.amazon.pl", "PLN", "pl_PL"),
            Self::Tr => ("TR", "www.amazon.com.tr", "TRY", "tr_TR"),
            Self::Ae => ("AE", "www.amazon.ae", "AED", "en_AE"),
            Self::Sa => ("SA", "www.amazon.sa", "SAR", "en_AE"),
            Self::Eg => ("EG", "www.amazon.eg", "EGP", "en_AE"),
            Self::Za => ("ZA", "www.amazon.co.za", "ZAR", "en_ZA"),
            Self::In => ("IN", "www.amazon.in", "INR", "en_IN"),
            Self::Jp => ("JP", "www.amazon.co.jp", "JPY", "ja_JP"),
            Self::Sg => ("SG", "www.amazon.sg", "SGD", "en_SG"),
            Self::Au => ("AU", "www.amazon.com.au", "AUD", "en_AU"),
        };
        Properties {
            code,
            host,
            currency,
            locale,
        }
    }
}

impl fmt::Display for Marketplace {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.code())
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
#[error("marketplace must be one of {}", Marketplace::ALL.map(Marketplace::code).join(", "))]
pub struct UnknownMarketplace;

impl FromStr for Marketplace {
    type Err = UnknownMarketplace;

    fn from_str(code: &str) -> Result<Self, Self::Err> {
        Self::ALL
            .into_iter()
            .find(|marketplace| marketplace.code().eq_ignore_ascii_case(code))
            .ok_or(UnknownMarketplace)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn code_matches_the_serialized_and_parsed_forms() {
        for marketplace in Marketplace::ALL {
            assert_eq!(serde_json::json!(marketplace), marketplace.code());
            assert_eq!(marketplace.to_string().parse(), Ok(marketplace));
        }
    }

    #[test]
    fn unknown_code_error_lists_the_valid_codes() {
        let error = "GB".parse::<Marketplace>().unwrap_err();
        assert!(error.to_string().contains("US, CA, MX, BR, UK"));
    }
}
