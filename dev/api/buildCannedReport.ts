import moment from 'moment';
import { v4 as createUuid } from 'uuid';

import type {
  Evidence,
  Flag,
  PricePoint,
  Product,
  RedFlag,
  Report,
  Review,
} from '../../src/api/types';
import { buildPriceHistory } from '../catalog/history';
import { buildProductUrl, formatDecimal, MARKETPLACES } from '../catalog/marketplaces';
import type { DemoProduct, DemoReview, ReviewKind } from '../catalog/types';
import { recordPrice, summarizePrices } from './priceSummary';

/** Everything that the stand-in API knows about one product. */
export interface CannedReport {
  description: string;
  analysis: Report;
  reviews: Review[];
  prices: PricePoint[];
}

interface CannedRedFlag extends Pick<RedFlag, 'topic' | 'title' | 'severity'> {
  /** Selects the reviews behind the red flag, and the matched range in each. */
  pattern: RegExp;
}

interface ReportDefinition {
  product: DemoProduct;
  reviews?: DemoReview[];
  scores?: Pick<Report, 'score' | 'verdict' | 'authenticity' | 'sentiment' | 'trend'>;
  redFlags?: CannedRedFlag[];
  warnings?: Evidence['warnings'];
}

const FLAGS: Partial<Record<ReviewKind, { flag: Flag; reason: string }>> = {
  copied: { flag: 'pattern', reason: 'Nearly the same words as 3 other reviews.' },
  generated: { flag: 'aiText', reason: 'Reads like AI-written text (a score of 94 out of 100).' },
  burst: { flag: 'burst', reason: 'One of many reviews in 2 days (usually under 1 a day).' },
};

const NO_SCORES = { score: null, verdict: null, authenticity: null, sentiment: null, trend: null };

function convertProduct(product: DemoProduct): Product {
  const { offer, ratings, illustration } = product;
  const { currency } = MARKETPLACES[product.marketplace];
  const [five = 0, four = 0, three = 0, two = 0, one = 0] = ratings?.percentages ?? [];
  const condition = offer?.isUsed ? 'used' : 'new';
  return {
    id: product.productId,
    marketplace: product.marketplace,
    title: product.title,
    imageUrl: illustration ? `/images/${illustration}.png` : null,
    url: buildProductUrl(product),
    currency,
    currentPrice: offer ? formatDecimal(offer.price, currency) : null,
    listPrice: offer?.listPrice ? formatDecimal(offer.listPrice, currency) : null,
    offerStatus: offer ? condition : 'unavailable',
    shownRating: ratings?.average ?? null,
    reviewCount: ratings?.count ?? 0,
    starHistogram: ratings ? { 1: one, 2: two, 3: three, 4: four, 5: five } : null,
    customersSay: product.customersSay ?? null,
    reviewsRequireSignIn: product.reviewsRequireSignIn ?? false,
    updatedAt: new Date().toISOString(),
  };
}

function convertReview(review: DemoReview, redFlags: CannedRedFlag[]): Review {
  const { id, stars, date, title, text, helpfulVotes, verifiedPurchase } = review;
  const cannedFlag = FLAGS[review.kind];
  const redFlag = cannedFlag ? undefined : redFlags.find(({ pattern }) => pattern.test(text));
  const match = redFlag?.pattern.exec(text);
  return {
    id,
    stars,
    date,
    title,
    text,
    helpfulVotes,
    verifiedPurchase,
    flags: cannedFlag ? [cannedFlag.flag] : [],
    flagReason: cannedFlag?.reason ?? null,
    topics: redFlag ? [redFlag.topic] : [],
    matchedRange: match ? { start: match.index, end: match.index + match[0].length } : null,
  };
}

function buildRedFlag(canned: CannedRedFlag, reviews: Review[], analysisId: string): RedFlag {
  const { topic, title, severity } = canned;
  const mentions = reviews.filter((review) => review.topics.includes(topic));
  const [quoted] = mentions;
  if (!quoted?.matchedRange) {
    throw new Error(`No review matches the pattern ${canned.pattern} of topic ${topic}.`);
  }
  return {
    id: createUuid(),
    analysisId,
    topic,
    title,
    severity,
    mentionCount: mentions.length,
    excerpt: quoted.text,
    matchedRange: quoted.matchedRange,
  };
}

function selectFlagged(reviews: Review[], flag: Flag): Review[] {
  return reviews.filter((review) => review.flags.includes(flag));
}

function getMeanStars(reviews: Review[]): number | null {
  const total = reviews.reduce((sum, review) => sum + review.stars, 0);
  return reviews.length === 0 ? null : Math.round((10 * total) / reviews.length) / 10;
}

function buildVolume(reviews: Review[]): Evidence['volume'] {
  const [firstDate] = reviews.map((review) => review.date).sort();
  const period = moment.utc().diff(moment.utc(firstDate), 'months') < 35 ? 'month' : 'quarter';
  const start = moment.utc(firstDate).startOf(period);
  const buckets = [];
  while (firstDate && start.isBefore()) {
    const members = reviews.filter((review) => start.isSame(moment.utc(review.date), period));
    buckets.push({
      startDate: start.format('YYYY-MM-DD'),
      reviewCount: members.length,
      burstCount: selectFlagged(members, 'burst').length,
    });
    start.add(1, period);
  }
  return { period, buckets };
}

function buildBursts(reviews: Review[]): Evidence['bursts'] {
  const members = selectFlagged(reviews, 'burst').sort((a, b) => a.date.localeCompare(b.date));
  const [first, last] = [members[0], members.at(-1)];
  return first && last
    ? [
        {
          startDate: first.date,
          endDate: last.date,
          stars: first.stars,
          reviewCount: members.length,
        },
      ]
    : [];
}

/** Combines canned scores with counts that agree with the product's reviews and prices. */
export function buildCannedReport(definition: ReportDefinition): CannedReport {
  const { scores = NO_SCORES, redFlags = [], warnings = [] } = definition;
  const id = createUuid();
  const product = convertProduct(definition.product);
  const reviews = (definition.reviews ?? []).map((review) => convertReview(review, redFlags));
  const unflagged = reviews.filter((review) => review.flags.length === 0);
  const history = buildPriceHistory(definition.product);
  const hasNewOffer = product.offerStatus === 'new';
  const prices =
    hasNewOffer && product.currentPrice ? recordPrice(history, product.currentPrice) : history;
  const reviewCountNote = reviews.length === 0 ? 'notEnoughReviews' : 'limitedReviews';
  const analysis: Report = {
    id,
    productId: product.id,
    marketplace: product.marketplace,
    requestedProductId: null,
    status: 'ready',
    stage: null,
    error: null,
    createdAt: product.updatedAt,
    ...scores,
    reviewsAnalysed: reviews.length,
    flaggedCount: reviews.length - unflagged.length,
    flagCounts: {
      pattern: selectFlagged(reviews, 'pattern').length,
      aiText: selectFlagged(reviews, 'aiText').length,
      burst: selectFlagged(reviews, 'burst').length,
    },
    adjustedRating: getMeanStars(unflagged),
    note: reviews.length < 10 ? reviewCountNote : null,
    evidence: {
      scoreRange: scores.score === null ? null : { low: scores.score - 4, high: scores.score + 3 },
      sampleRating: getMeanStars(reviews),
      starCounts: [1, 2, 3, 4, 5].map(
        (stars) => reviews.filter((review) => review.stars === stars).length,
      ),
      positiveCount: unflagged.filter((review) => review.stars >= 4).length,
      warnings,
      testedCounts: { pattern: reviews.length, aiText: reviews.length, burst: reviews.length },
      trendBasis: null,
      bursts: buildBursts(reviews),
      volume: buildVolume(reviews),
    },
    redFlags: redFlags.map((redFlag) => buildRedFlag(redFlag, reviews, id)),
    product,
    priceSummary: summarizePrices(product, prices),
  };
  return { description: definition.product.description, analysis, reviews, prices };
}
