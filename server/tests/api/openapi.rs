use fairstar::routes::build_openapi;
use serde_json::Value;

#[test]
fn committed_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    assert!(
        committed == serde_json::to_value(build_openapi()).unwrap(),
        "openapi.json is out of date; run `cargo run -- print-openapi > openapi.json`"
    );
}
