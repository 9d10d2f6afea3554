use std::time::Duration;

use super::*;
use crate::fixtures::CAPTCHA;

async fn start_store(robots_response: ResponseTemplate) -> MockStore {
    let store = MockStore::start_with(ROBOTS_PATH, robots_response).await;
    store.mount_response(PAGE_PATH, build_page_response()).await;
    store
}

#[tokio::test]
async fn disallowed_page_is_not_requested() {
    for rules in [
        "User-agent: *\nDisallow: /dp/",
        "User-agent: *\nAllow: /\n\nUser-agent: fairstar\nDisallow: /",
    ] {
        let store = start_store(build_response(200, rules)).await;
        assert!(matches!(
            store.fetch_page().await,
            Err(FetchError::DisallowedByRobots)
        ));
        assert_eq!(store.list_requests().await, [ROBOTS_PATH]);
    }
}

#[tokio::test]
async fn rules_for_other_paths_and_agents_allow_the_page() {
    let rules =
        "User-agent: *\nDisallow: /errors/validateCaptcha\n\nUser-agent: OtherBot\nDisallow: /";
    assert!(
        start_store(build_response(200, rules))
            .await
            .fetch_page()
            .await
            .is_ok()
    );
}

#[tokio::test]
async fn concurrent_fetches_share_one_request() {
    let store = start_store(build_response(200, "")).await;
    tokio::try_join!(store.fetch_page(), store.fetch_page()).unwrap();
    assert_eq!(
        store.list_requests().await,
        [ROBOTS_PATH, PAGE_PATH, PAGE_PATH]
    );
}

#[tokio::test]
async fn rules_expire_after_a_day() {
    let store = start_store(build_response(200, "User-agent: *\nDisallow: /")).await;
    store.fetch_page().await.unwrap_err();

    tokio::time::pause();
    tokio::time::advance(Duration::from_hours(24)).await;
    tokio::time::resume();
    store.fetch_page().await.unwrap_err();

    assert_eq!(store.list_requests().await, [ROBOTS_PATH, ROBOTS_PATH]);
}

#[tokio::test]
async fn server_error_prevents_the_fetch_and_is_not_cached() {
    let store = start_store(build_response(500, "")).await;
    for _ in 0..2 {
        assert!(store.fetch_page().await.unwrap_err().is_retryable());
    }
    assert_eq!(store.list_requests().await, [ROBOTS_PATH, ROBOTS_PATH]);
}

#[tokio::test]
async fn robot_check_is_not_read_as_permission() {
    let store = start_store(build_response(200, CAPTCHA)).await;
    assert!(matches!(
        store.fetch_page().await,
        Err(FetchError::Blocked(_))
    ));
    assert_eq!(store.list_requests().await, [ROBOTS_PATH]);
}
