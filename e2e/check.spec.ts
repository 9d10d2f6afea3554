import { expect } from '@playwright/test';

import { BLOCKED_LISTING, MISSING_LISTING, SHORT_LINK } from '../dev/catalog/links';
import { buildProductUrl } from '../dev/catalog/marketplaces';
import { BULK_PRODUCTS, HEADPHONES, KEYBOARD, LAMP, POWER_BANK } from '../dev/catalog/products';
import { HTTP_ERROR_LOG, test } from './support/fixtures';

test('a pasted link leads to its trust report', async ({ phone }) => {
  await phone.getByRole('textbox', 'Product link').fill(buildProductUrl(HEADPHONES));
  await phone.getButton('Check').tap();

  await expect(phone.getByRole('img', /^Trust score \d+ out of 100$/)).toBeVisible();
  await expect(phone.getText('$52.00')).toBeVisible();
});

test('a shared short link leads to the report of its product', async ({ phone }) => {
  await phone.share(`Look at this ${SHORT_LINK.url}`);

  await expect(phone.getText(SHORT_LINK.target.title)).toBeVisible();
});

test('a newly seen product gets a report from its page alone', async ({ phone }) => {
  await phone.openReport(LAMP);

  await expect(phone.getText(/ of the 10 reviews we analysed$/)).toBeVisible();
  await expect(phone.getText('Not enough data')).toBeVisible();
});

test('a page whose reviews need a sign-in shows the store’s summary', async ({ phone }) => {
  await phone.openReport(KEYBOARD);

  await expect(phone.getText('Not enough reviews to score.')).toBeVisible();
  await expect(phone.getText(/^This is Amazon’s own summary/)).toBeVisible();
});

test('the review counts match the report with and without flagged reviews', async ({ phone }) => {
  await phone.openReport(POWER_BANK);
  const breakdown = await phone.getText(/ reviews we analysed$/).innerText();
  const [flaggedCount, totalCount] = /(\d+) of the (\d+)/.exec(breakdown).slice(1).map(Number);

  await phone.getButton(/^View reviews/).tap();
  await expect(phone.getText(`${totalCount - flaggedCount} shown`)).toBeVisible();
  await phone.getByRole('switch', /^Hide flagged/).tap();
  await expect(phone.getText(`${totalCount} shown`)).toBeVisible();
});

test('a verdict warning opens the reviews behind it', async ({ phone }) => {
  await phone.openReport(POWER_BANK);
  const warning = phone.getButton(/reported in \d+ reviews/);
  const [mentionCount] = /\d+/.exec(await warning.innerText());

  await warning.tap();

  await expect(phone.getText(`${mentionCount} shown`)).toBeVisible();
});

test.describe('errors', () => {
  test.use({ expectedConsoleErrors: HTTP_ERROR_LOG });

  test('a refresh within 10 minutes states the wait', async ({ phone }) => {
    // No other test checks this product, so its report is new.
    await phone.openReport(BULK_PRODUCTS[80]);
    await phone.getButton('Refresh').tap();

    await expect(phone.getText(/You can refresh it again in \d+ min\.$/)).toBeVisible();
  });

  test('a removed product is unavailable', async ({ phone }) => {
    await phone.share(buildProductUrl(MISSING_LISTING));

    await expect(phone.getText('Product unavailable.')).toBeVisible();
  });

  test('a robot check gives the retry card', async ({ phone }) => {
    await phone.share(buildProductUrl(BLOCKED_LISTING));

    await expect(phone.getText('The page is blocked for now')).toBeVisible();
    await expect(phone.getButton('Try again')).toBeVisible();
  });
});
