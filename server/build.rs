fn main() {
    // `embed_migrations!` does not notice an added migration directory by itself.
    println!("cargo:rerun-if-changed=migrations");
}
