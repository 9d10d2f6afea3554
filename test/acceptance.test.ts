import { fireEvent, screen } from '@testing-library/react-native';

import { FLAGGED_REPORT, GREAT_DEAL_REPORT } from '../dev/api/cannedReports';
import {
  deleteRow,
  HEADPHONES,
  launchWithAlert,
  launchWithReport,
  OFFLINE_BANNER,
  openTab,
  pressControl,
  queryProductRow,
  revealAllRows,
  saveAlert,
  settleScreen,
} from './actions';
import { advanceTime, launchPhone } from './TestPhone';

const FLAG_CHIP = /^(Suspicious pattern|AI-like text|Review burst)$/;

async function countReviewRows() {
  await revealAllRows(screen.getByTestId('reviewList'));
  return screen.getAllByLabelText(/out of 5 stars$/).length;
}

test('1. Empty app: each tab shows its empty state and no products', async () => {
  await launchPhone();
  expect(
    screen.getByText(
      'No products checked yet. Share a product from the store app or paste a link.',
    ),
  ).toBeOnTheScreen();
  await openTab('Watchlist');
  expect(screen.getByText('Track a product to see it here.')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('No history yet.')).toBeOnTheScreen();
  await openTab('Settings');
  expect(screen.getByText('Not set up · tap to allow price alerts')).toBeOnTheScreen();
});

test('2. Share intake: a shared product opens Analysis Loading, then its report', async () => {
  const phone = await launchPhone();
  await phone.share(`${HEADPHONES.title} ${HEADPHONES.url}`);
  expect(screen.getByText('Checking product')).toBeOnTheScreen();
  expect(screen.getByText(HEADPHONES.id)).toBeOnTheScreen();
  await settleScreen();
  expect(screen.getByText('Product report')).toBeOnTheScreen();
  expect(screen.getByText(HEADPHONES.title)).toBeOnTheScreen();
});

test('3. Invalid link: a news URL is rejected without a request', async () => {
  const phone = await launchPhone();
  phone.requests = [];
  fireEvent.changeText(screen.getByLabelText('Product link'), 'https://news.example/world/story');
  await pressControl('Check');
  expect(screen.getByText('Unsupported link.')).toBeOnTheScreen();
  expect(phone.requests).toEqual([]);
});

test('4. Verdict mapping: 90, 80 and 50 show as 79, Solid', async () => {
  await launchWithReport();
  expect(screen.getByLabelText(/^Authenticity: 90 /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sentiment: 80 /)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Trend: 50 /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Trust score 79 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('Solid')).toBeOnTheScreen();
});

test('5. Filter toggle: 28 rows, then 40 rows with flag chips', async () => {
  await launchWithReport(FLAGGED_REPORT);
  await pressControl('View reviews');
  expect(await countReviewRows()).toBe(28);
  expect(screen.queryAllByText(FLAG_CHIP)).toHaveLength(0);
  await pressControl(/Hide flagged/, 'switch');
  expect(await countReviewRows()).toBe(40);
  expect(screen.getAllByText(FLAG_CHIP)).toHaveLength(12);
});

test('6. Deal label: 20.50 against a 1-year low of 20.00 is a great deal', async () => {
  await launchWithReport(GREAT_DEAL_REPORT);
  expect(screen.getByLabelText('1-year low: $20.00')).toBeOnTheScreen();
  expect(screen.getAllByText('$20.50')).not.toHaveLength(0);
  // In the header and on the price card.
  expect(screen.getAllByText('Great deal')).toHaveLength(2);
});

test('7. Target validation: 55 against a price of 50.00 shows an error and saves nothing', async () => {
  const phone = await launchWithReport();
  await saveAlert('55');
  expect(screen.getByText('Target must be below the current price.')).toBeOnTheScreen();
  expect(phone.server.listAlerts()).toEqual([]);
});

test('8. Alert trigger: 39.99 against a target of 40 sends one push', async () => {
  const phone = await launchWithAlert();
  expect(screen.getByText('Watching')).toBeOnTheScreen();
  await phone.postPrice(HEADPHONES.id, '39.99');
  await phone.postPrice(HEADPHONES.id, '39.50');
  expect(phone.platform.pushGateway.shownNotifications).toMatchObject([
    { title: 'Price drop: now $39.99' },
  ]);
  expect(screen.getByText('Triggered')).toBeOnTheScreen();
  expect(phone.server.listAlerts()).toMatchObject([
    { status: 'triggered', triggeredPrice: '39.99' },
  ]);
});

test('9. Denied permission: the alert is saved as paused with the Settings hint', async () => {
  const phone = await launchWithReport();
  phone.platform.pushGateway.promptAnswer = 'denied';
  await saveAlert('40');
  expect(screen.getByText('Enable notifications in Settings to get alerts.')).toBeOnTheScreen();
  expect(phone.server.listAlerts()).toMatchObject([{ status: 'paused' }]);
});

test('10. Offline: a saved report opens from History with Refresh disabled', async () => {
  const phone = await launchWithReport();
  await phone.setConnected(false);
  await phone.restart();
  await openTab('History');
  fireEvent.press(queryProductRow(HEADPHONES));
  await advanceTime();
  expect(screen.getByLabelText('Trust score 79 out of 100')).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});

test('11. Delete: the row leaves the Watchlist and the server', async () => {
  const phone = await launchWithAlert();
  await deleteRow(HEADPHONES);
  expect(queryProductRow(HEADPHONES)).toBeNull();
  expect(phone.server.listAlerts()).toEqual([]);
});
