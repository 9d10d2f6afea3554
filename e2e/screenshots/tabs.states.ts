import * as catalog from '../../dev/catalog/products';
import { DAY_MS } from '../../src/lib/dates';
import { captureState } from './captureState';
import {
  ALERT_PATH,
  ALERTS_PATH,
  ANALYSIS_PATH,
  editResponse,
  failResponse,
  getTimeHoursAgo,
  holdResponse,
  RESTORATION_PATH,
} from './responses';

const { DAYPACK, HEADPHONES, KETTLE, LAPTOP, VACUUM } = catalog;

async function relaunchInTab(phone, name) {
  await phone.launch();
  await phone.getTab(name).tap();
}

async function openWatchlist(phone) {
  await phone.trackProduct(DAYPACK, '55');
  await phone.trackProduct(VACUUM, '160');
  await phone.trackProduct(HEADPHONES, '46.80');
  await relaunchInTab(phone, 'Watchlist');
}

async function triggerAlert(phone) {
  await phone.trackProduct(KETTLE, '39.50');
  await relaunchInTab(phone, 'Watchlist');
  await phone.postPrice(KETTLE, '39.25');
  await phone.getText('Triggered').waitFor();
}

async function openWatchlistWithoutData(phone, replaceResponse) {
  await replaceResponse(phone, ALERTS_PATH);
  await phone.page.evaluate(() => window.phone.platform.storage.clear());
  await relaunchInTab(phone, 'Watchlist');
}

captureState('watchlist-empty', (phone) => phone.getTab('Watchlist').tap());
captureState('watchlist-loading', (phone) => openWatchlistWithoutData(phone, holdResponse));

captureState('watchlist-error', async (phone) => {
  await openWatchlistWithoutData(phone, failResponse);
  await phone.getButton('Try again').waitFor();
});

captureState('watchlist-watching-triggered', async (phone) => {
  await openWatchlist(phone);
  await triggerAlert(phone);
  await phone.getButton('Dismiss').tap();
});

captureState(
  'watchlist-paused',
  async (phone) => {
    await phone.trackProduct(LAPTOP, '119999');
    await openWatchlist(phone);
    await phone.setPermission('denied');
    await phone.getText('Paused').waitFor();
  },
  { isFullLength: true },
);

captureState('watchlist-no-price-not-checked', async (phone) => {
  const changes = [
    { offerStatus: 'unavailable', currentPrice: null },
    { updatedAt: getTimeHoursAgo(15) },
  ];
  await editResponse(phone, ALERTS_PATH, (alerts) =>
    alerts.map((alert, index) => ({ ...alert, product: { ...alert.product, ...changes[index] } })),
  );
  await openWatchlist(phone);
});

captureState('watchlist-swipe', async (phone) => {
  await openWatchlist(phone);
  await phone.swipeRow(VACUUM);
});

captureState('watchlist-undo', async (phone) => {
  await openWatchlist(phone);
  await phone.deleteRow(VACUUM);
});

captureState('watchlist-delete-failed', async (phone) => {
  await openWatchlist(phone);
  await failResponse(phone, ALERT_PATH);
  await phone.deleteRow(VACUUM);
  await phone.getText(/^Couldn’t remove/).waitFor();
});

captureState('watchlist-undo-failed', async (phone) => {
  await openWatchlist(phone);
  await failResponse(phone, RESTORATION_PATH, 409, 'alertLimitReached');
  await phone.deleteRow(VACUUM);
  await phone.getButton('Undo').tap();
  await phone.getText(/^Couldn’t put that alert back/).waitFor();
});

captureState('watchlist-offline', async (phone) => {
  await openWatchlist(phone);
  await phone.setConnected(false);
});

captureState('price-drop-banner', triggerAlert);

captureState('alert-re-arm', async (phone) => {
  await triggerAlert(phone);
  await phone.getButton('Dismiss').tap();
  await phone.getButton(/^New target for/).tap();
});

async function openHistory(phone) {
  const realTime = Date.now();
  const products = [
    catalog.SPEAKER,
    catalog.RICE_COOKER,
    VACUUM,
    catalog.POWER_BANK,
    KETTLE,
    HEADPHONES,
  ];
  const daysAgo = [12, 9, 5, 3, 1, 0];
  for (const [index, product] of products.entries()) {
    await phone.page.clock.setSystemTime(realTime - daysAgo[index] * DAY_MS);
    await phone.openReport(product);
  }
  await relaunchInTab(phone, 'History');
}

async function searchHistory(phone, query) {
  await openHistory(phone);
  await phone.getByRole('textbox', 'Search history').fill(query);
}

captureState('history-empty', (phone) => phone.getTab('History').tap());
captureState('history-list', openHistory);
captureState('history-search', (phone) => searchHistory(phone, 'kettle'));
captureState('history-no-match', (phone) => searchHistory(phone, 'toaster'));

captureState('history-swipe', async (phone) => {
  await openHistory(phone);
  await phone.swipeRow(KETTLE);
});

captureState('history-undo', async (phone) => {
  await openHistory(phone);
  await phone.deleteRow(KETTLE);
});

captureState('history-clear-all', async (phone) => {
  await openHistory(phone);
  await phone.getButton('Clear all').tap();
});

captureState('history-offline', async (phone) => {
  await openHistory(phone);
  await phone.setConnected(false);
});

async function pressSetting(phone, name, role = 'button') {
  await phone.getTab('Settings').tap();
  await phone.getByRole(role, name).tap();
}

for (const permission of ['notRequested', 'granted', 'denied']) {
  captureState(`settings-notifications-${permission}`, async (phone) => {
    await phone.setPermission(permission);
    await phone.getTab('Settings').tap();
  });
}

captureState('settings-currency', (phone) => pressSetting(phone, /^Currency display/));
captureState('settings-appearance', (phone) => pressSetting(phone, /^Appearance/));
captureState('settings-opt-out', (phone) => pressSetting(phone, /^Share usage data/, 'switch'));
captureState('settings-delete-data', (phone) => pressSetting(phone, /^Delete my data/));
captureState('settings-about', (phone) => pressSetting(phone, /^About the score/), {
  isFullLength: true,
});

captureState('crash', async (phone) => {
  await editResponse(phone, ANALYSIS_PATH, (analysis) => ({ ...analysis, redFlags: null }));
  await phone.share('https://www.amazon.com/dp/B0DEMO0001');
  await phone.getButton('Restart').waitFor();
});
