import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  BLOCKED_LISTING,
  FAILING_SHORT_LINK_URL,
  MISSING_LISTING,
  RETIRED_VARIANT,
  SHORT_LINK,
} from '../../dev/catalog/links';
import { buildProductUrl } from '../../dev/catalog/marketplaces';
import { HEADPHONES } from '../../dev/catalog/products';
import { expectProblem, expectStatus, test } from './fixtures';

const HEADPHONES_PATH = `/products/${HEADPHONES.productId}`;

test('a first check is accepted, and a second reuses it', async ({ device }) => {
  const url = 'https://www.amazon.com/dp/B0BULK0060';
  await expectStatus(device.send('POST', '/analyses', { url }), 202);
  const { id } = await device.checkLink(url);

  const response = await device.send('POST', '/analyses', { url });

  expect(response.status()).toBe(200);
  expect(await response.json()).toMatchObject({ id, status: 'ready' });
});

test('an early refresh is refused with the wait', async ({ device }) => {
  const url = 'https://www.amazon.com/dp/B0BULK0061';
  await device.checkLink(url);

  const response = await device.send('POST', '/analyses', { url, refresh: true });

  await expectProblem(response, 429, 'refreshCooldownActive');
  expect(Number(response.headers()['retry-after'])).toBeGreaterThan(500);
});

for (const [name, body, status, code] of [
  ['a news link', { url: 'https://news.example/story' }, 422, 'unsupportedLink'],
  ['a body without a link', {}, 400, 'invalidRequest'],
  ['malformed JSON', '{', 400, 'invalidRequest'],
  ['an expired short link', { url: 'https://a.co/d/expired' }, 422, 'unsupportedLink'],
  ['a failing short link', { url: FAILING_SHORT_LINK_URL }, 503, 'storefrontUnavailable'],
] as const) {
  test(`a check of ${name} gives ${code}`, async ({ device }) => {
    await expectProblem(device.send('POST', '/analyses', body), status, code);
  });
}

for (const [listing, error] of [
  [MISSING_LISTING, 'productUnavailable'],
  [BLOCKED_LISTING, 'storefrontBlocked'],
] as const) {
  test(`a check that fails with ${error} has no score`, async ({ device }) => {
    const analysis = await device.checkLink(buildProductUrl(listing));

    expect(analysis).toMatchObject({ status: 'failed', error, score: null, verdict: null });
  });
}

test('a short link resolves to its product', async ({ device }) => {
  const analysis = await device.checkLink(SHORT_LINK.url);

  expect(analysis).toMatchObject({ status: 'ready', productId: SHORT_LINK.target.productId });
});

test('a report on a different product names the requested one', async ({ device }) => {
  expect(await device.checkProduct(RETIRED_VARIANT.productId)).toMatchObject({
    productId: RETIRED_VARIANT.servedProduct.productId,
    requestedProductId: RETIRED_VARIANT.productId,
  });
});

for (const [path, status, code] of [
  ['/analyses/latest', 400, 'invalidRequest'],
  ['/products/B0BULK0099/analysis', 404, 'analysisNotFound'],
  ['/products/B0BULK0099/reviews', 404, 'analysisNotFound'],
  ['/products/B0BULK0099/prices', 404, 'productUnavailable'],
  ['/products/B0/analysis', 400, 'invalidRequest'],
  [`${HEADPHONES_PATH}/analysis?marketplace=Mars`, 400, 'invalidRequest'],
  [`${HEADPHONES_PATH}/reviews?sort=longest`, 400, 'invalidRequest'],
  [`${HEADPHONES_PATH}/prices?range=2Y`, 400, 'invalidRequest'],
] as const) {
  test(`GET ${path} gives ${code}`, async ({ device }) => {
    await expectProblem(device.send('GET', path), status, code);
  });
}

test('an unknown analysis is not found', async ({ device }) => {
  await expectProblem(device.send('GET', `/analyses/${randomUUID()}`), 404, 'analysisNotFound');
});

test('two review pages hold the unflagged reviews', async ({ device }) => {
  const { reviewsAnalysed, flaggedCount } = await device.checkProduct(HEADPHONES.productId);

  const first = await device.getJson(`${HEADPHONES_PATH}/reviews`);
  const second = await device.getJson(`${HEADPHONES_PATH}/reviews?cursor=${first.nextCursor}`);

  expect(first.reviews).toHaveLength(50);
  expect(first.totalCount).toBe(reviewsAnalysed - flaggedCount);
  expect(second.reviews).toHaveLength(Math.min(50, first.totalCount - 50));
});

test('a topic lists the reviews behind its red flag', async ({ device }) => {
  const [redFlag] = (await device.checkProduct(HEADPHONES.productId)).redFlags;

  const page = await device.getJson(`${HEADPHONES_PATH}/reviews?topic=${redFlag.topic}`);

  expect(page.totalCount).toBe(redFlag.mentionCount);
});

test('the product image needs no device', async ({ device, request }) => {
  const { product } = await device.checkProduct(HEADPHONES.productId);

  const response = await request.get(product.imageUrl);

  expect([response.status(), response.headers()['content-type']]).toEqual([200, 'image/png']);
});
