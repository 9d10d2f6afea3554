import { expect } from '@playwright/test';

import { DAYPACK, HEADPHONES, KETTLE } from '../dev/catalog/products';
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

test('a target above the price is refused and nothing is saved', async ({ phone }) => {
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('55');

  await expect(phone.getText('Target must be below the current price.')).toBeVisible();
  expect(await phone.fetchAlerts()).toEqual([]);
});

test('a denied permission pauses the alert until it is granted', async ({ phone }) => {
  await phone.setPermission('denied');
  await phone.openReport(HEADPHONES);
  await phone.saveAlert('40');
  await expect(phone.getText('Enable notifications in Settings to get alerts.')).toBeVisible();
  expect(await phone.fetchAlerts()).toMatchObject([{ status: 'paused' }]);

  await phone.getButton('Open Settings').tap();
  await phone.setPermission('granted');

  await expect(phone.getText('Watching for $40.00 or less.')).toBeVisible();
});

test('swiping deletes the alert on the server', async ({ phone }) => {
  await phone.trackProduct(HEADPHONES, '40');
  await phone.getTab('Watchlist').tap();

  await phone.deleteRow(HEADPHONES);

  await expect(phone.getText('Track a product to see it here.')).toBeVisible();
  await expect.poll(() => phone.fetchAlerts()).toEqual([]);
});

test('a drop to 39.99 against a target of 40 notifies exactly once', async ({ phone }) => {
  await phone.trackProduct(HEADPHONES, '40');
  await phone.getTab('Watchlist').tap();

  await phone.postPrice(HEADPHONES, '39.99');
  await expect(phone.getText('Triggered')).toBeVisible();
  await phone.postPrice(HEADPHONES, '39.49');
  await phone.getButton(/Price drop: now \$39\.99/).tap();

  await expect(phone.getText('$39.49')).toBeVisible();
  expect(await phone.countNotifications()).toBe(1);
  expect(await phone.fetchAlerts()).toMatchObject([
    { status: 'triggered', triggeredPrice: '39.99' },
  ]);
});
