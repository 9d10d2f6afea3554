//! The disk cache of product images. An image is downloaded when it is first requested, so no
//! report waits for one, and again whenever its file is missing.

use std::io;
use std::path::{Path, PathBuf};

use anyhow::Context;
use sqlx::PgPool;
use storefront::{FetchError, Image, ImageFormat};
use tokio::fs;
use tokio::sync::Mutex;
use tokio::time::{Duration, timeout};
use uuid::Uuid;

use super::error::{ApiError, ApiResult};
use super::storefront_access::Storefront;
use crate::config::ServerConfig;

const BYTES_PER_MEGABYTE: u64 = 1024 * 1024;
const DOWNLOAD_LOCK_COUNT: usize = 16;
/// Includes the wait for the download lock.
const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(10);
/// Eviction frees more than is needed, so that the directory is rarely scanned.
const PERCENT_KEPT_BY_EVICTION: u64 = 90;

pub fn derive_image_id(source_url: &str) -> Uuid {
    Uuid::new_v5(&Uuid::NAMESPACE_URL, source_url.as_bytes())
}

pub struct ImageCache {
    directory: PathBuf,
    max_bytes: u64,
    /// `None` until the directory has been scanned.
    used_bytes: Mutex<Option<u64>>,
    /// An image's ID selects its lock. This bounds the simultaneous downloads, and simultaneous
    /// requests for one image share one.
    download_locks: [Mutex<()>; DOWNLOAD_LOCK_COUNT],
}

impl ImageCache {
    pub fn new(config: &ServerConfig) -> Self {
        Self {
            directory: config.image_cache_directory.clone(),
            max_bytes: u64::from(config.image_cache_megabytes) * BYTES_PER_MEGABYTE,
            used_bytes: Mutex::default(),
            download_locks: Default::default(),
        }
    }

    /// Returns the path of the image's file.
    pub async fn load_image(
        &self,
        pool: &PgPool,
        storefront: &Storefront,
        image_id: Uuid,
    ) -> ApiResult<PathBuf> {
        if let Some(path) = self.find_file(image_id).await {
            return Ok(path);
        }
        let source_url = sqlx::query_scalar!(
            "SELECT image_source_url FROM products WHERE image_id = $1 LIMIT 1",
            image_id,
        )
        .fetch_optional(pool)
        .await?
        .flatten()
        .ok_or(ApiError::NotFound)?;
        let download = self.download_image(storefront, image_id, &source_url);
        timeout(DOWNLOAD_TIMEOUT, download)
            .await
            .unwrap_or(Err(ApiError::StorefrontUnavailable))
    }

    async fn download_image(
        &self,
        storefront: &Storefront,
        image_id: Uuid,
        source_url: &str,
    ) -> ApiResult<PathBuf> {
        let lock_index = usize::from(image_id.as_bytes()[0]) % DOWNLOAD_LOCK_COUNT;
        let _guard = self.download_locks[lock_index].lock().await;
        if let Some(path) = self.find_file(image_id).await {
            return Ok(path);
        }
        let image = storefront.fetch_image(source_url).await.map_err(|error| {
            tracing::warn!(source_url, %error, "cannot download an image");
            if error.is_retryable() || matches!(error, FetchError::Blocked(_)) {
                ApiError::StorefrontUnavailable
            } else {
                ApiError::NotFound
            }
        })?;
        let path = self.write_file(image_id, &image).await;
        Ok(path.context("cannot write to IMAGE_CACHE_DIRECTORY")?)
    }

    fn build_path(&self, image_id: Uuid, extension: &str) -> PathBuf {
        self.directory.join(format!("{image_id}.{extension}"))
    }

    async fn find_file(&self, image_id: Uuid) -> Option<PathBuf> {
        for format in ImageFormat::ALL {
            let path = self.build_path(image_id, format.extension());
            if fs::metadata(&path).await.is_ok() {
                return Some(path);
            }
        }
        None
    }

    async fn write_file(&self, image_id: Uuid, image: &Image) -> io::Result<PathBuf> {
        fs::create_dir_all(&self.directory).await?;
        self.reserve_space(image.bytes.len() as u64).await?;
        // The rename is atomic, so no request reads a partial file.
        let partial_path = self.build_path(Uuid::new_v4(), "partial");
        let path = self.build_path(image_id, image.format.extension());
        fs::write(&partial_path, &image.bytes).await?;
        fs::rename(partial_path, &path).await?;
        Ok(path)
    }

    async fn reserve_space(&self, byte_count: u64) -> io::Result<()> {
        let mut used_bytes = self.used_bytes.lock().await;
        let kept_bytes = match *used_bytes {
            Some(used) if used + byte_count <= self.max_bytes => used,
            _ => {
                let target = self.max_bytes * PERCENT_KEPT_BY_EVICTION / 100;
                evict_oldest_files(&self.directory, target.saturating_sub(byte_count)).await?
            }
        };
        *used_bytes = Some(kept_bytes + byte_count);
        Ok(())
    }
}

/// Deletes the oldest cache files until at most `max_bytes` remain, and returns the remaining size.
/// Files whose name is not a UUID are not ours and stay.
async fn evict_oldest_files(directory: &Path, max_bytes: u64) -> io::Result<u64> {
    let mut files = Vec::new();
    let mut entries = fs::read_dir(directory).await?;
    while let Some(entry) = entries.next_entry().await? {
        let path = entry.path();
        let stem = path.file_stem().unwrap_or_default();
        if Uuid::try_parse_ascii(stem.as_encoded_bytes()).is_ok()
            && let Ok(metadata) = entry.metadata().await
        {
            files.push((metadata.modified()?, metadata.len(), path));
        }
    }
    files.sort();

    let mut used_bytes = files.iter().map(|(_, size, _)| size).sum();
    for (_, size, path) in files {
        if used_bytes <= max_bytes {
            break;
        }
        match fs::remove_file(path).await {
            Err(error) if error.kind() != io::ErrorKind::NotFound => return Err(error),
            _ => used_bytes -= size,
        }
    }
    Ok(used_bytes)
}
