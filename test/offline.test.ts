import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../src/lib/dates';
import {
  getControl,
  HEADPHONES,
  launchWithAlert,
  launchWithReport,
  OFFLINE_BANNER,
  openTab,
  pressControl,
  queryProductRow,
} from './actions';
import { advanceTime, buildProblem, launchPhone, TestPhone } from './TestPhone';

async function restartOffline(phone) {
  await phone.setConnected(false);
  await phone.restart();
}

async function openSavedReport() {
  fireEvent.press(queryProductRow(HEADPHONES));
  await advanceTime();
}

test('the Watchlist opens from storage', async () => {
  await restartOffline(await launchWithAlert());
  await openTab('Watchlist');
  expect(queryProductRow(HEADPHONES)).toBeOnTheScreen();
});

test('an old report opens with its age', async () => {
  const phone = await launchWithReport();
  jest.setSystemTime(Date.now() + 20 * DAY_MS);
  await restartOffline(phone);
  await openSavedReport();
  expect(screen.getByText('Saved report, analysed 20 days ago.')).toBeOnTheScreen();
});

test('a price chart that was viewed before opens from storage', async () => {
  const phone = await launchWithReport();
  await pressControl('Price history');
  await restartOffline(phone);
  await openSavedReport();
  await pressControl('Price history');
  expect(screen.getByRole('adjustable')).toBeOnTheScreen();
});

test('a saved report opens without a skeleton while the server is slow', async () => {
  const phone = await launchWithReport();
  await phone.restart();
  phone.override('GET /products', () => new Promise(() => undefined));
  fireEvent.press(queryProductRow(HEADPHONES));
  expect(screen.queryByRole('progressbar')).toBeNull();
  await advanceTime();
  expect(screen.getByLabelText(/^Trust score/)).toBeOnTheScreen();
});

test('a corrupt saved report is explained and loads again when online', async () => {
  const phone = await launchWithReport();
  await phone.storage.setItem(`report/US:${HEADPHONES.id}`, '{"version":1,"data":{}}');
  await restartOffline(phone);
  await openSavedReport();
  expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  await phone.setConnected(true);
  expect(screen.getByLabelText(/^Trust score/)).toBeOnTheScreen();
});

test('new checks are disabled', async () => {
  await (await launchPhone()).setConnected(false);
  expect(getControl('Check')).toBeDisabled();
});

test('saving an alert is disabled', async () => {
  await (await launchWithReport()).setConnected(false);
  await pressControl('Track price');
  expect(screen.getByRole('button', { name: 'Save alert' })).toBeDisabled();
});

test.each([
  ['a refused connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['a proxy error', () => new Response('Bad Gateway', { status: 502 })],
])('%s counts as offline until the server answers again', async (_description, respond) => {
  const phone = new TestPhone();
  const removeOverride = phone.override('', respond);
  await phone.launch();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  removeOverride();
  await advanceTime(5000);
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('an error from the server itself does not count as offline', async () => {
  const phone = new TestPhone();
  phone.override('GET /alerts', () => buildProblem(503, 'databaseUnavailable'));
  await phone.launch();
  await advanceTime(2000);
  await openTab('Watchlist');
  await advanceTime(2000);
  expect(screen.getByText('Couldn’t load your watchlist')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});
