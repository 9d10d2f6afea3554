import { expect } from '@playwright/test';

import { HEADPHONES, KETTLE } from '../dev/catalog/products';
import { test } from './support/fixtures';

test('saved data opens after a restart without a network', async ({ phone }) => {
  await phone.trackProduct(HEADPHONES, '40');
  await phone.setConnected(false);
  await phone.launch();

  await phone.getTab('Watchlist').tap();
  await phone.getRow(HEADPHONES).tap();

  await expect(phone.getText('Offline – showing saved data.')).toBeVisible();
  await expect(phone.getByRole('img', /^Trust score/)).toBeVisible();
  await expect(phone.getButton('Refresh')).toBeDisabled();
});

test('a swiped History entry returns with Undo', async ({ phone }) => {
  await phone.openReport(HEADPHONES);
  await phone.openReport(KETTLE);
  await phone.getButton('Back').tap();
  await phone.getTab('History').tap();

  await phone.deleteRow(HEADPHONES);
  await expect(phone.getRow(HEADPHONES)).toBeHidden();
  await phone.getButton('Undo').tap();

  await expect(phone.getRow(HEADPHONES)).toBeVisible();
});

test('"Delete my data" leaves an empty app', async ({ phone }) => {
  await phone.trackProduct(HEADPHONES, '40');
  await phone.getTab('Settings').tap();

  await phone.getButton(/^Delete my data/).tap();
  await phone.getButton('Delete everything').tap();

  await expect(phone.getText(/^No products checked yet/)).toBeVisible();
  await phone.getTab('Watchlist').tap();
  await expect(phone.getText('Track a product to see it here.')).toBeVisible();
});
