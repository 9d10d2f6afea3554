use std::path::PathBuf;

use anyhow::{Context, bail};
use clap::Args;
use storefront::{Marketplace, Page, parse_page};

#[derive(Args)]
pub struct Arguments {
    /// The marketplace that served the page, such as US or DE.
    #[arg(long, default_value = "US")]
    marketplace: Marketplace,
    /// A saved HTML page.
    file: PathBuf,
}

pub fn run(arguments: Arguments) -> anyhow::Result<()> {
    let file_name = arguments.file.display();
    let bytes =
        std::fs::read(&arguments.file).with_context(|| format!("cannot read {file_name}"))?;
    match parse_page(&String::from_utf8_lossy(&bytes), arguments.marketplace) {
        Page::Unreadable(reason) => bail!("cannot parse {file_name}: {reason}"),
        page => super::print_json(&page),
    }
}
