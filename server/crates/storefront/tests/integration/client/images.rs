use storefront::{Image, ImageFormat, MAX_IMAGE_BYTES};

use super::*;

const IMAGE_PATH: &str = "/m.media-amazon.com/images/I/kettle.jpg";
const IMAGE_URL: &str = "https://m.media-amazon.com/images/I/kettle.jpg";
const JPEG: &[u8] = b"\xFF\xD8\xFF\xE0";
const SVG: &[u8] = b"<svg><script/></svg>";

async fn fetch_image(bytes: &[u8], content_type: &str) -> Result<Image, FetchError> {
    let response = ResponseTemplate::new(200).set_body_raw(bytes, content_type);
    MockStore::start_with(IMAGE_PATH, response)
        .await
        .client
        .fetch_image(IMAGE_URL)
        .await
}

#[tokio::test]
async fn accepts_the_four_raster_formats() {
    for (bytes, format) in [
        (JPEG, ImageFormat::Jpeg),
        (b"\x89PNG\r\n\x1A\n", ImageFormat::Png),
        (b"RIFF\0\0\0\0WEBP", ImageFormat::WebP),
        (b"GIF89a", ImageFormat::Gif),
    ] {
        let image = fetch_image(bytes, format.content_type()).await.unwrap();
        assert_eq!(
            image,
            Image {
                format,
                bytes: bytes.to_vec()
            }
        );
    }
}

#[tokio::test]
async fn content_type_and_signature_must_both_be_raster() {
    for (bytes, content_type) in [
        (SVG, "image/svg+xml"),
        (SVG, "image/png"),
        (JPEG, "text/html"),
    ] {
        let result = fetch_image(bytes, content_type).await;
        assert!(
            matches!(result, Err(FetchError::UnsupportedImage)),
            "{content_type}"
        );
    }
}

#[tokio::test]
async fn oversized_image_is_refused() {
    let result = fetch_image(&[JPEG, &vec![0; MAX_IMAGE_BYTES]].concat(), "image/jpeg").await;
    assert!(matches!(result, Err(FetchError::TooLarge { .. })));
}

#[tokio::test]
async fn urls_outside_the_image_hosts_are_not_requested() {
    let store = MockStore::start().await;
    for url in [
        "https://shop.example/images/I/kettle.jpg",
        "https://m.media-amazon.com.shop.example/images/I/kettle.jpg",
        "https://user@m.media-amazon.com/images/I/kettle.jpg",
        "https://m.media-amazon.com:8443/images/I/kettle.jpg",
        "http://m.media-amazon.com/images/I/kettle.jpg",
        "https://m.media-amazon.com/images/%2e%2e/%2e%2e/shop.example/kettle.jpg",
        "kettle.jpg",
    ] {
        assert!(
            matches!(
                store.client.fetch_image(url).await,
                Err(FetchError::UnsupportedTarget)
            ),
            "{url}"
        );
    }
    assert!(store.list_requests().await.is_empty());
}

#[tokio::test]
async fn redirect_is_not_followed() {
    let store = MockStore::start_with(IMAGE_PATH, build_redirect("/images/I/other.jpg")).await;
    assert!(matches!(
        store.client.fetch_image(IMAGE_URL).await,
        Err(FetchError::UnexpectedStatus(302))
    ));
    assert_eq!(store.list_requests().await, [IMAGE_PATH]);
}
