fn main() {
    // `sqlx::migrate!` embeds the directory but cannot detect a new file in it.
    println!("cargo:rerun-if-changed=migrations");
    // The query macros read the committed .sqlx directory, so a build needs no database even when
    // DATABASE_URL is set. `cargo sqlx prepare` sets the variable to false.
    println!("cargo:rerun-if-env-changed=SQLX_OFFLINE");
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo:rustc-env=SQLX_OFFLINE=true");
    }
}
