import { expect } from '@playwright/test';

import { DAYPACK, KETTLE } from '../dev/catalog/products';
import { test } from './support/fixtures';

test('a price within 3% of the 1-year low is a great deal', async ({ phone }) => {
  await phone.openReport(KETTLE);

  await expect(phone.getText('Great deal')).toBeVisible();
});

test('dragging on the chart shows an earlier date and price', async ({ phone }) => {
  await phone.openReport(DAYPACK);
  await phone.getButton(/^Price history/).tap();
  await phone.getTab('All time').tap();

  await phone.drag(phone.getByRole('slider', /^Price chart/), 0.9, 0.25);

  const tooltip = await phone.getText(/^\w+ \d+, \d{4} · \$[\d.]+$/).innerText();
  expect(Number(/\d{4}/.exec(tooltip))).toBeLessThan(new Date().getFullYear() - 5);
});
