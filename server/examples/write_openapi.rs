//! Rewrites `openapi.json` from the handlers.

fn main() -> anyhow::Result<()> {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    std::fs::write(path, giftwink_server::openapi::render_document()?)?;
    Ok(())
}
