fn main() {
    // `sqlx::migrate!` embeds this directory, and a new file in it changes no Rust source.
    println!("cargo::rerun-if-changed=migrations");

    // The query macros read `.sqlx/` instead of connecting to DATABASE_URL. Setting the default
    // here makes it independent of the working directory; `cargo sqlx prepare` overrides it.
    println!("cargo::rerun-if-env-changed=SQLX_OFFLINE");
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo::rustc-env=SQLX_OFFLINE=true");
    }
}
