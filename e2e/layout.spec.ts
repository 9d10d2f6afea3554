import { expect } from '@playwright/test';

import { HEADPHONES, RICE_COOKER, LAPTOP } from '../dev/catalog/products';
import { test } from './support/fixtures';
import { applySmallScreen, listLayoutProblems } from './support/layoutAudit';

async function trackProductAndOpenTab(phone, product, name) {
  await phone.trackProduct(product, String(Math.floor(product.offer.price * 0.9)));
  await phone.getTab(name).tap();
}

async function openFromReport(phone, product, buttonName, expectedText) {
  await phone.openReportAndTap(product, buttonName);
  await expect(phone.getText(expectedText)).toBeVisible();
}

const SCREENS = {
  Check: (phone, product) => trackProductAndOpenTab(phone, product, 'Check'),
  Watchlist: (phone, product) => trackProductAndOpenTab(phone, product, 'Watchlist'),
  History: (phone, product) => trackProductAndOpenTab(phone, product, 'History'),
  Report: (phone, product) => phone.openReport(product),
  Reviews: (phone, product) => openFromReport(phone, product, /^View reviews/, /\d shown$/),
  Prices: (phone, product) => openFromReport(phone, product, /^Price history/, '1Y'),
  'Set Alert': (phone, product) => openFromReport(phone, product, 'Track price', 'Save alert'),
};

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  for (const product of [HEADPHONES, RICE_COOKER, LAPTOP]) {
    test(`${screenName} fits 320 × 568 at 1.5× text for ${product.marketplace}`, async ({
      phone,
    }) => {
      await openScreen(phone, product);
      await applySmallScreen(phone.page);

      await expect.poll(() => listLayoutProblems(phone.page)).toEqual([]);
    });
  }
}

test('Settings fits 320 × 568 at 1.5× text', async ({ phone }) => {
  await phone.getTab('Settings').tap();
  await applySmallScreen(phone.page);

  await expect.poll(() => listLayoutProblems(phone.page)).toEqual([]);
});
