//! Progress, rejected rows and final counts for the commands that read rows from a file.

use std::fs::File;
use std::io::{Write, stderr, stdout};
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use imports::ReadError;
use indicatif::{ProgressBar, ProgressBarIter, ProgressFinish, ProgressStyle};

pub struct InputFile {
    path: PathBuf,
    progress: ProgressBar,
    accepted_count: u64,
    rejected_count: u64,
    read_error: Option<ReadError>,
}

impl InputFile {
    /// Also returns the file, whose reads advance a progress bar if stderr is a terminal.
    pub fn open(path: &Path) -> anyhow::Result<(Self, ProgressBarIter<File>)> {
        let file = File::open(path).with_context(|| describe_failure(path))?;
        let style = ProgressStyle::with_template("{wide_bar} {bytes}/{total_bytes}, {eta} left")?;
        let progress = ProgressBar::new(file.metadata()?.len())
            .with_style(style)
            .with_finish(ProgressFinish::AndClear);
        let source = progress.wrap_read(file);
        let input = Self {
            path: path.to_owned(),
            progress,
            accepted_count: 0,
            rejected_count: 0,
            read_error: None,
        };
        Ok((input, source))
    }

    pub fn describe_failure(&self) -> String {
        describe_failure(&self.path)
    }

    /// Returns a valid row, names a rejected one on stderr, and keeps a read error for `finish`.
    pub fn accept_row<T>(&mut self, row: Result<T, ReadError>) -> Option<T> {
        match row {
            Ok(row) => {
                self.accepted_count += 1;
                return Some(row);
            }
            Err(ReadError::Row(error)) => {
                self.rejected_count += 1;
                // A closed stderr must not stop an import.
                let _ = self.progress.suspend(|| writeln!(stderr(), "{error}"));
            }
            Err(error) => self.read_error = Some(error),
        }
        None
    }

    /// Fails if the file could not be read to its end, or if every row was rejected.
    pub fn finish(self) -> anyhow::Result<()> {
        self.progress.finish_and_clear();
        if let Some(error) = self.read_error {
            return Err(error).context(describe_failure(&self.path));
        }
        let has_only_rejected_rows = self.accepted_count == 0 && self.rejected_count > 0;
        ensure!(
            !has_only_rejected_rows,
            "{} has no valid row",
            self.path.display()
        );
        Ok(())
    }

    /// Prints the counts, then does as `finish`. Every other accepted row is a duplicate.
    pub fn finish_import(self, imported_count: u64, gap_count: u64) -> anyhow::Result<()> {
        self.progress.finish_and_clear();
        let duplicate_count = self.accepted_count - imported_count - gap_count;
        let mut counts = format!(
            "imported {imported_count}, duplicate {duplicate_count}, rejected {}",
            self.rejected_count
        );
        if gap_count > 0 {
            counts += &format!(", without a price {gap_count}");
        }
        writeln!(stdout(), "{counts}")?;
        let has_rows = self.accepted_count + self.rejected_count > 0;
        ensure!(
            has_rows || self.read_error.is_some(),
            "{} has no rows",
            self.path.display()
        );
        self.finish()
    }
}

fn describe_failure(path: &Path) -> String {
    format!("cannot read {}", path.display())
}
