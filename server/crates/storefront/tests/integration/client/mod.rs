//! Every client here has a loopback gateway, so no request can reach another host.

mod images;
mod product_pages;
mod robots;
mod short_links;

use storefront::{Client, ClientConfig, FetchError, Marketplace, ProductKey, ProductPage};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{method, path},
};

use crate::fixtures::build_product_page;

const PAGE_PATH: &str = "/www.amazon.de/dp/B0TEST0001";
const ROBOTS_PATH: &str = "/www.amazon.de/robots.txt";

/// Answers 404 on every path that has no mounted response.
struct MockStore {
    server: MockServer,
    client: Client,
}

impl MockStore {
    async fn start() -> Self {
        let server = MockServer::start().await;
        let client = Client::new(build_config(&server.uri())).unwrap();
        Self { server, client }
    }

    async fn start_with(request_path: &str, response: ResponseTemplate) -> Self {
        let store = Self::start().await;
        store.mount_response(request_path, response).await;
        store
    }

    async fn mount_response(&self, request_path: &str, response: ResponseTemplate) {
        Mock::given(method("GET"))
            .and(path(request_path))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }

    async fn fetch_page(&self) -> Result<ProductPage, FetchError> {
        self.client.fetch_product_page(&build_key()).await
    }

    /// Returns the path and query of each received request.
    async fn list_requests(&self) -> Vec<String> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .map(|request| request.url[url::Position::BeforePath..].to_owned())
            .collect()
    }
}

fn build_config(gateway_url: &str) -> ClientConfig {
    ClientConfig {
        gateway_url: Some(gateway_url.parse().unwrap()),
        ..ClientConfig::default()
    }
}

fn build_key() -> ProductKey {
    ProductKey {
        marketplace: Marketplace::De,
        id: "B0TEST0001".parse().unwrap(),
    }
}

fn build_response(status: u16, body: &str) -> ResponseTemplate {
    ResponseTemplate::new(status).set_body_string(body)
}

fn build_page_response() -> ResponseTemplate {
    build_response(200, &build_product_page(""))
}

fn build_redirect(location: &str) -> ResponseTemplate {
    ResponseTemplate::new(302).insert_header("location", location)
}
