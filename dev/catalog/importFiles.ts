import { buildPriceHistory, buildReviews } from './history';
import type { DemoProduct } from './types';

/** A product page shows this many reviews. A product with more has an imported history. */
export const PAGE_REVIEW_COUNT = 10;

/** Returns the product's history as Amazon Reviews 2023 JSON Lines, or '' if it has none. */
export function formatReviewFile(product: DemoProduct): string {
  const reviews = buildReviews(product);
  if (reviews.length <= PAGE_REVIEW_COUNT) {
    return '';
  }
  return reviews
    .map((review) => ({
      asin: product.productId,
      user_id: review.reviewerId,
      rating: review.stars,
      title: review.title,
      text: review.text,
      timestamp: Date.parse(review.date),
      helpful_vote: review.helpfulVotes,
      verified_purchase: review.verifiedPurchase,
    }))
    .map((row) => `${JSON.stringify(row)}\n`)
    .join('');
}

/** Returns the product's price history as CSV, or '' if it has none. */
export function formatPriceFile(product: DemoProduct): string {
  const rows = buildPriceHistory(product).map(({ date, price }) => `${date},${price}\n`);
  return rows.length === 0 ? '' : `date,price\n${rows.join('')}`;
}
