export type DemoMarketplace = 'US' | 'UK' | 'JP' | 'IN' | 'AU';

/** How a group's reviews came about. The server never receives this label. */
export type ReviewKind = 'organic' | 'copied' | 'generated' | 'burst' | 'reviewerSet';

export interface ReviewGroup {
  kind: ReviewKind;
  /** The range of the reviews' ages, oldest first. */
  daysAgo: [number, number];
  /** One review per line: `stars | title | text`. */
  lines: string;
}

export interface DemoReview {
  id: string;
  reviewerId: string;
  kind: ReviewKind;
  stars: number;
  date: string;
  title: string;
  text: string;
  helpfulVotes: number;
  verifiedPurchase: boolean;
}

export interface PriceHistory {
  /** Maps an age in days to the price from that day on. A null price starts a gap. */
  steps: Record<number, number | null>;
  /** Adds short seeded sales to the regular price. */
  hasSales?: boolean;
}

export interface Offer {
  price: number;
  listPrice?: number;
  isUsed?: boolean;
  /** Defaults to the marketplace's currency. */
  currency?: string;
}

export interface Ratings {
  average: number;
  count: number;
  /** From five stars down to one, as a product page lists them. */
  percentages: [number, number, number, number, number];
}

export interface CustomersSay {
  summary: string;
  aspects: { name: string; positiveCount: number; negativeCount: number }[];
}

/** A link of the demo, with a few words on what it demonstrates. */
export interface DemoListing {
  productId: string;
  marketplace: DemoMarketplace;
  title: string;
  description: string;
}

export interface DemoProduct extends DemoListing {
  /** A file name in illustrations/, without the extension. */
  illustration?: string;
  offer?: Offer;
  ratings?: Ratings;
  reviewGroups?: ReviewGroup[];
  priceHistory?: PriceHistory;
  customersSay?: CustomersSay;
  reviewsRequireSignIn?: boolean;
}

/** An item of `GET /control/products`. */
export interface DemoLink extends Omit<DemoListing, 'marketplace'> {
  marketplace: string;
  url: string;
  price: string | null;
}
