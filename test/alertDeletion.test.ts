import { screen } from '@testing-library/react-native';

import { SERVER_ERROR_RETRY_DELAY_MS } from '../src/features/alerts/useAlertChangeQueue';
import {
  deleteRow,
  HEADPHONES,
  launchWithAlert,
  openTab,
  pressControl,
  queryProductRow,
  saveAlert,
} from './actions';
import { advanceTime, buildProblem } from './TestPhone';

describe('deleting an alert', () => {
  test('restores the row and says so when the request fails', async () => {
    const phone = await launchWithAlert();
    phone.override('DELETE /alerts', () => buildProblem(500, 'internal'));
    await deleteRow(HEADPHONES);
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
    expect(screen.getByText(/^Couldn’t remove that alert/)).toBeOnTheScreen();
  });

  test('sends a delete made offline once the app is online', async () => {
    const phone = await launchWithAlert();
    await phone.setConnected(false);
    await deleteRow(HEADPHONES);
    expect(phone.server.listAlerts()).toHaveLength(1);
    await phone.setConnected(true);
    expect(phone.server.listAlerts()).toEqual([]);
  });

  test('sends a delete again after the app closed before the response', async () => {
    const phone = await launchWithAlert();
    phone.holdRequest('DELETE /alerts');
    await deleteRow(HEADPHONES);
    await phone.restart();
    expect(phone.server.listAlerts()).toEqual([]);
  });

  test('keeps the row hidden while the list cannot be loaded', async () => {
    const phone = await launchWithAlert();
    phone.holdRequest('DELETE /alerts');
    await deleteRow(HEADPHONES);
    phone.override('GET /alerts', () => buildProblem(500, 'internal'));
    await phone.restart();
    await openTab('Watchlist');
    expect(queryProductRow(HEADPHONES)).toBeNull();
  });

  test('keeps an alert that is saved again before the delete has arrived', async () => {
    const phone = await launchWithAlert();
    const releaseRequest = phone.holdRequest('DELETE /alerts');
    await deleteRow(HEADPHONES);
    await phone.share(HEADPHONES.url);
    await saveAlert('38');
    await releaseRequest();
    expect(phone.server.listAlerts()).toMatchObject([{ targetPrice: '38.00' }]);
  });
});

describe('undoing a deletion', () => {
  test('restores the row and the alert on the server', async () => {
    const phone = await launchWithAlert();
    await deleteRow(HEADPHONES);
    await pressControl('Undo');
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
    expect(phone.server.listAlerts()).toMatchObject([{ targetPrice: '40.00', status: 'watching' }]);
  });

  test('restores a triggered alert as triggered', async () => {
    const phone = await launchWithAlert();
    await phone.postPrice(HEADPHONES.id, '39.99');
    await phone.postPrice(HEADPHONES.id, '45.00');
    await deleteRow(HEADPHONES);
    await pressControl('Undo');
    expect(phone.server.listAlerts()).toMatchObject([
      { status: 'triggered', triggeredPrice: '39.99' },
    ]);
  });

  test('restores the alert when the delete was still in flight', async () => {
    const phone = await launchWithAlert();
    const releaseRequest = phone.holdRequest('DELETE /alerts');
    await deleteRow(HEADPHONES);
    await pressControl('Undo');
    await releaseRequest();
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
    expect(phone.server.listAlerts()).toHaveLength(1);
  });

  test('cancels a delete that was never sent', async () => {
    const phone = await launchWithAlert();
    const expectedAlerts = phone.server.listAlerts();
    await phone.setConnected(false);
    await deleteRow(HEADPHONES);
    await pressControl('Undo');
    await phone.setConnected(true);
    expect(phone.server.listAlerts()).toEqual(expectedAlerts);
  });

  test('shows the row at once while offline', async () => {
    const phone = await launchWithAlert();
    await deleteRow(HEADPHONES);
    await phone.setConnected(false);
    await pressControl('Undo');
    expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
  });

  test('sends an undo made offline after a restart', async () => {
    const phone = await launchWithAlert();
    await deleteRow(HEADPHONES);
    await phone.setConnected(false);
    await pressControl('Undo');
    await phone.restart();
    expect(phone.server.listAlerts()).toEqual([]);
    await phone.setConnected(true);
    expect(phone.server.listAlerts()).toHaveLength(1);
  });

  test('is sent again after a server error', async () => {
    const phone = await launchWithAlert();
    await deleteRow(HEADPHONES);
    const removeOverride = phone.override('POST /alerts', () => buildProblem(500, 'internal'));
    await pressControl('Undo');
    removeOverride();
    await advanceTime(SERVER_ERROR_RETRY_DELAY_MS / 2);
    expect(phone.server.listAlerts()).toEqual([]);
    await advanceTime(SERVER_ERROR_RETRY_DELAY_MS / 2);
    expect(phone.server.listAlerts()).toHaveLength(1);
  });

  test('removes the row and says so when the server refuses', async () => {
    const phone = await launchWithAlert();
    await deleteRow(HEADPHONES);
    phone.override('POST /alerts', () => buildProblem(409, 'alertLimitReached'));
    await pressControl('Undo');
    expect(queryProductRow(HEADPHONES)).toBeNull();
    expect(screen.getByText(/^Couldn’t put that alert back/)).toBeOnTheScreen();
  });
});
