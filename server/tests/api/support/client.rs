use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

/// Sends requests as one device.
#[derive(Clone)]
pub struct ApiClient {
    pub base_url: String,
    pub device_id: Uuid,
    http: reqwest::Client,
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` for an empty body.
    pub body: Value,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        let builder = reqwest::Client::builder().no_proxy();
        Self {
            base_url,
            device_id: Uuid::new_v4(),
            http: builder.build().unwrap(),
        }
    }

    pub fn build_anonymous_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http.request(method, self.base_url.clone() + path)
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.build_anonymous_request(method, path)
            .header("X-Device-Id", self.device_id.to_string())
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::receive(self.build_request(Method::DELETE, path)).await
    }
}

impl ApiResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await.unwrap();
        let body = match bytes.is_empty() {
            true => Value::Null,
            false => serde_json::from_slice(&bytes).unwrap(),
        };
        Self {
            status,
            headers,
            body,
        }
    }

    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, status: u16) -> Value {
        assert_eq!(self.status, status, "body: {}", self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_problem(&self, status: u16, code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code))
        );
        assert_eq!(self.body["status"], status);
        assert_eq!(self.headers["content-type"], "application/problem+json");
    }

    pub fn get_retry_after(&self) -> u32 {
        let header = self.headers["retry-after"].to_str().unwrap();
        header.parse().unwrap()
    }
}
