//! Reads the files of the data directory.

use std::fs::{self, File};
use std::io::{BufReader, Read};
use std::path::{Path, PathBuf};

use anyhow::{Context, Result, ensure};
use flate2::read::MultiGzDecoder;
use serde::Deserialize;
use serde::de::DeserializeOwned;

/// A row of a file under `ai-text/`.
#[derive(Deserialize)]
pub struct LabelledText {
    pub text: String,
    pub label: Label,
    pub generator: String,
    pub stars: Option<u8>,
    /// A human review and the machine reviews that were generated from it share a group.
    pub group_id: String,
}

#[derive(Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Label {
    Human,
    Machine,
}

/// Lists the files of `directory` in name order.
pub fn list_files(directory: &Path) -> Result<Vec<PathBuf>> {
    let mut paths = fs::read_dir(directory)
        .and_then(|entries| {
            entries
                .map(|entry| Ok(entry?.path()))
                .collect::<Result<Vec<_>, _>>()
        })
        .with_context(|| format!("cannot list {}", directory.display()))?;
    ensure!(!paths.is_empty(), "{} has no files", directory.display());
    paths.sort();
    Ok(paths)
}

/// Returns the file name without any extension.
pub fn get_base_name(path: &Path) -> String {
    path.file_prefix()
        .unwrap_or_default()
        .to_string_lossy()
        .into_owned()
}

pub fn open_file(path: &Path) -> Result<File> {
    File::open(path).with_context(|| format!("cannot open {}", path.display()))
}

/// Reads JSON Lines, gzipped if the name ends in `.gz`.
pub fn read_json_lines<T: DeserializeOwned>(path: &Path) -> Result<Vec<T>> {
    let mut source: Box<dyn Read> = Box::new(open_file(path)?);
    if path.extension().is_some_and(|extension| extension == "gz") {
        source = Box::new(MultiGzDecoder::new(source));
    }
    serde_json::Deserializer::from_reader(BufReader::new(source))
        .into_iter()
        .collect::<Result<_, _>>()
        .with_context(|| format!("cannot read {}", path.display()))
}
