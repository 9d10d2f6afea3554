use storefront::{Link, parse_link};

use super::*;
use crate::fixtures::CAPTCHA;

const LINK_PATH: &str = "/a.co/d/hop1";
const PRODUCT_URL: &str = "https://www.amazon.de/Kessel/dp/B0TEST0001?ref=share";

async fn resolve_link(store: &MockStore) -> Result<ProductKey, FetchError> {
    let Ok(Link::Short(link)) = parse_link("http://a.co/d/hop1?tag=example") else {
        panic!("expected a short link");
    };
    store.client.resolve_short_link(&link).await
}

/// Starts a store where the last of `hop_count` short links redirects to the product.
async fn start_chain(hop_count: usize) -> MockStore {
    let store = MockStore::start_with(
        &format!("/a.co/d/hop{hop_count}"),
        build_redirect(PRODUCT_URL),
    )
    .await;
    for hop in 1..hop_count {
        store
            .mount_response(
                &format!("/a.co/d/hop{hop}"),
                build_redirect(&format!("hop{}", hop + 1)),
            )
            .await;
    }
    store
}

#[tokio::test]
async fn resolves_across_shorteners_without_requesting_the_product() {
    let store = MockStore::start_with(LINK_PATH, build_redirect("https://amzn.eu/d/hop2")).await;
    store
        .mount_response("/amzn.eu/d/hop2", build_redirect(PRODUCT_URL))
        .await;

    assert_eq!(resolve_link(&store).await.unwrap(), build_key());
    assert_eq!(store.list_requests().await, [LINK_PATH, "/amzn.eu/d/hop2"]);
}

#[tokio::test]
async fn follows_at_most_five_hops() {
    assert_eq!(
        resolve_link(&start_chain(5).await).await.unwrap(),
        build_key()
    );
    assert!(matches!(
        resolve_link(&start_chain(6).await).await,
        Err(FetchError::TooManyRedirects)
    ));
}

#[tokio::test]
async fn target_that_is_no_product_or_short_link_is_not_requested() {
    for location in [
        "https://www.amazon.de/s?k=kettle",
        "https://shop.example/dp/B0TEST0001",
        "//shop.example/d/hop2",
        "https://a.co@shop.example/d/hop2",
        "https://shop.example/?next=,https://a.co/d/hop2",
    ] {
        let store = MockStore::start_with(LINK_PATH, build_redirect(location)).await;
        assert!(
            matches!(
                resolve_link(&store).await,
                Err(FetchError::UnsupportedTarget)
            ),
            "{location}"
        );
        assert_eq!(store.list_requests().await, [LINK_PATH]);
    }
}

#[tokio::test]
async fn redirect_to_a_loopback_address_is_not_requested() {
    let store = MockStore::start().await;
    store
        .mount_response(
            LINK_PATH,
            build_redirect(&format!("{}/internal", store.server.uri())),
        )
        .await;

    assert!(matches!(
        resolve_link(&store).await,
        Err(FetchError::UnsupportedTarget)
    ));
    assert_eq!(store.list_requests().await, [LINK_PATH]);
}

#[tokio::test]
async fn unknown_code_is_not_found() {
    assert!(matches!(
        resolve_link(&MockStore::start().await).await,
        Err(FetchError::NotFound)
    ));
}

#[tokio::test]
async fn redirect_without_a_location_is_an_error() {
    let store = MockStore::start_with(LINK_PATH, ResponseTemplate::new(301)).await;
    assert!(matches!(
        resolve_link(&store).await,
        Err(FetchError::UnexpectedStatus(301))
    ));
}

#[tokio::test]
async fn robot_check_is_a_block_whatever_its_status() {
    for status in [200, 503] {
        let store = MockStore::start_with(LINK_PATH, build_response(status, CAPTCHA)).await;
        assert!(matches!(
            resolve_link(&store).await,
            Err(FetchError::Blocked(_))
        ));
    }
}
