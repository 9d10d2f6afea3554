import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { ApiDevice, expectProblem, expectStatus, test } from './fixtures';

test('the health check needs no device', async ({ request }) => {
  await expectStatus(request.get('/health'), 200);
  await expectStatus(request.head('/health'), 200);
});

test('registration is idempotent', async ({ device }) => {
  await expectStatus(device.register(), 200);
});

test('a registration with a malformed ID is invalid', async ({ device }) => {
  const response = device.send('POST', '/devices', { id: 'phone', platform: 'ios' });

  await expectProblem(response, 400, 'invalidRequest');
});

test('a request without a device ID is unauthorized', async ({ request }) => {
  await expectProblem(request.get('/alerts'), 401, 'unknownDevice');
});

test('an unregistered device is unauthorized', async ({ request }) => {
  await expectProblem(new ApiDevice(request).send('GET', '/alerts'), 401, 'unknownDevice');
});

test('an update keeps the omitted settings', async ({ device }) => {
  const response = await device.send('PATCH', '/devices/me', { analyticsOptOut: true });

  expect(await response.json()).toMatchObject({ analyticsOptOut: true, hasPushToken: true });
});

test('a deleted device is unknown', async ({ device }) => {
  await expectStatus(device.send('DELETE', '/devices/me'), 204);

  await expectProblem(device.send('GET', '/alerts'), 401, 'unknownDevice');
});

test('an event needs a known name', async ({ device }) => {
  await expectStatus(device.send('POST', '/events', { name: 'appOpened' }), 204);
  await expectProblem(device.send('POST', '/events', { name: 'other' }), 400, 'invalidRequest');
});

test('an unknown route is not found', async ({ device }) => {
  await expectProblem(device.send('GET', '/accounts'), 404, 'notFound');
});

test('the socket of an unknown device closes with 4401', async ({ openSocket }) => {
  const socket = openSocket(randomUUID());

  await expect.poll(() => socket.closeCode).toBe(4401);
});
