// Test data builders. Each returns a valid response object with `overrides` applied.
import { v4 as createUuid } from 'uuid';

import type { Notification, Product, Report, Review } from '../../src/api/types';
import { getDateDaysAgo } from '../catalog/history';
import { buildProductUrl } from '../catalog/marketplaces';
import type { CannedReport } from './buildCannedReport';
import { SOLID_REPORT } from './cannedReports';

export function buildProduct(overrides: Partial<Product> = {}): Product {
  const { product } = SOLID_REPORT.analysis;
  const url = buildProductUrl({ marketplace: 'US', productId: overrides.id ?? product.id });
  return { ...product, url, updatedAt: new Date().toISOString(), ...overrides };
}

/** Returns a ready analysis. Its product ID and marketplace follow `overrides.product`. */
export function buildAnalysis(overrides: Partial<Report> = {}): Report {
  const product = overrides.product ?? buildProduct();
  return {
    ...SOLID_REPORT.analysis,
    id: createUuid(),
    productId: product.id,
    marketplace: product.marketplace,
    createdAt: new Date().toISOString(),
    product,
    ...overrides,
  };
}

/** Returns a report for the `reports` option of `createFakeApi`. */
export function buildReport(overrides: Partial<CannedReport> = {}): CannedReport {
  return { ...SOLID_REPORT, ...overrides };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: createUuid(),
    stars: 4,
    date: getDateDaysAgo(30),
    title: 'Good on planes',
    text: 'A bit tight with glasses, but I slept most of the way.',
    helpfulVotes: 3,
    verifiedPurchase: true,
    flags: [],
    flagReason: null,
    topics: [],
    matchedRange: null,
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  const { id, marketplace, title, currency } = SOLID_REPORT.analysis.product;
  return {
    id: createUuid(),
    productId: id,
    marketplace,
    productTitle: title,
    currency,
    price: '39.99',
    targetPrice: '40.00',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
