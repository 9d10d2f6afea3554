use std::collections::{HashMap, VecDeque};
use std::sync::{Arc, Mutex};

use wiremock::matchers::any;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::TestPage;

pub const ROBOT_CHECK_HTML: &str =
    r#"<html><body><form action="/errors/validateCaptcha"></form></body></html>"#;

pub fn build_html_response(html: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_raw(html, "text/html")
}

/// The store behind `STOREFRONT_GATEWAY_URL`. A path without responses gives 404.
pub struct MockStore {
    server: MockServer,
    responses: Arc<Mutex<HashMap<String, VecDeque<ResponseTemplate>>>>,
}

impl MockStore {
    pub async fn start() -> Self {
        let store = Self {
            server: MockServer::builder().start().await,
            responses: Arc::default(),
        };
        let responses = store.responses.clone();
        let respond =
            move |request: &Request| match responses.lock().unwrap().get_mut(request.url.path()) {
                Some(queue) if queue.len() > 1 => queue.pop_front().unwrap(),
                Some(queue) => queue[0].clone(),
                None => ResponseTemplate::new(404),
            };
        let mock = Mock::given(any()).respond_with(respond);
        mock.mount(&store.server).await;
        store
    }

    pub fn get_url(&self) -> String {
        self.server.uri()
    }

    /// Serves `responses` in order, and then repeats the last one.
    pub fn serve_path(&self, path: &str, responses: impl Into<VecDeque<ResponseTemplate>>) {
        let mut paths = self.responses.lock().unwrap();
        paths.insert(path.to_owned(), responses.into());
    }

    pub fn serve_product(&self, id: &str, responses: impl Into<VecDeque<ResponseTemplate>>) {
        self.serve_path(&format!("/www.amazon.com/dp/{id}"), responses);
    }

    pub fn serve_page(&self, page: &TestPage) {
        self.serve_product(&page.id, [build_html_response(&page.to_html())]);
    }

    /// Serves one page per price, in order.
    pub fn serve_prices(&self, id: &str, prices: &[&str]) {
        let pages = prices.iter().map(|price| TestPage::new(id, price));
        let responses = pages.map(|page| build_html_response(&page.to_html()));
        self.serve_product(id, Vec::from_iter(responses));
    }

    /// Returns the requested paths that contain `fragment`, in request order.
    pub async fn list_requests(&self, fragment: &str) -> Vec<String> {
        let requests = self.server.received_requests().await.unwrap();
        let paths = requests.iter().map(|request| request.url.path().to_owned());
        paths.filter(|path| path.contains(fragment)).collect()
    }

    pub async fn count_page_requests(&self) -> usize {
        self.list_requests("/dp/").await.len()
    }
}
