import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildReport } from '../dev/api/builders';
import { getDateDaysAgo } from '../dev/catalog/history';
import { HOUR_MS } from '../src/lib/dates';
import {
  HEADPHONES,
  launchWithAlert,
  launchWithReport,
  openTab,
  pressControl,
  saveAlert,
} from './actions';
import { advanceTime, buildProblem } from './TestPhone';

describe('Set Alert', () => {
  test('saves a target typed with a decimal comma', async () => {
    const phone = await launchWithReport();
    await saveAlert('3,50');
    expect(phone.server.listAlerts()).toMatchObject([{ targetPrice: '3.50', status: 'watching' }]);
  });

  test('fills in the 1-year low from its chip', async () => {
    await launchWithReport();
    await pressControl('Track price');
    await pressControl('1-year low', 'radio');
    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('44.00');
  });

  test('disables a chip that is not below the current price', async () => {
    const prices = ['60.00', '50.00'].map((price, index) => ({
      date: getDateDaysAgo(1 - index),
      price,
    }));
    await launchWithReport(buildReport({ prices }));
    await pressControl('Track price');
    expect(screen.getByRole('radio', { name: '1-year low' })).toBeDisabled();
  });

  test('explains the cap and keeps the typed target', async () => {
    const phone = await launchWithReport();
    phone.override('PUT /alerts', () => buildProblem(409, 'alertLimitReached'));
    await saveAlert('41');
    expect(screen.getByText(/^You already have 50 active alerts/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('41');
  });

  test('opens the Watchlist from the message about the cap', async () => {
    const phone = await launchWithReport();
    phone.override('PUT /alerts', () => buildProblem(409, 'alertLimitReached'));
    await saveAlert('41');
    await pressControl(/You already have 50 active alerts/);
    expect(screen.getByText('Track a product to see it here.')).toBeOnTheScreen();
  });

  test('deletes the alert with Stop tracking', async () => {
    const phone = await launchWithAlert();
    await pressControl(/^Edit alert for/);
    await pressControl('Stop tracking');
    expect(phone.server.listAlerts()).toEqual([]);
  });

  test('updates the existing alert from the Watchlist', async () => {
    const phone = await launchWithAlert();
    await saveAlert('35', /^Edit alert for/);
    expect(screen.getByText('$35.00')).toBeOnTheScreen();
    expect(phone.server.listAlerts()).toMatchObject([{ targetPrice: '35.00' }]);
  });

  test('closes when a share opens another screen', async () => {
    const phone = await launchWithAlert();
    await pressControl(/^Edit alert for/);
    await phone.share('https://news.example/story');
    await advanceTime(1000);
    expect(screen.queryByLabelText('Target price', { includeHiddenElements: true })).toBeNull();
  });

  test('re-arms a triggered alert', async () => {
    const phone = await launchWithAlert();
    await phone.postPrice(HEADPHONES.id, '39.99');
    await saveAlert('30', /^New target for/);
    expect(screen.getByText('Watching')).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  test('pauses and resumes alerts when the app returns to the foreground', async () => {
    const phone = await launchWithAlert();
    for (const [permission, status] of [
      ['denied', 'Paused'],
      ['granted', 'Watching'],
    ]) {
      await phone.setForeground(false);
      phone.platform.pushGateway.permission = permission;
      await phone.setForeground(true);
      await advanceTime();
      expect(screen.getByText(status)).toBeOnTheScreen();
    }
  });
});

describe('the Watchlist', () => {
  test('marks a price that was not checked for over 12 hours', async () => {
    const phone = await launchWithAlert();
    jest.setSystemTime(Date.now() + 13 * HOUR_MS);
    await phone.restart();
    await openTab('Watchlist');
    expect(screen.getByText(/^Last checked 13 h ago/)).toBeOnTheScreen();
  });

  test('shows the latest price each time it is opened', async () => {
    const phone = await launchWithAlert();
    await openTab('Check');
    await phone.postPrice(HEADPHONES.id, '47.00');
    await openTab('Watchlist');
    expect(screen.getByText('$47.00')).toBeOnTheScreen();
  });

  test('says when a pull to refresh fails', async () => {
    const phone = await launchWithAlert();
    phone.override('GET /alerts', () => buildProblem(500, 'internal'));
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(2000);
    expect(screen.getByText('Couldn’t refresh your watchlist.')).toBeOnTheScreen();
  });

  test('stops the refresh spinner when the server turns out to be unreachable', async () => {
    const phone = await launchWithAlert();
    phone.override('', () => Promise.reject(new TypeError('Network request failed')));
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);
    await advanceTime();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });
});
