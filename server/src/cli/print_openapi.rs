use crate::routes::build_openapi;

pub fn run() -> anyhow::Result<()> {
    super::print_json(&build_openapi())
}
