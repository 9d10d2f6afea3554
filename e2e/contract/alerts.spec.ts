import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { BULK_PRODUCTS, CAMERA } from '../../dev/catalog/products';
import { expectProblem, expectStatus, test } from './fixtures';

/** Costs 20.00. A test that posts a price uses a product of its own. */
const PRODUCT_ID = 'B0BULK0001';

for (const [targetPrice, code] of [
  ['20.00', 'targetNotBelowPrice'],
  ['55', 'targetNotBelowPrice'],
  ['0', 'targetNotBelowPrice'],
  ['9.999', 'invalidRequest'],
  ['cheap', 'invalidRequest'],
  [undefined, 'invalidRequest'],
]) {
  test(`a target of ${targetPrice} gives ${code}`, async ({ device }) => {
    await device.checkProduct(PRODUCT_ID);

    await expectProblem(device.saveAlert(PRODUCT_ID, targetPrice), 400, code);
  });
}

test('a product that was never checked allows no alert', async ({ device }) => {
  await expectProblem(device.saveAlert('B0BULK0099', '10'), 404, 'productUnavailable');
});

test('a used offer allows no alert', async ({ device }) => {
  await device.checkProduct(CAMERA.productId);

  await expectProblem(device.saveAlert(CAMERA.productId, '10'), 400, 'priceUnavailable');
});

test('saving again updates the alert', async ({ device }) => {
  await device.checkProduct(PRODUCT_ID);

  await expectStatus(device.saveAlert(PRODUCT_ID, '15.50'), 200);
  await expectStatus(device.saveAlert(PRODUCT_ID, 12), 200);

  expect(await device.getJson('/alerts')).toMatchObject([
    { productId: PRODUCT_ID, targetPrice: '12.00', status: 'watching' },
  ]);
});

test('removing the push token pauses an alert', async ({ device }) => {
  await device.checkProduct(PRODUCT_ID);
  await device.saveAlert(PRODUCT_ID, '15');

  await device.send('PATCH', '/devices/me', { pushToken: null });

  expect(await device.getJson('/alerts')).toMatchObject([{ status: 'paused' }]);
});

test('deleting an alert is idempotent', async ({ device }) => {
  await device.checkProduct(PRODUCT_ID);
  await device.saveAlert(PRODUCT_ID, '15');

  await expectStatus(device.send('DELETE', `/alerts/${PRODUCT_ID}`), 204);
  await expectStatus(device.send('DELETE', `/alerts/${PRODUCT_ID}`), 204);

  expect(await device.getJson('/alerts')).toEqual([]);
});

test('a restored alert keeps its target, creation time and status', async ({ device }) => {
  await device.checkProduct(PRODUCT_ID);
  const alert = await (await device.saveAlert(PRODUCT_ID, '15')).json();
  await device.send('DELETE', `/alerts/${PRODUCT_ID}`);

  await expectStatus(device.send('POST', `/alerts/${PRODUCT_ID}/restoration`, alert), 200);

  const { targetPrice, createdAt, status } = alert;
  expect(await device.getJson('/alerts')).toMatchObject([{ targetPrice, createdAt, status }]);
});

test('a restoration leaves an existing alert unchanged', async ({ device }) => {
  await device.checkProduct(PRODUCT_ID);
  const alert = await (await device.saveAlert(PRODUCT_ID, '15')).json();
  const body = { ...alert, targetPrice: '10' };

  await expectStatus(device.send('POST', `/alerts/${PRODUCT_ID}/restoration`, body), 200);

  expect(await device.getJson('/alerts')).toMatchObject([{ id: alert.id, targetPrice: '15.00' }]);
});

test('the 51st alert exceeds the cap', async ({ device }) => {
  test.slow();
  const [extraId, ...productIds] = BULK_PRODUCTS.slice(0, 51).map(({ productId }) => productId);
  for (const productId of productIds) {
    await device.checkProduct(productId);
    await expectStatus(device.saveAlert(productId, '1'), 200);
  }
  await device.checkProduct(extraId);

  await expectProblem(device.saveAlert(extraId, '1'), 409, 'alertLimitReached');
});

test('a price drop notifies once, until it is acknowledged', async ({ device, postPrice }) => {
  await device.checkProduct('B0BULK0070');
  await device.saveAlert('B0BULK0070', '15');

  await postPrice('B0BULK0070', '14.99');
  await postPrice('B0BULK0070', '14.50');

  expect(await device.getJson('/alerts')).toMatchObject([
    { status: 'triggered', triggeredPrice: '14.99' },
  ]);
  const notifications = await device.getJson('/notifications');
  expect(notifications).toMatchObject([{ price: '14.99', targetPrice: '15.00' }]);
  await expectStatus(device.send('DELETE', `/notifications/${notifications[0].id}`), 204);
  expect(await device.getJson('/notifications')).toEqual([]);
});

test('a price drop reaches the open socket', async ({ device, openSocket, postPrice }) => {
  await device.checkProduct('B0BULK0071');
  await device.saveAlert('B0BULK0071', '15');
  const socket = openSocket(device.id);
  await expect.poll(() => socket.frames[0]).toEqual({ type: 'ready' });

  await postPrice('B0BULK0071', '15.00');

  await expect
    .poll(() => socket.frames.find((frame) => frame.type === 'notification'))
    .toMatchObject({ notification: { productId: 'B0BULK0071', price: '15.00' } });
});

test('acknowledging an unknown notification succeeds', async ({ device }) => {
  await expectStatus(device.send('DELETE', `/notifications/${randomUUID()}`), 204);
});
