// The demo catalog must show every result, computed by the real server.
import { expect } from '@playwright/test';

import openApi from '../../server/openapi.json';
import { buildReviews } from '../../dev/catalog/history';
import { buildProductUrl } from '../../dev/catalog/marketplaces';
import {
  DAYPACK,
  DEMO_PRODUCTS,
  HEADPHONES,
  KETTLE,
  POWER_BANK,
  VACUUM,
} from '../../dev/catalog/products';
import { DAY_MS } from '../../src/lib/dates';
import type { Analysis, Review } from '../../src/api/types';
import { type ApiDevice, test } from './fixtures';

const { schemas } = openApi.components;

function checkCatalog(device: ApiDevice): Promise<Analysis[]> {
  return Promise.all(DEMO_PRODUCTS.map((product) => device.checkLink(buildProductUrl(product))));
}

async function listAllReviews(device: ApiDevice, productId: string): Promise<Review[]> {
  const path = `/products/${productId}/reviews?hideFlagged=false`;
  let page = await device.getJson(path);
  const reviews = page.reviews;
  while (page.nextCursor) {
    page = await device.getJson(`${path}&cursor=${page.nextCursor}`);
    reviews.push(...page.reviews);
  }
  return reviews;
}

for (const [product, expectedVerdict] of [
  [KETTLE, 'Recommended'],
  [HEADPHONES, 'Solid'],
  [VACUUM, 'Caution'],
  [POWER_BANK, 'Avoid'],
] as const) {
  test(`the catalog shows the verdict ${expectedVerdict}`, async ({ device }) => {
    expect((await device.checkProduct(product.productId)).verdict).toBe(expectedVerdict);
  });
}

const COVERAGE: [string, (analysis: Analysis) => unknown, unknown[]][] = [
  ['verdict warning', ({ evidence }) => evidence.warnings, schemas.Warning.enum],
  ['red-flag topic', ({ redFlags }) => redFlags.map(({ topic }) => topic), schemas.Topic.enum],
  ['burst direction', ({ evidence }) => evidence.bursts.map(({ stars }) => stars), [1, 5]],
  ['review count note', ({ note }) => note, schemas.AnalysisNote.enum],
  ['deal label', ({ priceSummary }) => priceSummary.dealLabel, schemas.DealLabel.enum],
  [
    'discount status',
    ({ priceSummary }) => priceSummary.discountCheck?.status,
    schemas.DiscountStatus.enum,
  ],
  ['offer status', ({ product }) => product.offerStatus, schemas.OfferStatus.enum],
];

for (const [name, getValues, expectedValues] of COVERAGE) {
  test(`the catalog shows each ${name}`, async ({ device }) => {
    const values = (await checkCatalog(device)).flatMap(getValues);

    expect(values).toEqual(expect.arrayContaining(expectedValues));
  });
}

for (const [kind, flag] of [
  ['copied', 'pattern'],
  ['reviewerSet', 'pattern'],
  ['generated', 'aiText'],
  ['burst', 'burst'],
]) {
  test(`the catalog shows ${kind} reviews with the ${flag} flag`, async ({ device }) => {
    await device.checkProduct(HEADPHONES.productId);
    const texts = buildReviews(HEADPHONES)
      .filter((review) => review.kind === kind)
      .map((review) => review.text);

    const reviews = await listAllReviews(device, HEADPHONES.productId);

    const members = reviews.filter((review) => texts.includes(review.text));
    expect(members.flatMap((review) => review.flags)).toContain(flag);
  });
}

test('each review counts once, whether imported or on the page', async ({ device }) => {
  const counts = (await checkCatalog(device)).map((analysis) => analysis.reviewsAnalysed);

  expect(counts).toEqual(DEMO_PRODUCTS.map((product) => buildReviews(product).length));
});

test('the parser reads the details of each page', async ({ device }) => {
  const products = (await checkCatalog(device)).map((analysis) => analysis.product);

  expect(products).toMatchObject(
    DEMO_PRODUCTS.map((product) => ({
      title: product.title,
      imageUrl: product.illustration ? expect.any(String) : null,
      shownRating: product.ratings?.average ?? null,
      reviewCount: product.ratings?.count ?? 0,
      customersSay: product.customersSay ?? null,
      reviewsRequireSignIn: product.reviewsRequireSignIn ?? false,
    })),
  );
});

test('the daypack has ten years of prices with a gap', async ({ device }) => {
  await device.checkProduct(DAYPACK.productId);

  const points = await device.getJson(`/products/${DAYPACK.productId}/prices?range=All`);

  const dayCount = (Date.parse(points.at(-1).date) - Date.parse(points[0].date)) / DAY_MS;
  expect(dayCount).toBeGreaterThanOrEqual(3650);
  expect(points.length).toBeLessThan(dayCount);
});
