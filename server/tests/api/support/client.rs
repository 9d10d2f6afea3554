use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::build_url;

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
        // Loading root certificates is slow, and the tests use plain HTTP.
        let builder = reqwest::Client::builder().no_proxy().tls_certs_only([]);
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

    pub async fn request_check(&self, product_id: &str) -> ApiResponse {
        let body = json!({"url": build_url(product_id)});
        self.post("/analyses", body).await
    }

    pub async fn request_refresh(&self, product_id: &str) -> ApiResponse {
        let body = json!({"url": build_url(product_id), "refresh": true});
        self.post("/analyses", body).await
    }

    pub async fn get_analysis(&self, reference: &Value) -> Value {
        let path = format!("/analyses/{}", reference["id"].as_str().unwrap());
        self.get(&path).await.expect_status(200)
    }

    /// Reads `/products/{product_id}/{resource}`, which must succeed.
    pub async fn get_product_resource(&self, product_id: &str, resource: &str) -> Value {
        let path = format!("/products/{product_id}/{resource}");
        self.get(&path).await.expect_status(200)
    }

    pub async fn save_alert(&self, product_id: &str, target: impl Into<Value>) -> ApiResponse {
        let request = self.build_request(Method::PUT, &format!("/alerts/{product_id}"));
        ApiResponse::receive(request.json(&json!({"targetPrice": target.into()}))).await
    }

    pub async fn list_alerts(&self) -> Value {
        self.get("/alerts").await.expect_status(200)
    }

    pub async fn list_notifications(&self) -> Value {
        self.get("/notifications").await.expect_status(200)
    }

    pub async fn acknowledge_notification(&self, notification: &Value) {
        let path = format!("/notifications/{}", notification["id"].as_str().unwrap());
        self.delete(&path).await.expect_status(204);
    }

    pub async fn set_push_token(&self, token: Option<&str>) {
        let response = self.patch("/devices/me", json!({"pushToken": token})).await;
        response.expect_status(200);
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
