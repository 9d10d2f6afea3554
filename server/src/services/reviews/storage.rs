//! Adds reviews from pages and from imports without duplicates.

use analysis::compute_text_fingerprint;
use chrono::NaiveDate;
use sqlx::PgTransaction;
use storefront::ProductKey;

use super::deduplication::{KnownReviews, Origin, ReviewContent, ReviewDetails};
use crate::database::{AdvisoryLock, collect_column};
use crate::services::products::split_keys;

/// Products share this many locks, so a batch of any size stays within PostgreSQL's lock table.
const LOCK_COUNT: i32 = 64;

pub struct NewReview {
    pub product: ProductKey,
    /// The store's review ID. Imported reviews have none.
    pub storefront_id: Option<String>,
    /// From `storefront::hash_reviewer_id`.
    pub reviewer_id: Option<String>,
    /// From 1 to 5.
    pub stars: u8,
    pub date: NaiveDate,
    pub title: String,
    pub text: String,
    pub helpful_votes: u32,
    pub verified_purchase: bool,
}

impl NewReview {
    pub fn from_page(product: &ProductKey, review: &storefront::Review) -> Self {
        Self {
            product: product.clone(),
            storefront_id: Some(review.id.clone()),
            reviewer_id: review.reviewer_id.clone(),
            stars: review.stars,
            date: review.date,
            title: review.title.clone(),
            text: review.text.clone(),
            helpful_votes: review.helpful_votes,
            verified_purchase: review.verified_purchase,
        }
    }

    fn to_content(&self) -> ReviewContent<'_> {
        ReviewContent {
            product: &self.product,
            date: self.date,
            stars: self.stars,
            text_fingerprint: compute_text_fingerprint(&self.text),
        }
    }

    fn to_details(&self) -> ReviewDetails {
        ReviewDetails {
            storefront_id: self.storefront_id.clone(),
            reviewer_id: self.reviewer_id.clone(),
            helpful_votes: self.helpful_votes.try_into().unwrap_or(i32::MAX),
            verified_purchase: self.verified_purchase,
        }
    }
}

/// Stores the reviews, which can belong to any number of products, with a constant number of
/// queries. Returns how many were new; the others repeat a stored review or one in the same batch.
///
/// Other writers of these products' reviews wait until `transaction` ends.
pub async fn store_reviews(
    transaction: &mut PgTransaction<'_>,
    reviews: &[NewReview],
) -> sqlx::Result<usize> {
    if reviews.is_empty() {
        return Ok(0);
    }
    let contents: Vec<_> = reviews.iter().map(NewReview::to_content).collect();
    lock_products(transaction, reviews).await?;
    let mut known_reviews = load_candidates(transaction, &contents).await?;
    for (index, review) in reviews.iter().enumerate() {
        known_reviews.add_incoming(contents[index], index, review.to_details());
    }

    let (mut insertions, mut updates) = (Vec::new(), Vec::new());
    for known in known_reviews.into_reviews() {
        match known.origin {
            Origin::Incoming { index } => insertions.push((index, known.details)),
            Origin::Stored { id, is_changed } if is_changed => updates.push((id, known.details)),
            Origin::Stored { .. } => {}
        }
    }
    insertions.sort_unstable_by_key(|(index, _)| *index);
    insert_reviews(transaction, reviews, &contents, &insertions).await?;
    update_details(transaction, &updates).await?;
    mark_superseded(transaction, reviews, &contents).await?;
    Ok(insertions.len())
}

async fn lock_products(
    transaction: &mut PgTransaction<'_>,
    reviews: &[NewReview],
) -> sqlx::Result<()> {
    // Taking the locks in ascending order prevents deadlocks.
    sqlx::query!(
        "SELECT FROM (SELECT DISTINCT abs(hashtext(product_id) % $2) AS lock_id
                      FROM unnest($3::text[]) AS product_id ORDER BY lock_id) AS locks,
             pg_advisory_xact_lock($1, lock_id)",
        AdvisoryLock::ReviewStorage as i32,
        LOCK_COUNT,
        &collect_column(reviews, |review| review.product.id.as_str()) as &[&str],
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

async fn load_candidates<'a>(
    transaction: &mut PgTransaction<'_>,
    contents: &[ReviewContent<'a>],
) -> sqlx::Result<KnownReviews<'a>> {
    let (marketplaces, product_ids) = split_keys(contents.iter().map(|content| content.product));
    // OFFSET 0 forces one index lookup per content. A hash join would scan the whole table for
    // every batch of an import.
    let rows = sqlx::query!(
        r#"SELECT content.index AS "index!", id, storefront_id, reviewer_id, helpful_votes,
               verified_purchase
           FROM (SELECT marketplace, product_id, date, text_fingerprint, stars,
                     min(position) - 1 AS index
                 FROM unnest($1::text[], $2::text[], $3::date[], $4::bigint[], $5::smallint[])
                     WITH ORDINALITY
                     AS incoming (marketplace, product_id, date, text_fingerprint, stars, position)
                 GROUP BY 1, 2, 3, 4, 5) AS content
           CROSS JOIN LATERAL (
               SELECT * FROM reviews
               WHERE (marketplace, product_id, date, text_fingerprint, stars) = (content.marketplace,
                   content.product_id, content.date, content.text_fingerprint, content.stars)
               OFFSET 0
           ) AS review
           ORDER BY id"#,
        &marketplaces as &[&str],
        &product_ids as &[&str],
        &collect_column(contents, |content| content.date),
        &collect_column(contents, |content| content.text_fingerprint),
        &collect_column(contents, |content| i16::from(content.stars)),
    )
    .fetch_all(&mut **transaction)
    .await?;

    let mut known_reviews = KnownReviews::default();
    for row in rows {
        let details = ReviewDetails {
            storefront_id: row.storefront_id,
            reviewer_id: row.reviewer_id,
            helpful_votes: row.helpful_votes,
            verified_purchase: row.verified_purchase,
        };
        known_reviews.add_stored(contents[row.index as usize], row.id, details);
    }
    Ok(known_reviews)
}

/// Each of `rows` is an index into `reviews` and `contents`, with that review's merged details.
async fn insert_reviews(
    transaction: &mut PgTransaction<'_>,
    reviews: &[NewReview],
    contents: &[ReviewContent<'_>],
    rows: &[(usize, ReviewDetails)],
) -> sqlx::Result<()> {
    if rows.is_empty() {
        return Ok(());
    }
    let reviews = collect_column(rows, |(index, _)| &reviews[*index]);
    let (marketplaces, product_ids) = split_keys(reviews.iter().map(|review| &review.product));
    sqlx::query!(
        "INSERT INTO reviews (
             marketplace, product_id, stars, date, title, text, text_fingerprint, storefront_id,
             reviewer_id, helpful_votes, verified_purchase)
         SELECT * FROM unnest(
             $1::text[], $2::text[], $3::smallint[], $4::date[], $5::text[], $6::text[],
             $7::bigint[], $8::text[], $9::text[], $10::integer[], $11::boolean[])",
        &marketplaces as &[&str],
        &product_ids as &[&str],
        &collect_column(&reviews, |review| i16::from(review.stars)),
        &collect_column(&reviews, |review| review.date),
        &collect_column(&reviews, |review| review.title.as_str()) as &[&str],
        &collect_column(&reviews, |review| review.text.as_str()) as &[&str],
        &collect_column(rows, |(index, _)| contents[*index].text_fingerprint),
        &collect_column(rows, |(_, details)| details.storefront_id.as_deref()) as _,
        &collect_column(rows, |(_, details)| details.reviewer_id.as_deref()) as _,
        &collect_column(rows, |(_, details)| details.helpful_votes),
        &collect_column(rows, |(_, details)| details.verified_purchase),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

async fn update_details(
    transaction: &mut PgTransaction<'_>,
    rows: &[(i64, ReviewDetails)],
) -> sqlx::Result<()> {
    if rows.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE reviews SET
             storefront_id = merged.storefront_id, reviewer_id = merged.reviewer_id,
             helpful_votes = merged.helpful_votes, verified_purchase = merged.verified_purchase
         FROM unnest($1::bigint[], $2::text[], $3::text[], $4::integer[], $5::boolean[])
             AS merged (id, storefront_id, reviewer_id, helpful_votes, verified_purchase)
         WHERE reviews.id = merged.id",
        &collect_column(rows, |(id, _)| *id),
        &collect_column(rows, |(_, details)| details.storefront_id.as_deref()) as _,
        &collect_column(rows, |(_, details)| details.reviewer_id.as_deref()) as _,
        &collect_column(rows, |(_, details)| details.helpful_votes),
        &collect_column(rows, |(_, details)| details.verified_purchase),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Of the rows that share a store review ID, keeps current only the version that the page shows.
async fn mark_superseded(
    transaction: &mut PgTransaction<'_>,
    reviews: &[NewReview],
    contents: &[ReviewContent<'_>],
) -> sqlx::Result<()> {
    let (storefront_ids, contents): (Vec<&str>, Vec<&ReviewContent>) = (reviews.iter())
        .zip(contents)
        .filter_map(|(review, content)| Some((review.storefront_id.as_deref()?, content)))
        .unzip();
    if storefront_ids.is_empty() {
        return Ok(());
    }
    let (marketplaces, product_ids) = split_keys(contents.iter().map(|content| content.product));
    sqlx::query!(
        "UPDATE reviews AS stored SET is_superseded = NOT is_superseded
         FROM unnest($1::text[], $2::text[], $3::text[], $4::date[], $5::bigint[], $6::smallint[])
             AS shown (marketplace, product_id, storefront_id, date, text_fingerprint, stars)
         WHERE (stored.marketplace, stored.product_id, stored.storefront_id)
                 = (shown.marketplace, shown.product_id, shown.storefront_id)
             AND is_superseded = ((stored.date, stored.text_fingerprint, stored.stars)
                 = (shown.date, shown.text_fingerprint, shown.stars))",
        &marketplaces as &[&str],
        &product_ids as &[&str],
        &storefront_ids as &[&str],
        &collect_column(&contents, |content| content.date),
        &collect_column(&contents, |content| content.text_fingerprint),
        &collect_column(&contents, |content| i16::from(content.stars)),
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
