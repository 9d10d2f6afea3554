import { screen } from '@testing-library/react-native';

import { collectNotifications } from '../src/features/notifications/collectNotifications';
import { deleteRow, HEADPHONES, launchWithAlert, pressControl, settleScreen } from './actions';
import { advanceTime, buildProblem, launchPhone, TestPhone } from './TestPhone';

function listShownNotifications(phone) {
  return phone.platform.pushGateway.shownNotifications;
}

async function dropPriceWhileClosed() {
  const phone = await launchWithAlert();
  phone.terminate();
  phone.platform.pushGateway.isForeground = false;
  phone.server.postPrice(HEADPHONES.id, '39.99');
  return phone;
}

test('tapping the in-app banner opens the report with the new price', async () => {
  const phone = await launchWithAlert();
  await phone.postPrice(HEADPHONES.id, '39.99');
  await pressControl(/Price drop: now \$39\.99/);
  expect(screen.getByText('Product report')).toBeOnTheScreen();
  expect(screen.getAllByText('$39.99')).not.toHaveLength(0);
});

test('a tap that launches the app opens the report with the new price', async () => {
  const phone = await dropPriceWhileClosed();
  await collectNotifications(phone.platform);
  phone.platform.pushGateway.emit({
    type: 'opened',
    notification: listShownNotifications(phone)[0],
  });
  await phone.launch();
  expect(screen.getByText('Product report')).toBeOnTheScreen();
  expect(screen.getAllByText('$39.99')).not.toHaveLength(0);
});

test('a reconnect catches up on a drop that happened offline', async () => {
  const phone = await launchWithAlert();
  await phone.setConnected(false);
  await phone.postPrice(HEADPHONES.id, '39.99');
  expect(listShownNotifications(phone)).toEqual([]);
  await phone.setConnected(true);
  expect(listShownNotifications(phone)).toHaveLength(1);
});

test('a notification whose acknowledgement failed is not shown again', async () => {
  const phone = await launchWithAlert();
  phone.override('DELETE /notifications', () => buildProblem(500, 'internal'));
  await phone.postPrice(HEADPHONES.id, '39.99');
  await phone.restart();
  expect(phone.requests.filter((request) => request.startsWith('DELETE /notif'))).toHaveLength(2);
  expect(listShownNotifications(phone)).toHaveLength(1);
});

test('a notification for an alert whose deletion is unconfirmed is not shown', async () => {
  const phone = await launchWithAlert();
  phone.holdRequest('DELETE /alerts');
  await deleteRow(HEADPHONES);
  await phone.postPrice(HEADPHONES.id, '39.99');
  expect(listShownNotifications(phone)).toEqual([]);
});

test('a failed deletion shows the suppressed notification', async () => {
  const phone = await launchWithAlert();
  const releaseRequest = phone.holdRequest('DELETE /alerts', () => buildProblem(500, 'internal'));
  await deleteRow(HEADPHONES);
  await phone.postPrice(HEADPHONES.id, '39.99');
  await releaseRequest();
  expect(listShownNotifications(phone)).toHaveLength(1);
});

test('a drop while a deletion and its undo are in flight notifies once', async () => {
  const phone = await launchWithAlert();
  const releaseRequest = phone.holdRequest('DELETE /alerts');
  await deleteRow(HEADPHONES);
  await pressControl('Undo');
  await phone.postPrice(HEADPHONES.id, '39.99');
  await releaseRequest();
  await phone.postPrice(HEADPHONES.id, '39.99');
  expect(listShownNotifications(phone)).toHaveLength(1);
});

test('an undismissed banner persists across a restart', async () => {
  const phone = await launchWithAlert();
  await phone.postPrice(HEADPHONES.id, '39.99');
  await phone.restart();
  expect(screen.getByText('Price drop: now $39.99')).toBeOnTheScreen();
});

describe('background fetch', () => {
  test('shows a notification once when two runs overlap', async () => {
    const phone = await dropPriceWhileClosed();
    await Promise.all([collectNotifications(phone.platform), collectNotifications(phone.platform)]);
    expect(listShownNotifications(phone)).toHaveLength(1);
  });

  test('does not acknowledge a notification that it failed to show', async () => {
    const phone = await dropPriceWhileClosed();
    const failure = new Error('The system refused the notification.');
    jest.spyOn(phone.platform.pushGateway, 'showNotification').mockRejectedValueOnce(failure);
    await expect(collectNotifications(phone.platform)).rejects.toBe(failure);
    await collectNotifications(phone.platform);
    expect(listShownNotifications(phone)).toHaveLength(1);
  });

  test('makes no request before the first launch', async () => {
    const phone = new TestPhone();
    await collectNotifications(phone.platform);
    expect(phone.requests).toEqual([]);
  });
});

describe('the socket', () => {
  test('is open only in the foreground', async () => {
    const phone = await launchPhone();
    await phone.setForeground(false);
    expect(phone.sockets.size).toBe(0);
    await phone.setForeground(true);
    expect(phone.sockets.size).toBe(1);
  });

  test('reconnects after it drops', async () => {
    const phone = await launchPhone();
    phone.sockets.forEach((socket) => socket.close(1006));
    await settleScreen();
    expect(phone.sockets.size).toBe(1);
  });

  test('backs off while connections keep failing', async () => {
    const phone = new TestPhone();
    const openSocket = jest.spyOn(phone.platform.network, 'openSocket').mockImplementation(() => {
      const socket = { close: jest.fn() };
      setTimeout(() => socket.onclose({ code: 1006 }));
      return socket;
    });
    await phone.launch();
    await advanceTime(60_000);
    // The delays are 1, 2, 4, 8, 16, 30 and 30 s, each shortened by up to half.
    expect(openSocket.mock.calls.length).toBeGreaterThanOrEqual(6);
    expect(openSocket.mock.calls.length).toBeLessThanOrEqual(8);
  });
});
