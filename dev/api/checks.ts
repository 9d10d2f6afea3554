import { v4 as createUuid } from 'uuid';

import type { Analysis, Marketplace } from '../../src/api/types';
import { BLOCKED_LISTING, RETIRED_VARIANT } from '../catalog/links';
import { summarizePrices } from './priceSummary';
import { type Check, type FakeState, findProduct } from './state';

const EMPTY_RESULT = {
  requestedProductId: null,
  stage: null,
  error: null,
  score: null,
  verdict: null,
  authenticity: null,
  sentiment: null,
  trend: null,
  reviewsAnalysed: 0,
  flaggedCount: 0,
  flagCounts: { pattern: 0, aiText: 0, burst: 0 },
  adjustedRating: null,
  note: null,
  evidence: null,
  redFlags: [],
  product: null,
  priceSummary: null,
} satisfies Partial<Analysis>;

function findOutcome(state: FakeState, productId: string, marketplace: string): Check['outcome'] {
  if (productId === BLOCKED_LISTING.productId) {
    return 'storefrontBlocked';
  }
  const isRetired = productId === RETIRED_VARIANT.productId;
  const servedId = isRetired ? RETIRED_VARIANT.servedProduct.productId : productId;
  return findProduct(state, servedId, marketplace) ?? 'productUnavailable';
}

export function startCheck(state: FakeState, productId: string, marketplace: Marketplace): Check {
  const outcome = findOutcome(state, productId, marketplace);
  const check: Check = {
    id: createUuid(),
    requestedProductId: productId,
    marketplace,
    createdAt: new Date().toISOString(),
    outcome,
    remainingStages: ['fetchingProduct'],
  };
  if (typeof outcome !== 'string') {
    check.remainingStages.push('readingReviews', 'scoring');
    outcome.product = { ...outcome.product, updatedAt: check.createdAt };
  }
  state.checks.push(check);
  return check;
}

export function serializeCheck(check: Check): Analysis {
  const { id, marketplace, createdAt, requestedProductId, outcome } = check;
  const [stage] = check.remainingStages;
  const unscored = { ...EMPTY_RESULT, id, marketplace, createdAt, productId: requestedProductId };
  if (typeof outcome === 'string') {
    return stage
      ? { ...unscored, status: 'pending', stage }
      : { ...unscored, status: 'failed', error: outcome };
  }
  const { report, product, prices } = outcome;
  if (stage) {
    const reviewsAnalysed = stage === 'fetchingProduct' ? 0 : report.reviews.length;
    return { ...unscored, status: 'pending', stage, reviewsAnalysed };
  }
  return {
    ...report.analysis,
    id,
    createdAt,
    requestedProductId: requestedProductId === product.id ? null : requestedProductId,
    redFlags: report.analysis.redFlags.map((redFlag) => ({ ...redFlag, analysisId: id })),
    product,
    priceSummary: summarizePrices(product, prices),
  };
}
