use url::Url;

const IMAGE_HOSTS: [&str; 4] = [
    "m.media-amazon.com",
    "images-na.ssl-images-amazon.com",
    "images-eu.ssl-images-amazon.com",
    "images-fe.ssl-images-amazon.com",
];
const MAX_IMAGE_URL_LENGTH: usize = 1024;

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Image {
    pub format: ImageFormat,
    pub bytes: Vec<u8>,
}

/// The accepted formats. SVG is excluded because it can contain scripts.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ImageFormat {
    Jpeg,
    Png,
    WebP,
    Gif,
}

impl ImageFormat {
    pub const ALL: [Self; 4] = [Self::Jpeg, Self::Png, Self::WebP, Self::Gif];

    pub const fn content_type(self) -> &'static str {
        match self {
            Self::Jpeg => "image/jpeg",
            Self::Png => "image/png",
            Self::WebP => "image/webp",
            Self::Gif => "image/gif",
        }
    }

    pub const fn extension(self) -> &'static str {
        match self {
            Self::Jpeg => "jpg",
            Self::Png => "png",
            Self::WebP => "webp",
            Self::Gif => "gif",
        }
    }

    /// Identifies the format from the file signature at the start of `bytes`.
    pub(crate) fn from_signature(bytes: &[u8]) -> Option<Self> {
        match bytes {
            [0xFF, 0xD8, 0xFF, ..] => Some(Self::Jpeg),
            [0x89, b'P', b'N', b'G', ..] => Some(Self::Png),
            [
                b'R',
                b'I',
                b'F',
                b'F',
                _,
                _,
                _,
                _,
                b'W',
                b'E',
                b'B',
                b'P',
                ..,
            ] => Some(Self::WebP),
            [b'G', b'I', b'F', b'8', ..] => Some(Self::Gif),
            _ => None,
        }
    }
}

/// Returns the URL without query and fragment if it is an HTTPS image URL on one of `IMAGE_HOSTS`.
pub(crate) fn validate_image_url(text: &str) -> Option<String> {
    let url = Url::parse(text).ok()?;
    let is_allowed = url.scheme() == "https"
        && IMAGE_HOSTS.contains(&url.authority())
        && url.path().starts_with("/images/")
        && url.as_str().len() <= MAX_IMAGE_URL_LENGTH;
    is_allowed.then(|| url[..url::Position::AfterPath].to_owned())
}
