import { expect } from '@playwright/test';

import { HEADPHONES } from '../dev/catalog/products';
import { test } from './support/fixtures';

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

test('undo restores a triggered alert on the server', async ({ phone }) => {
  await phone.trackProduct(HEADPHONES, '40');
  await phone.getTab('Watchlist').tap();
  await phone.postPrice(HEADPHONES, '39.99');
  await expect(phone.getText('Triggered')).toBeVisible();
  await phone.deleteRow(HEADPHONES);
  await expect.poll(() => phone.fetchAlerts()).toEqual([]);

  await phone.getButton('Undo').tap();

  await expect(phone.getText('Triggered')).toBeVisible();
  await expect
    .poll(() => phone.fetchAlerts())
    .toMatchObject([{ status: 'triggered', triggeredPrice: '39.99' }]);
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
