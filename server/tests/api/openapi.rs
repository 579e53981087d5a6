#[test]
fn openapi_json_matches_the_handlers() {
    let generated = giftwink_server::openapi::render_document().unwrap();

    assert!(
        generated == include_str!("../../openapi.json"),
        "openapi.json is stale: run `cargo run --example write_openapi`",
    );
}
