use std::{
    io::{Read, Write},
    net::TcpListener,
    thread,
    time::Duration,
};

use flate2::{Compression, write::GzEncoder};
use storefront::{BlockReason, MAX_PAGE_BYTES, UnreadableReason};

use super::*;
use crate::fixtures::{CAPTCHA, THROTTLING_LINK};

async fn fetch_error(response: ResponseTemplate) -> FetchError {
    MockStore::start_with(PAGE_PATH, response)
        .await
        .fetch_page()
        .await
        .unwrap_err()
}

fn build_gzip_response(body: &str) -> ResponseTemplate {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(body.as_bytes()).unwrap();
    ResponseTemplate::new(200)
        .insert_header("content-encoding", "gzip")
        .set_body_bytes(encoder.finish().unwrap())
}

#[tokio::test]
async fn names_the_agent_and_requests_the_marketplace_preferences() {
    let store = MockStore::start_with(PAGE_PATH, build_page_response()).await;
    store.fetch_page().await.unwrap();

    let headers = store
        .server
        .received_requests()
        .await
        .unwrap()
        .pop()
        .unwrap()
        .headers;
    assert!(
        headers["user-agent"]
            .to_str()
            .unwrap()
            .ends_with(" Agent/Fairstar")
    );
    assert_eq!(headers["cookie"], "i18n-prefs=EUR; lc-acbde=de_DE");
    assert_eq!(headers["accept-language"], "de-DE");
}

#[tokio::test]
async fn parses_a_compressed_page() {
    let store =
        MockStore::start_with(PAGE_PATH, build_gzip_response(&build_product_page(""))).await;
    assert_eq!(
        store.fetch_page().await.unwrap().product.title,
        "Harbor Steel Kettle"
    );
}

#[tokio::test]
async fn gateway_url_can_have_a_path() {
    let store = MockStore::start_with(&format!("/store{PAGE_PATH}"), build_page_response()).await;
    let client = Client::new(build_config(&format!("{}/store/", store.server.uri()))).unwrap();
    assert!(client.fetch_product_page(&build_key()).await.is_ok());
}

#[tokio::test]
async fn blocks_are_classified_and_not_retryable() {
    for (response, expected) in [
        (build_response(200, CAPTCHA), BlockReason::RobotCheck),
        (build_response(503, CAPTCHA), BlockReason::RobotCheck),
        (build_response(404, CAPTCHA), BlockReason::RobotCheck),
        (build_response(202, ""), BlockReason::RobotCheck),
        (
            build_redirect("/errors/validateCaptcha"),
            BlockReason::RobotCheck,
        ),
        (build_response(503, THROTTLING_LINK), BlockReason::Throttled),
        (build_response(429, ""), BlockReason::Throttled),
        (build_response(403, ""), BlockReason::AccessDenied),
        (
            build_redirect("https://www.amazon.de/ap/signin?return_to=/dp/B0TEST0002"),
            BlockReason::SignIn,
        ),
    ] {
        let error = fetch_error(response).await;
        assert!(
            matches!(error, FetchError::Blocked(reason) if reason == expected),
            "{error:?}"
        );
        assert!(!error.is_retryable());
    }
}

#[tokio::test]
async fn missing_product_is_not_found_by_status_or_body() {
    for response in [
        build_response(404, ""),
        build_response(200, "<title>Page Not Found</title>"),
    ] {
        assert!(matches!(fetch_error(response).await, FetchError::NotFound));
    }
}

#[tokio::test]
async fn server_error_is_retryable_and_not_retried_by_the_client() {
    let store =
        MockStore::start_with(PAGE_PATH, build_response(500, &build_product_page(""))).await;
    let error = store.fetch_page().await.unwrap_err();

    assert!(matches!(error, FetchError::UnexpectedStatus(500)) && error.is_retryable());
    assert_eq!(store.list_requests().await, [ROBOTS_PATH, PAGE_PATH]);
}

#[tokio::test]
async fn truncated_page_is_retryable() {
    let error = fetch_error(build_response(
        200,
        &build_product_page("").replace("</html>", ""),
    ))
    .await;
    assert!(
        matches!(error, FetchError::Unreadable(UnreadableReason::Truncated))
            && error.is_retryable()
    );
}

#[tokio::test]
async fn unknown_layout_is_not_retryable() {
    let error = fetch_error(build_response(200, "<html>Welcome</html>")).await;
    assert!(
        matches!(
            error,
            FetchError::Unreadable(UnreadableReason::UnknownLayout)
        ) && !error.is_retryable()
    );
}

#[tokio::test]
async fn size_limit_applies_after_decompression() {
    let error = fetch_error(build_gzip_response(&" ".repeat(MAX_PAGE_BYTES + 1))).await;
    assert!(
        matches!(
            error,
            FetchError::TooLarge {
                max_bytes: MAX_PAGE_BYTES
            }
        ),
        "{error:?}"
    );
}

#[tokio::test]
async fn slow_store_times_out() {
    let store = MockStore::start_with(
        PAGE_PATH,
        build_page_response().set_delay(Duration::from_secs(60)),
    )
    .await;
    let config = ClientConfig {
        timeout: Duration::from_millis(100),
        ..build_config(&store.server.uri())
    };
    let error = Client::new(config)
        .unwrap()
        .fetch_product_page(&build_key())
        .await
        .unwrap_err();
    assert!(matches!(error, FetchError::Timeout) && error.is_retryable());
}

#[tokio::test]
async fn dropped_connection_is_retryable_and_reports_no_url() {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let client = Client::new(build_config(&format!(
        "http://{}",
        listener.local_addr().unwrap()
    )))
    .unwrap();
    thread::spawn(move || listener.accept().unwrap().0.read_exact(&mut [0; 3]));
    let error = client.fetch_product_page(&build_key()).await.unwrap_err();

    assert!(matches!(error, FetchError::Connection(_)) && error.is_retryable());
    assert!(!format!("{error:?}").contains("amazon"));
}

#[tokio::test]
async fn redirect_to_another_product_requests_its_rebuilt_url() {
    let other_path = "/www.amazon.de/dp/B0TEST0002";
    let store = MockStore::start_with(
        PAGE_PATH,
        build_redirect("/Kessel/dp/B0TEST0002/ref=x?tag=y"),
    )
    .await;
    store
        .mount_response(other_path, build_page_response())
        .await;

    assert!(store.fetch_page().await.is_ok());
    assert_eq!(
        store.list_requests().await,
        [ROBOTS_PATH, PAGE_PATH, other_path]
    );
}

#[tokio::test]
async fn other_redirects_are_not_followed() {
    for location in [
        "/s?k=kettle",
        "https://www.amazon.fr/dp/B0TEST0002",
        "https://shop.example/dp/B0TEST0002",
        "https://a.co/d/0tEsT1a",
    ] {
        let store = MockStore::start_with(PAGE_PATH, build_redirect(location)).await;
        assert!(
            matches!(store.fetch_page().await, Err(FetchError::UnsupportedTarget)),
            "{location}"
        );
        assert_eq!(store.list_requests().await, [ROBOTS_PATH, PAGE_PATH]);
    }
}

#[tokio::test]
async fn redirect_loop_ends() {
    let store = MockStore::start_with(PAGE_PATH, build_redirect("/dp/B0TEST0002")).await;
    store
        .mount_response(
            "/www.amazon.de/dp/B0TEST0002",
            build_redirect("/dp/B0TEST0001"),
        )
        .await;
    assert!(matches!(
        store.fetch_page().await,
        Err(FetchError::TooManyRedirects)
    ));
}
