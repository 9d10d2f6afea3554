//! Small fictional pages in the store's markup.

use chrono::{Days, NaiveDate, Utc};
use fairstar::services::reviews::NewReview;
use storefront::hash_reviewer_id;

use super::build_key;

#[derive(Clone)]
pub struct TestPage {
    pub id: String,
    /// As displayed, such as `$50.00`.
    pub price: Option<String>,
    pub list_price: Option<&'static str>,
    pub is_used: bool,
    pub reviews: Vec<TestReview>,
    pub extra_html: &'static str,
}

#[derive(Clone)]
pub struct TestReview {
    pub id: String,
    pub reviewer: Option<String>,
    pub stars: u8,
    pub date: NaiveDate,
    pub text: String,
    pub helpful_votes: u32,
}

pub fn get_past_date(day_count: u64) -> NaiveDate {
    Utc::now().date_naive() - Days::new(day_count)
}

/// Five-star reviews that no detector flags: short, distinct, and three days apart.
pub fn build_reviews(indexes: std::ops::Range<u32>) -> Vec<TestReview> {
    indexes
        .map(|index| TestReview {
            id: format!("R{index}"),
            reviewer: Some(format!("amzn1.account.REVIEWER{index}")),
            stars: 5,
            date: get_past_date(100 + 3 * u64::from(index)),
            text: format!("Cup number {index} was fine."),
            helpful_votes: 0,
        })
        .collect()
}

impl TestPage {
    /// A page with a new offer at `price` dollars and no reviews.
    pub fn new(id: &str, price: &str) -> Self {
        Self {
            id: id.to_owned(),
            price: Some(format!("${price}")),
            list_price: None,
            is_used: false,
            reviews: Vec::new(),
            extra_html: "",
        }
    }

    pub fn with_reviews(self, reviews: Vec<TestReview>) -> Self {
        Self { reviews, ..self }
    }

    pub fn to_html(&self) -> String {
        let Self { id, extra_html, .. } = self;
        let offer = self.price.as_deref().map(|price| self.render_offer(price));
        let offer = offer.unwrap_or_default();
        let reviews: String = self.reviews.iter().map(TestReview::to_html).collect();
        format!(
            r#"<html lang="en-us"><body><input id="ASIN" value="{id}">
            <span id="productTitle">Product {id}</span>
            <img id="landingImage" src="https://m.media-amazon.com/images/I/{id}.png">
            <span data-hook="rating-out-of-text">4.6 out of 5</span>
            <span data-hook="total-review-count">1,234 global ratings</span>
            {offer}{reviews}{extra_html}</body></html>"#
        )
    }

    fn render_offer(&self, price: &str) -> String {
        let section = if self.is_used {
            "usedOnlyBuybox"
        } else {
            "qualifiedBuybox"
        };
        let price =
            format!(r#"<span class="a-price"><span class="a-offscreen">{price}</span></span>"#);
        let list_price = self.list_price.unwrap_or_default();
        format!(
            r#"<div id="corePriceDisplay_desktop_feature_div">{price}
              <span class="a-price" data-a-strike="true">{list_price}</span></div>
            <div id="buybox"><div id="{section}">
              <div id="corePrice_feature_div">{price}</div></div></div>"#
        )
    }
}

impl TestReview {
    /// The same review as an import would give it: without the store's review ID.
    pub fn to_imported(&self, product_id: &str) -> NewReview {
        NewReview {
            product: build_key(product_id),
            storefront_id: None,
            reviewer_id: self.reviewer.as_deref().map(hash_reviewer_id),
            stars: self.stars,
            date: self.date,
            title: "A review".to_owned(),
            text: self.text.clone(),
            helpful_votes: self.helpful_votes,
            verified_purchase: false,
        }
    }

    fn to_html(&self) -> String {
        let (id, stars, text, votes) = (&self.id, self.stars, &self.text, self.helpful_votes);
        let date = self.date.format("%B %-d, %Y");
        let profile = (self.reviewer.as_ref())
            .map(|reviewer| format!(r#"<a class="a-profile" href="/gp/profile/{reviewer}/"></a>"#))
            .unwrap_or_default();
        format!(
            r#"<div data-hook="review" id="{id}">{profile}
              <i data-hook="review-star-rating" class="a-star-{stars}"></i>
              <h5 data-hook="reviewTitle">A review</h5>
              <span data-hook="review-date">Reviewed in the United States on {date}</span>
              <div data-hook="reviewRichContentContainer">{text}</div>
              <span data-hook="helpful-vote-statement">{votes} people found this helpful</span>
            </div>"#
        )
    }
}
