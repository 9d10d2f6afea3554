import type { Context, Hono } from 'hono';
import { z } from 'zod';

import type { Review, ReviewPage, ReviewSort } from '../../../src/api/types';
import { serializeCheck } from '../checks';
import { selectRecentPoints } from '../priceSummary';
import { findCheckedProduct, parseInput, ProblemError, requireCheckedProduct } from '../requests';
import { type Check, type FakeState, findLatestReadyCheck } from '../state';

const PAGE_SIZE = 50;
const RANGE_DAYS = { '1M': 30, '3M': 90, '1Y': 365 };

const REVIEW_COMPARATORS: Record<ReviewSort, (first: Review, second: Review) => number> = {
  mostHelpful: (first, second) => second.helpfulVotes - first.helpfulVotes,
  newest: (first, second) => second.date.localeCompare(first.date),
  lowestStars: (first, second) => first.stars - second.stars,
};

const REVIEW_QUERY = z.object({
  sort: z.enum(['mostHelpful', 'newest', 'lowestStars']).default('mostHelpful'),
  hideFlagged: z.stringbool({ truthy: ['true'], falsy: ['false'] }).default(true),
  onlyFlagged: z.stringbool({ truthy: ['true'], falsy: ['false'] }).default(false),
  topic: z.string().optional(),
  cursor: z.coerce.number().int().nonnegative().default(0),
});
const PRICE_QUERY = z.object({ range: z.enum(['1M', '3M', '1Y', 'All']).default('1Y') });

function matchesQuery(review: Review, query: z.infer<typeof REVIEW_QUERY>): boolean {
  const isFlagged = review.flags.length > 0;
  if (query.topic) {
    return !isFlagged && review.topics.some((topic) => topic === query.topic);
  }
  return query.onlyFlagged ? isFlagged : !(isFlagged && query.hideFlagged);
}

function requireReadyCheck(state: FakeState, context: Context): Check {
  const check = findLatestReadyCheck(state, findCheckedProduct(state, context));
  if (!check) {
    throw new ProblemError('analysisNotFound');
  }
  return check;
}

export function addProductRoutes(app: Hono, state: FakeState): void {
  app.get('/products/:productId/analysis', (context) =>
    context.json(serializeCheck(requireReadyCheck(state, context))),
  );

  app.get('/products/:productId/reviews', (context) => {
    const query = parseInput(REVIEW_QUERY, context.req.query());
    const { sort, topic, cursor } = query;
    const check = requireReadyCheck(state, context);
    const reviews = requireCheckedProduct(state, context)
      .report.reviews.filter((review) => matchesQuery(review, query))
      .sort(REVIEW_COMPARATORS[sort]);
    const endIndex = cursor + PAGE_SIZE;
    const page: ReviewPage = {
      analysisId: check.id,
      totalCount: reviews.length,
      reviews: reviews
        .slice(cursor, endIndex)
        .map((review) => (topic ? review : { ...review, matchedRange: null })),
      nextCursor: endIndex < reviews.length ? String(endIndex) : null,
    };
    return context.json(page);
  });

  app.get('/products/:productId/prices', (context) => {
    const { range } = parseInput(PRICE_QUERY, context.req.query());
    const { prices } = requireCheckedProduct(state, context);
    return context.json(range === 'All' ? prices : selectRecentPoints(prices, RANGE_DAYS[range]));
  });
}
