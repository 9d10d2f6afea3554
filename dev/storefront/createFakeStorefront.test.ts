import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HEADPHONES } from '../catalog/products';
import { createFakeStorefront } from './createFakeStorefront';
import { renderProductPage } from './productPage';

const pagesDirectory = mkdtempSync(path.join(tmpdir(), 'fairstar-pages-'));

function requestPath(gatewayPath, storefront = createFakeStorefront(pagesDirectory)) {
  return storefront.fetch(new Request(`http://gateway.test${gatewayPath}`));
}

beforeAll(() => {
  writeFileSync(path.join(pagesDirectory, 'ca-product-B0SAVED001-2.html'), 'second copy');
  writeFileSync(path.join(pagesDirectory, 'ca-product-B0SAVED001.html'), 'Canadian page');
  writeFileSync(path.join(pagesDirectory, 'us-product-B0SAVED001.html'), 'US page');
  writeFileSync(path.join(pagesDirectory, 'uk-not_found-B0SAVED001.html'), 'British page');
});

afterAll(() => rmSync(pagesDirectory, { recursive: true }));

test.each([
  ['www.amazon.ca', 200, 'Canadian page'],
  ['www.amazon.com', 200, 'US page'],
  ['www.amazon.co.uk', 404, 'British page'],
])('serves the saved page of %s', async (host, expectedStatus, expectedBody) => {
  const response = await requestPath(`/${host}/dp/B0SAVED001`);

  expect([response.status, await response.text()]).toEqual([expectedStatus, expectedBody]);
});

test('does not serve a product on another marketplace', async () => {
  expect((await requestPath('/www.amazon.de/dp/B0DEMO0001')).status).toBe(404);
});

test('serves an illustration as PNG', async () => {
  const response = await requestPath('/m.media-amazon.com/images/I/kettle.png');

  expect(Buffer.from(await response.arrayBuffer()).toString('ascii', 1, 4)).toBe('PNG');
});

test('shows a changed price on the page', async () => {
  const storefront = createFakeStorefront();

  storefront.setPrice(HEADPHONES.productId, 39.99);

  const response = await requestPath('/www.amazon.com/dp/B0DEMO0001', storefront);
  expect(await response.text()).toContain('$39.99');
});

test('escapes markup in text', () => {
  const page = String(renderProductPage({ ...HEADPHONES, title: '<b>"A" & B</b>' }, []));

  expect(page).toContain('&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;');
  expect(page).not.toContain('<b>');
});
