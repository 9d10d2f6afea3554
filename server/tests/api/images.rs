use std::fs;

use futures_util::future::join_all;
use reqwest::Method;
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use crate::support::*;

fn build_png(byte_count: usize) -> Vec<u8> {
    let mut bytes = b"\x89PNG\r\n\x1a\n".to_vec();
    bytes.resize(byte_count, 0);
    bytes
}

fn build_png_response(byte_count: usize) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_raw(build_png(byte_count), "image/png")
}

/// Checks a product whose image host gives `response`, and returns its `imageUrl`.
async fn check_with_image(app: &TestApp, product_id: &str, response: ResponseTemplate) -> String {
    let source_path = format!("/m.media-amazon.com/images/I/{product_id}.png");
    app.store.serve_path(&source_path, [response]);
    let device = app.register_device().await;
    let analysis = app
        .check_page(&device, &TestPage::new(product_id, "50.00"))
        .await;
    analysis["product"]["imageUrl"].as_str().unwrap().to_owned()
}

async fn get_image(app: &TestApp, path: &str) -> reqwest::Response {
    let client = app.create_unregistered_client();
    let request = client.build_anonymous_request(Method::GET, path);
    request.send().await.unwrap()
}

async fn count_downloads(app: &TestApp) -> usize {
    app.store.list_requests("/images/").await.len()
}

#[sqlx::test]
async fn a_report_does_not_download_the_image(pool: PgPool) {
    let app = TestApp::start(pool).await;

    check_with_image(&app, KETTLE, build_png_response(100)).await;

    assert_eq!(count_downloads(&app).await, 0);
}

#[sqlx::test]
async fn simultaneous_requests_share_one_download(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = check_with_image(&app, KETTLE, build_png_response(100)).await;

    let responses = join_all((0..5).map(|_| get_image(&app, &path))).await;

    for response in responses {
        assert_eq!(response.headers()["content-type"], "image/png");
        assert_eq!(response.bytes().await.unwrap(), build_png(100));
    }
    assert_eq!(count_downloads(&app).await, 1);
}

#[sqlx::test]
async fn a_missing_file_is_downloaded_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let path = check_with_image(&app, KETTLE, build_png_response(100)).await;
    get_image(&app, &path).await;

    fs::remove_dir_all(&app.image_directory).unwrap();

    assert_eq!(get_image(&app, &path).await.status(), 200);
    assert_eq!(count_downloads(&app).await, 2);
}

#[sqlx::test]
async fn evicts_only_its_own_files_to_stay_within_the_limit(pool: PgPool) {
    let app = TestApp::start_with_flags(pool, &["--image-cache-megabytes=1"]).await;
    let foreign_file = app.image_directory.path().join("notes.png");
    fs::write(&foreign_file, "").unwrap();

    for index in 0..4 {
        let image = build_png_response(400_000);
        let path = check_with_image(&app, &format!("B0PRODUCT{index}"), image).await;
        assert_eq!(get_image(&app, &path).await.status(), 200);
    }

    let entries = fs::read_dir(&app.image_directory).unwrap();
    let sizes = entries.map(|entry| entry.unwrap().metadata().unwrap().len());
    assert_eq!(sizes.sum::<u64>(), 800_000);
    assert!(foreign_file.exists());
}

#[sqlx::test]
async fn an_unusable_image_is_a_problem_and_is_not_cached(pool: PgPool) {
    let (app, device) = TestApp::start_with_device(pool).await;

    for (response, status, code) in [
        (
            build_png_response(storefront::MAX_IMAGE_BYTES + 1),
            404,
            "notFound",
        ),
        (build_html_response("<html></html>"), 404, "notFound"),
        (ResponseTemplate::new(500), 503, "storefrontUnavailable"),
    ] {
        let path = check_with_image(&app, KETTLE, response).await;
        device.get(&path).await.assert_problem(status, code);
    }
    assert_eq!(fs::read_dir(&app.image_directory).unwrap().count(), 0);
}

#[sqlx::test]
async fn only_a_products_image_can_be_requested(pool: PgPool) {
    let (_app, device) = TestApp::start_with_device(pool).await;

    let unknown = device.get(&format!("/images/{}", Uuid::new_v4())).await;
    let malformed = device.get("/images/..%2FCargo.toml").await;

    unknown.assert_problem(404, "notFound");
    malformed.assert_problem(400, "invalidRequest");
}
