import { buildReviews } from '../catalog/history';
import {
  BULK_PRODUCTS,
  CAMERA,
  DAYPACK,
  HEADPHONES,
  KETTLE,
  PLANTER,
  POWER_BANK,
  SPEAKER,
} from '../catalog/products';
import type { DemoProduct, DemoReview, ReviewKind } from '../catalog/types';
import { buildCannedReport } from './buildCannedReport';

/** Organic reviews are split into positive (4 or 5 stars) and critical ones. */
type ReviewCategory = Exclude<ReviewKind, 'organic'> | 'positive' | 'critical';

function getCategory({ kind, stars }: DemoReview): ReviewCategory {
  if (kind !== 'organic') {
    return kind;
  }
  return stars >= 4 ? 'positive' : 'critical';
}

function selectReviews(
  product: DemoProduct,
  counts: Partial<Record<ReviewCategory, number>>,
): DemoReview[] {
  const reviews = buildReviews(product);
  return Object.entries(counts).flatMap(([category, count]) =>
    reviews.filter((review) => getCategory(review) === category).slice(0, count),
  );
}

/** B0DEMO0001 at 50.00: authenticity 90, sentiment 80 and trend 50. It has 100 reviews. */
export const SOLID_REPORT = buildCannedReport({
  product: {
    ...HEADPHONES,
    description: 'Solid: 90, 80 and 50 give 79',
    offer: { price: 50, listPrice: 99.99 },
  },
  reviews: selectReviews(HEADPHONES, {
    positive: 72,
    critical: 18,
    copied: 4,
    generated: 1,
    burst: 5,
  }),
  scores: { score: 79, verdict: 'Solid', authenticity: 90, sentiment: 80, trend: 50 },
  redFlags: [
    {
      topic: 'stoppedWorking',
      title: 'Stopped working',
      severity: 'medium',
      pattern: /stopped working|wo(uld)?n't turn on/i,
    },
  ],
});

/** B0DEMO0002 at 20.50, with a 1-year low of 20.00. */
export const GREAT_DEAL_REPORT = buildCannedReport({
  product: {
    ...KETTLE,
    description: 'A great deal: 20.50 against a low of 20.00',
    offer: { price: 20.5, listPrice: 27.95 },
    priceHistory: { steps: { 400: 27.95, 180: 24.95, 160: 27.95, 49: 20, 43: 26.95, 3: 20.5 } },
  },
  reviews: selectReviews(KETTLE, { positive: 36, critical: 4 }),
  scores: { score: 87, verdict: 'Recommended', authenticity: 100, sentiment: 90, trend: 50 },
});

/** B0DEMO0003 at 19.99: 40 reviews, of which 12 are flagged. */
export const FLAGGED_REPORT = buildCannedReport({
  product: { ...POWER_BANK, description: 'Caution: 12 of 40 reviews are flagged' },
  reviews: selectReviews(POWER_BANK, {
    positive: 4,
    critical: 24,
    copied: 4,
    generated: 3,
    burst: 5,
  }),
  scores: { score: 49, verdict: 'Caution', authenticity: 70, sentiment: 14, trend: 50 },
  warnings: ['lowAdjustedRating', 'highSeverityRedFlag', 'highFlaggedShare'],
  redFlags: [
    {
      topic: 'safety',
      title: 'Safety concerns',
      severity: 'high',
      pattern: /swelled|swollen|started smoking|melted|sparked/,
    },
  ],
});

/** B0DEMO0005 at 64.50, the short link's target. It has ten years of prices. */
export const LONG_HISTORY_REPORT = buildCannedReport({
  product: { ...DAYPACK, description: 'Ten years of prices' },
  reviews: selectReviews(DAYPACK, { positive: 45, critical: 5 }),
  scores: { score: 87, verdict: 'Recommended', authenticity: 100, sentiment: 90, trend: 50 },
});

/** B0DEMO0007 at 24.00, with 4 reviews. */
export const LIMITED_REVIEWS_REPORT = buildCannedReport({
  product: PLANTER,
  reviews: buildReviews(PLANTER),
  scores: { score: 90, verdict: 'Caution', authenticity: 100, sentiment: 100, trend: 50 },
});

/** B0DEMO0008 at 29.99, with one price point. */
export const NO_REVIEWS_REPORT = buildCannedReport({ product: SPEAKER });

/** B0DEMO0011, which allows no alert. */
export const USED_OFFER_REPORT = buildCannedReport({
  product: CAMERA,
  reviews: buildReviews(CAMERA),
  scores: { score: 84, verdict: 'Recommended', authenticity: 100, sentiment: 80, trend: 50 },
});

export const LISTED_REPORTS = [
  SOLID_REPORT,
  GREAT_DEAL_REPORT,
  FLAGGED_REPORT,
  LONG_HISTORY_REPORT,
  LIMITED_REVIEWS_REPORT,
  NO_REVIEWS_REPORT,
  USED_OFFER_REPORT,
];

export const BULK_REPORTS = BULK_PRODUCTS.map((product) => buildCannedReport({ product }));
